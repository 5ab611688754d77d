import { useLayoutEffect, useState } from 'react';
import { useLingui } from '@lingui/react/macro';

import AppButton from '~/components/controls/AppButton';
import ControlHint from '~/editor/controls/ControlHint';
import SwatchControl from '~/editor/controls/SwatchControl';
import { useEditor, useEditorState } from '~/editor/session/editorContext';

import { selectPickedHex, setPickedHex } from './swatchSelection';
import { useCardColors } from './useCardColors';

/** Selects the swatch that the eyedropper replaces. The eyedropper is active while this is mounted. */
export default function SwatchPicker() {
    const { t } = useLingui();
    const { session } = useEditor();
    const colors = useCardColors();
    const isPicked = useEditorState(state => Boolean(selectPickedHex(state)));
    const [pressedIndex, setPressedIndex] = useState(0);
    const swatchIndex = Math.min(pressedIndex, colors.length - 1);

    useLayoutEffect(() => {
        session.updateToolView({ swatchIndex });
        return () => session.updateToolView({ swatchIndex: undefined });
    }, [session, swatchIndex]);

    return (
        <>
            <SwatchControl
                label={t`Swatch`}
                options={colors.map(({ hex, name }, index) => ({ id: index, title: name, color: hex }))}
                selectValue={() => swatchIndex}
                onChange={setPressedIndex}
            />
            <ControlHint text={t`Tap or drag on the photo to replace this swatch.`} />
            <AppButton
                mode="text"
                icon="backup-restore"
                label={t`Restore swatch`}
                isDisabled={!isPicked}
                onPress={() => setPickedHex(session, null)}
            />
        </>
    );
}

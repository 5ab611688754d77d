import { useLingui } from '@lingui/react/macro';
import { clamp } from 'react-native-reanimated';

import { useCanvasGestures } from '~/editor/canvas/useCanvasGestures';
import ControlHint from '~/editor/controls/ControlHint';
import ControlRow from '~/editor/controls/ControlRow';
import DateControl from '~/editor/controls/DateControl';
import NudgeButtons from '~/editor/controls/NudgeButtons';
import SwitchControl from '~/editor/controls/SwitchControl';
import TextControl from '~/editor/controls/TextControl';
import { useEditor, useParam } from '~/editor/session/editorContext';

import { CLASSIC_STYLE } from './classicStyle';
import { getPostmarkPosition } from './drawStampStudio';

/** The postmark's place, date and position. While these are shown, a tap or a drag on the stamp moves it. */
export default function PostmarkControls() {
    const { t } = useLingui();
    const { session } = useEditor();
    const isClassic = useParam('styleId') === CLASSIC_STYLE.id;

    function movePostmark({ x, y }) {
        session.updateParams({ hasPostmark: true, postmarkX: x, postmarkY: y });
    }

    function nudgePostmark({ x, y }) {
        const { postmarkX, postmarkY } = getPostmarkPosition(session.getState());
        movePostmark({ x: clamp(postmarkX + x, 0, 1), y: clamp(postmarkY + y, 0, 1) });
    }

    useCanvasGestures({ onTap: movePostmark, onDrag: movePostmark });

    return (
        <>
            <ControlRow>
                <TextControl name="postmarkPlace" placeholder={t`Town or city`} autoCapitalize="words" />
                <DateControl name="postmarkDate" label={t`Date`} />
            </ControlRow>
            <SwitchControl name="hasPostmark" label={t`Show the postmark`} />
            {isClassic && <SwitchControl name="isPostmarkWhite" label={t`White ink on the photo`} />}
            <ControlHint text={t`Tap or drag on the stamp to move the postmark.`} />
            <NudgeButtons onMove={nudgePostmark} />
        </>
    );
}

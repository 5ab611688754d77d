import { useLingui } from '@lingui/react/macro';

import ControlButton from '~/editor/controls/ControlButton';
import ControlRow from '~/editor/controls/ControlRow';
import { useEditor, useEditorState } from '~/editor/session/editorContext';

import { ADJUST_TAB_ID } from './drawingTools';
import { createRegionActions, selectSelectedIndex } from './regionActions';

/** A row of the actions on the selected region, after any `children`. */
export default function SelectionButtons({ children }) {
    const { t } = useLingui();
    const { session } = useEditor();
    const { deleteSelectedRegion } = createRegionActions(session);
    const isDisabled = useEditorState(state => selectSelectedIndex(state) === -1);

    return (
        <ControlRow>
            {children}
            <ControlButton
                icon="arrow-all"
                label={t`Adjust area`}
                isDisabled={isDisabled}
                onPress={() => session.updateView({ tabId: ADJUST_TAB_ID })}
            />
            <ControlButton
                icon="trash-can-outline"
                label={t`Delete area`}
                isDisabled={isDisabled}
                onPress={deleteSelectedRegion}
            />
        </ControlRow>
    );
}

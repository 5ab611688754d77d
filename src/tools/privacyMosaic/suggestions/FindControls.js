import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import ControlHint from '~/editor/controls/ControlHint';
import ControlRow from '~/editor/controls/ControlRow';
import SwitchControl from '~/editor/controls/SwitchControl';
import { usePanelSizes } from '~/editor/controls/usePanelSizes';
import { selectItemCount } from '~/editor/session/createEditorSession';
import { useEditor, useEditorState } from '~/editor/session/editorContext';

import { selectDragMode } from '../editing/drawingTools';
import { selectSelectedIndex } from '../editing/regionActions';
import SelectionButtons from '../editing/SelectionButtons';
import { BatchCoverButton, PhotoCoverButton } from './CoverButtons';
import { selectOpenSuggestions, selectSearch } from './suggestionSelectors';

const HINTS = {
    searching: msg`Still looking for smaller faces…`,
    suggesting: msg`Tap an outline to cover it. Deckle can miss things.`,
    scrolling: msg`Check for anything missed, and cover it in Draw.`,
    drawing: msg`Check for anything missed, and drag over it.`,
};

// By default the parts of a long screenshot are covered together.
function selectIsBatchWide(state) {
    return selectItemCount(state) > 1 && Boolean(state.toolView.isBatchWide ?? state.photos[0].screenshotId);
}

function selectHint(state) {
    const faceSearch = selectSearch(state, 'faces');
    if (faceSearch?.regions && !faceSearch.isComplete) {
        return HINTS.searching;
    }
    if (selectOpenSuggestions(state).length > 0) {
        return HINTS.suggesting;
    }
    return selectDragMode(state) === 'scroll' ? HINTS.scrolling : HINTS.drawing;
}

/** Covers the faces and the lines of text that were found. It never presents the detection as complete. */
export default function FindControls() {
    const { t } = useLingui();
    const { session } = useEditor();
    const itemCount = useEditorState(selectItemCount);
    const hasSelection = useEditorState(state => selectSelectedIndex(state) !== -1);
    const hint = useEditorState(selectHint);
    const CoverButton = useEditorState(selectIsBatchWide) ? BatchCoverButton : PhotoCoverButton;
    const { isShortScreen } = usePanelSizes();
    // A short panel holds two rows. The Draw tab has the selection's buttons too.
    const hasFreeRow = itemCount === 1 || !isShortScreen;

    return (
        <>
            <ControlRow>
                <CoverButton kind="faces" />
                <CoverButton kind="lines" />
            </ControlRow>
            {itemCount > 1 && (
                <SwitchControl
                    label={t`In all ${itemCount} photos`}
                    selectValue={selectIsBatchWide}
                    onChange={isBatchWide => session.updateToolView({ isBatchWide })}
                />
            )}
            {hasSelection && hasFreeRow && <SelectionButtons />}
            <ControlHint text={hint} />
        </>
    );
}

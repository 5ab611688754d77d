import ControlHint from '~/editor/controls/ControlHint';
import ControlRow from '~/editor/controls/ControlRow';
import SwitchControl from '~/editor/controls/SwitchControl';
import { selectItemCount } from '~/editor/session/createEditorSession';
import { useEditor, useEditorState } from '~/editor/session/editorContext';

import { selectDragMode } from '../editing/drawingTools';
import { selectSelectedIndex } from '../editing/regionActions';
import SelectionButtons from '../editing/SelectionButtons';
import { BatchCoverButton, PhotoCoverButton } from './CoverButtons';
import { selectOpenSuggestions, selectSearch } from './suggestionSelectors';

// By default the parts of a long screenshot are covered together.
function selectIsBatchWide(state) {
    return selectItemCount(state) > 1 && Boolean(state.toolView.isBatchWide ?? state.photos[0].isPart);
}

function selectHint(state) {
    const faceSearch = selectSearch(state, 'faces');
    if (faceSearch?.regions && !faceSearch.isComplete) {
        return 'Still looking for smaller faces…';
    }
    if (selectOpenSuggestions(state).length > 0) {
        return 'Tap an outline to cover it. Deckle can miss things.';
    }
    return selectDragMode(state) === 'scroll'
        ? 'Check for anything missed, and cover it in Draw.'
        : 'Check for anything missed, and drag over it.';
}

/** Covers the faces and the lines of text that were found. It never says that they are all that the photo holds. */
export default function FindControls() {
    const { session } = useEditor();
    const itemCount = useEditorState(selectItemCount);
    const hasSelection = useEditorState(state => selectSelectedIndex(state) !== -1);
    const hint = useEditorState(selectHint);
    const CoverButton = useEditorState(selectIsBatchWide) ? BatchCoverButton : PhotoCoverButton;

    return (
        <>
            <ControlRow>
                <CoverButton kind="faces" />
                <CoverButton kind="lines" />
            </ControlRow>
            {itemCount > 1 && (
                <SwitchControl
                    label={`In all ${itemCount} photos`}
                    selectValue={selectIsBatchWide}
                    onChange={isBatchWide => session.updateToolView({ isBatchWide })}
                />
            )}
            {hasSelection && <SelectionButtons />}
            <ControlHint text={hint} />
        </>
    );
}

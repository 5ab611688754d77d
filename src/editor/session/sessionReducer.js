import { createSlice } from '@reduxjs/toolkit';

import { INITIAL_ZOOM } from '~/components/zoom/zoomGeometry';
import { isItemEdited } from '~/editor/document/documentEdits';
import { resolveItem } from '~/editor/document/items';

export const MAX_UNDO_STEP_COUNT = 100;

// A history entry is `{ document, itemIndex }`, so that Undo and Redo show the item that they change.
function moveDocument(state, sourceStack, targetStack) {
    if (sourceStack.length > 0) {
        const { document, itemIndex } = sourceStack.pop();
        targetStack.push({ document: state.document, itemIndex });
        Object.assign(state, { document, itemIndex, stepId: null });
    }
}

const sessionSlice = createSlice({
    name: 'editorSession',
    initialState: {},
    reducers: {
        documentChanged(state, { payload: { document, stepId, itemIndex = state.itemIndex } }) {
            if (stepId === null || stepId !== state.stepId) {
                const entry = { document: state.document, itemIndex: state.itemIndex };
                state.undoStack = [...state.undoStack, entry].slice(-MAX_UNDO_STEP_COUNT);
            }
            Object.assign(state, { document, itemIndex, stepId, redoStack: [] });
        },
        documentReplaced(state, { payload: document }) {
            Object.assign(state, { document, itemIndex: 0, stepId: null, undoStack: [], redoStack: [] });
        },
        stepCancelled(state, { payload: stepId }) {
            if (stepId === state.stepId) {
                moveDocument(state, state.undoStack, []);
            }
        },
        stepUndone: state => moveDocument(state, state.undoStack, state.redoStack),
        stepRedone: state => moveDocument(state, state.redoStack, state.undoStack),
        itemSelected(state, { payload: itemIndex }) {
            Object.assign(state, { itemIndex, stepId: null });
        },
        viewChanged(state, { payload: changes }) {
            Object.assign(state.view, changes);
        },
        toolViewChanged(state, { payload: changes }) {
            Object.assign(state.toolView, changes);
        },
    },
});

export const sessionActions = sessionSlice.actions;

/** Returns the resolved item at `itemIndex`. The page on screen is the value of the tool's `pageParamName`. */
export function selectItem(tool, { document, view }, itemIndex) {
    const item = resolveItem(tool, document, document.items[itemIndex]);
    return tool.pageParamName ? { ...item, params: { ...item.params, [tool.pageParamName]: view.pageIndex } } : item;
}

/** Adds the fields of the item on screen to `state`, which is all of the document that a tool's components need. */
export function addItemFields(tool, state) {
    const itemIndex = Math.min(state.itemIndex, state.document.items.length - 1);
    const { id: itemId, photos, params, outputFormat } = selectItem(tool, state, itemIndex);
    const isEdited = isItemEdited(tool, state.document, itemIndex);
    const view = itemId === state.itemId ? state.view : { ...state.view, zoom: INITIAL_ZOOM };
    return { ...state, view, itemIndex, itemId, photos, params, outputFormat, isEdited };
}

/** Creates the reducer of a session of `tool`. */
export function createSessionReducer(tool) {
    return (previousState, action) => {
        const state = sessionSlice.reducer(previousState, action);
        const isItemUnchanged =
            state.document === previousState.document &&
            state.itemIndex === previousState.itemIndex &&
            state.view.pageIndex === previousState.view.pageIndex;
        return isItemUnchanged ? state : addItemFields(tool, state);
    };
}

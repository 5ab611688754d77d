import { configureStore } from '@reduxjs/toolkit';

import * as edits from '~/editor/document/documentEdits';
import { resolveItem } from '~/editor/document/items';
import { openDocument } from '~/editor/document/openDocument';
import { omitParams } from '~/editor/document/params';

import { sessionActions as actions, addItemFields, createSessionReducer } from './sessionReducer';

/** Returns whether a drag is changing the document. */
export function selectIsDragging({ stepId, view }) {
    return stepId === view.dragStepId;
}

/** Returns the number of items in the document. */
export function selectItemCount({ document }) {
    return document.items.length;
}

function createInitialState(tool, storedDocument, storedPageIndex) {
    const document = openDocument(tool, storedDocument);
    const pageIndex = storedPageIndex ?? resolveItem(tool, document, document.items[0]).params[tool.pageParamName] ?? 0;
    const view = { pageIndex, selectedPhotoIndex: 0 };
    return addItemFields(tool, { document, itemIndex: 0, undoStack: [], redoStack: [], stepId: null, view, toolView: {} });
}

/**
 * Creates the state of one edit: the `document` with its history; the `photos`, `params` and `outputFormat` of the item on
 * screen; and the shell's `view` and the tool's `toolView`, which are not undone. It has its own store, so that a frame of a
 * drag notifies nothing outside the editor.
 */
export function createEditorSession({ tool, document: storedDocument, pageIndex, createId }) {
    const store = configureStore({
        reducer: createSessionReducer(tool),
        preloadedState: createInitialState(tool, storedDocument, pageIndex),
        // The default checks would traverse the whole history on every frame of a drag.
        middleware: () => [],
    });
    const initialDocument = store.getState().document;
    let viewOverrides = [];
    let stepCount = 0;
    let runningStepId = null;

    function editDocument(applyEdit, nextItemIndex) {
        const state = store.getState();
        const document = applyEdit(state.document, state.itemIndex);
        if (document !== state.document) {
            store.dispatch(actions.documentChanged({ document, itemIndex: nextItemIndex, stepId: runningStepId }));
        }
    }

    function updateView(changes) {
        store.dispatch(actions.viewChanged(changes));
    }

    /** Changes the item at `itemIndex` in one undo step. A change of the page parameter only turns the page. */
    function updateItem(itemIndex, { photos, params = {}, defaultParams, outputFormat }) {
        editDocument(currentDocument => {
            let document = photos ? edits.setPhotos(tool, currentDocument, itemIndex, photos) : currentDocument;
            document = defaultParams ? edits.setDefaultParams(document, itemIndex, defaultParams) : document;
            document = outputFormat ? edits.setOutputFormat(tool, document, outputFormat) : document;
            return edits.setParams(tool, document, itemIndex, omitParams(params, [tool.pageParamName]));
        });
        if (params[tool.pageParamName] !== undefined) {
            updateView({ pageIndex: params[tool.pageParamName] });
        }
    }

    function updateDocument(changes) {
        updateItem(store.getState().itemIndex, changes);
    }

    /** Replaces `deleteCount` items from `startIndex` by `items`, each `{ photos, params }`, and shows the first of them. */
    function spliceItems(startIndex, deleteCount, items = []) {
        const addedItems = items.map(item => ({ ...item, id: createId() }));
        editDocument(document => edits.spliceItems(tool, document, { startIndex, deleteCount, addedItems }), startIndex);
    }

    /** Removes some of the items, and clears the history, so that Undo cannot bring back one that has been exported. */
    function removeExportedItems(itemIds) {
        const { document } = store.getState();
        const items = document.items
            .filter(item => !itemIds.includes(item.id))
            .map(item => ({ ...item, isBatchChecked: true }));
        store.dispatch(actions.documentReplaced({ ...document, items }));
    }

    /** Creates an undo step. The updates of its consecutive `run` calls are merged, and `cancel` reverts them. */
    function createStep() {
        const stepId = ++stepCount;
        return {
            run(applyUpdates) {
                runningStepId = stepId;
                try {
                    applyUpdates();
                } finally {
                    runningStepId = null;
                }
            },
            cancel: () => store.dispatch(actions.stepCancelled(stepId)),
        };
    }

    /** Creates the undo step of a drag, which lasts until `endDrag` or until another edit. */
    function startDrag() {
        const step = createStep();
        updateView({ dragStepId: stepCount });
        return step;
    }

    /** Sets `view[name]` until the returned function is called. Of several overrides, the latest that remains applies. */
    function overrideView(name, value) {
        const override = { name, value };
        viewOverrides.push(override);
        updateView({ [name]: value });
        return () => {
            viewOverrides = viewOverrides.filter(other => other !== override);
            updateView({ [name]: viewOverrides.findLast(other => other.name === name)?.value });
        };
    }

    return {
        ...store,
        hasChanges: () => store.getState().document !== initialDocument,
        updateItem,
        updateDocument,
        updateParams: changes => updateDocument({ params: changes }),
        spliceItems,
        removeExportedItems,
        showItem: itemIndex => store.dispatch(actions.itemSelected(itemIndex)),
        setItemDetached: isDetached =>
            editDocument((document, itemIndex) => edits.setItemDetached(tool, document, itemIndex, isDetached)),
        resetDocument: () => editDocument((document, itemIndex) => edits.resetItem(tool, document, itemIndex)),
        updateView,
        updateToolView: changes => store.dispatch(actions.toolViewChanged(changes)),
        overrideView,
        createStep,
        startDrag,
        endDrag: () => updateView({ dragStepId: undefined }),
        undo: () => store.dispatch(actions.stepUndone()),
        redo: () => store.dispatch(actions.stepRedone()),
    };
}

import { configureStore, createSlice } from '@reduxjs/toolkit';

import { INITIAL_ZOOM } from '~/components/zoom/zoomGeometry';

export const MAX_UNDO_STEP_COUNT = 100;

const INITIAL_VIEW = { pageIndex: 0, selectedPhotoIndex: 0, zoom: INITIAL_ZOOM };

function getDocument({ photos, params, isEdited }) {
    return { photos, params, isEdited };
}

function moveDocument(state, sourceStack, targetStack) {
    if (sourceStack.length > 0) {
        targetStack.push(getDocument(state));
        Object.assign(state, sourceStack.pop(), { stepId: null });
    }
}

const { actions, reducer } = createSlice({
    name: 'editorSession',
    initialState: {},
    reducers: {
        documentChanged(state, { payload: { document, stepId } }) {
            if (stepId === null || stepId !== state.stepId) {
                state.undoStack = [...state.undoStack, getDocument(state)].slice(-MAX_UNDO_STEP_COUNT);
            }
            Object.assign(state, document, { stepId, redoStack: [] });
        },
        stepCancelled(state, { payload: stepId }) {
            if (stepId === state.stepId) {
                moveDocument(state, state.undoStack, []);
            }
        },
        stepUndone: state => moveDocument(state, state.undoStack, state.redoStack),
        stepRedone: state => moveDocument(state, state.redoStack, state.undoStack),
        viewChanged(state, { payload: changes }) {
            Object.assign(state.view, changes);
        },
        toolViewChanged(state, { payload: changes }) {
            Object.assign(state.toolView, changes);
        },
    },
});

/** Returns whether a drag is changing the document. */
export function selectIsDragging({ stepId, view }) {
    return stepId === view.dragStepId;
}

/**
 * Creates the state of one edit: the document (`photos` and `params`) with its history, and the `view`, which is neither
 * undone nor saved. It has its own store, so that a frame of a drag notifies nothing outside the editor.
 */
export function createEditorSession({ photos, params, isEdited, createInitialParams }) {
    const store = configureStore({
        reducer,
        preloadedState: {
            photos,
            params,
            isEdited,
            undoStack: [],
            redoStack: [],
            stepId: null,
            view: INITIAL_VIEW,
            toolView: {},
        },
        // The default checks would traverse the whole history on every frame of a drag.
        middleware: () => [],
    });
    let viewOverrides = [];
    let stepCount = 0;
    let runningStepId = null;

    function replaceDocument(document) {
        store.dispatch(actions.documentChanged({ document, stepId: runningStepId }));
    }

    function updateDocument({ photos: nextPhotos, params: changes = {} }) {
        const state = store.getState();
        if (nextPhotos || Object.keys(changes).some(name => changes[name] !== state.params[name])) {
            replaceDocument({ photos: nextPhotos ?? state.photos, params: { ...state.params, ...changes }, isEdited: true });
        }
    }

    function resetDocument() {
        const uncroppedPhotos = store.getState().photos.map(({ crop, ...photo }) => photo);
        replaceDocument({ photos: uncroppedPhotos, params: createInitialParams(uncroppedPhotos), isEdited: false });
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

    function updateView(changes) {
        store.dispatch(actions.viewChanged(changes));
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
        updateDocument,
        updateParams: changes => updateDocument({ params: changes }),
        updateView,
        updateToolView: changes => store.dispatch(actions.toolViewChanged(changes)),
        overrideView,
        createStep,
        startDrag,
        endDrag: () => updateView({ dragStepId: undefined }),
        undo: () => store.dispatch(actions.stepUndone()),
        redo: () => store.dispatch(actions.stepRedone()),
        resetDocument,
    };
}

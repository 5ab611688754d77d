import { resolveArtwork } from '~/editor/export/exportCreation';
import { getOutputSize, getPageCount } from '~/graphics/artwork';
import { createPreviewRenderer } from '~/graphics/createPreviewRenderer';
import { getPhotoStore } from '~/store/actions/editorDrafts';

import { createEditorSession } from './createEditorSession';
import { selectSelectedPhotoIndex } from './photoSelectors';
import { selectItem } from './sessionReducer';

function createSelectors(tool, screenSize) {
    function selectArtwork({ photos, params, outputFormat }) {
        return { tool, photos, params, screenSize, outputFormat };
    }

    function selectPageIndex(state) {
        return Math.min(state.view.pageIndex, getPageCount(selectArtwork(state)) - 1);
    }

    function selectPhotoFrame(state, selectedPhotoIndex = selectSelectedPhotoIndex(state)) {
        const artwork = selectArtwork(state);
        const pageIndex = selectPageIndex(state);
        const outputSize = getOutputSize(artwork, pageIndex);
        const frame = tool.getPhotoFrame({ ...artwork, outputSize, pageIndex, selectedPhotoIndex });
        return frame ? { ...frame, outputSize } : null;
    }

    return { selectArtwork, selectPageIndex, selectPhotoFrame };
}

/**
 * Creates what the shell and a tool's components share during one edit. `edit` is `{ document, pageIndex, initialParams,
 * sourceCreation }`, of which only the document is required.
 */
export function createEditor({ tool, edit, services, screenSize, pickPhotos }) {
    const { document, pageIndex, initialParams, sourceCreation } = edit;
    const session = createEditorSession({
        tool: { ...tool, createDefaultParams: context => ({ ...tool.createDefaultParams(context), ...initialParams }) },
        document,
        pageIndex,
        createId: services.crypto.createUuid,
    });
    const getFileStore = fileName => getPhotoStore(services, sourceCreation, fileName);
    const readFile = fileName => getFileStore(fileName).readFile(fileName);

    function createRequest(itemIndex, paramOverrides) {
        const state = session.getState();
        const storedItem = selectItem(tool, state, itemIndex);
        const item = { ...storedItem, params: { ...storedItem.params, ...paramOverrides } };
        return { tool, item, screenSize, readFile, pageIndex: state.view.pageIndex, sourceCreation };
    }

    return {
        ...createSelectors(tool, screenSize),
        tool,
        session,
        sourceCreation,
        renderer: createPreviewRenderer({ readFile }),
        /** Resolves with the `{ artwork, pageIndex }` on screen, with `paramOverrides` and the tool's derived parameters. */
        resolveArtwork: paramOverrides =>
            resolveArtwork(createRequest(session.getState().itemIndex, paramOverrides), services),
        /** Returns the argument of exportCreation for each item. */
        listExportRequests: () => session.getState().document.items.map((_, itemIndex) => createRequest(itemIndex)),
        readFile,
        getPhotoUri: ({ previewFileName }) => getFileStore(previewFileName).getFileUri(previewFileName),
        pickPhotos,
    };
}

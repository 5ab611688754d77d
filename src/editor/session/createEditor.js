import { getOutputSize, getPageCount } from '~/graphics/artwork';
import { createPreviewRenderer } from '~/graphics/createPreviewRenderer';
import { getPhotoStore } from '~/store/actions/unfinishedWork';

import { createEditorSession } from './createEditorSession';
import { selectSelectedPhotoIndex } from './photoSelectors';

function createSelectors(tool, screenSize) {
    function selectArtwork({ photos, params, view }) {
        const { outputFormats } = tool;
        const outputFormat = outputFormats.includes(view.outputFormat) ? view.outputFormat : outputFormats[0];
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
 * Creates what the shell and a tool's components share during one edit. `work` is `{ photos, params, rememberedParams,
 * sourceCreation }`; without `params` the edit starts from the tool's defaults.
 */
export function createEditor({ tool, work, services, screenSize, pickPhotos }) {
    const creationId = services.crypto.createUuid();
    const createInitialParams = photos => ({ ...tool.createDefaultParams({ photos }), ...work.rememberedParams });
    const session = createEditorSession({
        photos: work.photos,
        // Stored parameters lack those that a later version of the tool adds.
        params: { ...createInitialParams(work.photos), ...work.params },
        isEdited: Boolean(work.params),
        createInitialParams,
    });
    const selectors = createSelectors(tool, screenSize);
    const getFileStore = fileName => getPhotoStore(services, work.sourceCreation, fileName);
    const readFile = fileName => getFileStore(fileName).readFile(fileName);

    /** Resolves with the `{ artwork, pageIndex }` on screen, with `paramOverrides` and the tool's derived parameters. */
    async function resolveArtwork(paramOverrides) {
        const { photos, params: editedParams, view } = session.getState();
        const params = { ...editedParams, ...paramOverrides };
        const derivedParams = await tool.deriveParams?.({ photos, params, creationId, services });
        const state = { photos, params: { ...params, ...derivedParams }, view };
        return { artwork: selectors.selectArtwork(state), pageIndex: selectors.selectPageIndex(state) };
    }

    return {
        ...selectors,
        tool,
        session,
        creationId,
        renderer: createPreviewRenderer({ readFile }),
        gestureTargets: new Set(),
        resolveArtwork,
        readFile,
        getPhotoUri: ({ previewFileName }) => getFileStore(previewFileName).getFileUri(previewFileName),
        pickPhotos,
    };
}

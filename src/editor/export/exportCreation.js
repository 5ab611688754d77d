import { AppError } from '~/errors/AppError';
import { getPageCount, getToolContext } from '~/graphics/artwork';
import { exportArtwork } from '~/graphics/exportArtwork';
import { saveCreation } from '~/store/actions/creations';
import { selectIsItemLocked } from '~/store/reducers/account';

import { findExportError, isProArtwork } from './exportChecks';

/*
 * A request is { tool, item, screenSize, readFile }, with an optional `pageIndex` and, for Edit again, `sourceCreation`.
 * `item` is a resolved item of a document.
 */

/** Resolves with the `{ artwork, pageIndex }` that `request` draws, with the tool's derived parameters. */
export async function resolveArtwork({ tool, item, screenSize, readFile, pageIndex = 0, sourceCreation }, services) {
    const { id: creationId, photos, params, outputFormat } = item;
    const derivedParams = await tool.deriveParams?.({ photos, params, creationId, sourceCreation, services, readFile });
    const artwork = { tool, photos, params: { ...params, ...derivedParams }, screenSize, outputFormat };
    return { artwork, pageIndex: Math.min(pageIndex, getPageCount(artwork) - 1) };
}

/**
 * Derives, checks, renders and stores one item, and resolves with its creation. Rejects with 'export-blocked',
 * 'pro-required' or, after `signal` is aborted, 'cancelled'.
 */
export function exportCreation(request, { onProgress, signal, sharedImageCache } = {}) {
    return async (dispatch, getState, services) => {
        const { tool, item, readFile, sourceCreation } = request;
        const { artwork, pageIndex } = await resolveArtwork(request, services);
        const { photos, params } = artwork;

        if (findExportError(artwork)) {
            throw new AppError('export-blocked', `findExportError rejects an item of tool ${tool.id}`);
        }
        if (selectIsItemLocked(getState(), { isPro: isProArtwork(artwork) })) {
            throw new AppError('pro-required', `tool ${tool.id} with styleId ${params.styleId} requires PRO`);
        }
        const output = await exportArtwork(artwork, { readFile, pageIndex, onProgress, signal, sharedImageCache });
        return dispatch(
            saveCreation({
                id: item.id,
                toolId: tool.id,
                params,
                explicitParamNames: item.explicitParamNames,
                photos: tool.shouldDiscardSources ? undefined : photos,
                capturedOn: photos[0]?.capturedOn,
                fileTitle: tool.getFileTitle?.(getToolContext(artwork, pageIndex)),
                output: { ...output, pageCount: output.format === 'pdf' ? getPageCount(artwork) : 1 },
                createRecords: creation => tool.createRecords?.({ creation, params, sourceCreation, services }),
            }),
        );
    };
}

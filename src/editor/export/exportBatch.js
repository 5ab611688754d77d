import { saveToolPreset } from '~/editor/session/toolPreset';
import { logError } from '~/global/logger';
import { createImageCache } from '~/graphics/createImageCache';

import { findExportError } from './exportChecks';
import { exportCreation, resolveArtwork } from './exportCreation';

/** Resolves with `{ itemIndex, errorMessage }` for the first of `requests` that cannot be exported yet, or with null. */
export async function findBlockedItem(requests, services) {
    const items = requests.map(request => request.item);

    for (const [itemIndex, request] of requests.entries()) {
        const { tool, item } = request;
        // Deriving can analyse each photo, and only a tool's own check reads the result.
        const artwork = tool.findExportError ? (await resolveArtwork(request, services)).artwork : { tool, ...item };
        // What remains of an interrupted export was checked together with the items that have left the batch.
        const errorMessage = findExportError(artwork) ?? (item.isBatchChecked ? null : tool.findBatchError?.(item, items));
        if (errorMessage) {
            return { itemIndex, errorMessage };
        }
    }
    return null;
}

/**
 * Exports `requests` one at a time, so that only one output is in memory, and awaits `onCreation` after each. The first
 * failure stops it. `onProgress` receives `{ itemIndex, fraction }`, with the fraction of the whole batch.
 */
export function exportBatch(requests, { onCreation, onProgress, signal } = {}) {
    return async dispatch => {
        const sharedImageCache = requests[0]?.tool.hasSharedPhotos ? createImageCache() : null;
        try {
            for (const [itemIndex, request] of requests.entries()) {
                const reportProgress = fraction =>
                    onProgress?.({ itemIndex, fraction: (itemIndex + fraction) / requests.length });
                reportProgress(0);
                const creation = await dispatch(
                    exportCreation(request, { onProgress: reportProgress, signal, sharedImageCache }),
                );
                await onCreation?.(creation);
            }
        } finally {
            sharedImageCache?.dispose();
        }
    };
}

/**
 * Exports every item of `editor` and then discards its draft. After a failure or a cancellation, the editor and the draft
 * hold only the items that remain. The options are those of exportBatch, whose `onCreation` must not reject.
 */
export function exportEdit(editor, autosave, { onCreation, ...batchOptions } = {}) {
    return async dispatch => {
        const requests = editor.listExportRequests();
        const exportedIds = [];

        function recordCreation(creation) {
            exportedIds.push(creation.id);
            return onCreation?.(creation);
        }

        // After a kill, the draft resumes with the items whose creations do not exist.
        if (requests.length > 1) {
            await autosave.flushDraft();
        }
        try {
            await dispatch(exportBatch(requests, { ...batchOptions, onCreation: recordCreation }));
        } catch (error) {
            if (exportedIds.length > 0) {
                editor.session.removeExportedItems(exportedIds);
                await autosave.deleteUnusedPhotos();
                await autosave.flushDraft();
            }
            throw error;
        }
        await autosave.discardDraft();
        await dispatch(saveToolPreset(editor)).catch(error => logError('saveToolPreset', error));
    };
}

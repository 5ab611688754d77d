import { logError } from '~/global/logger';
import { importForRedaction } from '~/media/importForRedaction';
import { importPhoto } from '~/media/importPhoto';

async function importAsset(services, asset, { isForRedaction, shouldKeepTransparency, ...splitOptions }) {
    return isForRedaction
        ? importForRedaction(services, asset, splitOptions)
        : [await importPhoto(services, asset, { shouldKeepTransparency })];
}

/**
 * Imports `assets` in order and resolves with `{ photos, failures }`, so that one bad file does not discard a long
 * selection. Each failure is `{ index, asset, error }`. After an abort, the remaining assets are only released.
 */
export async function importAssets(services, assets, { maxImportCount, onProgress, signal, ...options }) {
    const photos = [];
    const failures = [];
    for (const [index, asset] of assets.entries()) {
        const reportProgress = fraction =>
            onProgress({ index, count: assets.length, fraction: (index + fraction) / assets.length });
        const maxPartCount = maxImportCount - photos.length - (assets.length - 1 - index);
        const assetOptions = { ...options, maxPartCount, onProgress: reportProgress, signal };
        try {
            if (signal.aborted) {
                await services.mediaPicker.releaseAsset(asset);
            } else {
                reportProgress(0);
                photos.push(...(await importAsset(services, asset, assetOptions)));
            }
        } catch (error) {
            if (!signal.aborted) {
                logError('importPhoto', error);
                failures.push({ index, asset, error });
            }
        }
    }
    return { photos, failures };
}

import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { showErrorToast } from '~/global/toast';
import { importForRedaction } from '~/media/importForRedaction';
import { importPhoto } from '~/media/importPhoto';
import { getPhotoErrorMessage } from '~/media/photoErrors';
import { deleteWorkingPhotos } from '~/store/actions/editorDrafts';

function reportPhotoError(error) {
    logError('importPhoto', error);
    showErrorToast(getPhotoErrorMessage(error));
}

async function importAsset(services, asset, { isForRedaction, shouldKeepTransparency, ...splitOptions }) {
    return isForRedaction
        ? importForRedaction(services, asset, splitOptions)
        : [await importPhoto(services, asset, { shouldKeepTransparency })];
}

// A photo that fails is reported and left out, so that one bad file does not cost the user a long selection.
async function importEachAsset(services, assets, { maxImportCount, onProgress, signal, ...options }) {
    const photos = [];
    for (const [index, asset] of assets.entries()) {
        const reportProgress = fraction =>
            onProgress({ index, count: assets.length, fraction: (index + fraction) / assets.length });
        const maxPartCount = maxImportCount - photos.length - (assets.length - 1 - index);
        try {
            if (signal.aborted) {
                await services.mediaPicker.releaseAsset(asset);
            } else {
                reportProgress(0);
                photos.push(
                    ...(await importAsset(services, asset, {
                        ...options,
                        maxPartCount,
                        onProgress: reportProgress,
                        signal,
                    })),
                );
            }
        } catch (error) {
            if (!signal.aborted) {
                reportPhotoError(error);
            }
        }
    }
    return photos;
}

/**
 * Returns `{ importAssets, browsePhotos, cancelImport, progress, answerSplit }`. `onPick` receives the imported photos,
 * unless the user cancels or fewer than `minCount` open. `progress` is `{ index, count, fraction }` during an import, and
 * `answerSplit(shouldSplit)` exists while it waits to hear whether to split a long screenshot.
 */
export function usePhotoImport({ minCount, maxCount, onPick, ...importOptions }) {
    const dispatch = useDispatch();
    const services = useServices();
    const [progress, setProgress] = useState(null);
    const [splitRequest, setSplitRequest] = useState(null);
    const { createSignal, abortTask } = useAbortableTask();

    function confirmSplit(signal) {
        return new Promise(resolve => {
            signal.addEventListener('abort', () => resolve(false));
            setSplitRequest({ resolve });
        }).finally(() => setSplitRequest(null));
    }

    const [importAssets] = useAsyncAction('importAssets', async assets => {
        const signal = createSignal();
        const photos = await importEachAsset(services, assets, {
            ...importOptions,
            confirmSplit: () => confirmSplit(signal),
            onProgress: setProgress,
            signal,
        });
        setProgress(null);
        if (signal.aborted || photos.length < minCount) {
            await dispatch(deleteWorkingPhotos(photos));
        } else {
            onPick(photos);
        }
    });

    async function browsePhotos() {
        const assets = await services.mediaPicker.pickPhotos({ maxCount });
        if (assets.length >= minCount) {
            await importAssets(assets);
        } else if (assets.length > 0) {
            showErrorToast(`Choose at least ${minCount} photos.`);
            await Promise.all(assets.map(asset => services.mediaPicker.releaseAsset(asset)));
        }
    }

    return {
        importAssets,
        browsePhotos: () => browsePhotos().catch(reportPhotoError),
        cancelImport: abortTask,
        progress,
        answerSplit: splitRequest?.resolve,
    };
}

import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { showErrorToast } from '~/global/toast';
import { importPhoto } from '~/media/importPhoto';
import { getPhotoErrorMessage } from '~/media/photoErrors';
import { deleteWorkingPhotos } from '~/store/actions/editorDrafts';

function reportPhotoError(error) {
    logError('importPhoto', error);
    showErrorToast(getPhotoErrorMessage(error));
}

// A photo that fails is reported and left out, so that one bad file does not cost the user a long selection.
async function importEachAsset(services, assets, { shouldKeepTransparency, onProgress, signal }) {
    const photos = [];
    for (const [index, asset] of assets.entries()) {
        try {
            if (signal.aborted) {
                await services.mediaPicker.releaseAsset(asset);
            } else {
                onProgress({ index, count: assets.length });
                photos.push(await importPhoto(services, asset, { shouldKeepTransparency }));
            }
        } catch (error) {
            reportPhotoError(error);
        }
    }
    return photos;
}

/**
 * Returns `{ importAssets, browsePhotos, cancelImport, progress }`. `onPick` receives the imported photos, unless the
 * user cancels or fewer than `minCount` open. `progress` is `{ index, count }` during an import.
 */
export function usePhotoImport({ minCount, maxCount, shouldKeepTransparency, onPick }) {
    const dispatch = useDispatch();
    const services = useServices();
    const [progress, setProgress] = useState(null);
    const { createSignal, abortTask } = useAbortableTask();

    const [importAssets] = useAsyncAction('importAssets', async assets => {
        const signal = createSignal();
        const photos = await importEachAsset(services, assets, { shouldKeepTransparency, onProgress: setProgress, signal });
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

    return { importAssets, browsePhotos: () => browsePhotos().catch(reportPhotoError), cancelImport: abortTask, progress };
}

import { Platform } from 'react-native';
import { isPast } from 'date-fns/isPast';
import { parseISO } from 'date-fns/parseISO';
import { launchImageLibrary } from 'react-native-image-picker';

import { AppError } from '~/errors/AppError';
import { formatIsoDate } from '~/global/dates';

import { deletePickerCopy, deleteUnreportedPickerCopies, movePickerCopy } from './files/temporaryCopies';

const MIN_CAPTURE_YEAR = 1800;

// iOS formats the timestamp in the user's calendar, where the year can be 0008 (Japanese) or 2569 (Buddhist).
function parseCaptureDate(timestamp) {
    const date = parseISO(timestamp ?? '');
    return date.getFullYear() >= MIN_CAPTURE_YEAR && isPast(date) ? formatIsoDate(date) : null;
}

// The picker's duration is left out, because Android truncates it to whole seconds.
async function createAsset({ uri, width, height, fileSize, timestamp }) {
    return { uri: await movePickerCopy(uri), width, height, sizeBytes: fileSize, capturedOn: parseCaptureDate(timestamp) };
}

async function createAssets({ errorCode, errorMessage, assets = [] }, maxCount) {
    if (errorCode) {
        throw new AppError('photo-unavailable', `picker failed with errorCode ${errorCode}: ${errorMessage}`);
    }
    // iOS lists a photo that it could not download, with the URI of a file that it never wrote.
    const loadedAssets = assets.filter(asset => asset.fileSize !== undefined);
    // Android's fallback picker ignores selectionLimit.
    const pickedAssets = await Promise.all(loadedAssets.slice(0, maxCount).map(createAsset));

    if (loadedAssets.length < assets.length) {
        await Promise.all(pickedAssets.map(({ uri }) => deletePickerCopy(uri)));
        throw new AppError('photo-unavailable', `picker loaded ${loadedAssets.length} of ${assets.length} assets`);
    }
    return pickedAssets;
}

/** Creates the system picker, which needs no permission. Its assets are temporary copies: pass each to `releaseAsset`. */
export function createMediaPicker(photoLibrary) {
    let isPickerOpen = false;

    // On iOS the option that adds the capture date prompts for library access, and fails without it.
    async function checkCaptureDateAccess() {
        return Platform.OS === 'android' || ['granted', 'limited'].includes(await photoLibrary.getPermission());
    }

    async function pickAssets(mediaType, maxCount) {
        // The library keeps one callback, so a second call would leave the first pending for ever.
        if (isPickerOpen) {
            return [];
        }
        isPickerOpen = true;
        try {
            const response = await launchImageLibrary({
                mediaType,
                selectionLimit: maxCount,
                includeExtra: await checkCaptureDateAccess(),
                // Any other mode re-encodes HEIC, which on Android decodes it at full size and deletes the source file.
                assetRepresentationMode: 'current',
            });
            return await createAssets(response, maxCount).finally(deleteUnreportedPickerCopies);
        } finally {
            isPickerOpen = false;
        }
    }

    return {
        pickPhotos: ({ maxCount }) => pickAssets('photo', maxCount),
        pickVideo: async () => (await pickAssets('video', 1))[0] ?? null,
        releaseAsset: asset => deletePickerCopy(asset.uri),
    };
}

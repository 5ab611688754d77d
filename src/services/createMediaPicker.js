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
async function createAsset({ uri, fileName, width, height, fileSize, timestamp }) {
    // iOS lists a file that it could not download, with the URI of a file that it never wrote.
    const isUnavailable = fileSize === undefined;
    return {
        uri: isUnavailable ? uri : await movePickerCopy(uri),
        // On iOS the library generates a UUID as the name.
        fileName: Platform.OS === 'android' ? fileName : undefined,
        width,
        height,
        sizeBytes: fileSize,
        capturedOn: parseCaptureDate(timestamp),
        isUnavailable,
    };
}

async function createAssets({ errorCode, errorMessage, assets = [] }, maxCount) {
    if (errorCode) {
        throw new AppError('photo-unavailable', `picker failed with errorCode ${errorCode}: ${errorMessage}`);
    }
    // Android's fallback picker ignores selectionLimit.
    return Promise.all(assets.slice(0, maxCount).map(createAsset));
}

/**
 * Creates the system picker, which needs no permission. Its assets are temporary copies: pass each to `releaseAsset`. A photo
 * that `isUnavailable` has no file.
 */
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

    async function pickVideo() {
        const [asset = null] = await pickAssets('video', 1);
        if (asset?.isUnavailable) {
            throw new AppError('photo-unavailable', 'the picker wrote no file for the video');
        }
        return asset;
    }

    return {
        pickPhotos: ({ maxCount }) => pickAssets('photo', maxCount),
        pickVideo,
        releaseAsset: asset => deletePickerCopy(asset.uri),
    };
}

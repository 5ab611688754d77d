import { msg, t } from '@lingui/core/macro';

import { MAX_PHOTO_MEGAPIXELS } from './photoHeader';

const PHOTO_ERROR_MESSAGES = {
    'photo-empty': msg`That file is empty. Choose another photo.`,
    'photo-not-image': msg`That file isn’t a photo. Choose another one.`,
    'photo-undecodable': msg`That photo is damaged, or in a format that this device can’t open.`,
    'photo-too-large': msg`That photo is too large. Deckle opens photos of up to ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
    'photo-too-long': msg`That screenshot is too long to split. Crop it in your photos app, then try again.`,
    'too-many-parts': msg`That screenshot’s parts don’t fit beside your other photos. Open it on its own.`,
    'photo-unavailable': msg`That photo couldn’t be loaded. If it’s stored in the cloud, check your connection.`,
    'file-missing': msg`That photo is no longer on this phone.`,
    'disk-full': msg`There isn’t enough storage to open that photo. Free up some space and try again.`,
};

/** Returns the error message for a photo that could not be picked or imported. */
export function getPhotoErrorMessage(error) {
    return t(PHOTO_ERROR_MESSAGES[error.code] ?? msg`That photo couldn’t be opened. Try again, or choose another one.`);
}

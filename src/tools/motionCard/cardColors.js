import { createTonalColors, mixColors } from '~/color/tones';
import { getPhotoLightness, getPhotoTint } from '~/graphics/photoColors';

const BRIGHT_PHOTO_LIGHTNESS = 0.6;
const DEEP_TONES = {
    top: { lightness: 0.47, maxChroma: 0.11 },
    bottom: { lightness: 0.37, maxChroma: 0.1 },
    ink: { lightness: 0.96, maxChroma: 0.02 },
};
const PALE_TONES = {
    top: { lightness: 0.93, maxChroma: 0.035 },
    bottom: { lightness: 0.86, maxChroma: 0.06 },
    ink: { lightness: 0.3, maxChroma: 0.06 },
};

function getFrameTint(photos, { photoIndex, nextPhotoIndex, progress, isFlipBook }) {
    // A card that changed colour several times a second would flash.
    if (isFlipBook) {
        return getPhotoTint(photos);
    }
    return mixColors(getPhotoTint([photos[photoIndex]]), getPhotoTint([photos[nextPhotoIndex]]), progress);
}

/** Returns the card's `top`, `bottom` and `ink` colours. The hue follows the photo on show; the lightness never changes. */
export function getCardColors(photos, frame) {
    const tones = getPhotoLightness(photos) > BRIGHT_PHOTO_LIGHTNESS ? PALE_TONES : DEEP_TONES;
    return createTonalColors(getFrameTint(photos, frame), tones);
}

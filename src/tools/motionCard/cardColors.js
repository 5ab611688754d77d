import { mixColors, setLightness } from '~/color/tones';
import { getPhotoLightness, getPhotoTint } from '~/graphics/photoColors';

const BRIGHT_PHOTO_LIGHTNESS = 0.6;
// Each tone is the OKLab lightness and the greatest chroma that setLightness gives to a tint.
const DEEP_TONES = { top: [0.47, 0.11], bottom: [0.37, 0.1], ink: [0.96, 0.02] };
const PALE_TONES = { top: [0.93, 0.035], bottom: [0.86, 0.06], ink: [0.3, 0.06] };

function getFrameTint(photos, { photoIndex, nextPhotoIndex, progress, isFlipBook }) {
    // A card that changed colour several times a second would flash.
    if (isFlipBook) {
        return getPhotoTint(photos);
    }
    return mixColors(getPhotoTint([photos[photoIndex]]), getPhotoTint([photos[nextPhotoIndex]]), progress);
}

/** Returns the card's `top`, `bottom` and `ink` colours. The hue follows the photo on show; the lightness never changes. */
export function getCardColors(photos, frame) {
    const tint = getFrameTint(photos, frame);
    const { top, bottom, ink } = getPhotoLightness(photos) > BRIGHT_PHOTO_LIGHTNESS ? PALE_TONES : DEEP_TONES;
    return { top: setLightness(tint, ...top), bottom: setLightness(tint, ...bottom), ink: setLightness(tint, ...ink) };
}

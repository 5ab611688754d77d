import { findMaximum } from '~/color/findMaximum';
import { findMostVividColor, getChroma, getLightness } from '~/color/tones';

/** Returns the palette colour that characterises `photos`: a vivid one, unless it covers very little of them. */
export function getPhotoTint(photos) {
    const entries = photos.flatMap(photo => photo.palette);
    return findMaximum(entries, ({ hex, weight }) => getChroma(hex) * Math.sqrt(weight)).hex;
}

/** Returns the mean OKLab lightness of `photos`, from their palettes. */
export function getPhotoLightness(photos) {
    const entries = photos.flatMap(photo => photo.palette);
    return entries.reduce((sum, { hex, weight }) => sum + getLightness(hex) * weight, 0) / photos.length;
}

/** Returns the most vivid palette colour of `photo`, however little of it that covers. */
export function getPhotoAccent(photo) {
    return findMostVividColor(photo.palette.map(({ hex }) => hex));
}

import { findPixelBounds } from './measurePixels';

// Rounding alone changes a channel by less than this.
const MIN_CHANNEL_DIFFERENCE = 4;

/** Returns the bounding rectangle of the pixels that differ between two images of one size, or null when none does. */
export function findChangedBounds(first, second) {
    const data = first.data.map((value, offset) => Math.abs(value - second.data[offset]));
    return findPixelBounds({ ...first, data }, differences => Math.max(...differences) >= MIN_CHANNEL_DIFFERENCE);
}

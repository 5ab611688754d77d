import { clamp } from 'react-native-reanimated';

const MIN_LANDSCAPE_ASPECT_RATIO = 1.2;

/** Returns whether a photo is clearly wider than it is tall. */
export function isLandscapePhoto({ width, height }) {
    return width / height >= MIN_LANDSCAPE_ASPECT_RATIO;
}

/** Returns a photo's width divided by its height, limited to the range from `min` to `max`. */
export function clampAspectRatio({ width, height }, { min, max }) {
    return clamp(width / height, min, max);
}

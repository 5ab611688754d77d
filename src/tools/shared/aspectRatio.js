import { clamp } from 'react-native-reanimated';

import { getCroppedAspectRatio } from '~/graphics/photoTransform';

const MIN_LANDSCAPE_ASPECT_RATIO = 1.2;

/** Returns whether a cropped photo is clearly wider than it is tall. */
export function isLandscapePhoto(photo) {
    return getCroppedAspectRatio(photo) >= MIN_LANDSCAPE_ASPECT_RATIO;
}

/** Returns a cropped photo's width divided by its height, limited to the range from `min` to `max`. */
export function clampAspectRatio(photo, { min, max }) {
    return clamp(getCroppedAspectRatio(photo), min, max);
}

import { clamp } from 'react-native-reanimated';

import { getClampedCrop, getDrawnPhotoSize } from '~/graphics/photoTransform';

export const MAX_CROP_ZOOM = 5;

// Below this fraction of the photo, an axis cannot be moved.
const MIN_RANGE_FRACTION = 0.001;

/** Returns the photo's crop with `changes` applied, limited so that the photo still covers `frame.rect`. */
export function adjustCrop(photo, frame, changes) {
    const crop = { ...getClampedCrop(photo, frame.rect), ...changes };
    return getClampedCrop({ ...photo, crop: { ...crop, zoom: clamp(crop.zoom, 1, MAX_CROP_ZOOM) } }, frame.rect);
}

/** Returns the crop after the photo is dragged by `offset` output pixels. */
export function moveCrop(photo, frame, offset) {
    const { centerX, centerY } = adjustCrop(photo, frame);
    const { width, height } = getDrawnPhotoSize(photo, frame.rect);
    const radians = ((frame.rotationDegrees ?? 0) * Math.PI) / 180;
    return adjustCrop(photo, frame, {
        centerX: centerX - (offset.x * Math.cos(radians) + offset.y * Math.sin(radians)) / width,
        centerY: centerY - (offset.y * Math.cos(radians) - offset.x * Math.sin(radians)) / height,
    });
}

function getMinCenter(photo, frame, axisName) {
    return adjustCrop(photo, frame, { [axisName]: 0 })[axisName];
}

/** Returns where the frame lies along `axisName` ('centerX' or 'centerY'): 0 at one edge of the photo, 1 at the other. */
export function getCropPosition(photo, frame, axisName) {
    const minCenter = getMinCenter(photo, frame, axisName);
    const centerRange = 1 - 2 * minCenter;
    return centerRange < MIN_RANGE_FRACTION ? null : (adjustCrop(photo, frame)[axisName] - minCenter) / centerRange;
}

/** Returns the crop whose getCropPosition along `axisName` is `position`. */
export function setCropPosition(photo, frame, axisName, position) {
    const minCenter = getMinCenter(photo, frame, axisName);
    return adjustCrop(photo, frame, { [axisName]: minCenter + position * (1 - 2 * minCenter) });
}

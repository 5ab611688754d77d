import { clamp } from 'react-native-reanimated';

import { invertTransform, mapPoint } from '~/graphics/affineTransform';
import { ORIGIN, rotatePoint } from '~/graphics/geometry';
import {
    DEFAULT_CROP,
    getClampedCrop,
    getCrop,
    getDrawnPhotoSize,
    getPhotoTransform,
    removeCrop,
} from '~/graphics/photoTransform';

// Each function returns the next crop of `photo`. A `frame` is `{ rect, rotationDegrees }`, as a tool's getPhotoFrame gives.

export const MAX_CROP_ZOOM = 10;

const QUARTER_TURN_COUNT = 4;

function normalizeQuarterTurns(quarterTurns) {
    return (quarterTurns + QUARTER_TURN_COUNT) % QUARTER_TURN_COUNT;
}

/** Drags the photo by `offset` output pixels. */
export function moveCrop(photo, { rect, rotationDegrees = 0 }, offset) {
    const crop = getClampedCrop(photo, rect);
    const linearTransform = { ...getPhotoTransform(photo, rect), translateX: 0, translateY: 0 };
    const { x, y } = mapPoint(invertTransform(linearTransform), rotatePoint(offset, -rotationDegrees, ORIGIN));
    return getClampedCrop({ ...photo, crop: { ...crop, centerX: crop.centerX - x, centerY: crop.centerY - y } }, rect);
}

// Straightening enlarges the photo beyond its `zoom`.
function getDrawnZoom(photo, rect, crop) {
    const unzoomedPhoto = { ...photo, crop: { ...crop, zoom: 1, straightenDegrees: 0 } };
    return getDrawnPhotoSize(photo, rect).width / getDrawnPhotoSize(unzoomedPhoto, rect).width;
}

/** Enlarges the photo by the factor `scaleChange`. */
export function zoomCrop(photo, { rect }, scaleChange) {
    const crop = getClampedCrop(photo, rect);
    const zoom = scaleChange > 1 && crop.fit !== 'whole' ? getDrawnZoom(photo, rect, crop) : crop.zoom;
    return { ...crop, zoom: clamp(zoom * scaleChange, 1, MAX_CROP_ZOOM) };
}

/** Turns the cropped photo a quarter turn clockwise. */
export function rotateCrop(photo, { rect }) {
    const crop = getCrop(photo, rect);
    const aspectRatio = crop.aspectRatio && 1 / crop.aspectRatio;
    return { ...crop, aspectRatio, quarterTurns: normalizeQuarterTurns(crop.quarterTurns + 1) };
}

/** Swaps the left and right of the cropped photo, whichever way it is turned. */
export function flipCrop(photo, { rect }) {
    const crop = getCrop(photo, rect);
    return {
        ...crop,
        isFlipped: !crop.isFlipped,
        quarterTurns: normalizeQuarterTurns(-crop.quarterTurns),
        straightenDegrees: -crop.straightenDegrees,
    };
}

/** Sets the angle by which the photo is turned beyond its quarter turns. */
export function straightenCrop(photo, { rect }, straightenDegrees) {
    return { ...getCrop(photo, rect), straightenDegrees };
}

/** Applies `changes` to the fit or the aspect ratio, and returns to the default centre and zoom. */
export function reframeCrop(photo, { rect }, changes) {
    const { centerX, centerY, zoom } = changes.fit === 'whole' ? DEFAULT_CROP : getCrop(removeCrop(photo));
    return { ...getCrop(photo, rect), centerX, centerY, zoom, ...changes };
}

import { TileMode } from '@shopify/react-native-skia';
import { clamp } from 'react-native-reanimated';

import { invertTransform, mapPoint } from '~/graphics/affineTransform';
import {
    containsPoint,
    createRect,
    getLongEdge,
    getRectCenter,
    getShortEdge,
    insetRect,
    listCorners,
    scaleSize,
} from '~/graphics/geometry';
import {
    DEFAULT_CROP,
    getClampedCrop,
    getCrop,
    getCroppedSize,
    getPhotoTransform,
    getRotatedSize,
} from '~/graphics/photoTransform';
import { createTransformedShader, drawShader } from '~/graphics/shaders';

import { MAX_CROP_ZOOM } from './cropGeometry';

// A tool without a frame is cropped with a box over its whole photo, in that photo's own pixels. A handle is `{ x, y }`,
// each -1 for the left or top edge, 1 for the opposite edge, or 0 for neither.

// Keeps the handles away from the screen's edge, where a drag is the system's back gesture.
const MARGIN_RATIO = 0.045;
const ROUNDING_TOLERANCE = 1e-9;

function getUncroppedLayout(photo) {
    const { quarterTurns, straightenDegrees, isFlipped } = getCrop(photo);
    const crop = { ...DEFAULT_CROP, quarterTurns, straightenDegrees, isFlipped, fit: 'whole' };
    const rotatedSize = getRotatedSize(photo, crop);
    const margin = MARGIN_RATIO * getLongEdge(rotatedSize);
    const frame = { x: margin, y: margin, ...rotatedSize };
    return { outputSize: scaleSize(insetRect(frame, -margin), 1), transform: getPhotoTransform({ ...photo, crop }, frame) };
}

/** Draws what the canvas shows under the box. */
export const UNCROPPED_PHOTO_TOOL = {
    outputFormats: ['png'],
    getOutputSize: ({ photos }) => getUncroppedLayout(photos[0]).outputSize,
    drawArtwork(canvas, { photos: [photo], outputSize }) {
        const { transform } = getUncroppedLayout(photo);
        drawShader(
            canvas,
            createTransformedShader(photo.image, transform, { tileMode: TileMode.Decal }),
            createRect(outputSize),
        );
    },
};

/** Returns the `rect` of the box in the `outputSize` of UNCROPPED_PHOTO_TOOL. */
export function getCropBox(photo) {
    const { outputSize, transform } = getUncroppedLayout(photo);
    const size = getCroppedSize(photo);
    const { centerX, centerY } = getClampedCrop(photo, createRect(size));
    const { x, y } = mapPoint(transform, { x: centerX, y: centerY });
    return { outputSize, rect: { x: x - size.width / 2, y: y - size.height / 2, ...size } };
}

function findHandleSide(offset, length, tolerance) {
    // The middle of a small box still moves it.
    const innerTolerance = Math.min(tolerance, length / 4);
    return Number(offset > length - innerTolerance) - Number(offset < innerTolerance);
}

/** Returns the handle of `rect` within `tolerance` of `point`, or null. */
export function findHandle(rect, point, tolerance) {
    const x = findHandleSide(point.x - rect.x, rect.width, tolerance);
    const y = findHandleSide(point.y - rect.y, rect.height, tolerance);
    return (x !== 0 || y !== 0) && containsPoint(insetRect(rect, -tolerance), point) ? { x, y } : null;
}

// The edge opposite the handle stays in place.
function resizeRect(rect, handle, { width = rect.width, height = rect.height }) {
    return {
        x: rect.x + ((rect.width - width) * (1 - handle.x)) / 2,
        y: rect.y + ((rect.height - height) * (1 - handle.y)) / 2,
        width,
        height,
    };
}

function getShareInsideUnitRange(start, end) {
    const clampedEnd = clamp(end, 0, 1);
    return Math.abs(end - clampedEnd) < ROUNDING_TOLERANCE ? 1 : Math.max(0, (clampedEnd - start) / (end - start));
}

// Resizes towards `size` until a corner meets the edge of the photo.
function resizeInsidePhoto(rect, handle, size, inverseTransform) {
    const targetRect = resizeRect(rect, handle, size);
    const listPhotoCorners = box => listCorners(box).map(corner => mapPoint(inverseTransform, corner));
    const targetCorners = listPhotoCorners(targetRect);
    const shares = listPhotoCorners(rect).flatMap((corner, index) =>
        ['x', 'y'].map(axis => getShareInsideUnitRange(corner[axis], targetCorners[index][axis])),
    );
    const getLength = name => rect[name] + Math.min(...shares) * (targetRect[name] - rect[name]);
    return resizeRect(rect, handle, { width: getLength('width'), height: getLength('height') });
}

// With a free ratio, the axes are resized one after the other, so that a corner slides along the photo's edge.
function listTargetSizes(photo, rect, handle, offset) {
    const minLength = getShortEdge(photo) / MAX_CROP_ZOOM;
    const [widthChange, heightChange] = [handle.x * offset.x, handle.y * offset.y];
    if (!photo.crop?.isRatioLocked) {
        return [
            { width: Math.max(minLength, rect.width + widthChange) },
            { height: Math.max(minLength, rect.height + heightChange) },
        ];
    }
    const draggedLength = Math.abs(handle.x) * rect.width + Math.abs(handle.y) * rect.height;
    const scale = Math.max(1 + (widthChange + heightChange) / draggedLength, minLength / getShortEdge(rect));
    return [{ width: rect.width * scale, height: rect.height * scale }];
}

/** Returns the crop after `handle` is dragged by `offset` pixels. */
export function resizeCrop(photo, handle, offset) {
    const crop = getCrop(photo);
    const startRect = getCropBox(photo).rect;
    const inverseTransform = invertTransform(getUncroppedLayout(photo).transform);
    const rect = listTargetSizes(photo, startRect, handle, offset).reduce(
        (currentRect, size) => resizeInsidePhoto(currentRect, handle, size, inverseTransform),
        startRect,
    );
    const { x: centerX, y: centerY } = mapPoint(inverseTransform, getRectCenter(rect));
    const turnedSize = getRotatedSize(photo, { quarterTurns: crop.quarterTurns });
    return {
        ...crop,
        centerX,
        centerY,
        zoom: Math.min(turnedSize.width / rect.width, turnedSize.height / rect.height),
        aspectRatio: crop.isRatioLocked ? crop.aspectRatio : rect.width / rect.height,
    };
}

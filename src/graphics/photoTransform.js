import { createRectTransform, mapPoint, mapRect } from './affineTransform';
import { convertToRadians, createRect, getOverlapShare, getRectCenter, scaleSize, UNIT_RECT } from './geometry';

// A frame is a rectangle in output pixels. It may also have `isRound`, and an `uncoveredArea`: the rectangle, in fractions
// of the frame, that nothing is drawn over.

/**
 * The photo is mirrored if `isFlipped`, then turned clockwise, and its point (`centerX`, `centerY`), in fractions of the
 * file, is centred. At `zoom` 1, the `fit` 'fill' just fills the frame, 'fillUncovered' just fills its uncovered area, and
 * 'whole' just fits in that area. `aspectRatio` replaces the photo's own wherever a layout follows the photo's shape.
 */
export const DEFAULT_CROP = {
    centerX: 0.5,
    centerY: 0.5,
    zoom: 1,
    quarterTurns: 0,
    straightenDegrees: 0,
    isFlipped: false,
    fit: 'fill',
    aspectRatio: null,
    isRatioLocked: false,
};

const MIN_VISIBLE_SUBJECT_SHARE = 0.9;

/** Returns `photo` without its crop. */
export function removeCrop({ crop, ...photo }) {
    return photo;
}

/** Returns the bounding box of `size` after the rotations of a crop. */
export function getRotatedSize({ width, height }, { quarterTurns, straightenDegrees = 0 }) {
    const [turnedWidth, turnedHeight] = quarterTurns % 2 === 0 ? [width, height] : [height, width];
    const radians = convertToRadians(Math.abs(straightenDegrees));
    const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
    return { width: turnedWidth * cos + turnedHeight * sin, height: turnedWidth * sin + turnedHeight * cos };
}

function getUncoveredRect(frame) {
    return frame.uncoveredArea ? mapRect(createRectTransform(frame), frame.uncoveredArea) : frame;
}

function getTargetRect(frame, { fit }) {
    return fit === 'fill' ? frame : getUncoveredRect(frame);
}

/** Returns the share of the photo's subject that shows when the photo fills `frame`, or 1 if it has no subject. */
function getVisibleSubjectShare(photo, frame) {
    const subjectRect = getSubjectRect({ ...photo, crop: { fit: 'fill' } }, frame);
    return subjectRect ? getOverlapShare(subjectRect, getUncoveredRect(frame)) : 1;
}

/** Returns every field of the photo's crop. By default it centres `photo.subject`, clear of what covers `frame`, if given. */
export function getCrop(photo, frame) {
    const { x: centerX, y: centerY } = getRectCenter(photo.subject ?? UNIT_RECT);
    const isSubjectCovered =
        !photo.crop && frame?.uncoveredArea && getVisibleSubjectShare(photo, frame) < MIN_VISIBLE_SUBJECT_SHARE;
    return { ...DEFAULT_CROP, centerX, centerY, ...(isSubjectCovered && { fit: 'fillUncovered' }), ...photo.crop };
}

function getFillScale(photo, size, rotation) {
    const { width, height } = getRotatedSize(size, rotation);
    return Math.max(width / photo.width, height / photo.height);
}

// Returns the output pixels per pixel of the photo.
function getScale(photo, targetRect, crop) {
    if (crop.fit === 'whole') {
        const { width, height } = getRotatedSize(photo, crop);
        const getExtent = targetRect.isRound ? Math.hypot : Math.max;
        return crop.zoom / getExtent(width / targetRect.width, height / targetRect.height);
    }
    // Straightening enlarges the photo only as far as the corners of the frame need.
    const zoomedScale = crop.zoom * getFillScale(photo, targetRect, { quarterTurns: crop.quarterTurns });
    return Math.max(zoomedScale, getFillScale(photo, targetRect, crop));
}

// A photo that is longer than its frame leaves no gap, and a shorter one stays inside.
function clampCenter(center, visibleFraction) {
    const maxOffset = Math.abs(1 - visibleFraction) / 2;
    return Math.min(Math.max(center, 0.5 - maxOffset), 0.5 + maxOffset);
}

/** Returns the photo's crop with the centre that is drawn in `frame`. */
export function getClampedCrop(photo, frame) {
    const crop = getCrop(photo, frame);
    const targetRect = getTargetRect(frame, crop);
    const scale = getScale(photo, targetRect, crop);
    const { width, height } = getRotatedSize(targetRect, crop);
    return {
        ...crop,
        centerX: clampCenter(crop.centerX, width / (photo.width * scale)),
        centerY: clampCenter(crop.centerY, height / (photo.height * scale)),
    };
}

/** Returns the width of the cropped photo divided by its height. */
export function getCroppedAspectRatio(photo) {
    const { aspectRatio, quarterTurns } = getCrop(photo);
    const { width, height } = getRotatedSize(photo, { quarterTurns });
    return aspectRatio ?? width / height;
}

/** Returns the size of the cropped photo in its own pixels, unrounded. */
export function getCroppedSize(photo) {
    const size = { width: getCroppedAspectRatio(photo), height: 1 };
    const scale = getScale(photo, size, getCrop(photo));
    return { width: size.width / scale, height: size.height / scale };
}

/** Returns the size at which `frame` draws the whole photo, before its rotations. */
export function getDrawnPhotoSize(photo, frame) {
    const crop = getCrop(photo, frame);
    const scale = getScale(photo, getTargetRect(frame, crop), crop);
    return { width: photo.width * scale, height: photo.height * scale };
}

/** Returns whether each pixel of `frame` is exactly one pixel of the photo. */
export function isPixelAligned(photo, frame) {
    const { fit, straightenDegrees } = getCrop(photo, frame);
    const { width, height } = scaleSize(getCroppedSize(photo), 1);
    return fit === 'fill' && straightenDegrees === 0 && width === frame.width && height === frame.height;
}

function createLinearTransform({ width, height }, { quarterTurns, straightenDegrees, isFlipped }) {
    const radians = convertToRadians(90 * quarterTurns + straightenDegrees);
    const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
    const signedWidth = isFlipped ? -width : width;
    return {
        scaleX: signedWidth * cos,
        skewX: -height * sin,
        translateX: 0,
        skewY: signedWidth * sin,
        scaleY: height * cos,
        translateY: 0,
    };
}

/** Returns the affine transform from fractions of the photo's file to output pixels, for the photo cropped in `frame`. */
export function getPhotoTransform(photo, frame) {
    const crop = getClampedCrop(photo, frame);
    const isAligned = isPixelAligned(photo, frame);
    const linearTransform = createLinearTransform(isAligned ? photo : getDrawnPhotoSize(photo, frame), crop);
    const cropCenter = mapPoint(linearTransform, { x: crop.centerX, y: crop.centerY });
    const targetCenter = getRectCenter(getTargetRect(frame, crop));
    const alignOffset = offset => (isAligned ? Math.round(offset) : offset);
    return {
        ...linearTransform,
        translateX: frame.x + alignOffset(targetCenter.x - cropCenter.x - frame.x),
        translateY: frame.y + alignOffset(targetCenter.y - cropCenter.y - frame.y),
    };
}

/** Returns the bounding box of the photo's subject in output pixels, or null if it has no subject. */
export function getSubjectRect(photo, frame = createRect(getCroppedSize(photo))) {
    return photo.subject ? mapRect(getPhotoTransform(photo, frame), photo.subject) : null;
}

import { getBoundingRect, listCorners } from './geometry';

// A transform is `{ scaleX, skewX, translateX, skewY, scaleY, translateY }`: the first two rows of a Skia matrix.

/** Creates the transform from fractions of `rect` to the coordinates in which `rect` is given. */
export function createRectTransform({ x, y, width, height }) {
    return { scaleX: width, skewX: 0, translateX: x, skewY: 0, scaleY: height, translateY: y };
}

/** Applies `transform` to a point. */
export function mapPoint({ scaleX, skewX, translateX, skewY, scaleY, translateY }, { x, y }) {
    return { x: scaleX * x + skewX * y + translateX, y: skewY * x + scaleY * y + translateY };
}

/** Returns the bounding box of `rect` after `transform`. */
export function mapRect(transform, rect) {
    return getBoundingRect(listCorners(rect).map(corner => mapPoint(transform, corner)));
}

/** Returns the inverse of a transform. */
export function invertTransform({ scaleX, skewX, translateX, skewY, scaleY, translateY }) {
    const determinant = scaleX * scaleY - skewX * skewY;
    return {
        scaleX: scaleY / determinant,
        skewX: -skewX / determinant,
        translateX: (skewX * translateY - scaleY * translateX) / determinant,
        skewY: -skewY / determinant,
        scaleY: scaleX / determinant,
        translateY: (skewY * translateX - scaleX * translateY) / determinant,
    };
}

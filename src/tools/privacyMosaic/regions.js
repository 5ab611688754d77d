import { weakMapMemoize } from '@reduxjs/toolkit';
import { clamp } from 'react-native-reanimated';

import { getBoundingRect, getLongEdge, insetRect, listCorners } from '~/graphics/geometry';

// A region is `{ shape, points }` in fractions of the photo's file, so a crop does not move it. A 'rectangle' and an 'oval'
// have two opposite corners. A 'brush' has its stroke's points, and a `radius` as a fraction of the long edge.

/** Creates the region of `shape`, 'rectangle' or 'oval', that fills `rect`. */
export function createRegion(shape, rect) {
    const [topLeft, , bottomRight] = listCorners(rect);
    return { shape, points: [topLeft, bottomRight] };
}

/** Returns the smallest rectangle that holds the region's points. Each frame of a drag asks for that of every region. */
export const getPointBounds = weakMapMemoize(region => getBoundingRect(region.points));

/** Returns the rectangle, in fractions, that holds all that the region covers on a photo of `size`. */
export function getRegionBounds(region, size) {
    const radius = (region.radius ?? 0) * getLongEdge(size);
    return insetRect(getPointBounds(region), -radius / size.width, -radius / size.height);
}

function clampOffset(offset, start, length) {
    return clamp(offset, Math.min(0, -start), Math.max(0, 1 - start - length));
}

/** Returns the region moved by `offset`, or by as much of it as takes the region no further off the photo. */
export function moveRegion(region, offset) {
    const { x, y, width, height } = getPointBounds(region);
    const [offsetX, offsetY] = [clampOffset(offset.x, x, width), clampOffset(offset.y, y, height)];
    return { ...region, points: region.points.map(point => ({ x: point.x + offsetX, y: point.y + offsetY })) };
}

/** Returns a rectangle or an oval with a new `width` or `height`, around the same centre. */
export function resizeRegion(region, sizeChanges) {
    const bounds = getPointBounds(region);
    const { width, height } = { ...bounds, ...sizeChanges };
    return createRegion(region.shape, insetRect(bounds, (bounds.width - width) / 2, (bounds.height - height) / 2));
}

import { clamp } from 'react-native-reanimated';

import { getLongEdge, insetRect } from '~/graphics/geometry';

// A region is `{ shape, points }` in fractions of the photo. A 'rectangle' has two opposite corners. A 'brush' has its
// stroke's points, and a `radius` as a fraction of the long edge.

/** Creates a rectangular region from two opposite corners. */
export function createRectangle(firstCorner, secondCorner) {
    return { shape: 'rectangle', points: [firstCorner, secondCorner] };
}

/** Returns the smallest rectangle that holds the region's points. */
export function getPointBounds({ points }) {
    const xValues = points.map(point => point.x);
    const yValues = points.map(point => point.y);
    const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
    return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns the rectangle, in fractions, that holds all that the region covers on a photo of `size`. */
export function getRegionBounds(region, size) {
    const radius = (region.radius ?? 0) * getLongEdge(size);
    return insetRect(getPointBounds(region), -radius / size.width, -radius / size.height);
}

/** Returns the region moved by `offset`, or by as much of it as keeps the region on the photo. */
export function moveRegion(region, offset) {
    const { x, y, width, height } = getPointBounds(region);
    const offsetX = clamp(offset.x, -x, 1 - x - width);
    const offsetY = clamp(offset.y, -y, 1 - y - height);
    return { ...region, points: region.points.map(point => ({ x: point.x + offsetX, y: point.y + offsetY })) };
}

/** Returns a rectangular region with a new `width` or `height`, moved back onto the photo if it has outgrown an edge. */
export function resizeRectangle(region, sizeChanges) {
    const { x, y, width, height } = { ...getPointBounds(region), ...sizeChanges };
    return moveRegion(createRectangle({ x, y }, { x: x + width, y: y + height }), { x: 0, y: 0 });
}

import { PathOp } from '@shopify/react-native-skia';

import { getDistance, listCorners } from '../geometry';
import { combinePaths, createCirclesPath } from '../paths';

/** Returns circles `{ x, y, radius }` about `spacing` apart from `start` to `end`, both included. */
export function listCirclesAlongLine(start, end, { spacing, radius }) {
    const gapCount = Math.round(getDistance(start, end) / spacing);
    return Array.from({ length: gapCount + 1 }, (_, index) => ({
        x: start.x + ((end.x - start.x) * index) / gapCount,
        y: start.y + ((end.y - start.y) * index) / gapCount,
        radius,
    }));
}

/** Returns circles along the edges of `rect`, with one on each corner. */
export function listCirclesAlongRect(rect, circleOptions) {
    const corners = listCorners(rect);
    return corners.flatMap((corner, index) => listCirclesAlongLine(corners.at(index - 1), corner, circleOptions).slice(1));
}

/** Returns `outline` without the circular `holes`. */
export function perforatePath(outline, holes) {
    return combinePaths(outline, createCirclesPath(holes), PathOp.Difference);
}

import { getLongEdge, insetRect, listCorners } from '~/graphics/geometry';

import { selectBrushRadius, selectShape } from './drawingTools';
import { createRegionActions, selectSelectedRegion } from './regionActions';
import { createRectangle, getPointBounds, getRegionBounds, moveRegion } from './regions';

// `displaySize` is the size of the photo on screen, in points.

const HANDLE_HIT_RADIUS_PT = 22;
const REGION_HIT_SLOP_PT = 8;
const STROKE_POINTS_PER_RADIUS = 4;

function getScreenDistance(first, second, displaySize) {
    return Math.hypot((first.x - second.x) * displaySize.width, (first.y - second.y) * displaySize.height);
}

function isOnRegion(region, point, displaySize) {
    const bounds = getRegionBounds(region, displaySize);
    const { x, y, width, height } = insetRect(
        bounds,
        -REGION_HIT_SLOP_PT / displaySize.width,
        -REGION_HIT_SLOP_PT / displaySize.height,
    );
    return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

// Returns the corner that stays in place when the handle at `point` is dragged.
function findAnchorCorner(rectangle, point, displaySize) {
    const corners = listCorners(getPointBounds(rectangle));
    const distances = corners.map(corner => getScreenDistance(corner, point, displaySize));
    const nearestIndex = distances.indexOf(Math.min(...distances));
    const oppositeIndex = (nearestIndex + 2) % corners.length;
    // The middle of a small rectangle is within the hit radius of every handle, and must still move it.
    return distances[nearestIndex] < Math.min(HANDLE_HIT_RADIUS_PT, distances[oppositeIndex] / 2)
        ? corners[oppositeIndex]
        : null;
}

function extendStroke(stroke, point, displaySize) {
    const minDistance = (stroke.radius * getLongEdge(displaySize)) / STROKE_POINTS_PER_RADIUS;
    const isFarEnough = getScreenDistance(stroke.points.at(-1), point, displaySize) >= minDistance;
    return isFarEnough ? { ...stroke, points: [...stroke.points, point] } : stroke;
}

function createStroke(state, point) {
    return { shape: 'brush', radius: selectBrushRadius(state), points: [point] };
}

/** Starts to resize or move the selected region, or to draw a new one. Returns the handler of later points. */
export function startRegionDrag(session, startPoint, displaySize) {
    const { addRegion, updateRegion, updateSelectedRegion } = createRegionActions(session);
    const state = session.getState();
    const region = selectSelectedRegion(state);
    const anchorCorner = region?.shape === 'rectangle' && findAnchorCorner(region, startPoint, displaySize);

    if (anchorCorner) {
        return point => updateSelectedRegion(() => createRectangle(anchorCorner, point));
    }
    if (region && isOnRegion(region, startPoint, displaySize)) {
        return point =>
            updateSelectedRegion(() => moveRegion(region, { x: point.x - startPoint.x, y: point.y - startPoint.y }));
    }
    if (selectShape(state) === 'brush') {
        const strokeIndex = addRegion(createStroke(state, startPoint));
        return point => updateRegion(strokeIndex, stroke => extendStroke(stroke, point, displaySize));
    }
    addRegion(createRectangle(startPoint, startPoint));
    return point => updateSelectedRegion(() => createRectangle(startPoint, point));
}

/** Selects the topmost region at `point`. Elsewhere it clears the selection, or paints a dot when there is none. */
export function handleRegionTap(session, point, displaySize) {
    const { addRegion, selectRegion } = createRegionActions(session);
    const state = session.getState();
    const regionIndex = state.params.regions.findLastIndex(region => isOnRegion(region, point, displaySize));

    if (regionIndex !== -1) {
        selectRegion(regionIndex);
    } else if (selectShape(state) === 'brush' && !selectSelectedRegion(state)) {
        addRegion(createStroke(state, point));
    } else {
        selectRegion(null);
    }
}

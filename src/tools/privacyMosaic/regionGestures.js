import { getLongEdge, insetRect, listCorners } from '~/graphics/geometry';

import { selectBrushRadius, selectShape } from './drawingTools';
import { createRegionActions, selectSelectedRegion } from './regionActions';
import { createRectangle, getPointBounds, getRegionBounds, moveRegion } from './regions';

// Both are in points on screen, where the photo has the size `screenSize`.
const HANDLE_REACH = 22;
const REGION_REACH = 8;
const STROKE_POINTS_PER_RADIUS = 4;

function getScreenDistance(first, second, screenSize) {
    return Math.hypot((first.x - second.x) * screenSize.width, (first.y - second.y) * screenSize.height);
}

function isOnRegion(region, point, screenSize) {
    const bounds = getRegionBounds(region, screenSize);
    const { x, y, width, height } = insetRect(bounds, -REGION_REACH / screenSize.width, -REGION_REACH / screenSize.height);
    return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

// Returns the corner that stays in place when the handle at `point` is dragged.
function findAnchorCorner(rectangle, point, screenSize) {
    const corners = listCorners(getPointBounds(rectangle));
    const distances = corners.map(corner => getScreenDistance(corner, point, screenSize));
    const nearestIndex = distances.indexOf(Math.min(...distances));
    const oppositeIndex = (nearestIndex + 2) % corners.length;
    // The middle of a small rectangle is within reach of every handle, and must still move it.
    return distances[nearestIndex] < Math.min(HANDLE_REACH, distances[oppositeIndex] / 2) ? corners[oppositeIndex] : null;
}

function extendStroke(stroke, point, screenSize) {
    const minDistance = (stroke.radius * getLongEdge(screenSize)) / STROKE_POINTS_PER_RADIUS;
    const isFarEnough = getScreenDistance(stroke.points.at(-1), point, screenSize) >= minDistance;
    return isFarEnough ? { ...stroke, points: [...stroke.points, point] } : stroke;
}

function createStroke(state, point) {
    return { shape: 'brush', radius: selectBrushRadius(state), points: [point] };
}

/** Starts to resize or move the selected region, or to draw a new one. Returns the function that follows the finger. */
export function startRegionDrag(session, startPoint, screenSize) {
    const { addRegion, updateRegion, updateSelectedRegion } = createRegionActions(session);
    const state = session.getState();
    const region = selectSelectedRegion(state);
    const anchorCorner = region?.shape === 'rectangle' && findAnchorCorner(region, startPoint, screenSize);

    if (anchorCorner) {
        return point => updateSelectedRegion(() => createRectangle(anchorCorner, point));
    }
    if (region && isOnRegion(region, startPoint, screenSize)) {
        return point =>
            updateSelectedRegion(() => moveRegion(region, { x: point.x - startPoint.x, y: point.y - startPoint.y }));
    }
    if (selectShape(state) === 'brush') {
        const strokeIndex = addRegion(createStroke(state, startPoint));
        return point => updateRegion(strokeIndex, stroke => extendStroke(stroke, point, screenSize));
    }
    addRegion(createRectangle(startPoint, startPoint));
    return point => updateSelectedRegion(() => createRectangle(startPoint, point));
}

/** Selects the topmost region at `point`. Elsewhere it clears the selection, or paints a dot when there is none. */
export function handleRegionTap(session, point, screenSize) {
    const { addRegion, selectRegion } = createRegionActions(session);
    const state = session.getState();
    const regionIndex = state.params.regions.findLastIndex(region => isOnRegion(region, point, screenSize));

    if (regionIndex !== -1) {
        selectRegion(regionIndex);
    } else if (selectShape(state) === 'brush' && !selectSelectedRegion(state)) {
        addRegion(createStroke(state, point));
    } else {
        selectRegion(null);
    }
}

import { getLongEdge, insetRect, listCorners } from '~/graphics/geometry';

import { selectBrushRadius, selectDragMode } from './drawingTools';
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
    const hasMinDistance = getScreenDistance(stroke.points.at(-1), point, displaySize) >= minDistance;
    return hasMinDistance ? { ...stroke, points: [...stroke.points, point] } : stroke;
}

function createStroke(state, point) {
    return { shape: 'brush', radius: selectBrushRadius(state), points: [point] };
}

function findRegionIndex(regions, point, displaySize) {
    return regions.findLastIndex(region => isOnRegion(region, point, displaySize));
}

function startMove(session, startPoint, displaySize) {
    const { selectRegion, updateSelectedRegion } = createRegionActions(session);
    const selectedRegion = selectSelectedRegion(session.getState());
    const anchorCorner = selectedRegion?.shape === 'rectangle' && findAnchorCorner(selectedRegion, startPoint, displaySize);

    if (anchorCorner) {
        return point => updateSelectedRegion(() => createRectangle(anchorCorner, point));
    }
    if (!selectedRegion || !isOnRegion(selectedRegion, startPoint, displaySize)) {
        selectRegion(findRegionIndex(session.getState().params.regions, startPoint, displaySize));
    }
    const region = selectSelectedRegion(session.getState());
    return point =>
        region && updateSelectedRegion(() => moveRegion(region, { x: point.x - startPoint.x, y: point.y - startPoint.y }));
}

/** Starts to draw a region or, in the 'move' mode, to move or resize one. Returns the handler of later points. */
export function startRegionDrag(session, startPoint, displaySize) {
    const { addRegion, updateRegion } = createRegionActions(session);
    const state = session.getState();

    if (selectDragMode(state) === 'move') {
        return startMove(session, startPoint, displaySize);
    }
    if (selectDragMode(state) === 'brush') {
        const strokeIndex = addRegion(createStroke(state, startPoint));
        return point => updateRegion(strokeIndex, stroke => extendStroke(stroke, point, displaySize));
    }
    const regionIndex = addRegion(createRectangle(startPoint, startPoint));
    return point => updateRegion(regionIndex, () => createRectangle(startPoint, point));
}

/** Paints a dot with the brush. In the other modes it selects the topmost region at `point`, or none. */
export function handleRegionTap(session, point, displaySize) {
    const { addRegion, selectRegion } = createRegionActions(session);
    const state = session.getState();

    if (selectDragMode(state) === 'brush') {
        addRegion(createStroke(state, point));
    } else {
        selectRegion(findRegionIndex(state.params.regions, point, displaySize));
    }
}

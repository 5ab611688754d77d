import { clamp } from 'react-native-reanimated';

import { getBoundingRect, getLongEdge, getRectCenter, getShortEdge, listCorners } from '~/graphics/geometry';

import { createRegion, getPointBounds, getRegionBounds, moveRegion } from '../regions';
import { selectOpenSuggestions } from '../suggestions/suggestionSelectors';
import { selectBrushWidth, selectDragMode, selectShape } from './drawingTools';
import { convertToPhotoPoint, convertToPhotoRect } from './photoCoordinates';
import { createRegionActions, selectSelectedRegion } from './regionActions';

// `displaySize` is the size of the whole photo on screen, in points.

const HANDLE_HIT_RADIUS_PT = 22;
const REGION_HIT_SLOP_PT = 12;
const STROKE_POINTS_PER_RADIUS = 4;

function getScreenDistance(first, second, displaySize) {
    return Math.hypot((first.x - second.x) * displaySize.width, (first.y - second.y) * displaySize.height);
}

function getRegionDistance(region, point, displaySize) {
    const { x, y, width, height } = getRegionBounds(region, displaySize);
    const nearestPoint = { x: clamp(point.x, x, x + width), y: clamp(point.y, y, y + height) };
    return getScreenDistance(nearestPoint, point, displaySize);
}

// Returns the index of the nearest region within reach, or -1. Of several under the finger, it takes the most central.
function findRegionIndex(regions, point, displaySize) {
    const [nearestHit] = regions
        .map((region, index) => ({
            index,
            distance: getRegionDistance(region, point, displaySize),
            centerDistance: getScreenDistance(getRectCenter(getPointBounds(region)), point, displaySize),
        }))
        .filter(hit => hit.distance <= REGION_HIT_SLOP_PT)
        .sort((first, second) => first.distance - second.distance || first.centerDistance - second.centerDistance);
    return nearestHit?.index ?? -1;
}

// Returns the corner that stays in place when the handle at `point` is dragged.
function findAnchorCorner(region, point, displaySize) {
    const corners = listCorners(getPointBounds(region));
    const distances = corners.map(corner => getScreenDistance(corner, point, displaySize));
    const nearestIndex = distances.indexOf(Math.min(...distances));
    const oppositeIndex = (nearestIndex + 2) % corners.length;
    // The middle of a small region is within the hit radius of every handle, and must still move it.
    return distances[nearestIndex] < Math.min(HANDLE_HIT_RADIUS_PT, distances[oppositeIndex] / 2)
        ? corners[oppositeIndex]
        : null;
}

function createStroke(state, point) {
    const [photo] = state.photos;
    return {
        shape: 'brush',
        radius: (selectBrushWidth(state) * getShortEdge(photo)) / getLongEdge(photo) / 2,
        points: [point],
    };
}

function extendStroke(stroke, point, displaySize) {
    const minDistance = (stroke.radius * getLongEdge(displaySize)) / STROKE_POINTS_PER_RADIUS;
    const hasMinDistance = getScreenDistance(stroke.points.at(-1), point, displaySize) >= minDistance;
    return hasMinDistance ? { ...stroke, points: [...stroke.points, point] } : stroke;
}

function startStroke(session, startPoint, displaySize) {
    const { addRegion, updateRegion } = createRegionActions(session);
    const strokeIndex = addRegion(createStroke(session.getState(), startPoint));
    return point => updateRegion(strokeIndex, stroke => extendStroke(stroke, point, displaySize));
}

function startAdjustment(session, startPoint, displaySize) {
    const { selectRegion, updateSelectedRegion } = createRegionActions(session);
    const selectedRegion = selectSelectedRegion(session.getState());
    const anchorCorner =
        selectedRegion && selectedRegion.shape !== 'brush' && findAnchorCorner(selectedRegion, startPoint, displaySize);

    if (anchorCorner) {
        return point => updateSelectedRegion(region => ({ ...region, points: [anchorCorner, point] }));
    }
    if (!selectedRegion || getRegionDistance(selectedRegion, startPoint, displaySize) > 0) {
        selectRegion(findRegionIndex(session.getState().params.regions, startPoint, displaySize));
    }
    const region = selectSelectedRegion(session.getState());
    return point =>
        region && updateSelectedRegion(() => moveRegion(region, { x: point.x - startPoint.x, y: point.y - startPoint.y }));
}

/** Starts to draw a region, or to move or resize one. Points are fractions of the artwork. Returns the handler of later ones. */
export function startRegionDrag(session, startPoint, displaySize) {
    const state = session.getState();
    const [photo] = state.photos;
    const shape = selectShape(state);

    if (selectDragMode(state) === 'adjust' || shape === 'brush') {
        const startDrag = shape === 'brush' ? startStroke : startAdjustment;
        const updateDrag = startDrag(session, convertToPhotoPoint(photo, startPoint), displaySize);
        return point => updateDrag(convertToPhotoPoint(photo, point));
    }
    const { addRegion, updateRegion } = createRegionActions(session);
    const createDraggedRegion = point =>
        createRegion(shape, convertToPhotoRect(photo, getBoundingRect([startPoint, point])));
    const regionIndex = addRegion(createDraggedRegion(startPoint));
    return point => updateRegion(regionIndex, () => createDraggedRegion(point));
}

/** Paints a dot with the brush. Otherwise it selects the region, or covers the suggestion, at a point of the artwork. */
export function handleRegionTap(session, artworkPoint, displaySize) {
    const { addRegion, selectRegion } = createRegionActions(session);
    const state = session.getState();
    const point = convertToPhotoPoint(state.photos[0], artworkPoint);
    const targets = [...state.params.regions, ...selectOpenSuggestions(state)];
    const targetIndex = findRegionIndex(targets, point, displaySize);

    if (selectShape(state) === 'brush') {
        addRegion(createStroke(state, point));
    } else if (targetIndex >= state.params.regions.length) {
        addRegion(targets[targetIndex]);
    } else {
        selectRegion(targetIndex);
    }
}

import { clamp } from 'react-native-reanimated';

// A layout is `{ contentSize, bounds, isFullWidth }`. At scale 1 the content fits `bounds`, or fills their width if
// `isFullWidth`. A zoom names the point of the content, in fractions, at the centre of `bounds`.
export const INITIAL_ZOOM = { scale: 1, centerX: 0.5, centerY: 0.5 };
export const FULL_WIDTH_ZOOM = { ...INITIAL_ZOOM, centerY: 0, isFullWidth: true };

const MAX_SCALE = 8;

// The UI thread calls these functions during a gesture, so each is a worklet.

function getFittedWidth({ contentSize, bounds }) {
    'worklet';
    return Math.min(bounds.width, (bounds.height * contentSize.width) / contentSize.height);
}

function getUnzoomedWidth(layout) {
    'worklet';
    return layout.isFullWidth ? layout.bounds.width : getFittedWidth(layout);
}

/** Returns the `[min, max]` of a zoom's centre along one axis. */
export function getCenterRange(contentLength, boundsLength) {
    'worklet';
    const margin = Math.min(0.5, boundsLength / contentLength / 2);
    return [margin, 1 - margin];
}

function getContentOffset(center, contentLength, boundsLength) {
    'worklet';
    const [min, max] = getCenterRange(contentLength, boundsLength);
    return boundsLength / 2 - clamp(center, min, max) * contentLength;
}

/** Returns where the content lies. It never leaves a gap that it could fill. */
export function getContentRect(layout, { scale, centerX, centerY }) {
    'worklet';
    const { contentSize, bounds } = layout;
    const width = getUnzoomedWidth(layout) * scale;
    const height = (width * contentSize.height) / contentSize.width;
    return {
        x: bounds.x + getContentOffset(centerX, width, bounds.width),
        y: bounds.y + getContentOffset(centerY, height, bounds.height),
        width,
        height,
    };
}

/** Converts a point of the view to fractions of the content. */
export function convertToFractions(contentRect, { x, y }) {
    'worklet';
    return { x: (x - contentRect.x) / contentRect.width, y: (y - contentRect.y) / contentRect.height };
}

function getBoundsCenter({ bounds }) {
    'worklet';
    return { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
}

/** Returns the zoom after the content is moved by `offset` points. */
export function panZoom(layout, zoom, offset) {
    'worklet';
    const { x, y } = getBoundsCenter(layout);
    const center = convertToFractions(getContentRect(layout, zoom), { x: x - offset.x, y: y - offset.y });
    return { scale: zoom.scale, centerX: center.x, centerY: center.y };
}

/** Returns the zoom at `targetScale` that keeps the content under `focalPoint` where it is. */
export function scaleZoom(layout, zoom, targetScale, focalPoint) {
    'worklet';
    const unzoomedWidth = getUnzoomedWidth(layout);
    const scale =
        clamp(targetScale * unzoomedWidth, getFittedWidth(layout), MAX_SCALE * layout.bounds.width) / unzoomedWidth;
    const share = 1 - zoom.scale / scale;
    const { x, y } = getBoundsCenter(layout);
    return { ...panZoom(layout, zoom, { x: (x - focalPoint.x) * share, y: (y - focalPoint.y) * share }), scale };
}

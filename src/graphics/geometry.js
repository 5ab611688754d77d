export const ORIGIN = { x: 0, y: 0 };
export const UNIT_RECT = { ...ORIGIN, width: 1, height: 1 };

/** Converts an angle from degrees to radians. */
export function convertToRadians(degrees) {
    return (degrees * Math.PI) / 180;
}

/** Returns the distance between two points. */
export function getDistance(start, end) {
    return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns a point after a clockwise rotation around another. */
export function rotatePoint({ x, y }, degrees, center) {
    const radians = convertToRadians(degrees);
    const [offsetX, offsetY] = [x - center.x, y - center.y];
    return {
        x: center.x + offsetX * Math.cos(radians) - offsetY * Math.sin(radians),
        y: center.y + offsetX * Math.sin(radians) + offsetY * Math.cos(radians),
    };
}

/** Returns the rectangle of `size` at the origin. */
export function createRect({ width, height }) {
    return { x: 0, y: 0, width, height };
}

/** Returns the square around the point `center`. */
export function createSquare({ x, y }, halfWidth) {
    return { x: x - halfWidth, y: y - halfWidth, width: 2 * halfWidth, height: 2 * halfWidth };
}

/** Returns `rect` moved right by `offsetX` and down by `offsetY`. */
export function offsetRect(rect, offsetX, offsetY = offsetX) {
    return { ...rect, x: rect.x + offsetX, y: rect.y + offsetY };
}

/** Returns `rect` with each edge moved inwards. A negative inset grows it. */
export function insetRect({ x, y, width, height }, insetX, insetY = insetX) {
    return { x: x + insetX, y: y + insetY, width: width - 2 * insetX, height: height - 2 * insetY };
}

/** Converts a rectangle inside `size` to fractions of it. */
export function convertToFractionRect({ x, y, width, height }, size) {
    return { x: x / size.width, y: y / size.height, width: width / size.width, height: height / size.height };
}

/** Returns whether a point lies in `rect` or on its edge. */
export function containsPoint(rect, { x, y }) {
    return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

/** Returns the centre point of `rect`. */
export function getRectCenter({ x, y, width, height }) {
    return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the greater of a size's width and height. */
export function getLongEdge({ width, height }) {
    return Math.max(width, height);
}

/** Returns the smaller of a size's width and height. */
export function getShortEdge({ width, height }) {
    return Math.min(width, height);
}

/** Scales `size` to whole pixels, at least 1 × 1. */
export function scaleSize({ width, height }, scale) {
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Scales `size` down, never up, until its long edge is at most `maxEdgePx`. */
export function limitSize(size, maxEdgePx) {
    return scaleSize(size, Math.min(1, maxEdgePx / getLongEdge(size)));
}

/** Returns the largest rectangle with the aspect ratio of `size` that fits in `bounds`, centred. */
export function fitRect(size, bounds) {
    const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
    return insetRect(bounds, (bounds.width - size.width * scale) / 2, (bounds.height - size.height * scale) / 2);
}

/** Returns the share of the area of `rect` that lies inside `otherRect`. */
export function getOverlapShare(rect, otherRect) {
    const width = Math.min(rect.x + rect.width, otherRect.x + otherRect.width) - Math.max(rect.x, otherRect.x);
    const height = Math.min(rect.y + rect.height, otherRect.y + otherRect.height) - Math.max(rect.y, otherRect.y);
    return (Math.max(0, width) * Math.max(0, height)) / (rect.width * rect.height);
}

/** Returns the smallest rectangle that holds `points`. */
export function getBoundingRect(points) {
    const [xValues, yValues] = [points.map(point => point.x), points.map(point => point.y)];
    const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
    return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns the corners of a rectangle, clockwise from the top left. */
export function listCorners({ x, y, width, height }) {
    return [
        { x, y },
        { x: x + width, y },
        { x: x + width, y: y + height },
        { x, y: y + height },
    ];
}

/** Returns the rectangle of `size` at the origin. */
export function createRect({ width, height }) {
    return { x: 0, y: 0, width, height };
}

/** Returns `rect` with each edge moved inwards. A negative inset grows it. */
export function insetRect({ x, y, width, height }, insetX, insetY = insetX) {
    return { x: x + insetX, y: y + insetY, width: width - 2 * insetX, height: height - 2 * insetY };
}

/** Returns the centre point of `rect`. */
export function getRectCenter({ x, y, width, height }) {
    return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the greater of a size's width and height. */
export function getLongEdge({ width, height }) {
    return Math.max(width, height);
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

/** Returns the corners of a rectangle, clockwise from the top left. */
export function listCorners({ x, y, width, height }) {
    return [
        { x, y },
        { x: x + width, y },
        { x: x + width, y: y + height },
        { x, y: y + height },
    ];
}

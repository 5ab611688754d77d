/** Converts a point in fractions of the artwork to points on the canvas. */
export function convertToCanvasPoint(artworkRect, { x, y }) {
    return { x: artworkRect.x + x * artworkRect.width, y: artworkRect.y + y * artworkRect.height };
}

/** Converts a rectangle in fractions of the artwork to points on the canvas. */
export function convertToCanvasRect(artworkRect, rect) {
    return {
        ...convertToCanvasPoint(artworkRect, rect),
        width: rect.width * artworkRect.width,
        height: rect.height * artworkRect.height,
    };
}

/** Returns the style that places a view at `rect` on the canvas. */
export function getRectStyle({ x, y, width, height }) {
    return { position: 'absolute', left: x, top: y, width, height };
}

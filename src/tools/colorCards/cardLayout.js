const CARD_WIDTH_PX = 2400;
const CARD_MARGIN_PX = 150;
export const CONTENT_WIDTH_PX = CARD_WIDTH_PX - 2 * CARD_MARGIN_PX;

const DEFAULT_ASPECT_RATIO_RANGE = { min: 0.45, max: 5 };

/** Returns the aspect ratio of the photo's frame. Cards grow to fit a photo, so only extreme shapes are cropped. */
export function getFrameAspectRatio(photo, { min, max } = DEFAULT_ASPECT_RATIO_RANGE) {
    return Math.min(Math.max(photo.width / photo.height, min), max);
}

/** Returns the rectangle of `height` that spans the card just inside its top margin. */
export function createTopRow(height) {
    return { x: CARD_MARGIN_PX, y: CARD_MARGIN_PX, width: CONTENT_WIDTH_PX, height: Math.round(height) };
}

/** Returns the rectangle of `height` that lies `gap` below `rect` and has its width. */
export function createRowBelow(rect, height, gap = 0) {
    return { ...rect, y: rect.y + rect.height + gap, height };
}

/** Returns the rectangle of `width` that lies `gap` to the right of `rect` and has its height. */
export function createColumnAfter(rect, width, gap = 0) {
    return { ...rect, x: rect.x + rect.width + gap, width };
}

/** Returns the size of the card whose last row, at the bottom right, is `rect`. */
export function getCardSize(rect) {
    return { width: rect.x + rect.width + CARD_MARGIN_PX, height: rect.y + rect.height + CARD_MARGIN_PX };
}

/** Divides `rect` into equal columns. */
export function splitIntoColumns(rect, columnCount, gap = 0) {
    const width = (rect.width - gap * (columnCount - 1)) / columnCount;
    return Array.from({ length: columnCount }, (_, index) => ({ ...rect, x: rect.x + index * (width + gap), width }));
}

/** Divides `rect` into equal rows. */
export function splitIntoRows(rect, rowCount, gap = 0) {
    const height = (rect.height - gap * (rowCount - 1)) / rowCount;
    return Array.from({ length: rowCount }, (_, index) => ({ ...rect, y: rect.y + index * (height + gap), height }));
}

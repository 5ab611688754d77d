const CARD_WIDTH_PX = 2400;
const CARD_MARGIN_PX = 150;
export const CONTENT_WIDTH_PX = CARD_WIDTH_PX - 2 * CARD_MARGIN_PX;

export const GUTTER_PX = 20;
/** Cards grow to fit a photo, so only extreme shapes are cropped. */
export const FRAME_ASPECT_RATIO_RANGE = { min: 0.45, max: 5 };

/** Returns the rectangle of `height` that spans the card just inside its top margin. */
export function createTopRow(height) {
    return { x: CARD_MARGIN_PX, y: CARD_MARGIN_PX, width: CONTENT_WIDTH_PX, height: Math.round(height) };
}

/** Returns the size of the card whose last row, at the bottom right, is `rect`. */
export function getCardSize(rect) {
    return { width: rect.x + rect.width + CARD_MARGIN_PX, height: rect.y + rect.height + CARD_MARGIN_PX };
}

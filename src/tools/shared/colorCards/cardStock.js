import { getContrastRatio, selectReadableColor, setLightness } from '~/color/tones';
import { drawPaper } from '~/graphics/materials/paper';
import { createPaint } from '~/graphics/paint';
import { createRectPath } from '~/graphics/paths';

export const CARD_COLORS = { paper: '#FAF7F0', ink: '#26211D', mutedInk: '#544B43', rule: '#CFC7B9' };

const KEYLINE_WIDTH_PX = 3;
const SWATCH_ROUGHNESS = 0.5;
const MIN_SWATCH_CONTRAST_RATIO = 1.12;
const TEXT_LIGHTNESSES = [0.12, 1];
const MAX_TEXT_CHROMA = 0.03;

/** Fills `rect` with card stock. */
export function drawCardStock(canvas, rect, color = CARD_COLORS.paper) {
    drawPaper(canvas, createRectPath(rect), { color });
}

/** Prints a block of colour, with a keyline when it is too close to the paper's colour to show. */
export function drawSwatch(canvas, rect, hex) {
    drawPaper(canvas, createRectPath(rect), { color: hex, roughness: SWATCH_ROUGHNESS });
    if (getContrastRatio(hex, CARD_COLORS.paper) < MIN_SWATCH_CONTRAST_RATIO) {
        canvas.drawRect(rect, createPaint({ color: CARD_COLORS.rule, strokeWidth: KEYLINE_WIDTH_PX }));
    }
}

/** Returns white or a near-black of the background's hue, whichever is more legible on it. */
export function getTextColor(backgroundHex) {
    const candidates = TEXT_LIGHTNESSES.map(lightness => setLightness(backgroundHex, lightness, MAX_TEXT_CHROMA));
    return selectReadableColor(backgroundHex, candidates);
}

import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { drawText, layoutText } from '~/graphics/typography/text';

/** 6 pt at 300 dpi: the smallest size at which a calendar prints a yearly date. */
export const MIN_FONT_SIZE_PX = 25;

const CHARACTER_WIDTHS = [
    { pattern: /^[.,'’fijlrst]$/, widthEm: 0.34 },
    { pattern: /^[a-ln-vx-zß-ÿ\d]$/, widthEm: 0.52 },
    { pattern: /^(?![MW])[\p{Lu}\p{Ll}]$/u, widthEm: 0.75 },
    { pattern: /^[\u3000-\ud7af]$/, widthEm: 0.95 },
];
const MAX_CHARACTER_WIDTH_EM = 1.25;
const SPACE_WIDTH_EM = 0.24;

function estimateWidthEm(text) {
    const getWidthEm = grapheme => CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(grapheme))?.widthEm;
    return [...splitGraphemes(text)].reduce((sum, grapheme) => sum + (getWidthEm(grapheme) ?? MAX_CHARACTER_WIDTH_EM), 0);
}

/**
 * Returns the number of lines of `widthPx` that `text` takes at MIN_FONT_SIZE_PX. It is an estimate, because the layout is
 * also needed outside a draw, where Skia cannot measure text.
 */
export function estimateSmallLineCount(text, widthPx) {
    const lineWidthEm = widthPx / MIN_FONT_SIZE_PX;
    let lineCount = 0;
    let freeWidthEm = 0;
    for (const wordWidthEm of text.split(' ').map(estimateWidthEm)) {
        freeWidthEm -= SPACE_WIDTH_EM + wordWidthEm;
        if (freeWidthEm < 0) {
            const wordLineCount = Math.ceil(wordWidthEm / lineWidthEm);
            lineCount += wordLineCount;
            freeWidthEm = wordLineCount * lineWidthEm - wordWidthEm;
        }
    }
    return lineCount;
}

/** Draws as drawText does, but takes more lines instead of shrinking below MIN_FONT_SIZE_PX while `rect` can hold them. */
export function drawSmallPrint(canvas, text, rect, style) {
    const minSizeStyle = { ...style, fontSize: MIN_FONT_SIZE_PX, minFontSize: MIN_FONT_SIZE_PX, maxLineCount: Infinity };
    const isFitting = layoutText(text, { width: rect.width }, minSizeStyle).height <= rect.height;
    drawText(canvas, text, rect, { ...style, minFontSize: isFitting ? MIN_FONT_SIZE_PX : 0 });
}

import { drawText, layoutText } from '~/graphics/typography/text';

const MIN_ROW_COUNT = 4;
// An address shrinks as far as this to keep each line whole. Past it, the long lines wrap.
const WRAPPING_FONT_SIZE = 60;
const BASELINE_OFFSET_EM = 0.2;

/** Returns the lines of an address. One that was typed on a single line is split at its commas. */
export function splitAddress(address) {
    const separator = address.trim().includes('\n') ? '\n' : /[,，]/;
    return address
        .split(separator)
        .map(line => line.trim())
        .filter(Boolean);
}

function fitFontSize(lines, rect, style) {
    const text = lines.join('\n');
    const unwrappedSize = layoutText(text, rect, { ...style, maxLineCount: 1 }).fontSize;
    const wrappedSize = layoutText(text, rect, { ...style, fontSize: WRAPPING_FONT_SIZE }).fontSize;
    return Math.floor(Math.max(unwrappedSize, wrappedSize));
}

/**
 * Lays `address` over the rules of `rect` in one size, at least `minFontSize`. Lines that are too many for that size run
 * on after commas. Returns the `rulePositions`, and the `paragraphs` as `{ text, rect, style }`.
 */
export function layoutAddress(address, rect, { minFontSize, ...baseStyle }) {
    const typedLines = splitAddress(address);
    const lines = fitFontSize(typedLines, rect, baseStyle) < minFontSize ? [typedLines.join(', ')] : typedLines;
    const fontSize = Math.max(minFontSize, fitFontSize(lines, rect, baseStyle));
    const fixedStyle = { ...baseStyle, fontSize, minFontSize: fontSize };

    const rowCounts = lines.map(line => layoutText(line, rect, fixedStyle).baselines.length);
    const countRowsBefore = lineIndex => rowCounts.slice(0, lineIndex).reduce((sum, count) => sum + count, 0);
    const rowCount = Math.max(MIN_ROW_COUNT, countRowsBefore(lines.length));
    const rowHeight = rect.height / rowCount;
    const rulePositions = Array.from({ length: rowCount }, (_, rowIndex) => rect.y + (rowIndex + 1) * rowHeight);

    const style = { ...fixedStyle, lineHeight: rowHeight / fontSize };
    const paragraphs = lines.map((text, lineIndex) => {
        const baselineY = rulePositions[countRowsBefore(lineIndex)] - BASELINE_OFFSET_EM * fontSize;
        return { text, rect: { ...rect, y: baselineY - layoutText(text, rect, style).baselines[0] }, style };
    });
    return { rulePositions, paragraphs };
}

/** Draws the text of a layout from layoutAddress. */
export function drawAddress(canvas, { paragraphs }) {
    paragraphs.forEach(({ text, rect, style }) => drawText(canvas, text, rect, style));
}

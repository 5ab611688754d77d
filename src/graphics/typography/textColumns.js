import { layoutText } from './text';

const COLUMN_COUNTS = [2, 3, 4];
const COLUMN_GAP_RATIO = 0.03;
const RUN_ON_SEPARATOR = ' · ';
// Skia rounds each line's height, so text at exactly its fitted size can overflow and shrink again.
const FIT_TOLERANCE = 0.98;

function splitIntoColumns(lines, rect, columnCount) {
    const gap = COLUMN_GAP_RATIO * rect.width;
    const pitch = (rect.width + gap) / columnCount;
    const rowCount = Math.ceil(lines.length / columnCount);
    return Array.from({ length: columnCount }, (_, index) => ({
        text: lines.slice(index * rowCount, (index + 1) * rowCount).join('\n'),
        rect: { ...rect, x: rect.x + index * pitch, width: pitch - gap },
    }));
}

function listArrangements(text, rect) {
    const lines = text.split('\n');
    const runOnText = lines.filter(line => line.trim()).join(RUN_ON_SEPARATOR);
    return [...COLUMN_COUNTS.map(columnCount => splitIntoColumns(lines, rect, columnCount)), [{ text: runOnText, rect }]];
}

/**
 * Returns the `{ text, rect, style }` of each column in which to draw `text`. There is one, unless its line breaks would
 * shrink it below `minFontSize`. Then the lines fill the fewest columns that reach that size, or else run on as a paragraph.
 */
export function layoutColumns(text, rect, { minFontSize, ...style }) {
    const fitFontSize = column => layoutText(column.text, column.rect, style).fontSize;
    let bestColumns = [{ text, rect, style }];
    let bestFontSize = fitFontSize({ text, rect });

    for (const columns of listArrangements(text, rect)) {
        if (bestFontSize >= minFontSize) {
            break;
        }
        const fontSize = FIT_TOLERANCE * Math.min(...columns.map(fitFontSize));
        if (fontSize > bestFontSize) {
            bestFontSize = fontSize;
            bestColumns = columns.map(column => ({ ...column, style: { ...style, fontSize, verticalAlign: 'top' } }));
        }
    }
    return bestColumns;
}

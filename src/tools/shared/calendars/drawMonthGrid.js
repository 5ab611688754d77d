import { FONT_FAMILIES } from '~/global/fonts';
import { splitIntoColumns } from '~/graphics/rectLayout';
import { drawText } from '~/graphics/typography/text';

import { listWeekdayColumns } from './monthGrid';

const EMPTY_CELL_TEXT = '\u00a0';
const TITLE_SPACING_RATIO = 0.12;

/** Draws `text` on one line in spaced capitals, centred in `rect` unless `style` aligns it. */
export function drawCapitals(canvas, text, rect, style) {
    drawText(canvas, text.toUpperCase(), rect, {
        fontFamily: FONT_FAMILIES.heading,
        letterSpacing: style.fontSize * TITLE_SPACING_RATIO,
        align: 'center',
        verticalAlign: 'center',
        maxLineCount: 1,
        ...style,
    });
}

/** Draws a column's `days` downwards from `y`, each in the middle of a row. One paragraph costs a fifth of one per day. */
export function drawDayColumn(canvas, days, { x, y, width, rowHeight }, style) {
    const text = days.map(day => day ?? EMPTY_CELL_TEXT).join('\n');
    // Skia rounds each line's height, so the box has a spare row that keeps drawText from shrinking the text.
    const height = rowHeight * (days.length + 1);
    drawText(canvas, text, { x, y, width, height }, { ...style, lineHeight: rowHeight / style.fontSize });
}

/** Fills `rect` with the weekday titles and the days of a month, without rules. Weekends are bold, in `accentColor`. */
export function drawMonthGrid(canvas, { monthStart, firstWeekday }, rect, style) {
    const { fontSize, titleFontSize, titleLength, color, accentColor = color } = style;
    const columns = listWeekdayColumns(monthStart, firstWeekday);
    const columnRects = splitIntoColumns(rect, columns.length);
    const rowHeight = rect.height / (1 + columns[0].days.length);

    for (const [columnIndex, { title, isWeekend, days }] of columns.entries()) {
        const columnRect = columnRects[columnIndex];
        const dayStyle = isWeekend
            ? { fontFamily: FONT_FAMILIES.heading, color: accentColor }
            : { fontFamily: FONT_FAMILIES.headingLight, color };
        const titleRect = { ...columnRect, height: rowHeight };
        const daysBox = { ...columnRect, y: rect.y + rowHeight, rowHeight };
        drawCapitals(canvas, title.slice(0, titleLength), titleRect, { fontSize: titleFontSize, color: dayStyle.color });
        drawDayColumn(canvas, days, daysBox, { ...dayStyle, fontSize, align: 'center' });
    }
}

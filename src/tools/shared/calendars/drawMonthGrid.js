import { msg } from '@lingui/core/macro';

import { FONT_FAMILIES } from '~/global/fonts';
import { getI18n } from '~/global/locale';
import { createSquare, getRectCenter } from '~/graphics/geometry';
import { createPaint } from '~/graphics/paint';
import { createRectPath } from '~/graphics/paths';
import { splitIntoColumns } from '~/graphics/rectLayout';
import { drawText } from '~/graphics/typography/text';

import { countWeeks, listDayCells, listWeekdayColumns, listWeekNumbers } from './monthGrid';

const EMPTY_CELL_TEXT = '\u00a0';
const TITLE_SPACING_RATIO = 0.12;
const WEEK_COLUMN = { width: 92, fontSize: 36 };
// A day's number shrinks and rises to make room for its lunar date.
const LUNAR_LABEL = { top: 12, height: 42, inset: 6, fontSize: 37, dayScale: 0.86, dayRise: 20 };
const DATE_RING = { diameterRatio: 1.5, sizeWithLunarLabel: 130, cornerRadiusWithLunarLabel: 28, strokeWidth: 4 };

/** The style of a line of small print, such as a lunar date or a caption. */
export const NOTE_STYLE = {
    fontFamily: FONT_FAMILIES.letterItalic,
    lineHeight: 1.1,
    verticalAlign: 'center',
    maxLineCount: 1,
};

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

/** Returns `rect` without the column on its left that the page's week numbers take, if it has any. */
export function removeWeekColumn(rect, { hasWeekNumbers }) {
    return hasWeekNumbers ? { ...rect, x: rect.x + WEEK_COLUMN.width, width: rect.width - WEEK_COLUMN.width } : rect;
}

/** Draws the page's week numbers, if it has any, from `y` downwards, and their title in the row of `titleRect`. */
export function drawWeekColumn(canvas, page, { x, y, rowHeight, titleRect }, color) {
    if (!page.hasWeekNumbers) {
        return;
    }
    const { width, fontSize } = WEEK_COLUMN;
    const style = { fontFamily: NOTE_STYLE.fontFamily, fontSize, color, align: 'left' };
    drawText(canvas, getI18n(page.locale)._(msg`Wk`), { ...titleRect, x, width }, { ...NOTE_STYLE, ...style });
    drawDayColumn(canvas, listWeekNumbers(page.monthStart, page.firstWeekday), { x, y, width, rowHeight }, style);
}

/** Returns the part of a month grid's `rect` that its days fill. */
export function getGridCellsRect(rect, page) {
    const rowHeight = rect.height / (1 + countWeeks(page.monthStart, page.firstWeekday));
    return { ...removeWeekColumn(rect, page), y: rect.y + rowHeight, height: rect.height - rowHeight };
}

function drawDateRing(canvas, { rect, lunarLabel }, { fontSize, color }) {
    const { diameterRatio, sizeWithLunarLabel, cornerRadiusWithLunarLabel, strokeWidth } = DATE_RING;
    const halfSize = (lunarLabel ? sizeWithLunarLabel : Math.min(fontSize * diameterRatio, rect.height)) / 2;
    const path = createRectPath(
        createSquare(getRectCenter(rect), halfSize),
        lunarLabel ? cornerRadiusWithLunarLabel : halfSize,
    );
    canvas.drawPath(path, createPaint({ color, strokeWidth }));
}

function drawLunarLabel(canvas, { rect, lunarLabel }, color) {
    const { top, height, inset, fontSize } = LUNAR_LABEL;
    const center = getRectCenter(rect);
    const labelRect = { ...createSquare(center, DATE_RING.sizeWithLunarLabel / 2 - inset), y: center.y + top, height };
    drawText(canvas, lunarLabel, labelRect, { ...NOTE_STYLE, fontSize, color, align: 'center' });
}

/**
 * Fills `rect` with the weekday titles and the days of a month, without rules. Weekends are bold, in `accentColor`, and a
 * yearly date has a ring. Week numbers start `overhang` inside `rect`.
 */
export function drawMonthGrid(canvas, { days = [], ...page }, rect, style) {
    const { titleFontSize, hasNarrowTitles, overhang = 0, color, accentColor = color } = style;
    const { dayScale, dayRise } = page.hasLunarDates ? LUNAR_LABEL : { dayScale: 1, dayRise: 0 };
    const fontSize = style.fontSize * dayScale;
    const columns = listWeekdayColumns(page.monthStart, page.firstWeekday, page.locale);
    const cellsRect = getGridCellsRect(rect, page);
    const columnRects = splitIntoColumns(cellsRect, columns.length);
    const titleRow = { y: rect.y, height: cellsRect.y - rect.y };
    const dayRows = { y: cellsRect.y - dayRise, rowHeight: titleRow.height };

    for (const [columnIndex, column] of columns.entries()) {
        const columnRect = columnRects[columnIndex];
        const dayStyle = column.isWeekend
            ? { fontFamily: FONT_FAMILIES.heading, color: accentColor }
            : { fontFamily: FONT_FAMILIES.headingLight, color };
        const title = hasNarrowTitles ? column.narrowTitle : column.title;
        drawCapitals(canvas, title, { ...columnRect, ...titleRow }, { fontSize: titleFontSize, color: dayStyle.color });
        drawDayColumn(canvas, column.days, { ...columnRect, ...dayRows }, { ...dayStyle, fontSize, align: 'center' });
    }
    drawWeekColumn(canvas, page, { ...dayRows, x: rect.x + overhang, titleRect: titleRow }, accentColor);
    for (const cell of listDayCells({ ...page, days }, cellsRect)) {
        if (cell.dateTitles.length > 0) {
            drawDateRing(canvas, cell, { fontSize: style.fontSize, color: accentColor });
        }
        if (cell.lunarLabel) {
            drawLunarLabel(canvas, cell, color);
        }
    }
}

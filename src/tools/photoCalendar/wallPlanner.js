import { FONT_FAMILIES } from '~/global/fonts';
import { insetRect } from '~/graphics/geometry';
import { createPaint } from '~/graphics/paint';
import { splitIntoColumns } from '~/graphics/rectLayout';
import { drawHairline } from '~/graphics/typography/hairline';
import { drawText } from '~/graphics/typography/text';
import {
    drawCapitals,
    drawDayColumn,
    drawWeekColumn,
    NOTE_STYLE,
    removeWeekColumn,
} from '~/tools/shared/calendars/drawMonthGrid';
import { countWeeks, listDayCells, listWeekdayColumns } from '~/tools/shared/calendars/monthGrid';
import { drawSmallPrint } from '~/tools/shared/calendars/smallPrint';

import { countCellLines, drawNotes, getNotesHeight, listCellTexts } from './plannerNotes';

const TITLE_ROW = { height: 80, fontSize: 34 };
const DAY = { fontSize: 58, paddingX: 22, centerY: 54 };
const DAY_LABEL = { left: 112, right: 8, height: 80, fontSize: 36 };
const CELL_TEXT = { top: 92, right: 10, bottom: 8, fontSize: 38, lineHeight: 1 };
// Rows grow until the most crowded day can be set at about 7 pt. The maximum leaves room for the photo.
const DATED_ROW = { minHeight: 196, maxHeight: 290, lineHeight: 29, minLineHeight: 28, charactersPerLine: 20 };
const CELL_RULE_WIDTH_PX = 2;

// An estimate, because the layout is also needed outside a draw, where Skia cannot measure text.
function estimateCellTextHeight({ dateTitles }) {
    const texts = listCellTexts(dateTitles);
    const lineCount = texts.reduce((sum, text) => sum + Math.ceil(text.length / DATED_ROW.charactersPerLine), 0);
    return Math.max(lineCount * DATED_ROW.lineHeight, countCellLines(texts) * DATED_ROW.minLineHeight);
}

/** Returns the height at which the page's yearly dates fit their cells and notes, or 0 when it has none. */
export function getMinPlannerHeight(page) {
    const textHeight = Math.max(0, ...page.days.map(estimateCellTextHeight));
    const contentHeight = CELL_TEXT.top + textHeight + CELL_TEXT.bottom;
    const rowHeight = Math.min(Math.max(contentHeight, DATED_ROW.minHeight), DATED_ROW.maxHeight);
    const gridHeight = TITLE_ROW.height + countWeeks(page.monthStart, page.firstWeekday) * rowHeight;
    return textHeight > 0 ? gridHeight + getNotesHeight(page) : 0;
}

/** Returns the part of the planner's `rect` that the days fill. */
export function getPlannerCellsRect(rect, page) {
    const rowCount = countWeeks(page.monthStart, page.firstWeekday);
    const rowHeight = Math.floor((rect.height - TITLE_ROW.height - getNotesHeight(page)) / rowCount);
    return { ...removeWeekColumn(rect, page), y: rect.y + TITLE_ROW.height, height: rowHeight * rowCount };
}

function drawCellRules(canvas, rect, columns, colors) {
    const rowCount = columns[0].days.length;
    const paint = createPaint({ color: colors.rule, strokeWidth: CELL_RULE_WIDTH_PX });

    for (const { x } of splitIntoColumns(rect, columns.length).slice(1)) {
        canvas.drawLine(x, rect.y, x, rect.y + rect.height, paint);
    }
    for (let rowIndex = 1; rowIndex <= rowCount; rowIndex++) {
        const y = rect.y + (rect.height * rowIndex) / rowCount;
        canvas.drawLine(rect.x, y, rect.x + rect.width, y, paint);
    }
    drawHairline(canvas, rect, { color: colors.ink });
}

function drawDayLabel(canvas, text, cellRect, color) {
    const { left, right, height, fontSize } = DAY_LABEL;
    const rect = {
        x: cellRect.x + left,
        y: cellRect.y + DAY.centerY - height / 2,
        width: cellRect.width - left - right,
        height,
    };
    drawText(canvas, text, rect, { ...NOTE_STYLE, fontSize, color, align: 'left', maxLineCount: 2 });
}

function drawCellText(canvas, text, cellRect, style) {
    const { top, right, bottom, fontSize, lineHeight } = CELL_TEXT;
    const rect = {
        x: cellRect.x + DAY.paddingX,
        y: cellRect.y + top,
        width: cellRect.width - DAY.paddingX - right,
        height: cellRect.height - top - bottom,
    };
    drawSmallPrint(canvas, text, rect, { fontSize, lineHeight, ...style });
}

// A solar term goes under the day's number, or beside it when yearly dates need that space.
function drawDayDetails(canvas, { rect, lunarLabel, termName, dateTitles }, colors) {
    const hasDates = dateTitles.length > 0;
    const label = [lunarLabel, hasDates && termName].filter(Boolean).join('\n');
    if (label) {
        drawDayLabel(canvas, label, rect, colors.ink);
    }
    if (hasDates) {
        const text = listCellTexts(dateTitles).join('\n');
        drawCellText(canvas, text, rect, { fontFamily: FONT_FAMILIES.letterBold, color: colors.accent });
    } else if (termName) {
        drawCellText(canvas, termName, rect, { fontFamily: FONT_FAMILIES.letterItalic, color: colors.accent });
    }
}

/** Fills `rect` with the month. Each day has its number in the corner of a ruled cell, which leaves room to write. */
export function drawPlanner(canvas, page, rect, colors) {
    const columns = listWeekdayColumns(page.monthStart, page.firstWeekday, page.locale);
    const cellsRect = getPlannerCellsRect(rect, page);
    const columnRects = splitIntoColumns(cellsRect, columns.length);
    const rowHeight = cellsRect.height / columns[0].days.length;
    const titleRow = { y: rect.y, height: TITLE_ROW.height };
    const dayRows = { y: cellsRect.y + DAY.centerY - rowHeight / 2, rowHeight };

    for (const [columnIndex, { title, isWeekend, days }] of columns.entries()) {
        const columnRect = columnRects[columnIndex];
        const textRect = insetRect(columnRect, DAY.paddingX, 0);
        const textStyle = { color: isWeekend ? colors.accent : colors.ink, align: 'left' };
        const fontFamily = isWeekend ? FONT_FAMILIES.heading : FONT_FAMILIES.headingLight;
        if (isWeekend) {
            canvas.drawRect(columnRect, createPaint({ color: colors.weekend }));
        }
        drawCapitals(canvas, title, { ...textRect, ...titleRow }, { ...textStyle, fontSize: TITLE_ROW.fontSize });
        drawDayColumn(canvas, days, { ...textRect, ...dayRows }, { ...textStyle, fontFamily, fontSize: DAY.fontSize });
    }
    drawWeekColumn(canvas, page, { ...dayRows, x: rect.x, titleRect: titleRow }, colors.accent);
    for (const cell of listDayCells(page, cellsRect)) {
        drawDayDetails(canvas, cell, colors);
    }
    drawCellRules(canvas, cellsRect, columns, colors);
    drawNotes(canvas, page, rect, colors.accent);
}

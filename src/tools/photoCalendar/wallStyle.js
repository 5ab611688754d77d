import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';

import { createTonalColors } from '~/color/tones';
import { FONT_FAMILIES } from '~/global/fonts';
import { insetRect } from '~/graphics/geometry';
import { createPaint } from '~/graphics/paint';
import { drawPhoto } from '~/graphics/photoPlacement';
import { createColumnAfter, createRowBelow, splitIntoColumns } from '~/graphics/rectLayout';
import { drawHairline } from '~/graphics/typography/hairline';
import { isLandscapePhoto } from '~/tools/shared/aspectRatio';
import { drawCapitals, drawDayColumn, drawMonthGrid } from '~/tools/shared/calendars/drawMonthGrid';
import { listWeekdayColumns } from '~/tools/shared/calendars/monthGrid';
import { drawMonthHeading, drawMonthNumeral } from '~/tools/shared/calendars/monthHeading';
import { getPrintableRect } from '~/tools/shared/calendars/printableRect';

import { getMonthTint } from './monthTint';

// Room for a hole or a wire binding, in addition to the page's margin.
const BINDING_HEIGHT_PX = 70;
const PHOTO_HEIGHT_FRACTION = 0.46;
const NUMERAL_BLOCK = { width: 760, padding: 80, fontSize: 460 };
const HEADING = { height: 400, fontSize: 168 };
const TITLE_ROW = { height: 80, fontSize: 34 };
const DAY = { fontSize: 58, paddingX: 22, centerY: 54 };
const CELL_RULE_WIDTH_PX = 2;
const SMALL_MONTH = { width: 310, gap: 60, top: 76, titleHeight: 44, gridHeight: 224 };
const SMALL_GRID_STYLE = { fontSize: 25, titleFontSize: 20, titleLength: 1 };
const TONES = {
    ink: { lightness: 0.25, maxChroma: 0.02 },
    accent: { lightness: 0.5, maxChroma: 0.14 },
    block: { lightness: 0.52, maxChroma: 0.09 },
    rule: { lightness: 0.84, maxChroma: 0.02 },
    weekend: { lightness: 0.968, maxChroma: 0.01 },
};

function drawAdjacentMonths(canvas, page, headingRect, colors) {
    const { width, gap, top, titleHeight, gridHeight } = SMALL_MONTH;
    const left = headingRect.x + headingRect.width - 2 * width - gap;

    for (const [index, monthOffset] of [-1, 1].entries()) {
        const monthStart = addMonths(page.monthStart, monthOffset);
        const titleRect = { x: left + index * (width + gap), y: headingRect.y + top, width, height: titleHeight };
        const gridRect = createRowBelow(titleRect, gridHeight);
        const gridStyle = { ...SMALL_GRID_STYLE, color: colors.ink, accentColor: colors.accent };
        drawCapitals(canvas, format(monthStart, 'MMMM'), titleRect, { fontSize: gridStyle.fontSize, color: colors.accent });
        drawMonthGrid(canvas, { ...page, monthStart }, gridRect, gridStyle);
    }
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

// Each day has its number in the corner of a ruled cell, which leaves room to write.
function drawPlanner(canvas, page, rect, colors) {
    const columns = listWeekdayColumns(page.monthStart, page.firstWeekday);
    const rowCount = columns[0].days.length;
    const rowHeight = Math.floor((rect.height - TITLE_ROW.height) / rowCount);
    const cellsRect = { ...rect, y: rect.y + TITLE_ROW.height, height: rowHeight * rowCount };
    const columnRects = splitIntoColumns(cellsRect, columns.length);

    for (const [columnIndex, { title, isWeekend, days }] of columns.entries()) {
        const columnRect = columnRects[columnIndex];
        const textRect = insetRect(columnRect, DAY.paddingX, 0);
        const titleRect = { ...textRect, y: rect.y, height: TITLE_ROW.height };
        const daysBox = { ...textRect, y: cellsRect.y + DAY.centerY - rowHeight / 2, rowHeight };
        const textStyle = { color: isWeekend ? colors.accent : colors.ink, align: 'left' };
        const fontFamily = isWeekend ? FONT_FAMILIES.heading : FONT_FAMILIES.headingLight;
        if (isWeekend) {
            canvas.drawRect(columnRect, createPaint({ color: colors.weekend }));
        }
        drawCapitals(canvas, title, titleRect, { ...textStyle, fontSize: TITLE_ROW.fontSize });
        drawDayColumn(canvas, days, daysBox, { ...textStyle, fontFamily, fontSize: DAY.fontSize });
    }
    drawCellRules(canvas, cellsRect, columns, colors);
}

// A wide frame would crop most of a portrait photo, so that gets a narrow one.
function getPhotoFrameRect(pageSize, photo) {
    const bounds = getPrintableRect(pageSize);
    const height = Math.round(pageSize.height * PHOTO_HEIGHT_FRACTION);
    const width = isLandscapePhoto(photo) ? bounds.width : bounds.width - NUMERAL_BLOCK.width;
    return { x: bounds.x, y: bounds.y + BINDING_HEIGHT_PX, width, height };
}

function drawNumeralBlock(canvas, page, photoRect, colors) {
    const rect = createColumnAfter(photoRect, NUMERAL_BLOCK.width);
    const style = { fontSize: NUMERAL_BLOCK.fontSize, color: colors.weekend, align: 'center', verticalAlign: 'bottom' };

    canvas.drawRect(rect, createPaint({ color: colors.block }));
    drawMonthNumeral(canvas, page.monthStart, insetRect(rect, NUMERAL_BLOCK.padding), style);
}

// The page stays white, so that a printer spends no ink on it.
function drawMonthPage(canvas, page, pageSize) {
    const colors = createTonalColors(getMonthTint(page), TONES);
    const bounds = getPrintableRect(pageSize);
    const photoRect = getPhotoFrameRect(pageSize, page.photo);
    const headingRect = { ...bounds, y: photoRect.y + photoRect.height, height: HEADING.height };
    const plannerTop = headingRect.y + headingRect.height;

    drawPhoto(canvas, page.photo, photoRect);
    if (!isLandscapePhoto(page.photo)) {
        drawNumeralBlock(canvas, page, photoRect, colors);
    }
    drawMonthHeading(canvas, page.monthStart, headingRect, { ...HEADING, color: colors.ink, yearColor: colors.accent });
    drawAdjacentMonths(canvas, page, headingRect, colors);
    drawPlanner(canvas, page, { ...bounds, y: plannerTop, height: bounds.y + bounds.height - plannerTop }, colors);
}

export const WALL_STYLE = { id: 'wall', title: 'Wall', isPro: false, isLandscape: false, getPhotoFrameRect, drawMonthPage };

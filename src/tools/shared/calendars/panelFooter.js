import { FONT_FAMILIES } from '~/global/fonts';
import { createColumnAfter, createRowBelow, splitIntoColumns, splitIntoRows } from '~/graphics/rectLayout';
import { drawHairline } from '~/graphics/typography/hairline';
import { drawText } from '~/graphics/typography/text';

import { NOTE_STYLE } from './drawMonthGrid';
import { drawSmallPrint, estimateSmallLineCount } from './smallPrint';

/*
 * A footer lists the yearly dates and solar terms that a grid does not hold, above the photo's caption. A `listLayout` is
 * { width, columnCount, maxRowCount, maxHeight }, where `width` is that on the narrowest paper. A longer list takes one more
 * column, then smaller rows, and then grows to `maxHeight` to keep its text at MIN_FONT_SIZE_PX.
 */

export const RULE_OPACITY = 0.4;
const RULE_GAP_PX = 28;
const ENTRY = { height: 58, minLineHeight: 28, columnGap: 36, dayWidth: 70, dayFontSize: 38, fontSize: 45 };
const CAPTION = { height: 84, fontSize: 50 };

function listEntries({ days }) {
    return days.flatMap(({ dateTitles, termName }, dayIndex) => [
        ...dateTitles.map(text => ({ day: dayIndex + 1, text, fontFamily: FONT_FAMILIES.letterBold })),
        ...(termName ? [{ day: dayIndex + 1, text: termName, fontFamily: FONT_FAMILIES.letterItalic }] : []),
    ]);
}

function layoutList(entries, { width, columnCount: minColumnCount, maxRowCount, maxHeight }) {
    const columnCount = entries.length > minColumnCount * maxRowCount ? minColumnCount + 1 : minColumnCount;
    const rowCount = Math.ceil(entries.length / columnCount);
    const textWidth = (width - (columnCount - 1) * ENTRY.columnGap) / columnCount - ENTRY.dayWidth;
    const lineCount = Math.max(0, ...entries.map(({ text }) => estimateSmallLineCount(text, textWidth)));
    const height = Math.max(Math.min(rowCount, maxRowCount) * ENTRY.height, rowCount * lineCount * ENTRY.minLineHeight);
    return { columnCount, rowCount, height: Math.min(height, maxHeight), isLegible: height <= maxHeight };
}

/** Returns whether a page's footer holds its list at MIN_FONT_SIZE_PX or more. */
export function isFooterLegible(page, listLayout) {
    return layoutList(listEntries(page), listLayout).isLegible;
}

/** Returns the height of a page's footer, which is 0 when it has nothing to show. */
export function getFooterHeight(page, listLayout) {
    const contentHeight = layoutList(listEntries(page), listLayout).height + (page.caption ? CAPTION.height : 0);
    return contentHeight > 0 ? contentHeight + 2 * RULE_GAP_PX : 0;
}

function drawEntry(canvas, { day, text, fontFamily }, rect, color) {
    const dayRect = { ...rect, width: ENTRY.dayWidth };
    const textRect = createColumnAfter(dayRect, rect.width - ENTRY.dayWidth);
    const style = { ...NOTE_STYLE, color, align: 'left' };
    drawText(canvas, String(day), dayRect, { ...style, fontFamily: FONT_FAMILIES.heading, fontSize: ENTRY.dayFontSize });
    drawSmallPrint(canvas, text, textRect, { ...style, fontFamily, fontSize: ENTRY.fontSize });
}

/** Draws a page's footer at the bottom of `panelRect`. */
export function drawFooter(canvas, page, panelRect, { listLayout, color }) {
    const footerHeight = getFooterHeight(page, listLayout);
    if (footerHeight === 0) {
        return;
    }
    const entries = listEntries(page);
    const { columnCount, rowCount, height } = layoutList(entries, listLayout);
    const ruleY = panelRect.y + panelRect.height - footerHeight + RULE_GAP_PX;
    const listRect = { ...panelRect, y: ruleY + RULE_GAP_PX, height };
    const entryRects = splitIntoColumns(listRect, columnCount, ENTRY.columnGap).flatMap(rect =>
        splitIntoRows(rect, rowCount),
    );

    drawHairline(canvas, { ...panelRect, y: ruleY }, { color, opacity: RULE_OPACITY });
    entries.forEach((entry, index) => drawEntry(canvas, entry, entryRects[index], color));
    if (page.caption) {
        const style = { ...NOTE_STYLE, fontSize: CAPTION.fontSize, color, verticalAlign: height > 0 ? 'bottom' : 'center' };
        drawText(canvas, page.caption, createRowBelow(listRect, CAPTION.height), style);
    }
}

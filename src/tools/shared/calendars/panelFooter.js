import { FONT_FAMILIES } from '~/global/fonts';
import { createColumnAfter, createRowBelow, splitIntoColumns, splitIntoRows } from '~/graphics/rectLayout';
import { drawHairline } from '~/graphics/typography/hairline';
import { drawText } from '~/graphics/typography/text';

import { NOTE_STYLE } from './drawMonthGrid';

/*
 * A grid without cells lists its yearly dates and solar terms in a footer, above the photo's caption. A `listLayout` is
 * { columnCount, maxRowCount }. A list that exceeds it takes one more column, and then smaller rows.
 */

export const RULE_OPACITY = 0.4;
const RULE_GAP_PX = 28;
const ENTRY = { height: 58, columnGap: 36, dayWidth: 70, dayFontSize: 38, fontSize: 45 };
const CAPTION = { height: 84, fontSize: 50 };

function listEntries({ days }) {
    return days.flatMap(({ dateTitles, termName }, dayIndex) => [
        ...dateTitles.map(text => ({ day: dayIndex + 1, text, fontFamily: FONT_FAMILIES.letterBold })),
        ...(termName ? [{ day: dayIndex + 1, text: termName, fontFamily: FONT_FAMILIES.letterItalic }] : []),
    ]);
}

function layoutList(entryCount, { columnCount: minColumnCount, maxRowCount }) {
    const columnCount = entryCount > minColumnCount * maxRowCount ? minColumnCount + 1 : minColumnCount;
    const rowCount = Math.ceil(entryCount / columnCount);
    return { columnCount, rowCount, height: Math.min(rowCount, maxRowCount) * ENTRY.height };
}

/** Returns the height of a page's footer, which is 0 when it has nothing to show. */
export function getFooterHeight(page, listLayout) {
    const contentHeight = layoutList(listEntries(page).length, listLayout).height + (page.caption ? CAPTION.height : 0);
    return contentHeight > 0 ? contentHeight + 2 * RULE_GAP_PX : 0;
}

function drawEntry(canvas, { day, text, fontFamily }, rect, color) {
    const dayRect = { ...rect, width: ENTRY.dayWidth };
    const textRect = createColumnAfter(dayRect, rect.width - ENTRY.dayWidth);
    const style = { ...NOTE_STYLE, color, align: 'left' };
    drawText(canvas, String(day), dayRect, { ...style, fontFamily: FONT_FAMILIES.heading, fontSize: ENTRY.dayFontSize });
    drawText(canvas, text, textRect, { ...style, fontFamily, fontSize: ENTRY.fontSize });
}

/** Draws a page's footer at the bottom of `panelRect`. */
export function drawFooter(canvas, page, panelRect, { listLayout, color }) {
    const footerHeight = getFooterHeight(page, listLayout);
    if (footerHeight === 0) {
        return;
    }
    const entries = listEntries(page);
    const { columnCount, rowCount, height } = layoutList(entries.length, listLayout);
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

import { insetRect } from '~/graphics/geometry';
import { createRowBelow } from '~/graphics/rectLayout';
import { drawHairline } from '~/graphics/typography/hairline';

import { drawCoverText } from './drawCoverText';
import { drawMonthGrid, getGridCellsRect } from './drawMonthGrid';
import { drawMonthHeading, drawMonthNumeral } from './monthHeading';
import { drawFooter, getFooterHeight, isFooterLegible, RULE_OPACITY } from './panelFooter';

const NUMERAL_SIZE_RANGE_PX = { min: 220, max: 520 };
const HEADING = { height: 230, fontSize: 116 };
// Days are centred in their columns, so the grid overhangs the text above it to look aligned with it.
const GRID = { height: 1040, topGap: 12, overhang: 30, fontSize: 70, titleFontSize: 33 };
const LIST_LAYOUT = { width: 960, columnCount: 1, maxRowCount: 10, maxHeight: 730 };
const COVER_FONT_SIZE_PX = 170;

// The month's number shrinks for a long footer. Where it would be too small, the grid takes its space.
function layoutPanel(rect, page) {
    const headerHeight = HEADING.height + GRID.topGap;
    const freeHeight = rect.height - getFooterHeight(page, LIST_LAYOUT) - GRID.height - headerHeight;
    const numeralHeight = freeHeight >= NUMERAL_SIZE_RANGE_PX.min ? freeHeight : 0;
    const headingRect = { ...rect, y: rect.y + numeralHeight, height: HEADING.height };
    const gridRect = createRowBelow(headingRect, GRID.height + freeHeight - numeralHeight, GRID.topGap);
    return {
        numeralSize: Math.min(numeralHeight, NUMERAL_SIZE_RANGE_PX.max),
        headingRect,
        gridRect: insetRect(gridRect, -GRID.overhang, 0),
    };
}

/** Returns the part of a side panel's `rect` that the days fill. */
export function getSidePanelCellsRect(rect, page) {
    return getGridCellsRect(layoutPanel(rect, page).gridRect, page);
}

/** Returns whether a side panel has room for the page's yearly dates. */
export function isSidePanelLegible(page) {
    return isFooterLegible(page, LIST_LAYOUT);
}

/** Fills the tall `rect` of a landscape page with the month's number, name, grid and footer, or with the cover's text. */
export function drawSidePanel(canvas, page, rect, { color, accentColor = color }) {
    if (page.isCover) {
        drawCoverText(canvas, page, rect, { fontSize: COVER_FONT_SIZE_PX, color, accentColor });
        return;
    }
    const { numeralSize, headingRect, gridRect } = layoutPanel(rect, page);

    if (numeralSize > 0) {
        const numeralStyle = { fontSize: numeralSize, color: accentColor };
        drawMonthNumeral(canvas, page.monthStart, { ...rect, height: numeralSize }, numeralStyle);
    }
    drawMonthHeading(canvas, page, headingRect, { fontSize: HEADING.fontSize, color });
    drawHairline(canvas, { ...rect, y: gridRect.y - GRID.topGap }, { color, opacity: RULE_OPACITY });
    drawMonthGrid(canvas, page, gridRect, { ...GRID, color, accentColor });
    drawFooter(canvas, page, rect, { listLayout: LIST_LAYOUT, color });
}

import { insetRect } from '~/graphics/geometry';
import { drawHairline } from '~/graphics/typography/hairline';
import { drawCoverText } from '~/tools/shared/calendars/drawCoverText';
import { drawMonthGrid, getGridCellsRect } from '~/tools/shared/calendars/drawMonthGrid';
import { drawMonthHeading } from '~/tools/shared/calendars/monthHeading';
import { drawFooter, getFooterHeight, isFooterLegible, RULE_OPACITY } from '~/tools/shared/calendars/panelFooter';

const HEADING = { height: 270, fontSize: 176 };
const GRID = { height: 834, heightWithLunarDates: 990, topGap: 16, overhang: 84, fontSize: 80, titleFontSize: 40 };
const LIST_LAYOUT = { width: 1920, columnCount: 2, maxRowCount: 6, maxHeight: 730 };
const COVER = { height: 560, fontSize: 190 };

function getGridHeight({ hasLunarDates }) {
    return hasLunarDates ? GRID.heightWithLunarDates : GRID.height;
}

function getGridRect(rect, page) {
    return { ...insetRect(rect, -GRID.overhang), y: rect.y + HEADING.height + GRID.topGap, height: getGridHeight(page) };
}

/** Returns the height that the wide panel needs for `page`. */
export function getWidePanelHeight(page) {
    return page.isCover
        ? COVER.height
        : HEADING.height + GRID.topGap + getGridHeight(page) + getFooterHeight(page, LIST_LAYOUT);
}

/** Returns the part of a wide panel's `rect` that the days fill. */
export function getWidePanelCellsRect(rect, page) {
    return getGridCellsRect(getGridRect(rect, page), page);
}

/** Returns whether a wide panel has room for the page's yearly dates. */
export function isWidePanelLegible(page) {
    return isFooterLegible(page, LIST_LAYOUT);
}

/** Fills the wide `rect` of a portrait page. */
export function drawWidePanel(canvas, page, rect, { color }) {
    if (page.isCover) {
        drawCoverText(canvas, page, rect, { fontSize: COVER.fontSize, color });
        return;
    }
    drawMonthHeading(canvas, page, { ...rect, height: HEADING.height }, { ...HEADING, color });
    drawHairline(canvas, { ...rect, y: rect.y + HEADING.height }, { color, opacity: RULE_OPACITY });
    drawMonthGrid(canvas, page, getGridRect(rect, page), { ...GRID, color });
    drawFooter(canvas, page, rect, { listLayout: LIST_LAYOUT, color });
}

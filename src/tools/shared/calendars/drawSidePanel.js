import { insetRect } from '~/graphics/geometry';
import { drawHairline } from '~/graphics/typography/hairline';

import { drawMonthGrid } from './drawMonthGrid';
import { drawMonthHeading, drawMonthNumeral } from './monthHeading';

const NUMERAL_SIZE_PX = 520;
const HEADING = { height: 230, fontSize: 116 };
const GRID = { height: 1040, topGap: 12, fontSize: 70, titleFontSize: 33 };
// Days are centred in their columns, so the grid overhangs the text above it to look aligned with it.
const GRID_OVERHANG_PX = 30;
const RULE_OPACITY = 0.4;

/** Fills the tall `rect` of a landscape page with the month's number, its name and its grid. */
export function drawSidePanel(canvas, page, rect, { color, accentColor = color }) {
    const gridRect = { ...insetRect(rect, -GRID_OVERHANG_PX), y: rect.y + rect.height - GRID.height, height: GRID.height };
    const ruleY = gridRect.y - GRID.topGap;
    const headingRect = { ...rect, y: ruleY - HEADING.height, height: HEADING.height };
    const numeralStyle = { fontSize: NUMERAL_SIZE_PX, color: accentColor };

    drawMonthNumeral(canvas, page.monthStart, { ...rect, height: NUMERAL_SIZE_PX }, numeralStyle);
    drawMonthHeading(canvas, page.monthStart, headingRect, { fontSize: HEADING.fontSize, color });
    drawHairline(canvas, { ...rect, y: ruleY }, { color, opacity: RULE_OPACITY });
    drawMonthGrid(canvas, page, gridRect, { ...GRID, color, accentColor });
}

import { format } from 'date-fns/format';

import { FONT_FAMILIES } from '~/global/fonts';
import { drawText } from '~/graphics/typography/text';

import { formatMonthName, formatYear } from './calendarText';

const LINE_STYLE = { lineHeight: 1, verticalAlign: 'center', maxLineCount: 1 };
const WORD_SPACING_RATIO = 0.22;

/** Draws one line of display type and returns its metrics. It is bold unless `style` names another font. */
export function drawHeading(canvas, text, rect, style) {
    return drawText(canvas, text, rect, { ...LINE_STYLE, fontFamily: FONT_FAMILIES.heading, ...style });
}

/** Draws the month's number, 01 to 12, in a light weight. */
export function drawMonthNumeral(canvas, monthStart, rect, style) {
    drawHeading(canvas, format(monthStart, 'MM'), rect, { ...style, fontFamily: FONT_FAMILIES.headingLight });
}

/** Draws the name of the month in bold, followed by its year in a light weight. */
export function drawMonthHeading(canvas, { monthStart, locale }, rect, { fontSize, color, yearColor = color }) {
    const { width } = drawHeading(canvas, formatMonthName(locale, monthStart.getMonth()), rect, { fontSize, color });
    const yearOffset = width + fontSize * WORD_SPACING_RATIO;
    const yearRect = { ...rect, x: rect.x + yearOffset, width: rect.width - yearOffset };
    drawHeading(canvas, formatYear(monthStart), yearRect, {
        fontFamily: FONT_FAMILIES.headingLight,
        fontSize,
        color: yearColor,
    });
}

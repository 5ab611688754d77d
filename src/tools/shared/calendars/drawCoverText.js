import { FONT_FAMILIES } from '~/global/fonts';
import { insetRect } from '~/graphics/geometry';
import { createRowBelow } from '~/graphics/rectLayout';
import { balanceTextRect } from '~/graphics/typography/balancedText';
import { drawHairline } from '~/graphics/typography/hairline';
import { drawText } from '~/graphics/typography/text';

import { formatMonthRange, formatYearRange } from './calendarText';
import { drawCapitals } from './drawMonthGrid';

const RULE = { width: 200, gap: 60 };
const RANGE = { height: 70, fontSizeRatio: 0.25 };

/** Centres the cover's title over the calendar's months in `rect`. Without a title, the years take its place. */
export function drawCoverText(canvas, { coverTitle, monthStart, locale }, rect, { fontSize, color, accentColor = color }) {
    const titleBounds = { ...rect, height: rect.height - 2 * RULE.gap - RANGE.height };
    const title = coverTitle || formatYearRange(monthStart);
    const titleStyle = {
        fontFamily: FONT_FAMILIES.heading,
        fontSize,
        lineHeight: 1.1,
        color,
        align: 'center',
        verticalAlign: 'center',
        maxLineCount: coverTitle ? Infinity : 1,
    };
    const { height: titleHeight } = drawText(canvas, title, balanceTextRect(title, titleBounds, titleStyle), titleStyle);
    const titleRect = insetRect(titleBounds, 0, (titleBounds.height - titleHeight) / 2);
    const ruleRect = insetRect(createRowBelow(titleRect, 0, RULE.gap), (rect.width - RULE.width) / 2, 0);
    const rangeRect = createRowBelow(titleRect, RANGE.height, 2 * RULE.gap);

    drawHairline(canvas, ruleRect, { color: accentColor });
    drawCapitals(canvas, formatMonthRange(locale, monthStart), rangeRect, {
        fontSize: fontSize * RANGE.fontSizeRatio,
        color: accentColor,
    });
}

import { msg } from '@lingui/core/macro';

import { FONT_FAMILIES } from '~/global/fonts';
import { getI18n } from '~/global/locale';
import { createRectTransform, mapRect } from '~/graphics/affineTransform';
import { insetRect, UNIT_RECT } from '~/graphics/geometry';
import { createPaint } from '~/graphics/paint';
import { renderImage } from '~/graphics/passes';
import { drawText } from '~/graphics/typography/text';

const FILL_COLOR = '#E6DFD0';
const MARK_COLOR = '#62574D';
const MARK = { inset: 90, strokeWidth: 8, dashIntervals: [36, 30], fontSize: 100 };

/** Takes the place of a missing photo, so that a style lays out a gap like any other page. */
export const GAP_PHOTO = { width: 3, height: 2, palette: [{ hex: FILL_COLOR, weight: 1 }] };

/** Returns GAP_PHOTO with a blank image, for the current draw. */
export function renderGapPhoto() {
    return { ...GAP_PHOTO, image: renderImage(GAP_PHOTO, canvas => canvas.drawPaint(createPaint({ color: FILL_COLOR }))) };
}

/** Marks the visible part of a photo's `frame` as a gap. */
export function drawGapMark(canvas, frame, locale) {
    const text = getI18n(locale)._(msg`This photo couldn’t be opened.\nChoose another in Photos.`);
    const { inset, fontSize, ...stroke } = MARK;
    const rect = insetRect(mapRect(createRectTransform(frame), frame.uncoveredArea ?? UNIT_RECT), inset);

    canvas.drawRect(rect, createPaint({ color: MARK_COLOR, ...stroke }));
    drawText(canvas, text, insetRect(rect, inset), {
        fontFamily: FONT_FAMILIES.headingLight,
        fontSize,
        color: MARK_COLOR,
        align: 'center',
        verticalAlign: 'center',
        maxLineCount: 2,
    });
}

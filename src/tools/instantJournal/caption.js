import { DATE_FORMATS, formatDate } from '~/global/dates';
import { drawRotated } from '~/graphics/canvasState';
import { getRectCenter, insetRect } from '~/graphics/geometry';
import { drawHandwriting, PENS } from '~/graphics/typography/handwriting';

export const CAPTION_PADDING_PX = 36;
const CAPTION_TILT_DEGREES = -1;
const DATE_HEIGHT_PX = 96;
const CAPTION_STYLE = { pen: PENS.feltTip, fontSize: 184, lineHeight: 1, align: 'center', verticalAlign: 'center' };
const DATE_STYLE = { pen: PENS.feltTip, fontSize: 88, lineHeight: 1, align: 'right' };

/** Draws the caption in `rect` with a felt pen, and the date, unless it is null, in its bottom right corner. */
export function drawCaption(canvas, rect, { caption, date, locale }, color) {
    const textRect = insetRect(rect, CAPTION_PADDING_PX, 0);
    const captionHeight = rect.height - (date ? DATE_HEIGHT_PX : 0);

    drawRotated(canvas, CAPTION_TILT_DEGREES, getRectCenter(rect), () => {
        drawHandwriting(canvas, caption, { ...textRect, height: captionHeight }, { ...CAPTION_STYLE, color });
        if (date) {
            const dateRect = { ...textRect, y: rect.y + captionHeight, height: DATE_HEIGHT_PX };
            drawHandwriting(canvas, formatDate(locale, date, DATE_FORMATS.long), dateRect, { ...DATE_STYLE, color });
        }
    });
}

import { Skia } from '@shopify/react-native-skia';

import { FONT_FAMILIES } from '~/global/fonts';
import { createPaint } from '~/graphics/paint';
import { drawText } from '~/graphics/typography/text';

import { drawPixels } from './renderPixels';

/**
 * Returns the pixels of a screenshot. `shapes` are `{ rect, radius }` with the options of createPaint, and `lines` are
 * `{ text, x, y }` with those of drawText.
 */
export function drawScreenshot({ width = 480, height = 200, background = 'white', shapes = [], lines }) {
    return drawPixels({ width, height }, canvas => {
        canvas.drawColor(Skia.Color(background));
        for (const { rect, radius = 0, ...paintOptions } of shapes) {
            canvas.drawRRect({ rect, rx: radius, ry: radius }, createPaint(paintOptions));
        }
        for (const { text, x, y, ...style } of lines) {
            drawText(canvas, text, { x, y, width, height }, { fontFamily: FONT_FAMILIES.heading, fontSize: 28, ...style });
        }
    });
}

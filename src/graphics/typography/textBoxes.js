import { drawRotated } from '../canvasState';
import { getRectCenter } from '../geometry';
import { drawText } from './text';

/**
 * Draws a list of `{ text, x, y, width, height, degrees, ...style }`. By default a text keeps to one line and is centred
 * vertically; `degrees` rotates its box around the box's centre.
 */
export function drawTextBoxes(canvas, textBoxes) {
    for (const { text, x, y, width, height, degrees = 0, ...style } of textBoxes) {
        const rect = { x, y, width, height };
        drawRotated(canvas, degrees, getRectCenter(rect), () =>
            drawText(canvas, text, rect, { verticalAlign: 'center', maxLineCount: 1, ...style }),
        );
    }
}

import { getPixelSize } from '../fineDetail';
import { createPaint } from '../paint';

const HAIRLINE_WIDTH_PX = 3;

/** Draws a horizontal line from `x`, `y`, at least one device pixel thick. `paintOptions` are those of createPaint. */
export function drawHairline(canvas, { x, y, width }, paintOptions) {
    canvas.drawRect({ x, y, width, height: Math.max(HAIRLINE_WIDTH_PX, getPixelSize()) }, createPaint(paintOptions));
}

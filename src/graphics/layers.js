import { ClipOp } from '@shopify/react-native-skia';

import { createPaint } from './paint';

/** Composites what `draw` draws inside `rect` as one layer. `paintOptions` are those of createPaint. */
export function drawLayer(canvas, rect, paintOptions, draw) {
    canvas.save();
    // The native saveLayer keeps a dangling pointer to plain bounds, so a clip limits the layer instead.
    canvas.clipRect(rect, ClipOp.Intersect, false);
    canvas.saveLayer(createPaint(paintOptions));
    draw();
    canvas.restore();
    canvas.restore();
}

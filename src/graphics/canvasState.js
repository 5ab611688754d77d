import { ClipOp } from '@shopify/react-native-skia';

import { createPaint } from './paint';
import { getPixelScale, runWithRenderTarget } from './passes';

/** Runs `draw` with the canvas clipped to `path`. */
export function drawClipped(canvas, path, draw) {
    canvas.save();
    canvas.clipPath(path, ClipOp.Intersect, true);
    draw();
    canvas.restore();
}

/** Runs `draw` with the canvas rotated clockwise by `degrees` around the point `center`. */
export function drawRotated(canvas, degrees, center, draw) {
    canvas.save();
    canvas.rotate(degrees, center.x, center.y);
    draw();
    canvas.restore();
}

/** Runs `draw` in coordinates in which `size` fills `rect`. */
export function drawScaled(canvas, size, rect, draw) {
    const scale = rect.width / size.width;
    canvas.save();
    canvas.translate(rect.x, rect.y);
    canvas.scale(scale, rect.height / size.height);
    runWithRenderTarget({ pixelScale: getPixelScale() * scale }, draw);
    canvas.restore();
}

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

/** Draws `path` once for each of `layers`, which are options of createPaint with an optional `offsetY`. */
export function drawPathLayers(canvas, path, layers) {
    for (const { offsetY = 0, ...paintOptions } of layers) {
        canvas.save();
        canvas.translate(0, offsetY);
        canvas.drawPath(path, createPaint(paintOptions));
        canvas.restore();
    }
}

import { drawLayer } from '~/graphics/canvasState';
import { getRectCenter, insetRect } from '~/graphics/geometry';
import { createFoilShader } from '~/graphics/materials/foil';
import { createDropShadowFilter, createPaint } from '~/graphics/paint';

// A soft halo in the opposite tone separates the ink from a photo of its own tone. The sigma is a share of the diagonal.
const HALO_SIGMA_RATIO = 0.011;
const HALO_COLORS = { dark: 'rgba(12, 10, 16, 0.7)', light: 'rgba(255, 255, 255, 0.6)' };
// Room for the halo and for flourishes that reach outside a line of text.
const LAYER_MARGIN_RATIO = 0.35;

function createHaloFilter(ink, sigma) {
    return createDropShadowFilter({ color: ink.isLight ? HALO_COLORS.dark : HALO_COLORS.light, sigma });
}

/** Draws a shape from createSignatureShape in `ink`, around `center` and with a `diagonal` in output pixels. */
export function drawSignature(canvas, shape, { center, diagonal, ink, opacity }) {
    const scale = diagonal / shape.diagonal;
    const shapeCenter = getRectCenter(shape.bounds);
    const layerRect = insetRect(shape.bounds, -LAYER_MARGIN_RATIO * shape.diagonal);
    const imageFilter = createHaloFilter(ink, HALO_SIGMA_RATIO * shape.diagonal);
    const shader = ink.foilColors && createFoilShader(ink.foilColors, shape.bounds);

    canvas.save();
    canvas.translate(center.x - shapeCenter.x * scale, center.y - shapeCenter.y * scale);
    canvas.scale(scale, scale);
    drawLayer(canvas, layerRect, { opacity, imageFilter }, () =>
        shape.drawShape(canvas, createPaint({ color: ink.color, shader })),
    );
    canvas.restore();
}

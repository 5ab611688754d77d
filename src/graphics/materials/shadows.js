import { drawBlurredPath } from '../cachedLayers';
import { drawClipped, drawPathLayers } from '../canvasState';
import { createOutlinePaint } from '../paint';

const SHADOW_COLOR = '#1c140c';
// A tight contact shadow under a wide ambient one. Offsets and blurs are multiples of the elevation.
const SHADOW_LAYERS = [
    { offsetRatio: 0.12, blurRatio: 0.16, opacityRatio: 0.7 },
    { offsetRatio: 0.7, blurRatio: 1, opacityRatio: 1 },
];

const CARD_ELEVATION_PX = 24;
const CARD_EDGE_WIDTH_PX = 4;
// The light comes from the top left. Each stroke is shifted so that the clip leaves it on two sides only.
const CARD_EDGE_STROKES = [
    { color: 'white', opacity: 0.3, offset: CARD_EDGE_WIDTH_PX / 2 },
    { color: 'black', opacity: 0.2, offset: -CARD_EDGE_WIDTH_PX / 2 },
];

function listShadowLayers({ elevation, opacity = 0.28 }) {
    return SHADOW_LAYERS.map(({ offsetRatio, blurRatio, opacityRatio }) => ({
        color: SHADOW_COLOR,
        opacity: opacity * opacityRatio,
        blurSigma: elevation * blurRatio,
        offsetY: elevation * offsetRatio,
    }));
}

/**
 * Draws the soft shadow of a card with the outline `path` that lies `elevation` pixels above the background. Skia does so
 * without a blur pass only for a rectangle, or an upright one with round corners.
 */
export function drawShadow(canvas, path, shadowOptions) {
    drawPathLayers(canvas, path, listShadowLayers(shadowOptions));
}

/** Draws the shadow of drawShadow for any other large outline. */
export function drawCachedShadow(canvas, path, shadowOptions) {
    drawBlurredPath(canvas, path, listShadowLayers(shadowOptions));
}

/** Draws a card on a surface: its shadow, what `drawFace` draws inside `outline`, and its lit and shaded edges. */
export function drawRaisedCard(canvas, outline, drawFace) {
    drawCachedShadow(canvas, outline, { elevation: CARD_ELEVATION_PX, opacity: 0.42 });
    drawClipped(canvas, outline, () => {
        drawFace();
        for (const { offset, ...paintOptions } of CARD_EDGE_STROKES) {
            canvas.save();
            canvas.translate(offset, offset);
            canvas.drawPath(outline, createOutlinePaint({ ...paintOptions, strokeWidth: CARD_EDGE_WIDTH_PX }));
            canvas.restore();
        }
    });
}

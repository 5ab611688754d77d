import { BlendMode } from '@shopify/react-native-skia';

import { getCachedShader } from '../cachedLayers';
import { drawLayer } from '../canvasState';
import { getGrainContrast } from '../fineDetail';
import { NOISE_SKSL } from '../noise';
import { createShader, drawShader } from '../shaders';

const INK_LOSS_SKSL = `${NOISE_SKSL}
uniform float unevenness;
uniform float grainSize;
uniform float gapOpacity;

half4 main(float2 position) {
    float2 point = position / grainSize;
    // Where the pressure was low, the ink reaches only the peaks of the paper.
    float lowPressure = smoothstep(0.3, 0.8, sampleFractalNoise(point / 70.0)) * unevenness;
    float threshold = 0.8 - 0.4 * lowPressure;
    float gap = smoothstep(threshold - 0.08, threshold + 0.08, sampleFractalNoise(point));
    return half4(0.0, 0.0, 0.0, max(gapOpacity * gap, 0.35 * lowPressure));
}
`;

/**
 * Prints what `draw` draws inside `bounds` as ink on rough paper. `unevenness` is from 0 to 1. `isDraggable` says that a drag
 * changes `bounds`, so that the ink's pattern is not cached.
 */
export function drawWithUnevenInk(canvas, { bounds, unevenness, grainSize, isDraggable = false }, draw) {
    const gapOpacity = Math.sqrt(unevenness) * getGrainContrast(grainSize / 2);
    const uniforms = { unevenness, grainSize, gapOpacity };
    const shader = createShader(INK_LOSS_SKSL, uniforms);
    const inkLoss = isDraggable ? shader : getCachedShader(['inkLoss', uniforms], bounds, shader);

    drawLayer(canvas, bounds, {}, () => {
        draw();
        drawShader(canvas, inkLoss, bounds, { blendMode: BlendMode.DstOut });
    });
}

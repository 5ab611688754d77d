import { ARTBOARD_SKSL, createArtboardShader } from '~/graphics/stylization/artboard';

import { renderBrushStrokes } from './brushStrokes';

const BRUSHES = [
    {
        strokeLength: 104,
        strokeWidth: 33,
        minDetail: 0,
        colorTolerance: 0.3,
        colorVariation: 0.115,
        bristleContrast: 0.06,
        relief: 0.115,
    },
    {
        strokeLength: 48,
        strokeWidth: 14,
        minDetail: 0.22,
        colorTolerance: 0.24,
        colorVariation: 0.125,
        bristleContrast: 0.06,
        relief: 0.115,
    },
    {
        strokeLength: 21,
        strokeWidth: 5.6,
        minDetail: 0.68,
        colorTolerance: 0.24,
        colorVariation: 0.1,
        bristleContrast: 0.05,
        relief: 0.1,
    },
];

const CANVAS_SKSL = `${ARTBOARD_SKSL}
uniform shader paintLayer;

const float THREAD_SPACING = 3.2;
const float3 DARKEST_PIGMENT = float3(0.035, 0.028, 0.04);
const float3 LIGHTEST_PIGMENT = float3(1.0, 0.98, 0.93);
const float VIBRANCE = 0.35;

half4 main(float2 position) {
    // The canvas grain displaces the paint slightly, which also hides the pixel grid of the coats in a large export.
    float grain = samplePaperHeight(position, 1.1) - 0.5;
    float2 point = position + 0.9 * float2(grain, samplePaperHeight(position.yx, 1.1) - 0.5);
    float3 paint = paintLayer.eval(point).rgb;
    // Light paint is laid on thickest, so its edges catch the light from the top left.
    paint += clamp(0.5 * getLuma(paintLayer.eval(point + 0.4).rgb - paintLayer.eval(point - 0.4).rgb), -0.04, 0.04);
    paint = mix(DARKEST_PIGMENT, LIGHTEST_PIGMENT, addVibrance(paint, VIBRANCE));

    float2 threads = sin((position + 1.5 * sampleNoise(position / 7.0)) * TAU / THREAD_SPACING);
    float thinness = smoothstep(0.35, 0.8, sampleFractalNoise(position / 38.0));
    float weaveVisibility = 1.0 - smoothstep(0.2, 0.5, pixelSize / THREAD_SPACING);
    float weave = (threads.x + threads.y) * (0.003 + 0.012 * thinness) * weaveVisibility;
    return half4(saturate(paint + (weave + 0.025 * grain) * (0.3 + 0.7 * paint)), 1.0);
}
`;

/** Creates the shader of an oil painting: three coats of lit, bristled strokes on canvas. */
export function createOilShader(artboard, underpaintingLayer, flowLayer) {
    return createArtboardShader(artboard, CANVAS_SKSL, [
        renderBrushStrokes(artboard, underpaintingLayer, flowLayer, BRUSHES),
    ]);
}

import { ARTBOARD_SKSL, createArtboardShader, renderLayer } from '~/graphics/stylization/artboard';
import { normalizeExposure } from '~/graphics/stylization/exposure';

import { renderBrushStrokes } from './brushStrokes';
import { createKuwaharaShader } from './kuwahara';

const SHAPE_RADIUS = 6.5;
const LOCAL_CONTRAST = 0.5;
const FLAT_BRUSH = { colorVariation: 0.05, bristleContrast: 0.035, relief: 0 };
const BRUSHES = [
    { ...FLAT_BRUSH, strokeLength: 190, strokeWidth: 52, minDetail: 0, colorTolerance: 0.15 },
    { ...FLAT_BRUSH, strokeLength: 50, strokeWidth: 17, minDetail: 0.35, colorTolerance: 0.17 },
];

// Pulls every colour towards one of a few mixed tones, with cool shadows and warm lights.
const PALETTE_SKSL = `${ARTBOARD_SKSL}
uniform shader photoLayer;

const float TONE_COUNT = 6.0;
const float VIBRANCE = 0.8;
// Gouache dries matt, so it has no deep black.
const float3 DARKEST_PIGMENT = float3(0.10, 0.12, 0.19);
const float3 LIGHTEST_PIGMENT = float3(1.03, 1.0, 0.95);

half4 main(float2 position) {
    float3 color = photoLayer.eval(position).rgb;
    float luma = getLuma(color);
    float flatLuma = (floor(luma * TONE_COUNT) + 0.5) / TONE_COUNT;
    color = addVibrance(color + 0.7 * (flatLuma - luma), VIBRANCE);
    return half4(saturate(mix(DARKEST_PIGMENT, LIGHTEST_PIGMENT, color)), 1.0);
}
`;

const PAPER_SKSL = `${ARTBOARD_SKSL}
uniform shader paintLayer;

const float3 PAPER_COLOR = float3(0.975, 0.96, 0.925);
const float TAPED_MARGIN = 0.028;

half4 main(float2 position) {
    float paperHeight = samplePaperHeight(position, 2.2);
    float seepage = 0.004 * pow(sampleFractalNoise(position / 12.0), 3.0) + 0.001 * paperHeight;
    float coverage = smoothstep(0.0, 0.0012, getEdgeDistance(position) - TAPED_MARGIN + seepage);
    return half4(saturate(mix(PAPER_COLOR, paintLayer.eval(position).rgb, coverage) + 0.045 * (paperHeight - 0.5)), 1.0);
}
`;

/** Creates the shader of a gouache: flat, matt shapes in a few tones, laid with a wide brush inside a taped margin. */
export function createGouacheShader(artboard, underpaintingLayer, flowLayer) {
    const exposedLayer = normalizeExposure(artboard, underpaintingLayer, { localContrast: LOCAL_CONTRAST });
    const paletteLayer = renderLayer(artboard, createArtboardShader(artboard, PALETTE_SKSL, [exposedLayer]));
    const shapeLayer = renderLayer(artboard, createKuwaharaShader(artboard, paletteLayer, flowLayer, SHAPE_RADIUS));
    return createArtboardShader(artboard, PAPER_SKSL, [renderBrushStrokes(artboard, shapeLayer, flowLayer, BRUSHES)]);
}

import { ARTBOARD_SKSL, blurLayer, createArtboardShader, renderLayer } from '~/graphics/stylization/artboard';
import { CONTOUR_SKSL, renderContours } from '~/graphics/stylization/contours';
import { normalizeExposure } from '~/graphics/stylization/exposure';
import { FLOW_SKSL } from '~/graphics/stylization/flow';

import { createKuwaharaShader } from './kuwahara';

const SHAPE_RADIUS = 6;
const LOCAL_CONTRAST = 0.6;
const BLEED_BLUR_SIGMA = 11;

const WATERCOLOR_SKSL = `${ARTBOARD_SKSL}${FLOW_SKSL}${CONTOUR_SKSL}
uniform shader shapeLayer;
uniform shader bleedLayer;
uniform shader flowLayer;
uniform shader contourLayer;

const float3 PAPER_COLOR = float3(0.99, 0.978, 0.95);
const float PAPER_GRAIN_SIZE = 4.2;
const float VIBRANCE = 1.0;
const int WASH_COUNT = 5;

float2 sampleWarp(float2 point) {
    return float2(sampleFractalNoise(point), sampleFractalNoise(point + 43.0)) - 0.5;
}

// Returns the optical density, per channel, of the pigment that gives this colour on white paper.
float3 getPigment(float3 color) {
    return -log(mix(float3(0.125, 0.135, 0.2), float3(1.0), addVibrance(color, VIBRANCE)));
}

float getShade(float3 color) {
    return 1.0 - mix(getLuma(color), min(color.r, min(color.g, color.b)), 0.35);
}

// Returns the shade that stacked flat washes give. Each wash dries with a darker rim, where its pigment collects.
float stackWashes(float2 position, float shade, float slope, float wetness) {
    float washedShade = 0.0;
    for (int wash = 0; wash < WASH_COUNT; wash++) {
        float2 noisePoint = position / 42.0 + 19.0 * float(wash);
        float threshold = (float(wash) + 0.5) / float(WASH_COUNT + 1);
        threshold += min(0.1, 0.3 * threshold) * (sampleFractalNoise(noisePoint) - 0.5);
        float depth = (shade - threshold) / (slope + 0.0016);
        float softness = wetness * 22.0 * smoothstep(0.2, 0.7, sampleNoise(noisePoint * 0.4));
        float rim = exp(-max(depth, 0.0) / 2.2) / (1.0 + softness);
        washedShade += saturate(0.5 + depth / (pixelSize + softness)) * (1.0 + 0.95 * rim);
    }
    return washedShade / float(WASH_COUNT + 1);
}

// A backrun: water pushes pigment outwards and leaves a pale patch with a frilled, dark border.
float sampleBackrun(float2 position) {
    float field = sampleFractalNoise(position / 170.0 + 7.0) + 0.085 * sampleFractalNoise(position / 13.0) - 0.68;
    return field > 0.0 ? mix(0.2, -0.26 * exp(-field * 7.0), smoothstep(0.0, 0.009, field)) : 0.2 * exp(field * 45.0);
}

// Returns the coverage of the painted area, which exceeds 1 along its rim.
float samplePaintedArea(float2 position, float paperHeight) {
    float depth = getEdgeDistance(position) - 0.006 - 0.055 * sampleFractalNoise(position / 150.0 + 23.5) - 0.003 * paperHeight;
    return smoothstep(0.0, 0.0016, depth) * (mix(0.2 + 0.6 * sampleNoise(position / 120.0), 1.0, smoothstep(0.0, 0.08, depth)) + 0.3 * exp(-abs(depth) * 260.0));
}

half4 main(float2 position) {
    float paperHeight = samplePaperHeight(position, PAPER_GRAIN_SIZE);
    float2 point = position + 4.5 * sampleWarp(position / 11.0);
    float flatness = 1.0 - smoothstep(0.1, 0.5, decodeDetail(flowLayer.eval(point)));
    float wetness = flatness * smoothstep(0.3, 0.65, sampleNoise(position / 130.0 + 3.0));

    float3 bleedColor = bleedLayer.eval(position + 46.0 * sampleWarp(position / 34.0)).rgb;
    float3 shapeColor = shapeLayer.eval(point).rgb;
    float3 color = mix(shapeColor, bleedColor, 0.8 * wetness);
    float shade = getShade(color);
    float2 nearShades = float2(getShade(shapeLayer.eval(point + float2(1.0, 0.0)).rgb), getShade(shapeLayer.eval(point + float2(0.0, 1.0)).rgb));
    float slope = length(nearShades - getShade(shapeColor));
    float highlightReserve = 0.1 * (1.0 - flatness) * (1.0 - shade);
    float washedShade = stackWashes(position, shade - highlightReserve + 0.022 * (0.5 - paperHeight), slope, wetness);
    // A pale sky keeps a continuous tint; elsewhere the lightest tones are reserved as bare paper.
    float washShare = 0.9 - 0.5 * flatness * (smoothstep(0.035, 0.06, shade) - smoothstep(0.06, 0.2, shade));
    float3 density = getPigment(color) * mix(1.0, washedShade / max(shade, 0.05), washShare);

    // Pigments settle unevenly and separate a little from each other.
    float2 settling = sampleWarp(point / 85.0 + 11.0);
    density *= 1.0 + mix(0.55, 1.1, flatness) * (settling.x + settling.y * float3(0.35, -0.05, -0.3)) / (1.0 + 0.6 * density);
    density *= 1.0 + flatness * sampleBackrun(position);
    float granulation = 1.0 + (0.5 - samplePaperHeight(position, 2.6)) * (0.3 + 0.5 * settling.y);
    float paintedArea = samplePaintedArea(position, paperHeight);
    density *= 0.93 * granulation * paintedArea;

    float2 edges = decodeEdges(contourLayer.eval(position));
    float underdrawing = smoothstep(0.18, 0.8, edges.x) * paperHeight * paintedArea;
    float paperLight = 1.0 + 0.06 * (paperHeight - samplePaperHeight(position + 1.1, PAPER_GRAIN_SIZE));
    return half4(saturate(PAPER_COLOR * paperLight * exp(-density - 0.6 * underdrawing)), 1.0);
}
`;

/** Creates the shader of a watercolour: transparent washes with dark rims, backruns and granulation, over faint pencil. */
export function createWatercolorShader(artboard, underpaintingLayer, flowLayer) {
    const exposedLayer = normalizeExposure(artboard, underpaintingLayer, { localContrast: LOCAL_CONTRAST });
    const shapeLayer = renderLayer(artboard, createKuwaharaShader(artboard, exposedLayer, flowLayer, SHAPE_RADIUS));
    const bleedLayer = blurLayer(artboard, shapeLayer, BLEED_BLUR_SIGMA);
    const contourLayer = renderContours(artboard, exposedLayer, flowLayer);
    return createArtboardShader(artboard, WATERCOLOR_SKSL, [shapeLayer, bleedLayer, flowLayer, contourLayer]);
}

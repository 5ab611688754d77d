import { SKETCH_SKSL } from './sketchSksl';

/** Graphite on cartridge paper: layers of hatching build the tone, under contours and a little blending. */
export const PENCIL_SKSL = `${SKETCH_SKSL}
const float3 PAPER_COLOR = float3(0.972, 0.961, 0.933);
const float3 GRAPHITE_COLOR = float3(0.11, 0.11, 0.13);

// Returns the graphite that one layer of hatching adds. The layer starts at minShade and presses harder from there.
float sampleHatching(float2 position, float angle, float spacing, float strokeLength, float minShade) {
    Hatch hatch = findHatch(position, angle, spacing, strokeLength);
    float shade = sampleSoftShade(hatch.anchor) * getMarginFade(hatch.anchor, hatch.random);
    float weight = saturate((shade - minShade - 0.12 * hatch.random) / 0.4);
    return getLineCoverage(hatch.offset, 0.9 + 1.3 * weight, 0.7) * hatch.pressure * sqrt(weight) * (0.4 + 0.6 * shade);
}

float sampleContour(float2 position) {
    float2 edges = decodeEdges(contourLayer.eval(position));
    return smoothstep(0.0, 0.45, 0.9 * edges.x + 0.25 * edges.y);
}

half4 main(float2 position) {
    float hatching = 0.75 * sampleHatching(position, 0.90, 5.6, 84.0, 0.06)
        + 0.70 * sampleHatching(position, 1.03, 4.6, 58.0, 0.24)
        + 0.72 * sampleHatching(position, 0.38, 5.8, 76.0, 0.46)
        + 0.80 * sampleHatching(position, 2.25, 5.2, 66.0, 0.64);

    float shade = sampleShade(position);
    float detail = smoothstep(0.15, 0.6, decodeDetail(flowLayer.eval(position)));
    float streak = decodeStreak(contourLayer.eval(position));
    float formShading = shade * shade * mix(0.6, 1.3, detail) * max(0.0, 1.0 + 0.9 * detail * streak);

    // A second, fainter contour strays from the first, like a construction line.
    float2 stray = 8.0 * (float2(sampleNoise(position / 47.0), sampleNoise(position / 53.0 + 31.0)) - 0.5);
    float contours = sampleContour(position) * (0.6 + 0.85 * shade) * (0.75 + 0.6 * sampleNoise(position / 23.0));
    contours += 0.14 * sampleContour(position + stray);

    float graphite = hatching * (1.0 - 0.5 * detail) + (formShading + contours) * getMarginFade(position, 0.5);
    float paperHeight = samplePaperHeight(position, 1.2);
    graphite *= 1.0 + 1.5 * (paperHeight - 0.5) / (1.0 + 0.7 * graphite);
    return half4(mix(GRAPHITE_COLOR, PAPER_COLOR * (0.98 + 0.04 * paperHeight), exp(-graphite)), 1.0);
}
`;

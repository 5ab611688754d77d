import { SKETCH_SKSL } from './sketchSksl';

/** Coloured pencil: layers of hatching in slightly different hues mix on the paper, inside contours of the local colour. */
export const COLORED_PENCIL_SKSL = `${SKETCH_SKSL}
const float3 PAPER_COLOR = float3(0.99, 0.98, 0.955);
const float VIBRANCE = 0.6;

// Returns the optical density, per channel, of the pigment that gives this colour on white paper.
float3 getPigment(float3 color) {
    return -log(0.1 + 0.9 * addVibrance(color, VIBRANCE));
}

float3 sampleHatching(float2 position, float angle, float spacing, float strokeLength, float3 hueBias) {
    Hatch hatch = findHatch(position, angle, spacing, strokeLength);
    float3 pigment = getPigment(softPhotoLayer.eval(hatch.anchor).rgb) * mix(float3(1.0), hueBias, 2.0 * hatch.random);
    // A pale area gets distinct strokes rather than a faint tint.
    pigment /= 0.45 + 0.55 * max(pigment.r, max(pigment.g, pigment.b));
    return pigment * getLineCoverage(hatch.offset, 1.5 + hatch.random, 0.7) * hatch.pressure * getMarginFade(hatch.anchor, hatch.random);
}

half4 main(float2 position) {
    float3 hatching = 0.62 * sampleHatching(position, 0.92, 6.0, 84.0, float3(0.8, 1.05, 1.2))
        + 0.56 * sampleHatching(position, 1.06, 4.7, 58.0, float3(1.2, 1.0, 0.8))
        + 0.34 * sampleHatching(position, 0.42, 6.4, 70.0, float3(0.95, 1.15, 0.9));

    half4 contour = contourLayer.eval(position);
    float detail = smoothstep(0.15, 0.6, decodeDetail(flowLayer.eval(position)));
    float3 pigment = getPigment(photoLayer.eval(position).rgb);
    float3 formShading = pigment * mix(0.34, 0.56, detail) * max(0.0, 1.0 + detail * decodeStreak(contour));
    float2 edges = decodeEdges(contour);
    float3 lines = smoothstep(0.0, 0.5, 0.9 * edges.x + 0.25 * edges.y) * (0.45 * pigment + float3(0.34, 0.44, 0.44));

    float3 density = hatching * (1.0 - 0.45 * detail) + (formShading + lines) * getMarginFade(position, 0.5);
    float paperHeight = samplePaperHeight(position, 1.25);
    density *= 0.45 + 1.2 * paperHeight;
    return half4(PAPER_COLOR * (0.985 + 0.03 * paperHeight) * exp(-density), 1.0);
}
`;

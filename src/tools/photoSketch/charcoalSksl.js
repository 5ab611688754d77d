import { SKETCH_SKSL } from './sketchSksl';

/** Charcoal and white chalk on rough, toned paper: smudged masses, broad strokes and heavy, broken contours. */
export const CHARCOAL_SKSL = `${SKETCH_SKSL}
const float3 PAPER_COLOR = float3(0.835, 0.80, 0.745);
const float3 CHARCOAL_COLOR = float3(0.055, 0.05, 0.05);
const float3 CHALK_COLOR = float3(0.975, 0.965, 0.94);

// Returns the coverage of the nearest broad stroke, and the shade that it draws.
float2 sampleStroke(float2 position, float angle, float spacing, float strokeLength) {
    Hatch hatch = findHatch(position, angle, spacing, strokeLength);
    float coverage = getLineCoverage(hatch.offset, spacing * (0.18 + 0.36 * hatch.random), spacing * 0.14);
    return float2(coverage * hatch.pressure * getMarginFade(hatch.anchor, hatch.random), sampleSoftShade(hatch.anchor));
}

// Light pressure marks only the peaks of the paper; heavy pressure fills its valleys too.
float getDeposit(float pressure, float paperHeight) {
    return saturate(pressure + 1.7 * (paperHeight - 0.5) * sqrt(saturate(pressure) * saturate(1.1 - pressure)));
}

half4 main(float2 position) {
    float paperHeight = samplePaperHeight(position, 1.7);
    float marginFade = getMarginFade(position, 1.0);
    half4 contour = contourLayer.eval(position);
    float detail = smoothstep(0.2, 0.7, decodeDetail(flowLayer.eval(position)));
    float shade = mix(sampleSoftShade(position), sampleShade(position), 0.5) + 0.09 * detail * decodeStreak(contour);
    float2 broadStroke = sampleStroke(position, 1.05, 26.0, 190.0);
    float2 narrowStroke = sampleStroke(position, 0.86, 9.0, 100.0);
    float2 crossStroke = sampleStroke(position, 1.45, 14.0, 140.0);

    float smudge = smoothstep(0.15, 1.0, shade) * (0.36 + 0.36 * sampleFractalNoise(position / 70.0)) * marginFade;
    float3 color = mix(PAPER_COLOR * (0.97 + 0.06 * paperHeight), CHARCOAL_COLOR, smudge);

    float chalkStrokes = 0.3 * narrowStroke.x + 0.25 * broadStroke.x + 0.4 * sampleStroke(position, 0.97, 5.5, 70.0).x;
    float chalk = (1.0 - smoothstep(0.02, 0.3, shade)) * (mix(0.2, 0.6, detail) * marginFade + chalkStrokes);
    color = mix(color, CHALK_COLOR, getDeposit(chalk, paperHeight));

    float2 edges = decodeEdges(contour);
    float lines = smoothstep(0.0, 0.52, 0.55 * edges.x + 0.55 * edges.y) * (0.5 + 0.55 * sampleNoise(position / 31.0));
    float strokes = 0.42 * broadStroke.x * smoothstep(0.25, 0.8, broadStroke.y)
        + 0.46 * narrowStroke.x * smoothstep(0.25, 0.75, narrowStroke.y)
        + 0.4 * crossStroke.x * smoothstep(0.55, 0.9, crossStroke.y);
    float masses = mix(0.42, 0.7, detail) * smoothstep(0.5, 1.0, shade);
    float pressure = (lines + masses) * marginFade + strokes * (1.0 - 0.6 * detail);
    return half4(mix(color, CHARCOAL_COLOR, getDeposit(pressure, paperHeight)), 1.0);
}
`;

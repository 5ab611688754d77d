import { SKETCH_SKSL } from './sketchSksl';

/** Pen and ink: XDoG lines that swell into solid shadows, with cross-hatching for the tones between. */
export const INK_SKSL = `${SKETCH_SKSL}
const float3 PAPER_COLOR = float3(0.984, 0.969, 0.925);
const float3 INK_COLOR = float3(0.05, 0.055, 0.09);

// Ink has one density, so a darker tone makes the line wider.
float sampleHatching(float2 position, float angle, float spacing, float minShade) {
    Hatch hatch = findHatch(position, angle, spacing, 90.0);
    float shade = sampleSoftShade(hatch.anchor) * getMarginFade(hatch.anchor, hatch.random);
    float excess = shade - minShade - 0.07 * hatch.random;
    float lineWidth = smoothstep(0.0, 0.05, excess) * (0.62 + 2.1 * excess) * pow(hatch.pressure, 0.3);
    return getLineCoverage(hatch.offset, max(0.0, lineWidth), 0.3);
}

float sampleXdog(float2 position) {
    half4 contour = contourLayer.eval(position);
    float2 edges = decodeEdges(contour);
    float shade = mix(sampleSoftShade(position), sampleShade(position), 0.4);
    float detail = smoothstep(0.15, 0.6, decodeDetail(flowLayer.eval(position)));
    float shadow = smoothstep(0.64, 1.05, shade + 0.22 * detail * decodeStreak(contour)) * mix(0.03, 0.3, detail);
    return (edges.x + 0.16 * edges.y + shadow) * getMarginFade(position, 0.0) - mix(0.085, 0.16, smoothstep(0.1, 0.4, shade));
}

half4 main(float2 position) {
    float paperHeight = samplePaperHeight(position, 1.6);
    float response = sampleXdog(position);
    float2 slope = float2(sampleXdog(position + float2(pixelSize, 0.0)), sampleXdog(position + float2(0.0, pixelSize))) - response;
    float lines = saturate(0.5 + (response + 0.05 * (paperHeight - 0.5)) / max(length(slope), 0.01));

    float barePaper = (1.0 - lines)
        * (1.0 - sampleHatching(position, 0.85, 4.6, 0.29))
        * (1.0 - sampleHatching(position, 2.55, 4.8, 0.56))
        * (1.0 - sampleHatching(position, 1.45, 4.0, 0.72))
        * (1.0 - sampleHatching(position, 0.2, 3.4, 0.82));
    return half4(mix(INK_COLOR, PAPER_COLOR * (0.988 + 0.024 * paperHeight), barePaper), 1.0);
}
`;

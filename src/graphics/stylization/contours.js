import { ARTBOARD_SKSL, createArtboardShader, renderLayer } from './artboard';
import { FLOW_SKSL } from './flow';

/** SkSL that reads a texel of the contour layer. */
export const CONTOUR_SKSL = `
// Returns the fine and the broad edge response in -1..1. They are positive on the dark side of an edge.
float2 decodeEdges(half4 contour) {
    return float2(contour.rg) * 2.0 - 1.0;
}

// Returns noise in about -1..1 that is streaked along the flow.
float decodeStreak(half4 contour) {
    return (contour.b - 0.5) * 4.0;
}
`;

// A difference of Gaussians across the flow, at two scales.
const EDGE_SKSL = `${ARTBOARD_SKSL}${FLOW_SKSL}
uniform shader photoLayer;
uniform shader flowLayer;

const int RADIUS = 8;
const float4 SIGMAS = float4(0.85, 1.5, 1.8, 3.2);
const float2 GAINS = float2(3.2, 2.2);

half4 main(float2 position) {
    float2 normal = getNormal(decodeTangent(flowLayer.eval(position)));
    float4 lumaSums = float4(0.0);
    float4 weightSums = float4(0.0);
    float squareSum = 0.0;
    for (int offset = -RADIUS; offset <= RADIUS; offset++) {
        float4 weights = exp(-0.5 * float(offset * offset) / (SIGMAS * SIGMAS));
        float luma = getLuma(photoLayer.eval(position + normal * float(offset)).rgb);
        lumaSums += weights * luma;
        squareSum += weights.w * luma * luma;
        weightSums += weights;
    }
    float4 means = lumaSums / weightSums;
    // Dividing by the local contrast brings out faint edges and keeps strong ones thin.
    float contrast = 0.1 + sqrt(max(0.0, squareSum / weightSums.w - means.w * means.w));
    float noise = smoothstep(0.2, 0.8, sampleNoise(position / 1.4));
    return half4(saturate(0.5 + 0.5 * GAINS * (means.yw - means.xz) / contrast), noise, 1.0);
}
`;

// A line integral convolution, which joins the responses into strokes and averages noise away.
const SMOOTHING_SKSL = `${ARTBOARD_SKSL}${FLOW_SKSL}
uniform shader edgeLayer;
uniform shader flowLayer;

const int STEP_COUNT = 7;
const float STEP_LENGTH = 1.5;
const float3 SIGMAS_IN_STEPS = float3(3.0, 3.6, 6.0);

half4 main(float2 position) {
    half4 flow = flowLayer.eval(position);
    float2 startTangent = decodeTangent(flow);
    // Long smoothing would join foliage into false curves and smear a pupil.
    float3 sigmas = SIGMAS_IN_STEPS * mix(float3(0.3, 0.3, 1.0), float3(1.0), smoothstep(0.35, 0.9, decodeCoherence(flow)));
    float3 sums = edgeLayer.eval(position).rgb;
    float3 weightSums = float3(1.0);
    for (int side = -1; side <= 1; side += 2) {
        float2 point = position;
        float2 tangent = startTangent * float(side);
        for (int index = 1; index <= STEP_COUNT; index++) {
            point += tangent * STEP_LENGTH;
            tangent = alignDirection(decodeTangent(flowLayer.eval(point)), tangent);
            float3 weights = exp(-0.5 * float(index * index) / (sigmas * sigmas));
            sums += weights * edgeLayer.eval(point).rgb;
            weightSums += weights;
        }
    }
    return half4(sums / weightSums, 1.0);
}
`;

/** Renders flow-guided edge responses. A style thresholds them at the output resolution, so its lines stay sharp. */
export function renderContours(artboard, photoLayer, flowLayer) {
    const edgeLayer = renderLayer(artboard, createArtboardShader(artboard, EDGE_SKSL, [photoLayer, flowLayer]));
    return renderLayer(artboard, createArtboardShader(artboard, SMOOTHING_SKSL, [edgeLayer, flowLayer]));
}

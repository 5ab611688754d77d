import { ARTBOARD_SKSL, createArtboardShader } from '~/graphics/stylization/artboard';
import { FLOW_SKSL } from '~/graphics/stylization/flow';

// An anisotropic Kuwahara filter. Samples lie on spokes, and a sector is three neighbouring spokes with the middle one
// weighted most, so the sectors overlap softly and a pixel takes only 33 samples.
const KUWAHARA_SKSL = `${ARTBOARD_SKSL}${FLOW_SKSL}
uniform shader photoLayer;
uniform shader flowLayer;
uniform float radius;

const int SPOKE_COUNT = 8;
const int SAMPLES_PER_SPOKE = 4;
const float SPOKE_ANGLE = TAU / float(SPOKE_COUNT);
const float ELONGATION = 1.4;

// Returns the colour and its squared length, from whose means a variance follows.
float4 sampleMoments(float2 position) {
    float3 color = photoLayer.eval(position).rgb;
    return float4(color, dot(color, color));
}

half4 main(float2 position) {
    half4 flow = flowLayer.eval(position);
    float2 tangent = decodeTangent(flow);
    // The kernel shrinks among strong edges, which keeps eyes and lips.
    float localRadius = radius * mix(1.4, 0.7, decodeDetail(flow));
    float2x2 ellipse = localRadius * float2x2(tangent * ELONGATION, getNormal(tangent) / ELONGATION);

    float4 centerMoments = sampleMoments(position);
    float4 spokeMoments[SPOKE_COUNT];
    for (int spoke = 0; spoke < SPOKE_COUNT; spoke++) {
        float2 spokeVector = ellipse * float2(cos(float(spoke) * SPOKE_ANGLE), sin(float(spoke) * SPOKE_ANGLE));
        float4 sum = centerMoments;
        for (int index = 1; index <= SAMPLES_PER_SPOKE; index++) {
            sum += sampleMoments(position + spokeVector * float(index) / float(SAMPLES_PER_SPOKE));
        }
        spokeMoments[spoke] = sum / float(SAMPLES_PER_SPOKE + 1);
    }

    float4 previous = spokeMoments[SPOKE_COUNT - 2];
    float4 current = spokeMoments[SPOKE_COUNT - 1];
    float4 weightedSum = float4(0.0);
    for (int spoke = 0; spoke < SPOKE_COUNT; spoke++) {
        float4 sector = 0.25 * previous + 0.5 * current + 0.25 * spokeMoments[spoke];
        float spread = 0.15 + 1000.0 * max(0.0, sector.a - dot(sector.rgb, sector.rgb));
        weightedSum += float4(sector.rgb, 1.0) / (spread * spread * spread);
        previous = current;
        current = spokeMoments[spoke];
    }
    return half4(weightedSum.rgb / weightedSum.a, 1.0);
}
`;

/** Creates a shader that flattens a layer into patches of colour about `radius` units wide, with sharp edges. */
export function createKuwaharaShader(artboard, layer, flowLayer, radius) {
    return createArtboardShader(artboard, KUWAHARA_SKSL, [layer, flowLayer], { radius });
}

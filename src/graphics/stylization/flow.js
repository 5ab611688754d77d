import { ARTBOARD_SKSL, blurLayer, createArtboardShader, renderLayer } from './artboard';

const FLOW_RESOLUTION = { maxPixelsPerUnit: 0.5 };
const FINE_BLUR_SIGMA = 3.5;
const COARSE_BLUR_SIGMA = 18;

/** SkSL that reads a texel of the flow layer. */
export const FLOW_SKSL = `
// Returns the unit vector along the nearby edges. Its sign is arbitrary.
float2 decodeTangent(half4 flow) {
    float2 doubleAngle = float2(flow.rg) * 2.0 - 1.0;
    float cosine = doubleAngle.x / max(length(doubleAngle), 0.0001);
    float2 tangent = sqrt(saturate(0.5 + float2(-0.5, 0.5) * cosine));
    return doubleAngle.y > 0.0 ? float2(-tangent.x, tangent.y) : tangent;
}

// Returns 1 where the nearby edges are parallel, and less at a corner or in a texture without direction.
float decodeCoherence(half4 flow) {
    return length(float2(flow.rg) * 2.0 - 1.0);
}

// Returns 0 in a flat area and 1 among strong edges.
float decodeDetail(half4 flow) {
    return flow.b;
}

float2 alignDirection(float2 direction, float2 reference) {
    return dot(direction, reference) < 0.0 ? -direction : direction;
}
`;

// The structure tensor is stored as the gradient with its angle doubled, so that opposite gradients add up in a blur.
// Surfaces have 8 bits a channel, so its length is compressed.
const TENSOR_SKSL = `${ARTBOARD_SKSL}
uniform shader photoLayer;

half4 main(float2 position) {
    float3 falling = photoLayer.eval(position + 1.5).rgb - photoLayer.eval(position - 1.5).rgb;
    float3 rising = photoLayer.eval(position + float2(1.5, -1.5)).rgb - photoLayer.eval(position - float2(1.5, -1.5)).rgb;
    float3 gradientX = falling + rising;
    float3 gradientY = falling - rising;
    float3 tensor = float3(dot(gradientX, gradientX), dot(gradientY, gradientY), dot(gradientX, gradientY));
    float energy = tensor.x + tensor.y + 0.000001;
    float weight = sqrt(energy) / (sqrt(energy) + 0.35);
    float2 doubleAngle = float2(tensor.x - tensor.y, 2.0 * tensor.z) / energy;
    return half4((128.0 + 127.0 * weight * doubleAngle) / 255.0, weight, 1.0);
}
`;

const ORIENTATION_SKSL = `${ARTBOARD_SKSL}
uniform shader fineTensorLayer;
uniform shader coarseTensorLayer;

const float2 ZERO_LEVEL = float2(128.0 / 255.0);

half4 main(float2 position) {
    float3 fineTensor = fineTensorLayer.eval(position).rgb;
    float3 coarseTensor = coarseTensorLayer.eval(position).rgb;
    // A flat area has no orientation of its own and takes a slowly varying diagonal.
    float defaultAngle = 0.9 + 2.4 * sampleNoise(position / 140.0);
    float2 doubleAngle = (fineTensor.xy - ZERO_LEVEL) + 0.7 * (coarseTensor.xy - ZERO_LEVEL);
    doubleAngle += 0.014 * float2(cos(defaultAngle), sin(defaultAngle));
    float coherence = clamp(length(fineTensor.xy - ZERO_LEVEL) / max(fineTensor.z, 0.02), 0.25, 1.0);
    return half4(0.5 + 0.5 * coherence * normalize(doubleAngle), saturate(1.2 * (fineTensor.z + coarseTensor.z)), 1.0);
}
`;

/** Renders the edge tangent flow of a layer: the direction in which an artist's strokes would run. */
export function renderFlow(artboard, photoLayer) {
    const tensorShader = createArtboardShader(artboard, TENSOR_SKSL, [photoLayer]);
    const fineTensorLayer = renderLayer(artboard, tensorShader, { ...FLOW_RESOLUTION, blurSigma: FINE_BLUR_SIGMA });
    const layers = [fineTensorLayer, blurLayer(artboard, fineTensorLayer, COARSE_BLUR_SIGMA)];
    return renderLayer(artboard, createArtboardShader(artboard, ORIENTATION_SKSL, layers), FLOW_RESOLUTION);
}

/** SkSL hash and value-noise functions with results in 0..1. The hashes avoid sin(), whose precision varies by GPU. */
export const NOISE_SKSL = `
float hashPoint(float2 point) {
    float3 mixed = fract(point.xyx * 0.1031);
    mixed += dot(mixed, mixed.yzx + 33.33);
    return fract((mixed.x + mixed.y) * mixed.z);
}

float2 hashPoint2(float2 point) {
    float3 mixed = fract(point.xyx * float3(0.1031, 0.1030, 0.0973));
    mixed += dot(mixed, mixed.yzx + 33.33);
    return fract((mixed.xx + mixed.yz) * mixed.zy);
}

float sampleNoise(float2 point) {
    float2 cell = floor(point);
    float2 weight = smoothstep(0.0, 1.0, point - cell);
    float top = mix(hashPoint(cell), hashPoint(cell + float2(1.0, 0.0)), weight.x);
    float bottom = mix(hashPoint(cell + float2(0.0, 1.0)), hashPoint(cell + 1.0), weight.x);
    return mix(top, bottom, weight.y);
}

float sampleFractalNoise(float2 point) {
    // Each octave is rotated as well as doubled, which hides the lattice.
    float2x2 octaveStep = float2x2(1.6, 1.2, -1.2, 1.6);
    float2 secondPoint = octaveStep * point + 17.0;
    return (4.0 * sampleNoise(point) + 2.0 * sampleNoise(secondPoint) + sampleNoise(octaveStep * secondPoint)) / 7.0;
}
`;

/**
 * A mock of ~/graphics/noise for tests that measure no texture. On the CPU, the real noise is most of the cost of paper and
 * ink. Its results still vary with the point, in the range of most real ones.
 */
export const NOISE_SKSL = `
float hashPoint(float2 point) {
    return 0.3 + 0.4 * fract(dot(point, float2(0.37, 0.61)));
}

float2 hashPoint2(float2 point) {
    return float2(hashPoint(point), 0.3);
}

float sampleNoise(float2 point) {
    return hashPoint(point);
}

float sampleFractalNoise(float2 point) {
    return hashPoint(point);
}
`;

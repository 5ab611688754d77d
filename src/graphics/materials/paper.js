import { getGrainContrast } from '../fineDetail';
import { NOISE_SKSL } from '../noise';
import { createPaint } from '../paint';
import { createShader, getColorUniform } from '../shaders';

const PAPER_SKSL = `${NOISE_SKSL}
uniform float3 paperColor;
uniform float grainSize;
uniform float roughness;
uniform float grainContrast;

// Each cell holds one short, curved fibre at a random angle.
float sampleFiber(float2 point) {
    float2 cell = floor(point);
    float2 random = hashPoint2(cell);
    float2 direction = normalize(hashPoint2(cell + 71.0) - 0.499);
    float2 offset = point - cell - 0.35 - 0.3 * random;
    float along = dot(offset, direction);
    float across = dot(offset, float2(-direction.y, direction.x)) + (random.x - 0.5) * 3.0 * along * along;
    return (1.0 - smoothstep(0.0, 0.018, abs(across))) * (1.0 - smoothstep(0.1, 0.32, abs(along))) * (random.y - 0.6);
}

half4 main(float2 position) {
    float2 point = position / grainSize;
    // The difference of two nearby heights is the surface lit from the top left.
    float relief = sampleFractalNoise(point * 0.3) - sampleFractalNoise(point * 0.3 + 0.3);
    float fibers = sampleFiber(point / 34.0) + sampleFiber(point / 53.0 + 9.4);
    float mottling = sampleNoise(point / 19.0) + sampleNoise(point / 83.0) - 1.0;
    float shade = roughness * ((0.05 * relief + 0.09 * fibers) * grainContrast + 0.008 * mottling);
    return half4(saturate(paperColor + shade * (0.35 + 0.65 * paperColor)), 1.0);
}
`;

/** Creates a shader of paper with grain and fibres. `grainSize` is in output pixels; `roughness` 0 is a flat colour. */
export function createPaperShader({ color, grainSize = 2, roughness = 1 }) {
    const grainContrast = getGrainContrast(grainSize);
    return createShader(PAPER_SKSL, { paperColor: getColorUniform(color), grainSize, roughness, grainContrast });
}

/** Fills `path` with paper. `paperOptions` are those of createPaperShader. */
export function drawPaper(canvas, path, paperOptions) {
    canvas.drawPath(path, createPaint({ shader: createPaperShader(paperOptions) }));
}

import { insetRect } from '~/graphics/geometry';
import { NOISE_SKSL } from '~/graphics/noise';
import { createShader, drawShader, getColorUniform } from '~/graphics/shaders';

const TAPE_SIZE = { width: 720, height: 190 };
// Room for the torn ends and the shadow.
const BLEED_PX = 50;

const TAPE_SKSL = `${NOISE_SKSL}
uniform float2 halfSize;
uniform float3 tapeColor;
uniform float isChecked;
uniform float2 seed;

const float PATTERN_PITCH = 64.0;

// Returns the distance to the nearer torn end, which is negative beyond it.
float getTearDistance(float2 position) {
    float2 point = float2(position.y, 300.0 * sign(position.x)) + seed;
    float tear = 56.0 * sampleNoise(point / 95.0) + 20.0 * sampleNoise(point / 19.0) + 8.0 * sampleNoise(point / 3.5);
    return halfSize.x - abs(position.x) + 42.0 - tear;
}

float getCoverage(float2 position, float softness) {
    return smoothstep(-softness, softness, min(getTearDistance(position), halfSize.y - abs(position.y)));
}

float getStripe(float coordinate) {
    return smoothstep(0.22, 0.28, abs(fract(coordinate / PATTERN_PITCH) - 0.5));
}

half4 main(float2 position) {
    float2 point = position + seed;
    float checks = (getStripe(position.x) + getStripe(position.y)) / 2.0;
    float dye = mix(getStripe(0.8 * (position.x + position.y)), checks, isChecked);
    float fibers = sampleFractalNoise(point / float2(26.0, 3.0)) + sampleFractalNoise(point / float2(4.0, 15.0)) - 1.0;
    float wrinkles = sampleFractalNoise(point / float2(46.0, 190.0)) - sampleFractalNoise((point + 7.0) / float2(46.0, 190.0));
    // A tear exposes thin, undyed fibres.
    float thickness = smoothstep(0.0, 14.0, getTearDistance(position));

    float3 color = mix(float3(0.99, 0.97, 0.93), tapeColor, (0.3 + 0.7 * dye) * thickness) * (1.0 + 0.16 * wrinkles);
    float coverage = getCoverage(position, 1.0);
    float alpha = coverage * (0.5 + 0.16 * thickness + 0.12 * dye + 0.16 * fibers);
    float shadow = getCoverage(position - float2(1.0, 3.0), 5.0) * mix(0.3, 0.06, coverage);
    return half4(saturate(color) * alpha, alpha + shadow * (1.0 - alpha));
}
`;

/** Draws a torn, translucent strip of striped or checked paper tape over `center`. */
export function drawWashiTape(canvas, { center, degrees, color, isChecked }) {
    const [halfWidth, halfHeight] = [TAPE_SIZE.width / 2, TAPE_SIZE.height / 2];
    const shader = createShader(TAPE_SKSL, {
        halfSize: [halfWidth, halfHeight],
        tapeColor: getColorUniform(color),
        isChecked: Number(isChecked),
        seed: center,
    });

    canvas.save();
    canvas.translate(center.x, center.y);
    canvas.rotate(degrees, 0, 0);
    drawShader(canvas, shader, insetRect({ x: -halfWidth, y: -halfHeight, ...TAPE_SIZE }, -BLEED_PX));
    canvas.restore();
}

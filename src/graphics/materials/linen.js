import { mixColors, setLightness } from '~/color/tones';

import { CONSTANTS_SKSL } from '../constantsSksl';
import { getGrainContrast, isPatternResolved } from '../fineDetail';
import { NOISE_SKSL } from '../noise';
import { createShader, getColorUniform } from '../shaders';

const THREAD_PITCH_PX = 7;
const FLAX_COLOR = '#CCC7AE';
const DYE_SHARE = 0.55;
const MAX_DYE_CHROMA = 0.06;

const LINEN_SKSL = `${CONSTANTS_SKSL}${NOISE_SKSL}
uniform float3 clothColor;
uniform float2 size;
uniform float threadPitch;
uniform float threadContrast;
uniform float weaveContrast;

// Flax is spun unevenly, so each thread has its own shade, which changes along its length.
float sampleThread(float threadIndex, float along) {
    return sampleNoise(float2(threadIndex, along / 22.0 + 9.0 * hashPoint(float2(threadIndex, 3.0)))) - 0.5;
}

half4 main(float2 position) {
    float2 point = position / threadPitch;
    point += 1.6 * float2(sampleNoise(point / 37.0), sampleNoise(point / 37.0 + 23.0));
    float2 cell = floor(point);
    float2 profile = sin(0.5 * TAU * (point - cell));
    float weave = mix(profile.x, profile.y, mod(cell.x + cell.y, 2.0)) - 0.64;
    float threads = sampleThread(cell.x, point.y) + sampleThread(cell.y + 517.0, point.x);
    float folds = sampleNoise(position / 900.0) - sampleNoise(position / 900.0 + 0.25);
    float light = 1.07 - 0.2 * length(position / size - float2(0.2, 0.1)) + 0.07 * folds;
    return half4(saturate(clothColor * light * (1.0 + 0.11 * threads * threadContrast + 0.16 * weave * weaveContrast)), 1.0);
}
`;

/** Returns the colour of linen that is dyed in `tintHex`, at an OKLab `lightness`. */
export function getDyedLinenColor(tintHex, lightness) {
    const dyeColor = setLightness(tintHex, lightness, MAX_DYE_CHROMA);
    return setLightness(mixColors(FLAX_COLOR, dyeColor, DYE_SHARE), lightness);
}

/** Creates a shader of linen of `color`, lit across `size`. */
export function createLinenShader(size, color) {
    return createShader(LINEN_SKSL, {
        clothColor: getColorUniform(color),
        size: [size.width, size.height],
        threadPitch: THREAD_PITCH_PX,
        threadContrast: getGrainContrast(THREAD_PITCH_PX / 2),
        weaveContrast: isPatternResolved(THREAD_PITCH_PX) ? 1 : 0,
    });
}

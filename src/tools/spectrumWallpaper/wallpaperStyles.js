import { msg } from '@lingui/core/macro';

import { COLOR_SKSL } from '~/graphics/colorSksl';
import { NOISE_SKSL } from '~/graphics/noise';

export const MAX_COLOR_COUNT = 5;

// Each style defines getOklabColor(point), where point runs from 0 to 1 across the screen on both axes.
function createWallpaperSksl(styleSksl) {
    return `${COLOR_SKSL}${NOISE_SKSL}
const int MAX_COLOR_COUNT = ${MAX_COLOR_COUNT};
const float GRAINS_PER_SHORT_EDGE = 620.0;

uniform float3 oklabColors[MAX_COLOR_COUNT];
uniform float colorCount;
uniform float2 outputSize;
uniform float pixelScale;
uniform float grainAmplitude;

float3 convertOklabToLinear(float3 oklab) {
    float3 lms = float3x3(1.0, 1.0, 1.0, 0.3963378, -0.1055613, -0.0894842, 0.2158038, -0.0638542, -1.2914855) * oklab;
    return float3x3(4.0767417, -1.2684380, -0.0041961, -3.3077116, 2.6097574, -0.7034186, 0.2309699, -0.3413194, 1.7076147)
        * (lms * lms * lms);
}

// Neighbouring transitions overlap, which avoids the Mach band that a plain gradient shows at each stop.
float3 sampleRamp(float progress) {
    float stopPosition = progress * colorCount;
    float3 color = oklabColors[0];
    for (int index = 1; index < MAX_COLOR_COUNT; index++) {
        color += (oklabColors[index] - oklabColors[index - 1]) * smoothstep(-0.9, 0.9, stopPosition - float(index));
    }
    return color;
}
${styleSksl}
half4 main(float2 position) {
    float3 oklab = getOklabColor(position / outputSize);
    float grainSize = min(outputSize.x, outputSize.y) / GRAINS_PER_SHORT_EDGE;
    // Grain finer than a device pixel fades, as it does when the export is scaled down.
    oklab.x += (sampleFractalNoise(position / grainSize) - 0.5) * grainAmplitude * min(1.0, grainSize * pixelScale);

    // Triangular dither of one 8-bit step per device pixel removes banding.
    float2 random = hashPoint2(floor(position * pixelScale));
    float dither = (random.x - random.y) / 255.0;
    return half4(saturate(encodeSrgb(saturate(convertOklabToLinear(oklab))) + dither), 1.0);
}
`;
}

const LINEAR_SKSL = `
float3 getOklabColor(float2 point) {
    return sampleRamp(point.y);
}
`;

const RADIAL_SKSL = `
const float2 CENTER = float2(0.5, 0.94);

float3 getOklabColor(float2 point) {
    float radius = length((point - CENTER) * outputSize) / length(CENTER * outputSize);
    return sampleRamp(1.0 - radius);
}
`;

const BANDS_SKSL = `
// The first band is taller, so that the lock screen's clock sits on one colour.
const float CLOCK_HEIGHT = 0.17;
const float WAVE_HEIGHT = 0.024;
const float SHADOW_HEIGHT = 0.022;

float3 getOklabColor(float2 point) {
    float3 color = oklabColors[0];
    for (int index = 1; index < MAX_COLOR_COUNT; index++) {
        float band = float(index);
        if (band < colorCount) {
            float wave = sin(point.x * 4.2 + band * 1.9) + 0.35 * sin(point.x * 8.3 + band * 4.1);
            float depth = point.y - mix(CLOCK_HEIGHT, 1.0, band / colorCount) - wave * WAVE_HEIGHT;
            color *= 1.0 - 0.11 * exp(-abs(depth) / SHADOW_HEIGHT);
            color = mix(color, oklabColors[index], saturate(depth * outputSize.y * pixelScale + 0.5));
        }
    }
    return color;
}
`;

const MESH_SKSL = `
const float FALLOFF = 13.0;

float3 getOklabColor(float2 point) {
    float2 warped = point + float2(0.26, 0.09) * sin(point.yx * float2(7.0, 4.6) + float2(0.4, 2.2));
    warped += float2(0.12, 0.06) * sin(warped.yx * float2(10.0, 6.0) + float2(3.4, 0.9));

    float4 weightedSum = float4(0.0);
    for (int index = 0; index < MAX_COLOR_COUNT; index++) {
        float node = float(index);
        // Nodes descend the screen on alternating sides.
        float2 nodePoint = float2(0.15 + 0.7 * mod(node, 2.0), (node + 0.5) / colorCount);
        float2 offset = (warped - nodePoint) * float2(0.6, 1.45);
        weightedSum += float4(oklabColors[index], 1.0) * exp(-FALLOFF * dot(offset, offset)) * step(node + 0.5, colorCount);
    }
    return weightedSum.xyz / weightedSum.w;
}
`;

export const WALLPAPER_STYLES = [
    { id: 'linear', title: msg`Linear`, isPro: false, sksl: createWallpaperSksl(LINEAR_SKSL) },
    { id: 'radial', title: msg`Radial`, isPro: false, sksl: createWallpaperSksl(RADIAL_SKSL) },
    { id: 'bands', title: msg`Bands`, isPro: false, sksl: createWallpaperSksl(BANDS_SKSL) },
    { id: 'mesh', title: msg`Mesh`, isPro: true, sksl: createWallpaperSksl(MESH_SKSL) },
];

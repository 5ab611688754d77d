import { clamp } from 'react-native-reanimated';

import { createRect } from '~/graphics/geometry';
import { createCropAnalyzer } from '~/graphics/photoSample';
import { getCroppedSize } from '~/graphics/photoTransform';

import { getLuma } from './histogram';

/** Levels and gamma are in sRGB values from 0 to 1. `temperature` and `saturation` are in the units of their sliders. */
export const NEUTRAL_CORRECTION = { blackLevel: 0, whiteLevel: 1, gamma: 1, temperature: 0, saturation: 0 };

// The limits keep fog soft, night dark and a sunset warm.
const CLIPPED_SHARE = 0.003;
const MAX_BLACK_LEVEL = 0.14;
const MIN_WHITE_LEVEL = 0.55;
const MIDTONES = { min: 0.08, max: 0.92, target: 0.48 };
const GAMMA = { min: 0.75, max: 1.15, strength: 0.5 };
const NEUTRALS = { minLuma: 0.25, maxSaturation: 0.25, minShare: 0.1, strength: 0.6 };
const SATURATION = { target: 0.45, gain: 60, maxAmount: 18 };
// One step of the Temperature slider changes the ratio of red to blue by this much, in stops of sRGB values.
const RED_BLUE_STOPS_PER_STEP = 0.015 / 2.2;

function listOpaqueColors(rgbaPixels) {
    const colors = [];
    for (let offset = 0; offset < rgbaPixels.length; offset += 4) {
        if (rgbaPixels[offset + 3] === 255) {
            const red = rgbaPixels[offset] / 255;
            const green = rgbaPixels[offset + 1] / 255;
            const blue = rgbaPixels[offset + 2] / 255;
            const value = Math.max(red, green, blue);
            const saturation = value && 1 - Math.min(red, green, blue) / value;
            colors.push({ red, blue, value, saturation, luma: getLuma(red, green, blue) });
        }
    }
    return colors;
}

function getMean(colors, name) {
    return colors.reduce((sum, color) => sum + color[name], 0) / colors.length;
}

function getQuantile(colors, name, share) {
    return new Float32Array(colors.map(color => color[name])).sort()[Math.floor(share * colors.length)];
}

function computeLevels(colors) {
    const whiteLevel = getQuantile(colors, 'value', 1 - CLIPPED_SHARE);
    return {
        blackLevel: Math.min(getQuantile(colors, 'luma', CLIPPED_SHARE), MAX_BLACK_LEVEL * whiteLevel),
        whiteLevel: Math.max(whiteLevel, MIN_WHITE_LEVEL),
    };
}

// A black or white background does not indicate the subject's exposure, so only midtones count.
function computeGamma(colors, { blackLevel, whiteLevel }) {
    const getTone = luma => (luma - blackLevel) / (whiteLevel - blackLevel);
    const midtones = colors.filter(({ luma }) => getTone(luma) > MIDTONES.min && getTone(luma) < MIDTONES.max);
    if (midtones.length === 0) {
        return 1;
    }
    const fullGamma = Math.log(MIDTONES.target) / Math.log(getTone(getMean(midtones, 'luma')));
    return clamp(fullGamma ** GAMMA.strength, GAMMA.min, GAMMA.max);
}

function computeTemperature(colors) {
    const neutrals = colors.filter(({ luma, saturation }) => luma > NEUTRALS.minLuma && saturation < NEUTRALS.maxSaturation);
    if (neutrals.length < NEUTRALS.minShare * colors.length) {
        return 0;
    }
    return (NEUTRALS.strength * Math.log2(getMean(neutrals, 'blue') / getMean(neutrals, 'red'))) / RED_BLUE_STOPS_PER_STEP;
}

/** Returns the correction that spreads the tones of `rgbaPixels`, reduces their colour cast and raises low saturation. */
function computeAutoCorrection(rgbaPixels) {
    const colors = listOpaqueColors(rgbaPixels);
    if (colors.length === 0) {
        return NEUTRAL_CORRECTION;
    }
    const levels = computeLevels(colors);
    return {
        ...levels,
        gamma: computeGamma(colors, levels),
        temperature: computeTemperature(colors),
        saturation: clamp(SATURATION.gain * (SATURATION.target - getMean(colors, 'saturation')), 0, SATURATION.maxAmount),
    };
}

const analyzeCrop = createCropAnalyzer(computeAutoCorrection);

/** The `deriveParams` of Light & Colour. Each photo of a batch gets its own correction. */
export async function deriveAutoParams({ photos: [photo], params, readFile }) {
    return { autoCorrection: params.isAuto ? await analyzeCrop(photo, createRect(getCroppedSize(photo)), readFile) : null };
}

import { convertToHsl } from './colorSpaces';
import { formatHex } from './hex';

const HUE_OFFSETS_DEGREES = {
    complementary: [0, 180],
    analogous: [-30, 0, 30],
    triadic: [0, 120, 240],
};

/** Returns `hex` as a culori HSL colour. A grey, which has no hue, gets hue 0. */
export function getHsl(hex) {
    return { h: 0, ...convertToHsl(hex) };
}

/** Returns the colours of a 'complementary', 'analogous' or 'triadic' set on the HSL wheel, `baseHex` included. */
export function createHarmony(baseHex, harmonyId) {
    const baseColor = getHsl(baseHex);
    return HUE_OFFSETS_DEGREES[harmonyId].map(offset => formatHex({ ...baseColor, h: baseColor.h + offset }));
}

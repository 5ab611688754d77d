import { convertToHsl } from './colorSpaces';
import { formatHex } from './hex';

const HUE_OFFSETS_DEGREES = {
    complementary: [0, 180],
    analogous: [-30, 0, 30],
    triadic: [0, 120, 240],
};

/** Returns the colours of a 'complementary', 'analogous' or 'triadic' set on the HSL wheel, `baseHex` included. */
export function createHarmony(baseHex, harmonyId) {
    const baseColor = convertToHsl(baseHex);
    // A grey has no hue.
    const baseHue = baseColor.h ?? 0;
    return HUE_OFFSETS_DEGREES[harmonyId].map(offset => formatHex({ ...baseColor, h: baseHue + offset }));
}

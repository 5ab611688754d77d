import { clampChroma, convertToOklch, createInterpolator, getWcagContrast } from './colorSpaces';
import { findMaximum } from './findMaximum';
import { formatHex } from './hex';

/** Returns the OKLab lightness of `hex`, from 0 (black) to 1 (white). */
export function getLightness(hex) {
    return convertToOklch(hex).l;
}

/** Returns the OKLCh chroma of `hex`, from 0 (grey) to about 0.32. */
export function getChroma(hex) {
    return convertToOklch(hex).c;
}

/** Returns the colour with the hue of `hex` at an OKLab `lightness`, with its chroma limited to `maxChroma` and to sRGB. */
export function setLightness(hex, lightness, maxChroma = Infinity) {
    const color = convertToOklch(hex);
    return formatHex(clampChroma({ ...color, l: lightness, c: Math.min(color.c, maxChroma) }, 'oklch'));
}

/** Returns a colour with the hue of `hex` for each `{ lightness, maxChroma }` in `tonesByName`, under the same name. */
export function createTonalColors(hex, tonesByName) {
    const entries = Object.entries(tonesByName).map(([name, tone]) => [
        name,
        setLightness(hex, tone.lightness, tone.maxChroma),
    ]);
    return Object.fromEntries(entries);
}

/** Mixes two colours in OKLab; `amount` 0 gives `firstHex` and 1 gives `secondHex`. */
export function mixColors(firstHex, secondHex, amount) {
    return formatHex(createInterpolator([firstHex, secondHex], 'oklab')(amount));
}

/** Returns the WCAG contrast ratio of two colours, from 1 to 21. */
export function getContrastRatio(firstHex, secondHex) {
    return getWcagContrast(firstHex, secondHex);
}

/** Returns the candidate with the highest contrast against `backgroundHex`. */
export function selectReadableColor(backgroundHex, candidateHexes) {
    return findMaximum(candidateHexes, hex => getContrastRatio(hex, backgroundHex));
}

/** Returns the colour with the highest chroma. */
export function findMostVividColor(hexes) {
    return findMaximum(hexes, getChroma);
}

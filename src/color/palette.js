import { findMedoids, getSquaredDistance, groupByNearest } from './clustering';
import { convertToDin99 } from './colorSpaces';
import { findMaximum } from './findMaximum';
import { convertBytesToRgb, formatHex } from './hex';
import { getLightness } from './tones';

const MIN_VISIBLE_ALPHA = 128;
// 4, 6 and 8 bits per channel. A finer histogram is built only when the coarser one has too few bins.
const BIN_MASKS = [0xf0f0f0, 0xfcfcfc, 0xffffff];
const MIN_BINS_PER_COLOR = 3;

// Distances and chroma are in DIN99o units, which approximate CIEDE2000 once lightness is scaled by this factor.
const LIGHTNESS_SCALE = 0.85;
// A pixel of this chroma counts twice, because viewers notice vivid areas more than their size predicts.
const DOUBLE_WEIGHT_CHROMA = 14;
const MIN_VIVID_CHROMA = 28;
const ACCENT_SEPARATION = 20;
const ACCENT_RADIUS = 10;
const MIN_ACCENT_PIXEL_SHARE = 0.003;
// A subject that holds most of a photo's vivid pixels stands out at a much smaller size.
const MIN_SOLE_ACCENT_PIXEL_SHARE = 0.0002;

function countPixels(points) {
    return points.reduce((pixelCount, point) => pixelCount + point.pixelCount, 0);
}

function isWithinDistance(first, second, distance) {
    return getSquaredDistance(first, second) < distance ** 2;
}

function buildHistogram(rgbaPixels, binMask) {
    const bins = new Map();
    for (let offset = 0; offset < rgbaPixels.length; offset += 4) {
        if (rgbaPixels[offset + 3] < MIN_VISIBLE_ALPHA) {
            continue;
        }
        const red = rgbaPixels[offset];
        const green = rgbaPixels[offset + 1];
        const blue = rgbaPixels[offset + 2];
        const key = ((red << 16) | (green << 8) | blue) & binMask;
        const bin = bins.get(key);
        if (bin) {
            bin.redSum += red;
            bin.greenSum += green;
            bin.blueSum += blue;
            bin.pixelCount++;
        } else {
            bins.set(key, { redSum: red, greenSum: green, blueSum: blue, pixelCount: 1 });
        }
    }
    return [...bins.values()];
}

function convertBinToPoint({ redSum, greenSum, blueSum, pixelCount }) {
    const rgbColor = convertBytesToRgb(redSum / pixelCount, greenSum / pixelCount, blueSum / pixelCount);
    const { l, a, b } = convertToDin99(rgbColor);
    const chroma = Math.hypot(a, b);
    const weight = pixelCount * (1 + (chroma / DOUBLE_WEIGHT_CHROMA) ** 2);
    return { l: l * LIGHTNESS_SCALE, a, b, weight, chroma, pixelCount, rgbColor };
}

function collectPoints(rgbaPixels, colorCount) {
    let bins;
    for (const binMask of BIN_MASKS) {
        bins = buildHistogram(rgbaPixels, binMask);
        if (bins.length >= colorCount * MIN_BINS_PER_COLOR) {
            break;
        }
    }
    return bins.map(convertBinToPoint);
}

// Returns the points of a vivid subject that was too small to get a cluster, or an empty array.
function findAccentPoints(points, medoids) {
    const vividPoints = points.filter(point => point.chroma >= MIN_VIVID_CHROMA);
    const outliers = vividPoints.filter(
        point => !medoids.some(medoid => isWithinDistance(point, medoid, ACCENT_SEPARATION)),
    );
    const heaviestOutlier = findMaximum(outliers, point => point.weight);
    const accentPoints = outliers.filter(point => isWithinDistance(point, heaviestOutlier, ACCENT_RADIUS));

    const accentPixelCount = countPixels(accentPoints);
    const isSoleAccent = accentPixelCount > countPixels(vividPoints) / 2;
    const minPixelShare = isSoleAccent ? MIN_SOLE_ACCENT_PIXEL_SHARE : MIN_ACCENT_PIXEL_SHARE;
    return accentPixelCount >= countPixels(points) * minPixelShare ? accentPoints : [];
}

function selectPalettePoints(points, colorCount) {
    const medoids = findMedoids(points, colorCount);
    const accentPoints = findAccentPoints(points, medoids);
    if (accentPoints.length === 0 || colorCount === 1) {
        return medoids;
    }
    const otherPoints = points.filter(point => !accentPoints.includes(point));
    return [...findMedoids(otherPoints, colorCount - 1), ...findMedoids(accentPoints, 1)];
}

/** Returns up to `colorCount` colours of the visible pixels as `[{ hex, weight }]`, heaviest first; weights sum to 1. */
export function extractPalette(rgbaPixels, colorCount) {
    const points = collectPoints(rgbaPixels, colorCount);
    const palettePoints = selectPalettePoints(points, colorCount);
    const clusters = groupByNearest(points, palettePoints);
    const totalPixelCount = countPixels(points);
    return palettePoints
        .map((point, index) => ({ hex: formatHex(point.rgbColor), weight: countPixels(clusters[index]) / totalPixelCount }))
        .sort((first, second) => second.weight - first.weight);
}

/** Returns the hex values of `palette` from darkest to lightest. A transparent photo has none and shows as white. */
export function sortPaletteByLightness(palette) {
    const hexes = palette.length > 0 ? palette.map(color => color.hex) : ['#FFFFFF'];
    return hexes.sort((first, second) => getLightness(first) - getLightness(second));
}

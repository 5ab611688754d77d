import { convertRgbToOklab } from 'culori/fn';

import { clusterPoints, computeCentroid, findNearestIndex, groupByNearest } from './clustering';
import { convertBytesToRgb, formatHex } from './hex';

const MIN_VISIBLE_ALPHA = 128;
// 4, 6 and 8 bits per channel. A finer histogram is built only when the coarser one has too few bins.
const BIN_MASKS = [0xf0f0f0, 0xfcfcfc, 0xffffff];
const MIN_BINS_PER_COLOR = 4;
// Unscaled OKLab underweights hue and chroma, so clusters would differ in lightness alone.
const CHROMA_SCALE = 2;
// Extra clustering weight per unit of scaled chroma: viewers notice vivid areas more than their size predicts.
const CHROMA_SALIENCE = 6;

function sumBy(items, getValue) {
    return items.reduce((sum, item) => sum + getValue(item), 0);
}

function countPixels(points) {
    return sumBy(points, point => point.pixelCount);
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
    const oklabColor = convertRgbToOklab(rgbColor);
    const a = oklabColor.a * CHROMA_SCALE;
    const b = oklabColor.b * CHROMA_SCALE;
    const chroma = Math.hypot(a, b);
    return { l: oklabColor.l, a, b, chroma, weight: pixelCount * (1 + CHROMA_SALIENCE * chroma), pixelCount, rgbColor };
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

// A centroid can be a mixture that is nowhere in the photo, so the member nearest to it represents the cluster.
function selectRepresentative(cluster) {
    return cluster[findNearestIndex(computeCentroid(cluster), cluster)];
}

/** Returns up to `colorCount` colours of the visible pixels as `[{ hex, weight }]`, heaviest first; weights sum to 1. */
export function extractPalette(rgbaPixels, colorCount) {
    const points = collectPoints(rgbaPixels, colorCount);
    if (points.length === 0) {
        return [];
    }
    const colors = clusterPoints(points, colorCount).map(selectRepresentative);
    const totalPixelCount = countPixels(points);
    return groupByNearest(points, colors)
        .map((cluster, index) => ({
            hex: formatHex(colors[index].rgbColor),
            weight: countPixels(cluster) / totalPixelCount,
        }))
        .sort((first, second) => second.weight - first.weight);
}

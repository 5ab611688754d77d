// Every function takes pixels as `{ data, width, height }`, with RGBA values in 0..255.
const CHANNEL_COUNT = 4;

function getMean(values) {
    return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns `[red, green, blue, alpha]` of the pixel that contains the point. */
export function getPixel({ data, width }, x, y) {
    const offset = (Math.floor(y) * width + Math.floor(x)) * CHANNEL_COUNT;
    return [data[offset], data[offset + 1], data[offset + 2], data[offset + 3]];
}

/** Returns every pixel as `[red, green, blue, alpha]`, row by row. */
export function listPixels(pixels) {
    return Array.from({ length: pixels.width * pixels.height }, (_, index) => getPixel(pixels, index, 0));
}

/** Returns the pixels inside `rect`, which is rounded to whole pixels. */
export function cropPixels(pixels, rect) {
    const [x, y, width, height] = [rect.x, rect.y, rect.width, rect.height].map(Math.round);
    const data = new Uint8Array(width * height * CHANNEL_COUNT);
    for (let row = 0; row < height; row++) {
        const offset = ((y + row) * pixels.width + x) * CHANNEL_COUNT;
        data.set(pixels.data.subarray(offset, offset + width * CHANNEL_COUNT), row * width * CHANNEL_COUNT);
    }
    return { data, width, height };
}

/** Returns the mean `[red, green, blue, alpha]`. */
export function getMeanColor(pixels) {
    const colors = listPixels(pixels);
    return Array.from({ length: CHANNEL_COUNT }, (_, channel) => getMean(colors.map(color => color[channel])));
}

/** Returns the mean absolute difference per channel between two images of one size. */
export function getMeanDifference(first, second) {
    if (first.width !== second.width || first.height !== second.height) {
        throw new Error(`sizes differ: ${first.width} × ${first.height} and ${second.width} × ${second.height}`);
    }
    return getMean(first.data.map((value, offset) => Math.abs(value - second.data[offset])));
}

/** Returns the luma of every pixel, row by row. */
export function listLumas(pixels) {
    return listPixels(pixels).map(([red, green, blue]) => 0.299 * red + 0.587 * green + 0.114 * blue);
}

/** Returns the mean luma. */
export function getMeanLuma(pixels) {
    return getMean(listLumas(pixels));
}

/** Returns the standard deviation of the luma, which is 0 for a flat colour and grows with texture. */
export function getLumaDeviation(pixels) {
    const meanLuma = getMeanLuma(pixels);
    return Math.sqrt(getMean(listLumas(pixels).map(luma => (luma - meanLuma) ** 2)));
}

/** Returns the bounding rectangle of the pixels for which `isMatch(color)` holds, or null when there is none. */
export function findPixelBounds(pixels, isMatch) {
    const indices = listPixels(pixels).flatMap((color, index) => (isMatch(color) ? [index] : []));
    if (indices.length === 0) {
        return null;
    }
    const columns = [...new Set(indices.map(index => index % pixels.width))];
    const [left, right] = [Math.min(...columns), Math.max(...columns)];
    const [top, bottom] = [indices[0], indices.at(-1)].map(index => Math.floor(index / pixels.width));
    return { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}

const BIN_COUNT = 64;
const LEVELS_PER_BIN = 256 / BIN_COUNT;

/** Returns Rec. 601 luma, as the shader's getLuma does, so that the histogram and the curve share an axis. */
export function getLuma(red, green, blue) {
    return 0.299 * red + 0.587 * green + 0.114 * blue;
}

/** Returns the luma histogram of RGBA pixels from black to white, as heights from 0 to 1. */
export function computeHistogram(rgbaPixels) {
    const weights = Array(BIN_COUNT).fill(0);
    for (let offset = 0; offset < rgbaPixels.length; offset += 4) {
        const luma = getLuma(rgbaPixels[offset], rgbaPixels[offset + 1], rgbaPixels[offset + 2]);
        weights[Math.floor(Math.round(luma) / LEVELS_PER_BIN)] += rgbaPixels[offset + 3];
    }
    const maxWeight = Math.max(1, ...weights);
    // The square root keeps a large flat background from flattening every other tone.
    return weights.map(weight => Math.sqrt(weight / maxWeight));
}

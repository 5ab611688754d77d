const BIN_COUNT = 64;
const LEVELS_PER_BIN = 256 / BIN_COUNT;

/** Returns the luma histogram of RGBA pixels from black to white, as heights from 0 to 1. */
export function computeHistogram(rgbaPixels) {
    const weights = Array(BIN_COUNT).fill(0);
    for (let offset = 0; offset < rgbaPixels.length; offset += 4) {
        // The Rec. 601 weights of the shader's getLuma, so that the histogram and the curve share an axis.
        const luma = 0.299 * rgbaPixels[offset] + 0.587 * rgbaPixels[offset + 1] + 0.114 * rgbaPixels[offset + 2];
        weights[Math.floor(Math.round(luma) / LEVELS_PER_BIN)] += rgbaPixels[offset + 3];
    }
    const maxWeight = Math.max(1, ...weights);
    // The square root keeps a large flat background from flattening every other tone.
    return weights.map(weight => Math.sqrt(weight / maxWeight));
}

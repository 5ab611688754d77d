import { quantize } from 'gifenc';

// A colour is an opaque RGBA pixel read as one little-endian integer.

const MAX_COLOR_COUNT = 255;
const CHANNEL_LEVEL_COUNT = 256;

// The palette is sorted by green, so the search stops in each direction once green alone is further than the best match.
function findNearestIndex(entries, startIndex, [red, green, blue]) {
    let nearestIndex = startIndex;
    let nearestDistance = Infinity;
    for (const step of [1, -1]) {
        for (let index = startIndex; index >= 0 && index < entries.length; index += step) {
            const entry = entries[index];
            const deltaGreen = entry[1] - green;
            if (deltaGreen * deltaGreen > nearestDistance) {
                break;
            }
            const deltaRed = entry[0] - red;
            const deltaBlue = entry[2] - blue;
            const distance = deltaRed * deltaRed + deltaGreen * deltaGreen + deltaBlue * deltaBlue;
            if (distance < nearestDistance) {
                nearestIndex = index;
                nearestDistance = distance;
            }
        }
    }
    return nearestIndex;
}

/** Quantises `sampleColors`. Returns the `entries` as `[red, green, blue]`, and `findIndex(color)` for the nearest one. */
export function createGifPalette(sampleColors) {
    const entries = quantize(new Uint8Array(sampleColors.buffer), MAX_COLOR_COUNT).sort(
        (first, second) => first[1] - second[1],
    );
    const startIndicesByGreen = new Uint8Array(CHANNEL_LEVEL_COUNT);
    entries.forEach(([, green], index) => startIndicesByGreen.fill(index, green));

    function findIndex(color) {
        const channels = [color & 0xff, (color >> 8) & 0xff, (color >> 16) & 0xff];
        return findNearestIndex(entries, startIndicesByGreen[channels[1]], channels);
    }

    return { entries, findIndex };
}

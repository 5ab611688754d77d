import { GIFEncoder } from 'gifenc';

import { createGifPalette } from './gifPalette';

const TRANSPARENT_INDEX = 0;
const TRANSPARENT_ENTRY = [0, 0, 0];
// The quantiser's time grows with the square of the number of distinct colours that it is given.
const PALETTE_SAMPLE_COUNT = 2048;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const RGB565_COLOR_COUNT = 2 ** 16;
const DISPOSAL_KEEP_FRAME = 1;

// Golden-ratio steps cover the frame evenly and never align with its rows or with the dither pattern.
function sampleChangedColors(colors, previousColors) {
    // An odd step visits every offset below a power of two. Those past the frame's end count as unchanged.
    const offsetCount = 2 ** Math.ceil(Math.log2(colors.length));
    const step = Math.round(offsetCount / GOLDEN_RATIO) | 1;
    // The first pixel is always included, because the quantiser needs one colour even for an unchanged frame.
    const sample = [colors[0]];
    for (let offset = step; offset !== 0 && sample.length < PALETTE_SAMPLE_COUNT; offset = (offset + step) % offsetCount) {
        if (colors[offset] !== previousColors[offset]) {
            sample.push(colors[offset]);
        }
    }
    return Int32Array.from(sample);
}

// Unchanged pixels stay transparent, so they cannot flicker and the whole palette serves the pixels that changed.
// This is one pass with a typed lookup table, which without a JIT is much faster than gifenc's applyPalette.
function indexFrame(colors, previousColors) {
    const { entries, findIndex } = createGifPalette(sampleChangedColors(colors, previousColors));
    const indicesByRgb565 = new Uint8Array(RGB565_COLOR_COUNT);
    const pixelCount = colors.length;
    const indices = new Uint8Array(pixelCount);
    for (let offset = 0; offset < pixelCount; offset++) {
        const color = colors[offset];
        if (color !== previousColors[offset]) {
            const rgb565 = ((color << 8) & 0xf800) | ((color >> 5) & 0x07e0) | ((color >> 19) & 0x001f);
            indices[offset] = indicesByRgb565[rgb565] ||= findIndex(color) + 1;
        }
    }
    return { indices, palette: [TRANSPARENT_ENTRY, ...entries] };
}

/** Creates a writer of a looping GIF. Each frame is `{ data, width, height }` in opaque RGBA, and all are of one size. */
export function createGifWriter() {
    const encoder = GIFEncoder();
    let previousColors = null;

    function writeFrame({ data, width, height }, delayMs) {
        const colors = new Int32Array(data.buffer);
        const { indices, palette } = indexFrame(colors, previousColors ?? new Int32Array(colors.length));
        encoder.writeFrame(indices, width, height, {
            palette,
            delay: delayMs,
            transparent: previousColors !== null,
            transparentIndex: TRANSPARENT_INDEX,
            dispose: DISPOSAL_KEEP_FRAME,
        });
        previousColors = colors;
    }

    function finishFile() {
        encoder.finish();
        return encoder.bytes();
    }

    return { writeFrame, finishFile };
}

import { applyPalette, GIFEncoder, quantize } from 'gifenc';

import { getImageSize, readImagePixels } from './images';
import { renderShaderImage } from './passes';
import { createImageShader, createShader } from './shaders';

const TRANSPARENT_INDEX = 0;
const TRANSPARENT_ENTRY = [0, 0, 0];
const MAX_COLOR_COUNT = 255;
// The quantiser's time grows with the square of the number of distinct colours that it is given.
const PALETTE_SAMPLE_COUNT = 2048;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const DISPOSAL_KEEP_FRAME = 1;

// Unlike error diffusion, an ordered dither runs on the GPU and leaves still areas identical from frame to frame.
const DITHER_SKSL = `
uniform shader frame;

const float AMPLITUDE = 12.0 / 255.0;

float getBayerThreshold(float2 position) {
    float2 cell = mod(floor(position), 2.0);
    return fract(0.5 * cell.x + 0.75 * cell.y);
}

half4 main(float2 position) {
    float threshold = getBayerThreshold(position) + getBayerThreshold(position / 2.0) / 4.0 + 1.0 / 32.0;
    return half4(saturate(frame.eval(position).rgb + (threshold - 0.5) * AMPLITUDE), 1.0);
}
`;

function readDitheredColors(image) {
    const ditheredImage = renderShaderImage(getImageSize(image), createShader(DITHER_SKSL, {}, [createImageShader(image)]));
    return new Uint32Array(readImagePixels(ditheredImage).data.buffer);
}

function findChangedPixels(colors, previousColors) {
    const offsets = new Uint32Array(colors.length);
    const changedColors = new Uint32Array(colors.length);
    let changedCount = 0;
    for (let offset = 0; offset < colors.length; offset++) {
        if (colors[offset] !== previousColors[offset]) {
            offsets[changedCount] = offset;
            changedColors[changedCount++] = colors[offset];
        }
    }
    return { offsets, changedColors: changedColors.slice(0, changedCount) };
}

function createPalette(colors) {
    // Golden-ratio steps cover the frame evenly and never align with its rows or with the dither pattern.
    const sample = Uint32Array.from(
        { length: PALETTE_SAMPLE_COUNT },
        (_, index) => colors[Math.floor(((index * GOLDEN_RATIO) % 1) * colors.length)],
    );
    return quantize(new Uint8Array(sample.buffer), MAX_COLOR_COUNT);
}

// Unchanged pixels stay transparent, so they cannot flicker and the whole palette serves the pixels that changed.
function indexFrame(colors, previousColors) {
    const { offsets, changedColors } = findChangedPixels(colors, previousColors);
    const palette = createPalette(changedColors);
    const changedIndices = applyPalette(new Uint8Array(changedColors.buffer), palette);

    const indices = new Uint8Array(colors.length);
    for (let changeIndex = 0; changeIndex < changedIndices.length; changeIndex++) {
        indices[offsets[changeIndex]] = changedIndices[changeIndex] + 1;
    }
    return { indices, palette: [TRANSPARENT_ENTRY, ...palette] };
}

/** Creates an encoder of a looping, dithered GIF. Its frames must be opaque and of one size. */
export function createGifEncoder() {
    const encoder = GIFEncoder();
    let previousColors = null;

    function addFrame(image, delayMs) {
        const colors = readDitheredColors(image);
        const { indices, palette } = indexFrame(colors, previousColors ?? new Uint32Array(colors.length));
        encoder.writeFrame(indices, image.width(), image.height(), {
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

    return { addFrame, finishFile };
}

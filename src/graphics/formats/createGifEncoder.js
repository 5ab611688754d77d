import { getImageSize, readImagePixels } from '../images';
import { renderShaderImage } from '../passes';
import { createPixelShader, createShader } from '../shaders';
import { createGifWriter } from './createGifWriter';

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

function readDitheredPixels(image) {
    const shader = createShader(DITHER_SKSL, {}, [createPixelShader(image)]);
    return readImagePixels(renderShaderImage(getImageSize(image), shader));
}

/** Creates an encoder of a looping, dithered GIF. Its frames must be opaque and of one size. */
export function createGifEncoder() {
    const { writeFrame, finishFile } = createGifWriter();
    return { addFrame: (image, delayMs) => writeFrame(readDitheredPixels(image), delayMs), finishFile };
}

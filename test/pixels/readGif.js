import { GifReader } from 'omggif';

const MS_PER_DELAY_UNIT = 10;

/** Decodes a GIF with omggif. Each frame is `{ data, width, height, delayMs }` as a viewer shows it; `loopCount` 0 is endless. */
export function readGif(bytes) {
    const reader = new GifReader(bytes);
    const { width, height } = reader;
    const composedData = new Uint8Array(width * height * 4);
    const frames = Array.from({ length: reader.numFrames() }, (_, frameIndex) => {
        reader.decodeAndBlitFrameRGBA(frameIndex, composedData);
        return {
            data: composedData.slice(),
            width,
            height,
            delayMs: reader.frameInfo(frameIndex).delay * MS_PER_DELAY_UNIT,
        };
    });
    return { width, height, loopCount: reader.loopCount(), frames };
}

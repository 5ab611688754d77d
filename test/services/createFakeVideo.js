import { View } from 'react-native';

// A red PNG of 1 × 1 px.
const FRAME_BASE64 = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVQI12P4z8DwHwAFAAH/cpxSZwAAAABJRU5ErkJggg==';

/** Creates a video service without a codec. It records `readRanges` and `extractedTimes`. */
export function createFakeVideo(fileSystem) {
    const frameBytes = new Uint8Array(Buffer.from(FRAME_BASE64, 'base64'));
    const readRanges = [];
    const extractedTimes = [];

    return {
        async readRange(uri, start, end) {
            readRanges.push({ start, end });
            return (await fileSystem.readFile(uri)).slice(start, end);
        },
        async extractFrame(uri, time) {
            extractedTimes.push(time);
            return frameBytes;
        },
        createThumbnails: async (uri, times) => times.map(() => fileSystem.addFile(frameBytes)),
        deleteThumbnails: async thumbnailUris => thumbnailUris.forEach(fileSystem.deleteFile),
        VideoPlayer: props => <View testID="video-player" {...props} />,

        readRanges,
        extractedTimes,
    };
}

import { View } from 'react-native';

import { AppError } from '~/errors/AppError';

// A red PNG of 1 × 1 px.
const FRAME_BASE64 = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVQI12P4z8DwHwAFAAH/cpxSZwAAAABJRU5ErkJggg==';

/**
 * Creates a video service without a codec. It records `readRanges` and `extractedTimes`, and re-encoding returns the bytes
 * given to `queueReencodedVideo`, or fails without them.
 */
export function createFakeVideo(fileSystem) {
    const frameBytes = new Uint8Array(Buffer.from(FRAME_BASE64, 'base64'));
    const readRanges = [];
    const extractedTimes = [];
    const reencodedVideos = [];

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
        async reencodeVideo() {
            const bytes = await reencodedVideos.shift();
            if (!bytes) {
                throw new AppError('video-unreadable', 'no re-encoded video is queued');
            }
            return { uri: fileSystem.addFile(bytes), sizeBytes: bytes.length, isTemporary: true };
        },
        VideoPlayer: props => <View testID="video-player" {...props} />,

        readRanges,
        extractedTimes,
        queueReencodedVideo: bytesOrPromise => reencodedVideos.push(bytesOrPromise),
    };
}

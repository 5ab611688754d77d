import { convertUriToPath, readByteRange } from './files/fileSystem';
import { createThumbnails, deleteThumbnails, extractFrame } from './video/frames';
import VideoPlayer from './video/VideoPlayer';

/** Creates the service that reads, decodes and plays video files. */
export function createVideo() {
    return {
        readRange: (uri, start, end) => readByteRange(convertUriToPath(uri), start, end),
        extractFrame,
        createThumbnails,
        deleteThumbnails,
        VideoPlayer,
    };
}

import { CanvasSink } from 'mediabunny';

import { runWithInput } from '~/media/video/runWithInput';
import { getSeekTime } from '~/services/video/getSeekTime';
import VideoPlayer from '~/services/video/VideoPlayer';

import { browserFileSystem, readBlob } from './browserFiles';

async function fetchBlob(uri) {
    return (await fetch(uri)).blob();
}

async function readRange(uri, start, end) {
    return readBlob((await fetchBlob(uri)).slice(start, end));
}

async function runWithVideo(uri, task) {
    return runWithInput({ readRange }, { uri, sizeBytes: (await fetchBlob(uri)).size }, task);
}

function extractFrame(uri, time) {
    return runWithVideo(uri, async input => {
        const { canvas } = await new CanvasSink(await input.getPrimaryVideoTrack()).getCanvas(getSeekTime(time));
        return readBlob(await new Promise(resolve => canvas.toBlob(resolve, 'image/jpeg')));
    });
}

async function createThumbnails(uri, times) {
    const frames = await Promise.all(times.map(time => extractFrame(uri, time)));
    return frames.map(browserFileSystem.addFile);
}

/** Creates a video service on WebCodecs. The player is the app's own, on expo-video's web implementation. */
export function createBrowserVideo() {
    return {
        readRange,
        extractFrame,
        createThumbnails,
        deleteThumbnails: async thumbnailUris => thumbnailUris.forEach(browserFileSystem.deleteFile),
        VideoPlayer,
    };
}

import { assertNotAborted } from '~/errors/assertNotAborted';
import { logError } from '~/global/logger';

import { inspectVideo } from './inspectVideo';

const THUMBNAIL_COUNT = 8;

function listThumbnailTimes({ duration }) {
    return Array.from({ length: THUMBNAIL_COUNT }, (_, index) => ((index + 0.5) * duration) / THUMBNAIL_COUNT);
}

/**
 * Returns the result of `inspectVideo` for a picked asset, with the filmstrip's `thumbnailUris`. Pass the result to
 * `closeVideo`; a failure leaves no file.
 */
export async function openVideo(services, asset, { signal } = {}) {
    let video = { asset };
    try {
        video = await inspectVideo(services.video, asset);
        assertNotAborted(signal);
        video.thumbnailUris = await services.video.createThumbnails(video.asset.uri, listThumbnailTimes(video.timeline));
        assertNotAborted(signal);
        return video;
    } catch (error) {
        await closeVideo(services, video);
        throw error;
    }
}

/** Deletes the temporary files of a video. It never rejects, because the next launch deletes what is left. */
export async function closeVideo(services, { asset, thumbnailUris = [] }) {
    const deletions = [services.mediaPicker.releaseAsset(asset), services.video.deleteThumbnails(thumbnailUris)];
    await Promise.all(deletions).catch(error => logError('closeVideo', error));
}

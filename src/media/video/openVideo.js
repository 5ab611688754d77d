import { AppError } from '~/errors/AppError';
import { assertNotAborted } from '~/errors/assertNotAborted';
import { logError } from '~/global/logger';

import { inspectVideo } from './inspectVideo';
import { hasSparseStartTimes } from './timeline';

const THUMBNAIL_COUNT = 8;

async function reencodeVideo(services, original, taskOptions) {
    const asset = await services.video.reencodeVideo(original.asset.uri, taskOptions);
    try {
        const video = await inspectVideo(services.video, asset);
        if (!video.isTrimmable) {
            throw new AppError('video-unreadable', 'the re-encoded video is not trimmable');
        }
        return video;
    } catch (error) {
        await closeVideo(services, { asset });
        throw error;
    }
}

async function prepareForTrimming(services, original, taskOptions) {
    if (original.isTrimmable && !hasSparseStartTimes(original.timeline)) {
        return original;
    }
    try {
        const video = await reencodeVideo(services, original, taskOptions);
        await closeVideo(services, original);
        return video;
    } catch (error) {
        if (!original.isTrimmable || error.code === 'cancelled') {
            throw error;
        }
        // The original can still be trimmed, with fewer start times.
        logError('reencodeVideo', error);
        return original;
    }
}

function listThumbnailTimes({ duration }) {
    return Array.from({ length: THUMBNAIL_COUNT }, (_, index) => ((index + 0.5) * duration) / THUMBNAIL_COUNT);
}

/**
 * Returns the result of `inspectVideo` for a picked asset, with the filmstrip's `thumbnailUris`. A video that cannot be
 * trimmed freely is re-encoded first, which `onProgress` reports. Pass the result to `closeVideo`; a failure leaves no file.
 */
export async function openVideo(services, asset, { onProgress, signal } = {}) {
    let video = { asset };
    try {
        video = await inspectVideo(services.video, asset);
        video = await prepareForTrimming(services, video, { onProgress, signal });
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

import { Platform } from 'react-native';
import { createVideoPlayer } from 'expo-video';
import { createThumbnail } from 'react-native-create-thumbnail';

import { AppError } from '~/errors/AppError';
import { runWithTimeout } from '~/errors/runWithTimeout';
import { MAX_PHOTO_EDGE_PX } from '~/graphics/outputFormats';

import { classifyWriteError, convertPathToUri, convertUriToPath, deletePath } from '../files/fileSystem';
import { encodeImage, renderUprightImage, saveImage } from '../nativeImages';
import { getSeekTime } from './getSeekTime';

const LOAD_TIMEOUT_MS = 15_000;
const THUMBNAIL_EDGE_PX = 320;

function loadSource(player, uri) {
    return new Promise((resolve, reject) => {
        player.addListener('sourceLoad', resolve);
        player.addListener('statusChange', ({ error }) => error && reject(error));
        player.replaceAsync(uri).catch(reject);
    });
}

async function decodeFrame(uri, time) {
    const player = createVideoPlayer(null);
    try {
        // iOS returns no thumbnail until the player has its item, which is later than replaceAsync resolves.
        await runWithTimeout(() => loadSource(player, uri), LOAD_TIMEOUT_MS);
        const [frame] = await player.generateThumbnailsAsync([getSeekTime(time)]);
        if (!frame) {
            throw new Error('generateThumbnailsAsync returned no image');
        }
        return frame;
    } catch (error) {
        throw new AppError('video-unreadable', `no frame at time ${time}: ${error.message}`, { cause: error });
    } finally {
        player.release();
    }
}

/** Returns the exact frame at `time` seconds as an upright JPEG. Rejects with 'video-unreadable' or 'disk-full'. */
export async function extractFrame(uri, time) {
    const frame = await decodeFrame(uri, time);
    return encodeImage(await renderUprightImage(frame, MAX_PHOTO_EDGE_PX).finally(() => frame.release()));
}

async function createThumbnailFile(uri, time) {
    // iOS takes and returns a path. Android takes and returns a file: URI.
    const thumbnail = await createThumbnail({
        url: Platform.OS === 'ios' ? convertUriToPath(uri) : uri,
        timeStamp: Math.round(time * 1000),
        maxWidth: THUMBNAIL_EDGE_PX,
        maxHeight: THUMBNAIL_EDGE_PX,
    });
    const path = convertUriToPath(thumbnail.path);
    // iOS ignores the size limit for a local video and writes the whole frame.
    try {
        return await saveImage(await renderUprightImage(convertPathToUri(path), THUMBNAIL_EDGE_PX));
    } finally {
        await deletePath(path);
    }
}

/** Deletes the files of `createThumbnails`. */
export async function deleteThumbnails(thumbnailUris) {
    await Promise.all(thumbnailUris.map(uri => deletePath(convertUriToPath(uri))));
}

/** Writes an image of a sync frame near each of `times`, in seconds, and returns their URIs. */
export async function createThumbnails(uri, times) {
    // On Android the thumbnail library crashes the app on a file that the system cannot open. expo-video rejects instead.
    (await decodeFrame(uri, times[0])).release();

    const thumbnailUris = [];
    try {
        for (const time of times) {
            thumbnailUris.push(await createThumbnailFile(uri, time));
        }
        return thumbnailUris;
    } catch (error) {
        await deleteThumbnails(thumbnailUris);
        throw await classifyWriteError(error);
    }
}

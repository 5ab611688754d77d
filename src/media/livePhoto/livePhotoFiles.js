import { MovOutputFormat, Mp4OutputFormat } from 'mediabunny';

import { createAppleExif, insertApp1Segments } from '~/media/jpeg/jpegMetadata';

import { trimVideo } from '../video/trimVideo';
import { createMotionPhoto } from './motionPhoto';
import { addLivePhotoMetadata } from './quickTimeMetadata';

async function createPairedFiles(services, { asset, jpegBytes, stillTime, ...trimOptions }) {
    const contentIdentifier = services.crypto.createUuid().toUpperCase();
    let moovOffset;
    const format = new MovOutputFormat({ fastStart: false, onMoov: (_, offset) => (moovOffset = offset) });
    const movieBytes = await trimVideo(services.video, asset, { ...trimOptions, format });
    return {
        photo: { bytes: insertApp1Segments(jpegBytes, [createAppleExif(contentIdentifier)]) },
        movie: { bytes: addLivePhotoMetadata(movieBytes, { moovOffset, contentIdentifier, stillTime }), extension: 'mov' },
    };
}

async function createMotionPhotoFiles(services, { asset, jpegBytes, stillTime, ...trimOptions }) {
    const movieBytes = await trimVideo(services.video, asset, { ...trimOptions, format: new Mp4OutputFormat() });
    return {
        // A gallery may ignore the video of a file whose name does not end in MP.
        photo: { bytes: createMotionPhoto(jpegBytes, movieBytes, stillTime), fileNameSuffix: '_MP' },
        movie: { bytes: movieBytes, extension: 'mp4' },
    };
}

const WRITERS_BY_FORMAT = { pairedMovie: createPairedFiles, motionPhoto: createMotionPhotoFiles };

/**
 * Returns `{ photo, movie }` in the photo library's `livePhotoFormat`. `request` is `{ asset, segment, jpegBytes,
 * stillTime, onProgress, signal }`, where `stillTime` is in seconds from the start of the segment.
 */
export function createLivePhotoFiles(services, request) {
    return WRITERS_BY_FORMAT[services.photoLibrary.livePhotoFormat](services, request);
}

import { releaseImportedImages } from '~/graphics/importedImages';
import { importPhoto } from '~/media/importPhoto';
import { closeVideo, openVideo } from '~/media/video/openVideo';

/** Runs `task(fileUri)` on a cache file that holds `bytes`. Its name ends in `extension`, whatever its content. */
export async function runWithFile({ cacheStore, crypto }, bytes, task, extension = 'jpg') {
    const fileName = `deviceCheck-${crypto.createUuid()}.${extension}`;
    await cacheStore.saveFile(fileName, bytes);
    try {
        return await task(cacheStore.getFileUri(fileName));
    } finally {
        await cacheStore.deleteFile(fileName);
    }
}

/** Imports `asset`, runs `task(photo)` on the photo's stored files and deletes them. */
export async function runWithPhoto(services, asset, task) {
    const photo = await importPhoto(services, asset);
    releaseImportedImages();
    try {
        return await task(photo);
    } finally {
        await Promise.all([photo.fileName, photo.previewFileName].map(services.cacheStore.deleteFile));
    }
}

/** Imports the file `bytes` through the phone's decoder, and runs `task(photo)`. */
export function runWithPhotoBytes(services, bytes, task) {
    return runWithFile(services, bytes, uri => runWithPhoto(services, { uri }, task));
}

/** Opens the video `asset`, runs `task(video)` and closes it. */
export async function runWithVideo(services, asset, task) {
    const video = await openVideo(services, asset);
    try {
        return await task(video);
    } finally {
        await closeVideo(services, video);
    }
}

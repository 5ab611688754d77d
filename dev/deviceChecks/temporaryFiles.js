import { importPhoto } from '~/media/importPhoto';

/** Runs `task(fileUri)` on a cache file that holds `bytes`. Its name ends in .jpg, whatever its content. */
export async function runWithFile({ cacheStore, crypto }, bytes, task) {
    const fileName = `deviceCheck-${crypto.createUuid()}.jpg`;
    await cacheStore.saveFile(fileName, bytes);
    try {
        return await task(cacheStore.getFileUri(fileName));
    } finally {
        await cacheStore.deleteFile(fileName);
    }
}

/** Imports `asset`, runs `task(photo)` and deletes the photo's files. */
export async function runWithPhoto(services, asset, task) {
    const photo = await importPhoto(services, asset);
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

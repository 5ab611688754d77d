/** Deletes `fileNames` from the media store or the cache store. */
export async function deleteFiles(fileStore, fileNames) {
    for (const fileName of fileNames) {
        await fileStore.deleteFile(fileName);
    }
}

/** Creates the incoming shares. `sharePhotos` takes `{ bytes, fileName }` objects, and replaces a share that is still pending. */
export function createFakeIncomingShares(fileSystem) {
    let pendingPhotos = [];

    function createAsset({ bytes, ...fields }) {
        const uri = fileSystem.addFile(bytes);
        return { id: uri, uri, ...fields };
    }

    return {
        takePhotos: async () => pendingPhotos.splice(0).map(createAsset),
        releasePhotos: async assets => assets.forEach(({ uri }) => fileSystem.deleteFile(uri)),

        sharePhotos(photos) {
            pendingPhotos = [...photos];
        },
    };
}

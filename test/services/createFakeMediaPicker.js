/** Creates a system picker that returns each queued result once. With an empty queue the user cancels. */
export function createFakeMediaPicker(fileSystem) {
    const photoResults = [];
    const videoResults = [];

    function createAsset({ bytes, ...fields }) {
        return { uri: fileSystem.addFile(bytes), sizeBytes: bytes.length, capturedOn: null, isTemporary: true, ...fields };
    }

    return {
        pickPhotos: async ({ maxCount }) => (photoResults.shift() ?? []).slice(0, maxCount).map(createAsset),
        pickVideo: async () => (videoResults.length > 0 ? createAsset(videoResults.shift()) : null),
        async releaseAsset(asset) {
            if (asset.isTemporary) {
                fileSystem.deleteFile(asset.uri);
            }
        },

        queuePhotos: photos => photoResults.push(photos),
        queueVideo: video => videoResults.push(video),
    };
}

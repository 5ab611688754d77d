/** Creates a share sheet that records `sharedFiles` and `sharedTexts`. */
export function createFakeSharing(fileSystem) {
    const sharedFiles = [];
    const sharedTexts = [];

    return {
        async shareFile(fileUri, mimeType) {
            sharedFiles.push({ fileUri, mimeType, bytes: await fileSystem.readFile(fileUri) });
        },
        async shareText(text) {
            sharedTexts.push(text);
        },

        sharedFiles,
        sharedTexts,
    };
}

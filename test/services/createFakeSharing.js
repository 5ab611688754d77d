/** Creates a share sheet that records `sharedFiles` and `sharedTexts`. */
export function createFakeSharing(fileSystem) {
    const sharedFiles = [];
    const sharedFileGroups = [];
    const sharedTexts = [];

    return {
        async shareFile(fileUri, mimeType) {
            sharedFiles.push({ fileUri, mimeType, bytes: await fileSystem.readFile(fileUri) });
        },
        async shareFiles(fileUris) {
            await Promise.all(fileUris.map(fileUri => fileSystem.readFile(fileUri)));
            sharedFileGroups.push(fileUris);
            return true;
        },
        async shareText(text) {
            sharedTexts.push(text);
        },

        sharedFiles,
        sharedFileGroups,
        sharedTexts,
    };
}

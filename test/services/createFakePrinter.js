/** Creates a printer whose PDF files hold their document's HTML. It records the bytes of `printedFiles`. */
export function createFakePrinter(cacheStore, fileSystem) {
    const printedFiles = [];

    return {
        getFontUrl: async fontFamily => `${fontFamily}.ttf`,
        async runWithPdf({ html, fileName }, task) {
            await cacheStore.saveFile(fileName, new TextEncoder().encode(html));
            try {
                return await task(cacheStore.getFileUri(fileName));
            } finally {
                await cacheStore.deleteFile(fileName);
            }
        },
        async printFile(fileUri) {
            printedFiles.push(await fileSystem.readFile(fileUri));
        },

        printedFiles,
    };
}

/** Creates a printer whose PDF files hold their document's HTML. It records the bytes of `printedFiles`. */
export function createFakePrinter(cacheStore, fileSystem) {
    const printedFiles = [];

    return {
        getFontUrl: async fontFamily => `${fontFamily}.ttf`,
        async createPdf({ html, fileName }) {
            await cacheStore.saveFile(fileName, new TextEncoder().encode(html));
            return cacheStore.getFileUri(fileName);
        },
        deletePdf: fileUri => cacheStore.deleteFile(fileUri.split('/').at(-1)),
        async printFile(fileUri) {
            printedFiles.push(await fileSystem.readFile(fileUri));
        },

        printedFiles,
    };
}

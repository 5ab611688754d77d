import { AppError } from '~/errors/AppError';

/** Creates a document viewer that records `openedFiles`. */
export function createFakeDocumentViewer(fileSystem) {
    const openedFiles = [];
    let hasViewer = true;

    return {
        async openFile(fileUri, mimeType) {
            if (!hasViewer) {
                throw new AppError('no-viewer', `no app opens mimeType ${mimeType}`);
            }
            openedFiles.push({ fileUri, mimeType, bytes: await fileSystem.readFile(fileUri) });
        },

        openedFiles,
        setHasViewer(value) {
            hasViewer = value;
        },
    };
}

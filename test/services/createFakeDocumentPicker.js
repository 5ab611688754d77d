import { AppError } from '~/errors/AppError';

/** Creates a document picker that returns each queued `{ fileName, bytes }` once. With an empty queue the user cancels. */
export function createFakeDocumentPicker() {
    const documents = [];

    return {
        async pickDocument({ maxSizeBytes }) {
            const document = documents.shift() ?? null;
            if (document?.bytes.length > maxSizeBytes) {
                throw new AppError('file-too-large', `size ${document.bytes.length} exceeds maxSizeBytes ${maxSizeBytes}`);
            }
            return document;
        },

        queueDocument: document => documents.push(document),
    };
}

import { getDocumentAsync } from 'expo-document-picker';

import { AppError } from '~/errors/AppError';

import { convertUriToPath, deletePath, getFileSize, readBytes } from './files/fileSystem';

async function selectDocument() {
    try {
        const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
        return canceled ? null : assets[0];
    } catch (error) {
        // The second tap of a double tap is rejected. The first has opened the picker.
        if (error.code === 'ERR_PICKING_IN_PROGRESS') {
            return null;
        }
        throw error;
    }
}

async function pickDocument({ maxSizeBytes }) {
    const document = await selectDocument();
    if (!document) {
        return null;
    }

    const copyPath = convertUriToPath(document.uri);
    try {
        // A document provider need not report a size, so the copy is measured.
        const sizeBytes = await getFileSize(copyPath);
        if (sizeBytes > maxSizeBytes) {
            throw new AppError('file-too-large', `sizeBytes ${sizeBytes} exceeds maxSizeBytes ${maxSizeBytes}`);
        }
        return { fileName: document.name, bytes: await readBytes(copyPath) };
    } finally {
        await deletePath(copyPath);
    }
}

/** Creates the document picker. `pickDocument` resolves with `{ fileName, bytes }`, or with null on cancel. */
export function createDocumentPicker() {
    return { pickDocument };
}

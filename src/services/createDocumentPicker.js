import { Platform } from 'react-native';
import { copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import { getDocumentAsync } from 'expo-document-picker';

import { AppError } from '~/errors/AppError';

import { PICKED_DIRECTORY } from './files/directories';
import { classifyWriteError, convertUriToPath, deletePath, getFileSize, readBytes } from './files/fileSystem';

const ANDROID_COPY_PATH = `${PICKED_DIRECTORY}/document`;

async function selectDocument() {
    try {
        // The library would copy a file of any size, on Android's main thread.
        const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: false });
        return canceled ? null : assets[0];
    } catch (error) {
        // The second tap of a double tap is rejected. The first has opened the picker.
        if (error.code === 'ERR_PICKING_IN_PROGRESS') {
            return null;
        }
        throw error;
    }
}

function assertSize(sizeBytes, maxSizeBytes) {
    if (sizeBytes > maxSizeBytes) {
        throw new AppError('file-too-large', `sizeBytes ${sizeBytes} exceeds maxSizeBytes ${maxSizeBytes}`);
    }
}

async function copyContentUri(uri) {
    try {
        await mkdir(PICKED_DIRECTORY);
        await copyFile(uri, ANDROID_COPY_PATH);
    } catch (error) {
        throw await classifyWriteError(error);
    }
}

async function pickDocument({ maxSizeBytes }) {
    const document = await selectDocument();
    if (!document) {
        return null;
    }

    // iOS returns a temporary copy. Android returns the user's own file, which can only be read as a stream.
    const isAndroid = Platform.OS === 'android';
    const copyPath = isAndroid ? ANDROID_COPY_PATH : convertUriToPath(document.uri);
    try {
        assertSize(document.size ?? 0, maxSizeBytes);
        if (isAndroid) {
            await copyContentUri(document.uri);
        }
        // A document provider need not report a size, so the copy is measured too.
        assertSize(await getFileSize(copyPath), maxSizeBytes);
        return { fileName: document.name, bytes: await readBytes(copyPath) };
    } finally {
        await deletePath(copyPath);
    }
}

/** Creates the document picker. `pickDocument` resolves with `{ fileName, bytes }`, or with null on cancel. */
export function createDocumentPicker() {
    return { pickDocument };
}

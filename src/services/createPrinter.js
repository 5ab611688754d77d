import { Platform } from 'react-native';
import { moveFile } from '@dr.pogodin/react-native-fs';
import { Asset } from 'expo-asset';
import { printAsync, printToFileAsync } from 'expo-print';
import { fromByteArray } from 'react-native-quick-base64';

import { FONT_ASSETS } from '~/global/fonts';
import { waitForForeground } from '~/global/subscribeToForeground';

import { PRINT_DIRECTORY } from './files/directories';
import { classifyWriteError, convertPathToUri, convertUriToPath, deletePath, readBytes } from './files/fileSystem';

// The web view that renders a document cannot read the app's files.
async function getFontUrl(fontFamily) {
    const { localUri } = await Asset.fromModule(FONT_ASSETS[fontFamily]).downloadAsync();
    return `data:font/ttf;base64,${fromByteArray(await readBytes(convertUriToPath(localUri)))}`;
}

async function writePdf({ html, width, height }, path) {
    try {
        // Without textZoom, Android applies the system's font scale.
        const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
        await moveFile(convertUriToPath(uri), path);
    } catch (error) {
        // Android leaves a partial file and does not report its name.
        throw await classifyWriteError(error).finally(() => deletePath(PRINT_DIRECTORY));
    }
}

async function runWithPdf(printDocument, task) {
    const path = `${PRINT_DIRECTORY}/${printDocument.fileName}`;
    await writePdf(printDocument, path);
    try {
        return await task(convertPathToUri(path));
    } finally {
        await deletePath(path);
    }
}

async function printFile(uri) {
    try {
        // Android resolves at once, and its print screen reads the file until the user leaves it.
        await Promise.all([Platform.OS === 'android' && waitForForeground(), printAsync({ uri })]);
    } catch (error) {
        // iOS rejects when the user closes the print sheet.
        if (error.code !== 'ERR_PRINT_INCOMPLETE') {
            throw error;
        }
    }
}

/**
 * Creates the print service. `runWithPdf({ html, width, height, fileName }, task)` renders a PDF, runs `task(fileUri)` and
 * deletes the file. `printFile` resolves when the system's print screen has closed, whether or not it printed.
 */
export function createPrinter() {
    return { getFontUrl, runWithPdf, printFile };
}

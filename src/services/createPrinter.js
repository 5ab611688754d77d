import { Platform } from 'react-native';
import { mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { Asset } from 'expo-asset';
import { printAsync, printToFileAsync } from 'expo-print';
import { fromByteArray } from 'react-native-quick-base64';
import { randomUUID } from 'react-native-quick-crypto';

import { FONT_ASSETS } from '~/global/fonts';
import { waitForForeground } from '~/global/subscribeToForeground';

import { PRINT_DIRECTORY } from './files/directories';
import { classifyWriteError, convertPathToUri, convertUriToPath, deletePath, readBytes } from './files/fileSystem';

// The web view that renders a document cannot read the app's files.
async function getFontUrl(fontFamily) {
    const { localUri } = await Asset.fromModule(FONT_ASSETS[fontFamily]).downloadAsync();
    return `data:font/ttf;base64,${fromByteArray(await readBytes(convertUriToPath(localUri)))}`;
}

async function createPdf({ html, width, height, fileName }) {
    // Two PDFs of one name can be in use at once.
    const directory = `${PRINT_DIRECTORY}/${randomUUID()}`;
    try {
        // Without textZoom, Android applies the system's font scale.
        const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
        await mkdir(directory);
        await moveFile(convertUriToPath(uri), `${directory}/${fileName}`);
    } catch (error) {
        // Android leaves a partial file and does not report its name.
        throw await classifyWriteError(error).finally(() => deletePath(PRINT_DIRECTORY));
    }
    return convertPathToUri(`${directory}/${fileName}`);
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
 * Creates the print service. `createPdf({ html, width, height, fileName })` resolves to the URI of a file that lasts until
 * `deletePdf` or the next launch. `printFile` resolves when the system's print screen has closed, whether or not it printed.
 */
export function createPrinter() {
    return { getFontUrl, createPdf, deletePdf: uri => deletePath(convertUriToPath(uri)), printFile };
}

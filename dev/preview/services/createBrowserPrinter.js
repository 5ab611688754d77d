import { Asset } from 'expo-asset';

import { FONT_ASSETS } from '~/global/fonts';

import { browserFileSystem, createNamedFileUri, downloadFile } from './browserFiles';

async function getFontUrl(fontFamily) {
    const bytes = await browserFileSystem.readFile(Asset.fromModule(FONT_ASSETS[fontFamily]).uri);
    return `data:font/ttf;base64,${bytes.toBase64()}`;
}

/** Creates the preview's printer. A page cannot render a PDF, so saving and printing download the document's HTML. */
export function createBrowserPrinter() {
    return {
        getFontUrl,
        createPdf: async ({ html, fileName }) => createNamedFileUri(new File([html], `${fileName}.html`)),
        deletePdf: async () => {},
        printFile: async fileUri => downloadFile(fileUri),
    };
}

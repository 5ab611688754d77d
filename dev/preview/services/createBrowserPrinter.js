import { Asset } from 'expo-asset';

import { FONT_ASSETS } from '~/global/fonts';

import { createNamedFileUri, downloadFile } from './browserFiles';

/** Creates the preview's printer. A page cannot render a PDF, so saving and printing download the document's HTML. */
export function createBrowserPrinter() {
    return {
        getFontUrl: async fontFamily => new URL(Asset.fromModule(FONT_ASSETS[fontFamily]).uri, location.href).href,
        runWithPdf: ({ html, fileName }, task) => task(createNamedFileUri(new File([html], `${fileName}.html`))),
        printFile: async fileUri => downloadFile(fileUri),
    };
}

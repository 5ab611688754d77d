import { errorCodes, viewDocument } from '@react-native-documents/viewer';

import { AppError } from '~/errors/AppError';

async function openFile(fileUri, mimeType) {
    try {
        await viewDocument({ uri: fileUri, mimeType });
    } catch (cause) {
        if (cause.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
            throw new AppError('no-viewer', `no app opens mimeType ${mimeType}`, { cause });
        }
        throw cause;
    }
}

/** Creates the service that opens a file in Quick Look on iOS, and in the app for its type on Android. */
export function createDocumentViewer() {
    return { openFile };
}

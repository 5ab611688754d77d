import { AppError } from '~/errors/AppError';

/** Resolves object URLs for the fakes that the preview shares with the tests. */
export const browserFileSystem = {
    addFile: bytes => URL.createObjectURL(new Blob([bytes])),
    async readFile(uri) {
        try {
            const response = await fetch(uri);
            return new Uint8Array(await response.arrayBuffer());
        } catch (error) {
            throw new AppError('file-missing', `uri ${uri} does not exist`, { cause: error });
        }
    },
    deleteFile: uri => URL.revokeObjectURL(uri),
};

/** Creates an object URL whose fragment is the file's name, which `downloadFile` reads back. */
export function createNamedFileUri(file) {
    return `${URL.createObjectURL(file)}#/${file.name}`;
}

/** Downloads a URI from `createNamedFileUri`. */
export function downloadFile(fileUri) {
    Object.assign(document.createElement('a'), { href: fileUri, download: fileUri.split('/').at(-1) }).click();
}

/** Opens the browser's file chooser and resolves with the selected files, or with none on cancel. */
export function selectFiles({ accept = '', isMultiple = false } = {}) {
    return new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple: isMultiple });
        input.addEventListener('change', () => resolve([...input.files]));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    });
}

/** Reads a File or Blob. */
export async function readBlob(blob) {
    return new Uint8Array(await blob.arrayBuffer());
}

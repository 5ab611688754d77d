import { AppError } from '~/errors/AppError';

/** Creates an in-memory media store. `files` maps a file name to `{ bytes, modifiedAt }`. */
export function createMemoryMediaStore(initialDirectoryUri = 'file:///container/media') {
    const files = new Map();
    let directoryUri = initialDirectoryUri;
    let isDiskFull = false;

    return {
        async saveFile(fileName, bytes) {
            if (isDiskFull) {
                throw new AppError('disk-full', `no space for fileName ${fileName}`);
            }
            files.set(fileName, { bytes: new Uint8Array(bytes), modifiedAt: Date.now() });
        },
        async readFile(fileName) {
            if (!files.has(fileName)) {
                throw new AppError('file-missing', `fileName ${fileName} does not exist`);
            }
            return new Uint8Array(files.get(fileName).bytes);
        },
        listFiles: async () =>
            [...files].map(([fileName, { bytes, modifiedAt }]) => ({ fileName, sizeBytes: bytes.length, modifiedAt })),
        async deleteFile(fileName) {
            files.delete(fileName);
        },
        hasFile: async fileName => files.has(fileName),
        getFileUri: fileName => `${directoryUri}/${fileName}`,

        files,
        setDirectoryUri(value) {
            directoryUri = value;
        },
        setDiskFull(value) {
            isDiskFull = value;
        },
    };
}

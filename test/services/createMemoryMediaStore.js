import { AppError } from '~/errors/AppError';

/** Creates an in-memory media store. `files` maps a file name to `{ bytes, modifiedAt }`, and `namedCopies` a URI to bytes. */
export function createMemoryMediaStore(initialDirectoryUri = 'file:///container/media') {
    const files = new Map();
    const namedCopies = new Map();
    let copyCount = 0;
    let directoryUri = initialDirectoryUri;
    let isDiskFull = false;

    function assertFreeSpace(fileName) {
        if (isDiskFull) {
            throw new AppError('disk-full', `no space for fileName ${fileName}`);
        }
    }

    async function readFile(fileName) {
        if (!files.has(fileName)) {
            throw new AppError('file-missing', `fileName ${fileName} does not exist`);
        }
        return new Uint8Array(files.get(fileName).bytes);
    }

    return {
        async saveFile(fileName, bytes) {
            assertFreeSpace(fileName);
            files.set(fileName, { bytes: new Uint8Array(bytes), modifiedAt: Date.now() });
        },
        readFile,
        listFiles: async () =>
            [...files].map(([fileName, { bytes, modifiedAt }]) => ({ fileName, sizeBytes: bytes.length, modifiedAt })),
        async deleteFile(fileName) {
            files.delete(fileName);
        },
        hasFile: async fileName => files.has(fileName),
        getFileUri: fileName => `${directoryUri}/${fileName}`,
        async createNamedCopy(fileName, copyName) {
            const bytes = await readFile(fileName);
            assertFreeSpace(fileName);
            copyCount += 1;
            const uri = `file:///named/${copyCount}/${encodeURIComponent(copyName)}`;
            namedCopies.set(uri, bytes);
            return uri;
        },
        async deleteNamedCopy(uri) {
            namedCopies.delete(uri);
        },

        files,
        namedCopies,
        setDirectoryUri(value) {
            directoryUri = value;
        },
        setDiskFull(value) {
            isDiskFull = value;
        },
    };
}

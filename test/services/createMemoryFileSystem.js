import { AppError } from '~/errors/AppError';

/** Resolves a URI to bytes for the other fakes. It covers the files in `stores` and those given to `addFile`. */
export function createMemoryFileSystem(stores) {
    const externalFiles = new Map();
    let addedFileCount = 0;

    function findStoredBytes(uri) {
        const fileName = uri.split('/').at(-1);
        return stores.find(store => store.getFileUri(fileName) === uri)?.files.get(fileName)?.bytes;
    }

    function findCopiedBytes(uri) {
        return stores.map(store => store.namedCopies.get(uri)).find(Boolean);
    }

    return {
        addFile(bytes) {
            addedFileCount += 1;
            const uri = `file:///external/${addedFileCount}`;
            externalFiles.set(uri, bytes);
            return uri;
        },
        async readFile(uri) {
            const bytes = externalFiles.get(uri) ?? findStoredBytes(uri) ?? findCopiedBytes(uri);
            if (!bytes) {
                throw new AppError('file-missing', `uri ${uri} does not exist`);
            }
            return bytes;
        },
        deleteFile: uri => externalFiles.delete(uri),

        externalFiles,
    };
}

import { createStore, del, set, values } from 'idb-keyval';

import { AppError } from '~/errors/AppError';

import { createNamedFileUri, readBlob } from './browserFiles';

/** Creates a media store on IndexedDB. File handles are loaded first, because `getFileUri` is synchronous. */
export async function createBrowserMediaStore(databaseName) {
    const database = createStore(databaseName, 'files');
    const entries = new Map();

    function addEntry(file) {
        entries.set(file.name, { file, uri: createNamedFileUri(file) });
    }

    function getFile(fileName) {
        if (!entries.has(fileName)) {
            throw new AppError('file-missing', `fileName ${fileName} does not exist`);
        }
        return entries.get(fileName).file;
    }

    (await values(database)).forEach(addEntry);

    return {
        async saveFile(fileName, bytes) {
            const file = new File([bytes], fileName);
            await set(fileName, file, database);
            addEntry(file);
        },
        readFile: async fileName => readBlob(getFile(fileName)),
        listFiles: async () =>
            [...entries].map(([fileName, { file }]) => ({ fileName, sizeBytes: file.size, modifiedAt: file.lastModified })),
        async deleteFile(fileName) {
            await del(fileName, database);
            entries.delete(fileName);
        },
        hasFile: async fileName => entries.has(fileName),
        getFileUri: fileName => entries.get(fileName)?.uri ?? `data:,missing/${fileName}`,
        createNamedCopy: async (fileName, copyName) => createNamedFileUri(new File([getFile(fileName)], copyName)),
        deleteNamedCopy: async uri => URL.revokeObjectURL(uri.split('#')[0]),
    };
}

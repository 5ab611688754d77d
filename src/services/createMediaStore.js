import { exists, mkdir, moveFile, readDir } from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'react-native-quick-crypto';

import { classifyWriteError, convertPathToUri, deletePath, readBytes, writeBytes } from './files/fileSystem';
import { createNamedCopy, deleteNamedCopy } from './files/namedCopies';

const FILE_NAME_PATTERN = /^[^/.][^/]*$/;

/** Creates a store of the files in `directory`. A file is visible under its name only once it is complete. */
export function createMediaStore(directory) {
    function getPath(fileName) {
        // unlink is recursive, so an empty name or '..' from a damaged record would delete every file.
        if (!FILE_NAME_PATTERN.test(fileName)) {
            throw new TypeError(`fileName ${JSON.stringify(fileName)} does not match ${FILE_NAME_PATTERN}`);
        }
        return `${directory}/${fileName}`;
    }

    async function saveFile(fileName, bytes) {
        const path = getPath(fileName);
        const partialPath = getPath(`${randomUUID()}.partial`);
        try {
            // The system can remove a cache directory at any time.
            await mkdir(directory);
            await writeBytes(partialPath, bytes);
            // moveFile fails on iOS when the target exists.
            await deletePath(path);
            await moveFile(partialPath, path);
        } catch (error) {
            const writeError = await classifyWriteError(error);
            await deletePath(partialPath);
            throw writeError;
        }
    }

    async function listFiles() {
        const entries = (await exists(directory)) ? await readDir(directory) : [];
        return entries
            .filter(entry => entry.isFile())
            .map(({ name, size, mtime }) => ({ fileName: name, sizeBytes: size, modifiedAt: mtime?.getTime() ?? 0 }));
    }

    return {
        saveFile,
        listFiles,
        readFile: async fileName => readBytes(getPath(fileName)),
        deleteFile: async fileName => deletePath(getPath(fileName)),
        hasFile: async fileName => exists(getPath(fileName)),
        getFileUri: fileName => convertPathToUri(`${directory}/${fileName}`),
        createNamedCopy: async (fileName, copyName) => createNamedCopy(getPath(fileName), copyName),
        deleteNamedCopy,
    };
}

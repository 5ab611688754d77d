import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';

import { logError } from '~/global/logger';

import { deletePath, getFileSize, writeBytes } from '../files/fileSystem';

// To remove a key, SQLite first writes its journal, and iOS a new manifest. This file holds the space for that. It is not
// in the cache directory, which the system empties when the disk fills.
const RESERVE_PATH = `${DocumentDirectoryPath}/reserved-space`;
const RESERVE_SIZE_BYTES = 3 * 1024 * 1024;

/** Creates the reserve file unless it exists. A failure is only logged. */
export async function reserveSpace() {
    if ((await getFileSize(RESERVE_PATH).catch(() => 0)) < RESERVE_SIZE_BYTES) {
        await writeBytes(RESERVE_PATH, new Uint8Array(RESERVE_SIZE_BYTES)).catch(error => logError('reserveSpace', error));
    }
}

/** Runs `task` while the reserved space is free. */
export async function runWithReservedSpace(task) {
    await deletePath(RESERVE_PATH);
    try {
        await task();
    } finally {
        await reserveSpace();
    }
}

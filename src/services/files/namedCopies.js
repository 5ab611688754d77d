import { copyFile, exists, mkdir } from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'react-native-quick-crypto';

import { AppError } from '~/errors/AppError';

import { NAMED_COPY_DIRECTORY } from './directories';
import { classifyWriteError, convertPathToUri, convertUriToPath, deletePath } from './fileSystem';

/** Copies the file at `path` to one called `copyName` and returns its URI. Rejects with 'file-missing' or 'disk-full'. */
export async function createNamedCopy(path, copyName) {
    if (!(await exists(path))) {
        throw new AppError('file-missing', 'the source of a named copy does not exist');
    }
    // A receiving app can read a copy after the share sheet has closed, so a later one must not take its path.
    const directory = `${NAMED_COPY_DIRECTORY}/${randomUUID()}`;
    try {
        await mkdir(directory);
        await copyFile(path, `${directory}/${copyName}`);
    } catch (error) {
        throw await classifyWriteError(error).finally(() => deletePath(directory));
    }
    return convertPathToUri(`${directory}/${copyName}`);
}

/** Deletes a file that createNamedCopy made, and ignores every other URI. The next launch deletes the remaining copies. */
export async function deleteNamedCopy(uri) {
    const path = convertUriToPath(uri);
    if (path.startsWith(`${NAMED_COPY_DIRECTORY}/`)) {
        await deletePath(path);
    }
}

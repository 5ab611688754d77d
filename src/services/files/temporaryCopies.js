import { mkdir, moveFile, readDir, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'react-native-quick-crypto';

import { PICKED_DIRECTORY, TEMPORARY_COPY_DIRECTORIES } from './directories';
import { convertPathToUri, convertUriToPath, deletePath } from './fileSystem';

const ANDROID_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

// On iOS /var links to /private/var, and the libraries differ in which of the two they report.
function normalizePath(path) {
    return path.replace(/^\/private\//, '/').replace(/\/$/, '');
}

/** Moves the picker's copy of a file to PICKED_DIRECTORY and returns its new URI. A user's original stays where it is. */
export async function movePickerCopy(uri) {
    const path = convertUriToPath(uri);
    if (!normalizePath(path).startsWith(`${normalizePath(TemporaryDirectoryPath)}/`)) {
        return uri;
    }
    const targetPath = `${PICKED_DIRECTORY}/${randomUUID()}-${path.split('/').at(-1)}`;
    await mkdir(PICKED_DIRECTORY);
    await moveFile(path, targetPath);
    return convertPathToUri(targetPath);
}

/** Deletes a file that `movePickerCopy` moved, and ignores every other URI. */
export async function deletePickerCopy(uri) {
    const path = convertUriToPath(uri);
    if (path.startsWith(`${PICKED_DIRECTORY}/`)) {
        await deletePath(path);
    }
}

/** Deletes the one or two further copies that the Android picker makes of each file and never reports. */
export async function deleteUnreportedPickerCopies() {
    const entries = await readDir(TemporaryDirectoryPath);
    const copies = entries.filter(({ name }) => name.startsWith(ANDROID_PICKER_FILE_PREFIX));
    await Promise.all(copies.map(({ path }) => deletePath(path)));
}

/** Deletes the copies that a killed process left behind. Call it only at launch, when none is in use. */
export async function deleteTemporaryCopies() {
    await Promise.all([...TEMPORARY_COPY_DIRECTORIES.map(deletePath), deleteUnreportedPickerCopies()]);
}

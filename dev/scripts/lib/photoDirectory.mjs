import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { CommandError } from './command.mjs';

/** Returns the paths of the JPEG and PNG files in `photoDirectory`, sorted by name. */
export async function listPhotoPaths(photoDirectory) {
    const fileNames = await readdir(photoDirectory).catch(error => {
        throw new CommandError(`--photo-directory ${photoDirectory} cannot be read: ${error.code}`);
    });
    const photoNames = fileNames.filter(fileName => /\.(jpe?g|png)$/i.test(fileName)).sort();
    if (photoNames.length === 0) {
        throw new CommandError(`--photo-directory ${photoDirectory} holds no JPEG or PNG file.`);
    }
    return photoNames.map(fileName => path.join(photoDirectory, fileName));
}

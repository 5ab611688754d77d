import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { drawPhotos } from '../../screenshots/drawnPhotos.mjs';
import { CommandError } from './command.mjs';

async function listPhotoPaths(photoDirectory) {
    const fileNames = await readdir(photoDirectory).catch(error => {
        throw new CommandError(`--photo-directory ${photoDirectory} cannot be read: ${error.code}`);
    });
    const photoNames = fileNames.filter(fileName => /\.(jpe?g|png)$/i.test(fileName)).sort();
    if (photoNames.length === 0) {
        throw new CommandError(`--photo-directory ${photoDirectory} holds no JPEG or PNG file.`);
    }
    return photoNames.map(fileName => path.join(photoDirectory, fileName));
}

/** Returns the JPEG and PNG files of `photoDirectory` in name order, or photos drawn in `browser` without one. */
export async function loadPhotos(browser, photoDirectory) {
    if (!photoDirectory) {
        return drawPhotos(browser);
    }
    const photoPaths = await listPhotoPaths(photoDirectory);
    return Promise.all(photoPaths.map(photoPath => readFile(photoPath)));
}

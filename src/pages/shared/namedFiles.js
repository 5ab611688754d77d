import { formatIsoDate } from '~/global/dates';
import { createFileNameGenerator } from '~/global/fileNames';

import { getToolTitle } from './creationDetails';

// Android recognises a Motion Photo by the _MP before its extension.
const ENDING_PATTERN = /(_MP)?\.\w+$/;

function getFileTitle({ fileTitle, tool, createdAt }) {
    return fileTitle || `${getToolTitle(tool)} ${formatIsoDate(new Date(createdAt))}`;
}

/**
 * Creates `copyNamedFile(creation, fileName)`, which resolves with the URI of a copy with a readable name. `fileName`
 * defaults to the creation's output. No two copies get the same name. It rejects with 'file-missing'.
 */
export function createNamedFileCopier(mediaStore) {
    const generateFileName = createFileNameGenerator();

    return async (creation, fileName = creation.outputUri) => {
        const copyName = generateFileName(getFileTitle(creation), fileName.match(ENDING_PATTERN)[0]);
        try {
            return await mediaStore.createNamedCopy(fileName, copyName);
        } catch (error) {
            // Sharing must work on a full disk, so it must not need free space.
            if (error.code === 'disk-full') {
                return mediaStore.getFileUri(fileName);
            }
            throw error;
        }
    };
}

/** Resolves with the URI of a named copy of each creation's output. */
export function createNamedOutputs(mediaStore, creations) {
    const copyNamedFile = createNamedFileCopier(mediaStore);
    return Promise.all(creations.map(creation => copyNamedFile(creation)));
}

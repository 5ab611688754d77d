/**
 * A saved piece of work. Each `…Uri` is a file name in the media store. Optional fields: `photos` (what Edit again
 * opens), `pageCount`, and `extraUris` (further output files by name, such as a live photo's video).
 */
export const CREATION_RECORD = {
    kind: 'creation',
    fieldTypes: {
        id: 'string',
        tool: 'string',
        sourceUris: 'array',
        params: 'object',
        outputUri: 'string',
        thumbnailUri: 'string',
        width: 'number',
        height: 'number',
        createdAt: 'string',
        updatedAt: 'string',
    },
    migrations: [],
};

/** Returns the files that belong to this creation alone. Its `sourceUris` are shared with the creations edited from it. */
export function listOutputFileNames({ outputUri, thumbnailUri, extraUris = {} }) {
    return [outputUri, thumbnailUri, ...Object.values(extraUris)];
}

import { parsePhotoHeader } from './photoHeader';

// `deckle-<id>.<extension>`, where a Motion Photo has `_MP` after the id.
const OUTPUT_FILE_NAME_PATTERN = /^deckle-([^_.]+)/;
const UNKNOWN_SIZE = { width: 1, height: 1 };

/** Returns the id of the creation whose output file is named `fileName`, or null for any other file. */
export function parseOutputCreationId(fileName) {
    return OUTPUT_FILE_NAME_PATTERN.exec(fileName)?.[1] ?? null;
}

/** Builds the record of `outputFile` from the media store's `files`. Its tool, parameters and sources are unknown. */
export async function rebuildCreation(mediaStore, outputFile, files) {
    const outputUri = outputFile.fileName;
    const id = parseOutputCreationId(outputUri);
    const relatedFileNames = files.map(file => file.fileName).filter(fileName => fileName.startsWith(`${id}-`));
    const thumbnailUri = relatedFileNames.find(fileName => fileName.startsWith(`${id}-thumbnail.`)) ?? outputUri;
    const extraEntries = relatedFileNames
        .filter(fileName => fileName !== thumbnailUri)
        .map(fileName => [fileName, fileName]);

    // A PDF has no image header, so it takes the proportions of its thumbnail.
    const readSize = async fileName => parsePhotoHeader(await mediaStore.readFile(fileName));
    const { width, height } = (await readSize(outputUri)) ?? (await readSize(thumbnailUri)) ?? UNKNOWN_SIZE;
    const createdAt = new Date(outputFile.modifiedAt).toISOString();

    return {
        id,
        tool: 'recovered',
        sourceUris: [],
        params: {},
        outputUri,
        thumbnailUri,
        extraUris: Object.fromEntries(extraEntries),
        width,
        height,
        createdAt,
        updatedAt: createdAt,
    };
}

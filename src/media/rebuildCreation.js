import { parsePhotoHeader } from './photoHeader';

// `deckle-<id>.<extension>`, where a Motion Photo has `_MP` after the id.
const OUTPUT_FILE_NAME_PATTERN = /^deckle-([^_.]+)/;
// `<id>-<name>.<extension>`, such as a thumbnail.
const RELATED_FILE_NAME_PATTERN = /^(.+)-\w+\.\w+$/;
const UNKNOWN_SIZE = { width: 1, height: 1 };

/** Returns the id of the creation whose output file is named `fileName`, or null for any other file. */
export function parseOutputCreationId(fileName) {
    return OUTPUT_FILE_NAME_PATTERN.exec(fileName)?.[1] ?? null;
}

async function rebuildCreation(mediaStore, outputFile, relatedFileNames) {
    const outputUri = outputFile.fileName;
    const id = parseOutputCreationId(outputUri);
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

/** Builds a record for each of `outputFiles` from the media store's `files`. Tool, parameters and sources are unknown. */
export async function rebuildCreations(mediaStore, outputFiles, files) {
    const relatedFileNamesById = new Map(outputFiles.map(({ fileName }) => [parseOutputCreationId(fileName), []]));
    for (const { fileName } of files) {
        relatedFileNamesById.get(RELATED_FILE_NAME_PATTERN.exec(fileName)?.[1])?.push(fileName);
    }

    const creations = [];
    for (const outputFile of outputFiles) {
        const relatedFileNames = relatedFileNamesById.get(parseOutputCreationId(outputFile.fileName));
        creations.push(await rebuildCreation(mediaStore, outputFile, relatedFileNames));
    }
    return creations;
}

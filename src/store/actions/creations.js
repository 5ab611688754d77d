import { OUTPUT_FORMATS } from '~/graphics/outputFormats';
import { CREATION_RECORD, listOutputFileNames } from '~/storage/creationRecord';
import { readRecord } from '~/storage/records';
import { listPhotoFileNames, UNFINISHED_WORK_RECORD } from '~/storage/unfinishedWorkRecord';
import { creationCollection, stampCollection, ticketStubCollection } from '~/store/reducers/collections';

import { deleteRecords, listRecords, saveRecords } from './collections';
import { deleteFiles, runWithPendingCleanup } from './fileCleanup';

function createCreation({ id, toolId, params, photos, output, extraFiles = {} }) {
    const { format, thumbnail, width, height, pageCount, fileNameSuffix = '' } = output;
    const createdAt = new Date().toISOString();
    const extraEntries = Object.entries(extraFiles).map(([name, { extension }]) => [name, `${id}-${name}.${extension}`]);

    return {
        id,
        tool: toolId,
        sourceUris: listPhotoFileNames(photos ?? []),
        photos,
        params,
        // The share sheet and the photo library show this name.
        outputUri: `deckle-${id}${fileNameSuffix}.${OUTPUT_FORMATS[format].extension}`,
        thumbnailUri: `${id}-thumbnail.${OUTPUT_FORMATS[thumbnail.format].extension}`,
        extraUris: Object.fromEntries(extraEntries),
        width,
        height,
        pageCount,
        createdAt,
        updatedAt: createdAt,
    };
}

async function listMissingFileNames(fileStore, fileNames) {
    const existenceFlags = await Promise.all(fileNames.map(fileName => fileStore.hasFile(fileName)));
    return fileNames.filter((_, index) => !existenceFlags[index]);
}

async function saveOutputFiles(mediaStore, creation, { output, extraFiles }) {
    await mediaStore.saveFile(creation.outputUri, output.bytes);
    await mediaStore.saveFile(creation.thumbnailUri, output.thumbnail.bytes);
    for (const [name, fileName] of Object.entries(creation.extraUris)) {
        await mediaStore.saveFile(fileName, extraFiles[name].bytes);
    }
}

/**
 * Stores a creation and resolves with its record: the files first, then all records in one write. `request` is
 * `{ id, toolId, params, output }`, with optional `photos` to keep for Edit again, `extraFiles` (`{ bytes, extension }`
 * by name) and `createRecords(creation)`. A failure leaves no record and no file.
 */
export function saveCreation(request) {
    return async (dispatch, getState, { cacheStore, keyValueStore, mediaStore }) => {
        const creation = createCreation(request);
        const writes = [{ recordType: CREATION_RECORD, record: creation }, ...(request.createRecords?.(creation) ?? [])];

        async function writeCreation() {
            const newSourceFileNames = await listMissingFileNames(mediaStore, creation.sourceUris);
            try {
                await saveOutputFiles(mediaStore, creation, request);
                for (const fileName of newSourceFileNames) {
                    await mediaStore.saveFile(fileName, await cacheStore.readFile(fileName));
                }
                await dispatch(saveRecords(writes));
            } catch (error) {
                // A write can report a failure after it has reached the disk.
                if ((await readRecord(keyValueStore, CREATION_RECORD, creation.id)) === null) {
                    await deleteFiles(mediaStore, [...listOutputFileNames(creation), ...newSourceFileNames]);
                }
                throw error;
            }
        }

        await dispatch(runWithPendingCleanup([creation.id], writeCreation));
        return creation;
    };
}

/** Returns those of `records`, ticket stubs or stamps, that belong to the creations with `creationIds`. */
export function filterLinkedRecords(records, creationIds) {
    const idSet = new Set(creationIds);
    return records.filter(record => idSet.has(record.creationId));
}

function createRemovals(recordType, records) {
    return records.map(({ id }) => ({ recordType, id }));
}

function selectUnusedSourceFileNames(state, deletedCreations) {
    if (creationCollection.selectUnreadableCount(state) > 0) {
        return [];
    }
    const usedFileNames = new Set(creationCollection.selectAll(state).flatMap(creation => creation.sourceUris));
    return deletedCreations.flatMap(creation => creation.sourceUris).filter(fileName => !usedFileNames.has(fileName));
}

/** Deletes creations with their ticket stubs, stamps and unfinished edits in one write, and then their files. */
export function deleteCreations(creationIds) {
    return async (dispatch, getState, { mediaStore }) => {
        const idSet = new Set(creationIds);
        const creations = (await dispatch(listRecords(creationCollection))).filter(creation => idSet.has(creation.id));
        const ticketStubs = filterLinkedRecords(await dispatch(listRecords(ticketStubCollection)), creationIds);
        const stamps = filterLinkedRecords(await dispatch(listRecords(stampCollection)), creationIds);
        const removals = [
            ...createRemovals(CREATION_RECORD, creations),
            ...createRemovals(UNFINISHED_WORK_RECORD, creations),
            ...createRemovals(ticketStubCollection.recordType, ticketStubs),
            ...createRemovals(stampCollection.recordType, stamps),
        ];

        await dispatch(
            runWithPendingCleanup(creationIds, async () => {
                await dispatch(deleteRecords(removals));
                await deleteFiles(mediaStore, creations.flatMap(listOutputFileNames));
                await deleteFiles(mediaStore, selectUnusedSourceFileNames(getState(), creations));
            }),
        );
    };
}

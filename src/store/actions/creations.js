import { OUTPUT_FORMATS } from '~/graphics/outputFormats';
import { CREATION_RECORD, listFileNames, listOutputFileNames } from '~/storage/creationRecord';
import { listPhotoFileNames } from '~/storage/editorDraftRecord';
import { readAllRecords, readRecord } from '~/storage/records';
import { creationCollection } from '~/store/reducers/collections';

import { deleteRecords, listRecords, saveRecords } from './collections';
import { deleteFiles } from './deleteFiles';
import { deleteLinkedRecords, filterUnusedFileNames, runWithPendingCleanup } from './fileCleanup';

function createCreation({ id, toolId, params, explicitParamNames, capturedOn, fileTitle, photos, output, extraFiles = {} }) {
    const { format, thumbnail, width, height, pageCount, fileNameSuffix = '' } = output;
    const createdAt = new Date().toISOString();
    const extraEntries = Object.entries(extraFiles).map(([name, { extension }]) => [name, `${id}-${name}.${extension}`]);

    return {
        id,
        tool: toolId,
        sourceUris: listPhotoFileNames(photos ?? []),
        photos,
        params,
        explicitParamNames,
        capturedOn,
        fileTitle,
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
 * Stores a creation and resolves with its record: the files, then the tool's records, and last its own. `request` is
 * `{ id, toolId, params, output }`, with optional `photos` to keep for Edit again, `explicitParamNames`, `capturedOn`,
 * `fileTitle`, `extraFiles` (`{ bytes, extension }` by name) and `createRecords(creation)`. A failure leaves no record and
 * no file.
 */
export function saveCreation(request) {
    return async (dispatch, getState, { cacheStore, keyValueStore, mediaStore }) => {
        const creation = createCreation(request);
        const toolWrites = (await request.createRecords?.(creation)) ?? [];
        const writes = [...toolWrites, { recordType: CREATION_RECORD, record: creation }];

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
                    await dispatch(deleteLinkedRecords([creation.id]));
                }
                throw error;
            }
        }

        const fileNames = await listMissingFileNames(mediaStore, listFileNames(creation));
        await dispatch(runWithPendingCleanup({ creationIds: [creation.id], fileNames }, writeCreation));
        return creation;
    };
}

function listUnsharedFileNames(creations) {
    return async (dispatch, getState, { keyValueStore }) => {
        const idSet = new Set(creations.map(({ id }) => id));
        const hasUnreadableRecords = creationCollection.selectUnreadableCount(getState()) > 0;
        return filterUnusedFileNames(creations.flatMap(listFileNames), {
            records: creationCollection.selectAllStored(getState()).filter(({ id }) => !idSet.has(id)),
            unreadableEntries: hasUnreadableRecords
                ? (await readAllRecords(keyValueStore, CREATION_RECORD)).unreadableEntries
                : [],
        });
    };
}

/** Permanently deletes creations with their ticket stubs, stamps, editor drafts and files. It needs no free space. */
export function deleteCreations(creationIds) {
    return async (dispatch, getState, { mediaStore }) => {
        await dispatch(listRecords(creationCollection));
        const creations = creationIds.flatMap(id => creationCollection.selectStoredById(getState(), id) ?? []);
        const removeCreationRecords = () =>
            dispatch(deleteRecords(creationIds.map(id => ({ recordType: CREATION_RECORD, id }))));

        async function deleteRecordsAndFiles() {
            const fileNames = await dispatch(listUnsharedFileNames(creations));
            try {
                await removeCreationRecords();
            } catch (error) {
                if (error.code !== 'disk-full') {
                    throw error;
                }
                // The disk filled before the key-value store could reserve its space, so the files are deleted first.
                await deleteFiles(mediaStore, fileNames);
                await removeCreationRecords();
            }
            await deleteFiles(mediaStore, fileNames);
            await dispatch(deleteLinkedRecords(creationIds));
        }

        await dispatch(
            runWithPendingCleanup({ creationIds, fileNames: creations.flatMap(listFileNames) }, deleteRecordsAndFiles),
        );
    };
}

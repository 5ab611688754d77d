import { createAsyncThunk } from '@reduxjs/toolkit';

import { logError } from '~/global/logger';
import { parseOutputCreationId, rebuildCreation } from '~/media/rebuildCreation';
import { CREATION_RECORD, listOutputFileNames } from '~/storage/creationRecord';
import { PENDING_CLEANUP_ID, PENDING_CLEANUP_RECORD } from '~/storage/pendingCleanupRecord';
import { readOrQuarantineRecord } from '~/storage/quarantine';
import { readAllRecords, removeRecords, writeRecords } from '~/storage/records';
import { checkWorkExported, listPhotoFileNames, UNFINISHED_WORK_RECORD } from '~/storage/unfinishedWorkRecord';
import { creationCollection } from '~/store/reducers/collections';

import { listRecords, saveRecords } from './collections';
import { runExclusively } from './runExclusively';

const MEDIA_LOCK_NAME = 'mediaFiles';

/** Deletes `fileNames` from the media store or the cache store. */
export async function deleteFiles(fileStore, fileNames) {
    for (const fileName of fileNames) {
        await fileStore.deleteFile(fileName);
    }
}

function readPendingCleanup(keyValueStore) {
    return readOrQuarantineRecord(keyValueStore, PENDING_CLEANUP_RECORD, PENDING_CLEANUP_ID);
}

function clearPendingCleanup(keyValueStore) {
    return removeRecords(keyValueStore, [{ recordType: PENDING_CLEANUP_RECORD, id: PENDING_CLEANUP_ID }]);
}

/**
 * Runs `task`, which changes the files and records of `creationIds`, while nothing else changes the media store. Unless it
 * succeeds, the next launch deletes what it left.
 */
export function runWithPendingCleanup(creationIds, task) {
    return runExclusively(MEDIA_LOCK_NAME, async (dispatch, getState, { keyValueStore }) => {
        const earlierIds = (await readPendingCleanup(keyValueStore))?.creationIds ?? [];
        const record = { id: PENDING_CLEANUP_ID, creationIds: [...earlierIds, ...creationIds] };
        // A delete must work on a full disk, where this write fails.
        await writeRecords(keyValueStore, [{ recordType: PENDING_CLEANUP_RECORD, record }]).catch(error =>
            logError('writePendingCleanup', error),
        );
        await task();
        if (earlierIds.length === 0) {
            await clearPendingCleanup(keyValueStore).catch(error => logError('clearPendingCleanup', error));
        }
    });
}

function deleteOtherFiles(fileStore, files, referencedFileNames) {
    const referencedSet = new Set(referencedFileNames);
    const fileNames = files.map(file => file.fileName).filter(fileName => !referencedSet.has(fileName));
    return deleteFiles(fileStore, fileNames);
}

async function sweepCacheStore({ cacheStore, keyValueStore }) {
    // The files are listed before the records are read, so a file that is written meanwhile is not a candidate.
    const files = await cacheStore.listFiles();
    if (files.length === 0) {
        return;
    }
    const { records, unreadableCount } = await readAllRecords(keyValueStore, UNFINISHED_WORK_RECORD);
    for (const work of records) {
        if (await checkWorkExported(keyValueStore, work)) {
            await deleteFiles(cacheStore, listPhotoFileNames(work.photos));
            await removeRecords(keyValueStore, [{ recordType: UNFINISHED_WORK_RECORD, id: work.id }]);
        }
    }
    if (unreadableCount === 0) {
        await deleteOtherFiles(cacheStore, files, listPhotoFileNames(records.flatMap(work => work.photos)));
    }
}

function filterOrphanedOutputs(files, knownCreationIds) {
    const knownIdSet = new Set(knownCreationIds);
    return files.filter(({ fileName }) => {
        const creationId = parseOutputCreationId(fileName);
        return creationId !== null && !knownIdSet.has(creationId);
    });
}

// The records are read from disk, because a write that reported a failure can be there without being in the store.
function reconcileMediaStore() {
    return runExclusively(MEDIA_LOCK_NAME, async (dispatch, getState, { keyValueStore, mediaStore }) => {
        const { records: creations, unreadableCount } = await readAllRecords(keyValueStore, CREATION_RECORD);
        if (unreadableCount > 0) {
            return;
        }
        const files = await mediaStore.listFiles();
        const pendingIds = (await readPendingCleanup(keyValueStore))?.creationIds ?? [];

        for (const outputFile of filterOrphanedOutputs(files, [...creations.map(({ id }) => id), ...pendingIds])) {
            const record = await rebuildCreation(mediaStore, outputFile, files);
            await dispatch(saveRecords([{ recordType: CREATION_RECORD, record }]));
            creations.push(record);
        }
        const referencedFileNames = creations.flatMap(creation => [
            ...listOutputFileNames(creation),
            ...creation.sourceUris,
        ]);
        await deleteOtherFiles(mediaStore, files, referencedFileNames);
        await clearPendingCleanup(keyValueStore);
    });
}

/** Deletes the files that a killed process left behind. It keeps every file that an unreadable record could refer to. */
export const deleteUnreferencedFiles = createAsyncThunk('files/deleteUnreferenced', async (_, { dispatch, extra }) => {
    await sweepCacheStore(extra);
    if (await readPendingCleanup(extra.keyValueStore)) {
        await dispatch(reconcileMediaStore());
    }
});

/** Gives each output file without a record a new one. AsyncStorage starts empty when its own file is damaged. */
export const recoverLostCreations = createAsyncThunk('files/recoverCreations', async (_, { dispatch, extra }) => {
    const creationIds = (await dispatch(listRecords(creationCollection))).map(({ id }) => id);
    if (filterOrphanedOutputs(await extra.mediaStore.listFiles(), creationIds).length > 0) {
        await dispatch(reconcileMediaStore());
    }
});

import { createAsyncThunk } from '@reduxjs/toolkit';

import { logError } from '~/global/logger';
import { CREATION_RECORD, listOutputFileNames } from '~/storage/creationRecord';
import { PENDING_CLEANUP_ID, PENDING_CLEANUP_RECORD } from '~/storage/pendingCleanupRecord';
import { readAllRecords, readRecord, removeRecords, writeRecords } from '~/storage/records';
import { listPhotoFileNames, UNFINISHED_WORK_RECORD } from '~/storage/unfinishedWorkRecord';

/** Deletes `fileNames` from the media store or the cache store. */
export async function deleteFiles(fileStore, fileNames) {
    for (const fileName of fileNames) {
        await fileStore.deleteFile(fileName);
    }
}

async function checkCleanupPending(keyValueStore) {
    return (await readRecord(keyValueStore, PENDING_CLEANUP_RECORD, PENDING_CLEANUP_ID)) !== null;
}

function clearPendingCleanup(keyValueStore) {
    return removeRecords(keyValueStore, [{ recordType: PENDING_CLEANUP_RECORD, id: PENDING_CLEANUP_ID }]);
}

/** Runs `task`, which changes media files and their records. Unless it succeeds, the next launch deletes what it left. */
export async function runWithPendingCleanup(keyValueStore, task) {
    const wasPending = await checkCleanupPending(keyValueStore);
    // A delete must work on a full disk, where this write fails.
    await writeRecords(keyValueStore, [{ recordType: PENDING_CLEANUP_RECORD, record: { id: PENDING_CLEANUP_ID } }]).catch(
        error => logError('writePendingCleanup', error),
    );
    await task();
    if (!wasPending) {
        await clearPendingCleanup(keyValueStore).catch(error => logError('clearPendingCleanup', error));
    }
}

function deleteOtherFiles(fileStore, files, referencedFileNames) {
    const referencedSet = new Set(referencedFileNames);
    const fileNames = files.map(file => file.fileName).filter(fileName => !referencedSet.has(fileName));
    return deleteFiles(fileStore, fileNames);
}

async function removeExportedWork(keyValueStore, workRecords) {
    const unfinishedRecords = [];
    for (const work of workRecords) {
        if (await readRecord(keyValueStore, CREATION_RECORD, work.creationId)) {
            await removeRecords(keyValueStore, [{ recordType: UNFINISHED_WORK_RECORD, id: work.id }]);
        } else {
            unfinishedRecords.push(work);
        }
    }
    return unfinishedRecords;
}

// Both sweeps list the files before they read the records, so a file that is written meanwhile is not a candidate.

async function sweepCacheStore({ cacheStore, keyValueStore }) {
    const files = await cacheStore.listFiles();
    if (files.length === 0) {
        return;
    }
    const { records, unreadableCount } = await readAllRecords(keyValueStore, UNFINISHED_WORK_RECORD);
    const unfinishedRecords = await removeExportedWork(keyValueStore, records);
    if (unreadableCount === 0) {
        await deleteOtherFiles(cacheStore, files, listPhotoFileNames(unfinishedRecords.flatMap(work => work.photos)));
    }
}

async function sweepMediaStore({ mediaStore, keyValueStore }) {
    const files = await mediaStore.listFiles();
    const { records, unreadableCount } = await readAllRecords(keyValueStore, CREATION_RECORD);
    if (unreadableCount === 0) {
        const referencedFileNames = records.flatMap(creation => [...listOutputFileNames(creation), ...creation.sourceUris]);
        await deleteOtherFiles(mediaStore, files, referencedFileNames);
        await clearPendingCleanup(keyValueStore);
    }
}

/** Deletes the files that a killed process left behind. It keeps every file that an unreadable record could refer to. */
export const deleteUnreferencedFiles = createAsyncThunk('files/deleteUnreferenced', async (_, { extra }) => {
    await sweepCacheStore(extra);
    if (await checkCleanupPending(extra.keyValueStore)) {
        await sweepMediaStore(extra);
    }
});

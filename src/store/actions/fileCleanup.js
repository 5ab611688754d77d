import { logError } from '~/global/logger';
import { parseOutputCreationId, rebuildCreations } from '~/media/rebuildCreation';
import { CREATION_RECORD, listFileNames } from '~/storage/creationRecord';
import { EDITOR_DRAFT_RECORD } from '~/storage/editorDraftRecord';
import { PENDING_CLEANUP_ID, PENDING_CLEANUP_RECORD } from '~/storage/pendingCleanupRecord';
import { readOrQuarantineRecord } from '~/storage/quarantine';
import { readAllRecords, removeRecords, writeRecords } from '~/storage/records';
import { STAMP_RECORD } from '~/storage/stampRecord';
import { TICKET_STUB_RECORD } from '~/storage/ticketStubRecord';
import { creationCollection } from '~/store/reducers/collections';

import { deleteRecords, listRecords, saveRecords } from './collections';
import { deleteFiles } from './deleteFiles';
import { pruneEditorDrafts } from './editorDrafts';
import { runExclusively } from './runExclusively';

const MEDIA_LOCK_NAME = 'mediaFiles';
const LINKED_RECORD_TYPES = [TICKET_STUB_RECORD, STAMP_RECORD, EDITOR_DRAFT_RECORD];

function readPendingCleanup(keyValueStore) {
    return readOrQuarantineRecord(keyValueStore, PENDING_CLEANUP_RECORD, PENDING_CLEANUP_ID);
}

function clearPendingCleanup(keyValueStore) {
    return removeRecords(keyValueStore, [{ recordType: PENDING_CLEANUP_RECORD, id: PENDING_CLEANUP_ID }]);
}

/** Removes the ticket stubs, stamps and editor drafts of creations. Each has its creation's id. */
export function deleteLinkedRecords(creationIds) {
    return deleteRecords(LINKED_RECORD_TYPES.flatMap(recordType => creationIds.map(id => ({ recordType, id }))));
}

/** Returns those of `fileNames` that no creation names: neither one of `records` nor the text of an unreadable one. */
export function filterUnusedFileNames(fileNames, { records, unreadableEntries }) {
    const usedFileNames = new Set([
        ...records.flatMap(listFileNames),
        ...unreadableEntries.flatMap(([, text]) => text.split('"')),
    ]);
    return fileNames.filter(fileName => !usedFileNames.has(fileName));
}

/**
 * Runs `task`, which changes `fileNames` and the records of `creationIds`, while nothing else changes the media store.
 * Unless it succeeds, the next launch deletes what it left.
 */
export function runWithPendingCleanup({ creationIds, fileNames }, task) {
    return runExclusively(MEDIA_LOCK_NAME, async (dispatch, getState, { keyValueStore }) => {
        const earlierCleanup = await readPendingCleanup(keyValueStore);
        const record = {
            id: PENDING_CLEANUP_ID,
            creationIds: [...(earlierCleanup?.creationIds ?? []), ...creationIds],
            fileNames: [...(earlierCleanup?.fileNames ?? []), ...fileNames],
        };
        // A delete must work on a full disk, where this write fails.
        await writeRecords(keyValueStore, [{ recordType: PENDING_CLEANUP_RECORD, record }]).catch(error =>
            logError('writePendingCleanup', error),
        );
        await task();
        if (!earlierCleanup) {
            await clearPendingCleanup(keyValueStore).catch(error => logError('clearPendingCleanup', error));
        }
    });
}

function deleteOtherFiles(fileStore, files, referencedFileNames) {
    const referencedSet = new Set(referencedFileNames);
    const fileNames = files.map(file => file.fileName).filter(fileName => !referencedSet.has(fileName));
    return deleteFiles(fileStore, fileNames);
}

function sweepCacheStore() {
    return async (dispatch, getState, { cacheStore }) => {
        // The files are listed before the records are read, so a file that is written meanwhile is not a candidate.
        const files = await cacheStore.listFiles();
        const usedFileNames = files.length > 0 ? await dispatch(pruneEditorDrafts()) : null;
        if (usedFileNames) {
            await deleteOtherFiles(cacheStore, files, usedFileNames);
        }
    };
}

function filterOrphanedOutputs(files, isKnownCreationId) {
    return files.filter(({ fileName }) => {
        const creationId = parseOutputCreationId(fileName);
        return creationId !== null && !isKnownCreationId(creationId);
    });
}

// The records are read from disk, because a write that reported a failure can be there without being in the store.
function reconcileMediaStore() {
    return runExclusively(MEDIA_LOCK_NAME, async (dispatch, getState, { keyValueStore, mediaStore }) => {
        const { records, unreadableEntries } = await readAllRecords(keyValueStore, CREATION_RECORD);
        const files = await mediaStore.listFiles();
        const { creationIds: pendingIds = [], fileNames: pendingFileNames = [] } =
            (await readPendingCleanup(keyValueStore)) ?? {};
        const storedIds = new Set([...records.map(({ id }) => id), ...unreadableEntries.map(([id]) => id)]);
        const knownIds = new Set([...storedIds, ...pendingIds]);
        const orphanedOutputs = filterOrphanedOutputs(files, id => knownIds.has(id));
        const rebuiltCreations = await rebuildCreations(mediaStore, orphanedOutputs, files);

        // Damage can have removed a file's name from an unreadable record, so only the pending files are safe to delete then.
        const candidateFileNames = unreadableEntries.length > 0 ? pendingFileNames : files.map(file => file.fileName);
        const creations = { records: [...records, ...rebuiltCreations], unreadableEntries };
        await deleteFiles(mediaStore, filterUnusedFileNames(candidateFileNames, creations));
        await dispatch(deleteLinkedRecords(pendingIds.filter(id => !storedIds.has(id))));
        await dispatch(saveRecords(rebuiltCreations.map(record => ({ recordType: CREATION_RECORD, record }))));
        await clearPendingCleanup(keyValueStore);
    });
}

/** Deletes the files and records that a killed process left behind. */
export function deleteUnreferencedFiles() {
    return async (dispatch, getState, services) => {
        await dispatch(sweepCacheStore());
        if (await readPendingCleanup(services.keyValueStore)) {
            await dispatch(reconcileMediaStore());
        }
    };
}

/** Gives each output file without a record a new one. AsyncStorage starts empty when its own file is damaged. */
export function recoverLostCreations() {
    return async (dispatch, getState, { mediaStore }) => {
        await dispatch(listRecords(creationCollection));
        const hasRecord = id => creationCollection.selectStoredById(getState(), id) !== undefined;
        if (filterOrphanedOutputs(await mediaStore.listFiles(), hasRecord).length > 0) {
            await dispatch(reconcileMediaStore());
        }
    };
}

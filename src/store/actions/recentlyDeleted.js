import { logError } from '~/global/logger';
import { subscribeToForeground } from '~/global/subscribeToForeground';
import {
    createScheduleWrite,
    getFirstPurgeTimeMs,
    getPurgeTimeMs,
    PURGE_SCHEDULE_ID,
    PURGE_SCHEDULE_RECORD,
    readPurgeSchedule,
    RETENTION_MS,
} from '~/storage/purgeScheduleRecord';
import { creationCollection, letterCollection, stampCollection, ticketStubCollection } from '~/store/reducers/collections';
import { RECOVERABLE_COLLECTIONS, selectStoredDeletedItems } from '~/store/reducers/recentlyDeleted';

import { deleteRecords, listRecords, saveRecords, updateRecords } from './collections';
import { deleteCreations } from './creations';
import { runWithLetterLock } from './letterChanges';
import { runExclusively } from './runExclusively';

const LOCK_NAME = 'recentlyDeleted';

/** Moves creations to Recently Deleted, after their ticket stubs and stamps. Resolves with their items there. */
export function softDeleteCreations(creationIds) {
    return runExclusively(LOCK_NAME, async (dispatch, getState) => {
        const deletedAt = new Date().toISOString();
        for (const collection of [stampCollection, ticketStubCollection, creationCollection]) {
            await dispatch(listRecords(collection));
            await dispatch(updateRecords(collection, creationIds, { deletedAt }));
        }
        const idSet = new Set(creationIds);
        return selectStoredDeletedItems(getState()).filter(item => idSet.has(item.recordsByKind.creation?.id));
    });
}

// Runs `createThunk(collection, ids)` for those records of `items` that are still in Recently Deleted.
function changeItems(items, createThunk) {
    return async (dispatch, getState) => {
        function changeCollection(collection) {
            const ids = items
                .flatMap(item => item.members ?? item)
                .map(item => item.recordsByKind[collection.recordType.kind]?.id)
                .filter(id => collection.selectStoredById(getState(), id)?.deletedAt);
            return ids.length > 0 && dispatch(createThunk(collection, ids));
        }

        for (const collection of RECOVERABLE_COLLECTIONS) {
            const applyChange = () => changeCollection(collection);
            await dispatch(collection === letterCollection ? runWithLetterLock(applyChange) : applyChange);
        }
    };
}

function restoreRecords(collection, ids) {
    // In a door list, a later updatedAt supersedes the deletion.
    const stubChanges = collection === ticketStubCollection && { updatedAt: new Date().toISOString() };
    return updateRecords(collection, ids, { deletedAt: undefined, ...stubChanges });
}

function purgeRecords(collection, ids) {
    const { recordType } = collection;
    return collection === creationCollection ? deleteCreations(ids) : deleteRecords(ids.map(id => ({ recordType, id })));
}

/** Takes `items` out of Recently Deleted. */
export function restoreItems(items) {
    return runExclusively(LOCK_NAME, changeItems(items, restoreRecords));
}

/** Permanently deletes `items` of Recently Deleted, with their files. It needs no free space. */
export function purgeItems(items) {
    return runExclusively(LOCK_NAME, changeItems(items, purgeRecords));
}

// The letter lock keeps a letter's delete from relying on the schedule while it is being removed.
function scheduleNextPurge() {
    return runWithLetterLock((dispatch, getState) => {
        const items = selectStoredDeletedItems(getState());
        if (items.length === 0) {
            return dispatch(deleteRecords([{ recordType: PURGE_SCHEDULE_RECORD, id: PURGE_SCHEDULE_ID }]));
        }
        return dispatch(saveRecords([createScheduleWrite(Math.min(getFirstPurgeTimeMs(items), Date.now() + RETENTION_MS))]));
    });
}

/**
 * Permanently deletes the items that are older than RETENTION_MS. A purge that is overdue by as much again may come from a
 * wrong clock, so it is postponed once, which leaves time to correct the clock or to restore the items.
 */
export function purgeExpiredItems() {
    return runExclusively(LOCK_NAME, async (dispatch, getState, { keyValueStore }) => {
        const schedule = await readPurgeSchedule(keyValueStore);
        if (!schedule) {
            return;
        }
        const nowMs = Date.now();
        const remainingMs = Date.parse(schedule.dueAt) - nowMs;
        // More than RETENTION_MS remains only after the clock has moved back. The schedule is then made again.
        if (remainingMs > 0 && remainingMs <= RETENTION_MS) {
            return;
        }
        if (remainingMs < -RETENTION_MS && !schedule.isPostponed) {
            await dispatch(saveRecords([createScheduleWrite(nowMs + RETENTION_MS, { isPostponed: true })]));
            return;
        }

        await Promise.all(RECOVERABLE_COLLECTIONS.map(collection => dispatch(listRecords(collection))));
        const expiredItems = selectStoredDeletedItems(getState()).filter(item => getPurgeTimeMs(item) <= nowMs);
        await dispatch(changeItems(expiredItems, purgeRecords));
        await dispatch(scheduleNextPurge());
    });
}

/** Purges now and whenever the app returns to the foreground. Returns the function that stops it. */
export function startPurging() {
    return dispatch => {
        const runPurge = () => dispatch(purgeExpiredItems()).catch(error => logError('purgeExpiredItems', error));
        runPurge();
        return subscribeToForeground(runPurge);
    };
}

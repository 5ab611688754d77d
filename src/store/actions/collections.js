import { logWarning } from '~/global/logger';
import { addScheduleWrite } from '~/storage/purgeScheduleRecord';
import {
    getRecordKey,
    groupByRecordType,
    listRecordKeys,
    readAllRecords,
    removeRecords,
    writeRecords,
} from '~/storage/records';
import {
    collectionCleared,
    collectionLoaded,
    collectionLoadFailed,
    recordsDeleted,
    recordsSaved,
} from '~/store/reducers/records';

import { runExclusively } from './runExclusively';

/** Reads a collection into the store once, also for concurrent callers. A failure sets its load status to 'failed'. */
export function loadCollection(collection) {
    const { kind } = collection.recordType;
    return runExclusively(`load:${kind}`, async (dispatch, getState, { keyValueStore }) => {
        if (collection.selectLoadStatus(getState()) === 'loaded') {
            return;
        }
        try {
            const { records, unreadableCount } = await readAllRecords(keyValueStore, collection.recordType);
            if (unreadableCount > 0) {
                logWarning(`loadCollection: kind ${kind} has unreadableCount ${unreadableCount}`);
            }
            dispatch(collectionLoaded({ kind, records, unreadableCount }));
        } catch (error) {
            dispatch(collectionLoadFailed({ kind }));
            throw error;
        }
    });
}

/** Resolves with the result of a collection's `selectAll`, loading it first. */
export function listRecords(collection) {
    return async (dispatch, getState) => {
        await dispatch(loadCollection(collection));
        return collection.selectAll(getState());
    };
}

/**
 * Stores `writes` as writeRecords does, and adds each batch to the store once it is on disk. Saving a record with
 * `deletedAt` moves it to Recently Deleted and schedules its purge.
 */
export function saveRecords(writes) {
    return async (dispatch, getState, { keyValueStore }) => {
        for (const group of groupByRecordType(await addScheduleWrite(keyValueStore, writes))) {
            await writeRecords(keyValueStore, group);
            dispatch(recordsSaved({ kind: group[0].recordType.kind, records: group.map(({ record }) => record) }));
        }
    };
}

/** Sets `changes` on the loaded records with `ids`, in Recently Deleted too. An id without a record is skipped. */
export function updateRecords({ recordType, selectStoredById }, ids, changes) {
    return (dispatch, getState) => {
        const records = ids.map(id => selectStoredById(getState(), id)).filter(Boolean);
        return dispatch(saveRecords(records.map(record => ({ recordType, record: { ...record, ...changes } }))));
    };
}

/** Removes `removals`, a list of `{ recordType, id }`, permanently: from disk and then from the store. */
export function deleteRecords(removals) {
    return async (dispatch, getState, { keyValueStore }) => {
        for (const group of groupByRecordType(removals)) {
            await removeRecords(keyValueStore, group);
            dispatch(recordsDeleted({ kind: group[0].recordType.kind, ids: group.map(({ id }) => id) }));
        }
    };
}

/** Removes every record of a collection but `retainedRecords`, the unreadable ones included. It needs no free space. */
export function deleteAllRecords({ recordType }, retainedRecords) {
    return async (dispatch, getState, { keyValueStore }) => {
        const retainedKeys = new Set(retainedRecords.map(({ id }) => getRecordKey(recordType, id)));
        const keys = await listRecordKeys(keyValueStore, recordType);

        await keyValueStore.removeItems(keys.filter(key => !retainedKeys.has(key)));
        dispatch(collectionCleared({ kind: recordType.kind }));
        dispatch(recordsSaved({ kind: recordType.kind, records: retainedRecords }));
    };
}

import { AppError } from '~/errors/AppError';
import { logError, logWarning } from '~/global/logger';
import { readAllRecords, removeAllRecords, removeRecords, writeRecords } from '~/storage/records';
import {
    collectionCleared,
    collectionLoaded,
    collectionLoadFailed,
    recordsDeleted,
    recordsSaved,
} from '~/store/reducers/records';

/** Reads a collection into the store unless it is there. A failure sets its load status to 'failed'. */
export function loadCollection(collection) {
    return async (dispatch, getState, { keyValueStore }) => {
        if (collection.selectLoadStatus(getState()) === 'loaded') {
            return;
        }
        const { kind } = collection.recordType;
        try {
            const { records, unreadableCount } = await readAllRecords(keyValueStore, collection.recordType);
            if (unreadableCount > 0) {
                logWarning(`loadCollection: kind ${kind} has unreadableCount ${unreadableCount}`);
            }
            dispatch(collectionLoaded({ kind, records, unreadableCount }));
        } catch (error) {
            logError('loadCollection', error);
            dispatch(collectionLoadFailed({ kind }));
        }
    };
}

/** Resolves with every readable record of a collection, loading it first. Rejects when the load fails. */
export function listRecords(collection) {
    return async (dispatch, getState) => {
        await dispatch(loadCollection(collection));
        if (collection.selectLoadStatus(getState()) !== 'loaded') {
            throw new AppError('load-failed', `records of kind ${collection.recordType.kind} could not be loaded`);
        }
        return collection.selectAll(getState());
    };
}

/** Stores `writes`, a list of `{ recordType, record }`, and updates the store once they are on disk. */
export function saveRecords(writes) {
    return async (dispatch, getState, { keyValueStore }) => {
        await writeRecords(keyValueStore, writes);
        dispatch(recordsSaved(writes.map(({ recordType, record }) => ({ kind: recordType.kind, record }))));
    };
}

/** Removes `removals`, a list of `{ recordType, id }`, from disk and then from the store. */
export function deleteRecords(removals) {
    return async (dispatch, getState, { keyValueStore }) => {
        await removeRecords(keyValueStore, removals);
        dispatch(recordsDeleted(removals.map(({ recordType, id }) => ({ kind: recordType.kind, id }))));
    };
}

/** Removes every record of a collection, the unreadable ones included. */
export function deleteAllRecords({ recordType }) {
    return async (dispatch, getState, { keyValueStore }) => {
        await removeAllRecords(keyValueStore, recordType);
        dispatch(collectionCleared({ kind: recordType.kind }));
    };
}

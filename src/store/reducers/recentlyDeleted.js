import { createSelector } from '@reduxjs/toolkit';

import { PURGE_SCHEDULE_ID, PURGE_SCHEDULE_RECORD } from '~/storage/purgeScheduleRecord';

import {
    creationCollection,
    doorListCollection,
    keptLetterCollection,
    letterCollection,
    stampCollection,
    ticketStubCollection,
} from './collections';
import { selectIsPrivateLocked } from './privateLock';
import { createCollection } from './records';

/** The collections that Recently Deleted covers. Each comes after the ones that its records refer to. */
export const RECOVERABLE_COLLECTIONS = [
    letterCollection,
    keptLetterCollection,
    creationCollection,
    ticketStubCollection,
    stampCollection,
    doorListCollection,
];

export const purgeScheduleCollection = createCollection(PURGE_SCHEDULE_RECORD);

export const selectPurgeSchedule = state => purgeScheduleCollection.selectById(state, PURGE_SCHEDULE_ID);

function groupDeletedRecords(...recordLists) {
    const itemsById = new Map();
    RECOVERABLE_COLLECTIONS.forEach(({ recordType: { kind } }, collectionIndex) => {
        for (const record of recordLists[collectionIndex]) {
            const id = record.creationId ? `creation:${record.creationId}` : `${kind}:${record.id}`;
            const recordsByKind = { ...itemsById.get(id)?.recordsByKind, [kind]: record };
            itemsById.set(id, { id, kind, deletedAt: record.deletedAt, recordsByKind });
        }
    });
    return [...itemsById.values()].sort((first, second) => (first.deletedAt < second.deletedAt ? 1 : -1));
}

/**
 * Returns the items of Recently Deleted, newest first, as `{ id, kind, deletedAt, recordsByKind }`. A creation and its stub
 * or stamp are one item, whose `kind` is that of the stub or stamp.
 */
export const selectStoredDeletedItems = createSelector(
    RECOVERABLE_COLLECTIONS.map(collection => collection.selectDeleted),
    groupDeletedRecords,
);

/** Returns the items that a screen may show, without the private letters while Private is locked. */
export const selectDeletedItems = createSelector([selectStoredDeletedItems, selectIsPrivateLocked], (items, isLocked) =>
    isLocked ? items.filter(item => item.recordsByKind.letter?.status !== 'private') : items,
);

/** Returns whether selectDeletedItems leaves an item out. */
export function selectHasLockedItems(state) {
    return selectDeletedItems(state).length < selectStoredDeletedItems(state).length;
}

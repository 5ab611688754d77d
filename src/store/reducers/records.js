import { createSelector, createSlice, original } from '@reduxjs/toolkit';

const PENDING_COLLECTION = { loadStatus: 'pending', recordsById: {}, unreadableCount: 0 };

function getWritableCollection(state, kind) {
    state[kind] ??= { ...PENDING_COLLECTION, recordsById: {} };
    return state[kind];
}

// Immer does not traverse a frozen object, so the size of the records adds nothing to the cost of an action.
function indexRecords(loadedRecords, savedRecordsById) {
    const recordsById = {};
    loadedRecords.forEach(record => {
        recordsById[record.id] = Object.freeze(record);
    });
    // A record that was saved during the load is newer than the loaded one.
    return Object.freeze(Object.assign(recordsById, savedRecordsById));
}

/** The stored records that have been loaded or written, as one collection per record kind. */
export const recordsSlice = createSlice({
    name: 'records',
    initialState: {},
    reducers: {
        collectionLoaded(state, { payload: { kind, records, unreadableCount } }) {
            const collection = getWritableCollection(state, kind);
            if (collection.loadStatus !== 'loaded') {
                collection.recordsById = indexRecords(records, original(state)[kind]?.recordsById);
                collection.unreadableCount = unreadableCount;
                collection.loadStatus = 'loaded';
            }
        },
        collectionLoadFailed(state, { payload: { kind } }) {
            getWritableCollection(state, kind).loadStatus = 'failed';
        },
        collectionCleared(state, { payload: { kind } }) {
            state[kind] = { ...PENDING_COLLECTION, loadStatus: 'loaded' };
        },
        recordsSaved(state, { payload: writes }) {
            for (const { kind, record } of writes) {
                getWritableCollection(state, kind).recordsById[record.id] = record;
            }
        },
        recordsDeleted(state, { payload: removals }) {
            for (const { kind, id } of removals) {
                delete getWritableCollection(state, kind).recordsById[id];
            }
        },
    },
});

export const { collectionLoaded, collectionLoadFailed, collectionCleared, recordsSaved, recordsDeleted } =
    recordsSlice.actions;

/** Returns the selectors of one record type. `selectAll` sorts by the ISO timestamp `sortFieldName`, newest first. */
export function createCollection(recordType, sortFieldName) {
    const selectCollection = state => state.records[recordType.kind] ?? PENDING_COLLECTION;
    const selectRecordsById = state => selectCollection(state).recordsById;
    const compareRecords = (first, second) => (first[sortFieldName] < second[sortFieldName] ? 1 : -1);

    return {
        recordType,
        selectLoadStatus: state => selectCollection(state).loadStatus,
        selectUnreadableCount: state => selectCollection(state).unreadableCount,
        selectById: (state, id) => selectRecordsById(state)[id],
        selectAll: createSelector([selectRecordsById], recordsById => Object.values(recordsById).sort(compareRecords)),
    };
}

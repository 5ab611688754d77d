import { createSelector, createSlice, original } from '@reduxjs/toolkit';

// `changesById` holds the latest writes, with null for a removal. A save copies it and not `recordsById`, so the size of
// the collection adds nothing to the cost of an autosave.
const PENDING_COLLECTION = { loadStatus: 'pending', recordsById: new Map(), changesById: new Map(), unreadableCount: 0 };
const MAX_CHANGE_COUNT = 100;

function mergeChanges(recordsById, changesById) {
    if (changesById.size === 0) {
        return recordsById;
    }
    const mergedRecordsById = new Map(recordsById);
    changesById.forEach((record, id) => (record ? mergedRecordsById.set(id, record) : mergedRecordsById.delete(id)));
    return mergedRecordsById;
}

function addChanges(collection, changes) {
    const changesById = new Map([...collection.changesById, ...changes]);
    // Until the load ends, the changes must stay apart: they are newer than the records that it is reading.
    if (changesById.size <= MAX_CHANGE_COUNT || collection.loadStatus !== 'loaded') {
        return { changesById };
    }
    return { recordsById: mergeChanges(collection.recordsById, changesById), changesById: new Map() };
}

function addLoadedRecords(collection, { records, unreadableCount }) {
    if (collection.loadStatus === 'loaded') {
        return {};
    }
    return { loadStatus: 'loaded', recordsById: new Map(records.map(record => [record.id, record])), unreadableCount };
}

function createCollectionReducer(getChangedFields) {
    return (state, { payload }) => {
        const collection = original(state)[payload.kind] ?? PENDING_COLLECTION;
        // Immer does not traverse a frozen object.
        state[payload.kind] = Object.freeze({ ...collection, ...getChangedFields(collection, payload) });
    };
}

/** The stored records that have been loaded or written, as one collection per record kind. */
export const recordsSlice = createSlice({
    name: 'records',
    initialState: {},
    reducers: {
        collectionLoaded: createCollectionReducer(addLoadedRecords),
        collectionLoadFailed: createCollectionReducer(() => ({ loadStatus: 'failed' })),
        collectionCleared: createCollectionReducer(() => ({ ...PENDING_COLLECTION, loadStatus: 'loaded' })),
        recordsSaved: createCollectionReducer((collection, { records }) => {
            const changes = records.map(record => [record.id, record]);
            return addChanges(collection, changes);
        }),
        recordsDeleted: createCollectionReducer((collection, { ids }) => {
            const changes = ids.map(id => [id, null]);
            return addChanges(collection, changes);
        }),
    },
});

export const { collectionLoaded, collectionLoadFailed, collectionCleared, recordsSaved, recordsDeleted } =
    recordsSlice.actions;

/**
 * Returns the selectors of one record type. `selectAll` sorts by the ISO timestamp `sortFieldName`, newest first. It and
 * `selectById` leave out the records in Recently Deleted, and the selectors named `Stored` include them.
 */
export function createCollection(recordType, sortFieldName) {
    const selectCollection = state => state.records[recordType.kind] ?? PENDING_COLLECTION;
    const compareRecords = (first, second) => (first[sortFieldName] < second[sortFieldName] ? 1 : -1);

    const selectAllStored = createSelector(
        [state => selectCollection(state).recordsById, state => selectCollection(state).changesById],
        (recordsById, changesById) => [...mergeChanges(recordsById, changesById).values()],
    );

    function selectStoredById(state, id) {
        const { recordsById, changesById } = selectCollection(state);
        return (changesById.has(id) ? changesById : recordsById).get(id) ?? undefined;
    }

    function selectById(state, id) {
        const record = selectStoredById(state, id);
        return record?.deletedAt ? undefined : record;
    }

    return {
        recordType,
        selectLoadStatus: state => selectCollection(state).loadStatus,
        selectUnreadableCount: state => selectCollection(state).unreadableCount,
        selectById,
        selectAll: createSelector([selectAllStored], records =>
            records.filter(record => !record.deletedAt).sort(compareRecords),
        ),
        selectDeleted: createSelector([selectAllStored], records => records.filter(record => record.deletedAt)),
        selectStoredById,
        selectAllStored,
    };
}

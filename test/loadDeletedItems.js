import { listRecords } from '~/store/actions/collections';
import { RECOVERABLE_COLLECTIONS, selectDeletedItems } from '~/store/reducers/recentlyDeleted';

/** Returns a thunk that loads every collection of Recently Deleted and resolves with its items. */
export function loadDeletedItems() {
    return async (dispatch, getState) => {
        await Promise.all(RECOVERABLE_COLLECTIONS.map(collection => dispatch(listRecords(collection))));
        return selectDeletedItems(getState());
    };
}

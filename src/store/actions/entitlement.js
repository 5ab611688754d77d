import { ENTITLEMENT_RECORD } from '~/storage/entitlementRecord';
import { readRecord, removeRecords, writeRecords } from '~/storage/records';
import { entitlementChanged } from '~/store/reducers/account';

/** Applies an entitlement, or null, at once, and then stores it. */
export function saveEntitlement({ userId, entitlement }) {
    return async (dispatch, getState, { keyValueStore }) => {
        dispatch(entitlementChanged({ userId, entitlement }));

        return entitlement
            ? writeRecords(keyValueStore, [{ recordType: ENTITLEMENT_RECORD, record: { ...entitlement, id: userId } }])
            : removeRecords(keyValueStore, [{ recordType: ENTITLEMENT_RECORD, id: userId }]);
    };
}

/** Loads the account's stored entitlement, which is what keeps PRO unlocked offline. */
export function loadEntitlement(userId) {
    return async (dispatch, getState, { keyValueStore }) => {
        const entitlement = await readRecord(keyValueStore, ENTITLEMENT_RECORD, userId);
        dispatch(entitlementChanged({ userId, entitlement }));
    };
}

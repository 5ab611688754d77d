import { logError } from '~/global/logger';
import { ENTITLEMENT_RECORD } from '~/storage/entitlementRecord';
import { readRecord, removeRecords, writeRecords } from '~/storage/records';
import { entitlementChanged } from '~/store/reducers/account';

/** Applies and stores an entitlement, or null. The server holds it too, so a failed write is only logged. */
export function saveEntitlement({ userId, entitlement }) {
    return async (dispatch, getState, { keyValueStore }) => {
        dispatch(entitlementChanged({ userId, entitlement }));

        const write = entitlement
            ? writeRecords(keyValueStore, [{ recordType: ENTITLEMENT_RECORD, record: { ...entitlement, id: userId } }])
            : removeRecords(keyValueStore, [{ recordType: ENTITLEMENT_RECORD, id: userId }]);
        await write.catch(error => logError('saveEntitlement', error));
    };
}

/** Loads the account's stored entitlement, which is what keeps PRO unlocked offline. An unreadable one counts as none. */
export function loadEntitlement(userId) {
    return async (dispatch, getState, { keyValueStore }) => {
        try {
            dispatch(
                entitlementChanged({ userId, entitlement: await readRecord(keyValueStore, ENTITLEMENT_RECORD, userId) }),
            );
        } catch (error) {
            logError('loadEntitlement', error);
        }
    };
}

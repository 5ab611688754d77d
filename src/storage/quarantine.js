import { logError } from '~/global/logger';

import { getRecordKey, readRecord } from './records';

// A quarantined value has the key `quarantine:<kind>:<id>:<ISO time>`.
const KEY_PREFIX = 'quarantine:';

/**
 * Reads a record that its caller will overwrite, or null when there is none. An unreadable one is first moved to a key of
 * its own, so that it neither blocks the feature nor is lost. A storage failure still rejects.
 */
export async function readOrQuarantineRecord(keyValueStore, recordType, id) {
    try {
        return await readRecord(keyValueStore, recordType, id);
    } catch (error) {
        if (error.code !== 'record-unreadable') {
            throw error;
        }
        logError('readOrQuarantineRecord', error);
        const key = getRecordKey(recordType, id);
        const value = await keyValueStore.getItem(key);
        await keyValueStore.setItems([[`${KEY_PREFIX}${key}:${new Date().toISOString()}`, value]]);
        await keyValueStore.removeItems([key]);
        return null;
    }
}

/** Resolves with the number of quarantined records. */
export async function countQuarantinedRecords(keyValueStore) {
    return (await keyValueStore.listKeys()).filter(key => key.startsWith(KEY_PREFIX)).length;
}

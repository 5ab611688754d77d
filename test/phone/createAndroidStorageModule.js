import { ANDROID_DATABASE_SIZE_MB } from '../../config/storageLimits';

const MAX_DATABASE_SIZE_BYTES = ANDROID_DATABASE_SIZE_MB * 1024 * 1024;
const CURSOR_WINDOW_SIZE_BYTES = 2 * 1024 * 1024;
const PAGE_SIZE_BYTES = 4096;

function sumRowSizes(entries) {
    return entries.reduce((sum, [key, value]) => sum + (value === null ? 0 : Buffer.byteLength(key + value)), 0);
}

/**
 * Stands in for one process's AsyncStorageModule.java. `storage.entries` holds its rows. A call is one SQLite transaction,
 * whose journal needs free space for the rows that it replaces or removes.
 */
export function createAndroidStorageModule(disk, storage) {
    const rows = storage.entries;
    const readRow = key => [key, rows.get(key) ?? null];
    const isUnreadable = key => key === storage.unreadableKey || sumRowSizes([readRow(key)]) > CURSOR_WINDOW_SIZE_BYTES;
    let databaseSizeBytes = sumRowSizes([...rows]);

    function runTransaction(entries) {
        disk.onChange();
        const oldSizeBytes = sumRowSizes(entries.map(([key]) => readRow(key)));
        const newSizeBytes = sumRowSizes(entries);
        // The database file does not shrink.
        const growthBytes = Math.max(0, newSizeBytes - oldSizeBytes);
        const journalSizeBytes = PAGE_SIZE_BYTES + oldSizeBytes;
        if (journalSizeBytes + growthBytes > disk.freeBytes || databaseSizeBytes + growthBytes > MAX_DATABASE_SIZE_BYTES) {
            return [{ message: 'database or disk is full (code 13 SQLITE_FULL)' }];
        }
        entries.forEach(([key, value]) => (value === null ? rows.delete(key) : rows.set(key, value)));
        databaseSizeBytes += newSizeBytes - oldSizeBytes;
        disk.freeBytes -= growthBytes;
        storage.writtenByteCount += newSizeBytes;
        return [];
    }

    return {
        getAllKeys: () => [null, [...rows.keys()]],
        multiGet: keys =>
            keys.some(isUnreadable)
                ? [{ message: 'Row too big to fit into CursorWindow' }, null]
                : [null, keys.map(readRow)],
        multiSet: runTransaction,
        multiRemove: keys => (keys.length > 0 ? runTransaction(keys.map(key => [key, null])) : []),
    };
}

import { AppError } from '~/errors/AppError';

import { ANDROID_DATABASE_SIZE_MB } from '../../config/storageLimits';

const ANDROID_DATABASE_SIZE_BYTES = ANDROID_DATABASE_SIZE_MB * 1024 * 1024;
const ANDROID_MAX_ROW_BYTES = 2_000_000;

function assertAndroidLimits(items) {
    const rowSizes = [...items].map(([key, value]) => Buffer.byteLength(key + value));
    const largestRowBytes = Math.max(...rowSizes);
    const totalBytes = rowSizes.reduce((sum, sizeBytes) => sum + sizeBytes, 0);

    if (largestRowBytes > ANDROID_MAX_ROW_BYTES) {
        throw new AppError('record-too-large', `row size ${largestRowBytes} exceeds ${ANDROID_MAX_ROW_BYTES} bytes`);
    }
    if (totalBytes > ANDROID_DATABASE_SIZE_BYTES) {
        throw new AppError('disk-full', `database size ${totalBytes} exceeds ${ANDROID_DATABASE_SIZE_BYTES} bytes`);
    }
}

/** Creates an in-memory key-value store. `items` is its Map, and `setDiskFull` makes writes fail. */
export function createMemoryKeyValueStore({ hasAndroidLimits = false } = {}) {
    const items = new Map();
    let isDiskFull = false;

    return {
        getItem: async key => items.get(key) ?? null,
        getItems: async keys => keys.map(key => [key, items.get(key) ?? null]),
        listKeys: async () => [...items.keys()],
        async setItems(entries) {
            if (isDiskFull) {
                throw new AppError('disk-full', `no space for ${entries.length} entries`);
            }
            if (hasAndroidLimits) {
                assertAndroidLimits(new Map([...items, ...entries]));
            }
            entries.forEach(([key, value]) => items.set(key, value));
        },
        async removeItems(keys) {
            keys.forEach(key => items.delete(key));
        },

        items,
        setDiskFull(value) {
            isDiskFull = value;
        },
    };
}

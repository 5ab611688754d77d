import AsyncStorage from '@react-native-async-storage/async-storage';

import { logError } from '~/global/logger';

async function readEntry(key) {
    try {
        return [key, await AsyncStorage.getItem(key)];
    } catch (error) {
        logError('readEntry', error);
        return [key, null];
    }
}

/** Reads `[key, value]` for each key. The value is null when the key is missing or cannot be read. */
export async function readEntries(keys) {
    try {
        return await AsyncStorage.multiGet(keys);
    } catch {
        // One unreadable value fails the whole multiGet.
        return Promise.all(keys.map(readEntry));
    }
}

/** Writes `[key, value]` entries. A null value removes its key. */
export async function writeEntries(entries) {
    const storedEntries = entries.filter(([, value]) => value !== null);
    const removedKeys = entries.filter(([, value]) => value === null).map(([key]) => key);

    await Promise.all([
        removedKeys.length > 0 && AsyncStorage.multiRemove(removedKeys),
        // multiSet throws for an empty list.
        storedEntries.length > 0 && AsyncStorage.multiSet(storedEntries),
    ]);
}

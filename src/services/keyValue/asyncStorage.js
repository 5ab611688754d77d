import AsyncStorage from '@react-native-async-storage/async-storage';

import { logError } from '~/global/logger';

// multiGet compares each key with every earlier one, so its time is quadratic in the length of a call.
const READ_CHUNK_LENGTH = 200;

// iOS drops a key whose file it failed to read, so null cannot be trusted to mean missing here.
async function retryRead(key) {
    const value = await AsyncStorage.getItem(key).catch(error => logError('retryRead', error));
    return [key, value ?? ''];
}

async function readChunk(keys) {
    try {
        return await AsyncStorage.multiGet(keys);
    } catch {
        // One unreadable value fails the whole multiGet.
        return Promise.all(keys.map(retryRead));
    }
}

/** Reads `[key, value]` for each key. The value is null when the key is missing, and empty when it cannot be read. */
export async function readEntries(keys) {
    const entries = [];
    for (let offset = 0; offset < keys.length; offset += READ_CHUNK_LENGTH) {
        entries.push(...(await readChunk(keys.slice(offset, offset + READ_CHUNK_LENGTH))));
    }
    return entries;
}

/** Writes `[key, value]` entries. Unlike multiSet, it accepts an empty list. */
export async function writeEntries(entries) {
    if (entries.length > 0) {
        await AsyncStorage.multiSet(entries);
    }
}

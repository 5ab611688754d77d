import { Platform } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { AppError } from '~/errors/AppError';
import { createSerialQueue } from '~/global/createSerialQueue';
import { logError } from '~/global/logger';

import { classifyWriteError } from './files/fileSystem';
import { readEntries, writeEntries } from './keyValue/asyncStorage';
import { IOS_STORAGE } from './keyValue/iosStorage';
import { reserveSpace, runWithReservedSpace } from './keyValue/reservedSpace';

// Android writes a row larger than its 2 MiB cursor window, but can never read it back.
const MAX_ROW_SIZE_BYTES = 2_000_000;

const ANDROID_STORAGE = { initialize() {}, setItems: writeEntries, removeItems: keys => AsyncStorage.multiRemove(keys) };

function assertRowSize([key, value]) {
    const sizeBytes = new TextEncoder().encode(key + value).length;
    if (sizeBytes > MAX_ROW_SIZE_BYTES) {
        throw new AppError('record-too-large', `row size ${sizeBytes} exceeds MAX_ROW_SIZE_BYTES ${MAX_ROW_SIZE_BYTES}`);
    }
}

async function throwWriteError(error) {
    throw await classifyWriteError(error);
}

function removePadding(value) {
    return value?.trimEnd() ?? null;
}

// SQLite's journal is as large as the rows that one call removes, so a call that does not fit is split.
async function removeInParts(storage, keys) {
    try {
        await storage.removeItems(keys);
    } catch (error) {
        if (keys.length <= 1) {
            throw error;
        }
        const middleIndex = Math.floor(keys.length / 2);
        await removeInParts(storage, keys.slice(0, middleIndex));
        await removeInParts(storage, keys.slice(middleIndex));
    }
}

/**
 * Creates the store of JSON texts on AsyncStorage. Calls apply in order. Each key changes atomically, but a kill can apply
 * only some keys of one call. `removeItems` works on a full disk.
 */
export function createKeyValueStore() {
    const storage = Platform.OS === 'ios' ? IOS_STORAGE : ANDROID_STORAGE;
    const enqueueTask = createSerialQueue();

    enqueueTask(storage.initialize).catch(error => logError('initializeStorage', error));
    reserveSpace();

    function removeKeys(keys) {
        return storage.removeItems(keys).catch(() => runWithReservedSpace(() => removeInParts(storage, keys)));
    }

    return {
        getItem: async key => removePadding(await enqueueTask(() => AsyncStorage.getItem(key))),
        async getItems(keys) {
            const entries = await enqueueTask(() => readEntries(keys));
            return entries.map(entry => [entry[0], removePadding(entry[1])]);
        },
        listKeys: () => enqueueTask(() => AsyncStorage.getAllKeys()),
        async setItems(entries) {
            entries.forEach(assertRowSize);
            await enqueueTask(() => storage.setItems(entries)).catch(throwWriteError);
        },
        removeItems: keys => enqueueTask(() => removeKeys(keys)).catch(throwWriteError),
    };
}

import { Platform } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { AppError } from '~/errors/AppError';

import { classifyWriteError } from './files/fileSystem';
import { readEntries, writeEntries } from './keyValue/asyncStorage';
import { createRollbackJournal, JOURNAL_KEY } from './keyValue/createRollbackJournal';

// Android writes a row larger than its 2 MiB cursor window, but can never read it back.
const MAX_ROW_SIZE_BYTES = 2_000_000;

// On Android each multiSet and multiRemove is an SQLite transaction already.
const DIRECT_STORAGE = { runRead: read => read(), writeEntries };

function assertRowSize([key, value]) {
    const sizeBytes = new TextEncoder().encode(key + value).length;
    if (sizeBytes > MAX_ROW_SIZE_BYTES) {
        throw new AppError('record-too-large', `row size ${sizeBytes} exceeds MAX_ROW_SIZE_BYTES ${MAX_ROW_SIZE_BYTES}`);
    }
}

/** Creates the key-value store on AsyncStorage. Each `setItems` and `removeItems` call applies whole or not at all. */
export function createKeyValueStore() {
    const storage = Platform.OS === 'ios' ? createRollbackJournal() : DIRECT_STORAGE;

    async function commitEntries(entries) {
        try {
            await storage.writeEntries(entries);
        } catch (error) {
            throw await classifyWriteError(error);
        }
    }

    return {
        getItem: key => storage.runRead(() => AsyncStorage.getItem(key)),
        getItems: keys => storage.runRead(() => readEntries(keys)),
        async listKeys() {
            const keys = await storage.runRead(() => AsyncStorage.getAllKeys());
            return keys.filter(key => key !== JOURNAL_KEY);
        },
        async setItems(entries) {
            entries.forEach(assertRowSize);
            await commitEntries(entries);
        },
        removeItems: keys => commitEntries(keys.map(key => [key, null])),
    };
}

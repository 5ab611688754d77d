import AsyncStorage from '@react-native-async-storage/async-storage';

import { readEntries, writeEntries } from './asyncStorage';

/*
 * On iOS, AsyncStorage keeps each value of up to MAX_INLINE_LENGTH in one manifest, which it rewrites whole, and each longer
 * value in a file of its own. Every value is padded past that length, because an inline value
 *   - costs a rewrite of all the others on each save,
 *   - needs free space to be removed,
 *   - is lost by a kill when it replaces a long one, whose file is deleted before the manifest is written.
 */
const MAX_INLINE_LENGTH = 1024;
const MANIFEST_ERROR_PATTERN = /^Failed to write manifest/;
const JOURNAL_KEY = 'rollbackJournal';

// An inline value must become inline again: the manifest on disk still holds it, and would hide a file of that key.
function restoreEntries(entries) {
    const missingKeys = entries.filter(([, value]) => value === null).map(([key]) => key);
    return Promise.allSettled([AsyncStorage.multiRemove(missingKeys), writeEntries(entries.filter(([, value]) => value))]);
}

async function setItems(entries) {
    const previousEntries = await readEntries(entries.map(([key]) => key));
    try {
        await writeEntries(entries.map(([key, value]) => [key, value.padEnd(MAX_INLINE_LENGTH + 1)]));
    } catch (error) {
        // The native cache would continue to serve the values that it failed to write.
        await restoreEntries(previousEntries);
        throw error;
    }
}

async function removeItems(keys) {
    // Records that were stored without padding stay inline until their next save.
    const inlineEntries = (await readEntries(keys)).filter(([, value]) => value && value.length <= MAX_INLINE_LENGTH);
    try {
        await AsyncStorage.multiRemove(keys);
    } catch (error) {
        // A key whose file is deleted reads as missing, even while the manifest on disk still lists it.
        if (inlineEntries.length > 0 || !MANIFEST_ERROR_PATTERN.test(error.message)) {
            await Promise.allSettled([writeEntries(inlineEntries)]);
            throw error;
        }
    }
}

// Version 1 stored the previous entries under JOURNAL_KEY during each write, and a kill could leave them there.
async function rollBackJournal() {
    const previousEntries = JSON.parse(await AsyncStorage.getItem(JOURNAL_KEY));
    if (previousEntries === null) {
        return;
    }
    const results = await restoreEntries(previousEntries);
    // It is removed after a failure too, or the next launch would undo newer writes. That frees space for a retry.
    await removeItems([JOURNAL_KEY]);
    if (results.some(result => result.status === 'rejected')) {
        await restoreEntries(previousEntries);
    }
}

export const IOS_STORAGE = { initialize: rollBackJournal, setItems, removeItems };

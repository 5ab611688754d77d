import * as v from 'valibot';

import { createSerialQueue } from '~/global/createSerialQueue';
import { logError } from '~/global/logger';

/*
 * Every launch looks for drafts and unconfirmed requests, and AsyncStorage can only list all of its keys. Their keys are
 * therefore also stored under INDEX_KEY. A key enters the index before its value is written, and leaves it after its value is
 * removed, so a kill or a full disk leaves at most a key without a value.
 */
export const INDEX_KEY = 'keyIndex';

// A wider pattern needs a new INDEX_KEY, because a stored index lacks the added keys.
const INDEXED_KEY_PATTERN = /^(accountDeletion|deliveryRequest|unfinishedWork|(quarantine:)?requestQueue):/;
const INDEX_SCHEMA = v.pipe(v.string(), v.parseJson(), v.array(v.pipe(v.string(), v.regex(INDEXED_KEY_PATTERN))));

const indexedStoresByStore = new WeakMap();

/** Returns whether the index covers `key`, or the keys that start with it. */
export function isIndexedKey(key) {
    return INDEXED_KEY_PATTERN.test(key);
}

function createIndexedStore(keyValueStore) {
    const enqueueTask = createSerialQueue();
    const writeIndex = keys => keyValueStore.setItems([[INDEX_KEY, JSON.stringify([...keys])]]);
    // Listing and removing must work on a full disk.
    const logWriteError = error => logError('writeKeyIndex', error);

    async function readOrRebuildIndex() {
        const json = await keyValueStore.getItem(INDEX_KEY).catch(error => logError('readKeyIndex', error));
        const { success, output } = v.safeParse(INDEX_SCHEMA, json);
        if (success) {
            return output;
        }
        const keys = (await keyValueStore.listKeys()).filter(isIndexedKey);
        await writeIndex(keys).catch(logWriteError);
        return keys;
    }

    async function setItems(entries) {
        const previousKeys = await readOrRebuildIndex();
        const keys = new Set([...previousKeys, ...entries.map(([key]) => key)]);
        if (keys.size > previousKeys.length) {
            await writeIndex(keys);
        }
        await keyValueStore.setItems(entries);
    }

    async function removeItems(removedKeys) {
        await keyValueStore.removeItems(removedKeys);
        const previousKeys = await readOrRebuildIndex();
        const removedKeySet = new Set(removedKeys);
        const keys = previousKeys.filter(key => !removedKeySet.has(key));
        if (keys.length < previousKeys.length) {
            await writeIndex(keys).catch(logWriteError);
        }
    }

    return {
        listKeys: () => enqueueTask(readOrRebuildIndex),
        setItems: entries => enqueueTask(() => setItems(entries)),
        removeItems: keys => enqueueTask(() => removeItems(keys)),
    };
}

/**
 * Returns the `listKeys`, `setItems` and `removeItems` for the indexed keys of `keyValueStore`. Calls apply in order. A missing
 * or damaged index is rebuilt from a listing of all keys.
 */
export function getIndexedStore(keyValueStore) {
    if (!indexedStoresByStore.has(keyValueStore)) {
        indexedStoresByStore.set(keyValueStore, createIndexedStore(keyValueStore));
    }
    return indexedStoresByStore.get(keyValueStore);
}

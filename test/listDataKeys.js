import { INDEX_KEY } from '~/storage/keyIndex';

/** Returns the keys of an in-memory key-value store, without that of the key index. */
export function listDataKeys(keyValueStore) {
    return [...keyValueStore.items.keys()].filter(key => key !== INDEX_KEY);
}

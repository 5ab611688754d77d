import { Platform } from 'react-native';

// A mock of AsyncStorage. Android commits a call in one transaction. iOS writes each long value to its own file and then
// the manifest with the short ones, goes on after a failure, and answers reads from memory.

const MAX_INLINE_LENGTH = 1024;
const DISK_FULL_MESSAGES = {
    android: 'database or disk is full (code 13 SQLITE_FULL)',
    ios: 'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "The volume is out of space."',
};

let manifest;
let valueFiles;
let memory;

/** The faults to inject. Only the next `remainingWriteCount` disk writes succeed. */
export const faults = {};

/** Starts a new process on the same disk, without faults. */
export function restartStorage() {
    const entries = [...manifest].map(([key, inlineValue]) => [key, inlineValue ?? valueFiles.get(key)]);
    memory = new Map(entries.filter(([, value]) => value !== undefined));
    Object.assign(faults, { remainingWriteCount: Infinity, unreadableKey: null });
}

/** Starts a new process on an empty disk. */
export function resetStorage() {
    manifest = new Map();
    valueFiles = new Map();
    restartStorage();
}

function isInline(value) {
    return Platform.OS === 'android' || value.length <= MAX_INLINE_LENGTH;
}

function writeToDisk(write) {
    faults.remainingWriteCount -= 1;
    if (faults.remainingWriteCount >= 0) {
        write();
    }
}

function applyEntry([key, value]) {
    if (value === null) {
        memory.delete(key);
    } else {
        memory.set(key, value);
    }
    if (value === null || isInline(value)) {
        valueFiles.delete(key);
    } else {
        writeToDisk(() => valueFiles.set(key, value));
    }
}

async function applyEntries(entries) {
    const previousMemory = new Map(memory);
    entries.forEach(applyEntry);
    writeToDisk(() => {
        manifest = new Map([...memory].map(([key, value]) => [key, isInline(value) ? value : null]));
    });
    if (faults.remainingWriteCount < 0) {
        memory = Platform.OS === 'android' ? previousMemory : memory;
        throw new Error(DISK_FULL_MESSAGES[Platform.OS]);
    }
}

async function multiGet(keys) {
    if (keys.includes(faults.unreadableKey)) {
        throw new Error('Row too big to fit into CursorWindow');
    }
    return keys.map(key => [key, memory.get(key) ?? null]);
}

function multiSet(entries) {
    if (entries.length === 0) {
        throw new Error('[AsyncStorage] Expected array of key-value pairs as first argument to multiSet');
    }
    return applyEntries(entries);
}

export default {
    multiGet,
    multiSet,
    multiRemove: keys => applyEntries(keys.map(key => [key, null])),
    getAllKeys: async () => [...memory.keys()],
    getItem: async key => (await multiGet([key]))[0][1],
    setItem: (key, value) => applyEntries([[key, value]]),
    removeItem: key => applyEntries([[key, null]]),
};

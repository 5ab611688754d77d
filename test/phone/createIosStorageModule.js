const MAX_INLINE_LENGTH = 1024;
const MANIFEST_FILE_NAME = 'manifest.json';
const NO_SPACE_DESCRIPTION = 'Error Domain=NSCocoaErrorDomain Code=640 "The volume is out of space."';

/**
 * Stands in for one process's RNCAsyncStorage.mm. `storage.entries` holds its files by name: the manifest, and one file per
 * long value. Like the original, it continues after a failed write, and its memory keeps what it failed to write.
 */
export function createIosStorageModule(disk, storage) {
    const files = storage.entries;
    const manifest = new Map(Object.entries(JSON.parse(files.get(MANIFEST_FILE_NAME) ?? '{}')));
    const cache = new Map();
    const getFileSize = fileName => Buffer.byteLength(files.get(fileName) ?? '');

    // An atomic write needs space for the new file while the old one still exists.
    function writeFile(fileName, text) {
        disk.onChange();
        const sizeBytes = Buffer.byteLength(text);
        if (sizeBytes > disk.freeBytes) {
            return false;
        }
        disk.freeBytes += getFileSize(fileName) - sizeBytes;
        storage.writtenByteCount += sizeBytes;
        files.set(fileName, text);
        return true;
    }

    function deleteValueFile(key) {
        if (manifest.get(key) === null) {
            disk.onChange();
            disk.freeBytes += getFileSize(key);
            files.delete(key);
            cache.delete(key);
        }
    }

    function writeManifest(errors) {
        if (!writeFile(MANIFEST_FILE_NAME, JSON.stringify(Object.fromEntries(manifest)))) {
            errors.push({ message: `Failed to write manifest file.${NO_SPACE_DESCRIPTION}` });
        }
    }

    function readValue(key, errors) {
        if (manifest.get(key) !== null) {
            return manifest.get(key) ?? null;
        }
        const isUnreadable = key === storage.unreadableKey;
        if (isUnreadable) {
            errors.push({ message: 'Failed to read storage file.', key });
        }
        const value = isUnreadable ? null : (cache.get(key) ?? files.get(key) ?? null);
        if (value === null) {
            manifest.delete(key);
        }
        return value;
    }

    /** Returns whether the manifest has changed. */
    function writeEntry([key, value], errors) {
        if (value.length <= MAX_INLINE_LENGTH) {
            deleteValueFile(key);
            manifest.set(key, value);
            return true;
        }
        cache.set(key, value);
        if (!writeFile(key, value)) {
            errors.push({ message: `Failed to write value.${NO_SPACE_DESCRIPTION}`, key });
            return false;
        }
        const isStoredInFile = manifest.get(key) === null;
        manifest.set(key, null);
        return !isStoredInFile;
    }

    return {
        getAllKeys: () => [null, [...manifest.keys()]],
        multiGet(keys) {
            const errors = [];
            return [errors, keys.map(key => [key, readValue(key, errors)])];
        },
        multiSet(entries) {
            const errors = [];
            if (entries.map(entry => writeEntry(entry, errors)).includes(true)) {
                writeManifest(errors);
            }
            return [errors];
        },
        multiRemove(keys) {
            const errors = [];
            keys.forEach(deleteValueFile);
            if (keys.map(key => manifest.delete(key)).includes(true)) {
                writeManifest(errors);
            }
            return [errors];
        },
    };
}

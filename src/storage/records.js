import { AppError } from '~/errors/AppError';

/*
 * A record is a JSON object under the key `<kind>:<id>`. A record type describes one kind:
 *   kind        the key's prefix
 *   fieldTypes  the type of each required field: 'string', 'number', 'boolean', 'object' or 'array'
 *   migrations  migrations[i] converts a record of schemaVersion i + 1 to the next version
 */

/** Returns the key under which a record is stored. */
export function getRecordKey(recordType, id) {
    return `${recordType.kind}:${id}`;
}

async function listRecordKeys(keyValueStore, recordType) {
    const keyPrefix = getRecordKey(recordType, '');
    return (await keyValueStore.listKeys()).filter(key => key.startsWith(keyPrefix));
}

function getSchemaVersion(recordType) {
    return recordType.migrations.length + 1;
}

// A plain loop without calls, because it runs for every record of a collection and the phone has no JIT.
function hasRequiredFields(record, { fieldTypes }) {
    for (const fieldName in fieldTypes) {
        const value = record[fieldName];
        const expectedType = fieldTypes[fieldName];
        const isValid = expectedType === 'array' ? Array.isArray(value) : value !== null && typeof value === expectedType;
        if (!isValid) {
            return false;
        }
    }
    return true;
}

/** Returns `record` as it is stored, with the current schemaVersion. */
export function addSchemaVersion(recordType, record) {
    return { ...record, schemaVersion: getSchemaVersion(recordType) };
}

/** Migrates a stored record to the current schemaVersion. Returns null for a damaged record or a newer version. */
export function migrateRecord(recordType, storedRecord) {
    const storedVersion = storedRecord?.schemaVersion;
    const currentVersion = getSchemaVersion(recordType);
    if (!Number.isInteger(storedVersion) || storedVersion < 1 || storedVersion > currentVersion) {
        return null;
    }

    let record = storedRecord;
    for (let version = storedVersion; version < currentVersion; version++) {
        record = { ...recordType.migrations[version - 1](record), schemaVersion: version + 1 };
    }
    return hasRequiredFields(record, recordType) ? record : null;
}

function parseRecord(recordType, json) {
    try {
        return migrateRecord(recordType, JSON.parse(json));
    } catch {
        return null;
    }
}

/** Reads one record, or null when it does not exist. Rejects with 'record-unreadable' when it cannot be parsed. */
export async function readRecord(keyValueStore, recordType, id) {
    const json = await keyValueStore.getItem(getRecordKey(recordType, id));
    if (json === null) {
        return null;
    }
    const record = parseRecord(recordType, json);
    if (!record) {
        throw new AppError('record-unreadable', `record of kind ${recordType.kind} is damaged or has a newer schemaVersion`);
    }
    return record;
}

/** Reads every record of a type as `{ records, unreadableCount }`. An unreadable record stays in storage. */
export async function readAllRecords(keyValueStore, recordType) {
    const entries = await keyValueStore.getItems(await listRecordKeys(keyValueStore, recordType));
    const records = entries.map(entry => parseRecord(recordType, entry[1])).filter(Boolean);
    return { records, unreadableCount: entries.length - records.length };
}

/** Stores `writes`, a list of `{ recordType, record }`, in one call to the key-value store. */
export async function writeRecords(keyValueStore, writes) {
    const entries = writes.map(({ recordType, record }) => {
        const storedRecord = addSchemaVersion(recordType, record);
        if (!migrateRecord(recordType, storedRecord)) {
            throw new TypeError(`record of kind ${recordType.kind} does not match its fieldTypes`);
        }
        return [getRecordKey(recordType, record.id), JSON.stringify(storedRecord)];
    });
    await keyValueStore.setItems(entries);
}

/** Removes `removals`, a list of `{ recordType, id }`, in one call to the key-value store. */
export async function removeRecords(keyValueStore, removals) {
    await keyValueStore.removeItems(removals.map(({ recordType, id }) => getRecordKey(recordType, id)));
}

/** Removes every record of a type, the unreadable ones included. */
export async function removeAllRecords(keyValueStore, recordType) {
    await keyValueStore.removeItems(await listRecordKeys(keyValueStore, recordType));
}

import * as v from 'valibot';

import { AppError } from '~/errors/AppError';

import { getIndexedStore, isIndexedKey } from './keyIndex';

/*
 * A record is a JSON object under the key `<kind>:<id>`. A record type describes one kind:
 *   kind        the key's prefix
 *   schema      the valibot schema that each read and write checks; fields that it does not name are kept
 *   migrations  migrations[i] converts a record of schemaVersion i + 1 to the next version
 */

/** Returns the key under which a record is stored. */
export function getRecordKey(recordType, id) {
    return `${recordType.kind}:${id}`;
}

function getStoreOfType(keyValueStore, recordType) {
    return isIndexedKey(getRecordKey(recordType, '')) ? getIndexedStore(keyValueStore) : keyValueStore;
}

/** Resolves with the key of every record of a type, the unreadable ones included. */
export async function listRecordKeys(keyValueStore, recordType) {
    const keyPrefix = getRecordKey(recordType, '');
    return (await getStoreOfType(keyValueStore, recordType).listKeys()).filter(key => key.startsWith(keyPrefix));
}

/** Returns the schemaVersion at which records of a type are written. */
export function getSchemaVersion(recordType) {
    return recordType.migrations.length + 1;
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
    return v.is(recordType.schema, record) ? record : null;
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

/**
 * Reads every record of a type as `{ records, unreadableCount, unreadableEntries }`. An unreadable record stays in storage,
 * and is listed as `[id, text]`.
 */
export async function readAllRecords(keyValueStore, recordType) {
    const records = [];
    const unreadableEntries = [];
    for (const entry of await keyValueStore.getItems(await listRecordKeys(keyValueStore, recordType))) {
        const record = parseRecord(recordType, entry[1]);
        if (record) {
            records.push(record);
        } else if (entry[1] !== null) {
            unreadableEntries.push([entry[0].slice(getRecordKey(recordType, '').length), entry[1]]);
        }
    }
    return { records, unreadableCount: unreadableEntries.length, unreadableEntries };
}

/** Splits `changes`, each with a `recordType`, into runs of consecutive changes of one type. */
export function groupByRecordType(changes) {
    const groups = [];
    for (const change of changes) {
        if (groups.at(-1)?.[0].recordType !== change.recordType) {
            groups.push([]);
        }
        groups.at(-1).push(change);
    }
    return groups;
}

function createEntry({ recordType, record }) {
    const { issues } = v.safeParse(recordType.schema, record, { abortEarly: true });
    if (issues) {
        // The issue's own message can quote a letter's text.
        throw new TypeError(
            `record of kind ${recordType.kind} fails its schema at ${v.getDotPath(issues[0]) ?? 'its root'}`,
        );
    }
    return [getRecordKey(recordType, record.id), JSON.stringify(addSchemaVersion(recordType, record))];
}

/**
 * Stores `writes`, a list of `{ recordType, record }`, in order, so a kill or a failure leaves a prefix of them.
 * Consecutive records of one type are one batch, of which a kill can leave any subset.
 */
export async function writeRecords(keyValueStore, writes) {
    for (const group of groupByRecordType(writes)) {
        await getStoreOfType(keyValueStore, group[0].recordType).setItems(group.map(createEntry));
    }
}

/** Removes `removals`, a list of `{ recordType, id }`, in the order and batches of writeRecords. It needs no free space. */
export async function removeRecords(keyValueStore, removals) {
    for (const group of groupByRecordType(removals)) {
        const keys = group.map(({ recordType, id }) => getRecordKey(recordType, id));
        await getStoreOfType(keyValueStore, group[0].recordType).removeItems(keys);
    }
}

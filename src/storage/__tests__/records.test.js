import * as v from 'valibot';

import { createMemoryKeyValueStore } from '../../../test/services/createMemoryKeyValueStore';
import { readAllRecords, readRecord, removeRecords, writeRecords } from '../records';
import { createRecordSchema } from '../schemas';

const NOTE_RECORD = { kind: 'note', schema: createRecordSchema({ lines: v.array(v.string()) }), migrations: [] };
const VALID_NOTE = { id: 'valid', lines: ['first'] };
const UNREADABLE_VALUES = [
    ['truncated JSON', '{"id":"bad","lin'],
    ['JSON null', 'null'],
    ['a missing field', '{"id":"bad","schemaVersion":1}'],
    ['a field of the wrong type', '{"id":"bad","lines":{},"schemaVersion":1}'],
    ['a newer schemaVersion', '{"id":"bad","lines":[],"schemaVersion":2}'],
];

async function createStoreWithNote() {
    const keyValueStore = createMemoryKeyValueStore();
    await writeRecords(keyValueStore, [{ recordType: NOTE_RECORD, record: VALID_NOTE }]);
    return keyValueStore;
}

test('a record is stored under its kind and id with a schemaVersion', async () => {
    const keyValueStore = await createStoreWithNote();

    expect(JSON.parse(await keyValueStore.getItem('note:valid'))).toEqual({ ...VALID_NOTE, schemaVersion: 1 });
});

test('a removed record reads as null', async () => {
    const keyValueStore = await createStoreWithNote();

    await removeRecords(keyValueStore, [{ recordType: NOTE_RECORD, id: 'valid' }]);

    expect(await readRecord(keyValueStore, NOTE_RECORD, 'valid')).toBeNull();
});

test('an old record passes through each later migration in order', async () => {
    const keyValueStore = await createStoreWithNote();
    const createMigration = line => note => ({ ...note, lines: [...note.lines, line] });
    const laterRecordType = { ...NOTE_RECORD, migrations: [createMigration('second'), createMigration('third')] };

    const record = await readRecord(keyValueStore, laterRecordType, 'valid');

    expect(record).toEqual({ id: 'valid', lines: ['first', 'second', 'third'], schemaVersion: 3 });
});

test.each(UNREADABLE_VALUES)('a record with %s is counted and the others load', async (description, json) => {
    const keyValueStore = await createStoreWithNote();
    await keyValueStore.setItems([['note:bad', json]]);

    const result = await readAllRecords(keyValueStore, NOTE_RECORD);

    expect(result).toMatchObject({ records: [VALID_NOTE], unreadableCount: 1 });
});

test('reading leaves an unreadable record in storage', async () => {
    const keyValueStore = createMemoryKeyValueStore();
    await keyValueStore.setItems([['note:bad', '{']]);

    await readAllRecords(keyValueStore, NOTE_RECORD);

    expect(await keyValueStore.getItem('note:bad')).toBe('{');
});

test('a record that fails its schema is not written', async () => {
    const write = { recordType: NOTE_RECORD, record: { id: 'incomplete' } };

    await expect(writeRecords(createMemoryKeyValueStore(), [write])).rejects.toThrow('fails its schema at lines');
});

test('a field that the schema does not name is kept', async () => {
    const keyValueStore = createMemoryKeyValueStore();

    await writeRecords(keyValueStore, [{ recordType: NOTE_RECORD, record: { ...VALID_NOTE, color: 'red' } }]);

    expect(await readRecord(keyValueStore, NOTE_RECORD, 'valid')).toMatchObject({ color: 'red' });
});

test('a listed key without a value is not counted as unreadable', async () => {
    const keyValueStore = { ...createMemoryKeyValueStore(), listKeys: async () => ['note:removed'] };

    expect(await readAllRecords(keyValueStore, NOTE_RECORD)).toMatchObject({ records: [], unreadableCount: 0 });
});

import { FAULT_CASES, injectFaultAtEachStep } from '../../../test/phone/injectFaults';
import { createMemoryKeyValueStore } from '../../../test/services/createMemoryKeyValueStore';
import { ACCOUNT_DELETION_RECORD } from '../accountDeletionRecord';
import { DELIVERY_REQUEST_RECORD } from '../deliveryRequestRecord';
import { EDITOR_DRAFT_RECORD } from '../editorDraftRecord';
import { INDEX_KEY } from '../keyIndex';
import { readAllRecords, readRecord, removeRecords, writeRecords } from '../records';

const recordType = DELIVERY_REQUEST_RECORD;

function writeRequest(keyValueStore, id) {
    return writeRecords(keyValueStore, [{ recordType, record: { id, type: 'revoke', ownerId: 'owner' } }]);
}

function removeRequest(keyValueStore, id) {
    return removeRecords(keyValueStore, [{ recordType, id }]);
}

async function listRequestIds(keyValueStore) {
    return (await readAllRecords(keyValueStore, recordType)).records.map(record => record.id);
}

async function createStoreWithRequest() {
    const keyValueStore = createMemoryKeyValueStore();
    await writeRequest(keyValueStore, 'first');
    return keyValueStore;
}

test.each([ACCOUNT_DELETION_RECORD, DELIVERY_REQUEST_RECORD, EDITOR_DRAFT_RECORD])(
    'only the first read of the kind $kind lists all keys',
    async indexedType => {
        const keyValueStore = createMemoryKeyValueStore();
        const listKeysSpy = jest.spyOn(keyValueStore, 'listKeys');

        await readAllRecords(keyValueStore, indexedType);
        await readAllRecords(keyValueStore, indexedType);

        expect(listKeysSpy).toHaveBeenCalledTimes(1);
    },
);

test.each(['', '["deliveryReq', '{}', '["deliveryRXquest:first"]'])('the damaged index %p is rebuilt', async json => {
    const keyValueStore = await createStoreWithRequest();
    keyValueStore.items.set(INDEX_KEY, json);

    expect(await listRequestIds(keyValueStore)).toEqual(['first']);
});

test('an index whose read fails is rebuilt', async () => {
    const keyValueStore = await createStoreWithRequest();
    jest.spyOn(keyValueStore, 'getItem').mockRejectedValue(new Error('read failed'));

    expect(await listRequestIds(keyValueStore)).toEqual(['first']);
});

test('a record without an index is found on a full disk', async () => {
    const keyValueStore = await createStoreWithRequest();
    keyValueStore.items.delete(INDEX_KEY);
    keyValueStore.setDiskFull(true);

    expect(await listRequestIds(keyValueStore)).toEqual(['first']);
});

test('a write without an index keeps the older records listed', async () => {
    const keyValueStore = await createStoreWithRequest();
    keyValueStore.items.delete(INDEX_KEY);

    await writeRequest(keyValueStore, 'second');

    expect(await listRequestIds(keyValueStore)).toEqual(['first', 'second']);
});

test('concurrent writes and removals apply in order', async () => {
    const keyValueStore = await createStoreWithRequest();

    await Promise.all([
        removeRequest(keyValueStore, 'first'),
        writeRequest(keyValueStore, 'first'),
        writeRequest(keyValueStore, 'second'),
        writeRequest(keyValueStore, 'third'),
        removeRequest(keyValueStore, 'third'),
    ]);

    expect(await listRequestIds(keyValueStore)).toEqual(['first', 'second']);
});

test('a write under an existing key does not rewrite the index', async () => {
    const keyValueStore = await createStoreWithRequest();
    const setItemsSpy = jest.spyOn(keyValueStore, 'setItems');

    await writeRequest(keyValueStore, 'first');

    expect(setItemsSpy).toHaveBeenCalledTimes(1);
});

test("a removed record's id leaves the index", async () => {
    const keyValueStore = await createStoreWithRequest();

    await removeRequest(keyValueStore, 'first');

    expect([...keyValueStore.items]).toEqual([[INDEX_KEY, '[]']]);
});

test.each(FAULT_CASES)('a $fault on $platform never hides a stored record', async faultCase => {
    await injectFaultAtEachStep(faultCase, {
        setUp: ({ keyValueStore }) => writeRequest(keyValueStore, 'first'),
        async runTask({ keyValueStore }) {
            await writeRequest(keyValueStore, 'second');
            await removeRequest(keyValueStore, 'first');
        },
        async verifyState({ keyValueStore }) {
            const records = await Promise.all(['first', 'second'].map(id => readRecord(keyValueStore, recordType, id)));

            expect(await listRequestIds(keyValueStore)).toEqual(records.filter(Boolean).map(record => record.id));
        },
    });
});

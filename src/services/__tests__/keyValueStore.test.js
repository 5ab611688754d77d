import interruptedWrite from '../../../test/fixtures/version1/interruptedWrite.json';
import letterRecords from '../../../test/fixtures/version1/letterRecords.json';
import { createSimulatedPhone } from '../../../test/phone/createSimulatedPhone';
import { FAULT_CASES, injectFaultAtEachStep } from '../../../test/phone/injectFaults';
import storageBridge from '../../../test/phone/storageBridge';
import { disk } from './mocks/fileSystemMock';

const OLD_ITEMS = { long: 'a'.repeat(2000), shrinking: 'b'.repeat(2000), growing: 'c', short: 'd' };
const NEW_ITEMS = { long: 'A'.repeat(2000), shrinking: 'B', growing: 'C'.repeat(2000), short: 'D', added: 'E' };

async function readAllItems({ keyValueStore }) {
    const entries = await keyValueStore.getItems(await keyValueStore.listKeys());
    return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

function writeItems({ keyValueStore }, items) {
    return keyValueStore.setItems(Object.entries(items));
}

function writeUnpaddedItems(items) {
    return new Promise(resolve => storageBridge.multiSet(Object.entries(items), resolve));
}

afterEach(() => jest.restoreAllMocks());

describe.each(FAULT_CASES)('a $fault on $platform', faultCase => {
    test('during a save leaves each key with its old or its new value', () =>
        injectFaultAtEachStep(faultCase, {
            setUp: () => writeUnpaddedItems(OLD_ITEMS),
            runTask: services => writeItems(services, NEW_ITEMS),
            async verifyState(services, { hasSucceeded }) {
                const items = await readAllItems(services);
                for (const [key, newValue] of Object.entries(NEW_ITEMS)) {
                    expect(hasSucceeded ? [newValue] : [OLD_ITEMS[key], newValue]).toContain(items[key]);
                }
            },
        }));
});

describe.each(['ios', 'android'])('on %s', platform => {
    let phone;
    let store;

    beforeEach(async () => {
        phone = await createSimulatedPhone(platform);
        store = phone.services.keyValueStore;
        await writeItems(phone.services, OLD_ITEMS);
    });

    test('a full disk rejects with disk-full, and reads still return the saved values', async () => {
        phone.setDiskFull(true);

        await expect(writeItems(phone.services, NEW_ITEMS)).rejects.toMatchObject({ code: 'disk-full' });

        expect(await readAllItems(phone.services)).toEqual(OLD_ITEMS);
    });

    test('a later save does not persist the values of a failed one', async () => {
        phone.setDiskFull(true);
        await expect(writeItems(phone.services, NEW_ITEMS)).rejects.toThrow();

        phone.setDiskFull(false);
        await writeItems(phone.services, { later: 'F' });

        expect(await readAllItems(await phone.restartApp())).toEqual({ ...OLD_ITEMS, later: 'F' });
    });

    test('one removal after another works on a full disk, of unpadded values too', async () => {
        await writeUnpaddedItems({ first: '1', second: '2' });

        for (const key of ['first', 'second', ...Object.keys(OLD_ITEMS)]) {
            phone.setDiskFull(true);
            await store.removeItems([key]);
        }

        expect(await readAllItems(await phone.restartApp())).toEqual({});
    });

    test('a removal that is larger than the reserved space works on a full disk', async () => {
        const keys = ['1', '2', '3', '4', '5'];
        await store.setItems(keys.map(key => [key, key.repeat(1_900_000)]));
        phone.setDiskFull(true);

        await store.removeItems(keys);

        expect(Object.keys(await readAllItems(await phone.restartApp()))).toEqual(Object.keys(OLD_ITEMS));
    });

    test('concurrent calls apply in the order in which they were made', async () => {
        const results = await Promise.all([
            store.setItems([['short', '1']]),
            store.removeItems(['short']),
            store.setItems([['short', '2']]),
            store.getItem('short'),
        ]);

        expect(results.at(-1)).toBe('2');
    });

    test('an unreadable value reads as empty, and does not hide the others', async () => {
        phone.storage.unreadableKey = 'long';

        expect(Object.fromEntries(await store.getItems(['long', 'short']))).toEqual({ long: '', short: 'd' });
    });

    test('many keys are read in calls of bounded length', async () => {
        const entries = Array.from({ length: 1001 }, (_, index) => [`key${index}`, `${index}`]);
        await store.setItems(entries);
        const multiGet = jest.spyOn(storageBridge, 'multiGet');

        expect(await store.getItems(entries.map(([key]) => key))).toEqual(entries);
        expect(Math.max(...multiGet.mock.calls.map(([keys]) => keys.length))).toBe(200);
    });

    test('a value over 2 MB in UTF-8 is rejected', async () => {
        await expect(store.setItems([['long', '好'.repeat(700_000)]])).rejects.toMatchObject({ code: 'record-too-large' });
    });

    test('an empty list of entries is accepted', async () => {
        await expect(store.setItems([])).resolves.toBeUndefined();
    });
});

test('on iOS, no save of an inline value is confirmed while the manifest has no space', async () => {
    const phone = await createSimulatedPhone('ios');
    await writeUnpaddedItems(Object.fromEntries(Array.from({ length: 20 }, (_, index) => [index, 'a'.repeat(1000)])));
    disk.freeBytes = 5000;

    await expect(writeItems(phone.services, { 0: 'first' })).rejects.toMatchObject({ code: 'disk-full' });
    await expect(writeItems(phone.services, { 0: 'second' })).rejects.toMatchObject({ code: 'disk-full' });
});

describe('a journal that version 1 left on iOS', () => {
    let phone;

    beforeEach(async () => {
        phone = await createSimulatedPhone('ios');
        await writeUnpaddedItems(interruptedWrite);
    });

    test('is rolled back and removed at launch', async () => {
        expect(await readAllItems(await phone.restartApp())).toEqual({
            'letter:sent': JSON.stringify(letterRecords['letter:sent']),
            'letter:draft': JSON.stringify(letterRecords['letter:draft']),
        });
    });

    test('is removed to free space for the only copy of a value on a full disk', async () => {
        await writeUnpaddedItems({ long: OLD_ITEMS.long, rollbackJournal: JSON.stringify([['long', OLD_ITEMS.long]]) });
        phone.storage.entries.delete('long');
        phone.setDiskFull(true);

        await phone.restartApp();

        expect(await readAllItems(await phone.restartApp())).toMatchObject({ long: OLD_ITEMS.long });
    });

    test('does not undo a later save when its rollback failed on a full disk', async () => {
        phone.setDiskFull(true);
        await phone.restartApp();
        phone.setDiskFull(false);

        await writeItems(phone.services, { 'letter:draft': 'later' });

        expect(await readAllItems(await phone.restartApp())).toMatchObject({ 'letter:draft': 'later' });
    });
});

import { Platform } from 'react-native';
import { getItemAsync } from 'expo-secure-store';

import { createKeyValueStore } from '../createKeyValueStore';
import { createMediaStore } from '../createMediaStore';
import { createSecureStore } from '../createSecureStore';
import { MEDIA_DIRECTORY } from '../files/directories';
import { faults, resetStorage, restartStorage } from './mocks/asyncStorageMock';
import { disk, resetDisk } from './mocks/fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fileSystemMock'));
jest.mock('@react-native-async-storage/async-storage', () => require('./mocks/asyncStorageMock'));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));
jest.mock('react-native-quick-base64', () => require('./mocks/base64Mock'));
jest.mock('react-native-quick-crypto', () => require('node:crypto'));

beforeEach(() => {
    jest.restoreAllMocks();
    resetDisk();
    resetStorage();
});

describe.each(['ios', 'android'])('key-value store on %s', platform => {
    const OLD_ITEMS = { long: 'a'.repeat(2000), shrinking: 'b'.repeat(2000), growing: 'c', short: 'd' };
    const NEW_ITEMS = { long: 'A'.repeat(2000), shrinking: 'B', growing: 'C'.repeat(2000), short: 'D', added: 'E' };
    const SUCCESSFUL_WRITE_COUNTS = [0, 1, 2, 3, 4, 5, 6];
    let store;

    async function readAllItems() {
        return Object.fromEntries(await store.getItems(await store.listKeys()));
    }

    function restartApp() {
        restartStorage();
        store = createKeyValueStore();
    }

    beforeEach(async () => {
        jest.replaceProperty(Platform, 'OS', platform);
        store = createKeyValueStore();
        await store.setItems(Object.entries(OLD_ITEMS));
    });

    test('written items survive a restart', async () => {
        await store.setItems(Object.entries(NEW_ITEMS));

        restartApp();

        expect(await readAllItems()).toEqual(NEW_ITEMS);
    });

    test.each(SUCCESSFUL_WRITE_COUNTS)(
        'a save that stops after %i disk writes is whole or absent on restart',
        async count => {
            faults.remainingWriteCount = count;
            await Promise.allSettled([store.setItems(Object.entries(NEW_ITEMS))]);

            restartApp();

            expect([OLD_ITEMS, NEW_ITEMS]).toContainEqual(await readAllItems());
        },
    );

    test.each(SUCCESSFUL_WRITE_COUNTS)(
        'a removal that stops after %i disk writes is whole or absent on restart',
        async count => {
            faults.remainingWriteCount = count;
            await Promise.allSettled([store.removeItems(Object.keys(OLD_ITEMS))]);

            restartApp();

            expect([OLD_ITEMS, {}]).toContainEqual(await readAllItems());
        },
    );

    test('a full disk rejects with disk-full, and reads still return the saved values', async () => {
        faults.remainingWriteCount = 0;

        await expect(store.setItems(Object.entries(NEW_ITEMS))).rejects.toMatchObject({ code: 'disk-full' });

        expect(await readAllItems()).toEqual(OLD_ITEMS);
    });

    test('a later save does not persist the values of a failed one', async () => {
        faults.remainingWriteCount = platform === 'ios' ? 3 : 0;
        await expect(store.setItems(Object.entries(NEW_ITEMS))).rejects.toThrow();

        faults.remainingWriteCount = Infinity;
        await store.setItems([['later', 'F']]);
        restartApp();

        expect(await readAllItems()).toEqual({ ...OLD_ITEMS, later: 'F' });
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

    test('an unreadable value does not hide the others', async () => {
        faults.unreadableKey = 'long';

        expect(Object.fromEntries(await store.getItems(['long', 'short']))).toEqual({ long: null, short: 'd' });
    });

    test('a value over 2 MB in UTF-8 is refused', async () => {
        await expect(store.setItems([['long', '好'.repeat(700_000)]])).rejects.toMatchObject({ code: 'record-too-large' });
    });

    test('an empty list of entries is accepted', async () => {
        await expect(store.setItems([])).resolves.toBeUndefined();
    });
});

describe.each(['ios', 'android'])('media store on %s', platform => {
    const MULTI_CHUNK_BYTES = new Uint8Array(Buffer.alloc(7_000_000, 'seven b'));
    const store = createMediaStore(MEDIA_DIRECTORY);

    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', platform);
    });

    test('a file of several chunks reads back unchanged', async () => {
        await store.saveFile('large.jpg', MULTI_CHUNK_BYTES);

        expect(Buffer.compare(await store.readFile('large.jpg'), MULTI_CHUNK_BYTES)).toBe(0);
    });

    test('short reads are continued', async () => {
        await store.saveFile('a.jpg', Uint8Array.of(1, 2, 3, 4, 5));
        disk.maxReadBytes = 2;

        expect([...(await store.readFile('a.jpg'))]).toEqual([1, 2, 3, 4, 5]);
    });

    test('saving under an existing name replaces the file', async () => {
        await store.saveFile('a.jpg', Uint8Array.of(1));
        await store.saveFile('a.jpg', Uint8Array.of(2, 3));

        expect(await store.listFiles()).toEqual([{ fileName: 'a.jpg', sizeBytes: 2, modifiedAt: 1000 }]);
    });

    test('a disk that fills during a save leaves the previous file and no other', async () => {
        await store.saveFile('a.jpg', Uint8Array.of(1));
        disk.freeBytes = 4_000_000;

        await expect(store.saveFile('a.jpg', MULTI_CHUNK_BYTES)).rejects.toMatchObject({ code: 'disk-full' });

        expect(await store.listFiles()).toMatchObject([{ fileName: 'a.jpg', sizeBytes: 1 }]);
    });

    test('a new install lists no file', async () => {
        expect(await store.listFiles()).toEqual([]);
    });

    test('reading a missing file rejects with file-missing', async () => {
        await expect(store.readFile('a.jpg')).rejects.toMatchObject({ code: 'file-missing' });
    });

    test('deleting a missing file succeeds', async () => {
        await expect(store.deleteFile('a.jpg')).resolves.toBeUndefined();
    });

    test.each(['', '..', '../media'])('deleting the name "%s" is refused', async fileName => {
        await store.saveFile('a.jpg', Uint8Array.of(1));

        await expect(store.deleteFile(fileName)).rejects.toThrow(TypeError);

        expect(await store.hasFile('a.jpg')).toBe(true);
    });

    test('a file URI is percent-encoded', () => {
        expect(store.getFileUri('Ticket #1.png')).toBe('file:///var/app%20data/Documents/media/Ticket%20%231.png');
    });
});

describe('secure store', () => {
    test('a secret that a restore left behind reads as null', async () => {
        getItemAsync.mockResolvedValue(null);

        expect(await createSecureStore().getSecret('deviceKey')).toBeNull();
    });

    test('a locked keychain rejects instead of reading as empty', async () => {
        getItemAsync.mockRejectedValue(new Error('User interaction is not allowed.'));

        await expect(createSecureStore().getSecret('deviceKey')).rejects.toMatchObject({ code: 'secure-store-unavailable' });
    });
});

import { Platform } from 'react-native';
import { getItemAsync } from 'expo-secure-store';

import { createMediaStore } from '../createMediaStore';
import { createSecureStore } from '../createSecureStore';
import { MEDIA_DIRECTORY } from '../files/directories';
import { convertUriToPath } from '../files/fileSystem';
import { disk, resetDisk } from './mocks/fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fileSystemMock'));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));
jest.mock('react-native-quick-base64', () => require('./mocks/base64Mock'));
jest.mock('react-native-quick-crypto', () => require('node:crypto'));

beforeEach(() => {
    jest.restoreAllMocks();
    resetDisk();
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

    test('two named copies with one name keep their own contents', async () => {
        await store.saveFile('a.jpg', Uint8Array.of(1));
        await store.saveFile('b.jpg', Uint8Array.of(2));

        const uris = [await store.createNamedCopy('a.jpg', 'Card.jpg'), await store.createNamedCopy('b.jpg', 'Card.jpg')];

        expect(uris.map(uri => disk.files.get(convertUriToPath(uri))[0])).toEqual([1, 2]);
    });

    test("a named copy's URI has only characters that Android's MimeTypeMap accepts", async () => {
        await store.saveFile('a.jpg', Uint8Array.of(1));

        expect(await store.createNamedCopy('a.jpg', "Zoë's party! ~ 生日.jpg")).toMatch(/\/[\w.()%-]+\.jpg$/);
    });

    test('a named copy on a full disk rejects with disk-full', async () => {
        await store.saveFile('a.jpg', Uint8Array.of(1));
        disk.freeBytes = 0;

        await expect(store.createNamedCopy('a.jpg', 'Card.jpg')).rejects.toMatchObject({ code: 'disk-full' });
    });

    test('deleteNamedCopy deletes a copy', async () => {
        await store.saveFile('a.jpg', Uint8Array.of(1));

        await store.deleteNamedCopy(await store.createNamedCopy('a.jpg', 'Card.jpg'));

        expect([...disk.files.keys()]).toEqual([`${MEDIA_DIRECTORY}/a.jpg`]);
    });

    test('deleteNamedCopy ignores the URI of a stored file', async () => {
        await store.saveFile('a.jpg', Uint8Array.of(1));

        await store.deleteNamedCopy(store.getFileUri('a.jpg'));

        expect(await store.hasFile('a.jpg')).toBe(true);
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

    test.each(['', '..', '../media'])('deleting the name "%s" is rejected', async fileName => {
        await store.saveFile('a.jpg', Uint8Array.of(1));

        await expect(store.deleteFile(fileName)).rejects.toThrow(TypeError);

        expect(await store.hasFile('a.jpg')).toBe(true);
    });

    test('a file URI is percent-encoded', () => {
        expect(store.getFileUri('Ticket #1.png')).toBe('file:///var/app%20data/Documents/media/Ticket%20%231.png');
    });
});

describe('secure store', () => {
    test('a locked keychain rejects instead of reading as empty', async () => {
        getItemAsync.mockRejectedValue(new Error('User interaction is not allowed.'));

        await expect(createSecureStore().getSecret('deviceKey')).rejects.toMatchObject({ code: 'secure-store-unavailable' });
    });
});

import { Platform } from 'react-native';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';

import { createIncomingShares } from '../createIncomingShares';
import { convertUriToPath } from '../files/fileSystem';
import { addFile, CachesDirectoryPath, disk, resetDisk } from './mocks/fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fileSystemMock'));
jest.mock('expo-sharing', () => ({
    clearSharedPayloads: jest.fn(),
    getResolvedSharedPayloadsAsync: jest.fn(),
    getSharedPayloads: jest.fn(),
}));
jest.mock('react-native-quick-base64', () => require('./mocks/base64Mock'));
jest.mock('react-native-quick-crypto', () => require('node:crypto'));

const LIBRARY_DIRECTORY = `${CachesDirectoryPath}/expo-sharing`;

function addLibraryCopy(fileName) {
    return addFile(`${LIBRARY_DIRECTORY}/${disk.files.size}/${fileName}`, fileName);
}

function setPayloads(payloads) {
    getSharedPayloads.mockReturnValue(payloads);
    clearSharedPayloads.mockImplementation(() => {
        getSharedPayloads.mockReturnValue([]);
        [...disk.files.keys()].filter(path => path.startsWith(LIBRARY_DIRECTORY)).forEach(path => disk.files.delete(path));
    });
}

// The share extension has copied the files before the app opens.
function shareOnIos(fileNames, otherPayloads = []) {
    jest.replaceProperty(Platform, 'OS', 'ios');
    setPayloads([...fileNames.map(fileName => ({ shareType: 'image', value: addLibraryCopy(fileName) })), ...otherPayloads]);
}

// The module copies each content: URI while it resolves the payloads.
function shareOnAndroid(fileNames) {
    jest.replaceProperty(Platform, 'OS', 'android');
    setPayloads(fileNames.map((_, index) => ({ shareType: 'image', value: `content://media/${index}` })));
    getResolvedSharedPayloadsAsync.mockImplementation(async () =>
        fileNames.map(originalName => ({
            shareType: 'image',
            contentUri: addLibraryCopy(originalName).replace('file:///', 'file:/'),
            originalName,
        })),
    );
}

function readAsset({ uri }) {
    return disk.files.get(convertUriToPath(uri)).toString();
}

beforeEach(() => {
    jest.restoreAllMocks();
    jest.resetAllMocks();
    resetDisk();
});

describe.each([
    ['iOS', shareOnIos],
    ['Android', shareOnAndroid],
])('on %s', (platformName, sharePhotos) => {
    test('shared photos arrive in order with their names', async () => {
        sharePhotos(['low tide.jpg', 'IMG_2.HEIC']);

        const assets = await createIncomingShares().takePhotos();

        expect(assets.map(asset => asset.fileName)).toEqual(['low tide.jpg', 'IMG_2.HEIC']);
        expect(assets.map(readAsset)).toEqual(['low tide.jpg', 'IMG_2.HEIC']);
    });

    test('two concurrent calls take a share once', async () => {
        const { takePhotos } = createIncomingShares();
        sharePhotos(['a.jpg']);

        expect((await Promise.all([takePhotos(), takePhotos()])).flat()).toHaveLength(1);
    });

    test('releasing the assets leaves no copy', async () => {
        const { takePhotos, releasePhotos } = createIncomingShares();
        sharePhotos(['a.jpg', 'b.jpg']);

        await releasePhotos(await takePhotos());

        expect(disk.files.size).toBe(0);
    });

    test('a launch deletes the copies of a killed process and keeps the new share', async () => {
        sharePhotos(['old.jpg']);
        await createIncomingShares().takePhotos();
        sharePhotos(['new.jpg']);

        await createIncomingShares().takePhotos();

        expect([...disk.files.values()].map(String)).toEqual(['new.jpg']);
    });
});

test('a file that Android failed to copy is marked as unavailable', async () => {
    shareOnAndroid(['a.jpg']);
    getResolvedSharedPayloadsAsync.mockResolvedValue([{ shareType: 'image', contentUri: 'file:/missing/a.jpg' }]);

    expect(await createIncomingShares().takePhotos()).toMatchObject([{ isUnavailable: true }]);
});

test('a share that Android may no longer read rejects once', async () => {
    const { takePhotos } = createIncomingShares();
    shareOnAndroid(['a.jpg']);
    getResolvedSharedPayloadsAsync.mockRejectedValue(new Error('java.lang.SecurityException'));

    await expect(takePhotos()).rejects.toThrow('SecurityException');
    expect(await takePhotos()).toEqual([]);
});

test('a web address that iOS shares beside a photo is not resolved', async () => {
    shareOnIos(['a.jpg'], [{ shareType: 'url', value: 'https://example.com' }]);

    expect(await createIncomingShares().takePhotos()).toHaveLength(1);
    expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

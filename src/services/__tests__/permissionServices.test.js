import { Platform } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { Camera } from 'expo-camera';
import { Asset, getPermissionsAsync, presentPermissionsPicker, Query, requestPermissionsAsync } from 'expo-media-library';

import { createCamera } from '../createCamera';
import { createPhotoLibrary } from '../createPhotoLibrary';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fileSystemMock'));
jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-camera', () => ({
    CameraView: 'CameraView',
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-media-library', () => ({
    Asset: { create: jest.fn() },
    AssetField: { CREATION_TIME: 'creationTime', MODIFICATION_TIME: 'modificationTime', MEDIA_TYPE: 'mediaType' },
    MediaType: { IMAGE: 'image' },
    Query: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    presentPermissionsPicker: jest.fn(),
}));
jest.mock('react-native-quick-base64', () => require('./mocks/base64Mock'));

const RESPONSES = {
    granted: { status: 'granted', granted: true, canAskAgain: true, accessPrivileges: 'all' },
    limited: { status: 'granted', granted: true, canAskAgain: true, accessPrivileges: 'limited' },
    denied: { status: 'denied', granted: false, canAskAgain: false, accessPrivileges: 'none' },
    undetermined: { status: 'undetermined', granted: false, canAskAgain: true, accessPrivileges: 'none' },
};

function mockAndroid(apiLevel) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
    jest.restoreAllMocks();
    jest.clearAllMocks();
});

describe('photo library', () => {
    const FILE_URI = 'file:///media/a.jpg';

    function mockLibraryRows(libraryRows) {
        const createQuery = rows => ({
            eq: (field, value) => createQuery(rows.filter(row => row[field] === value)),
            orderBy: ({ key, ascending }) =>
                createQuery(rows.toSorted((first, second) => (first[key] - second[key]) * (ascending ? 1 : -1))),
            offset: count => createQuery(rows.slice(count)),
            limit: count => createQuery(rows.slice(0, count)),
            exeForMetadata: async () => rows,
        });
        Query.mockImplementation(() => createQuery(libraryRows.map(row => ({ mediaType: 'image', ...row }))));
    }

    test.each(Object.keys(RESPONSES))('the permission state %s is reported', async state => {
        getPermissionsAsync.mockResolvedValue(RESPONSES[state]);

        expect(await createPhotoLibrary().getPermission()).toBe(state);
    });

    test('a page holds photos only, newest first, with their local capture date', async () => {
        const createRow = day => ({ id: `ph://${day}`, creationTime: new Date(2021, 2, day, 23, 30).getTime() });
        mockLibraryRows([...[1, 2, 3, 4].map(createRow), { ...createRow(5), mediaType: 'video' }]);

        expect(await createPhotoLibrary().listPhotos({ offset: 1, limit: 2 })).toMatchObject([
            { uri: 'ph://3', capturedOn: '2021-03-03' },
            { uri: 'ph://2', capturedOn: '2021-03-02' },
        ]);
    });

    test('on Android a new download without a capture time is listed first', async () => {
        mockAndroid(35);
        mockLibraryRows([
            { id: 'content://camera', creationTime: 1000, modificationTime: 1000 },
            { id: 'content://download', creationTime: null, modificationTime: 2000, width: null, height: null },
        ]);

        const [firstAsset] = await createPhotoLibrary().listPhotos({ offset: 0, limit: 2 });

        expect(firstAsset).toMatchObject({ uri: 'content://download', capturedOn: null, width: 0, height: 0 });
    });

    test('selecting more photos does not request videos', async () => {
        await createPhotoLibrary().selectMorePhotos();

        expect(presentPermissionsPicker).toHaveBeenCalledWith(['photo']);
    });

    test('saving succeeds with write-only access', async () => {
        getPermissionsAsync.mockResolvedValue(RESPONSES.denied);
        requestPermissionsAsync.mockImplementation(async isWriteOnly => RESPONSES[isWriteOnly ? 'granted' : 'denied']);

        await createPhotoLibrary().saveImage(FILE_URI);

        expect(Asset.create).toHaveBeenCalledWith(FILE_URI);
    });

    test('saving without access rejects with permission-denied', async () => {
        getPermissionsAsync.mockResolvedValue(RESPONSES.denied);
        requestPermissionsAsync.mockResolvedValue(RESPONSES.denied);

        await expect(createPhotoLibrary().saveImage(FILE_URI)).rejects.toMatchObject({ code: 'permission-denied' });
    });

    test('a Live Photo is saved as a pair through the local module', async () => {
        const saveLivePhoto = jest.fn();
        requireNativeModule.mockReturnValue({ saveLivePhoto });
        getPermissionsAsync.mockResolvedValue(RESPONSES.granted);

        await createPhotoLibrary().saveLivePhoto(FILE_URI, 'file:///movie.mov');

        expect(saveLivePhoto).toHaveBeenCalledWith(FILE_URI, 'file:///movie.mov');
    });

    test('saving on Android 11 shows no prompt', async () => {
        mockAndroid(30);

        await createPhotoLibrary().saveImage(FILE_URI);

        expect(requestPermissionsAsync).not.toHaveBeenCalled();
    });

    test('saving to a full disk rejects with disk-full', async () => {
        mockAndroid(35);
        Asset.create.mockRejectedValueOnce(new Error('write failed: ENOSPC (No space left on device)'));

        await expect(createPhotoLibrary().saveImage(FILE_URI)).rejects.toMatchObject({ code: 'disk-full' });
    });
});

describe('camera', () => {
    const RETRYABLE_DENIAL = { ...RESPONSES.denied, canAskAgain: true };
    const LINK = 'https://example.com/l/id#k=key';

    test('an expired one-time grant can be requested again', async () => {
        Camera.getCameraPermissionsAsync.mockResolvedValue(RETRYABLE_DENIAL);

        expect(await createCamera().getPermission()).toBe('undetermined');
    });

    test('a permission that the user has just denied remains denied', async () => {
        Camera.getCameraPermissionsAsync.mockResolvedValue(RETRYABLE_DENIAL);
        Camera.requestCameraPermissionsAsync.mockResolvedValue(RETRYABLE_DENIAL);
        const camera = createCamera();

        await camera.requestPermission();

        expect(await camera.getPermission()).toBe('denied');
    });

    test.each([
        ['iOS', { data: LINK }],
        ['Android', { data: 'example.com/l/id', raw: LINK }],
    ])('the scanner reports the whole code on %s', (platform, scanResult) => {
        const { ScannerView } = createCamera();
        const onCodeScanned = jest.fn();
        render(<ScannerView onCodeScanned={onCodeScanned} />);

        fireEvent(screen.root, 'barcodeScanned', scanResult);

        expect(onCodeScanned).toHaveBeenCalledWith(LINK);
    });
});

import { Platform } from 'react-native';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Asset } from 'expo-media-library';
import { launchImageLibrary } from 'react-native-image-picker';

import { createOversizedFrameGif, createPngHeader } from '../../../test/pixels/imageFiles';
import { createMediaPicker } from '../createMediaPicker';
import { createPhotoDecoder } from '../createPhotoDecoder';
import { convertUriToPath } from '../files/fileSystem';
import { deleteTemporaryCopies } from '../files/temporaryCopies';
import { addFile, CachesDirectoryPath, disk, resetDisk, TemporaryDirectoryPath } from './mocks/fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fileSystemMock'));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-media-library', () => ({ Asset: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-quick-base64', () => require('./mocks/base64Mock'));
jest.mock('react-native-quick-crypto', () => require('node:crypto'));

beforeEach(() => {
    jest.restoreAllMocks();
    jest.resetAllMocks();
    resetDisk();
});

describe('media picker', () => {
    function createPicker(libraryPermission = 'denied') {
        return createMediaPicker({ getPermission: async () => libraryPermission });
    }

    function addPickerCopy(name, fields) {
        const uri = addFile(`${TemporaryDirectoryPath}rn_image_picker_lib_temp_${name}.jpg`, name);
        return { uri, width: 40, height: 30, fileSize: name.length, ...fields };
    }

    function pickPhotos(response, { maxCount = 1, picker = createPicker() } = {}) {
        launchImageLibrary.mockResolvedValue(response);
        return picker.pickPhotos({ maxCount });
    }

    test('a cancelled photo picker returns no asset', async () => {
        expect(await pickPhotos({ didCancel: true })).toEqual([]);
    });

    test('a cancelled video picker returns null', async () => {
        launchImageLibrary.mockResolvedValue({ didCancel: true });

        expect(await createPicker().pickVideo()).toBeNull();
    });

    test('a response with an errorCode rejects', async () => {
        await expect(pickPhotos({ errorCode: 'others' })).rejects.toMatchObject({ code: 'photo-unavailable' });
    });

    test('a photo that iCloud did not deliver keeps its index and is marked as unavailable', async () => {
        const assets = [addPickerCopy('first'), { uri: 'file:///var/app%20data/tmp/missing.jpg', width: 0, height: 0 }];

        expect(await pickPhotos({ assets }, { maxCount: 2 })).toMatchObject([
            { isUnavailable: false },
            { isUnavailable: true },
        ]);
    });

    test('a video that iCloud did not deliver rejects', async () => {
        launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///var/app%20data/tmp/missing.mov' }] });

        await expect(createPicker().pickVideo()).rejects.toMatchObject({ code: 'photo-unavailable' });
    });

    test('the copies of photos beyond maxCount are deleted', async () => {
        const assets = await pickPhotos({ assets: [addPickerCopy('first'), addPickerCopy('second')] });

        expect([...disk.files]).toEqual([[convertUriToPath(assets[0].uri), Buffer.from('first')]]);
    });

    test('a copy that Android does not report is deleted', async () => {
        addPickerCopy('unreported');

        await pickPhotos({ assets: [addPickerCopy('first')] });

        expect([...disk.files.values()].map(String)).toEqual(['first']);
    });

    test('releasing an asset deletes its copy', async () => {
        const [asset] = await pickPhotos({ assets: [addPickerCopy('first')] });

        await createPicker().releaseAsset(asset);

        expect(disk.files.size).toBe(0);
    });

    test('an original that a file manager returned by its own path is neither moved nor deleted', async () => {
        const uri = addFile('/storage/DCIM/original.jpg', 'original');
        const [asset] = await pickPhotos({ assets: [{ uri, fileSize: 8 }] });

        await createPicker().releaseAsset(asset);

        expect([...disk.files.keys()]).toEqual(['/storage/DCIM/original.jpg']);
    });

    test('a launch deletes the copies of a killed process and keeps working files', async () => {
        await pickPhotos({ assets: [addPickerCopy('moved')] });
        addPickerCopy('unmoved');
        addFile(`${CachesDirectoryPath}/ImageManipulator/converted.jpg`, 'converted');
        addFile(`${CachesDirectoryPath}/working/photo.jpg`, 'working');

        await deleteTemporaryCopies();

        expect([...disk.files.keys()]).toEqual([`${CachesDirectoryPath}/working/photo.jpg`]);
    });

    test('a double tap opens one picker', async () => {
        const picker = createPicker();

        await Promise.all([pickPhotos({ didCancel: true }, { picker }), pickPhotos({ didCancel: true }, { picker })]);

        expect(launchImageLibrary).toHaveBeenCalledTimes(1);
    });

    test.each([
        ['ios', 'denied', false],
        ['ios', 'undetermined', false],
        ['ios', 'granted', true],
        ['android', 'denied', true],
    ])('on %s with library access %s, includeExtra is %s', async (platform, permission, includeExtra) => {
        jest.replaceProperty(Platform, 'OS', platform);

        await pickPhotos({ didCancel: true }, { picker: createPicker(permission) });

        expect(launchImageLibrary).toHaveBeenCalledWith(expect.objectContaining({ includeExtra }));
    });

    test.each([
        [new Date(2021, 2, 1, 23, 30).toISOString().replace('Z', '+0000'), '2021-03-01'],
        ['2564-03-01T12:00:00.000+0700', null],
        ['0003-03-01T12:00:00.000+0900', null],
        [null, null],
    ])('the timestamp %s gives the capture date %s', async (timestamp, expectedDate) => {
        const [asset] = await pickPhotos({ assets: [addPickerCopy('first', { timestamp })] });

        expect(asset.capturedOn).toBe(expectedDate);
    });
});

describe('photo decoder', () => {
    const OVERSIZED_PNG = createPngHeader({ width: 1170, height: 9000 });
    let loadedImage;
    let renderedImage;
    let context;

    // The converted file's content is the name of its format.
    async function saveAsync({ format }) {
        return { uri: addFile(`${CachesDirectoryPath}/ImageManipulator/output`, format) };
    }

    async function decodePhoto(asset) {
        const { bytes } = await createPhotoDecoder().decodePhoto(asset, { maxEdgePx: 4096 });
        return Buffer.from(bytes);
    }

    function decodeFile(contents) {
        return decodePhoto({ uri: addFile('/photos/photo.jpg', contents) });
    }

    beforeEach(() => {
        loadedImage = { release: jest.fn() };
        renderedImage = { width: 1170, height: 2532, saveAsync, release: jest.fn() };
        context = { resize: jest.fn(() => context), renderAsync: async () => renderedImage, release: jest.fn() };
        Image.loadAsync.mockResolvedValue(loadedImage);
        ImageManipulator.manipulate.mockReturnValue(context);
    });

    test('a library photo that Skia can decode is read from its content URI unchanged', async () => {
        const png = Buffer.from(createPngHeader({ width: 4096, height: 3000 }));
        disk.files.set('content://media/external/images/media/7', png);

        expect(await decodePhoto({ uri: 'content://media/external/images/media/7' })).toEqual(png);
    });

    test('the system decoder converts a HEIC file whose name ends in .jpg', async () => {
        expect(String(await decodeFile('\0\0\0\x18ftypheic'))).toBe('jpeg');
    });

    test('an oversized photo is downsampled while it is decoded', async () => {
        await decodeFile(OVERSIZED_PNG);

        expect(Image.loadAsync).toHaveBeenCalledWith('file:///photos/photo.jpg', { maxWidth: 4096, maxHeight: 4096 });
    });

    test('a downsampled PNG is encoded as PNG', async () => {
        expect(String(await decodeFile(OVERSIZED_PNG))).toBe('png');
    });

    test('a region is cropped from the image at its full size, and encoded as PNG', async () => {
        renderedImage.height = 14_760;
        context.crop = jest.fn(() => context);
        const { decodeRegion } = await createPhotoDecoder().openRegionDecoder({ uri: 'file:///photos/long.jpg' });

        const bytes = await decodeRegion({ x: 0, y: 4000, width: 1170, height: 3000 });

        expect(String(Buffer.from(bytes))).toBe('png');
        expect(context.crop.mock.calls).toEqual([[{ originX: 0, originY: 4000, width: 1170, height: 3000 }]]);
        expect(context.resize).not.toHaveBeenCalled();
    });

    test('a GIF whose frame exceeds its header and maxEdgePx is downsampled by the system decoder', async () => {
        expect(String(await decodeFile(createOversizedFrameGif({ width: 15_000, height: 15_000 })))).toBe('png');
    });

    test('the system decoder converts a file over 64 MiB, whatever its size in pixels', async () => {
        const contents = Buffer.concat([createPngHeader({ width: 40, height: 30 })], 64 * 1024 * 1024 + 1);

        expect((await decodeFile(contents)).length).toBe('png'.length);
    });

    test('a conversion leaves no copy on disk', async () => {
        await decodeFile(OVERSIZED_PNG);

        expect([...disk.files.keys()]).toEqual(['/photos/photo.jpg']);
        expect(Image.clearDiskCache).toHaveBeenCalled();
    });

    test('a conversion releases its native bitmaps', async () => {
        await decodeFile(OVERSIZED_PNG);

        expect([loadedImage, context, renderedImage].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
    });

    test.each([
        ['photo-empty', ''],
        ['photo-too-large', createPngHeader({ width: 20_000, height: 12_501 })],
        ['photo-too-large', createOversizedFrameGif({ width: 16_000, height: 16_000 })],
        ['photo-too-large', createOversizedFrameGif({ width: 16_000, height: 16_000, commentBlockCount: 3000 })],
    ])('%s is reported without decoding', async (code, contents) => {
        await expect(decodeFile(contents)).rejects.toMatchObject({ code });

        expect(Image.loadAsync).not.toHaveBeenCalled();
    });

    test.each([
        ['photo-not-image', 'plain text'],
        ['photo-undecodable', OVERSIZED_PNG],
    ])('a rejection by the system decoder is reported as %s', async (code, contents) => {
        Image.loadAsync.mockRejectedValue(new Error('Failed to load an image'));

        await expect(decodeFile(contents)).rejects.toMatchObject({ code });
    });

    test('an image that the system decoder returns at 8160 × 6144 is resized to 4096 × 3084', async () => {
        Object.assign(renderedImage, { width: 8160, height: 6144 });

        await decodeFile(OVERSIZED_PNG);

        expect(context.resize).toHaveBeenCalledWith({ width: 4096, height: 3084 });
    });

    describe('a PhotoKit asset', () => {
        function decodePhotoKitAsset(getUri) {
            Asset.mockImplementation(() => ({ getUri }));
            return decodePhoto({ uri: 'ph://A1/L0/001' });
        }

        test('of 48 MP is downsampled while its file is decoded', async () => {
            const uri = addFile('/DCIM/IMG_1.PNG', createPngHeader({ width: 8064, height: 6048 }));

            await decodePhotoKitAsset(async () => uri);

            expect(Image.loadAsync).toHaveBeenCalledWith(uri, { maxWidth: 4096, maxHeight: 4096 });
            expect(ImageManipulator.manipulate.mock.calls).toEqual([[loadedImage]]);
        });

        test('that is a screenshot is read unchanged', async () => {
            const png = Buffer.from(createPngHeader({ width: 1170, height: 2532 }));

            expect(await decodePhotoKitAsset(async () => addFile('/DCIM/IMG_2.PNG', png))).toEqual(png);
        });

        test('that cannot be downloaded is reported as unavailable', async () => {
            const getUri = () => Promise.reject(new Error('Missing content editing input for image'));

            await expect(decodePhotoKitAsset(getUri)).rejects.toMatchObject({ code: 'photo-unavailable' });
        });
    });
});

import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { imageSize } from 'image-size';

import { createImageCache } from '~/graphics/createImageCache';
import { getGraphicsService } from '~/graphics/graphicsService';
import { releaseImportedImages } from '~/graphics/importedImages';
import { loadPhotoImage } from '~/graphics/photoLoading';

import PHOTO_FILES from '../../../dev/deviceChecks/fixtures/photos.json';
import { countUndisposedObjects } from '../../../test/pixels/countUndisposedObjects';
import { addExifOrientation, createOversizedFrameGif, createPngHeader } from '../../../test/pixels/imageFiles';
import { findPixelBounds, getPixel } from '../../../test/pixels/measurePixels';
import { createScenePhoto, createSolidPhoto, createTestPhoto } from '../../../test/pixels/photoFactories';
import { decodePixels, readPixels } from '../../../test/pixels/renderPixels';
import { createMemoryDeviceServices } from '../../../test/services/createMemoryDeviceServices';
import { encodeInt16, encodeInt32, joinFields } from '../binaryFields';
import { importPhoto } from '../importPhoto';
import { insertApp1Segments } from '../jpeg/jpegMetadata';
import { getPhotoErrorMessage } from '../photoErrors';

const SCENE_PHOTO = createScenePhoto();
const SCENE_JPEG = SCENE_PHOTO.image.encodeToBytes(ImageFormat.JPEG, 100);
let services;

beforeEach(() => {
    services = createMemoryDeviceServices();
});

async function importFile(bytes, assetFields) {
    services.mediaPicker.queuePhotos([{ bytes, ...assetFields }]);
    const [asset] = await services.mediaPicker.pickPhotos({ maxCount: 1 });
    return importPhoto(services, asset);
}

async function importPixels(bytes) {
    const { fileName } = await importFile(bytes);
    return decodePixels(await services.cacheStore.readFile(fileName));
}

async function loadPixels(photo, maxEdgePx) {
    const imageCache = createImageCache();
    const image = await loadPhotoImage(photo, maxEdgePx, { readFile: services.cacheStore.readFile, imageCache });
    const pixels = readPixels({ image });
    imageCache.dispose();
    return pixels;
}

async function readStoredSize(fileName) {
    const { width, height } = imageSize(await services.cacheStore.readFile(fileName));
    return [width, height];
}

test('a photo has its size, capture date and palette', async () => {
    const bytes = createSolidPhoto({ width: 40, height: 30, color: '#C8503C' }).image.encodeToBytes();

    expect(await importFile(bytes, { capturedOn: '2021-03-01' })).toMatchObject({
        width: 40,
        height: 30,
        capturedOn: '2021-03-01',
        palette: [{ hex: '#C8503C', weight: 1 }],
    });
});

describe('the Exif capture date', () => {
    function createDatedJpeg(dateTimeText) {
        const firstDirectory = [...encodeInt16(1, 0x8769, 4), ...encodeInt32(1, 26, 0)];
        const exifDirectory = [...encodeInt16(1, 0x9003, 2), ...encodeInt32(20, 44, 0)];
        const exif = joinFields('Exif\0\0MM\0*', encodeInt32(8), firstDirectory, exifDirectory, `${dateTimeText}\0`);
        return insertApp1Segments(SCENE_JPEG, [exif]);
    }

    test.each([
        ['2019:07:04 23:59:01', '2019-07-04'],
        ['0000:00:00 00:00:00', null],
        ['2019:02:31 10:00:00', null],
        ['    :  :     :  :  ', null],
    ])('%j of an asset without a date gives %s', async (dateTimeText, expectedDate) => {
        expect((await importFile(createDatedJpeg(dateTimeText))).capturedOn).toBe(expectedDate);
    });

    test("does not replace the library's date, which the user can have corrected", async () => {
        const photo = await importFile(createDatedJpeg('2019:07:04 12:00:00'), { capturedOn: '1984-05-06' });

        expect(photo.capturedOn).toBe('1984-05-06');
    });
});

test('a long edge of 8160 px is stored as 4096 px, with a smaller preview', async () => {
    const photo = await importFile(createSolidPhoto({ width: 8160, height: 16, color: 'black' }).image.encodeToBytes());

    expect([photo.width, photo.height]).toEqual([4096, 8]);
    expect(await readStoredSize(photo.fileName)).toEqual([4096, 8]);
    expect(await readStoredSize(photo.previewFileName)).toEqual([1600, 3]);
});

test('a screenshot keeps every pixel', async () => {
    expect(await importPixels(SCENE_PHOTO.image.encodeToBytes())).toEqual(readPixels(SCENE_PHOTO));
});

test('a JPEG keeps every pixel', async () => {
    expect(await importPixels(SCENE_JPEG)).toEqual(decodePixels(SCENE_JPEG));
});

test('transparency is composited over white', async () => {
    const colors = [
        [0, 0, 255, 128],
        [0, 0, 0, 0],
    ];

    const pixels = await importPixels(
        createTestPhoto({ width: 2, height: 1, getColor: x => colors[x] }).image.encodeToBytes(),
    );

    expect(getPixel(pixels, 0, 0)).toEqual([127, 127, 255, 255]);
    expect(getPixel(pixels, 1, 0)).toEqual([255, 255, 255, 255]);
});

test('shouldKeepTransparency keeps the alpha channel', async () => {
    const bytes = createSolidPhoto({ color: '#0000FF80' }).image.encodeToBytes();

    const photo = await importPhoto(services, services.photoLibrary.addPhoto({ bytes }), { shouldKeepTransparency: true });

    expect(getPixel(decodePixels(await services.cacheStore.readFile(photo.fileName)), 0, 0)).toEqual([0, 0, 255, 128]);
});

test.each([
    [1, { x: 0, y: 0, width: 16 }],
    [2, { x: 32, y: 0, width: 16 }],
    [3, { x: 32, y: 24, width: 16 }],
    [4, { x: 0, y: 24, width: 16 }],
    [5, { x: 0, y: 0, width: 8 }],
    [6, { x: 24, y: 0, width: 8 }],
    [7, { x: 24, y: 32, width: 8 }],
    [8, { x: 0, y: 32, width: 8 }],
])('EXIF orientation %i moves the stored top-left corner to %j', async (orientation, expectedBounds) => {
    const getColor = (x, y) => (x < 16 && y < 8 ? [0, 0, 0] : [255, 255, 255]);
    const jpegBytes = createTestPhoto({ width: 48, height: 32, getColor }).image.encodeToBytes(ImageFormat.JPEG, 100);

    const pixels = await importPixels(addExifOrientation(jpegBytes, orientation));

    expect(findPixelBounds(pixels, ([red]) => red < 128)).toMatchObject(expectedBounds);
});

test('neither stored file holds the EXIF segment or appended data', async () => {
    await importFile(new Uint8Array(Buffer.concat([addExifOrientation(SCENE_JPEG, 1), Buffer.from('ftypmp42')])));

    const storedBytes = Buffer.concat([...services.cacheStore.files.values()].map(({ bytes }) => bytes));
    expect(services.cacheStore.files.size).toBe(2);
    expect(storedBytes.toString('latin1')).not.toMatch(/Exif|ftypmp42/);
});

test.each([
    ['full-size', Infinity, 1],
    ['preview', 1600, 0],
])('the %s file of a Display P3 JPEG, loaded for maxEdgePx %d, takes %i sRGB conversions', async (_, maxEdgePx, count) => {
    const photo = await importFile(services.crypto.decodeBase64(PHOTO_FILES.displayP3Jpeg));
    const conversionSpy = jest.spyOn(getGraphicsService(), 'createSrgbShader').mockClear();

    await loadPixels(photo, maxEdgePx);

    expect(conversionSpy).toHaveBeenCalledTimes(count);
});

test('a small JPEG without a colour profile is not encoded again for its preview', async () => {
    const { fileName, previewFileName } = await importFile(services.crypto.decodeBase64(PHOTO_FILES.rotatedJpeg));

    expect(await services.cacheStore.readFile(previewFileName)).toEqual(await services.cacheStore.readFile(fileName));
});

describe('the images that import decoded', () => {
    test('serve the first load of each file', async () => {
        const photo = await importFile(SCENE_JPEG);
        const readFile = jest.spyOn(services.cacheStore, 'readFile');

        await loadPixels(photo, 1600);
        await loadPixels(photo, Infinity);

        expect(readFile).not.toHaveBeenCalled();
    });

    test('have the pixels that a later load decodes from the file', async () => {
        const photo = await importFile(addExifOrientation(SCENE_JPEG, 6));

        const firstPixels = await loadPixels(photo, Infinity);

        expect(await loadPixels(photo, Infinity)).toEqual(firstPixels);
    });

    test('are disposed when another photo is loaded', async () => {
        const undisposedCount = await countUndisposedObjects(async () => {
            const firstPhoto = await importFile(SCENE_JPEG);
            await importFile(SCENE_JPEG);
            await loadPixels(firstPhoto, 1600);
        });

        expect(undisposedCount).toBe(0);
    });

    test('are disposed by releaseImportedImages', async () => {
        expect(await countUndisposedObjects(() => importFile(SCENE_JPEG).then(releaseImportedImages))).toBe(0);
    });

    test('are disposed when the files cannot be saved', async () => {
        services.cacheStore.setDiskFull(true);

        expect(await countUndisposedObjects(() => expect(importFile(SCENE_JPEG)).rejects.toThrow())).toBe(0);
    });
});

test("the picker's copy is deleted", async () => {
    await importFile(SCENE_JPEG);

    expect(services.fileSystem.externalFiles.size).toBe(0);
});

test("the library's original is kept", async () => {
    const asset = services.photoLibrary.addPhoto({ bytes: SCENE_JPEG });

    await importPhoto(services, asset);

    expect(services.fileSystem.externalFiles.has(asset.uri)).toBe(true);
});

test('an asset that reports more than 250 MP does not reach the decoder', async () => {
    const decodePhoto = jest.spyOn(services.photoDecoder, 'decodePhoto');

    await expect(importFile(SCENE_JPEG, { width: 20_000, height: 12_501 })).rejects.toMatchObject({
        code: 'photo-too-large',
    });

    expect(decodePhoto).not.toHaveBeenCalled();
});

test('a GIF whose frame is too large does not reach Skia', async () => {
    const decodeSpy = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');

    await expect(importFile(createOversizedFrameGif({ width: 16_000, height: 16_000 }))).rejects.toThrow();

    expect(decodeSpy).not.toHaveBeenCalled();
});

test('a file that Skia finds far larger than its header declares is not rasterised', async () => {
    const lazyImage = { width: () => 15_000, height: () => 15_000, makeNonTextureImage: jest.fn(), dispose() {} };
    jest.spyOn(Skia.Image, 'MakeImageFromEncoded').mockReturnValueOnce(lazyImage);

    await expect(importFile(SCENE_JPEG)).rejects.toMatchObject({ code: 'photo-undecodable' });

    expect(lazyImage.makeNonTextureImage).not.toHaveBeenCalled();
});

describe.each([
    ['an empty file', new Uint8Array(), 'is empty'],
    ['a text file', new TextEncoder().encode('Shopping list'), 'isn’t a photo'],
    ['a PNG without pixels', createPngHeader({ width: 40, height: 30 }), 'is damaged'],
    ['a header that declares more than 250 MP', createPngHeader({ width: 20_000, height: 12_501 }), 'up to 250 megapixels'],
    [
        'a 1 × 1 GIF with a frame of 256 MP',
        createOversizedFrameGif({ width: 16_000, height: 16_000 }),
        'up to 250 megapixels',
    ],
])('%s', (description, bytes, expectedCause) => {
    test('is rejected with its cause', async () => {
        expect(await importFile(bytes).catch(getPhotoErrorMessage)).toContain(expectedCause);
    });

    test('leaves no file', async () => {
        await expect(importFile(bytes)).rejects.toThrow();

        expect([services.cacheStore.files.size, services.fileSystem.externalFiles.size]).toEqual([0, 0]);
    });
});

test('a disk that fills between the two files leaves neither', async () => {
    const { cacheStore } = services;
    const { saveFile } = cacheStore;
    cacheStore.saveFile = (fileName, bytes) => saveFile(fileName, bytes).then(() => cacheStore.setDiskFull(true));

    await expect(importFile(SCENE_JPEG)).rejects.toMatchObject({ code: 'disk-full' });

    expect(cacheStore.files.size).toBe(0);
});

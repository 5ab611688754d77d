import { ImageFormat } from '@shopify/react-native-skia';
import * as fc from 'fast-check';

import { exportArtwork } from '~/graphics/exportArtwork';
import { getGraphicsService } from '~/graphics/graphicsService';
import { decodeImage, encodeImage } from '~/graphics/images';
import { runInResourceScope } from '~/graphics/resourceScope';
import { importForRedaction } from '~/media/importForRedaction';
import { importPhoto } from '~/media/importPhoto';

import { privacyMosaicTool } from '..';
import { addExifOrientation } from '../../../../test/pixels/imageFiles';
import { createGradientPhoto, createSolidPhoto } from '../../../../test/pixels/photoFactories';
import { createTestArtwork } from '../../../../test/pixels/renderPixels';
import { createMemoryDeviceServices } from '../../../../test/services/createMemoryDeviceServices';
import { createPixelRegion, createSecretPhoto, isInRect, renderMosaic, SECRET_RECT, SIZE } from './mosaicFactories';

function isSecretHidden(isSecret, params, crop) {
    const [first, second] = ['1234', '9876'].map(seed =>
        renderMosaic({ ...createSecretPhoto(seed, isSecret), crop }, params),
    );
    return Buffer.from(first.data).equals(Buffer.from(second.data));
}

// Renders as Skia does after a GPU failure: the draw call at `skippedIndex` has no effect and reports no error.
function renderWithSkippedDraw(photo, params, skippedIndex) {
    const graphics = getGraphicsService();
    const { createSurface } = graphics;
    let drawCount = 0;
    const canvasHandler = {
        get: (canvas, name) =>
            name.startsWith('draw') && drawCount++ === skippedIndex ? () => {} : canvas[name].bind(canvas),
    };
    const surfaceSpy = jest.spyOn(graphics, 'createSurface').mockImplementation((width, height) => {
        const surface = createSurface(width, height);
        const canvas = new Proxy(surface.getCanvas(), canvasHandler);
        return Object.assign(surface, { getCanvas: () => canvas });
    });
    const pixels = renderMosaic(photo, params);
    surfaceSpy.mockRestore();
    return { bytes: Buffer.from(pixels.data), drawCount };
}

async function exportPhotoFile(bytes, crop) {
    const services = createMemoryDeviceServices();
    const [photo] = await importForRedaction(services, { uri: services.fileSystem.addFile(bytes) });
    const artwork = createTestArtwork(privacyMosaicTool, {
        photos: [{ ...photo, crop }],
        params: { regions: [createPixelRegion(SECRET_RECT)] },
    });
    return exportArtwork(artwork, { readFile: services.cacheStore.readFile });
}

describe('the output does not depend on the covered pixels', () => {
    test.each([
        ['PNG', {}],
        ['JPEG', {}],
        ['JPEG', { aspectRatio: 1, straightenDegrees: 7 }],
    ])('from a %s file with the crop %j to the exported file and its thumbnail', async (formatName, crop) => {
        const photos = ['1234', '9876'].map(seed => createSecretPhoto(seed, (x, y) => isInRect(SECRET_RECT, x, y)));

        const [first, second] = await Promise.all(
            photos.map(({ image }) => exportPhotoFile(image.encodeToBytes(ImageFormat[formatName], 90), crop)),
        );

        expect(first).toEqual(second);
    });

    // SIZE is no multiple of 16 px, so each orientation puts the JPEG's tiles at other offsets from SECRET_RECT.
    test.each([
        [1, (x, y) => [x, y]],
        [2, (x, y) => [SIZE.width - 1 - x, y]],
        [3, (x, y) => [SIZE.width - 1 - x, SIZE.height - 1 - y]],
        [4, (x, y) => [x, SIZE.height - 1 - y]],
        [5, (x, y) => [y, x]],
        [6, (x, y) => [SIZE.width - 1 - y, x]],
        [7, (x, y) => [SIZE.width - 1 - y, SIZE.height - 1 - x]],
        [8, (x, y) => [y, SIZE.height - 1 - x]],
    ])('from a JPEG with EXIF orientation %i', async (orientation, convertToUpright) => {
        const storedSize = orientation <= 4 ? SIZE : { width: SIZE.height, height: SIZE.width };
        const isSecret = (x, y) => isInRect(SECRET_RECT, ...convertToUpright(x, y));

        const [first, second] = await Promise.all(
            ['1234', '9876'].map(seed => {
                const jpegBytes = createSecretPhoto(seed, isSecret, storedSize).image.encodeToBytes(ImageFormat.JPEG, 90);
                return exportPhotoFile(addExifOrientation(jpegBytes, orientation));
            }),
        );

        expect(first).toEqual(second);
    });

    test('for any overlapping rectangles and block size', () => {
        const rectArbitrary = fc.record({
            x: fc.nat(80),
            y: fc.nat(58),
            width: fc.integer({ min: 1, max: 50 }),
            height: fc.integer({ min: 1, max: 40 }),
        });
        const paramsArbitrary = fc.record({
            blockSizePx: fc.integer({ min: 8, max: 64 }),
            styleId: fc.constantFrom('secure', 'solid'),
        });

        fc.assert(
            fc.property(fc.array(rectArbitrary, { minLength: 1, maxLength: 3 }), paramsArbitrary, (rects, params) => {
                const isSecret = (x, y) => rects.some(rect => isInRect(rect, x, y));
                expect(isSecretHidden(isSecret, { ...params, regions: rects.map(rect => createPixelRegion(rect)) })).toBe(
                    true,
                );
            }),
            { numRuns: 25 },
        );
    });

    test('from a JPEG that has been compressed twice', async () => {
        const services = createMemoryDeviceServices();

        const [first, second] = await Promise.all(
            ['1234', '9876'].map(async seed => {
                const { image } = createSecretPhoto(seed, (x, y) => isInRect(SECRET_RECT, x, y));
                const jpegBytes = image.encodeToBytes(ImageFormat.JPEG, 90);
                const uri = services.fileSystem.addFile(
                    runInResourceScope(() => encodeImage(decodeImage(jpegBytes), 'jpeg')),
                );
                const photo = await importPhoto(services, { uri });
                const artwork = createTestArtwork(privacyMosaicTool, {
                    photos: [photo],
                    params: { regions: [createPixelRegion(SECRET_RECT)] },
                });
                return exportArtwork(artwork, services.cacheStore);
            }),
        );

        expect(first).toEqual(second);
    });

    test('for any crop, rotation and flip', () => {
        const cropArbitrary = fc.record({
            centerX: fc.constantFrom(0.2, 0.5),
            zoom: fc.constantFrom(1, 1.37, 2),
            quarterTurns: fc.nat(3),
            straightenDegrees: fc.constantFrom(0, 0, 0.5, -13, 45),
            isFlipped: fc.boolean(),
            aspectRatio: fc.constantFrom(null, 1, 16 / 9),
        });
        const isSecret = (x, y) => isInRect(SECRET_RECT, x, y);

        fc.assert(
            fc.property(cropArbitrary, fc.constantFrom('secure', 'solid', 'emoji'), (crop, styleId) => {
                expect(isSecretHidden(isSecret, { styleId, regions: [createPixelRegion(SECRET_RECT)] }, crop)).toBe(true);
            }),
            { numRuns: 30 },
        );
    });

    test.each(['secure', 'solid', 'emoji'])('inside a %s oval that extends past the edge', styleId => {
        const isSecret = (x, y) => Math.hypot((x - 20) / 30, (y - 30) / 40) < 1;
        const regions = [createPixelRegion({ x: -10, y: -10, width: 60, height: 80 }, 'oval')];

        expect(isSecretHidden(isSecret, { styleId, regions })).toBe(true);
    });

    test('along the whole of a brush stroke with distant points', () => {
        const points = [0.2, 0.8].map(x => ({ x, y: 0.5 }));
        const isSecret = (x, y) => Math.hypot(Math.max(26 - x, x - 104, 0), y - 49) < 12;

        expect(isSecretHidden(isSecret, { regions: [{ shape: 'brush', radius: 0.1, points }] })).toBe(true);
    });

    test.each(['secure', 'solid'])('when Skia skips any one draw call of the %s fill', styleId => {
        const photos = ['1234', '9876'].map(seed => createSecretPhoto(seed, (x, y) => isInRect(SECRET_RECT, x, y)));
        const params = { styleId, regions: [createPixelRegion(SECRET_RECT)] };
        const { drawCount } = renderWithSkippedDraw(photos[0], params, -1);

        const leakingIndexes = [...Array(drawCount).keys()].filter(skippedIndex => {
            const [first, second] = photos.map(photo => renderWithSkippedDraw(photo, params, skippedIndex).bytes);
            return !first.equals(second);
        });

        expect(drawCount).toBeGreaterThan(1);
        expect(leakingIndexes).toEqual([]);
    });

    test('when the photo has one pixel', () => {
        const [first, second] = ['red', 'blue'].map(color =>
            renderMosaic(createSolidPhoto({ width: 1, height: 1, color }), { regions: [createPixelRegion(SECRET_RECT)] }),
        );

        expect(first).toEqual(second);
    });

    test('when the whole photo is covered', () => {
        expect(isSecretHidden(() => true, { regions: [createPixelRegion({ x: 0, y: 0, ...SIZE })] })).toBe(true);
    });
});

test('the export of a photo with a location contains no EXIF segment', async () => {
    const jpegBytes = createGradientPhoto(SIZE).image.encodeToBytes(ImageFormat.JPEG, 90);
    const gpsPointerDirectory = '0001 8825 0004 00000001 0000001a 00000000';
    const gpsDirectory = '0001 0001 0002 00000002 4e000000 00000000';
    const segmentHex = `ffe1 0034 457869660000 4d4d002a00000008 ${gpsPointerDirectory} ${gpsDirectory}`;
    const segment = Buffer.from(segmentHex.replaceAll(' ', ''), 'hex');

    const { bytes, thumbnail } = await exportPhotoFile(
        new Uint8Array(Buffer.concat([jpegBytes.subarray(0, 2), segment, jpegBytes.subarray(2)])),
    );

    expect([segment, bytes, thumbnail.bytes].map(file => Buffer.from(file).includes('Exif'))).toEqual([true, false, false]);
});

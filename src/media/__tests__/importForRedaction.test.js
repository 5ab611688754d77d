import { ImageFormat } from '@shopify/react-native-skia';

import { addExifOrientation, createPngHeader } from '../../../test/pixels/imageFiles';
import { createGrayPhoto, createScenePhoto } from '../../../test/pixels/photoFactories';
import { decodePixels, readPixels } from '../../../test/pixels/renderPixels';
import { createMemoryDeviceServices } from '../../../test/services/createMemoryDeviceServices';
import { importForRedaction } from '../importForRedaction';

const LINE_PITCH_PX = 66;
const LINE_HEIGHT_PX = 48;
const LONG_SCREENSHOT = createGrayPhoto({ width: 24, height: 8300 }, (x, y) =>
    y % LINE_PITCH_PX < LINE_HEIGHT_PX && x % 8 < 4 ? y % 100 : 255,
);
let services;

beforeEach(() => {
    services = createMemoryDeviceServices();
});

function importFile(bytes, options) {
    return importForRedaction(
        services,
        { uri: services.fileSystem.addFile(bytes) },
        { confirmSplit: () => true, ...options },
    );
}

describe('a long screenshot', () => {
    const bytes = LONG_SCREENSHOT.image.encodeToBytes();

    test('is split into parts that contain exactly its pixels', async () => {
        const parts = await importFile(bytes);

        const files = await Promise.all(parts.map(part => services.cacheStore.readFile(part.fileName)));
        expect(Buffer.concat(files.map(file => decodePixels(file).data)).equals(readPixels(LONG_SCREENSHOT).data)).toBe(
            true,
        );
    });

    test('is split between lines of text', async () => {
        const [first, second] = await importFile(bytes);

        expect(first.height % LINE_PITCH_PX).toBeGreaterThan(LINE_HEIGHT_PX);
        expect((first.height + second.height) % LINE_PITCH_PX).toBeGreaterThan(LINE_HEIGHT_PX);
    });

    test('has no part over 4096 px or under 1024 px', async () => {
        const parts = await importFile(bytes);

        expect(parts.map(({ height }) => height >= 1024 && height <= 4096)).toEqual([true, true, true]);
    });

    test('is scaled down when the split is declined', async () => {
        expect(await importFile(bytes, { confirmSplit: () => false })).toMatchObject([{ width: 12, height: 4096 }]);
    });

    test('leaves no file when the split is aborted', async () => {
        const controller = new AbortController();

        const importPromise = importFile(bytes, { signal: controller.signal, onProgress: () => controller.abort() });

        await expect(importPromise).rejects.toMatchObject({ code: 'cancelled' });
        expect(services.cacheStore.files.size).toBe(0);
    });

    test('that would not fit in memory is rejected before it is decoded', async () => {
        await expect(importFile(createPngHeader({ width: 1440, height: 50_000 }))).rejects.toMatchObject({
            code: 'photo-too-long',
        });
    });
});

test.each([
    [1, true],
    [6, false],
])('a JPEG with EXIF orientation %i has isCopyOfJpeg %s', async (orientation, isCopyOfJpeg) => {
    const jpegBytes = createScenePhoto().image.encodeToBytes(ImageFormat.JPEG, 90);

    const photos = await importFile(addExifOrientation(jpegBytes, orientation));

    expect(photos).toMatchObject([{ isCopyOfJpeg }]);
});

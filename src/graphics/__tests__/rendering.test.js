import { Skia } from '@shopify/react-native-skia';

import { FONT_FAMILIES } from '~/global/fonts';

import { countUndisposedObjects } from '../../../test/pixels/countUndisposedObjects';
import { cropPixels, getMeanColor, getMeanDifference, getPixel } from '../../../test/pixels/measurePixels';
import { createGradientPhoto, createSolidPhoto, readPhotoFile } from '../../../test/pixels/photoFactories';
import { readGif } from '../../../test/pixels/readGif';
import { readPdf } from '../../../test/pixels/readPdf';
import { decodePixels, drawPixels, readPixels } from '../../../test/pixels/renderPixels';
import { createTestGraphics } from '../../../test/services/createTestGraphics';
import { createImageCache } from '../createImageCache';
import { createPreviewRenderer } from '../createPreviewRenderer';
import { exportArtwork } from '../exportArtwork';
import { createRect } from '../geometry';
import { initializeGraphics } from '../graphicsService';
import { getImageSize } from '../images';
import { getSourceSize, PAGE_SIZES } from '../outputFormats';
import { createPaint } from '../paint';
import { getCachedImage, renderPass } from '../passes';
import { drawPhoto } from '../photoPlacement';
import { drawImage } from '../shaders';
import { drawText } from '../typography/text';

const gradientPhoto = createGradientPhoto({ width: 128, height: 96 });

function createArtwork({ photos = [gradientPhoto], params = {}, outputFormat = 'png', ...toolHooks } = {}) {
    const tool = {
        getOutputSize: getSourceSize,
        drawArtwork: (canvas, context) =>
            drawPhoto(canvas, context.photos[context.pageIndex], createRect(context.outputSize)),
        ...toolHooks,
    };
    return { tool, photos: photos.map(({ image, ...storedPhoto }) => storedPhoto), params, outputFormat };
}

/** Creates an artwork that draws its photo through a cached pass, and reports each render of it to `onPass`. */
function createCachedArtwork({ onPass = () => {}, ...options }) {
    function drawArtwork(canvas, { photos: [photo], params, outputSize }) {
        const rect = createRect(outputSize);
        const image = getCachedImage(['copy', photo, params.styleId], () => {
            const passImage = renderPass(outputSize, passCanvas => drawPhoto(passCanvas, photo, rect));
            onPass(getImageSize(passImage));
            return passImage;
        });
        drawImage(canvas, image, rect);
        drawText(canvas, 'June', rect, { fontFamily: FONT_FAMILIES.heading, fontSize: 20 });
    }
    return createArtwork({ drawArtwork, getFrameDelaysMs: () => [100, 100, 100], ...options });
}

function exportFile(artwork, options) {
    return exportArtwork(artwork, { readFile: readPhotoFile, ...options });
}

beforeEach(() => initializeGraphics(createTestGraphics()));

describe('still export', () => {
    const transparentPhotos = [createSolidPhoto({ color: 'transparent' })];

    test('a PNG holds exactly the drawn pixels', async () => {
        const { bytes } = await exportFile(createArtwork());

        expect(decodePixels(bytes)).toEqual(readPixels(gradientPhoto));
    });

    test.each([
        ['png', [0, 0, 0, 0]],
        ['jpeg', [255, 255, 255, 255]],
    ])('a transparent pixel in a %s and its thumbnail is %j', async (outputFormat, expectedColor) => {
        const { bytes, thumbnail } = await exportFile(createArtwork({ photos: transparentPhotos, outputFormat }));

        expect(getPixel(decodePixels(bytes), 5, 5)).toEqual(expectedColor);
        expect(getPixel(decodePixels(thumbnail.bytes), 5, 5)).toEqual(expectedColor);
    });

    test('the thumbnail is at most 640 px long', async () => {
        const { thumbnail } = await exportFile(createArtwork({ getOutputSize: () => ({ width: 1280, height: 40 }) }));

        expect(decodePixels(thumbnail.bytes)).toMatchObject({ width: 640, height: 20 });
    });

    test('holds the page at pageIndex', async () => {
        const photos = [createSolidPhoto({ color: 'red' }), createSolidPhoto({ color: 'blue' })];

        const { bytes } = await exportFile(createArtwork({ photos }), { pageIndex: 1 });

        expect(getPixel(decodePixels(bytes), 5, 5)).toEqual([0, 0, 255, 255]);
    });

    test('rejects with out-of-memory when no surface can be created', async () => {
        initializeGraphics({ ...createTestGraphics(), createSurface: () => null });

        await expect(exportFile(createArtwork())).rejects.toMatchObject({ code: 'out-of-memory' });
    });

    test('loads the fonts again after a failed load', async () => {
        const loadFonts = jest.fn().mockRejectedValueOnce(new Error('read failed')).mockResolvedValue();
        initializeGraphics({ ...createTestGraphics(), loadFonts });

        await expect(exportFile(createArtwork())).rejects.toThrow('read failed');
        await expect(exportFile(createArtwork())).resolves.toMatchObject({ format: 'png' });
    });
});

describe('GIF export', () => {
    function drawMovingSquare(canvas, { animationProgress }) {
        canvas.drawRect({ x: animationProgress * 120, y: 0, width: 40, height: 40 }, createPaint());
    }
    const movingArtwork = createArtwork({
        outputFormat: 'gif',
        getFrameDelaysMs: () => [500, 80, 120],
        drawArtwork: drawMovingSquare,
    });

    test('loops endlessly with the delays of the tool', async () => {
        const gif = readGif((await exportFile(movingArtwork)).bytes);

        expect(gif).toMatchObject({ width: 128, height: 96, loopCount: 0 });
        expect(gif.frames.map(frame => frame.delayMs)).toEqual([500, 80, 120]);
    });

    test('each frame shows its own progress and nothing of the frame before', async () => {
        const { frames } = readGif((await exportFile(movingArtwork)).bytes);

        const darkColumns = frames.map(frame => [20, 60, 100].filter(x => getPixel(frame, x, 20)[0] < 128));

        expect(darkColumns).toEqual([[20], [60], [100]]);
    });

    test('an unchanged frame repeats the one before it', async () => {
        const { frames } = readGif((await exportFile(createCachedArtwork({ outputFormat: 'gif' }))).bytes);

        expect(getMeanDifference(frames[0], frames[2])).toBe(0);
    });

    test('a change of one pixel keeps its colour', async () => {
        function drawLatePixel(canvas, { animationProgress }) {
            if (animationProgress > 0) {
                canvas.drawRect({ x: 77, y: 55, width: 1, height: 1 }, createPaint({ color: 'red' }));
            }
        }
        const artwork = { ...movingArtwork, tool: { ...movingArtwork.tool, drawArtwork: drawLatePixel } };

        const { frames } = readGif((await exportFile(artwork)).bytes);

        const [red, green] = getPixel(frames[1], 77, 55);
        expect(red - green).toBeGreaterThan(240);
    });

    test('a gradient has no bands: local averages follow the source', async () => {
        const { bytes } = await exportFile(createArtwork({ outputFormat: 'gif', getFrameDelaysMs: () => [100] }));
        const [frame] = readGif(bytes).frames;
        const blocks = Array.from({ length: 28 }, (_, index) => ({ x: 8 + index * 4, y: 44, width: 4, height: 8 }));
        const getBlockRed = (pixels, block) => getMeanColor(cropPixels(pixels, block))[0];

        const errors = blocks.map(block =>
            Math.abs(getBlockRed(frame, block) - getBlockRed(readPixels(gradientPhoto), block)),
        );

        expect(Math.max(...errors)).toBeLessThan(5);
    });

    test('the thumbnail shows the frame at posterProgress', async () => {
        const artwork = { ...movingArtwork, tool: { ...movingArtwork.tool, posterProgress: 1 } };

        const { thumbnail } = await exportFile(artwork);

        expect(getPixel(decodePixels(thumbnail.bytes), 100, 20)[0]).toBeLessThan(10);
    });

    test('reports progress after each frame', async () => {
        const onProgress = jest.fn();

        await exportFile(movingArtwork, { onProgress });

        expect(onProgress.mock.calls).toEqual([[1 / 3], [2 / 3], [1]]);
    });

    test('stops at the next frame when the signal is aborted', async () => {
        const abortController = new AbortController();
        const onProgress = jest.fn(() => abortController.abort());

        await expect(exportFile(movingArtwork, { onProgress, signal: abortController.signal })).rejects.toMatchObject({
            code: 'cancelled',
        });
        expect(onProgress).toHaveBeenCalledTimes(1);
    });

    test('reads the photo and renders a cached pass once for all frames', async () => {
        const [readFile, onPass] = [jest.fn(readPhotoFile), jest.fn()];

        await exportFile(createCachedArtwork({ outputFormat: 'gif', onPass }), { readFile });

        expect(readFile.mock.calls).toEqual([[gradientPhoto.fileName]]);
        expect(onPass).toHaveBeenCalledTimes(1);
    });
});

test('a PDF has pages of exactly A4, US Letter and 6 × 4 in, at 300 dpi', async () => {
    const pageSizes = [PAGE_SIZES.a4, PAGE_SIZES.letter, PAGE_SIZES.postcard];
    const artwork = createArtwork({
        outputFormat: 'pdf',
        getPageCount: () => pageSizes.length,
        getOutputSize: ({ pageIndex }) => pageSizes[pageIndex],
        drawArtwork: canvas => canvas.drawColor(Skia.Color('ivory')),
    });

    const { pages } = readPdf((await exportFile(artwork)).bytes);

    expect(pages).toEqual([
        { widthPt: 595.28, heightPt: 841.89, images: [{ width: 2480, height: 3508 }] },
        { widthPt: 612, heightPt: 792, images: [{ width: 2550, height: 3300 }] },
        { widthPt: 432, heightPt: 288, images: [{ width: 1800, height: 1200 }] },
    ]);
});

describe('photo requests', () => {
    test('only the photos of the exported page are read', async () => {
        const photos = ['red', 'green', 'blue'].map(color => createSolidPhoto({ color }));
        const readFile = jest.fn(readPhotoFile);
        const artwork = createArtwork({ photos, getPhotoRequests: ({ pageIndex }) => [{ photoIndex: pageIndex }] });

        await exportFile(artwork, { readFile, pageIndex: 2 });

        expect(readFile.mock.calls).toEqual([[photos[2].fileName]]);
    });

    test('a PDF renders the pages of one photo together and keeps its page order', async () => {
        const drawArtwork = jest.fn((canvas, { pageIndex }) => pageIndex);
        const artwork = createArtwork({
            photos: [gradientPhoto, createSolidPhoto({ color: 'red' })],
            outputFormat: 'pdf',
            getPageCount: () => 4,
            getOutputSize: ({ pageIndex }) => ({ width: 10 + pageIndex, height: 10 }),
            getPhotoRequests: ({ pageIndex }) => [{ photoIndex: pageIndex % 2 }],
            drawArtwork,
        });

        const { pages } = readPdf((await exportFile(artwork)).bytes);

        expect(drawArtwork.mock.results.map(result => result.value)).toEqual([0, 2, 1, 3]);
        expect(pages.map(page => page.images[0].width)).toEqual([10, 11, 12, 13]);
    });

    test('a small request is scaled down from the preview copy', async () => {
        const photo = createSolidPhoto({ color: 'red', width: 1000, height: 10 });
        const readFile = jest.fn(readPhotoFile);
        const drawArtwork = jest.fn((canvas, { photos }) => getImageSize(photos[0].image));
        const getPhotoRequests = () => [{ photoIndex: 0, maxEdgePx: 300 }];

        await exportFile(createArtwork({ photos: [photo], getPhotoRequests, drawArtwork }), { readFile });

        expect(readFile.mock.calls).toEqual([[photo.previewFileName]]);
        expect(drawArtwork).toHaveReturnedWith({ width: 400, height: 4 });
    });
});

describe('preview renderer', () => {
    let readFile;
    let renderer;

    beforeEach(() => {
        readFile = jest.fn(readPhotoFile);
        renderer = createPreviewRenderer({ readFile });
    });

    afterEach(() => renderer.dispose());

    test('records a picture that matches the export, and that outlives the renderer', async () => {
        const artwork = createCachedArtwork({});
        const { picture, outputSize } = await renderer.recordPreview(artwork, { maxEdgePx: 128 });
        await renderer.dispose();

        const previewPixels = drawPixels(outputSize, canvas => canvas.drawPicture(picture));

        expect(getMeanDifference(previewPixels, decodePixels((await exportFile(artwork)).bytes))).toBe(0);
    });

    test('reads the preview copy once for concurrent frames', async () => {
        await Promise.all([1, 2, 3].map(() => renderer.recordPreview(createArtwork(), { maxEdgePx: 64 })));

        expect(readFile.mock.calls).toEqual([[gradientPhoto.previewFileName]]);
    });

    test('renders a pass at the resolution on screen', async () => {
        const onPass = jest.fn();

        await renderer.recordPreview(createCachedArtwork({ onPass }), { maxEdgePx: 32 });

        expect(onPass).toHaveBeenCalledWith({ width: 32, height: 24 });
    });

    test('renders a cached pass once per key', async () => {
        const onPass = jest.fn();

        for (const styleId of ['ink', 'ink', 'pencil', 'ink']) {
            await renderer.recordPreview(createCachedArtwork({ onPass, params: { styleId } }), { maxEdgePx: 64 });
        }

        expect(onPass).toHaveBeenCalledTimes(2);
    });

    test('hands the picture a non-texture copy of a pass', async () => {
        const copySpy = jest.spyOn(Object.getPrototypeOf(gradientPhoto.image), 'makeNonTextureImage');
        const drawArtwork = jest.fn((canvas, { outputSize }) => renderPass(outputSize, () => {}));

        await renderer.recordPreview(createArtwork({ drawArtwork }), { maxEdgePx: 64 });

        expect(drawArtwork.mock.results[0].value === copySpy.mock.results.at(-1).value).toBe(true);
        copySpy.mockRestore();
    });

    test('records again after a failed read', async () => {
        readFile.mockRejectedValueOnce(new Error('read failed'));

        await expect(renderer.recordPreview(createArtwork(), { maxEdgePx: 64 })).rejects.toThrow('read failed');
        await expect(renderer.recordPreview(createArtwork(), { maxEdgePx: 64 })).resolves.toHaveProperty('picture');
    });
});

describe('disposal', () => {
    test.each(['jpeg', 'png', 'gif', 'pdf'])('a %s export leaves no Skia object', async outputFormat => {
        expect(await countUndisposedObjects(() => exportFile(createCachedArtwork({ outputFormat })))).toBe(0);
    });

    test('an editor session leaves no Skia object', async () => {
        const undisposedCount = await countUndisposedObjects(async () => {
            const renderer = createPreviewRenderer({ readFile: readPhotoFile });
            (await renderer.recordPreview(createCachedArtwork({}), { maxEdgePx: 64 })).picture.dispose();
            (await renderer.renderThumbnail(createCachedArtwork({}), { maxEdgePx: 16 })).dispose();
            await renderer.samplePhoto(gradientPhoto, 16);
            await renderer.dispose();
        });

        expect(undisposedCount).toBe(0);
    });
});

describe('image cache', () => {
    const IMAGE_SIZE_BYTES = 400;

    function createFilledCache(keys) {
        const cache = createImageCache();
        keys.forEach(key => cache.addImage(key, { width: () => 10, height: () => 10, dispose: () => {} }));
        return cache;
    }

    test('evicts the least recently used image first', () => {
        const cache = createFilledCache(['first', 'second', 'third']);
        cache.evictImages(Infinity);
        cache.getImage('first');

        cache.evictImages(2 * IMAGE_SIZE_BYTES);

        expect(['first', 'second', 'third'].filter(cache.getImage)).toEqual(['first', 'third']);
    });

    test('keeps the images of the latest frame even above its limit', () => {
        const cache = createFilledCache(['first', 'second']);

        cache.evictImages(IMAGE_SIZE_BYTES);

        expect(['first', 'second'].filter(cache.getImage)).toEqual(['first', 'second']);
    });
});

import { Skia } from '@shopify/react-native-skia';

import { getPixel } from '../../../test/pixels/measurePixels';
import { createSolidPhoto, readPhotoFile } from '../../../test/pixels/photoFactories';
import { readPdf } from '../../../test/pixels/readPdf';
import { decodePixels, readPixels } from '../../../test/pixels/renderPixels';
import { createTestGraphics } from '../../../test/services/createTestGraphics';
import { initializeGraphics } from '../graphicsService';
import { getImageSize } from '../images';
import { PAGE_SIZES } from '../outputFormats';
import { createArtwork, exportFile, gradientPhoto } from './testArtworks';

beforeEach(() => initializeGraphics(createTestGraphics()));

describe('still export', () => {
    const transparentPhotos = [createSolidPhoto({ color: 'transparent' })];

    test('a PNG contains exactly the drawn pixels', async () => {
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

    test('contains the page at pageIndex', async () => {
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

    describe('of a PDF whose pages alternate between two photos', () => {
        function exportPdf(drawArtwork) {
            return exportFile(
                createArtwork({
                    photos: [gradientPhoto, createSolidPhoto({ color: 'red' })],
                    outputFormat: 'pdf',
                    getPageCount: () => 4,
                    getOutputSize: ({ pageIndex }) => ({ width: 10 + pageIndex, height: 10 }),
                    getPhotoRequests: ({ pageIndex }) => [{ photoIndex: pageIndex % 2 }],
                    drawArtwork,
                }),
            );
        }

        test('group the rendering by photo', async () => {
            const renderedPageIndexes = [];

            await exportPdf((canvas, { pageIndex }) => renderedPageIndexes.push(pageIndex));

            expect(renderedPageIndexes).toEqual([0, 2, 1, 3]);
        });

        test('do not change the page order of the file', async () => {
            const { bytes } = await exportPdf(() => {});

            expect(readPdf(bytes).pages.map(page => page.images[0].width)).toEqual([10, 11, 12, 13]);
        });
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

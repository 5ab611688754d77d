import { decodePDFRawStream, PDFDocument } from '@cantoo/pdf-lib';

import { getPixel } from '../../../test/pixels/measurePixels';
import { createGrayPhoto, readPhotoFile } from '../../../test/pixels/photoFactories';
import { drawPixels } from '../../../test/pixels/renderPixels';
import { exportArtwork } from '../exportArtwork';
import { listLowResolutionPhotos } from '../formats/printResolution';
import { extendIntoBleed } from '../formats/printShop';
import { containsPoint, createRect, insetRect } from '../geometry';
import { PAGE_SIZES } from '../outputFormats';
import { drawPhoto } from '../photoPlacement';

const POINTS_PER_MM = 72 / 25.4;
const BLANK_TOOL = { outputFormats: ['pdf'], getOutputSize: () => PAGE_SIZES.a6, drawArtwork() {} };

function convertToMm(rect) {
    return [rect.x, rect.y, rect.width, rect.height].map(points => Number((points / POINTS_PER_MM).toFixed(2)));
}

function listLinePoints(page) {
    const streams = page.node.Contents().asArray();
    const content = streams
        .map(stream => Buffer.from(decodePDFRawStream(page.doc.context.lookup(stream)).decode()))
        .join('');
    return [...content.matchAll(/([\d.]+) ([\d.]+) m\n([\d.]+) ([\d.]+) l/g)].flatMap(([, x1, y1, x2, y2]) => [
        { x: Number(x1), y: Number(y1) },
        { x: Number(x2), y: Number(y2) },
    ]);
}

describe('a PDF for a print shop', () => {
    let page;

    beforeAll(async () => {
        const artwork = { tool: BLANK_TOOL, photos: [], params: { isPrintShop: true } };
        const { bytes } = await exportArtwork(artwork, { readFile: readPhotoFile });
        [page] = (await PDFDocument.load(bytes)).getPages();
    });

    test('has a TrimBox of the paper size and a BleedBox 3 mm outside it', () => {
        expect([page.getMediaBox(), page.getBleedBox(), page.getTrimBox()].map(convertToMm)).toEqual([
            [0, 0, 125, 168],
            [7, 7, 111, 154],
            [10, 10, 105, 148],
        ]);
    });

    test('has eight crop marks in line with the trim and outside the bleed', () => {
        const { x, y, width, height } = page.getTrimBox();
        const isAligned = point => [x, x + width].includes(point.x) || [y, y + height].includes(point.y);

        const points = listLinePoints(page);

        expect(points.filter(point => isAligned(point) && !containsPoint(page.getBleedBox(), point))).toHaveLength(16);
    });
});

test('extendIntoBleed moves only the edges on the trim', () => {
    const outputSize = { width: 100, height: 200 };
    const bleedRect = insetRect(createRect(outputSize), -10);

    const rect = extendIntoBleed({ x: 0, y: 0, width: 100, height: 80 }, { outputSize, bleedRect });

    expect(rect).toEqual({ x: -10, y: -10, width: 120, height: 90 });
});

describe('drawPhoto with bounds', () => {
    const bounds = { x: 0, y: 0, width: 40, height: 20 };
    const frame = { ...bounds, x: 10, width: 20 };

    function getBleedLevel(photoWidth) {
        const photo = createGrayPhoto({ width: photoWidth, height: 20 }, x => 5 * x);
        return getPixel(
            drawPixels(bounds, canvas => drawPhoto(canvas, photo, frame, { bounds })),
            2,
            10,
        )[0];
    }

    test('shows the pixels that the frame crops off', () => {
        expect(getBleedLevel(40)).toBe(5 * 2);
    });

    test('mirrors a photo that ends at the frame', () => {
        expect(getBleedLevel(20)).toBe(5 * 7);
    });
});

describe('listLowResolutionPhotos', () => {
    const tool = { ...BLANK_TOOL, getOutputSize: () => PAGE_SIZES.postcard, getPageCount: () => 2 };

    test.each([
        ['of exactly 150 dpi is not listed', { width: 900, height: 600 }, []],
        ['on two pages is listed once', { width: 600, height: 400 }, [100]],
        ['that is zoomed in is listed', { width: 1800, height: 1200, crop: { zoom: 4 } }, [75]],
    ])('a photo %s', (_, photo, expectedDpis) => {
        expect(listLowResolutionPhotos({ tool, photos: [photo], params: {} }).map(({ dpi }) => dpi)).toEqual(expectedDpis);
    });
});

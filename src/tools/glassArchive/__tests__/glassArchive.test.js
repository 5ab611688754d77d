import * as fc from 'fast-check';

import { exportArtwork } from '~/graphics/exportArtwork';
import { createRect, getLongEdge, getRectCenter } from '~/graphics/geometry';

import { glassArchiveTool } from '..';
import { limitRenderSize } from '../../../../test/editor/limitRenderSize';
import { getPixel } from '../../../../test/pixels/measurePixels';
import { listExtremePhotos, measureTextContrast } from '../../../../test/pixels/measureTextContrast';
import { createSolidPhoto, readPhotoFile } from '../../../../test/pixels/photoFactories';
import { readPdf } from '../../../../test/pixels/readPdf';
import { createTestArtwork, exportTestFile, renderPixels } from '../../../../test/pixels/renderPixels';
import { ARCHIVE_PAGE_SIZE, getArchiveLayout } from '../archiveLayout';
import { listArchiveMonths } from '../archiveMonths';

const MIN_CONTRAST = 4.5;

function createDatedPhoto(capturedOn, color = 'teal') {
    return createSolidPhoto({ color, capturedOn, width: 12, height: 9 });
}

afterEach(() => jest.restoreAllMocks());

test('photos are grouped by month and year in date order, with the undated ones last', () => {
    const dates = ['2026-07-31', null, '2025-07-04', '2026-08-01', '2026-07-01', null];

    expect(listArchiveMonths(dates.map(capturedOn => ({ capturedOn })))).toEqual([
        { isoMonth: '2025-07', photoIndices: [2], coverIndex: 2 },
        { isoMonth: '2026-07', photoIndices: [4, 0], coverIndex: 0 },
        { isoMonth: '2026-08', photoIndices: [3], coverIndex: 3 },
        { isoMonth: null, photoIndices: [1, 5], coverIndex: 1 },
    ]);
});

describe('a month of 1 to 60 photos of any shape', () => {
    const photoArbitrary = fc
        .constantFrom(0.3, 0.5625, 0.75, 1, 4 / 3, 16 / 9, 6)
        .map(aspectRatio => ({ width: 1000 * aspectRatio, height: 1000, capturedOn: '2026-06-14' }));
    const photosArbitrary = fc.oneof(
        fc.array(photoArbitrary, { minLength: 1, maxLength: 60, size: 'max' }),
        fc.array(photoArbitrary, { minLength: 1, maxLength: 5 }),
    );

    function assertLayoutProperty(checkLayout) {
        fc.assert(fc.property(photosArbitrary, photos => checkLayout(getArchiveLayout({ photos, pageIndex: 0 }), photos)));
    }

    function getOverlapArea(first, second) {
        const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
        const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
        return Math.max(0, width) * Math.max(0, height);
    }

    const isInside = (rect, bounds) => getOverlapArea(rect, bounds) > rect.width * rect.height - 1;

    test('has one tile per photo', () => {
        assertLayoutProperty(({ tiles }, photos) => {
            expect(tiles.map(tile => tile.photoIndex)).toEqual([...photos.keys()]);
        });
    });

    test('has no overlapping tiles', () => {
        assertLayoutProperty(({ tiles }) => {
            expect(
                tiles.filter(tile => tiles.some(other => other !== tile && getOverlapArea(tile.rect, other.rect) > 0)),
            ).toEqual([]);
        });
    });

    test('has every tile inside the card', () => {
        assertLayoutProperty(({ tiles, cardRect }) => {
            expect(tiles.filter(tile => !isInside(tile.rect, cardRect))).toEqual([]);
        });
    });

    test('has the card inside the page', () => {
        assertLayoutProperty(({ cardRect }) => {
            expect(isInside(cardRect, createRect(ARCHIVE_PAGE_SIZE))).toBe(true);
        });
    });

    test('has a heading at least 1400 px wide', () => {
        assertLayoutProperty(({ headingRect }) => {
            expect(headingRect.width).toBeGreaterThanOrEqual(1400);
        });
    });

    test('has only tiles longer than 120 px', () => {
        assertLayoutProperty(({ tiles }) => {
            expect(Math.min(...tiles.map(tile => getLongEdge(tile.rect)))).toBeGreaterThan(120);
        });
    });
});

test('of three portrait photos, the cover is beside the other two', () => {
    const photos = Array(3).fill({ width: 3024, height: 4032, capturedOn: '2026-06-14' });

    const [cover, second, third] = getArchiveLayout({ photos, pageIndex: 0 }).tiles.map(tile => tile.rect);

    expect(second.x).toBeGreaterThan(cover.x + cover.width);
    expect(third.x).toBe(second.x);
    expect(third.y + third.height).toBeCloseTo(cover.y + cover.height);
});

test("a page shows its own month's photos over that month's cover", () => {
    const photos = [
        createDatedPhoto('2026-06-14', 'red'),
        createDatedPhoto('2026-07-20', 'blue'),
        createDatedPhoto('2026-07-02', 'lime'),
    ];

    const pixels = renderPixels(glassArchiveTool, { photos, pageIndex: 1, maxEdgePx: 100 });

    const scale = pixels.width / ARCHIVE_PAGE_SIZE.width;
    const tileCenters = getArchiveLayout({ photos, pageIndex: 1 }).tiles.map(tile => getRectCenter(tile.rect));
    expect(tileCenters.map(({ x, y }) => getPixel(pixels, x * scale, y * scale))).toEqual([
        [0, 0, 255, 255],
        [0, 255, 0, 255],
    ]);
    expect(getPixel(pixels, 0, 0)).toEqual([0, 0, 255, 255]);
});

test.each(listExtremePhotos())('text is legible over a %s cover', (_, photo) => {
    const options = {
        photos: [{ ...photo, capturedOn: '2026-09-14' }],
        params: { title: 'The long way home' },
        maxEdgePx: 128,
    };

    expect(measureTextContrast(() => renderPixels(glassArchiveTool, options))).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test('the PDF has a page for each month and one for the undated photos', async () => {
    const photos = ['2026-06-14', '2026-06-20', '2026-07-02', null].map(capturedOn => createDatedPhoto(capturedOn));
    limitRenderSize(50);

    const bytes = await exportTestFile(glassArchiveTool, { photos, outputFormat: 'pdf' });

    expect(readPdf(bytes).pages.map(page => page.images)).toEqual(Array(3).fill([{ width: 40, height: 50 }]));
});

describe('sixty photos in one month', () => {
    const photos = Array.from({ length: 60 }, () => ({ ...createDatedPhoto('2026-06-14'), width: 4032, height: 3024 }));

    test('are each requested at no more than 500 px', () => {
        const requests = glassArchiveTool.getPhotoRequests({ photos, pageIndex: 0 });

        expect(Math.max(...requests.map(request => request.maxEdgePx))).toBeLessThanOrEqual(500);
    });

    test('are read sequentially from their preview files', async () => {
        const events = [];
        async function readFile(fileName) {
            events.push(fileName);
            const bytes = await readPhotoFile(fileName);
            events.push('read');
            return bytes;
        }
        limitRenderSize(50);

        await exportArtwork(createTestArtwork(glassArchiveTool, { photos }), { readFile });

        expect(events).toEqual(photos.flatMap(photo => [photo.previewFileName, 'read']));
    });
});

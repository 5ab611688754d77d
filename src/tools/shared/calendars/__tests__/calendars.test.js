import { convertCreationToDocument } from '~/editor/document/openDocument';
import { createEditorSession } from '~/editor/session/createEditorSession';
import { getOutputSize, getPageCount } from '~/graphics/artwork';
import { exportArtwork } from '~/graphics/exportArtwork';
import { createRect } from '~/graphics/geometry';
import { glassCalendarTool } from '~/tools/glassCalendar';
import { photoCalendarTool } from '~/tools/photoCalendar';
import { getMonthTint } from '~/tools/photoCalendar/monthTint';

import { limitRenderSize } from '../../../../../test/editor/limitRenderSize';
import { findPixelBounds, getMeanDifference, getPixel } from '../../../../../test/pixels/measurePixels';
import { listExtremePhotos, measureTextContrast } from '../../../../../test/pixels/measureTextContrast';
import { createScenePhoto, createSolidPhoto, readPhotoFile } from '../../../../../test/pixels/photoFactories';
import { readPdf } from '../../../../../test/pixels/readPdf';
import { createTestArtwork, renderPixels } from '../../../../../test/pixels/renderPixels';
import { getCalendarPage, selectShownPage } from '../calendarPage';
import { addFailedIndices, MONTH_INDICES } from '../monthPhotos';

const MIN_CONTRAST = 4.5;
const HALF_INCH_PX = 150;
const SCHOOL_YEAR = { year: 2027, startMonthIndex: 8 };
const ALL_OPTIONS = {
    year: 2027,
    startMonthIndex: 7,
    hasWeekNumbers: true,
    hasLunarDates: true,
    hasSolarTerms: true,
    yearlyDates: [{ id: '1', title: 'W'.repeat(40), calendarSystem: 'solar', month: 8, day: 29 }],
};

afterEach(() => jest.restoreAllMocks());

describe('pages', () => {
    function createCalendar(params, outputFormat = 'pdf') {
        return createTestArtwork(photoCalendarTool, { photos: [createScenePhoto()], params, outputFormat });
    }

    function listPageTitles(artwork) {
        return Array.from({ length: getPageCount(artwork) }, (_, pageIndex) =>
            artwork.tool.getPageTitle({ ...artwork, pageIndex }),
        );
    }

    test('a calendar that starts in September 2027 ends in August 2028', () => {
        const titles = listPageTitles(createCalendar(SCHOOL_YEAR));

        expect(titles).toHaveLength(12);
        expect([0, 3, 4, 11].map(index => titles[index])).toEqual([
            'September 2027',
            'December 2027',
            'January 2028',
            'August 2028',
        ]);
    });

    test('a cover precedes the twelve months', () => {
        expect(listPageTitles(createCalendar({ ...SCHOOL_YEAR, hasCover: true }))).toEqual([
            'Cover',
            ...listPageTitles(createCalendar(SCHOOL_YEAR)),
        ]);
    });

    test.each([
        [8, 'pdf', 'Calendar 2027–2028'],
        [0, 'pdf', 'Calendar 2027'],
        [8, 'jpeg', 'Calendar January 2028'],
    ])('with startMonthIndex %i, the %s is named %s', (startMonthIndex, outputFormat, expectedTitle) => {
        const artwork = createCalendar({ year: 2027, startMonthIndex }, outputFormat);

        expect(photoCalendarTool.getFileTitle({ ...artwork, pageIndex: 4 })).toBe(expectedTitle);
    });

    test('a creation without startMonthIndex opens on its month, with the photo that it had', () => {
        const photos = ['2026-05-01', '2026-01-01', '2026-02-01'].map(capturedOn => ({ capturedOn }));
        const params = { styleId: 'wall', year: 2025, monthIndex: 4, firstWeekday: 1, paperSize: 'a4' };
        const document = convertCreationToDocument(photoCalendarTool, { photos, params }, { id: '1', outputFormat: 'jpeg' });

        const session = createEditorSession({ tool: photoCalendarTool, document });

        expect(selectShownPage(session.getState())).toMatchObject({ monthStart: new Date(2025, 4), photoIndex: 1 });
    });

    test('with one photo, neighbouring months have different colours', () => {
        const artwork = createCalendar(SCHOOL_YEAR);

        const tints = MONTH_INDICES.map(pageIndex => getMonthTint(getCalendarPage({ ...artwork, pageIndex })));

        expect(tints.filter((tint, index) => tint === tints[index + 1])).toEqual([]);
    });
});

describe.each([glassCalendarTool, photoCalendarTool])('$title', tool => {
    function renderEighthPage(outputFormat) {
        const photos = ['red', 'lime', 'blue'].map(color => createSolidPhoto({ color }));
        return renderPixels(tool, { photos, outputFormat, pageIndex: 7, maxEdgePx: 96 });
    }

    test("a PDF page has the pixels of that month's JPEG", () => {
        expect(renderEighthPage('pdf')).toEqual(renderEighthPage('jpeg'));
    });

    test("a page shows its month's photo", () => {
        const pixels = renderEighthPage('pdf');

        expect(getPixel(pixels, pixels.width * 0.7, pixels.height * 0.3)).toEqual([0, 255, 0, 255]);
    });

    test('A3 is the A4 page enlarged', () => {
        const renderPage = paperSize =>
            renderPixels(tool, { photos: [createScenePhoto()], params: { paperSize }, maxEdgePx: 96 });

        expect(getMeanDifference(renderPage('a3'), renderPage('a4'))).toBeLessThan(1);
    });

    test('a caption is printed', () => {
        const renderPage = caption => renderPixels(tool, { photos: [{ ...createScenePhoto(), caption }], maxEdgePx: 96 });

        expect(getMeanDifference(renderPage('Low tide'), renderPage(' '))).toBeGreaterThan(0);
    });

    test('a gap shows none of the photos', () => {
        const photos = addFailedIndices({ photos: [createSolidPhoto({ color: 'blue' })], failedIndices: [0] });

        const pixels = renderPixels(tool, { photos, maxEdgePx: 96 });

        expect(getPixel(pixels, pixels.width * 0.7, pixels.height * 0.2)).toEqual([230, 223, 208, 255]);
    });

    test('the year is a 12-page PDF that reads one photo before each page', async () => {
        const photos = MONTH_INDICES.map(() => createSolidPhoto({ color: 'teal' }));
        const events = [];
        function readFile(fileName) {
            events.push(fileName);
            return readPhotoFile(fileName);
        }
        limitRenderSize(48);

        const { bytes } = await exportArtwork(createTestArtwork(tool, { photos, outputFormat: 'pdf' }), {
            readFile,
            onProgress: () => events.push('page'),
        });

        expect(events).toEqual(photos.flatMap(photo => [photo.fileName, 'page']));
        expect(readPdf(bytes).pages).toHaveLength(12);
    });
});

describe('Photo Calendar', () => {
    test.each([
        ['a4', { width: 2480, height: 3508 }],
        ['a3', { width: 3508, height: 4961 }],
        ['letter', { width: 2550, height: 3300 }],
    ])('a PDF page on %s paper has that size at 300 dpi', (paperSize, expectedSize) => {
        const artwork = createTestArtwork(photoCalendarTool, { params: { paperSize }, outputFormat: 'pdf' });

        expect(getOutputSize(artwork)).toEqual(expectedSize);
    });

    test.each([
        ['wall', 'a4'],
        ['wall', 'letter'],
        ['desk', 'a4'],
        ['desk', 'letter'],
    ])('%s on %s prints nothing within half an inch of an edge', (styleId, paperSize) => {
        const options = { photos: [createScenePhoto()], params: { styleId, paperSize, ...ALL_OPTIONS } };

        const pixels = renderPixels(photoCalendarTool, options);

        const { x, y, width, height } = findPixelBounds(pixels, color => Math.min(...color) < 255);
        const marginPx = (HALF_INCH_PX * pixels.width) / getOutputSize(createTestArtwork(photoCalendarTool, options)).width;
        expect(Math.min(x, y, pixels.width - x - width, pixels.height - y - height)).toBeGreaterThanOrEqual(
            Math.floor(marginPx),
        );
    });

    test('Wall gives a portrait photo a portrait frame', () => {
        const artwork = createTestArtwork(photoCalendarTool, { photos: [createScenePhoto({ width: 30, height: 40 })] });

        const { rect } = photoCalendarTool.getPhotoFrame(artwork);

        expect(rect.height).toBeGreaterThan(rect.width);
    });

    test.each(['wall', 'desk'])('%s keeps its text legible with the colours of a yellow photo', styleId => {
        const options = { photos: [createSolidPhoto({ color: 'yellow' })], params: { styleId, ...ALL_OPTIONS } };

        expect(measureTextContrast(() => renderPixels(photoCalendarTool, options))).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
});

describe('Glass Calendar', () => {
    test('the frame of an A3 photo is in output pixels', () => {
        const artwork = createTestArtwork(glassCalendarTool, { photos: [createScenePhoto()], params: { paperSize: 'a3' } });

        expect(glassCalendarTool.getPhotoFrame(artwork).rect).toMatchObject(createRect(getOutputSize(artwork)));
    });

    describe.each(['bottom', 'left'])('%s pane', styleId => {
        test.each(listExtremePhotos())('text is legible on a %s photo', (_, photo) => {
            const renderCalendar = () =>
                renderPixels(glassCalendarTool, { photos: [photo], params: { styleId, ...ALL_OPTIONS }, maxEdgePx: 200 });

            expect(measureTextContrast(renderCalendar)).toBeGreaterThanOrEqual(MIN_CONTRAST);
        });
    });

    test.each([
        [
            { width: 40, height: 30 },
            { width: 3508, height: 2480 },
        ],
        [
            { width: 30, height: 40 },
            { width: 2480, height: 3508 },
        ],
    ])('a photo of %j starts on a page of %j', (photoSize, expectedSize) => {
        expect(getOutputSize(createTestArtwork(glassCalendarTool, { photos: [createScenePhoto(photoSize)] }))).toEqual(
            expectedSize,
        );
    });
});

import * as fc from 'fast-check';

import { getOutputSize } from '~/graphics/artwork';
import { exportArtwork } from '~/graphics/exportArtwork';
import { createRect } from '~/graphics/geometry';
import { glassCalendarTool } from '~/tools/glassCalendar';
import { photoCalendarTool } from '~/tools/photoCalendar';
import { getMonthTint } from '~/tools/photoCalendar/monthTint';

import { limitRenderSize } from '../../../../../test/editor/limitRenderSize';
import { cropPixels, findPixelBounds, getMeanLuma, getPixel } from '../../../../../test/pixels/measurePixels';
import { listExtremePhotos, measureTextContrast } from '../../../../../test/pixels/measureTextContrast';
import { createScenePhoto, createSolidPhoto, readPhotoFile } from '../../../../../test/pixels/photoFactories';
import { readPdf } from '../../../../../test/pixels/readPdf';
import { createTestArtwork, drawPixels, renderPixels } from '../../../../../test/pixels/renderPixels';
import { getCalendarPage } from '../calendarPage';
import { drawMonthGrid } from '../drawMonthGrid';
import { listWeekdayColumns } from '../monthGrid';
import { assignMonthPhotos, getMonthPhoto, MONTH_INDICES } from '../monthPhotos';

const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];
const MIN_CONTRAST = 4.5;
const HALF_INCH_PX = 150;

afterEach(() => jest.restoreAllMocks());

describe('month grid', () => {
    function formatGrid(monthStart, firstWeekday) {
        const columns = listWeekdayColumns(monthStart, firstWeekday);
        const weeks = columns[0].days.map((_, weekIndex) => columns.map(({ days }) => days[weekIndex] ?? '.'));
        return [columns.map(({ title }) => title), ...weeks].map(cells => cells.join(' '));
    }

    test('February 2028 has its leap day under Tuesday', () => {
        expect(formatGrid(new Date(2028, 1), MONDAY)).toEqual([
            'Mon Tue Wed Thu Fri Sat Sun',
            '. 1 2 3 4 5 6',
            '7 8 9 10 11 12 13',
            '14 15 16 17 18 19 20',
            '21 22 23 24 25 26 27',
            '28 29 . . . . .',
        ]);
    });

    test('May 2027 takes six rows from Sunday', () => {
        expect(formatGrid(new Date(2027, 4), SUNDAY)).toEqual([
            'Sun Mon Tue Wed Thu Fri Sat',
            '. . . . . . 1',
            '2 3 4 5 6 7 8',
            '9 10 11 12 13 14 15',
            '16 17 18 19 20 21 22',
            '23 24 25 26 27 28 29',
            '30 31 . . . . .',
        ]);
    });

    test('every day of any month appears once, under its weekday', () => {
        const weekdayFormat = new Intl.DateTimeFormat('en-GB', { weekday: 'short', timeZone: 'UTC' });
        const arbitraries = [fc.integer({ min: 1900, max: 2200 }), fc.nat(11), fc.constantFrom(SUNDAY, MONDAY, SATURDAY)];

        fc.assert(
            fc.property(...arbitraries, (year, monthIndex, firstWeekday) => {
                const dayCount = new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();
                const expectedCells = Array.from(
                    { length: dayCount },
                    (_, index) => `${weekdayFormat.format(Date.UTC(year, monthIndex, index + 1))} ${index + 1}`,
                );

                const cells = listWeekdayColumns(new Date(year, monthIndex), firstWeekday).flatMap(({ title, days }) =>
                    days.filter(Boolean).map(day => `${title} ${day}`),
                );

                expect(cells.sort()).toEqual(expectedCells.sort());
            }),
        );
    });

    test.each([SUNDAY, MONDAY, SATURDAY])('the weekend is Saturday and Sunday with firstWeekday %i', firstWeekday => {
        const weekendColumns = listWeekdayColumns(new Date(2027, 0), firstWeekday).filter(column => column.isWeekend);

        expect(weekendColumns.map(column => column.title).sort()).toEqual(['Sat', 'Sun']);
    });

    test.each([
        [MONDAY, ['......#', '#######', '#######', '#######', '#######', '##.....']],
        [SUNDAY, ['#######', '#######', '#######', '#######', '###....']],
    ])('August 2027 with firstWeekday %i has ink in the cells of its days only', (firstWeekday, expectedRows) => {
        const cellSize = { width: 30, height: 30 };
        const size = { width: 7 * cellSize.width, height: (expectedRows.length + 1) * cellSize.height };
        const page = { monthStart: new Date(2027, 7), firstWeekday };

        const pixels = drawPixels(size, canvas =>
            drawMonthGrid(canvas, page, createRect(size), { fontSize: 16, titleFontSize: 8, color: 'white' }),
        );

        const readCell = (rowIndex, columnIndex) => {
            const cellRect = { ...cellSize, x: columnIndex * cellSize.width, y: (rowIndex + 1) * cellSize.height };
            return getMeanLuma(cropPixels(pixels, cellRect)) > 0 ? '#' : '.';
        };
        const rows = expectedRows.map((row, rowIndex) =>
            Array.from(row, (_, columnIndex) => readCell(rowIndex, columnIndex)).join(''),
        );
        expect(rows).toEqual(expectedRows);
    });
});

describe('photos of the months', () => {
    const createPhotos = names => Array.from(names, fileName => ({ fileName }));
    const formatYear = photos => MONTH_INDICES.map(monthIndex => getMonthPhoto(photos, monthIndex).fileName).join('');

    test('fewer than twelve photos repeat in order', () => {
        expect(formatYear(createPhotos('abcde'))).toBe('abcdeabcdeab');
    });

    test('a new photo changes only its own month', () => {
        expect(formatYear(assignMonthPhotos(createPhotos('abc'), { 4: { fileName: 'X' } }))).toBe('abcaXcabcabc');
    });

    test('a photo that loses its only month is dropped', () => {
        const photos = assignMonthPhotos(createPhotos('abcdefghijkl'), { 0: { fileName: 'X' } });

        expect(photos.map(photo => photo.fileName).join('')).toBe('Xbcdefghijkl');
    });

    test('with one photo, neighbouring months have different colours', () => {
        const artwork = createTestArtwork(photoCalendarTool, { photos: [createScenePhoto()], outputFormat: 'pdf' });

        const tints = MONTH_INDICES.map(pageIndex => getMonthTint(getCalendarPage({ ...artwork, pageIndex })));

        expect(tints.filter((tint, index) => tint === tints[index + 1])).toEqual([]);
    });
});

describe.each([glassCalendarTool, photoCalendarTool])('$title', tool => {
    test("a PDF page is the same picture as that month's image", () => {
        const photos = ['red', 'lime', 'blue'].map(color => createSolidPhoto({ color }));
        const expectedPixels = renderPixels(tool, { photos, params: { monthIndex: 7 }, maxEdgePx: 96 });

        const pixels = renderPixels(tool, {
            photos,
            params: { monthIndex: 0 },
            outputFormat: 'pdf',
            pageIndex: 7,
            maxEdgePx: 96,
        });

        expect(pixels).toEqual(expectedPixels);
        expect(getPixel(pixels, pixels.width * 0.7, pixels.height * 0.3)).toEqual([0, 255, 0, 255]);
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
        const options = { photos: [createScenePhoto()], params: { styleId, paperSize, year: 2027, monthIndex: 7 } };

        const pixels = renderPixels(photoCalendarTool, options);

        const { x, y, width, height } = findPixelBounds(pixels, color => Math.min(...color) < 255);
        const marginPx = (HALF_INCH_PX * pixels.width) / getOutputSize(createTestArtwork(photoCalendarTool, options)).width;
        expect(Math.min(x, y, pixels.width - x - width, pixels.height - y - height)).toBeGreaterThanOrEqual(
            Math.floor(marginPx),
        );
    });

    test('Wall gives an upright photo an upright frame', () => {
        const artwork = createTestArtwork(photoCalendarTool, { photos: [createScenePhoto({ width: 30, height: 40 })] });

        const { rect } = photoCalendarTool.getPhotoFrame(artwork);

        expect(rect.height).toBeGreaterThan(rect.width);
    });

    test.each(['wall', 'desk'])('%s keeps its text legible with the colours of a yellow photo', styleId => {
        const options = { photos: [createSolidPhoto({ color: 'yellow' })], params: { styleId } };

        expect(measureTextContrast(() => renderPixels(photoCalendarTool, options))).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
});

describe('Glass Calendar', () => {
    describe.each(['bottom', 'left'])('%s pane', styleId => {
        test.each(listExtremePhotos())('text is legible on a %s photo', (_, photo) => {
            const renderCalendar = () =>
                renderPixels(glassCalendarTool, { photos: [photo], params: { styleId }, maxEdgePx: 160 });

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

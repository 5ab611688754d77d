import * as fc from 'fast-check';

import { createRect } from '~/graphics/geometry';

import { cropPixels, getMeanLuma } from '../../../../../test/pixels/measurePixels';
import { drawPixels } from '../../../../../test/pixels/renderPixels';
import { drawMonthGrid } from '../drawMonthGrid';
import { listMonthDays } from '../monthDays';
import { listWeekdayColumns, listWeekNumbers } from '../monthGrid';

const [SUNDAY, MONDAY, SATURDAY] = [0, 1, 6];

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
])('August 2027 with firstWeekday %i draws only in the cells of its days', (firstWeekday, expectedRows) => {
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

test.each([
    [2027, 0, MONDAY, [53, 1, 2, 3, 4]],
    [2027, 0, SUNDAY, [53, 1, 2, 3, 4, 5]],
    [2028, 0, SATURDAY, [1, 2, 3, 4, 5]],
    [2025, 11, MONDAY, [49, 50, 51, 52, 1]],
])('year %i, monthIndex %i with firstWeekday %i has the ISO weeks %j', (year, monthIndex, firstWeekday, expectedNumbers) => {
    expect(listWeekNumbers(new Date(year, monthIndex), firstWeekday)).toEqual(expectedNumbers);
});

test('a solar term is named on its first day only', () => {
    const days = listMonthDays(new Date(2021, 11), { yearlyDates: [], hasSolarTerms: true });

    expect(days.filter(day => day.termName)).toMatchObject([
        { isoDate: '2021-12-07', termName: 'Major Snow' },
        { isoDate: '2021-12-21', termName: 'Winter Solstice' },
    ]);
});

test.each([
    [0, 26, 'New Year'],
    [0, 27, '2'],
    [4, 24, 'Month 5'],
    [5, 23, 'Leap 5'],
])('monthIndex %i, day %i of 2028 has the lunar label %s', (monthIndex, day, expectedLabel) => {
    const days = listMonthDays(new Date(2028, monthIndex), { yearlyDates: [], hasLunarDates: true });

    expect(days[day - 1].lunarLabel).toBe(expectedLabel);
});

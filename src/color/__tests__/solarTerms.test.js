import { SOLAR_TERMS } from '../solarTermPalettes';
import { getSolarTermDates, getSolarTermIndex } from '../solarTerms';

test.each([
    // The 2021 solstice was at 23:59 in UTC+8, and the 2017 solstice at 00:28.
    ['2021-12-21', 'Winter Solstice'],
    ['2017-12-21', 'Major Snow'],
    ['2017-12-22', 'Winter Solstice'],
    ['2000-01-02', 'Winter Solstice'],
    ['2049-01-02', 'Winter Solstice'],
    ['2025-02-02', 'Major Cold'],
    ['2025-02-03', 'Start of Spring'],
    ['2024-02-29', 'Rain Water'],
    ['2024-06-20', 'Grain in Ear'],
    ['2024-06-21', 'Summer Solstice'],
])('%s is in %s', (isoDate, expectedName) => {
    expect(SOLAR_TERMS[getSolarTermIndex(isoDate)].englishName).toBe(expectedName);
});

test("a term's dates depend on the year", () => {
    expect(getSolarTermDates(0, '2024-08-01')).toEqual({ firstDate: '2024-02-04', lastDate: '2024-02-18' });
    expect(getSolarTermDates(0, '2025-08-01')).toEqual({ firstDate: '2025-02-03', lastDate: '2025-02-17' });
});

test('in the first days of January, Winter Solstice starts in the previous year', () => {
    const termIndex = getSolarTermIndex('2022-01-02');

    expect(getSolarTermDates(termIndex, '2022-01-02')).toEqual({ firstDate: '2021-12-21', lastDate: '2022-01-04' });
});

test.each(['2026-12-21', '2026-12-30', '2027-01-02', '2027-01-25', '2027-07-01'])(
    'on %s, the terms of the next five months are dated in the future',
    isoDate => {
        const termIndices = Array.from({ length: 10 }, (_, offset) => (getSolarTermIndex(isoDate) + offset + 1) % 24);

        expect(termIndices.filter(termIndex => getSolarTermDates(termIndex, isoDate).firstDate <= isoDate)).toEqual([]);
    },
);

test('the first and last date of each term belong to that term', () => {
    SOLAR_TERMS.forEach((_, termIndex) => {
        const { firstDate, lastDate } = getSolarTermDates(termIndex, '2028-06-01');

        expect([firstDate, lastDate].map(getSolarTermIndex)).toEqual([termIndex, termIndex]);
    });
});

test('each of the 24 terms has five colours', () => {
    expect(SOLAR_TERMS.map(term => term.colors.length)).toEqual(Array(24).fill(5));
});

test.each([
    ['hex value', color => color.hex],
    ['name', color => color.name.message],
])('each colour has a unique %s', (_, getValue) => {
    const values = SOLAR_TERMS.flatMap(term => term.colors).map(getValue);

    expect(new Set(values).size).toBe(values.length);
});

import * as fc from 'fast-check';

import { convertLunarToIsoDate, getLunarDate } from '../lunarDates';

test.each(['1985-02-20', '2000-02-05', '2020-01-25', '2024-02-10', '2027-02-06', '2028-01-26', '2030-02-03', '2034-02-19'])(
    '%s is Lunar New Year',
    isoDate => {
        expect(getLunarDate(isoDate)).toEqual({ month: 1, day: 1, isLeapMonth: false });
    },
);

test.each([
    ['2020-05-23', 4],
    ['2023-03-22', 2],
    ['2025-07-25', 6],
    ['2028-06-23', 5],
    ['2033-12-22', 11],
])('%s starts leap month %i', (isoDate, month) => {
    expect(getLunarDate(isoDate)).toEqual({ month, day: 1, isLeapMonth: true });
});

test('convertLunarToIsoDate is the inverse of getLunarDate', () => {
    const lunarDates = fc.record({ month: fc.integer({ min: 1, max: 12 }), day: fc.integer({ min: 1, max: 29 }) });

    fc.assert(
        fc.property(lunarDates, fc.integer({ min: 1899, max: 2201 }), (lunarDate, year) => {
            expect(getLunarDate(convertLunarToIsoDate(lunarDate, year))).toEqual({ ...lunarDate, isLeapMonth: false });
        }),
    );
});

test('day 30 of a month of 29 days is its last day', () => {
    expect(convertLunarToIsoDate({ month: 12, day: 30 }, 2026)).toBe('2027-02-05');
});

test.each([
    [2028, '2028-06-27'],
    [2027, '2027-06-09'],
])('day 5 of leap month 5 in %i is %s', (year, expectedIsoDate) => {
    expect(convertLunarToIsoDate({ month: 5, day: 5, isLeapMonth: true }, year)).toBe(expectedIsoDate);
});

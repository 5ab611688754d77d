import {
    AMERICAN_PREFERENCES,
    BRITISH_PREFERENCES,
    CHINESE_PREFERENCES,
} from '../../../test/services/createFakeLocalization';
import { DATE_FORMATS, formatDate, formatDateRange, formatDisplayTime } from '../dates';
import { activateLocale } from '../locale';

test.each([
    [undefined, 'Monday 1 March 2027'],
    ['en-US', 'Monday, March 1, 2027'],
    ['zh-Hans-US', '2027年3月1日 星期一'],
])('the locale %s writes a day as %s', (locale, expectedText) => {
    expect(formatDate(locale, '2027-03-01', DATE_FORMATS.longWithWeekday)).toBe(expectedText);
});

test.each([
    ['1 Mar 2027 at 19:30', BRITISH_PREFERENCES],
    ['Mar 1, 2027 at 7:30 PM', AMERICAN_PREFERENCES],
    ['2027年3月1日 19:30', CHINESE_PREFERENCES],
    ['2027年3月1日 下午7:30', { ...CHINESE_PREFERENCES, is24HourClock: false }],
])("a time follows the phone's language, region and clock: %s", (expectedText, preferences) => {
    activateLocale(preferences);

    expect(formatDisplayTime('2027-03-01T19:30')).toBe(expectedText);
});

test.each([
    ['en-GB', '2027-03-19', '5 – 19 March 2027'],
    ['en-GB', '2027-04-19', '5 March – 19 April 2027'],
    ['en-GB', '2028-03-19', '5 March 2027 – 19 March 2028'],
    ['en-US', '2027-03-19', 'March 5 – 19, 2027'],
    ['zh-Hans-CN', '2027-03-19', '2027年3月5日 – 19日'],
    ['zh-Hans-CN', '2027-04-19', '2027年3月5日 – 4月19日'],
])('in %s, a range from 2027-03-05 to %s names a shared month or year once', (locale, lastDate, expectedText) => {
    expect(formatDateRange(locale, '2027-03-05', lastDate)).toBe(expectedText);
});

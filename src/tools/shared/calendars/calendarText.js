import { msg } from '@lingui/core/macro';
import { addMonths } from 'date-fns/addMonths';
import { monthsInYear } from 'date-fns/constants';
import { format } from 'date-fns/format';

import { DATE_FORMATS, formatDate } from '~/global/dates';

// Each `locale` is the creation's for a printed text, and the app's for a control.

const LEAP_YEAR = 2000;
// Chinese has a name for each lunar day.
const LUNAR_DAY_MESSAGE = msg({ message: '{day}', context: 'lunar day' });

/** Formats the name of a month, by default in full. */
export function formatMonthName(locale, monthIndex, pattern = 'LLLL') {
    return formatDate(locale, new Date(LEAP_YEAR, monthIndex), pattern);
}

/** Formats a day of any year, as in "14 March". */
export function formatDayAndMonth(locale, monthIndex, day) {
    return formatDate(locale, new Date(LEAP_YEAR, monthIndex, day), DATE_FORMATS.longDayMonth);
}

/** Formats the year of `date`. */
export function formatYear(date) {
    return format(date, 'yyyy');
}

function listEndMonths(startDate) {
    return [startDate, addMonths(startDate, monthsInYear - 1)];
}

/** Formats the twelve months from `startDate`, as in "September 2027 – August 2028". */
export function formatMonthRange(locale, startDate) {
    return listEndMonths(startDate)
        .map(monthStart => formatDate(locale, monthStart, DATE_FORMATS.monthYear))
        .join(' – ');
}

/** Formats the years of the twelve months from `startDate`, as in "2027" or "2027–2028". */
export function formatYearRange(startDate) {
    return [...new Set(listEndMonths(startDate).map(formatYear))].join('–');
}

/** Formats the weekday of `date` as its `title`, such as "Mon", and its `narrowTitle`, such as "M". */
export function formatWeekday(locale, date) {
    return { title: formatDate(locale, date, 'ccc'), narrowTitle: formatDate(locale, date, 'ccccc') };
}

/** Returns the message for the day of a lunar date. The first day of a month names the month instead. */
export function describeLunarDay({ month, day, isLeapMonth }) {
    if (day > 1) {
        return { ...LUNAR_DAY_MESSAGE, values: { day } };
    }
    if (isLeapMonth) {
        return msg({ message: `Leap ${month}`, context: 'lunar month' });
    }
    return month === 1
        ? msg({ message: 'New Year', context: 'lunar month' })
        : msg({ message: `Month ${month}`, context: 'lunar month' });
}

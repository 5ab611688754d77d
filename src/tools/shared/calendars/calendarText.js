import { addMonths } from 'date-fns/addMonths';
import { monthsInYear } from 'date-fns/constants';
import { format } from 'date-fns/format';

import { SOLAR_TERMS } from '~/color/solarTerms';
import { formatDisplayDate } from '~/global/dates';

// Every word that a calendar or a solar-term heading prints comes from this module.

const LEAP_YEAR = 2000;

/** Formats the name of a month, by default in full. */
export function formatMonthName(monthIndex, pattern = 'LLLL') {
    return format(new Date(LEAP_YEAR, monthIndex), pattern);
}

/** Formats the year of `date`. */
export function formatYear(date) {
    return format(date, 'yyyy');
}

/** Formats a month, as in "September 2027". */
export function formatMonthAndYear(monthStart) {
    return format(monthStart, 'LLLL yyyy');
}

/** Formats the twelve months from `startDate`, as in "September 2027 – August 2028". */
export function formatMonthRange(startDate) {
    return `${formatMonthAndYear(startDate)} – ${formatMonthAndYear(addMonths(startDate, monthsInYear - 1))}`;
}

/** Formats the years of the twelve months from `startDate`, as in "2027" or "2027–2028". */
export function formatYearRange(startDate) {
    return [...new Set([startDate, addMonths(startDate, monthsInYear - 1)].map(formatYear))].join('–');
}

/** Formats the weekday of `date` as its `title`, such as "Mon", and its `narrowTitle`, such as "M". */
export function formatWeekday(date) {
    return { title: format(date, 'ccc'), narrowTitle: format(date, 'ccccc') };
}

/** Formats the day of a lunar date. The first day of a month names the month instead. */
export function formatLunarDay({ month, day, isLeapMonth }) {
    if (day > 1) {
        return String(day);
    }
    if (isLeapMonth) {
        return `Leap ${month}`;
    }
    return month === 1 ? 'New Year' : `Month ${month}`;
}

/** Returns the name of a solar term. */
export function getSolarTermName(termIndex) {
    return SOLAR_TERMS[termIndex].englishName;
}

/** Formats two `YYYY-MM-DD` dates without repeating what they share, as in "5 – 19 January 2027". */
export function formatDateRange({ firstDate, lastDate }) {
    const differingFields = ['MMMM', 'yyyy'].filter(
        field => formatDisplayDate(firstDate, field) !== formatDisplayDate(lastDate, field),
    );
    return `${formatDisplayDate(firstDate, ['d', ...differingFields].join(' '))} – ${formatDisplayDate(lastDate, 'd MMMM yyyy')}`;
}

/** Formats the line above a solar term's name. */
export function formatTermCaption({ dates, longitudeDegrees, isCountryNamed }) {
    return isCountryNamed
        ? `${formatDateRange(dates)} in China · Sun at ${longitudeDegrees}°`
        : `${formatDateRange(dates)} · Sun at ${longitudeDegrees}°`;
}

/** Returns the printed words that depend on no date. */
export function getCalendarLabels() {
    return { weekNumber: 'Wk', missingPhoto: 'This photo couldn’t be opened.\nChoose another in Photos.' };
}

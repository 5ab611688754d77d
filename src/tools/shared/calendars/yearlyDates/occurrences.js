import { addYears } from 'date-fns/addYears';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { convertLunarToIsoDate, getLunarDate } from '~/color/lunarDates';
import { formatIsoDate } from '~/global/dates';

// A recurrence is the part of a yearly date that says when it falls: { calendarSystem, month, day, isLeapMonth }.

const LEAP_YEAR = 2000;
const MAX_LUNAR_DAY = 30;

/** Returns the recurrence in `calendarSystem`, 'solar' or 'lunar', that falls on `isoDate`. */
export function createRecurrence(isoDate, calendarSystem) {
    const [, month, day] = isoDate.split('-').map(Number);
    return { calendarSystem, ...(calendarSystem === 'lunar' ? getLunarDate(isoDate) : { month, day, isLeapMonth: false }) };
}

/** Returns the most days that the month of a recurrence has in any year. */
export function getMaxDay({ calendarSystem, month }) {
    return calendarSystem === 'lunar' ? MAX_LUNAR_DAY : getDaysInMonth(new Date(LEAP_YEAR, month - 1));
}

/**
 * Returns each `YYYY-MM-DD` of `year` on which `recurrence` falls. A day that its month lacks falls on the month's last day.
 * A lunar date near 1 January can fall twice in a year, or not at all.
 */
export function listOccurrences(recurrence, year) {
    if (recurrence.calendarSystem === 'lunar') {
        return [year - 1, year]
            .map(lunarYear => convertLunarToIsoDate(recurrence, lunarYear))
            .filter(isoDate => isoDate.startsWith(String(year)));
    }
    const monthIndex = recurrence.month - 1;
    return [formatIsoDate(new Date(year, monthIndex, Math.min(recurrence.day, getDaysInMonth(new Date(year, monthIndex)))))];
}

/** Returns the occurrences in the twelve months from `startDate`. */
export function listCalendarOccurrences(recurrence, startDate) {
    const bounds = [startDate, addYears(startDate, 1)];
    const [startIsoDate, endIsoDate] = bounds.map(formatIsoDate);
    return bounds
        .flatMap(date => listOccurrences(recurrence, date.getFullYear()))
        .filter(isoDate => isoDate >= startIsoDate && isoDate < endIsoDate);
}

/** Returns the first occurrence on or after `startDate`. */
export function findNextOccurrence(recurrence, startDate) {
    return listCalendarOccurrences(recurrence, startDate)[0] ?? findNextOccurrence(recurrence, addYears(startDate, 1));
}

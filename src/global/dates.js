import { msg, t } from '@lingui/core/macro';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getAppLocale, getDateLocale, getI18n, is24HourClock } from './locale';

const MONTH_FIRST_REGION_PATTERN = /-(CA|PH|PR|US)$/;

/** date-fns patterns, which each catalogue gives in its language's own order. */
export const DATE_FORMATS = {
    dayMonth: msg`{order, select, monthFirst {MMM d} other {d MMM}}`,
    longDayMonth: msg`{order, select, monthFirst {MMMM d} other {d MMMM}}`,
    medium: msg`{order, select, monthFirst {MMM d, yyyy} other {d MMM yyyy}}`,
    compact: msg({ message: '{order, select, monthFirst {MMM d, yyyy} other {d MMM yyyy}}', context: 'narrow field' }),
    long: msg`{order, select, monthFirst {MMMM d, yyyy} other {d MMMM yyyy}}`,
    mediumWithWeekday: msg`{order, select, monthFirst {EEE, MMM d, yyyy} other {EEE d MMM yyyy}}`,
    longWithWeekday: msg`{order, select, monthFirst {EEEE, MMMM d, yyyy} other {EEEE d MMMM yyyy}}`,
    monthYear: msg`MMMM yyyy`,
};

// The patterns of a range's first and last day, around RANGE_SEPARATOR.
const RANGE_SEPARATOR = ' – ';
const SAME_MONTH_FORMAT = msg`{order, select, monthFirst {MMMM d – d, yyyy} other {d – d MMMM yyyy}}`;
const SAME_YEAR_FORMAT = msg`{order, select, monthFirst {MMMM d – MMMM d, yyyy} other {d MMMM – d MMMM yyyy}}`;

function getPattern(locale, dateFormat) {
    const order = MONTH_FIRST_REGION_PATTERN.test(locale) ? 'monthFirst' : 'dayFirst';
    return typeof dateFormat === 'string' ? dateFormat : getI18n(locale)._(dateFormat, { order });
}

function listRangePatterns(locale, firstDate, lastDate) {
    const [[firstYear, firstMonth], [lastYear, lastMonth]] = [firstDate.split('-'), lastDate.split('-')];
    if (firstYear !== lastYear) {
        return [DATE_FORMATS.long, DATE_FORMATS.long];
    }
    return getPattern(locale, firstMonth === lastMonth ? SAME_MONTH_FORMAT : SAME_YEAR_FORMAT).split(RANGE_SEPARATOR);
}

/** Returns the calendar day of `date` in the phone's time zone, as YYYY-MM-DD. */
export function formatIsoDate(date) {
    return format(date, 'yyyy-MM-dd');
}

/**
 * Formats a Date, a YYYY-MM-DD day or an ISO timestamp for `locale`. `dateFormat` is one of DATE_FORMATS, or a date-fns
 * pattern that suits every language, such as 'MMMM'. A day is never shifted by the time zone.
 */
export function formatDate(locale, date, dateFormat = DATE_FORMATS.medium) {
    const pattern = getPattern(locale, dateFormat);
    return format(typeof date === 'string' ? parseISO(date) : date, pattern, { locale: getDateLocale(locale) });
}

/** Formats the range between two YYYY-MM-DD days for `locale`, as in "5 – 19 March 2027". */
export function formatDateRange(locale, firstDate, lastDate) {
    const [firstPattern, lastPattern] = listRangePatterns(locale, firstDate, lastDate);
    return [formatDate(locale, firstDate, firstPattern), formatDate(locale, lastDate, lastPattern)].join(RANGE_SEPARATOR);
}

/** Calls formatDate with the app's locale. Drawing code uses the creation's instead. */
export function formatDisplayDate(date, dateFormat) {
    return formatDate(getAppLocale(), date, dateFormat);
}

/** Formats the time of day as the phone's clock does: "19:30" or "7:30 PM". */
export function formatClockTime(timestamp) {
    return formatDisplayDate(timestamp, is24HourClock() ? 'HH:mm' : msg`h:mm a`);
}

/** Formats an ISO timestamp in the phone's time zone, as in "1 Mar 2027 at 19:30". */
export function formatDisplayTime(isoTimestamp, dateFormat) {
    const date = formatDisplayDate(isoTimestamp, dateFormat);
    const time = formatClockTime(isoTimestamp);
    return t`${date} at ${time}`;
}

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Returns the calendar day of `date` in the phone's time zone, as YYYY-MM-DD. */
export function formatIsoDate(date) {
    return format(date, 'yyyy-MM-dd');
}

/** Formats a YYYY-MM-DD day or an ISO timestamp with a date-fns `pattern`. A day is never shifted by the time zone. */
export function formatDisplayDate(isoText, pattern = 'd MMM yyyy') {
    return format(parseISO(isoText), pattern);
}

/** Formats an ISO timestamp in the phone's time zone, as in "1 Mar 2027 at 19:30". */
export function formatDisplayTime(isoTimestamp) {
    return formatDisplayDate(isoTimestamp, "d MMM yyyy 'at' HH:mm");
}

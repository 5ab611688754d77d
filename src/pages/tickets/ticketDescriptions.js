import { t } from '@lingui/core/macro';

import { formatClockTime, formatDisplayTime, formatIsoDate } from '~/global/dates';

/** Returns the name of a ticket: its guest, or else its number, or the title of an event that has only this one. */
export function getTicketName({ guest, number, title }) {
    return guest ?? (number ? t`Ticket ${number}` : title);
}

/** Returns the name under which an event is listed. */
export function getEventName({ title, tickets }) {
    return (tickets.length === 1 && tickets[0].stub?.displayName) || title;
}

/** Returns the time of a check-in in the phone's time zone, with its day unless that is today. */
export function describeCheckIn(checkedInAt) {
    const isToday = formatIsoDate(new Date(checkedInAt)) === formatIsoDate(new Date());
    const time = isToday ? formatClockTime(checkedInAt) : formatDisplayTime(checkedInAt);
    return isToday ? t`Checked in at ${time}` : t`Checked in ${time}`;
}

/** Returns how many of an event's guests are checked in. */
export function describeArrivals({ arrivedCount, guestCount }) {
    return t`${arrivedCount} of ${guestCount} arrived`;
}

import { formatDisplayDate, formatDisplayTime, formatIsoDate } from '~/global/dates';

/** Returns the name of a ticket: its guest, or else its number, or the title of an event that has only this one. */
export function getTicketName({ guest, number, title }) {
    return guest ?? (number ? `Ticket ${number}` : title);
}

/** Returns the name under which an event is listed. */
export function getEventName({ title, tickets }) {
    return (tickets.length === 1 && tickets[0].stub?.displayName) || title;
}

/** Returns the time of a check-in in the phone's time zone, with its day unless that is today. */
export function describeCheckIn(checkedInAt) {
    const isToday = formatIsoDate(new Date(checkedInAt)) === formatIsoDate(new Date());
    return isToday
        ? `Checked in at ${formatDisplayDate(checkedInAt, 'HH:mm')}`
        : `Checked in ${formatDisplayTime(checkedInAt)}`;
}

/** Returns how many of an event's guests are checked in. */
export function describeArrivals({ arrivedCount, guestCount }) {
    return `${arrivedCount} of ${guestCount} arrived`;
}

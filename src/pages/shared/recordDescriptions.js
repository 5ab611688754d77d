import { formatDisplayDate, formatDisplayTime } from '~/global/dates';

function joinDetails(details) {
    return details.filter(Boolean).join(' · ');
}

/** Returns the name under which a stub is listed. */
export function getStubName({ displayName, title }) {
    return displayName ?? title;
}

/** Returns a stub's date, venue and seat on one line. */
export function describeStub({ date, venue, seat }) {
    return joinDetails([formatDisplayDate(date), venue, seat && `Seat\u00A0${seat}`]);
}

/** Returns when a stub was checked in, in the phone's time zone. */
export function describeCheckIn({ checkedInAt }) {
    return `Checked in ${formatDisplayTime(checkedInAt)}`;
}

/** Returns the name under which a stamp is listed. */
export function getStampName({ displayName }) {
    return displayName ?? 'Untitled stamp';
}

/** Returns a stamp's value and date on one line. */
export function describeStamp({ denomination, postmarkDate }) {
    return joinDetails([denomination, formatDisplayDate(postmarkDate)]);
}

import { t } from '@lingui/core/macro';

import { formatDisplayDate } from '~/global/dates';

// Three Latin letters, or one Han character.
const WORD_PATTERN = /[a-z]{3}|[\u4E00-\u9FFF]/i;

/** Returns those of `details` that are present, on one line. */
export function joinDetails(details) {
    return details.filter(Boolean).join(' · ');
}

/** Returns the name under which a stub is listed. */
export function getStubName({ displayName, title, guest }) {
    return displayName ?? joinDetails([title, guest]);
}

/** Returns the date, time and venue of an event or of one of its tickets on one line. */
export function describeEvent({ date, time, venue }) {
    return joinDetails([formatDisplayDate(date), time, venue]);
}

/** Returns a ticket's seat. A bare number such as F12 is labelled, and words such as "Table 4" stand alone. */
export function describeSeat({ seat }) {
    return seat && !WORD_PATTERN.test(seat) ? t`Seat\u00A0${seat}` : seat;
}

/** Returns a ticket's date, time, venue and seat on one line. */
export function describeStub(stub) {
    return joinDetails([describeEvent(stub), describeSeat(stub)]);
}

/** Returns the name under which a stamp is listed. */
export function getStampName({ displayName }) {
    return displayName ?? t`Untitled stamp`;
}

/** Returns a stamp's value and date on one line. */
export function describeStamp({ denomination, postmarkDate }) {
    return joinDetails([denomination, formatDisplayDate(postmarkDate)]);
}

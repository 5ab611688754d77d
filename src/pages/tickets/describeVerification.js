import { msg, t } from '@lingui/core/macro';

import { DATE_FORMATS, formatDisplayDate } from '~/global/dates';
import { SIGNAL_COLORS } from '~/global/theme';

import { describeCheckIn } from './ticketDescriptions';

const SUCCESS_FEEDBACK = { colors: SIGNAL_COLORS.success, hapticName: 'playSuccess' };
const WARNING_FEEDBACK = { colors: SIGNAL_COLORS.warning, hapticName: 'playError' };
const ERROR_FEEDBACK = { colors: SIGNAL_COLORS.error, hapticName: 'playAlarm' };

const DESCRIPTIONS_BY_STATUS = {
    valid: { ...SUCCESS_FEEDBACK, title: msg`Valid`, icon: 'check-bold' },
    codeMatches: {
        ...SUCCESS_FEEDBACK,
        title: msg`Code matches`,
        icon: 'check',
        body: msg`Scan the QR code to check its signature too.`,
    },
    used: { ...ERROR_FEEDBACK, title: msg`Already used`, icon: 'hand-back-left' },
    cancelled: {
        ...ERROR_FEEDBACK,
        title: msg({ message: 'Cancelled', context: 'ticket' }),
        icon: 'cancel',
        body: msg`This ticket no longer admits anyone.`,
    },
    invalid: {
        ...ERROR_FEEDBACK,
        title: msg`Invalid`,
        icon: 'close-octagon',
        body: msg`This isn’t a Deckle ticket, or it has been altered.`,
    },
    unknown: {
        ...WARNING_FEEDBACK,
        title: msg`Unknown`,
        icon: 'help-circle',
        body: msg`Its stub isn’t on this phone. If another phone made it, open that phone’s door list in Ticket Stubs.`,
    },
};

/** Returns `{ title, icon, colors, hapticName }` for a result of verifyTicket, with an optional `caveat` and `body`. */
export function describeVerification({ status, usedAt, otherDate, checkInError }) {
    const { title, body, ...signal } = DESCRIPTIONS_BY_STATUS[status];
    const description = { ...signal, title: t(title), body: body && t(body) };
    if (usedAt) {
        return { ...description, body: describeCheckIn(usedAt) };
    }
    if (otherDate) {
        const date = formatDisplayDate(otherDate, DATE_FORMATS.longWithWeekday);
        return {
            ...description,
            ...WARNING_FEEDBACK,
            icon: 'calendar-alert',
            caveat: t`Not for today`,
            body: t`It is for ${date}.`,
        };
    }
    return checkInError
        ? { ...description, ...WARNING_FEEDBACK, icon: 'alert', caveat: t`Check-in not saved` }
        : description;
}

import { formatDisplayDate } from '~/global/dates';
import { SIGNAL_COLORS } from '~/global/theme';

import { describeCheckIn } from './ticketDescriptions';

const ACCEPTED = { colors: SIGNAL_COLORS.success, hapticName: 'playSuccess' };
const DOUBTFUL = { colors: SIGNAL_COLORS.warning, hapticName: 'playError' };
const REJECTED = { colors: SIGNAL_COLORS.error, hapticName: 'playAlarm' };

const DESCRIPTIONS_BY_STATUS = {
    valid: { ...ACCEPTED, title: 'Valid', icon: 'check-bold' },
    codeMatches: { ...ACCEPTED, title: 'Code matches', icon: 'check', body: 'Scan the QR code to check its signature too.' },
    used: { ...REJECTED, title: 'Already used', icon: 'hand-back-left' },
    cancelled: { ...REJECTED, title: 'Cancelled', icon: 'cancel', body: 'This ticket no longer admits anyone.' },
    invalid: {
        ...REJECTED,
        title: 'Invalid',
        icon: 'close-octagon',
        body: 'This isn’t a Deckle ticket, or it has been altered.',
    },
    unknown: {
        ...DOUBTFUL,
        title: 'Unknown',
        icon: 'help-circle',
        body: 'Its stub isn’t on this phone. If another phone made it, open that phone’s door list in Ticket Stubs.',
    },
};

/** Returns `{ title, icon, colors, hapticName }` for a result of verifyTicket, with an optional `caveat` and `body`. */
export function describeVerification({ status, usedAt, otherDate, checkInError }) {
    const description = DESCRIPTIONS_BY_STATUS[status];
    if (usedAt) {
        return { ...description, body: describeCheckIn(usedAt) };
    }
    if (otherDate) {
        const body = `It is for ${formatDisplayDate(otherDate, 'EEEE d MMMM yyyy')}.`;
        return { ...description, ...DOUBTFUL, icon: 'calendar-alert', caveat: 'Not for today', body };
    }
    return checkInError ? { ...description, ...DOUBTFUL, icon: 'alert', caveat: 'Check-in not saved' } : description;
}

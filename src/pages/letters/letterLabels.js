import { formatDisplayTime } from '~/global/dates';

// The server stops counting here.
const MAX_OPEN_COUNT = 1000;
const DELIVERY_STATE_LABELS = { revoked: 'Revoked', expired: 'Expired', revoking: 'Revoke pending, link still works' };

/** Returns the title under which a letter is listed. */
export function getDisplayTitle(letter) {
    return letter.title || 'Untitled';
}

/**
 * Returns how often a link was opened, in words, for a result of selectLinkStatus. A count that may have risen since it was
 * read is given as a lower bound, and such a count of 0 as null.
 */
export function formatOpenCount(openCount, { deliveryState, isOpenCountKnown }) {
    if (!openCount) {
        const label = deliveryState === 'active' ? 'Not opened yet' : 'Never opened';
        return isOpenCountKnown ? label : null;
    }
    if (isOpenCountKnown && openCount < MAX_OPEN_COUNT) {
        return { 1: 'Opened once', 2: 'Opened twice' }[openCount] ?? `Opened ${openCount} times`;
    }
    return { 1: 'Opened at least once', 2: 'Opened at least twice' }[openCount] ?? `Opened at least ${openCount} times`;
}

/** Returns whether a link's expiry has passed by the phone's clock, while the server has not confirmed its state. */
export function isExpiryUnconfirmed(letter, { deliveryState, isOpenCountKnown }) {
    return deliveryState === 'active' && !isOpenCountKnown && Date.parse(letter.expiresAt) <= Date.now();
}

/** Returns the short labels of a sent letter's row, for a result of selectLinkStatus. */
export function listLinkLabels(letter, linkStatus) {
    const openLabel = letter.openCount > 0 ? 'Opened' : formatOpenCount(0, linkStatus);
    return [
        linkStatus.isScheduled ? `Opens ${formatDisplayTime(letter.opensAt)}` : openLabel,
        linkStatus.deliveryState === 'active' && letter.hasPassword && 'Password',
        isExpiryUnconfirmed(letter, linkStatus) && 'Past its expiry date',
        DELIVERY_STATE_LABELS[linkStatus.deliveryState],
    ].filter(Boolean);
}

/** Returns the user's name for the account that sent a letter. */
export function getSenderName(letter) {
    return letter.ownerEmail ?? 'the account that sent it';
}

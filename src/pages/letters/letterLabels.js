import { msg, t } from '@lingui/core/macro';

import { formatOpeningTime } from '~/components/letters/formatOpeningTime';
import { translateText } from '~/global/locale';

// The server stops counting here.
const MAX_OPEN_COUNT = 1000;
const DELIVERY_STATE_LABELS = {
    revoked: msg`Revoked`,
    expired: msg`Expired`,
    revoking: msg`Revoke pending, link still works`,
};

/** Returns the title under which a letter is listed. */
export function getDisplayTitle(letter) {
    return letter.title || t`Untitled`;
}

/**
 * Returns how often a link was opened, in words, for a result of selectLinkStatus. A count that may have risen since it was
 * read is given as a lower bound, and such a count of 0 as null.
 */
export function formatOpenCount(openCount, { deliveryState, isOpenCountKnown }) {
    if (!openCount) {
        const label = deliveryState === 'active' ? t`Not opened yet` : t`Never opened`;
        return isOpenCountKnown ? label : null;
    }
    if (isOpenCountKnown && openCount < MAX_OPEN_COUNT) {
        return { 1: t`Opened once`, 2: t`Opened twice` }[openCount] ?? t`Opened ${openCount} times`;
    }
    return { 1: t`Opened at least once`, 2: t`Opened at least twice` }[openCount] ?? t`Opened at least ${openCount} times`;
}

/** Returns whether a link's expiry has passed by the phone's clock, while the server has not confirmed its state. */
export function isExpiryUnconfirmed(letter, { deliveryState, isOpenCountKnown }) {
    return deliveryState === 'active' && !isOpenCountKnown && Date.parse(letter.expiresAt) <= Date.now();
}

/** Returns the short labels of a sent letter's row, for a result of selectLinkStatus. */
export function listLinkLabels(letter, linkStatus) {
    const openLabel = letter.openCount > 0 ? t`Opened` : formatOpenCount(0, linkStatus);
    return [
        linkStatus.isScheduled ? formatOpeningTime(letter.opensAt) : openLabel,
        linkStatus.deliveryState === 'active' && letter.hasPassword && t`Password`,
        isExpiryUnconfirmed(letter, linkStatus) && t`Past its expiry date`,
        translateText(DELIVERY_STATE_LABELS[linkStatus.deliveryState]),
    ].filter(Boolean);
}

/** Returns the user's name for the account that sent a letter. */
export function getSenderName(letter) {
    return letter.ownerEmail ?? t`the account that sent it`;
}

import { hasExpired } from '~/letters/expiry';

/** Returns the title under which a letter is listed. */
export function getDisplayTitle(letter) {
    return letter.title || 'Untitled';
}

/** Returns how often a sent letter was opened, in words. */
export function formatOpenCount(openCount) {
    return ['Not opened yet', 'Opened once', 'Opened twice'][openCount ?? 0] ?? `Opened ${openCount} times`;
}

/** Returns the state of a sent letter's link: 'revoked', 'expired', 'revokeQueued' or 'active'. */
export function getLinkState(letter, isRevokeQueued) {
    if (letter.revoked) {
        return 'revoked';
    }
    if (hasExpired(letter)) {
        return 'expired';
    }
    return isRevokeQueued ? 'revokeQueued' : 'active';
}

/** Returns the user's name for the account that sent a letter. */
export function getSenderName(letter) {
    return letter.ownerEmail ?? 'the account that sent it';
}

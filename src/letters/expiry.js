import { addDays } from 'date-fns/addDays';

/** Returns the ISO time at which a link sent now expires, or null when `expiryDays` is null. */
export function getExpiryTime(expiryDays) {
    return expiryDays === null ? null : addDays(new Date(), expiryDays).toISOString();
}

/** Returns whether the `expiresAt` of a sent letter or an upload has passed. */
export function hasExpired({ expiresAt }) {
    return Boolean(expiresAt) && Date.parse(expiresAt) <= Date.now();
}

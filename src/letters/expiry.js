import { addHours } from 'date-fns/addHours';

/** Returns the ISO time at which a link sent now expires, or null without `expiryDays`. It counts from a future `opensAt`. */
export function getExpiryTime({ expiryDays, opensAt }) {
    const startMs = Math.max(Date.now(), opensAt ? Date.parse(opensAt) : 0);
    return expiryDays ? addHours(startMs, 24 * expiryDays).toISOString() : null;
}

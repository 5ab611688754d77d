import { addHours } from 'date-fns/addHours';

/** Returns the ISO time `expiryDays` after the later of `sentAt` and the optional `opensAt`, or null without `expiryDays`. */
export function getExpiryTime({ expiryDays, opensAt }, sentAt) {
    const startMs = Math.max(Date.parse(sentAt), Date.parse(opensAt ?? sentAt));
    return expiryDays ? addHours(startMs, 24 * expiryDays).toISOString() : null;
}

/** The fields of a sharedLetters document that getLetterState reads. */
const STATE_FIELDS = ['revoked', 'opensAt', 'expiresAt'];

/**
 * Returns 'not-found', 'revoked', 'expired', 'scheduled' or 'active' for a sharedLetters snapshot at the time `nowMs`. The
 * Admin SDK bypasses firestore.rules, and the TTL policy deletes up to a day late, so the functions check both dates.
 */
function getLetterState(snapshot, nowMs) {
    if (!snapshot.exists) {
        return 'not-found';
    }
    if (snapshot.get('revoked')) {
        return 'revoked';
    }
    if (snapshot.get('expiresAt')?.toMillis() <= nowMs) {
        return 'expired';
    }
    return snapshot.get('opensAt')?.toMillis() > nowMs ? 'scheduled' : 'active';
}

/** Returns the timestamp `fieldName` of `snapshot` as an ISO 8601 string, or null when it is absent. */
function getIsoTime(snapshot, fieldName) {
    return snapshot.get(fieldName)?.toDate().toISOString() ?? null;
}

module.exports = { getIsoTime, getLetterState, STATE_FIELDS };

const { Timestamp } = require('firebase-admin/firestore');

// firestore.rules has the same limits. A day ends at midnight UTC.
const MAX_DAILY_LETTER_COUNT = 200;
const MAX_DAILY_SIZE_BYTES = 20_000_000;

/** Returns the reference of the document that counts what the account `uid` has sent today. */
function getUsageReference(firestore, uid) {
    return firestore.collection('usage').doc(uid);
}

/** Returns `{ resetsAt, letterCount, sizeBytes, eventIds }` of a usage snapshot, or an empty usage once its day is over. */
function getCurrentUsage(snapshot, nowMs) {
    if (snapshot.get('resetsAt')?.toMillis() > nowMs) {
        return snapshot.data();
    }
    const resetsAt = Timestamp.fromMillis(new Date(nowMs).setUTCHours(24, 0, 0, 0));
    return { resetsAt, letterCount: 0, sizeBytes: 0, eventIds: [] };
}

/** Returns the used fraction of the nearer daily limit. From 1 upwards, the rules deny a create. */
function getQuotaFraction({ letterCount, sizeBytes }) {
    return Math.max(letterCount / MAX_DAILY_LETTER_COUNT, sizeBytes / MAX_DAILY_SIZE_BYTES);
}

module.exports = { getCurrentUsage, getQuotaFraction, getUsageReference, MAX_DAILY_LETTER_COUNT, MAX_DAILY_SIZE_BYTES };

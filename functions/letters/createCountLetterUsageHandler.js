const { getCurrentUsage, getQuotaFraction, getUsageReference } = require('./quota');

// The count lags behind the creates, so a sender can pass the quota slightly. Only a burst reaches this multiple of it.
const MAX_QUOTA_FRACTION = 2;

/** Returns the handler that adds a created letter to its owner's usage, or deletes it past MAX_QUOTA_FRACTION. */
function createCountLetterUsageHandler({ firestore }) {
    return function countLetterUsage(letterSnapshot, { eventId }) {
        const ownerId = letterSnapshot.get('ownerId');
        const usageReference = getUsageReference(firestore, ownerId);
        const deletedAccountReference = firestore.collection('deletedAccounts').doc(ownerId);

        return firestore.runTransaction(async transaction => {
            const [usageSnapshot, deletedAccountSnapshot] = await transaction.getAll(
                usageReference,
                deletedAccountReference,
            );
            const usage = getCurrentUsage(usageSnapshot, Date.now());
            // An event can be delivered more than once, and after deleteAccount has removed the usage.
            if (usage.eventIds.includes(eventId) || deletedAccountSnapshot.exists) {
                return;
            }

            const nextUsage = {
                resetsAt: usage.resetsAt,
                letterCount: usage.letterCount + 1,
                sizeBytes: usage.sizeBytes + letterSnapshot.get('ciphertext').length,
                eventIds: [...usage.eventIds, eventId],
            };
            if (getQuotaFraction(nextUsage) > MAX_QUOTA_FRACTION) {
                transaction.delete(letterSnapshot.ref);
            } else {
                transaction.set(usageReference, nextUsage);
            }
        });
    };
}

module.exports = { createCountLetterUsageHandler };

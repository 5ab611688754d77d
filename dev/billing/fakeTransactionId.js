// CommonJS, because the Functions emulator and Metro both load this file.
// The fake store has no server, so its transaction id encodes the fields that the fake verifier reads.
const FAKE_TRANSACTION_ID_PATTERN = /^fake_([0-9a-f-]{36})_\d+$/;

/** Returns a transaction id that records the buyer's `appAccountToken`. */
function createFakeTransactionId(appAccountToken) {
    return `fake_${appAccountToken}_${Date.now()}`;
}

/** Returns the store transaction that a fake id describes, or null for any other id. */
function parseFakeTransactionId(transactionId) {
    const match = FAKE_TRANSACTION_ID_PATTERN.exec(transactionId);
    return match && { transactionId, originalTransactionId: transactionId, appAccountToken: match[1], isRefunded: false };
}

module.exports = { createFakeTransactionId, parseFakeTransactionId };

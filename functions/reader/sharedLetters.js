const { FieldValue, GrpcStatus } = require('firebase-admin/firestore');

const COLLECTION_NAME = 'sharedLetters';
const READ_TIMEOUT_MS = 10_000;

// The Admin SDK bypasses firestore.rules, and the TTL policy deletes up to a day late, so expiry is checked here too.
function findErrorCode(snapshot) {
    if (!snapshot.exists) {
        return 'not-found';
    }
    if (snapshot.get('revoked')) {
        return 'revoked';
    }
    const expiresAt = snapshot.get('expiresAt');
    return expiresAt && expiresAt.toMillis() <= Date.now() ? 'expired' : null;
}

// The Admin SDK has no per-call deadline and retries for minutes.
function getSnapshotWithTimeout(reference) {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
            const error = new Error(`no snapshot within READ_TIMEOUT_MS ${READ_TIMEOUT_MS}`);
            reject(Object.assign(error, { code: GrpcStatus.DEADLINE_EXCEEDED }));
        }, READ_TIMEOUT_MS);
        reference
            .get()
            .then(resolve, reject)
            .finally(() => clearTimeout(timer));
    });
}

/** Resolves to `{ ciphertext, nonce }` of a readable letter, and otherwise to `{ errorCode }`. */
async function readLetter(firestore, letterId) {
    const snapshot = await getSnapshotWithTimeout(firestore.collection(COLLECTION_NAME).doc(letterId));
    const errorCode = findErrorCode(snapshot);
    return errorCode ? { errorCode } : { ciphertext: snapshot.get('ciphertext'), nonce: snapshot.get('nonce') };
}

/** Increments `openCount` of a readable letter, and resolves to whether it did. */
async function incrementOpenCount(firestore, letterId) {
    const reference = firestore.collection(COLLECTION_NAME).doc(letterId);
    const [snapshot] = await firestore.getAll(reference, { fieldMask: ['revoked', 'expiresAt'] });
    if (findErrorCode(snapshot)) {
        return false;
    }

    // A transaction would make concurrent opens contend for the document; a blind increment does not.
    try {
        await reference.update({ openCount: FieldValue.increment(1) });
        return true;
    } catch (error) {
        if (error.code === GrpcStatus.NOT_FOUND) {
            return false;
        }
        throw error;
    }
}

module.exports = { incrementOpenCount, readLetter };

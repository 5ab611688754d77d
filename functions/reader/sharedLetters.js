const { GrpcStatus } = require('firebase-admin/firestore');

const { getIsoTime, getLetterState } = require('../letters/letterState');

const READ_TIMEOUT_MS = 10_000;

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

/**
 * Resolves to the fields that a recipient may read: `{ ciphertext, nonce }` while it is active,
 * `{ opensAt, serverTime, envelopeId, paletteId }` before its opening time, and otherwise `{ errorCode }`.
 */
async function readLetter(firestore, letterId) {
    const snapshot = await getSnapshotWithTimeout(firestore.collection('sharedLetters').doc(letterId));
    const nowMs = Date.now();
    const state = getLetterState(snapshot, nowMs);

    switch (state) {
        case 'active':
            return { ciphertext: snapshot.get('ciphertext'), nonce: snapshot.get('nonce') };
        case 'scheduled':
            return {
                opensAt: getIsoTime(snapshot, 'opensAt'),
                serverTime: new Date(nowMs).toISOString(),
                envelopeId: snapshot.get('envelopeId'),
                paletteId: snapshot.get('paletteId'),
            };
        default:
            return { errorCode: state };
    }
}

module.exports = { readLetter };

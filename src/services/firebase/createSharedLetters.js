import { deleteDoc, doc, getDoc, runTransaction, serverTimestamp, Timestamp, updateDoc } from 'firebase/firestore/lite';

import { AppError } from '~/errors/AppError';
import { runWithTimeout } from '~/errors/runWithTimeout';

const COLLECTION_NAME = 'sharedLetters';
const REQUEST_TIMEOUT_MS = 14_000;

// firestore/lite reports a failed fetch as 'unknown', and passes on Auth's error when the ID token cannot be refreshed.
const ERROR_CODES_BY_FIREBASE_CODE = {
    unknown: 'offline',
    unavailable: 'offline',
    'auth/network-request-failed': 'offline',
    'deadline-exceeded': 'timeout',
    'permission-denied': 'permission-denied',
    unauthenticated: 'permission-denied',
};

async function runRequest(operationName, sendRequest) {
    try {
        return await runWithTimeout(sendRequest, REQUEST_TIMEOUT_MS);
    } catch (error) {
        if (error instanceof AppError) {
            throw error;
        }
        // The cause is left out, because Firestore's messages contain the letter's id.
        const code = ERROR_CODES_BY_FIREBASE_CODE[error.code] ?? 'server-error';
        throw new AppError(code, `${operationName} in ${COLLECTION_NAME} failed with ${error.code ?? error.name}`);
    }
}

function convertSnapshot(snapshot) {
    const { ciphertext, nonce, revoked, openCount, expiresAt } = snapshot.data();
    return { ciphertext, nonce, revoked, openCount, expiresAt: expiresAt?.toDate().toISOString() ?? null };
}

function createDocumentData({ ownerId, ciphertext, nonce, envelopeId, paletteId, expiresAt }) {
    return {
        ownerId,
        ciphertext,
        nonce,
        envelopeId,
        paletteId,
        createdAt: serverTimestamp(),
        revoked: false,
        openCount: 0,
        ...(expiresAt && { expiresAt: Timestamp.fromDate(new Date(expiresAt)) }),
    };
}

/**
 * Creates the client of the sharedLetters collection. A call settles within REQUEST_TIMEOUT_MS, and rejects with the code
 * 'offline', 'timeout', 'permission-denied' or 'server-error'. `expiresAt` is an ISO 8601 string or null.
 */
export function createSharedLetters({ firestore, readerUrl }) {
    const getReference = id => doc(firestore, COLLECTION_NAME, id);

    /** Creates the document, or adopts it if an earlier attempt stored it. Resolves to its stored `{ expiresAt }`. */
    function createSharedLetter(id, sharedLetter) {
        async function createIfMissing(transaction, abortSignal) {
            const snapshot = await transaction.get(getReference(id));
            if (snapshot.exists()) {
                return { expiresAt: convertSnapshot(snapshot).expiresAt };
            }
            // A read that returns after the timeout must not lead to a commit: the caller was told that it failed.
            if (abortSignal.aborted) {
                throw new AppError('timeout', `read returned after REQUEST_TIMEOUT_MS ${REQUEST_TIMEOUT_MS}`);
            }
            transaction.set(getReference(id), createDocumentData(sharedLetter));
            return { expiresAt: sharedLetter.expiresAt ?? null };
        }

        return runRequest('create', abortSignal =>
            runTransaction(firestore, transaction => createIfMissing(transaction, abortSignal), { maxAttempts: 1 }),
        );
    }

    /** Resolves to `{ ciphertext, nonce, revoked, openCount, expiresAt }` or null. The rules deny an expired letter. */
    function getSharedLetter(id) {
        return runRequest('get', async () => {
            const snapshot = await getDoc(getReference(id));
            return snapshot.exists() ? convertSnapshot(snapshot) : null;
        });
    }

    /** Sets `revoked` and empties `ciphertext`. A missing or already revoked letter is a success. */
    function revokeSharedLetter(id) {
        return runRequest('revoke', async () => {
            try {
                await updateDoc(getReference(id), { revoked: true, ciphertext: '' });
            } catch (error) {
                // The rules deny an update of a missing document like one by a non-owner, so a read distinguishes them.
                const snapshot = await getDoc(getReference(id));
                if (snapshot.exists() && !snapshot.get('revoked')) {
                    throw error;
                }
            }
        });
    }

    /** Deletes the document. A missing letter is a success. */
    function deleteSharedLetter(id) {
        return runRequest('delete', () => deleteDoc(getReference(id)));
    }

    /** Asks serveReader to increment `openCount`. */
    function recordLetterOpen(id) {
        return runRequest('record open', async abortSignal => {
            const response = await fetch(`${readerUrl}/l/${id}/open`, { method: 'POST', signal: abortSignal });
            if (!response.ok) {
                throw new AppError('server-error', `serveReader answered with status ${response.status}`);
            }
        });
    }

    return { createSharedLetter, getSharedLetter, revokeSharedLetter, deleteSharedLetter, recordLetterOpen };
}

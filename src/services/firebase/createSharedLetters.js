import { deleteDoc, doc, getDoc, runTransaction, serverTimestamp, Timestamp, updateDoc } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { AppError } from '~/errors/AppError';

import { REQUEST_TIMEOUT_MS, runLetterRequest } from './runLetterRequest';

const COLLECTION_NAME = 'sharedLetters';

function convertSnapshot(snapshot) {
    const { ciphertext, nonce, revoked, openCount, expiresAt, opensAt } = snapshot.data();
    return {
        ciphertext,
        nonce,
        revoked,
        openCount,
        expiresAt: expiresAt?.toDate().toISOString() ?? null,
        opensAt: opensAt?.toDate().toISOString(),
    };
}

function createDocumentData({ ownerId, ciphertext, nonce, envelopeId, paletteId, expiresAt, opensAt }) {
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
        ...(opensAt && { opensAt: Timestamp.fromDate(new Date(opensAt)) }),
    };
}

/** Creates the client of the sharedLetters collection. Calls reject as runLetterRequest does, and times are ISO 8601. */
export function createSharedLetters({ firestore, functions, readerUrl }) {
    const getReference = id => doc(firestore, COLLECTION_NAME, id);

    /** Creates the document, unless an earlier attempt has stored it. Rejects with 'revoked' when that one is revoked. */
    function createSharedLetter(id, sharedLetter) {
        async function createIfMissing(transaction, abortSignal) {
            const snapshot = await transaction.get(getReference(id));
            if (snapshot.get('revoked')) {
                throw new AppError('revoked', 'the stored document has revoked true');
            }
            if (snapshot.exists()) {
                return;
            }
            // A read that returns after the timeout must not lead to a commit: the call has already rejected.
            if (abortSignal.aborted) {
                throw new AppError('timeout', `read returned after REQUEST_TIMEOUT_MS ${REQUEST_TIMEOUT_MS}`);
            }
            transaction.set(getReference(id), createDocumentData(sharedLetter));
        }

        return runLetterRequest('createSharedLetter', abortSignal =>
            runTransaction(firestore, transaction => createIfMissing(transaction, abortSignal), { maxAttempts: 1 }),
        );
    }

    /**
     * Resolves to `{ ciphertext, nonce, revoked, openCount, expiresAt, opensAt }` or null. The rules deny an expired letter,
     * and one before its `opensAt` to all but its owner.
     */
    function getSharedLetter(id) {
        return runLetterRequest('getSharedLetter', async () => {
            const snapshot = await getDoc(getReference(id));
            return snapshot.exists() ? convertSnapshot(snapshot) : null;
        });
    }

    /**
     * Asks serveReader for a letter, which explains a denied read. Resolves to `{ ciphertext, nonce }`, or to
     * `{ opensAt, serverTime, envelopeId, paletteId }` before it opens. Rejects with 'not-found', 'revoked' or 'expired'.
     */
    function getReaderData(id) {
        return runLetterRequest('getReaderData', async abortSignal => {
            const response = await fetch(`${readerUrl}/l/${id}/data`, { signal: abortSignal });
            const data = await response.json();
            if (!response.ok) {
                throw new AppError(data.errorCode ?? 'server-error', `serveReader returned status ${response.status}`);
            }
            return data;
        });
    }

    /**
     * Resolves to a page of the signed-in account's documents: `{ letters, nextPageToken, serverTime, quotaResetsAt }`.
     * Each of `letters` is `{ id, state, envelopeId, paletteId, createdAt, opensAt, expiresAt, openCount }`.
     */
    function listSharedLetters({ pageToken, pageSize } = {}) {
        const query = { ...(pageToken && { pageToken }), ...(pageSize && { pageSize }) };
        return runLetterRequest('listSharedLetters', async () => {
            const response = await httpsCallable(functions, 'listSharedLetters')(query);
            return response.data;
        });
    }

    /** Sets `revoked` and empties `ciphertext`. A missing or already revoked letter is a success. */
    function revokeSharedLetter(id) {
        return runLetterRequest('revokeSharedLetter', async () => {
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
        return runLetterRequest('deleteSharedLetter', () => deleteDoc(getReference(id)));
    }

    /** Asks serveReader to increment `openCount`. */
    function recordLetterOpen(id) {
        return runLetterRequest('recordLetterOpen', async abortSignal => {
            const response = await fetch(`${readerUrl}/l/${id}/open`, { method: 'POST', signal: abortSignal });
            if (!response.ok) {
                throw new AppError('server-error', `serveReader returned status ${response.status}`);
            }
        });
    }

    return {
        createSharedLetter,
        getSharedLetter,
        getReaderData,
        listSharedLetters,
        revokeSharedLetter,
        deleteSharedLetter,
        recordLetterOpen,
    };
}

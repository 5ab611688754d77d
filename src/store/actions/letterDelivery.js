import { createAsyncThunk } from '@reduxjs/toolkit';

import { AppError } from '~/errors/AppError';
import { encryptLetter } from '~/letters/cipher';
import { getExpiryTime, hasExpired } from '~/letters/expiry';
import { createSharedLetterId } from '~/letters/id';
import { selectUser } from '~/store/reducers/account';
import { selectLetterById, selectLettersByStatus } from '~/store/reducers/letters';

import { commitLetterChanges, createRequest, runWithLetterLock } from './letterChanges';
import { flushRequestQueue } from './letterQueue';

// The rules allow no listing, so each refresh downloads one whole document.
const MAX_REFRESH_COUNT = 10;

/** Rejects with the code 'not-configured' or 'offline' when a send cannot succeed. It makes no request. */
export function assertDeliveryAvailable() {
    return async (dispatch, getState, { connectivity, sharedLetters }) => {
        if (!sharedLetters.readerUrl) {
            throw new AppError('not-configured', 'readerUrl is not set');
        }
        if (!(await connectivity.getIsOnline())) {
            throw new AppError('offline', 'sendLetter requires a connection');
        }
    };
}

// The rules hide an expired document from its owner too, so it cannot be adopted.
function isUploadReusable(upload, { ownerId, expiryDays }) {
    return upload?.ownerId === ownerId && upload.expiryDays === expiryDays && !hasExpired(upload);
}

function prepareUpload(letterId, { ownerId, expiryDays }) {
    return runWithLetterLock(async (dispatch, getState, { crypto }) => {
        const letter = selectLetterById(getState(), letterId);
        if (letter.status === 'sent' || isUploadReusable(letter.pendingSend, { ownerId, expiryDays })) {
            return letter;
        }
        const { shareKey, nonce, ciphertext } = await encryptLetter(crypto, letter);
        const remoteId = await createSharedLetterId(crypto, { ownerId, nonce });
        const expiresAt = getExpiryTime(expiryDays);
        const pendingSend = { remoteId, ownerId, shareKey, nonce, ciphertext, expiryDays, expiresAt };
        const preparedLetter = { ...letter, pendingSend };
        await dispatch(commitLetterChanges({ letters: [preparedLetter] }));
        return preparedLetter;
    });
}

function completeUpload(letterId, delivery, abortSignal) {
    return runWithLetterLock(async (dispatch, getState) => {
        const letter = selectLetterById(getState(), letterId);
        const isUploadCurrent = (letter?.pendingSend ?? letter)?.remoteId === delivery.remoteId;

        if (!isUploadCurrent) {
            // The letter was edited or deleted meanwhile, and that delete can have reached the server before the upload.
            await dispatch(commitLetterChanges({ addedRequests: [createRequest('delete', delivery)] }));
        } else if (!abortSignal.aborted) {
            const sentAt = new Date().toISOString();
            const sentFields = { status: 'sent', sentAt, updatedAt: sentAt, openCount: 0, pendingSend: null };
            await dispatch(commitLetterChanges({ letters: [{ ...letter, ...delivery, ...sentFields }] }));
        }
    });
}

/**
 * Encrypts and uploads a letter. The id, key and ciphertext are stored first, so a repeat after a lost reply, a kill or
 * `abort()` adopts the same server document. `expiryDays` is null for a link that never expires.
 */
export const sendLetter = createAsyncThunk(
    'letters/send',
    async ({ letterId, expiryDays }, { dispatch, getState, extra, signal }) => {
        await dispatch(assertDeliveryAvailable());
        const { uid: ownerId, email: ownerEmail } = selectUser(getState());
        const { status, pendingSend, envelopeId, paletteId } = await dispatch(
            prepareUpload(letterId, { ownerId, expiryDays }),
        );
        if (status === 'sent' || signal.aborted) {
            return;
        }

        const { remoteId, shareKey, nonce, ciphertext } = pendingSend;
        const sharedLetter = { ownerId, ciphertext, nonce, envelopeId, paletteId, expiresAt: getExpiryTime(expiryDays) };
        const { expiresAt } = await extra.sharedLetters.createSharedLetter(remoteId, sharedLetter);

        await dispatch(completeUpload(letterId, { remoteId, shareKey, ownerId, ownerEmail, expiresAt }, signal));
        dispatch(flushRequestQueue());
    },
);

/** Queues the revoke of a sent letter and tries it at once. Resolves to whether the server has confirmed it. */
export function revokeLetter(letterId) {
    return async (dispatch, getState) => {
        const request = createRequest('revoke', selectLetterById(getState(), letterId), letterId);

        await dispatch(runWithLetterLock(commitLetterChanges({ addedRequests: [request] })));
        await dispatch(flushRequestQueue());
        return selectLetterById(getState(), letterId)?.revoked === true;
    };
}

function applyServerState(letterId, sharedLetter) {
    return runWithLetterLock(async (dispatch, getState) => {
        const letter = selectLetterById(getState(), letterId);
        if (!letter) {
            return;
        }
        const revoked = letter.revoked || sharedLetter === null || sharedLetter.revoked;
        const openCount = sharedLetter?.openCount ?? letter.openCount;
        if (revoked !== letter.revoked || openCount !== letter.openCount) {
            await dispatch(commitLetterChanges({ letters: [{ ...letter, revoked, openCount }] }));
        }
    });
}

/** Reads a sent letter's open count from the server, and whether another device has revoked or deleted it. */
export const refreshSentLetter = createAsyncThunk('letters/refresh', async (letterId, { dispatch, getState, extra }) => {
    const letter = selectLetterById(getState(), letterId);
    if (letter.revoked || hasExpired(letter) || !(await extra.connectivity.getIsOnline())) {
        return;
    }
    const sharedLetter = await extra.sharedLetters.getSharedLetter(letter.remoteId);
    await dispatch(applyServerState(letterId, sharedLetter));
});

/** Refreshes the newest letters whose link works and that were unopened. The Share screen refreshes any other. */
export function refreshRecentLetters() {
    return (dispatch, getState) => {
        const letters = selectLettersByStatus(getState(), 'sent')
            .filter(letter => !letter.openCount && !letter.revoked && !hasExpired(letter))
            .slice(0, MAX_REFRESH_COUNT);
        return Promise.all(letters.map(letter => dispatch(refreshSentLetter(letter.id))));
    };
}

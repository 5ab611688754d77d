import { AppError } from '~/errors/AppError';
import { rejectOnAbort } from '~/errors/rejectOnAbort';
import { logError } from '~/global/logger';
import { encryptLetter } from '~/letters/cipher';
import { abandonUpload, confirmUpload, getDocumentReference, isUploadReusable, startUpload } from '~/letters/delivery';
import { getExpiryTime } from '~/letters/expiry';
import { createSharedLetterId } from '~/letters/id';
import { createDeliveryRequest } from '~/storage/deliveryRequestRecord';
import { selectUser } from '~/store/reducers/account';
import { letterCollection } from '~/store/reducers/collections';
import { selectDeliveryRequest, selectDeliveryState } from '~/store/reducers/letters';

import {
    assertDeliveryAvailable,
    queueDeliveryRequest,
    sendDeliveryRequest,
    sendDeliveryRequests,
} from './deliveryRequests';
import { runWithLetterLock, saveLetters } from './letterChanges';
import { saveSendOptions } from './letters';
import { saveLastFrom } from './settings';

// The smallest difference between two time zones.
const MAX_CLOCK_SKEW_MS = 15 * 60_000;

// An expiry counts from the server's time. `opensAt` was chosen by the phone's clock, so that clock has to be right.
async function fetchExpiryTime(sharedLetters, letter) {
    if (!letter.expiryDays && !letter.opensAt) {
        return null;
    }

    const { serverTime } = await sharedLetters.listSharedLetters({ pageSize: 1 });
    const skewMs = Math.abs(Date.now() - Date.parse(serverTime));
    if (letter.opensAt && skewMs >= MAX_CLOCK_SKEW_MS) {
        throw new AppError('clock-skew', `skewMs ${skewMs} reaches MAX_CLOCK_SKEW_MS ${MAX_CLOCK_SKEW_MS}`);
    }
    return getExpiryTime(letter, serverTime);
}

function prepareUpload(letterId, { ownerId, expiresAt, password }) {
    return runWithLetterLock(async (dispatch, getState, { crypto }) => {
        const letter = letterCollection.selectStoredById(getState(), letterId);
        const isUploading = selectDeliveryState(getState(), letter) === 'uploading';
        if (letter.status === 'sent' || (isUploading && isUploadReusable(letter, { ownerId, expiresAt }))) {
            return letter;
        }
        if (letter.hasPassword && !password) {
            throw new AppError('blank-password', 'the letter has hasPassword true, and password is empty');
        }

        const passwordOptions = letter.hasPassword ? { password, passwordHint: letter.passwordHint } : {};
        const { shareKey, nonce, ciphertext } = await encryptLetter(crypto, letter, passwordOptions);
        const remoteId = await createSharedLetterId(crypto, { ownerId, nonce });
        const uploadingLetter = startUpload(letter, { remoteId, ownerId, shareKey, nonce, ciphertext, expiresAt });
        await dispatch(saveLetters([uploadingLetter]));
        return uploadingLetter;
    });
}

// The transition is skipped when the stored letter has lost the upload meanwhile, as it does by an edit or a delete.
function endUpload({ id: letterId, pendingSend }, applyTransition) {
    return runWithLetterLock(async (dispatch, getState) => {
        const storedLetter = letterCollection.selectStoredById(getState(), letterId);
        if (storedLetter?.pendingSend?.remoteId === pendingSend.remoteId) {
            await dispatch(saveLetters([applyTransition(storedLetter)]));
        }
    });
}

// The delete of an upload that was abandoned in flight can reach the server before the upload, so it is repeated.
function deleteAbandonedUploads({ id: letterId, pendingSend }) {
    return async (dispatch, getState) => {
        const storedLetter = await dispatch(
            runWithLetterLock(() => letterCollection.selectStoredById(getState(), letterId)),
        );
        if (!storedLetter || getDocumentReference(storedLetter)?.remoteId !== pendingSend.remoteId) {
            await dispatch(queueDeliveryRequest(createDeliveryRequest('delete', pendingSend)));
        }
        await dispatch(sendDeliveryRequests());
    };
}

// The rules give no reason for a denied create, but the listing has the state of the quota.
async function assertWithinQuota(sharedLetters) {
    const { quotaResetsAt } = await sharedLetters.listSharedLetters({ pageSize: 1 });
    if (quotaResetsAt) {
        throw Object.assign(new AppError('quota-exceeded', `quotaResetsAt is ${quotaResetsAt}`), { quotaResetsAt });
    }
}

async function createServerDocument(sharedLetters, { pendingSend, envelopeId, paletteId, opensAt }) {
    const { remoteId, ownerId, nonce, ciphertext, expiresAt } = pendingSend;
    const sharedLetter = { ownerId, ciphertext, nonce, envelopeId, paletteId, expiresAt, opensAt };
    try {
        await sharedLetters.createSharedLetter(remoteId, sharedLetter);
    } catch (error) {
        if (error.code === 'permission-denied') {
            await assertWithinQuota(sharedLetters);
        }
        throw error;
    }
}

function uploadLetter(letter, { ownerEmail, signal }) {
    return async (dispatch, getState, { sharedLetters }) => {
        try {
            await createServerDocument(sharedLetters, letter);
            const confirmLetter = stored => confirmUpload(stored, { ownerEmail, sentAt: new Date().toISOString() });
            await dispatch(endUpload(letter, signal?.aborted ? abandonUpload : confirmLetter));
        } catch (error) {
            // Another phone lists an unconfirmed upload as a link, and can revoke it.
            if (error.code === 'revoked') {
                await dispatch(endUpload(letter, abandonUpload));
            }
            throw error;
        } finally {
            dispatch(deleteAbandonedUploads(letter)).catch(error => logError('deleteAbandonedUploads', error));
        }
    };
}

function waitForAbort(signal) {
    return new Promise(resolve => signal?.addEventListener('abort', resolve));
}

function attemptSend({ letterId, password, signal }) {
    return async (dispatch, getState, { sharedLetters }) => {
        const getStoredLetter = () => letterCollection.selectStoredById(getState(), letterId);
        const user = selectUser(getState());
        if (!user) {
            throw new AppError('session-expired', 'no user is signed in');
        }

        const expiresAt = await rejectOnAbort(fetchExpiryTime(sharedLetters, getStoredLetter()), signal);
        const letter = await dispatch(prepareUpload(letterId, { ownerId: user.uid, expiresAt, password }));
        if (letter.status === 'sent') {
            return;
        }

        if (!signal?.aborted) {
            await Promise.race([dispatch(uploadLetter(letter, { ownerEmail: user.email, signal })), waitForAbort(signal)]);
        }
        if (signal?.aborted) {
            await dispatch(endUpload(letter, abandonUpload));
        }
        if (getStoredLetter()?.status !== 'sent') {
            throw new AppError('cancelled', 'the upload was abandoned before it was confirmed');
        }
    };
}

/**
 * Stores `options` as saveSendOptions does, then encrypts and uploads the letter. The id, key and ciphertext are stored
 * first, so a repeat after a lost reply or a kill adopts the same server document. An aborted `signal` rejects with
 * 'cancelled' at once, and whatever reached the server is deleted.
 */
export function sendLetter({ letterId, options = {}, signal }) {
    return async (dispatch, getState) => {
        await dispatch(saveSendOptions(letterId, options));
        await dispatch(assertDeliveryAvailable());

        const { from } = letterCollection.selectStoredById(getState(), letterId);
        const runAttempt = () => dispatch(attemptSend({ letterId, password: options.password, signal }));
        await runAttempt().catch(error => (error.code === 'revoked' ? runAttempt() : Promise.reject(error)));
        await dispatch(saveLastFrom(from)).catch(error => logError('saveLastFrom', error));
    };
}

/**
 * Revokes the server document `{ remoteId, ownerId }`, so a sent letter can be passed. It resolves once the server has
 * confirmed. After any rejection but that of a write, the request is stored and will be retried.
 */
export function revokeLink(reference) {
    return async (dispatch, getState) => {
        if (!selectDeliveryRequest(getState(), reference.remoteId)) {
            await dispatch(queueDeliveryRequest(createDeliveryRequest('revoke', reference)));
        }
        const storedRequest = selectDeliveryRequest(getState(), reference.remoteId);
        if (storedRequest) {
            await dispatch(sendDeliveryRequest(storedRequest));
        }
    };
}

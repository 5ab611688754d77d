import { AppError } from '~/errors/AppError';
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

function prepareUpload(letterId, { ownerId, password }) {
    return runWithLetterLock(async (dispatch, getState, { crypto }) => {
        const letter = letterCollection.selectStoredById(getState(), letterId);
        const expiresAt = getExpiryTime(letter);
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

// The rules give no reason for a denied create, but the listing has the server's time and the state of the quota.
async function findDenialCause(sharedLetters, expiresAt) {
    const { serverTime, quotaResetsAt } = await sharedLetters.listSharedLetters({ pageSize: 1 });
    if (quotaResetsAt) {
        return Object.assign(new AppError('quota-exceeded', `quotaResetsAt is ${quotaResetsAt}`), { quotaResetsAt });
    }
    if (Date.parse(expiresAt) <= Date.parse(serverTime)) {
        return new AppError('clock-behind', `expiresAt ${expiresAt} is not after serverTime ${serverTime}`);
    }
    return null;
}

async function createServerDocument(sharedLetters, { pendingSend, envelopeId, paletteId, opensAt }) {
    const { remoteId, ownerId, nonce, ciphertext, expiresAt } = pendingSend;
    const sharedLetter = { ownerId, ciphertext, nonce, envelopeId, paletteId, expiresAt, opensAt };
    try {
        await sharedLetters.createSharedLetter(remoteId, sharedLetter);
    } catch (error) {
        const cause = error.code === 'permission-denied' ? await findDenialCause(sharedLetters, expiresAt) : null;
        throw cause ?? error;
    }
}

function uploadLetter(letter, { ownerEmail, signal }) {
    return async (dispatch, getState, { sharedLetters }) => {
        try {
            await createServerDocument(sharedLetters, letter);
            const confirmLetter = stored => confirmUpload(stored, { ownerEmail, sentAt: new Date().toISOString() });
            await dispatch(endUpload(letter, signal?.aborted ? abandonUpload : confirmLetter));
        } finally {
            dispatch(deleteAbandonedUploads(letter)).catch(error => logError('deleteAbandonedUploads', error));
        }
    };
}

function waitForAbort(signal) {
    return new Promise(resolve => signal?.addEventListener('abort', resolve));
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
        const user = selectUser(getState());
        if (!user) {
            throw new AppError('session-expired', 'no user is signed in');
        }
        const letter = await dispatch(prepareUpload(letterId, { ownerId: user.uid, password: options.password }));
        if (letter.status === 'sent') {
            return;
        }

        if (!signal?.aborted) {
            await Promise.race([dispatch(uploadLetter(letter, { ownerEmail: user.email, signal })), waitForAbort(signal)]);
        }
        if (signal?.aborted) {
            await dispatch(endUpload(letter, abandonUpload));
        }
        if (letterCollection.selectStoredById(getState(), letterId)?.status !== 'sent') {
            throw new AppError('cancelled', 'the upload was abandoned before it was confirmed');
        }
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

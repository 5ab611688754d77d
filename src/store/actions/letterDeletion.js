import { abandonUpload, detachFromAccount, getDocumentReference, isOwnedByOtherAccount } from '~/letters/delivery';
import { createDeliveryRequest, DELIVERY_REQUEST_RECORD } from '~/storage/deliveryRequestRecord';
import { LETTER_RECORD } from '~/storage/letterRecord';
import { letterCollection } from '~/store/reducers/collections';
import { selectDeliveryRequests } from '~/store/reducers/letters';

import { deleteAllRecords, deleteRecords, saveRecords, updateRecords } from './collections';
import { queueDeliveryRequest } from './deliveryRequests';
import { listStoredLetters, runWithLetterLock, saveLetters } from './letterChanges';

/** Takes letters out of Recently Deleted. The link of a sent one stays ended. */
export function restoreLetters(letterIds) {
    return runWithLetterLock(updateRecords(letterCollection, letterIds, { deletedAt: null }));
}

/** Removes the records of letters whose server documents need no further request, such as those in Recently Deleted. */
export function purgeLetters(letterIds) {
    return runWithLetterLock(deleteRecords(letterIds.map(id => ({ recordType: LETTER_RECORD, id }))));
}

function markLetterDeleted(letterId) {
    return runWithLetterLock((dispatch, getState) => {
        const letter = letterCollection.selectStoredById(getState(), letterId);
        return dispatch(saveLetters([{ ...abandonUpload(letter), deletedAt: new Date().toISOString() }]));
    });
}

function queueServerDelete(letterId) {
    return (dispatch, getState) => {
        const reference = getDocumentReference(letterCollection.selectStoredById(getState(), letterId));
        return reference && dispatch(queueDeliveryRequest(createDeliveryRequest('delete', reference)));
    };
}

/** Queues the delete of a letter's server document, then moves the letter to Recently Deleted. */
export function deleteLetter(letterId) {
    return async dispatch => {
        await dispatch(queueServerDelete(letterId));
        await dispatch(markLetterDeleted(letterId));
    };
}

/** Queues the delete of a letter's server document, then removes the letter. Online, it needs no free space. */
export function deleteLetterPermanently(letterId) {
    return async dispatch => {
        await dispatch(queueServerDelete(letterId));
        await dispatch(purgeLetters([letterId]));
    };
}

/**
 * Removes the letters on this device once the account `userId` is deleted, those in Recently Deleted and the unreadable
 * ones too. It leaves the letters of other accounts and those changed after `requestedAt`, and needs no free space.
 */
export function deleteAllLetters(userId, requestedAt) {
    return runWithLetterLock(async dispatch => {
        const retainedLetters = (await dispatch(listStoredLetters())).filter(
            letter => isOwnedByOtherAccount(letter, userId) || letter.updatedAt > requestedAt,
        );
        await dispatch(deleteAllRecords(letterCollection, retainedLetters));
    });
}

/** Records that the server has deleted the account `ownerId`: its requests are dropped and its sent letters revoked. */
export function markAccountLettersRevoked(ownerId) {
    return runWithLetterLock(async (dispatch, getState) => {
        const requests = selectDeliveryRequests(getState()).filter(request => request.ownerId === ownerId);
        await dispatch(deleteRecords(requests.map(({ id }) => ({ recordType: DELIVERY_REQUEST_RECORD, id }))));

        const storedLetters = await dispatch(listStoredLetters());
        const letters = storedLetters.filter(letter => getDocumentReference(letter)?.ownerId === ownerId);
        // The store changes only after the disk, so a retry after a failed write finds these letters again.
        await dispatch(
            saveRecords(letters.map(letter => ({ recordType: LETTER_RECORD, record: detachFromAccount(letter) }))),
        );
    });
}

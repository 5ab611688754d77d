import { createSelector } from '@reduxjs/toolkit';

import { getDeliveryState, getDocumentReference } from '~/letters/delivery';

import { selectUser } from './account';
import { deliveryRequestCollection, letterCollection } from './collections';
import { selectIsPrivateLocked } from './privateLock';

/** Returns whether the letter `letterId` is private while Private is locked. */
export function selectIsLetterLocked(state, letterId) {
    return selectIsPrivateLocked(state) && letterCollection.selectStoredById(state, letterId)?.status === 'private';
}

/** Returns a letter that a screen may show, or undefined. Only thunks and the covered editor read a locked one. */
export function selectLetterById(state, letterId) {
    return selectIsLetterLocked(state, letterId) ? undefined : letterCollection.selectById(state, letterId);
}

/** Returns the letters that screens list, newest first, without the locked ones. */
export const selectLetters = createSelector([letterCollection.selectAll, selectIsPrivateLocked], (letters, isLocked) =>
    isLocked ? letters.filter(letter => letter.status !== 'private') : letters,
);

/** Returns the letters of one status, newest first. */
export const selectLettersByStatus = createSelector([selectLetters, (state, status) => status], (letters, status) =>
    letters.filter(letter => letter.status === status),
);

/** Returns the revokes and deletes that the server has not confirmed. */
export const selectDeliveryRequests = deliveryRequestCollection.selectAllStored;

/** Returns the unconfirmed request for the server document `remoteId`, or undefined. */
export const selectDeliveryRequest = deliveryRequestCollection.selectById;

/** Returns the unconfirmed requests that the signed-in account can send. */
export const selectOwnDeliveryRequests = createSelector([selectDeliveryRequests, selectUser], (requests, user) =>
    requests.filter(request => request.ownerId === user?.uid),
);

/** Returns the result of getDeliveryState for `letter` and the stored requests. */
export function selectDeliveryState(state, letter) {
    return getDeliveryState(letter, Boolean(selectDeliveryRequest(state, getDocumentReference(letter)?.remoteId)));
}

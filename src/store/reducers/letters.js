import { createSelector } from '@reduxjs/toolkit';

import { EMPTY_REQUEST_QUEUE, REQUEST_QUEUE_RECORD } from '~/storage/requestQueueRecord';

import { letterCollection } from './collections';
import { createCollection } from './records';

const requestQueueCollection = createCollection(REQUEST_QUEUE_RECORD);

export const selectLetterById = letterCollection.selectById;

/** Returns the request queue's record, or undefined until it has been read. */
export function selectRequestQueue(state) {
    return requestQueueCollection.selectById(state, EMPTY_REQUEST_QUEUE.id);
}

/** Returns the requests that the server has not confirmed, oldest first. */
export function selectQueuedRequests(state) {
    return (selectRequestQueue(state) ?? EMPTY_REQUEST_QUEUE).requests;
}

/** Returns whether the letter's revoke is waiting for the server. */
export function selectIsRevokeQueued(state, letterId) {
    return selectQueuedRequests(state).some(request => request.type === 'revoke' && request.letterId === letterId);
}

/** Returns the letters, newest first. A letter is deleted once its delete is queued, even if its record is still there. */
export const selectLetters = createSelector([letterCollection.selectAll, selectQueuedRequests], (letters, requests) => {
    const deletedIds = new Set(requests.filter(request => request.type === 'delete').map(request => request.letterId));
    return deletedIds.size === 0 ? letters : letters.filter(letter => !deletedIds.has(letter.id));
});

/** Returns the letters of one status, newest first. */
export const selectLettersByStatus = createSelector([selectLetters, (state, status) => status], (letters, status) =>
    letters.filter(letter => letter.status === status),
);

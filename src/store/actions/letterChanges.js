import { LETTER_RECORD } from '~/storage/letterRecord';
import { readOrQuarantineRecord } from '~/storage/quarantine';
import { EMPTY_REQUEST_QUEUE, REQUEST_QUEUE_RECORD } from '~/storage/requestQueueRecord';
import { selectLetterById, selectQueuedRequests, selectRequestQueue } from '~/store/reducers/letters';
import { recordsSaved } from '~/store/reducers/records';

import { saveRecords } from './collections';
import { runExclusively } from './runExclusively';

/** Runs `thunk` with the request queue loaded, while nothing else changes a letter or the queue. */
export function runWithLetterLock(thunk) {
    return runExclusively('letters', async (dispatch, getState, { keyValueStore }) => {
        if (!selectRequestQueue(getState())) {
            const storedQueue = await readOrQuarantineRecord(keyValueStore, REQUEST_QUEUE_RECORD, EMPTY_REQUEST_QUEUE.id);
            dispatch(recordsSaved({ kind: REQUEST_QUEUE_RECORD.kind, records: [storedQueue ?? EMPTY_REQUEST_QUEUE] }));
        }
        return dispatch(thunk);
    });
}

/** Returns a 'revoke' or 'delete' request for the server document of a sent letter or of a pendingSend. */
export function createRequest(type, { remoteId, ownerId }, letterId = null) {
    return { type, remoteId, ownerId, letterId };
}

function listAbandonedUploads(state, letters) {
    return letters.flatMap(letter => {
        const upload = selectLetterById(state, letter.id)?.pendingSend;
        return upload && upload.remoteId !== (letter.pendingSend ?? letter).remoteId ? [upload] : [];
    });
}

/**
 * Stores `letters` and the changes to the request queue. A letter that loses its pendingSend gets a delete
 * for that upload, and a new request replaces an older one for its remoteId. The caller holds the letter lock.
 */
export function commitLetterChanges({ letters = [], addedRequests = [], shouldDropRequest = () => false }) {
    return async (dispatch, getState) => {
        const previousRequests = selectQueuedRequests(getState());
        const cleanupRequests = listAbandonedUploads(getState(), letters).map(upload => createRequest('delete', upload));
        const allRequests = [...previousRequests, ...cleanupRequests, ...addedRequests];
        const requestsByRemoteId = new Map(allRequests.map(request => [request.remoteId, request]));
        const requests = [...requestsByRemoteId.values()].filter(request => !shouldDropRequest(request));

        const writes = letters.map(record => ({ recordType: LETTER_RECORD, record }));
        if (allRequests.length > previousRequests.length || requests.length < previousRequests.length) {
            // A request is stored before its letter changes, and dropped after.
            const queueIndex = allRequests.length > previousRequests.length ? 0 : writes.length;
            writes.splice(queueIndex, 0, { recordType: REQUEST_QUEUE_RECORD, record: { ...EMPTY_REQUEST_QUEUE, requests } });
        }
        if (writes.length > 0) {
            await dispatch(saveRecords(writes));
        }
    };
}

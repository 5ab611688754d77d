import { getDeliveryState, getDocumentReference } from '~/letters/delivery';
import { createDeliveryRequest, DELIVERY_REQUEST_RECORD } from '~/storage/deliveryRequestRecord';
import { LETTER_RECORD } from '~/storage/letterRecord';
import { migrateRequestQueues } from '~/storage/migrateRequestQueues';
import { deliveryRequestCollection, letterCollection } from '~/store/reducers/collections';
import { recordsSaved } from '~/store/reducers/records';

import { listRecords, saveRecords } from './collections';
import { runExclusively } from './runExclusively';

async function loadDeliveryRequests(dispatch, getState, { keyValueStore }) {
    if (deliveryRequestCollection.selectLoadStatus(getState()) !== 'loaded') {
        // On a full disk the migrated requests have no records yet, and must still be sent.
        const migratedRequests = await migrateRequestQueues(keyValueStore);
        dispatch(recordsSaved({ kind: DELIVERY_REQUEST_RECORD.kind, records: migratedRequests }));
        await dispatch(listRecords(deliveryRequestCollection));
    }
}

/** Runs `thunk` with the delivery requests loaded, while nothing else changes a letter or a request. */
export function runWithLetterLock(thunk) {
    return runExclusively('letters', async dispatch => {
        await dispatch(loadDeliveryRequests);
        return dispatch(thunk);
    });
}

/** Resolves with every readable letter, those in Recently Deleted included. Rejects when they cannot be loaded. */
export function listStoredLetters() {
    return async (dispatch, getState) => {
        await dispatch(listRecords(letterCollection));
        return letterCollection.selectAllStored(getState());
    };
}

/** Stores `requests`. Each replaces an older one for its server document. The caller holds the letter lock. */
export function saveDeliveryRequests(requests) {
    return saveRecords(requests.map(record => ({ recordType: DELIVERY_REQUEST_RECORD, record })));
}

function findAbandonedUpload(storedLetter, letter) {
    const hasStoredUpload = storedLetter && getDeliveryState(storedLetter) === 'uploading';
    const upload = hasStoredUpload ? getDocumentReference(storedLetter) : null;
    return upload?.remoteId === getDocumentReference(letter)?.remoteId ? null : upload;
}

/**
 * Stores `letters`. The delete of each upload that they abandon is stored first, because a letter holds the only
 * reference to its server document. The caller holds the letter lock.
 */
export function saveLetters(letters) {
    return async (dispatch, getState) => {
        const abandonedUploads = letters
            .map(letter => findAbandonedUpload(letterCollection.selectStoredById(getState(), letter.id), letter))
            .filter(Boolean);

        await dispatch(saveDeliveryRequests(abandonedUploads.map(upload => createDeliveryRequest('delete', upload))));
        await dispatch(saveRecords(letters.map(record => ({ recordType: LETTER_RECORD, record }))));
    };
}

/**
 * Stores `letters` whose changes the server has reported. These are true even if the write fails, so the store is updated
 * first. The caller holds the letter lock.
 */
export function saveServerChanges(letters) {
    return async dispatch => {
        if (letters.length > 0) {
            dispatch(recordsSaved({ kind: LETTER_RECORD.kind, records: letters }));
            await dispatch(saveRecords(letters.map(record => ({ recordType: LETTER_RECORD, record }))));
        }
    };
}

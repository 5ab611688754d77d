import { createAsyncThunk } from '@reduxjs/toolkit';

import { logError } from '~/global/logger';
import { LETTER_RECORD } from '~/storage/letterRecord';
import { readRecord } from '~/storage/records';
import { selectUser } from '~/store/reducers/account';
import { selectQueuedRequests } from '~/store/reducers/letters';

import { deleteRecords } from './collections';
import { commitLetterChanges, runWithLetterLock } from './letterChanges';
import { runExclusively } from './runExclusively';

const RETRY_INTERVAL_MS = 60_000;
const CONNECTION_ERROR_CODES = ['offline', 'timeout'];

// The collection is not loaded at launch. An unreadable letter reads as null, so its request completes without a write.
async function readLetter(keyValueStore, letterId) {
    try {
        return await readRecord(keyValueStore, LETTER_RECORD, letterId);
    } catch (error) {
        if (error.code !== 'record-unreadable') {
            throw error;
        }
        return null;
    }
}

function completeRequest(request) {
    return runWithLetterLock(async (dispatch, getState, { keyValueStore }) => {
        // A delete or a restore can replace a request while it is in flight.
        if (!selectQueuedRequests(getState()).includes(request)) {
            return;
        }
        const { type, letterId } = request;
        if (type === 'delete' && letterId) {
            // The record is still there if the app was killed right after the request was queued.
            await dispatch(deleteRecords([{ recordType: LETTER_RECORD, id: letterId }]));
        }
        const letter = type === 'revoke' ? await readLetter(keyValueStore, letterId) : null;
        await dispatch(
            commitLetterChanges({
                letters: letter ? [{ ...letter, revoked: true }] : [],
                shouldDropRequest: queuedRequest => queuedRequest === request,
            }),
        );
    });
}

async function sendQueuedRequests(dispatch, getState, { connectivity, sharedLetters }) {
    const requests = await dispatch(runWithLetterLock(() => selectQueuedRequests(getState())));
    const ownRequests = requests.filter(request => request.ownerId === selectUser(getState())?.uid);
    if (ownRequests.length === 0 || !(await connectivity.getIsOnline())) {
        return;
    }

    for (const request of ownRequests) {
        const sendRequest = request.type === 'revoke' ? sharedLetters.revokeSharedLetter : sharedLetters.deleteSharedLetter;
        try {
            await sendRequest(request.remoteId);
            await dispatch(completeRequest(request));
        } catch (error) {
            logError(`${request.type} shared letter`, error);
            if (CONNECTION_ERROR_CODES.includes(error.code)) {
                return;
            }
        }
    }
}

/** Sends the signed-in account's queued revokes and deletes. A request that fails stays in the queue. */
export const flushRequestQueue = createAsyncThunk('letters/flushQueue', (_, { dispatch }) =>
    dispatch(runExclusively('requestQueue', sendQueuedRequests)),
);

/** Retries the queue at launch, on sign-in, on reconnection and at an interval. Returns the function that stops it. */
export function startRequestQueue() {
    return (dispatch, getState, { auth, connectivity }) => {
        const flushQueue = () => dispatch(flushRequestQueue());
        const timer = setInterval(() => selectQueuedRequests(getState()).length > 0 && flushQueue(), RETRY_INTERVAL_MS);
        const stopFunctions = [
            auth.subscribeToUser(flushQueue),
            connectivity.subscribeToConnectivity(isOnline => isOnline && flushQueue()),
            () => clearInterval(timer),
        ];
        return () => stopFunctions.forEach(stop => stop());
    };
}

import { AppError } from '~/errors/AppError';
import { logError } from '~/global/logger';
import { confirmRequest, getDocumentReference } from '~/letters/delivery';
import { DELIVERY_REQUEST_RECORD } from '~/storage/deliveryRequestRecord';
import { selectUser } from '~/store/reducers/account';
import { linkEnded } from '~/store/reducers/letterListing';
import { selectDeliveryRequest, selectOwnDeliveryRequests } from '~/store/reducers/letters';

import { deleteRecords } from './collections';
import { listStoredLetters, runWithLetterLock, saveDeliveryRequests, saveServerChanges } from './letterChanges';
import { runExclusively } from './runExclusively';

const RETRY_INTERVAL_MS = 60_000;
const CONNECTION_ERROR_CODES = ['offline', 'timeout'];

/** Rejects with the code 'not-configured' or 'offline' when no request can reach the server. It makes none itself. */
export function assertDeliveryAvailable() {
    return async (dispatch, getState, { connectivity, sharedLetters }) => {
        if (!sharedLetters.readerUrl) {
            throw new AppError('not-configured', 'readerUrl is not set');
        }
        if (!(await connectivity.getIsOnline())) {
            throw new AppError('offline', 'the device has no connection');
        }
    };
}

// The request's record is removed last, so an interrupted completion is repeated.
function completeRequest({ id: remoteId, type }) {
    return runWithLetterLock(async (dispatch, getState) => {
        dispatch(linkEnded(remoteId));
        const storedLetters = await dispatch(listStoredLetters());
        const letters = storedLetters.filter(letter => getDocumentReference(letter)?.remoteId === remoteId);
        await dispatch(saveServerChanges(letters.map(confirmRequest)));

        // A delete can have replaced a revoke that was in flight.
        if (selectDeliveryRequest(getState(), remoteId)?.type === type) {
            await dispatch(deleteRecords([{ recordType: DELIVERY_REQUEST_RECORD, id: remoteId }]));
        }
    });
}

/** Sends one request, and resolves once the server has confirmed it. Under another account it rejects with 'wrong-account'. */
export function sendDeliveryRequest(request) {
    return async (dispatch, getState, { sharedLetters }) => {
        if (request.ownerId !== selectUser(getState())?.uid) {
            throw new AppError('wrong-account', 'request.ownerId is not the signed-in account');
        }
        await dispatch(assertDeliveryAvailable());
        const sendRequest = request.type === 'revoke' ? sharedLetters.revokeSharedLetter : sharedLetters.deleteSharedLetter;
        await sendRequest(request.id);
        // The link has ended even when the disk is full. The request then stays stored, and is completed by a retry.
        await dispatch(completeRequest(request)).catch(error => logError('completeRequest', error));
    };
}

/**
 * Stores `request`, so that it is retried until the server confirms it. One that cannot be written is sent at once
 * instead. If that fails too, nothing will retry it, and the thunk rejects with the write's error.
 */
export function queueDeliveryRequest(request) {
    return async dispatch => {
        try {
            await dispatch(runWithLetterLock(saveDeliveryRequests([request])));
        } catch (writeError) {
            await dispatch(sendDeliveryRequest(request)).catch(() => Promise.reject(writeError));
        }
    };
}

/** Sends the signed-in account's stored requests, and rejects with the first failure. A failed request stays stored. */
export function sendDeliveryRequests() {
    return runExclusively('deliveryRequests', async (dispatch, getState) => {
        const requests = await dispatch(runWithLetterLock(() => selectOwnDeliveryRequests(getState())));
        let firstError;

        for (const request of requests) {
            try {
                await dispatch(sendDeliveryRequest(request));
            } catch (error) {
                firstError ??= error;
                if (CONNECTION_ERROR_CODES.includes(error.code)) {
                    break;
                }
            }
        }
        if (firstError) {
            throw firstError;
        }
    });
}

/** Sends the stored requests at launch, on sign-in, on reconnection and at an interval. Returns the function that stops it. */
export function startDeliveryRetries() {
    return (dispatch, getState, { auth, connectivity }) => {
        const sendRequests = () => dispatch(sendDeliveryRequests()).catch(error => logError('sendDeliveryRequests', error));
        const timer = setInterval(sendRequests, RETRY_INTERVAL_MS);
        const stopFunctions = [
            auth.subscribeToUser(sendRequests),
            connectivity.subscribeToConnectivity(isOnline => isOnline && sendRequests()),
            () => clearInterval(timer),
        ];
        return () => stopFunctions.forEach(stop => stop());
    };
}

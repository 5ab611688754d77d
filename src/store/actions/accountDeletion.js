import { logError } from '~/global/logger';
import { ACCOUNT_DELETION_RECORD } from '~/storage/accountDeletionRecord';
import { writeRecords } from '~/storage/records';
import { deletionOutcomeChanged, selectUser } from '~/store/reducers/account';
import { accountDeletionCollection } from '~/store/reducers/collections';
import { recordsSaved } from '~/store/reducers/records';

import { deleteRecords, listRecords } from './collections';
import { assertDeliveryAvailable } from './deliveryRequests';
import { saveEntitlement } from './entitlement';
import { deleteAllLetters, markAccountLettersRevoked } from './letterDeletion';
import { unlockPrivate } from './privateLock';
import { deleteAllReceivedLetters } from './receivedLetters';
import { runExclusively } from './runExclusively';
import { saveLastFrom } from './settings';

// The server has not accepted the request, and repeating it would not change that.
const NON_RETRYABLE_ERROR_CODES = ['recent-sign-in-required', 'session-expired', 'wrong-account'];

/** Signs out of the account `userId`, which the server has deleted, and removes its entitlement and its links. */
export function removeDeletedAccount(userId) {
    return async (dispatch, getState, { auth }) => {
        if (selectUser(getState())?.uid === userId) {
            await auth.signOut();
        }
        await dispatch(saveEntitlement({ userId, entitlement: null }));
        await dispatch(markAccountLettersRevoked(userId));
    };
}

// All that "Delete local letters too" removes. LOCAL_LETTER_TEXTS in DeletionSummary.js names each part to the user.
function deleteLocalLetters({ id: userId, requestedAt }) {
    return async dispatch => {
        await dispatch(deleteAllLetters(userId, requestedAt));
        await dispatch(deleteAllReceivedLetters(requestedAt));
        await dispatch(saveLastFrom(undefined)).catch(error => logError('saveLastFrom', error));
    };
}

function settleDeletion({ id }, outcome) {
    return async dispatch => {
        await dispatch(deleteRecords([{ recordType: ACCOUNT_DELETION_RECORD, id }]));
        dispatch(deletionOutcomeChanged(outcome));
    };
}

// Every step is idempotent and the record is removed last, so an interrupted deletion is repeated from its start.
function finishDeletion(deletion) {
    return async (dispatch, getState, { accountFunctions }) => {
        await dispatch(assertDeliveryAvailable());
        try {
            await accountFunctions.deleteAccount({ userId: deletion.id, requestId: deletion.requestId });
        } catch (error) {
            if (!NON_RETRYABLE_ERROR_CODES.includes(error.code)) {
                throw error;
            }
            logError('deleteAccount', error);
            await dispatch(settleDeletion(deletion, 'rejected'));
            return;
        }
        if (deletion.shouldDeleteLocalLetters) {
            await dispatch(deleteLocalLetters(deletion));
        }
        await dispatch(removeDeletedAccount(deletion.id));
        await dispatch(settleDeletion(deletion, 'deleted'));
    };
}

/** Finishes each stored deletion, and sets the store's deletionOutcome. Rejects while one stays unconfirmed. */
export function finishAccountDeletions() {
    return runExclusively('accountDeletions', async dispatch => {
        for (const deletion of await dispatch(listRecords(accountDeletionCollection))) {
            await dispatch(finishDeletion(deletion));
        }
    });
}

/** Checks `credential`, stores the intent to delete the signed-in account, and runs finishAccountDeletions. */
export function deleteAccount({ credential, shouldDeleteLocalLetters }) {
    return async (dispatch, getState, { auth, crypto, keyValueStore }) => {
        const userId = selectUser(getState())?.uid;
        // Anyone with the phone can create an account, so its password does not authorise deleting private letters.
        if (shouldDeleteLocalLetters) {
            await dispatch(unlockPrivate());
        }
        // The server deletes an account only after a recent sign-in.
        await auth.reauthenticateUser(credential);
        if (credential.authorizationCode) {
            // An outage at Apple must not prevent the deletion.
            await auth.revokeAppleAuthorization(credential).catch(error => logError('revokeAppleAuthorization', error));
        }

        const record = {
            id: userId,
            requestId: crypto.createUuid(),
            shouldDeleteLocalLetters,
            requestedAt: new Date().toISOString(),
        };
        // A full disk must not prevent it either. The intent then lasts only as long as the process.
        await writeRecords(keyValueStore, [{ recordType: ACCOUNT_DELETION_RECORD, record }]).catch(error =>
            logError('saveAccountDeletion', error),
        );
        dispatch(recordsSaved({ kind: ACCOUNT_DELETION_RECORD.kind, records: [record] }));
        await dispatch(finishAccountDeletions());
    };
}

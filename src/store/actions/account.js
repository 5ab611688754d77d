import { createAsyncThunk } from '@reduxjs/toolkit';

import { logError } from '~/global/logger';
import { selectUser, userChanged } from '~/store/reducers/account';

import { loadEntitlement, saveEntitlement, submitTransaction, syncEntitlement } from './entitlement';
import { deleteAllLetters, markAccountLettersRevoked } from './letterDeletion';
import { clearOpenedLetters } from './reader';

/** Keeps the user and their entitlement current while the app runs. Returns the function that stops it. */
export function startAccountSync() {
    return (dispatch, getState, { auth, billing, connectivity }) => {
        async function handleUser(user) {
            const previousUser = selectUser(getState());
            dispatch(userChanged(user));

            if (user && user.uid !== previousUser?.uid) {
                await dispatch(loadEntitlement(user.uid));
                await dispatch(syncEntitlement());
            }
        }

        const unsubscribeFunctions = [
            auth.subscribeToUser(handleUser),
            billing.subscribeToTransactions(
                transactionId => selectUser(getState()) && dispatch(submitTransaction(transactionId)),
            ),
            connectivity.subscribeToConnectivity(isOnline => isOnline && dispatch(syncEntitlement())),
        ];
        return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    };
}

/** Signs in with a password or a federated credential. After `abort()` on the returned promise no session starts. */
export const signIn = createAsyncThunk('account/signIn', (credential, { extra, signal }) =>
    extra.auth.signIn(credential, signal),
);

/** Creates an account from `{ email, password }` and signs in. It can be aborted like signIn. */
export const signUp = createAsyncThunk('account/signUp', (login, { extra, signal }) => extra.auth.signUp(login, signal));

/** Asks Firebase to send a password reset link to `email`. */
export const sendPasswordReset = createAsyncThunk('account/sendPasswordReset', (email, { extra }) =>
    extra.auth.sendPasswordReset(email),
);

/** Signs the current user in again with `credential`, because the server deletes an account only after a recent sign-in. */
export function authorizeAccountDeletion(credential) {
    return async (dispatch, getState, { auth }) => {
        await auth.reauthenticate(credential);
        if (credential.authorizationCode) {
            // An outage at Apple must not prevent the deletion.
            await auth.revokeAppleAuthorization(credential).catch(error => logError('revokeAppleAuthorization', error));
        }
    };
}

/** Deletes the account on the server, then its local data. The sign-out is last, so that a failed step can be retried. */
export function deleteAccount({ userId, shouldDeleteLocalLetters }) {
    return async (dispatch, getState, { accountFunctions, auth }) => {
        await accountFunctions.deleteAccount();
        if (shouldDeleteLocalLetters) {
            await dispatch(deleteAllLetters(userId));
            await dispatch(clearOpenedLetters());
        }
        await dispatch(markAccountLettersRevoked(userId));
        await dispatch(saveEntitlement({ userId, entitlement: null }));
        await auth.signOut();
    };
}

import { createAsyncThunk } from '@reduxjs/toolkit';

import { selectUser, userChanged } from '~/store/reducers/account';

import { loadEntitlement, submitTransaction, syncEntitlement } from './entitlement';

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

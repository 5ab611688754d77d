import { rejectOnAbort } from '~/errors/rejectOnAbort';
import { logError } from '~/global/logger';
import { selectUser, userChanged } from '~/store/reducers/account';

import { finishAccountDeletions } from './accountDeletion';
import { loadEntitlement } from './entitlement';
import { confirmPurchase, submitTransaction, syncEntitlement } from './purchases';

const RETRY_INTERVAL_MS = 60_000;

/**
 * Keeps the user and their entitlement current, and retries an unconfirmed purchase or account deletion at launch, on
 * reconnection and at an interval. Returns the function that stops it.
 */
export function startAccountSync() {
    return (dispatch, getState, { auth, billing, connectivity }) => {
        const runInBackground = thunk => dispatch(thunk).catch(error => logError('syncAccount', error));

        function syncWithServer() {
            runInBackground(finishAccountDeletions());
            runInBackground(syncEntitlement());
        }

        function retryUnconfirmedRequests() {
            runInBackground(finishAccountDeletions());
            runInBackground(confirmPurchase());
        }

        async function handleUser(user) {
            const previousUser = selectUser(getState());
            dispatch(userChanged(user));

            if (!user) {
                syncWithServer();
            } else if (user.uid !== previousUser?.uid) {
                await runInBackground(loadEntitlement(user.uid));
                syncWithServer();
            }
        }

        const timer = setInterval(retryUnconfirmedRequests, RETRY_INTERVAL_MS);
        const stopFunctions = [
            auth.subscribeToUser(handleUser),
            billing.subscribeToTransactions(
                transactionId => selectUser(getState()) && runInBackground(submitTransaction(transactionId)),
            ),
            connectivity.subscribeToConnectivity(isOnline => isOnline && syncWithServer()),
            () => clearInterval(timer),
        ];
        return () => stopFunctions.forEach(stop => stop());
    };
}

/** Signs in with a password or a federated credential. Once `signal` is aborted, no session starts. */
export function signIn(credential, signal) {
    return (dispatch, getState, { auth }) => rejectOnAbort(auth.signIn(credential, signal), signal);
}

/** Creates an account from `{ email, password }` and signs in. Once `signal` is aborted, no session starts. */
export function signUp(login, signal) {
    return (dispatch, getState, { auth }) => rejectOnAbort(auth.signUp(login, signal), signal);
}

/** Asks Firebase to send a password reset link to `email`. */
export function sendPasswordReset(email, signal) {
    return (dispatch, getState, { auth }) => rejectOnAbort(auth.sendPasswordReset(email), signal);
}

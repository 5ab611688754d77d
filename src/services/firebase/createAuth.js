import {
    createUserWithEmailAndPassword,
    EmailAuthProvider,
    OAuthProvider,
    onAuthStateChanged,
    reauthenticateWithCredential,
    sendPasswordResetEmail,
    signInWithCredential,
    signOut,
    updateCurrentUser,
} from 'firebase/auth';

import { AppError } from '~/errors/AppError';

import { revokeAppleAuthorization } from './revokeAppleAuthorization';
import { runAccountRequest } from './runAccountRequest';

function convertUser(firebaseUser) {
    if (!firebaseUser) {
        return null;
    }
    const { uid, email, providerData } = firebaseUser;
    return { uid, email, providerIds: providerData.map(provider => provider.providerId) };
}

function createFirebaseCredential({ providerId, email, password, idToken, rawNonce }) {
    return providerId === 'password'
        ? EmailAuthProvider.credential(email, password)
        : new OAuthProvider(providerId).credential({ idToken, rawNonce });
}

// The result of a password reset must not reveal whether the address has an account.
function ignoreUnknownUser(error) {
    if (error.code !== 'auth/user-not-found') {
        throw error;
    }
}

/**
 * Returns the Firebase Auth operations. A credential is `{ providerId: 'password', email, password }` or
 * `{ providerId, idToken, rawNonce }` from a federated provider.
 */
export function createAuth({ auth, stagingAuth, onUserChanged }) {
    onAuthStateChanged(auth, firebaseUser => onUserChanged(convertUser(firebaseUser)));

    async function setSessionUser(firebaseUser) {
        await updateCurrentUser(auth, firebaseUser);
        await onUserChanged(convertUser(firebaseUser));
    }

    // The SDK cannot abort a request. An attempt runs on stagingAuth, so a reply that arrives after a cancel or a
    // timeout starts no session.
    function startSession(requestUserCredential, abortSignal) {
        return runAccountRequest(async timeoutSignal => {
            const getIsAborted = () => abortSignal?.aborted || timeoutSignal.aborted;
            const { user } = await requestUserCredential();
            await signOut(stagingAuth);
            if (getIsAborted()) {
                throw new AppError('cancelled', 'the sign-in was aborted before its reply arrived');
            }

            await setSessionUser(user);
            if (getIsAborted()) {
                await setSessionUser(null);
                throw new AppError('cancelled', 'the sign-in was aborted while its session was stored');
            }
            return convertUser(user);
        });
    }

    async function reauthenticateUser(credential) {
        await auth.authStateReady();
        if (!auth.currentUser) {
            throw new AppError('session-expired', 'auth.currentUser is null');
        }
        try {
            await reauthenticateWithCredential(auth.currentUser, createFirebaseCredential(credential));
        } catch (error) {
            // An account deleted elsewhere fails like a wrong credential. A reload distinguishes them, and signs it out.
            await auth.currentUser?.reload();
            throw error;
        }
    }

    return {
        signIn: (credential, abortSignal) =>
            startSession(() => signInWithCredential(stagingAuth, createFirebaseCredential(credential)), abortSignal),
        signUp: ({ email, password }, abortSignal) =>
            startSession(() => createUserWithEmailAndPassword(stagingAuth, email, password), abortSignal),
        signOut: () => setSessionUser(null),
        sendPasswordReset: email =>
            runAccountRequest(() => sendPasswordResetEmail(stagingAuth, email).catch(ignoreUnknownUser)),
        reauthenticateUser: credential => runAccountRequest(() => reauthenticateUser(credential)),
        revokeAppleAuthorization: credential => runAccountRequest(() => revokeAppleAuthorization(auth, credential)),
    };
}

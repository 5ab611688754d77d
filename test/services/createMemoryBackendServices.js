import { randomUUID } from 'node:crypto';

import { AppError } from '~/errors/AppError';

import { createFakeBilling } from '../../dev/billing/createFakeBilling';
import { TEST_LOGIN } from '../../dev/localConfig';
import { createEmitter } from './createEmitter';
import { createMemoryLetterRequests } from './createMemoryLetterRequests';
import { createMemoryServer } from './createMemoryServer';

export const TEST_ACCOUNT = { uid: 'test-user', ...TEST_LOGIN };

const READER_URL = 'https://letters.example.com';

function createSession(initialUser) {
    const changes = createEmitter();
    let currentUser = initialUser;

    return {
        getUser: () => currentUser,
        setUser(user) {
            currentUser = user;
            changes.emit(user);
            return user;
        },
        subscribeToUser(listener) {
            listener(currentUser);
            return changes.subscribe(listener);
        },
    };
}

function createAuthRequests(server, session) {
    function authenticateUser({ email, password }) {
        const account = server.accounts.get(email);
        if (!account || account.password !== password) {
            throw new AppError('wrong-credentials', 'email or password does not match');
        }
        return account.user;
    }

    return {
        signIn: credential => session.setUser(authenticateUser(credential)),
        signUp({ email, password }) {
            if (server.accounts.has(email)) {
                throw new AppError('email-in-use', 'email has an account');
            }
            return session.setUser(server.addAccount({ uid: randomUUID(), email, password }));
        },
        sendPasswordReset: () => {},
        reauthenticateUser: authenticateUser,
    };
}

function createAccountRequests(server, session) {
    const getEntitlement = userId => server.entitlements.get(userId) ?? null;

    return {
        getEntitlement,
        verifyPurchase(transactionId) {
            const { uid } = session.getUser();
            if (server.deletionRequestIds.has(uid)) {
                throw new AppError('account-deleted', 'the signed-in account is deleted');
            }
            const isRefunded = server.refundedUserIds.has(uid);
            if (transactionId || getEntitlement(uid)) {
                server.setEntitlement(uid, !isRefunded);
            }
            return { entitlement: getEntitlement(uid), isRefunded, appAccountToken: randomUUID() };
        },
        deleteAccount({ userId, requestId }) {
            if (server.deletionRequestIds.get(userId) !== requestId && session.getUser()?.uid !== userId) {
                throw new AppError(session.getUser() ? 'wrong-account' : 'session-expired', 'userId is not signed in');
            }
            server.deletionRequestIds.set(userId, requestId);
            server.letters.forEach((letter, id) => letter.ownerId === userId && server.letters.delete(id));
            server.entitlements.delete(userId);
            server.accounts.forEach(({ user }, email) => user.uid === userId && server.accounts.delete(email));
        },
    };
}

function createRemoteMethods(server, requests) {
    const entries = Object.entries(requests).map(([name, request]) => [
        name,
        async (...args) => {
            server.assertAvailable();
            return request(...args);
        },
    ]);
    return Object.fromEntries(entries);
}

/** Creates the backend services in memory. `isSignedIn` and `isPro` apply to TEST_ACCOUNT; `server` exists only in tests. */
export function createMemoryBackendServices({ isPro = false, isSignedIn = isPro, server = createMemoryServer() } = {}) {
    const testUser = server.addAccount(TEST_ACCOUNT);
    const session = createSession(isSignedIn ? testUser : null);
    if (isPro) {
        server.setEntitlement(testUser.uid, true);
    }

    return {
        auth: {
            ...createRemoteMethods(server, createAuthRequests(server, session)),
            signOut: async () => session.setUser(null),
            subscribeToUser: session.subscribeToUser,
        },
        accountFunctions: createRemoteMethods(server, createAccountRequests(server, session)),
        sharedLetters: {
            ...createRemoteMethods(server, createMemoryLetterRequests(server, session)),
            readerUrl: READER_URL,
        },
        billing: createFakeBilling(),
        federatedSignIn: { providerIds: [] },
        server,
    };
}

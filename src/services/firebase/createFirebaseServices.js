import { AppError } from '~/errors/AppError';

import { createUserCache } from './createUserCache';

const AUTH_METHODS = ['signIn', 'signUp', 'signOut', 'sendPasswordReset', 'reauthenticate', 'revokeAppleAuthorization'];
const ACCOUNT_FUNCTION_METHODS = ['getEntitlement', 'verifyPurchase', 'deleteAccount'];
const SHARED_LETTER_METHODS = [
    'createSharedLetter',
    'getSharedLetter',
    'revokeSharedLetter',
    'deleteSharedLetter',
    'recordLetterOpen',
];

function createProjectClients({ settings, keyValueStore }) {
    const { createAuthPersistence, createFirebaseClients } = require('./createFirebaseClients');

    const { firebaseOptions } = settings;
    return createFirebaseClients({
        firebaseOptions,
        appName: 'deckle',
        authPersistence: createAuthPersistence(keyValueStore),
    });
}

function createSdkServices({ auth, stagingAuth, firestore, functions }, { readerUrl, onUserChanged }) {
    const { createAccountFunctions } = require('./createAccountFunctions');
    const { createAuth } = require('./createAuth');
    const { createSharedLetters } = require('./createSharedLetters');

    return {
        auth: createAuth({ auth, stagingAuth, onUserChanged }),
        accountFunctions: createAccountFunctions({ firestore, functions }),
        sharedLetters: createSharedLetters({ firestore, readerUrl }),
    };
}

/**
 * Returns `{ auth, accountFunctions, sharedLetters }`. The SDK is required by the first call that needs the server,
 * so launch evaluates none of it. With null `settings` those calls reject with the code 'not-configured'.
 */
export function createFirebaseServices({ settings, keyValueStore, createClients = createProjectClients }) {
    const userCache = createUserCache(keyValueStore);
    let sdkServices;

    function getSdkServices() {
        if (!settings) {
            throw new AppError('not-configured', 'an EXPO_PUBLIC_FIREBASE_* variable or EXPO_PUBLIC_READER_URL is not set');
        }
        sdkServices ??= createSdkServices(createClients({ settings, keyValueStore }), {
            readerUrl: settings.readerUrl,
            onUserChanged: userCache.setUser,
        });
        return sdkServices;
    }

    function createLazyMethods(serviceName, methodNames) {
        return Object.fromEntries(
            methodNames.map(name => [name, async (...args) => getSdkServices()[serviceName][name](...args)]),
        );
    }

    return {
        auth: { ...createLazyMethods('auth', AUTH_METHODS), subscribeToUser: userCache.addListener },
        accountFunctions: createLazyMethods('accountFunctions', ACCOUNT_FUNCTION_METHODS),
        sharedLetters: {
            ...createLazyMethods('sharedLetters', SHARED_LETTER_METHODS),
            readerUrl: settings?.readerUrl ?? null,
        },
    };
}

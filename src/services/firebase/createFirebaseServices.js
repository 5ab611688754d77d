import { AppError } from '~/errors/AppError';

import { createSessionStore } from './createSessionStore';

const AUTH_METHODS = ['signIn', 'signUp', 'sendPasswordReset', 'reauthenticateUser', 'revokeAppleAuthorization'];
const ACCOUNT_FUNCTION_METHODS = ['getEntitlement', 'verifyPurchase', 'deleteAccount'];
const SHARED_LETTER_METHODS = [
    'createSharedLetter',
    'getSharedLetter',
    'getReaderData',
    'listSharedLetters',
    'revokeSharedLetter',
    'deleteSharedLetter',
    'recordLetterOpen',
];

function createProjectClients({ firebaseOptions, authStorage }) {
    const { createFirebaseClients } = require('./createFirebaseClients');

    return createFirebaseClients({ firebaseOptions, appName: 'deckle', authStorage });
}

function createSdkServices({ auth, stagingAuth, firestore, functions }, { readerUrl, onUserChanged }) {
    const { createAccountFunctions } = require('./createAccountFunctions');
    const { createAuth } = require('./createAuth');
    const { createSharedLetters } = require('./createSharedLetters');

    return {
        auth: createAuth({ auth, stagingAuth, onUserChanged }),
        accountFunctions: createAccountFunctions({ firestore, functions }),
        sharedLetters: createSharedLetters({ firestore, functions, readerUrl }),
    };
}

/**
 * Returns `{ auth, accountFunctions, sharedLetters }`. The SDK is required by the first call that needs the server,
 * so launch evaluates none of it. With null `settings` those calls reject with the code 'not-configured'.
 */
export function createFirebaseServices({ settings, keyValueStore, secureStore, createClients = createProjectClients }) {
    const sessionStore = createSessionStore({ keyValueStore, secureStore, apiKey: settings?.firebaseOptions.apiKey });
    let sdkServices;

    async function getSdkServices() {
        if (!settings) {
            throw new AppError('not-configured', 'an EXPO_PUBLIC_FIREBASE_* variable or EXPO_PUBLIC_READER_URL is not set');
        }
        // Auth discards a session that it cannot read, so it does not start while the phone is locked.
        await sessionStore.loadSession();

        const { firebaseOptions, readerUrl } = settings;
        sdkServices ??= createSdkServices(createClients({ firebaseOptions, authStorage: sessionStore.authStorage }), {
            readerUrl,
            onUserChanged: sessionStore.setUser,
        });
        return sdkServices;
    }

    function createLazyMethods(serviceName, methodNames) {
        return Object.fromEntries(
            methodNames.map(name => [name, async (...args) => (await getSdkServices())[serviceName][name](...args)]),
        );
    }

    return {
        auth: {
            ...createLazyMethods('auth', AUTH_METHODS),
            signOut: () => (sdkServices ? sdkServices.auth.signOut() : sessionStore.setUser(null)),
            subscribeToUser: sessionStore.subscribeToUser,
        },
        accountFunctions: createLazyMethods('accountFunctions', ACCOUNT_FUNCTION_METHODS),
        sharedLetters: {
            ...createLazyMethods('sharedLetters', SHARED_LETTER_METHODS),
            readerUrl: settings?.readerUrl ?? null,
        },
    };
}

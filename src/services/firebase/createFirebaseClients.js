import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { logError } from '~/global/logger';

/** Returns a Firebase Auth persistence that stores the session in `keyValueStore`. */
export function createAuthPersistence(keyValueStore) {
    return getReactNativePersistence({
        getItem: key => keyValueStore.getItem(key),
        // Auth signs the user out when a write fails at startup, as it does on a full disk.
        setItem: (key, value) => keyValueStore.setItems([[key, value]]).catch(error => logError('storeAuthSession', error)),
        removeItem: key => keyValueStore.removeItems([key]),
    });
}

/** Initialises the SDK. `stagingAuth` is a second Auth instance, without persistence, on which sign-in attempts run. */
export function createFirebaseClients({ firebaseOptions, appName, authPersistence }) {
    // Firestore otherwise prints the body of each failed request, which holds a letter's id and ciphertext.
    setLogLevel('silent');
    const app = initializeApp(firebaseOptions, appName);
    const stagingApp = initializeApp(firebaseOptions, `${appName}-staging`);

    return {
        auth: initializeAuth(app, { persistence: authPersistence }),
        stagingAuth: initializeAuth(stagingApp, { persistence: inMemoryPersistence }),
        firestore: getFirestore(app),
        functions: getFunctions(app),
    };
}

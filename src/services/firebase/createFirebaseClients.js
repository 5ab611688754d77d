import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

/** Returns a Firebase Auth persistence that stores the session in `keyValueStore`. */
export function createAuthPersistence(keyValueStore) {
    return getReactNativePersistence({
        getItem: key => keyValueStore.getItem(key),
        setItem: (key, value) => keyValueStore.setItems([[key, value]]),
        removeItem: key => keyValueStore.removeItems([key]),
    });
}

/** Initialises the SDK. `stagingAuth` is a second Auth instance, without persistence, on which sign-in attempts run. */
export function createFirebaseClients({ firebaseOptions, appName, authPersistence }) {
    const app = initializeApp(firebaseOptions, appName);
    const stagingApp = initializeApp(firebaseOptions, `${appName}-staging`);

    return {
        auth: initializeAuth(app, { persistence: authPersistence }),
        stagingAuth: initializeAuth(stagingApp, { persistence: inMemoryPersistence }),
        firestore: getFirestore(app),
        functions: getFunctions(app),
    };
}

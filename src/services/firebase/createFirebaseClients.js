import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

/** Initialises the SDK. `stagingAuth` is a second Auth instance, without persistence, on which sign-in attempts run. */
export function createFirebaseClients({
    firebaseOptions,
    appName,
    authStorage,
    createPersistence = getReactNativePersistence,
}) {
    // Firestore otherwise prints the body of each failed request, which holds a letter's id and ciphertext.
    setLogLevel('silent');
    const app = initializeApp(firebaseOptions, appName);
    const stagingApp = initializeApp(firebaseOptions, `${appName}-staging`);

    return {
        auth: initializeAuth(app, { persistence: createPersistence(authStorage) }),
        stagingAuth: initializeAuth(stagingApp, { persistence: inMemoryPersistence }),
        firestore: getFirestore(app),
        functions: getFunctions(app),
    };
}

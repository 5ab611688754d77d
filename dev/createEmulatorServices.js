import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createAuthPersistence, createFirebaseClients } from '~/services/firebase/createFirebaseClients';
import { createFirebaseServices } from '~/services/firebase/createFirebaseServices';

import { createFakeBilling } from './billing/createFakeBilling';
import { createFakeFederatedSignIn } from './createFakeFederatedSignIn';
import { getReaderUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from './localConfig';

const FIREBASE_OPTIONS = { apiKey: 'demo', projectId: PROJECT_ID, appId: 'demo' };

let instanceCount = 0;

// Auth puts the app's name in its storage key. Without the name, a later instance on the same store finds the session.
function createSharedSessionStore(keyValueStore, appName) {
    const removeAppName = key => key.replace(appName, '');

    return {
        getItem: key => keyValueStore.getItem(removeAppName(key)),
        setItems: entries => keyValueStore.setItems(entries.map(([key, value]) => [removeAppName(key), value])),
        removeItems: keys => keyValueStore.removeItems(keys.map(removeAppName)),
    };
}

/**
 * Returns the backend services on the Firebase emulators, with fake billing and fake identity providers. Each call is
 * an independent device. The session is stored in `keyValueStore` unless `authPersistence` is given, as a browser must.
 * `ports` overrides single emulator ports, for a proxy.
 */
export function createEmulatorServices({ keyValueStore, authPersistence, host = LOOPBACK_HOST, ports }) {
    const appName = `device-${++instanceCount}`;
    const emulatorPorts = { ...PORTS, ...ports };

    function createClients() {
        const clients = createFirebaseClients({
            firebaseOptions: FIREBASE_OPTIONS,
            appName,
            authPersistence: authPersistence ?? createAuthPersistence(createSharedSessionStore(keyValueStore, appName)),
        });
        for (const auth of [clients.auth, clients.stagingAuth]) {
            connectAuthEmulator(auth, `http://${host}:${emulatorPorts.auth}`, { disableWarnings: true });
        }
        connectFirestoreEmulator(clients.firestore, host, emulatorPorts.firestore);
        connectFunctionsEmulator(clients.functions, host, emulatorPorts.functions);
        return clients;
    }

    const settings = { firebaseOptions: FIREBASE_OPTIONS, readerUrl: getReaderUrl(host) };
    return {
        ...createFirebaseServices({ settings, keyValueStore, createClients }),
        billing: createFakeBilling(),
        federatedSignIn: createFakeFederatedSignIn(),
    };
}

import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClients } from '~/services/firebase/createFirebaseClients';
import { createFirebaseServices } from '~/services/firebase/createFirebaseServices';

import { createFakeBilling } from './billing/createFakeBilling';
import { createFakeFederatedSignIn } from './createFakeFederatedSignIn';
import { getReaderUrl, LOOPBACK_HOST, PORTS, PROJECT_ID, TEST_PUBLISHER } from './localConfig';

const FIREBASE_OPTIONS = { apiKey: 'demo', projectId: PROJECT_ID, appId: 'demo' };

let instanceCount = 0;

/**
 * Returns the backend services on the Firebase emulators, with fake billing and fake identity providers. Each call is
 * an independent device. A browser passes `createPersistence`, because its build of Auth lacks React Native's.
 * `ports` overrides single emulator ports, for a proxy.
 */
export function createEmulatorServices({ keyValueStore, secureStore, createPersistence, host = LOOPBACK_HOST, ports }) {
    const appName = `device-${++instanceCount}`;
    const emulatorPorts = { ...PORTS, ...ports };

    function createClients({ firebaseOptions, authStorage }) {
        const clients = createFirebaseClients({ firebaseOptions, appName, authStorage, createPersistence });
        for (const auth of [clients.auth, clients.stagingAuth]) {
            connectAuthEmulator(auth, `http://${host}:${emulatorPorts.auth}`, { disableWarnings: true });
        }
        connectFirestoreEmulator(clients.firestore, host, emulatorPorts.firestore);
        connectFunctionsEmulator(clients.functions, host, emulatorPorts.functions);
        return clients;
    }

    const settings = { firebaseOptions: FIREBASE_OPTIONS, readerUrl: getReaderUrl(host) };
    return {
        ...createFirebaseServices({ settings, keyValueStore, secureStore, createClients }),
        billing: createFakeBilling(),
        federatedSignIn: createFakeFederatedSignIn(),
        publisher: TEST_PUBLISHER,
    };
}

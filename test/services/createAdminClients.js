import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { LOOPBACK_HOST, PORTS } from '../../dev/localConfig';

/** Connects the Admin SDK to the emulators, by default in a new, empty project. */
export function createAdminClients(projectId = `demo-${randomUUID()}`) {
    // The Admin SDK otherwise probes the cloud metadata server for credentials.
    process.env.METADATA_SERVER_DETECTION = 'none';
    process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
    process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
    const app = initializeApp({ projectId }, randomUUID());
    const firestore = getFirestore(app);

    return {
        auth: getAuth(app),
        firestore,
        async closeClients() {
            await firestore.terminate();
            await deleteApp(app);
        },
    };
}

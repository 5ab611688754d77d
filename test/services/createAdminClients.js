// CommonJS, because Jest and the benchmark's plain Node process both import this file.
const { randomUUID } = require('node:crypto');
const { deleteApp, initializeApp } = require('firebase-admin/app');
const { getAuth } = require('firebase-admin/auth');
const { getFirestore } = require('firebase-admin/firestore');

const { LOOPBACK_HOST, PORTS } = require('../../dev/localConfig');

/** Connects the Admin SDK to the emulators, by default in a new, empty project. */
function createAdminClients(projectId = `demo-${randomUUID()}`) {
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

module.exports = { createAdminClients };

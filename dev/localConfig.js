// CommonJS, because Metro, Jest and plain Node scripts all import this file.
const { emulators } = require('../firebase.dev.json');

const PROJECT_ID = 'demo-deckle';
const LOOPBACK_HOST = '127.0.0.1';
const PORTS = {
    auth: emulators.auth.port,
    firestore: emulators.firestore.port,
    functions: emulators.functions.port,
    hub: emulators.hub.port,
    metro: 8081,
    preview: 8082,
};
// The emulators that the app itself calls.
const EMULATOR_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions];
const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
const TEST_LOGIN = { email: 'writer@example.com', password: 'deckle-dev' };
const TEST_PUBLISHER = { name: 'Example Publisher', email: 'privacy@example.com' };

/** Returns the base URL of the emulated serveReader function on `host`. */
function getReaderUrl(host = LOOPBACK_HOST) {
    return `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1/serveReader`;
}

module.exports = { PROJECT_ID, LOOPBACK_HOST, PORTS, EMULATOR_PORTS, PREVIEW_URL, TEST_LOGIN, TEST_PUBLISHER, getReaderUrl };

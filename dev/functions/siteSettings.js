const { LOOPBACK_HOST, PORTS, PROJECT_ID, TEST_PUBLISHER } = require('../localConfig');

/** The settings of the privacy policy and the account deletion page on the emulators. */
const LOCAL_SITE_SETTINGS = {
    publisher: TEST_PUBLISHER,
    authUrl: `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com`,
    apiKey: 'demo',
    deleteAccountUrl: `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1/deleteAccount`,
};

module.exports = { LOCAL_SITE_SETTINGS };

// Set before the Admin SDK loads, which otherwise probes the cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

const { createFunctions } = require('../../functions/createFunctions');
const { parseFakeTransactionId } = require('../billing/fakeTransactionId');
const { LOCAL_SITE_SETTINGS } = require('./siteSettings');

module.exports = createFunctions({
    purchaseSecrets: [],
    purchaseVerifier: { findTransaction: async transactionId => parseFakeTransactionId(transactionId) },
    getAppLinkSettings: () => ({
        appleAppId: 'DEVELOPMENT.app.deckle',
        androidPackageName: 'app.deckle',
        androidCertificateFingerprints: [],
    }),
    getSiteSettings: () => LOCAL_SITE_SETTINGS,
});

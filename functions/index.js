const { defineSecret, defineString, projectID } = require('firebase-functions/params');

const { createFunctions } = require('./createFunctions');
const { createAppStoreVerifier } = require('./purchases/createAppStoreVerifier');

const APP_STORE_PRODUCTION_URL = 'https://api.storekit.itunes.apple.com';
const APP_STORE_SANDBOX_URL = 'https://api.storekit-sandbox.itunes.apple.com';
const AUTH_URL = 'https://identitytoolkit.googleapis.com';

const applicationId = defineString('APPLICATION_ID', {
    description: 'The iOS bundle identifier and Android package name',
    default: 'app.deckle',
});
const appleTeamId = defineString('APPLE_TEAM_ID', { description: 'The team ID of the Apple Developer account' });
const androidCertificateFingerprints = defineString('ANDROID_CERTIFICATE_FINGERPRINTS', {
    description: 'SHA-256 fingerprints of the Android signing certificates, separated by commas',
});
const appStoreIssuerId = defineString('APP_STORE_ISSUER_ID', { description: 'The issuer ID of the In-App Purchase key' });
const appStoreKeyId = defineString('APP_STORE_KEY_ID', { description: 'The key ID of the In-App Purchase key' });
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');
const publisherName = defineString('PUBLISHER_NAME', { description: 'The publisher that the privacy policy names' });
const publisherEmail = defineString('PUBLISHER_EMAIL', {
    description: 'The email address for privacy and deletion requests',
});
const webApiKey = defineString('WEB_API_KEY', { description: "The apiKey of the Firebase project's web app" });

// Parameters have no value while the Firebase CLI loads this file, so they are read at request time.
module.exports = createFunctions({
    purchaseSecrets: [appStorePrivateKey],
    purchaseVerifier: createAppStoreVerifier({
        productionUrl: APP_STORE_PRODUCTION_URL,
        sandboxUrl: APP_STORE_SANDBOX_URL,
        getCredentials: () => ({
            bundleId: applicationId.value(),
            issuerId: appStoreIssuerId.value(),
            keyId: appStoreKeyId.value(),
            privateKeyPem: appStorePrivateKey.value(),
        }),
    }),
    getAppLinkSettings: () => ({
        appleAppId: `${appleTeamId.value()}.${applicationId.value()}`,
        androidPackageName: applicationId.value(),
        androidCertificateFingerprints: androidCertificateFingerprints
            .value()
            .split(/[\s,]+/)
            .filter(Boolean),
    }),
    getSiteSettings: () => ({
        publisher: { name: publisherName.value(), email: publisherEmail.value() },
        authUrl: AUTH_URL,
        apiKey: webApiKey.value(),
        deleteAccountUrl: `https://us-central1-${projectID.value()}.cloudfunctions.net/deleteAccount`,
    }),
});

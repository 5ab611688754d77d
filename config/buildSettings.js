const RELEASE_PROFILES = ['preview', 'production'];
const REQUIRED_RELEASE_VARIABLES = [
    'EXPO_PUBLIC_FIREBASE_API_KEY',
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    'EXPO_PUBLIC_FIREBASE_APP_ID',
    'EXPO_PUBLIC_READER_URL',
    'EXPO_PUBLIC_PUBLISHER_NAME',
    'EXPO_PUBLIC_PUBLISHER_EMAIL',
];

/** Throws when `environment` is that of a release profile of eas.json and lacks a required setting. */
function assertReleaseSettings(environment) {
    const missingNames = REQUIRED_RELEASE_VARIABLES.filter(name => !environment[name]?.trim());
    if (RELEASE_PROFILES.includes(environment.EAS_BUILD_PROFILE) && missingNames.length > 0) {
        throw new Error(`The ${environment.EAS_BUILD_PROFILE} profile needs ${missingNames.join(', ')}. See .env.example.`);
    }
}

/** Returns the `{ host, pathPrefix }` of letter links, or null when `readerUrl` is not set. */
function getLetterLinkLocation(readerUrl) {
    if (!readerUrl) {
        return null;
    }
    // Neither system verifies an http link, and a browser gives an http page no WebCrypto.
    if (!URL.canParse(readerUrl) || new URL(readerUrl).protocol !== 'https:') {
        throw new Error(`EXPO_PUBLIC_READER_URL must be an https URL, but is "${readerUrl}"`);
    }
    const { hostname, pathname } = new URL(readerUrl);
    return { host: hostname, pathPrefix: `${pathname.replace(/\/+$/, '')}/l/` };
}

module.exports = { assertReleaseSettings, getLetterLinkLocation };

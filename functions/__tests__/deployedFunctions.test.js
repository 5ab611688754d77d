// Set before the Admin SDK loads, which otherwise probes the cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
// The Firebase CLI sets this when it loads the functions.
process.env.GCLOUD_PROJECT = 'demo-deckle';

const deployedFunctions = require('..');

// __endpoint is the manifest entry that the Firebase CLI deploys.
const ENDPOINTS = Object.entries(deployedFunctions).map(([name, { __endpoint }]) => ({ name, ...__endpoint }));

test('the production entry loads without parameter values and exports every function', () => {
    expect(Object.keys(deployedFunctions)).toEqual([
        'serveReader',
        'listSharedLetters',
        'countLetterUsage',
        'verifyPurchase',
        'deleteAccount',
        'finishAccountDeletion',
    ]);
});

test.each(ENDPOINTS)('$name has an instance limit', ({ maxInstances }) => {
    expect(maxInstances).toBeGreaterThan(0);
});

test('countLetterUsage is a 1st gen function, whose events can exceed 512 KB', () => {
    expect(deployedFunctions.countLetterUsage.__endpoint.platform).toBe('gcfv1');
});

test.each(['countLetterUsage', 'finishAccountDeletion'])('%s is retried', name => {
    expect(deployedFunctions[name].__endpoint.eventTrigger.retry).toBe(true);
});

test('only verifyPurchase can read a secret', () => {
    const endpointsWithSecrets = ENDPOINTS.filter(endpoint => Array.isArray(endpoint.secretEnvironmentVariables));

    expect(endpointsWithSecrets).toMatchObject([
        { name: 'verifyPurchase', secretEnvironmentVariables: [{ key: 'APP_STORE_PRIVATE_KEY' }] },
    ]);
});

// Set before the Admin SDK loads, which otherwise probes the cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

const deployedFunctions = require('..');

// __endpoint is the manifest entry that the Firebase CLI deploys.
const ENDPOINTS = Object.entries(deployedFunctions).map(([name, { __endpoint }]) => ({ name, ...__endpoint }));

test('the production entry loads without parameter values and exports three functions', () => {
    expect(Object.keys(deployedFunctions)).toEqual(['serveReader', 'verifyPurchase', 'deleteAccount']);
});

test.each(ENDPOINTS)('$name has an instance limit', ({ maxInstances }) => {
    expect(maxInstances).toBeGreaterThan(0);
});

test('only verifyPurchase can read a secret', () => {
    const endpointsWithSecrets = ENDPOINTS.filter(endpoint => Array.isArray(endpoint.secretEnvironmentVariables));

    expect(endpointsWithSecrets).toMatchObject([
        { name: 'verifyPurchase', secretEnvironmentVariables: [{ key: 'APP_STORE_PRIVATE_KEY' }] },
    ]);
});

import { createMemorySecureStore } from '../../../test/services/createMemorySecureStore';
import { createNodeCrypto } from '../../../test/services/createNodeCrypto';
import { loadDeviceKey } from '../deviceKey';

function createServices() {
    return { secureStore: createMemorySecureStore(), crypto: createNodeCrypto() };
}

// After a restart, a new service object reads the same secrets.
function loadAfterRestart(services) {
    return loadDeviceKey({ ...services, secureStore: { ...services.secureStore } });
}

test('an empty secure store gets a 256-bit key that persists across a restart', async () => {
    const services = createServices();

    const deviceKey = await loadDeviceKey(services);

    expect(deviceKey.secret).toHaveLength(32);
    expect(await loadAfterRestart(services)).toEqual(deviceKey);
});

test('concurrent first loads share one key', async () => {
    const services = createServices();

    const [firstKey, secondKey] = await Promise.all([loadDeviceKey(services), loadDeviceKey(services)]);

    expect(firstKey).toEqual(secondKey);
});

test('two devices get different keys', async () => {
    const [firstKey, secondKey] = await Promise.all([loadDeviceKey(createServices()), loadDeviceKey(createServices())]);

    expect(firstKey.secret).not.toEqual(secondKey.secret);
});

test('a secure store that throws keeps its key', async () => {
    const services = createServices();
    const expectedKey = await loadAfterRestart(services);

    services.secureStore.setLocked(true);
    await expect(loadDeviceKey(services)).rejects.toMatchObject({ code: 'secure-store-unavailable' });
    services.secureStore.setLocked(false);

    expect(await loadDeviceKey(services)).toEqual(expectedKey);
});

test('a corrupt key is replaced', async () => {
    const services = createServices();
    await services.secureStore.setSecret('deviceKey', 'truncated:AAAA');

    expect((await loadDeviceKey(services)).secret).toHaveLength(32);
});

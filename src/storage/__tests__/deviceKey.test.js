import { createMemorySecureStore } from '../../../test/services/createMemorySecureStore';
import { createNodeCrypto } from '../../../test/services/createNodeCrypto';
import { loadDeviceKey } from '../deviceKey';

function createServices() {
    return { secureStore: createMemorySecureStore(), crypto: createNodeCrypto() };
}

test('an empty secure store gets a 256-bit key that later loads return', async () => {
    const services = createServices();

    const deviceKey = await loadDeviceKey(services);

    expect(deviceKey.secret).toHaveLength(32);
    expect(await loadDeviceKey(services)).toEqual(deviceKey);
});

test('two devices get different keys', async () => {
    const [firstKey, secondKey] = await Promise.all([loadDeviceKey(createServices()), loadDeviceKey(createServices())]);

    expect(firstKey.secret).not.toEqual(secondKey.secret);
});

test('a secure store that throws keeps its key', async () => {
    const services = createServices();
    const expectedKey = await loadDeviceKey(services);

    services.secureStore.setLocked(true);
    await expect(loadDeviceKey(services)).rejects.toMatchObject({ code: 'secure-store-unavailable' });
    services.secureStore.setLocked(false);

    expect(await loadDeviceKey(services)).toEqual(expectedKey);
});

test('a damaged key is replaced', async () => {
    const services = createServices();
    await services.secureStore.setSecret('deviceKey', 'truncated:AAAA');

    expect((await loadDeviceKey(services)).secret).toHaveLength(32);
});

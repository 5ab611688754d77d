const SECRET_NAME = 'deviceKey';
const SECRET_SIZE_BYTES = 32;
// The stored text is `<id>:<secret in base64>`.
const STORED_KEY_PATTERN = /^([\w-]+):([A-Za-z0-9+/]{43}=)$/;

// Every preview frame signs its ticket, and two first calls must not each create a key.
const keyPromisesByStore = new WeakMap();

async function readOrCreateKey({ secureStore, crypto }) {
    const match = STORED_KEY_PATTERN.exec((await secureStore.getSecret(SECRET_NAME)) ?? '');
    if (match) {
        return { id: match[1], secret: crypto.decodeBase64(match[2]) };
    }
    const deviceKey = { id: crypto.createUuid(), secret: crypto.getRandomBytes(SECRET_SIZE_BYTES) };
    await secureStore.setSecret(SECRET_NAME, `${deviceKey.id}:${crypto.encodeBase64(deviceKey.secret)}`);
    return deviceKey;
}

/**
 * Returns the `{ id, secret }` that signs tickets. A missing or damaged key is replaced, which is safe because stubs are
 * verified by their stored signature. Rejects with 'secure-store-unavailable' when the store cannot be used.
 */
export async function loadDeviceKey(services) {
    const { secureStore } = services;
    const keyPromise = keyPromisesByStore.get(secureStore) ?? readOrCreateKey(services);
    keyPromisesByStore.set(secureStore, keyPromise);
    try {
        return await keyPromise;
    } catch (error) {
        keyPromisesByStore.delete(secureStore);
        throw error;
    }
}

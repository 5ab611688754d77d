import { AppError } from '~/errors/AppError';

const NAME_PATTERN = /^[\w.-]+$/;
const MAX_SECRET_SIZE_BYTES = 2048;

/** Creates an in-memory secure store with a keychain's limits. `secrets` is its Map, and `setLocked` makes every call fail. */
export function createMemorySecureStore() {
    const secrets = new Map();
    let isLocked = false;

    function assertAccessible(name) {
        if (isLocked || !NAME_PATTERN.test(name)) {
            throw new AppError('secure-store-unavailable', `secret ${name} is not accessible`);
        }
    }

    return {
        async getSecret(name) {
            assertAccessible(name);
            return secrets.get(name) ?? null;
        },
        async setSecret(name, value) {
            assertAccessible(name);
            if (Buffer.byteLength(value) > MAX_SECRET_SIZE_BYTES) {
                throw new AppError('secure-store-unavailable', `secret ${name} exceeds ${MAX_SECRET_SIZE_BYTES} bytes`);
            }
            secrets.set(name, value);
        },
        async deleteSecret(name) {
            assertAccessible(name);
            secrets.delete(name);
        },

        secrets,
        setLocked(value) {
            isLocked = value;
        },
    };
}

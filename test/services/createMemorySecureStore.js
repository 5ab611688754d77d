import { AppError } from '~/errors/AppError';

/** Creates an in-memory secure store. `secrets` is its Map, and `setLocked` makes every call fail. */
export function createMemorySecureStore() {
    const secrets = new Map();
    let isLocked = false;

    function assertUnlocked(name) {
        if (isLocked) {
            throw new AppError('secure-store-unavailable', `secret ${name} is not accessible`);
        }
    }

    return {
        async getSecret(name) {
            assertUnlocked(name);
            return secrets.get(name) ?? null;
        },
        async setSecret(name, value) {
            assertUnlocked(name);
            secrets.set(name, value);
        },

        secrets,
        setLocked(value) {
            isLocked = value;
        },
    };
}

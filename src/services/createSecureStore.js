import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import { AppError } from '~/errors/AppError';

// Android's keystore keys never leave the phone. This gives iOS's keychain the same behaviour.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

function throwUnavailable(error) {
    throw new AppError('secure-store-unavailable', `secure store call failed: ${error.message}`, { cause: error });
}

/** Creates the secret store. A failed read rejects and is never null, so that no caller replaces a secret that exists. */
export function createSecureStore() {
    return {
        getSecret: name => getItemAsync(name, OPTIONS).catch(throwUnavailable),
        setSecret: (name, value) => setItemAsync(name, value, OPTIONS).catch(throwUnavailable),
        deleteSecret: name => deleteItemAsync(name, OPTIONS).catch(throwUnavailable),
    };
}

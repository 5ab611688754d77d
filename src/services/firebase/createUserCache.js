import { logError } from '~/global/logger';

const USER_KEY = 'signedInUser';

/**
 * Stores who is signed in. Firebase Auth reports a restored session only after a network request has ended, and
 * this cache lets the app start without the SDK.
 */
export function createUserCache(keyValueStore) {
    const listeners = new Set();
    let currentUser;

    async function getUser() {
        const storedUser = await keyValueStore
            .getItem(USER_KEY)
            .then(JSON.parse)
            .catch(() => null);
        return currentUser === undefined ? storedUser : currentUser;
    }

    async function setUser(user) {
        currentUser = user;
        listeners.forEach(listener => listener(user));

        const write = user
            ? keyValueStore.setItems([[USER_KEY, JSON.stringify(user)]])
            : keyValueStore.removeItems([USER_KEY]);
        // The SDK's own session is authoritative, and it corrects a stale entry the next time it loads.
        await write.catch(error => logError('storeSignedInUser', error));
    }

    function addListener(listener) {
        listeners.add(listener);
        getUser().then(user => listeners.has(listener) && listener(user));
        return () => {
            listeners.delete(listener);
        };
    }

    return { setUser, addListener };
}

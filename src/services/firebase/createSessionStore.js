import { logError } from '~/global/logger';
import { parseJson } from '~/global/parseJson';

const USER_KEY = 'signedInUser';
// Auth's own key holds colons, which the secure store rejects.
const SECRET_NAME = 'authSession';
const AUTH_KEY_PREFIX = 'firebase:authUser:';
// Auth fetches these again. With them a session can exceed 2,048 bytes, the most that every keychain accepts.
const OMITTED_SESSION_FIELDS = ['accessToken', 'expirationTime', 'displayName', 'photoURL'];

function compactSession(sessionJson) {
    return JSON.stringify(parseJson(sessionJson), (name, value) =>
        OMITTED_SESSION_FIELDS.includes(name) ? undefined : value,
    );
}

/**
 * Stores Auth's session in `secureStore`, and who it belongs to in `keyValueStore`, so that the app starts without the SDK.
 * A user is signed in only while both exist: iOS keeps a secret after an uninstall, and a new phone gets no secret.
 */
export function createSessionStore({ keyValueStore, secureStore, apiKey }) {
    // Version 1 kept the session itself in `keyValueStore`.
    const version1Key = `${AUTH_KEY_PREFIX}${apiKey}:deckle`;
    const listeners = new Set();
    let currentUser;
    let sessionPromise = null;

    // Failures are only logged, because Auth signs the user out when a write fails, as on a full disk or a locked phone.
    async function saveSession(sessionJson) {
        sessionPromise = Promise.resolve(sessionJson);
        try {
            await secureStore.setSecret(SECRET_NAME, compactSession(sessionJson));
            await keyValueStore.removeItems([version1Key]);
        } catch (error) {
            logError('saveSession', error);
        }
    }

    // Either removal alone signs the user out, and the next launch repeats the other.
    async function deleteSession() {
        const removals = [secureStore.deleteSecret(SECRET_NAME), keyValueStore.removeItems([USER_KEY, version1Key])];
        await Promise.all(removals.map(removal => removal.catch(error => logError('deleteSession', error))));
    }

    async function readUser() {
        return parseJson(await keyValueStore.getItem(USER_KEY));
    }

    async function readSession(userId) {
        const isUserSession = sessionJson => parseJson(sessionJson)?.uid === userId;
        const sessionJson = await secureStore.getSecret(SECRET_NAME);
        const version1Json = await keyValueStore.getItem(version1Key);
        const userSessionJson = [sessionJson, version1Json].find(isUserSession) ?? null;
        if (userSessionJson && version1Json) {
            await saveSession(userSessionJson);
        }
        return userSessionJson;
    }

    async function restoreSession() {
        const user = await readUser();
        const sessionJson = user?.uid ? await readSession(user.uid) : null;
        if (!sessionJson) {
            await deleteSession();
        }
        return sessionJson;
    }

    /** Resolves to the session's JSON or null. Rejects with 'secure-store-unavailable' while the phone is locked. */
    function loadSession() {
        sessionPromise ??= restoreSession().catch(error => {
            sessionPromise = null;
            throw error;
        });
        return sessionPromise;
    }

    async function getUser() {
        const mayHaveSession = await loadSession().then(Boolean, () => true);
        const storedUser = mayHaveSession ? await readUser().catch(() => null) : null;
        return currentUser === undefined ? storedUser : currentUser;
    }

    /** Records who is signed in. Null also deletes the session. */
    async function setUser(user) {
        currentUser = user;
        listeners.forEach(listener => listener(user));

        if (user) {
            await keyValueStore.setItems([[USER_KEY, JSON.stringify(user)]]).catch(error => logError('saveUser', error));
        } else {
            sessionPromise = Promise.resolve(null);
            await deleteSession();
        }
    }

    function subscribeToUser(listener) {
        listeners.add(listener);
        getUser().then(user => listeners.has(listener) && listener(user));
        return () => {
            listeners.delete(listener);
        };
    }

    // Auth also writes a probe key, which is not stored. It reports each removal as a null user, which setUser handles.
    const authStorage = {
        getItem: async key => (key.startsWith(AUTH_KEY_PREFIX) ? loadSession() : null),
        setItem: async (key, value) => key.startsWith(AUTH_KEY_PREFIX) && saveSession(value),
        removeItem: async () => {},
    };

    return { authStorage, loadSession, setUser, subscribeToUser };
}

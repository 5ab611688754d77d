import version1Entries from '../../../../test/fixtures/version1/session.json';
import { createMemoryKeyValueStore } from '../../../../test/services/createMemoryKeyValueStore';
import { createMemorySecureStore } from '../../../../test/services/createMemorySecureStore';
import { killAtCall } from '../../../../test/services/interceptCalls';
import { createSessionStore } from '../createSessionStore';

const AUTH_KEY = 'firebase:authUser:demo:deckle';
const USER = version1Entries.signedInUser;
const SESSION = version1Entries[AUTH_KEY];
const { refreshToken } = SESSION.stsTokenManager;
const WRITE_METHODS = { keyValueStore: ['setItems', 'removeItems'], secureStore: ['setSecret', 'deleteSecret'] };

function createStores() {
    return { keyValueStore: createMemoryKeyValueStore(), secureStore: createMemorySecureStore() };
}

async function launchApp(stores) {
    const sessionStore = createSessionStore({ ...stores, apiKey: 'demo' });
    const user = await new Promise(resolve => sessionStore.subscribeToUser(resolve));
    return { ...sessionStore, user };
}

async function createSignedInStores() {
    const stores = createStores();
    const { authStorage, setUser } = await launchApp(stores);
    await authStorage.setItem(AUTH_KEY, JSON.stringify(SESSION));
    await setUser(USER);
    return stores;
}

async function createVersion1Stores() {
    const stores = createStores();
    await stores.keyValueStore.setItems(Object.entries(version1Entries).map(([key, value]) => [key, JSON.stringify(value)]));
    return stores;
}

async function readAllItems({ keyValueStore }) {
    return Object.fromEntries(await keyValueStore.getItems(await keyValueStore.listKeys()));
}

test('a sign-in stores no token in the key-value store', async () => {
    expect(await readAllItems(await createSignedInStores())).toEqual({ signedInUser: JSON.stringify(USER) });
});

test('a session over the size limit of a secret is restored at the next launch', async () => {
    const { user, authStorage } = await launchApp(await createSignedInStores());

    expect(JSON.stringify(SESSION).length).toBeGreaterThan(2048);
    expect(user).toEqual(USER);
    expect(await authStorage.getItem(AUTH_KEY)).toContain(refreshToken);
});

test('a sign-out empties both stores', async () => {
    const stores = await createSignedInStores();

    await (await launchApp(stores)).setUser(null);

    expect([await readAllItems(stores), stores.secureStore.secrets.size]).toEqual([{}, 0]);
});

test('a copy of the key-value store on another phone is signed out', async () => {
    const { keyValueStore } = await createSignedInStores();

    expect((await launchApp({ ...createStores(), keyValueStore })).user).toBeNull();
});

test('the first launch after a reinstall deletes the session that the keychain kept', async () => {
    const { secureStore } = await createSignedInStores();

    const { user } = await launchApp({ ...createStores(), secureStore });

    expect([user, secureStore.secrets.size]).toEqual([null, 0]);
});

describe('on a locked phone', () => {
    test('a launch reports the user', async () => {
        const stores = await createSignedInStores();
        stores.secureStore.setLocked(true);

        expect((await launchApp(stores)).user).toEqual(USER);
    });

    test('a rejected loadSession succeeds after the unlock', async () => {
        const stores = await createSignedInStores();
        stores.secureStore.setLocked(true);
        const { loadSession } = await launchApp(stores);
        await expect(loadSession()).rejects.toMatchObject({ code: 'secure-store-unavailable' });

        stores.secureStore.setLocked(false);

        expect(await loadSession()).toContain(refreshToken);
    });

    test('a sign-out persists, and the next launch deletes the secret', async () => {
        const stores = await createSignedInStores();
        stores.secureStore.setLocked(true);
        await (await launchApp(stores)).setUser(null);
        stores.secureStore.setLocked(false);

        const { user } = await launchApp(stores);

        expect([user, stores.secureStore.secrets.size]).toEqual([null, 0]);
    });
});

describe('a version 1 session', () => {
    test('moves to the secure store at launch, and its user stays signed in', async () => {
        const stores = await createVersion1Stores();

        const { user } = await launchApp(stores);

        expect(user).toEqual(USER);
        expect(await stores.keyValueStore.listKeys()).toEqual(['signedInUser']);
        expect(await (await launchApp(stores)).loadSession()).toContain(refreshToken);
    });

    test.each([0, 1])('moves at the next launch after a kill before write %i', async killIndex => {
        const stores = await createVersion1Stores();
        expect(await killAtCall(stores, WRITE_METHODS, killIndex, launchApp)).toBe(true);

        const { loadSession } = await launchApp(stores);

        expect(await loadSession()).toContain(refreshToken);
        expect(await stores.keyValueStore.listKeys()).toEqual(['signedInUser']);
    });

    test('is kept while the secure store cannot be written', async () => {
        const stores = await createVersion1Stores();
        jest.spyOn(stores.secureStore, 'setSecret').mockRejectedValue(new Error('disk is full'));
        await launchApp(stores);

        expect(await (await launchApp(stores)).loadSession()).toContain(refreshToken);
    });
});

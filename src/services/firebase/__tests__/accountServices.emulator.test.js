import { randomUUID } from 'node:crypto';
import { getApps } from 'firebase/app';

import { createEmulatorServices } from '../../../../dev/createEmulatorServices';
import { createFakeFederatedSignIn } from '../../../../dev/createFakeFederatedSignIn';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../../dev/localConfig';
import version1Entries from '../../../../test/fixtures/version1/session.json';
import { createEmulatorAccount } from '../../../../test/services/createEmulatorAccount';
import { createMemoryKeyValueStore } from '../../../../test/services/createMemoryKeyValueStore';
import { createMemorySecureStore } from '../../../../test/services/createMemorySecureStore';
import { createFirebaseServices } from '../createFirebaseServices';
import { revokeAppleAuthorization } from '../revokeAppleAuthorization';

afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
});

function createStores() {
    return { keyValueStore: createMemoryKeyValueStore(), secureStore: createMemorySecureStore() };
}

function createDevice(stores = createStores()) {
    return { stores, ...createEmulatorServices(stores) };
}

async function createSignedInDevice() {
    const account = await createEmulatorAccount();
    const device = createDevice();
    await device.auth.signIn(account);
    return { account, ...device };
}

function getCurrentUser(auth) {
    return new Promise(resolve => auth.subscribeToUser(resolve));
}

function disconnectNetwork() {
    return jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
}

describe('launch', () => {
    test('initialises no Firebase app and makes no request', async () => {
        const fetchMock = disconnectNetwork();
        const expectedAppCount = getApps().length;

        expect(await getCurrentUser(createDevice().auth)).toBeNull();
        expect(getApps()).toHaveLength(expectedAppCount);
        expect(fetchMock).not.toHaveBeenCalled();
    });

    test('reports the signed-in user without a connection', async () => {
        const { account, stores } = await createSignedInDevice();
        disconnectNetwork();

        const user = await getCurrentUser(createDevice(stores).auth);

        expect(user).toEqual({ uid: account.uid, email: account.email, providerIds: ['password'] });
    });

    test('restores a session that the rules and the functions accept', async () => {
        const { account, stores } = await createSignedInDevice();

        expect(await createDevice(stores).accountFunctions.getEntitlement(account.uid)).toBeNull();
        expect(await createDevice(stores).accountFunctions.verifyPurchase(null)).toMatchObject({ entitlement: null });
    });

    test('restores no session after a sign-out', async () => {
        const { account, auth, stores } = await createSignedInDevice();
        await auth.signOut();

        const restartedDevice = createDevice(stores);

        expect(await getCurrentUser(restartedDevice.auth)).toBeNull();
        await expect(restartedDevice.accountFunctions.getEntitlement(account.uid)).rejects.toThrow('permission-denied');
    });

    test('restores a version 1 session that the rules accept', async () => {
        const { uid, refreshToken } = await createEmulatorAccount();
        const stores = createStores();
        const encodeForAccount = value =>
            JSON.stringify(value)
                .replace(version1Entries.signedInUser.uid, uid)
                .replace('fixture-refresh-token', refreshToken);
        await stores.keyValueStore.setItems(
            Object.entries(version1Entries).map(([key, value]) => [key, encodeForAccount(value)]),
        );

        expect(await createDevice(stores).accountFunctions.getEntitlement(uid)).toBeNull();
        expect(await stores.keyValueStore.listKeys()).toEqual(['signedInUser']);
    });

    test('on a locked phone rejects a server call and keeps the session', async () => {
        const { account, stores } = await createSignedInDevice();
        const { accountFunctions } = createDevice(stores);
        stores.secureStore.setLocked(true);
        await expect(accountFunctions.getEntitlement(account.uid)).rejects.toMatchObject({
            code: 'secure-store-unavailable',
        });

        stores.secureStore.setLocked(false);

        expect(await accountFunctions.getEntitlement(account.uid)).toBeNull();
    });

    test('from a copy of the key-value store cannot act as the account', async () => {
        const { account, stores } = await createSignedInDevice();

        const { accountFunctions } = createDevice({ ...createStores(), keyValueStore: stores.keyValueStore });

        await expect(accountFunctions.getEntitlement(account.uid)).rejects.toThrow('permission-denied');
    });

    test("without settings rejects server calls as 'not-configured'", async () => {
        const { auth, sharedLetters } = createFirebaseServices({ settings: null, ...createStores() });

        await expect(auth.signUp({})).rejects.toMatchObject({ code: 'not-configured' });
        await expect(sharedLetters.getSharedLetter('id')).rejects.toMatchObject({ code: 'not-configured' });
    });
});

describe('sign-in', () => {
    test.each(['apple.com', 'google.com'])('with %s creates a user who can authenticate again', async providerId => {
        const { auth } = createDevice();
        const credential = await createFakeFederatedSignIn(randomUUID()).requestCredential(providerId);

        expect(await auth.signIn(credential)).toMatchObject({ providerIds: [providerId] });
        await expect(auth.reauthenticateUser(credential)).resolves.toBeUndefined();
    });

    test.each([
        ['signIn', { password: 'wrong-password' }, 'wrong-credentials'],
        ['signIn', { email: 'unregistered@example.com' }, 'wrong-credentials'],
        ['signUp', {}, 'email-in-use'],
        ['signUp', { email: 'no-at-sign' }, 'invalid-email'],
        ['signUp', { email: 'unregistered@example.com', password: 'short' }, 'weak-password'],
    ])('%s with %j rejects as %s', async (methodName, overrides, expectedCode) => {
        const credential = { ...(await createEmulatorAccount()), ...overrides };

        await expect(createDevice().auth[methodName](credential)).rejects.toMatchObject({ code: expectedCode });
    });

    test("without a connection rejects as 'offline'", async () => {
        const account = await createEmulatorAccount();
        disconnectNetwork();
        // After a failed fetch the SDK does not clear its 30 s timer, which would keep the Jest worker alive.
        jest.useFakeTimers();

        await expect(createDevice().auth.signIn(account)).rejects.toMatchObject({ code: 'offline' });
    });

    test('that is aborted before its response starts no session', async () => {
        const { auth, stores } = createDevice();
        const abortController = new AbortController();
        const request = auth.signIn(await createEmulatorAccount(), abortController.signal);

        abortController.abort();

        await expect(request).rejects.toMatchObject({ code: 'cancelled' });
        expect([await stores.keyValueStore.listKeys(), stores.secureStore.secrets.size]).toEqual([[], 0]);
    });

    test('that is aborted while its session is stored is undone', async () => {
        const { auth } = createDevice();
        const abortController = new AbortController();
        auth.subscribeToUser(user => user && abortController.abort());

        await expect(auth.signIn(await createEmulatorAccount(), abortController.signal)).rejects.toMatchObject({
            code: 'cancelled',
        });
        expect(await getCurrentUser(auth)).toBeNull();
    });
});

test('a launch on a full disk keeps the session', async () => {
    const { account, stores } = await createSignedInDevice();
    stores.keyValueStore.setDiskFull(true);
    const { auth, accountFunctions } = createDevice(stores);

    await accountFunctions.getEntitlement(account.uid);

    expect(await getCurrentUser(auth)).toMatchObject({ uid: account.uid });
});

describe('password reset', () => {
    test('issues a reset link for the address', async () => {
        const { email } = await createEmulatorAccount();

        await createDevice().auth.sendPasswordReset(email);

        const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
        expect((await response.json()).oobCodes).toContainEqual(
            expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
        );
    });

    test('does not reveal that an address has no account', async () => {
        await expect(createDevice().auth.sendPasswordReset('unregistered@example.com')).resolves.toBeUndefined();
    });
});

describe('account deletion', () => {
    test('removes the login', async () => {
        const { account, accountFunctions } = await createSignedInDevice();

        await accountFunctions.deleteAccount();

        await expect(createDevice().auth.signIn(account)).rejects.toMatchObject({ code: 'wrong-credentials' });
    });

    test('on another device signs this one out when it authenticates again', async () => {
        const { account, accountFunctions } = await createSignedInDevice();
        const { auth } = createDevice();
        await auth.signIn(account);
        await accountFunctions.deleteAccount();

        await expect(auth.reauthenticateUser(account)).rejects.toMatchObject({ code: 'session-expired' });
        expect(await getCurrentUser(auth)).toBeNull();
    });

    test("sends Apple's authorisation code to Firebase for revocation", async () => {
        const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true });
        const auth = { config: { apiKey: 'api-key' }, currentUser: { getIdToken: async () => 'id-token' } };

        await revokeAppleAuthorization(auth, { authorizationCode: 'code', clientId: 'app.deckle' });

        const [, { body }] = fetchMock.mock.calls[0];
        expect(JSON.parse(body)).toEqual({ providerId: 'apple.com', tokenType: 'CODE', token: 'code', idToken: 'id-token' });
    });
});

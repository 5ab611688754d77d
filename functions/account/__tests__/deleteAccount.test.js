import { randomUUID } from 'node:crypto';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { PROJECT_ID } from '../../../dev/localConfig';
import { createAdminClients } from '../../../test/services/createAdminClients';
import { createDeleteAccountHandler } from '../createDeleteAccountHandler';

const { auth, firestore, closeClients } = createAdminClients();
const handleDeleteAccount = createDeleteAccountHandler({ auth, firestore });

const POLL_INTERVAL_MS = 100;
const DELETED_STATE = {
    letterCount: 0,
    purchaseCount: 0,
    hasEntitlement: false,
    hasUsage: false,
    hasAuthUser: false,
    isMarkedDeleted: true,
};

afterEach(() => jest.restoreAllMocks());
afterAll(closeClients);

async function createAccount({ letterCount }) {
    const { uid } = await auth.createUser({});
    const batch = firestore.batch();
    for (let index = 0; index < letterCount; index++) {
        batch.set(firestore.collection('sharedLetters').doc(), { ownerId: uid, ciphertext: 'AAAA' });
    }
    batch.set(firestore.doc(`purchases/${uid}`), { ownerId: uid });
    batch.set(firestore.doc(`entitlements/${uid}`), { pro: true, purchaseId: uid });
    batch.set(firestore.doc(`usage/${uid}`), { letterCount });
    await batch.commit();
    return uid;
}

async function countOwnedDocuments(collectionName, uid) {
    const snapshot = await firestore.collection(collectionName).where('ownerId', '==', uid).count().get();
    return snapshot.data().count;
}

async function readAccountState(uid) {
    return {
        letterCount: await countOwnedDocuments('sharedLetters', uid),
        purchaseCount: await countOwnedDocuments('purchases', uid),
        hasEntitlement: (await firestore.doc(`entitlements/${uid}`).get()).exists,
        hasUsage: (await firestore.doc(`usage/${uid}`).get()).exists,
        hasAuthUser: (await auth.getUsers([{ uid }])).users.length > 0,
        isMarkedDeleted: (await firestore.doc(`deletedAccounts/${uid}`).get()).exists,
    };
}

function deleteAccount(uid, { signInAgeSeconds = 0, data } = {}) {
    return handleDeleteAccount({ auth: { uid, token: { auth_time: Date.now() / 1000 - signInAgeSeconds } }, data });
}

function throwTermination() {
    throw new Error('instance terminated');
}

function failSecondBatch() {
    const createBatch = firestore.batch.bind(firestore);
    jest.spyOn(firestore, 'batch').mockImplementationOnce(createBatch).mockImplementationOnce(throwTermination);
}

test('deletes an account with 2,000 letters', async () => {
    const uid = await createAccount({ letterCount: 2000 });

    await deleteAccount(uid);

    expect(await readAccountState(uid)).toEqual(DELETED_STATE);
});

test("does not change another account's data", async () => {
    const uid = await createAccount({ letterCount: 1 });
    const otherUid = await createAccount({ letterCount: 3 });
    const expectedState = await readAccountState(otherUid);

    await deleteAccount(uid);

    expect(await readAccountState(otherUid)).toEqual(expectedState);
});

test('a later call completes an interrupted deletion of 2,000 letters', async () => {
    const uid = await createAccount({ letterCount: 2000 });
    failSecondBatch();
    await expect(deleteAccount(uid)).rejects.toThrow('instance terminated');
    expect(await readAccountState(uid)).toMatchObject({ letterCount: 1750, hasAuthUser: true, isMarkedDeleted: true });

    await deleteAccount(uid, { signInAgeSeconds: 1800 });

    expect(await readAccountState(uid)).toEqual(DELETED_STATE);
});

test('a second call after a completed deletion succeeds', async () => {
    const uid = await createAccount({ letterCount: 1 });
    await deleteAccount(uid);

    await deleteAccount(uid);

    expect(await readAccountState(uid)).toEqual(DELETED_STATE);
});

test('a sign-in older than five minutes deletes nothing', async () => {
    const uid = await createAccount({ letterCount: 1 });
    const expectedState = await readAccountState(uid);

    await expect(deleteAccount(uid, { signInAgeSeconds: 301 })).rejects.toMatchObject({
        details: { reason: 'recent-sign-in-required' },
    });
    expect(await readAccountState(uid)).toEqual(expectedState);
});

test('a signed-out call is rejected', async () => {
    await expect(handleDeleteAccount({})).rejects.toMatchObject({ code: 'unauthenticated' });
});

describe('a call with a requestId', () => {
    async function createRequestData() {
        return { userId: await createAccount({ letterCount: 1 }), requestId: randomUUID() };
    }

    test('can be repeated without a session once it was accepted', async () => {
        const data = await createRequestData();
        await deleteAccount(data.userId, { data });

        await expect(handleDeleteAccount({ data })).resolves.toBeUndefined();
    });

    test('that was never accepted deletes nothing without a session', async () => {
        const data = await createRequestData();
        const expectedState = await readAccountState(data.userId);

        await expect(handleDeleteAccount({ data })).rejects.toMatchObject({ code: 'unauthenticated' });
        expect(await readAccountState(data.userId)).toEqual(expectedState);
    });

    test('that is not the accepted one does not reveal the deletion', async () => {
        const data = await createRequestData();
        await deleteAccount(data.userId, { data });

        const request = handleDeleteAccount({ data: { ...data, requestId: randomUUID() } });

        await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
    });

    test("under another account's session deletes neither account", async () => {
        const data = await createRequestData();
        const otherUid = await createAccount({ letterCount: 1 });
        const expectedState = await readAccountState(otherUid);

        await expect(deleteAccount(otherUid, { data })).rejects.toMatchObject({ details: { reason: 'wrong-account' } });
        expect(await Promise.all([data.userId, otherUid].map(readAccountState))).toEqual([expectedState, expectedState]);
    });
});

test.each([['text'], [{ userId: 'a/b', requestId: randomUUID() }], [{ userId: 'a', requestId: '1' }]])(
    'invalid data at index %# is rejected',
    async data => {
        await expect(deleteAccount('a', { data })).rejects.toMatchObject({ code: 'invalid-argument' });
    },
);

test('the trigger completes an interrupted deletion without a second call', async () => {
    // Triggers run only in the project that the Functions emulator serves.
    const clients = createAdminClients(PROJECT_ID);
    const { uid } = await clients.auth.createUser({});
    const letterReference = await clients.firestore
        .collection('sharedLetters')
        .add({ ownerId: uid, ciphertext: 'AAAA', createdAt: new Date() });
    const request = { auth: { uid, token: { auth_time: Date.now() / 1000 } } };
    // The handler stops right after it marks the account. A later step would race with the trigger.
    const getCollection = clients.firestore.collection.bind(clients.firestore);
    jest.spyOn(clients.firestore, 'collection').mockImplementationOnce(getCollection).mockImplementation(throwTermination);
    await expect(createDeleteAccountHandler(clients)(request)).rejects.toThrow('instance terminated');

    while ((await clients.auth.getUsers([{ uid }])).users.length > 0) {
        await waitForTimeout(POLL_INTERVAL_MS);
    }

    expect((await letterReference.get()).exists).toBe(false);
    await clients.closeClients();
});

import { createAdminClients } from '../../../test/services/createAdminClients';
import { createDeleteAccountHandler } from '../createDeleteAccountHandler';

const { auth, firestore, closeClients } = createAdminClients();
const handleDeleteAccount = createDeleteAccountHandler({ auth, firestore });

const DELETED_STATE = { letterCount: 0, purchaseCount: 0, hasEntitlement: false, hasAuthUser: false, isMarkedDeleted: true };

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
        hasAuthUser: (await auth.getUsers([{ uid }])).users.length > 0,
        isMarkedDeleted: (await firestore.doc(`deletedAccounts/${uid}`).get()).exists,
    };
}

function deleteAccount(uid, { signInAgeSeconds = 0 } = {}) {
    return handleDeleteAccount({ auth: { uid, token: { auth_time: Date.now() / 1000 - signInAgeSeconds } } });
}

function failSecondBatch() {
    const createBatch = firestore.batch.bind(firestore);
    jest.spyOn(firestore, 'batch')
        .mockImplementationOnce(createBatch)
        .mockImplementationOnce(() => {
            throw new Error('instance terminated');
        });
}

test("removes an account with 2,000 letters and nothing of another account's", async () => {
    const uid = await createAccount({ letterCount: 2000 });
    const otherUid = await createAccount({ letterCount: 3 });
    const expectedOtherState = await readAccountState(otherUid);

    await deleteAccount(uid);

    expect(await readAccountState(uid)).toEqual(DELETED_STATE);
    expect(await readAccountState(otherUid)).toEqual(expectedOtherState);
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

test('a signed-out call is refused', async () => {
    await expect(handleDeleteAccount({})).rejects.toMatchObject({ code: 'unauthenticated' });
});

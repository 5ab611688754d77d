import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { createRulesEnvironment, OTHER_USER_ID, OWNER_ID } from './createRulesEnvironment';

const CALLERS = ['owner', 'otherUser', 'signedOut'];
const UNREADABLE_COLLECTIONS = ['purchases', 'deletedAccounts', 'usage', 'undeclaredCollection'];
const COLLECTIONS = ['entitlements', ...UNREADABLE_COLLECTIONS];

let environment;

beforeAll(async () => {
    environment = await createRulesEnvironment();
    for (const collectionName of COLLECTIONS) {
        await environment.seedDocument(`${collectionName}/${OWNER_ID}`, { ownerId: OWNER_ID, pro: false });
    }
});
afterAll(() => environment.cleanUp());

test('a user reads their own entitlement', async () => {
    await assertSucceeds(getDoc(doc(environment.clients.owner, 'entitlements', OWNER_ID)));
});

test.each(['otherUser', 'signedOut'])("%s cannot read the owner's entitlement", async caller => {
    await assertFails(getDoc(doc(environment.clients[caller], 'entitlements', OWNER_ID)));
});

describe.each(UNREADABLE_COLLECTIONS)('a document in %s', collectionName => {
    test.each(CALLERS)('cannot be read by %s', async caller => {
        await assertFails(getDoc(doc(environment.clients[caller], collectionName, OWNER_ID)));
    });
});

describe.each(COLLECTIONS)('the collection %s', collectionName => {
    test.each(CALLERS)('cannot be listed by %s', async caller => {
        await assertFails(getDocs(collection(environment.clients[caller], collectionName)));
    });

    test.each(CALLERS)('denies a create to %s', async caller => {
        const reference = doc(environment.clients[caller], collectionName, OTHER_USER_ID);

        await assertFails(setDoc(reference, { ownerId: OTHER_USER_ID, pro: true }));
    });

    test.each(CALLERS)('denies an update to %s', async caller => {
        await assertFails(updateDoc(doc(environment.clients[caller], collectionName, OWNER_ID), { pro: true }));
    });

    test.each(CALLERS)('denies a delete to %s', async caller => {
        await assertFails(deleteDoc(doc(environment.clients[caller], collectionName, OWNER_ID)));
    });
});

import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
    Bytes,
    collection,
    collectionGroup,
    deleteDoc,
    deleteField,
    doc,
    getDoc,
    getDocs,
    increment,
    query,
    serverTimestamp,
    setDoc,
    Timestamp,
    updateDoc,
    where,
} from 'firebase/firestore';

import { MAX_DAILY_LETTER_COUNT, MAX_DAILY_SIZE_BYTES } from '../../functions/letters/quota';
import { createRulesEnvironment, OTHER_USER_ID, OWNER_ID } from './createRulesEnvironment';

const MAX_CIPHERTEXT_LENGTH = 524_288;
const DAY_MS = 86_400_000;
const TOMORROW = Timestamp.fromMillis(Date.now() + DAY_MS);
const NEXT_WEEK = Timestamp.fromMillis(Date.now() + 7 * DAY_MS);
const YESTERDAY = Timestamp.fromMillis(Date.now() - DAY_MS);
const REVOCATION = { revoked: true, ciphertext: '' };
const LETTER_STATES = [
    ['an active', {}],
    ['a scheduled', { opensAt: TOMORROW }],
    ['a revoked', REVOCATION],
    ['an expired', { expiresAt: YESTERDAY }],
];
const NON_OWNERS = ['otherUser', 'signedOut'];
const CALLERS = ['owner', ...NON_OWNERS];

let environment;

beforeAll(async () => {
    environment = await createRulesEnvironment();
});
afterAll(() => environment.cleanUp());

function createLetterData(overrides) {
    return {
        ownerId: OWNER_ID,
        ciphertext: randomBytes(64).toString('base64'),
        nonce: randomBytes(12).toString('base64'),
        envelopeId: 'classic',
        paletteId: 'ivory',
        createdAt: serverTimestamp(),
        revoked: false,
        openCount: 0,
        ...overrides,
    };
}

function getLetterPath({ ownerId, nonce }) {
    return `sharedLetters/${createHash('sha256').update(`${ownerId}:${nonce}`).digest('base64url').slice(0, 22)}`;
}

function getReference(caller, letterPath) {
    return doc(environment.clients[caller], letterPath);
}

function createLetter(caller, data) {
    return setDoc(getReference(caller, getLetterPath(data)), data);
}

async function seedLetter(overrides) {
    const data = createLetterData(overrides);
    await environment.seedDocument(getLetterPath(data), data);
    return getLetterPath(data);
}

describe('create', () => {
    test.each([
        ['the required fields', {}],
        ['a future expiresAt', { expiresAt: TOMORROW }],
        ['a future opensAt', { opensAt: TOMORROW }],
        ['a past opensAt', { opensAt: YESTERDAY }],
        ['an opensAt before expiresAt', { opensAt: TOMORROW, expiresAt: NEXT_WEEK }],
        ['a ciphertext of the maximum length', { ciphertext: 'A'.repeat(MAX_CIPHERTEXT_LENGTH) }],
        ['a nonce with + and /', { nonce: '++++////++++////' }],
    ])('is allowed for the owner with %s', async (description, overrides) => {
        await assertSucceeds(createLetter('owner', createLetterData(overrides)));
    });

    test.each(['-', '_'])('is allowed at an id that contains "%s"', async character => {
        const nonces = Array.from({ length: 100 }, (unused, index) => String(index).padStart(16, 'A'));
        const otherCharacter = character === '-' ? '_' : '-';
        const nonce = nonces.find(candidate => {
            const letterPath = getLetterPath({ ownerId: OWNER_ID, nonce: candidate });
            return letterPath.includes(character) && !letterPath.includes(otherCharacter);
        });

        await assertSucceeds(createLetter('owner', createLetterData({ nonce })));
    });

    test.each(NON_OWNERS)("is denied to %s in the owner's name", async caller => {
        await assertFails(createLetter(caller, createLetterData()));
    });

    test.each(Object.keys(createLetterData()))('is denied without %s', async fieldName => {
        const data = createLetterData();
        const reference = getReference('owner', getLetterPath(data));
        delete data[fieldName];

        await assertFails(setDoc(reference, data));
    });

    test.each([
        ['a title', { title: 'Spring' }],
        ['an empty ciphertext', { ciphertext: '' }],
        ['a ciphertext over the maximum length', { ciphertext: 'A'.repeat(MAX_CIPHERTEXT_LENGTH + 1) }],
        ['a ciphertext that is not base64', { ciphertext: 'AAAA</script>' }],
        ['a ciphertext of bytes', { ciphertext: Bytes.fromBase64String('AAAA') }],
        ['a short nonce', { nonce: 'A'.repeat(15) }],
        ['a long nonce', { nonce: 'A'.repeat(17) }],
        ['a nonce that is not base64', { nonce: '<'.repeat(16) }],
        ['a numeric nonce', { nonce: 1234567890123456 }],
        ['an empty envelopeId', { envelopeId: '' }],
        ['a long envelopeId', { envelopeId: 'a'.repeat(41) }],
        ['a numeric envelopeId', { envelopeId: 1 }],
        ['markup in paletteId', { paletteId: '<b>' }],
        ['a long paletteId', { paletteId: 'a'.repeat(41) }],
        ['a null paletteId', { paletteId: null }],
        ['a client createdAt', { createdAt: YESTERDAY }],
        ['revoked true', { revoked: true }],
        ['a numeric revoked', { revoked: 0 }],
        ['openCount 1', { openCount: 1 }],
        ['a string openCount', { openCount: '0' }],
        ['a past expiresAt', { expiresAt: YESTERDAY }],
        ['a null expiresAt', { expiresAt: null }],
        ['a string expiresAt', { expiresAt: '2999-01-01' }],
        ['a null opensAt', { opensAt: null }],
        ['a string opensAt', { opensAt: '2999-01-01' }],
        ['an opensAt equal to expiresAt', { opensAt: TOMORROW, expiresAt: TOMORROW }],
        ['an opensAt after expiresAt', { opensAt: NEXT_WEEK, expiresAt: TOMORROW }],
    ])('is denied with %s', async (description, overrides) => {
        await assertFails(createLetter('owner', createLetterData(overrides)));
    });

    test('is denied at an id that is not derived from ownerId and nonce', async () => {
        await assertFails(setDoc(getReference('owner', `sharedLetters/${'A'.repeat(22)}`), createLetterData()));
    });

    test("is denied to another user at a deleted letter's id", async () => {
        const deletedLetter = createLetterData();
        const reference = getReference('otherUser', getLetterPath(deletedLetter));

        await assertFails(setDoc(reference, { ...deletedLetter, ownerId: OTHER_USER_ID }));
    });

    test('is denied to a token once its account is deleted', async () => {
        const client = environment.createClient('deleted-uid');
        const [firstLetter, secondLetter] = [1, 2].map(() => createLetterData({ ownerId: 'deleted-uid' }));
        await assertSucceeds(setDoc(doc(client, getLetterPath(firstLetter)), firstLetter));

        await environment.seedDocument('deletedAccounts/deleted-uid', { deletedAt: YESTERDAY });

        await assertFails(setDoc(doc(client, getLetterPath(secondLetter)), secondLetter));
    });
});

describe('the daily quota', () => {
    async function createLetterWithUsage(usage) {
        const data = createLetterData({ ownerId: randomUUID() });
        await environment.seedDocument(`usage/${data.ownerId}`, {
            resetsAt: TOMORROW,
            letterCount: 0,
            sizeBytes: 0,
            ...usage,
        });
        return setDoc(doc(environment.createClient(data.ownerId), getLetterPath(data)), data);
    }

    test.each([
        ['below both limits', { letterCount: MAX_DAILY_LETTER_COUNT - 1, sizeBytes: MAX_DAILY_SIZE_BYTES - 1 }],
        ['after resetsAt', { letterCount: MAX_DAILY_LETTER_COUNT, sizeBytes: MAX_DAILY_SIZE_BYTES, resetsAt: YESTERDAY }],
    ])('allows a create %s', async (description, usage) => {
        await assertSucceeds(createLetterWithUsage(usage));
    });

    test.each([{ letterCount: MAX_DAILY_LETTER_COUNT }, { sizeBytes: MAX_DAILY_SIZE_BYTES }])(
        'denies a create at %j',
        async usage => {
            await assertFails(createLetterWithUsage(usage));
        },
    );
});

describe('read', () => {
    test.each(CALLERS)('by id is allowed for %s', async caller => {
        await assertSucceeds(getDoc(getReference(caller, await seedLetter())));
    });

    test('is allowed before expiresAt', async () => {
        await assertSucceeds(getDoc(getReference('signedOut', await seedLetter({ expiresAt: TOMORROW }))));
    });

    test.each(CALLERS)('after expiresAt is denied to %s', async caller => {
        await assertFails(getDoc(getReference(caller, await seedLetter({ expiresAt: YESTERDAY }))));
    });

    test.each(NON_OWNERS)('before opensAt is denied to %s', async caller => {
        await assertFails(getDoc(getReference(caller, await seedLetter({ opensAt: TOMORROW }))));
    });

    test('before opensAt is allowed for the owner', async () => {
        await assertSucceeds(getDoc(getReference('owner', await seedLetter({ opensAt: TOMORROW }))));
    });

    test.each(CALLERS)('between opensAt and expiresAt is allowed for %s', async caller => {
        await assertSucceeds(getDoc(getReference(caller, await seedLetter({ opensAt: YESTERDAY, expiresAt: TOMORROW }))));
    });

    test('of a missing letter reports it as missing', async () => {
        const snapshot = await getDoc(getReference('signedOut', 'sharedLetters/missing'));

        expect(snapshot.exists()).toBe(false);
    });

    test.each(CALLERS)('by query is denied to %s', async caller => {
        const client = environment.clients[caller];

        await assertFails(getDocs(collection(client, 'sharedLetters')));
        await assertFails(getDocs(collectionGroup(client, 'sharedLetters')));
        await assertFails(getDocs(query(collection(client, 'sharedLetters'), where('ownerId', '==', OWNER_ID))));
    });
});

describe('update', () => {
    test.each(LETTER_STATES)('lets the owner revoke %s letter', async (description, overrides) => {
        await assertSucceeds(updateDoc(getReference('owner', await seedLetter(overrides)), REVOCATION));
    });

    test.each(NON_OWNERS)('does not let %s revoke', async caller => {
        await assertFails(updateDoc(getReference(caller, await seedLetter()), REVOCATION));
    });

    test.each([
        ['revoke and keep the ciphertext', { revoked: true }],
        ['empty the ciphertext without revoking', { ciphertext: '' }],
        ['replace the ciphertext', { ciphertext: 'AAAA' }],
        ['change ownerId', { ...REVOCATION, ownerId: OTHER_USER_ID }],
        ['change nonce', { ...REVOCATION, nonce: 'B'.repeat(16) }],
        ['change envelopeId', { ...REVOCATION, envelopeId: 'airmail' }],
        ['change paletteId', { ...REVOCATION, paletteId: 'sage' }],
        ['change createdAt', { ...REVOCATION, createdAt: YESTERDAY }],
        ['change openCount', { ...REVOCATION, openCount: 5 }],
        ['remove expiresAt', { ...REVOCATION, expiresAt: deleteField() }],
        ['set opensAt', { ...REVOCATION, opensAt: YESTERDAY }],
        ['add a field', { ...REVOCATION, title: 'Spring' }],
    ])('does not let the owner %s', async (description, changes) => {
        await assertFails(updateDoc(getReference('owner', await seedLetter({ expiresAt: TOMORROW })), changes));
    });

    test('does not let the owner write a revoked letter again', async () => {
        const data = createLetterData();
        await seedLetter({ ...data, ...REVOCATION });

        await assertFails(createLetter('owner', data));
    });

    test.each(CALLERS)('does not let %s increment openCount', async caller => {
        await assertFails(updateDoc(getReference(caller, await seedLetter()), { openCount: increment(1) }));
    });
});

describe('delete', () => {
    test.each(LETTER_STATES)('of %s letter is allowed for the owner', async (description, overrides) => {
        await assertSucceeds(deleteDoc(getReference('owner', await seedLetter(overrides))));
    });

    test.each(NON_OWNERS)('is denied to %s', async caller => {
        await assertFails(deleteDoc(getReference(caller, await seedLetter())));
    });

    test('of a missing letter succeeds', async () => {
        await assertSucceeds(deleteDoc(getReference('owner', 'sharedLetters/missing')));
    });
});

import { randomUUID } from 'node:crypto';

import { PROJECT_ID } from '../../../dev/localConfig';
import { createAdminClients } from '../../../test/services/createAdminClients';
import { createCountLetterUsageHandler } from '../createCountLetterUsageHandler';
import { getCurrentUsage, MAX_DAILY_LETTER_COUNT, MAX_DAILY_SIZE_BYTES } from '../quota';

const CIPHERTEXT = 'A'.repeat(100);
const EMPTY_USAGE = { resetsAt: new Date('2100-01-01T00:00:00Z'), letterCount: 0, sizeBytes: 0, eventIds: [] };

let uid;

beforeEach(() => {
    uid = randomUUID();
});

describe('the handler', () => {
    const { firestore, closeClients } = createAdminClients();
    const countLetterUsage = createCountLetterUsageHandler({ firestore });
    afterAll(closeClients);

    const getUsage = async () => (await firestore.doc(`usage/${uid}`).get()).data();
    const setUsage = usage => firestore.doc(`usage/${uid}`).set({ ...EMPTY_USAGE, ...usage });

    async function storeLetter() {
        return (await firestore.collection('sharedLetters').add({ ownerId: uid, ciphertext: CIPHERTEXT })).get();
    }

    async function sendLetter() {
        await countLetterUsage(await storeLetter(), { eventId: randomUUID() });
    }

    test('counts letters and bytes', async () => {
        await sendLetter();
        await sendLetter();

        expect(await getUsage()).toMatchObject({ letterCount: 2, sizeBytes: 2 * CIPHERTEXT.length });
    });

    test('counts an event that is delivered twice once', async () => {
        const snapshot = await storeLetter();

        await countLetterUsage(snapshot, { eventId: 'event' });
        await countLetterUsage(snapshot, { eventId: 'event' });

        expect(await getUsage()).toMatchObject({ letterCount: 1 });
    });

    test('counts a letter that was deleted before its event arrived', async () => {
        const snapshot = await storeLetter();
        await snapshot.ref.delete();

        await countLetterUsage(snapshot, { eventId: 'event' });

        expect(await getUsage()).toMatchObject({ letterCount: 1 });
    });

    test('stores no usage for a deleted account', async () => {
        await firestore.doc(`deletedAccounts/${uid}`).set({});

        await sendLetter();

        expect(await getUsage()).toBeUndefined();
    });

    test('starts from zero after resetsAt', async () => {
        await setUsage({ resetsAt: new Date(0), letterCount: 2 * MAX_DAILY_LETTER_COUNT });

        await sendLetter();

        expect(await getUsage()).toMatchObject({ letterCount: 1 });
    });

    test.each([
        ['letters', { letterCount: 2 * MAX_DAILY_LETTER_COUNT - 2 }],
        ['bytes', { sizeBytes: 2 * MAX_DAILY_SIZE_BYTES - 2 * CIPHERTEXT.length }],
    ])('deletes the letters of a concurrent burst that exceed twice the limit of %s', async (description, usage) => {
        await setUsage(usage);

        await Promise.all(Array.from({ length: 4 }, sendLetter));

        expect((await firestore.collection('sharedLetters').where('ownerId', '==', uid).get()).size).toBe(2);
    });
});

test('a new usage resets at the next midnight in UTC', () => {
    const missingSnapshot = { get: () => undefined };

    const { resetsAt } = getCurrentUsage(missingSnapshot, Date.parse('2027-03-14T23:59:00Z'));

    expect(resetsAt.toDate().toISOString()).toBe('2027-03-15T00:00:00.000Z');
});

describe('the trigger in the Functions emulator', () => {
    const { firestore, closeClients } = createAdminClients(PROJECT_ID);
    afterAll(closeClients);

    const storeLetter = () => firestore.collection('sharedLetters').add({ ownerId: uid, ciphertext: CIPHERTEXT });

    function waitForSnapshot(reference, isExpected) {
        return new Promise((resolve, reject) => {
            const unsubscribe = reference.onSnapshot(snapshot => {
                if (isExpected(snapshot)) {
                    unsubscribe();
                    resolve(snapshot);
                }
            }, reject);
        });
    }

    test('counts a created letter', async () => {
        await storeLetter();

        const usageSnapshot = await waitForSnapshot(firestore.doc(`usage/${uid}`), snapshot => snapshot.exists);

        expect(usageSnapshot.data()).toMatchObject({ letterCount: 1, sizeBytes: CIPHERTEXT.length });
    });

    test('deletes a letter past twice the quota', async () => {
        await firestore.doc(`usage/${uid}`).set({ ...EMPTY_USAGE, letterCount: 2 * MAX_DAILY_LETTER_COUNT });

        const reference = await storeLetter();

        await expect(waitForSnapshot(reference, snapshot => !snapshot.exists)).resolves.toMatchObject({ id: reference.id });
    });
});

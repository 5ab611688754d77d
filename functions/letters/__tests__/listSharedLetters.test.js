import { randomUUID } from 'node:crypto';

import { createAdminClients } from '../../../test/services/createAdminClients';
import { createListSharedLettersHandler } from '../createListSharedLettersHandler';
import { MAX_DAILY_LETTER_COUNT, MAX_DAILY_SIZE_BYTES } from '../quota';

const PAST_DATE = new Date('2020-01-01T00:00:00Z');
const FUTURE_DATE = new Date('2100-01-01T00:00:00Z');

const { firestore, closeClients } = createAdminClients();
const listSharedLetters = createListSharedLettersHandler({ firestore });
let uid;

beforeEach(() => {
    uid = randomUUID();
});
afterAll(closeClients);

async function storeLetter(overrides) {
    const reference = await firestore.collection('sharedLetters').add({
        ownerId: uid,
        ciphertext: 'AAAA',
        nonce: 'BBBB',
        envelopeId: 'kraft',
        paletteId: 'sage',
        createdAt: PAST_DATE,
        revoked: false,
        openCount: 3,
        ...overrides,
    });
    return reference.id;
}

function listPage(data = null) {
    return listSharedLetters({ auth: { uid }, data });
}

test("lists only the caller's letters", async () => {
    const [id] = await Promise.all([storeLetter(), storeLetter({ ownerId: 'other-uid' })]);

    expect((await listPage()).letters).toMatchObject([{ id }]);
});

test('returns the metadata of a letter without its ciphertext or nonce', async () => {
    const id = await storeLetter();

    expect((await listPage()).letters).toEqual([
        {
            id,
            state: 'active',
            envelopeId: 'kraft',
            paletteId: 'sage',
            createdAt: PAST_DATE.toISOString(),
            opensAt: null,
            expiresAt: null,
            openCount: 3,
        },
    ]);
});

test.each([
    ['active', { opensAt: PAST_DATE, expiresAt: FUTURE_DATE }],
    ['scheduled', { opensAt: FUTURE_DATE }],
    ['expired', { expiresAt: PAST_DATE }],
    ['revoked', { revoked: true, expiresAt: PAST_DATE }],
])('reports the state %s with the open count', async (state, fields) => {
    await storeLetter(fields);

    expect((await listPage()).letters).toMatchObject([{ state, openCount: 3 }]);
});

test('reports at most 1,000 opens', async () => {
    await storeLetter({ openCount: 1040 });

    expect((await listPage()).letters).toMatchObject([{ openCount: 1000 }]);
});

test('pagination lists each letter once when the last page is full', async () => {
    const ids = await Promise.all(Array.from({ length: 4 }, () => storeLetter()));

    const firstPage = await listPage({ pageSize: 2 });
    const secondPage = await listPage({ pageSize: 2, pageToken: firstPage.nextPageToken });

    expect([...firstPage.letters, ...secondPage.letters].map(letter => letter.id)).toEqual(ids.sort());
    expect(secondPage.nextPageToken).toBeNull();
});

test('serverTime is the time of the call', async () => {
    const startMs = Date.now();

    const serverTimeMs = Date.parse((await listPage()).serverTime);

    expect(serverTimeMs).toBeGreaterThanOrEqual(startMs);
    expect(serverTimeMs).toBeLessThanOrEqual(Date.now());
});

test.each([
    [{ letterCount: MAX_DAILY_LETTER_COUNT }, FUTURE_DATE.toISOString()],
    [{ sizeBytes: MAX_DAILY_SIZE_BYTES }, FUTURE_DATE.toISOString()],
    [{ letterCount: MAX_DAILY_LETTER_COUNT - 1 }, null],
    [{ letterCount: MAX_DAILY_LETTER_COUNT, resetsAt: PAST_DATE }, null],
])('the usage %j gives quotaResetsAt %s', async (usage, expected) => {
    await firestore.doc(`usage/${uid}`).set({ resetsAt: FUTURE_DATE, letterCount: 0, sizeBytes: 0, ...usage });

    expect((await listPage()).quotaResetsAt).toBe(expected);
});

test('rejects a caller who is signed out', async () => {
    await expect(listSharedLetters({ data: null })).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each([{ pageToken: 'a/b' }, { pageToken: 1 }, { pageSize: 0 }, { pageSize: 501 }, 'text'])(
    'rejects the data %j',
    async data => {
        await expect(listPage(data)).rejects.toMatchObject({ code: 'invalid-argument' });
    },
);

import { prepareSharedLetter } from '../../../../test/letters/publishLetter';
import { startFirestoreProxy } from '../../../../test/letters/startFirestoreProxy';
import { createEmulatorAccount } from '../../../../test/services/createEmulatorAccount';
import { createEmulatorTestServices } from '../../../../test/services/createEmulatorTestServices';

const EXPIRES_AT = '2100-01-01T00:00:00.000Z';

let proxy;
let ownerId;
let owner;
let recipient;

beforeAll(async () => {
    proxy = await startFirestoreProxy();
    const ownerServices = createEmulatorTestServices();
    ownerId = (await ownerServices.auth.signIn(await createEmulatorAccount())).uid;
    owner = ownerServices.sharedLetters;
    recipient = createEmulatorTestServices({ ports: { firestore: proxy.port } }).sharedLetters;
});

afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
    proxy.setFault('none');
});

afterAll(() => proxy.stopProxy());

async function createLetter(fields) {
    const { id, sharedLetter } = await prepareSharedLetter({ readerUrl: owner.readerUrl, ownerId });
    await owner.createSharedLetter(id, { ...sharedLetter, ...fields });
    return { id, sharedLetter };
}

test('a created letter is readable without an account', async () => {
    const { id, sharedLetter } = await createLetter({ expiresAt: EXPIRES_AT });
    const { ciphertext, nonce } = sharedLetter;

    expect(await recipient.getSharedLetter(id)).toEqual({
        ciphertext,
        nonce,
        revoked: false,
        openCount: 0,
        expiresAt: EXPIRES_AT,
    });
});

test('a repeated create leaves the stored document unchanged', async () => {
    const { id, sharedLetter } = await createLetter({ expiresAt: EXPIRES_AT });

    await owner.createSharedLetter(id, { ...sharedLetter, expiresAt: null });

    expect(await recipient.getSharedLetter(id)).toMatchObject({ expiresAt: EXPIRES_AT });
});

test('a repeated create of a revoked document rejects', async () => {
    const { id, sharedLetter } = await createLetter();
    await owner.revokeSharedLetter(id);

    await expect(owner.createSharedLetter(id, sharedLetter)).rejects.toMatchObject({ code: 'revoked' });
});

test('revoking empties the ciphertext', async () => {
    const { id } = await createLetter();

    await owner.revokeSharedLetter(id);

    expect(await recipient.getSharedLetter(id)).toMatchObject({ revoked: true, ciphertext: '' });
});

test.each(['revokeSharedLetter', 'deleteSharedLetter'])('%s of a deleted letter succeeds', async methodName => {
    const { id } = await createLetter();
    await owner.deleteSharedLetter(id);

    await owner[methodName](id);

    expect(await recipient.getSharedLetter(id)).toBeNull();
});

test.each(['revokeSharedLetter', 'deleteSharedLetter'])(
    '%s by a recipient rejects with permission-denied',
    async methodName => {
        const { id } = await createLetter();

        await expect(recipient[methodName](id)).rejects.toMatchObject({ code: 'permission-denied' });
    },
);

test('a read over a reset connection rejects with offline', async () => {
    const { id } = await createLetter();
    proxy.setFault('connectionReset');

    await expect(recipient.getSharedLetter(id)).rejects.toMatchObject({ code: 'offline' });
});

test('a create does not commit when its read returns after the timeout', async () => {
    const { id, sharedLetter } = await prepareSharedLetter({ readerUrl: owner.readerUrl, ownerId });
    const missingDocumentReply = [
        { missing: `projects/demo-deckle/databases/(default)/documents/sharedLetters/${id}`, readTime: EXPIRES_AT },
    ];
    const lateResponse = { ok: true, json: async () => missingDocumentReply };
    jest.useFakeTimers();
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    fetchSpy.mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 20_000, lateResponse)));

    const pendingError = owner.createSharedLetter(id, sharedLetter).catch(error => error);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await pendingError).toMatchObject({ code: 'timeout' });
    expect(fetchSpy.mock.calls.map(([url]) => url)).toEqual([expect.stringContaining(':batchGet')]);
});

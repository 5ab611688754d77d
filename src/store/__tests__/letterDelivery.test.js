import { decryptLetter } from '~/letters/cipher';
import { convertToBase64Url } from '~/letters/link';
import { refreshRecentLetters, refreshSentLetter, revokeLetter, sendLetter } from '~/store/actions/letterDelivery';
import { flushRequestQueue, startRequestQueue } from '~/store/actions/letterQueue';
import {
    copyLetterToDraft,
    deleteAllLetters,
    deleteLetter,
    markAccountLettersRevoked,
    saveLetter,
} from '~/store/actions/letters';

import { createLetterContent } from '../../../test/letters/contentFactories';
import { createSentLetter, createTestLetter, storeLetters } from '../../../test/letters/letterFactories';
import { startFirestoreProxy } from '../../../test/letters/startFirestoreProxy';
import { startLetterStore } from '../../../test/letters/startLetterStore';
import { createEmulatorAccount } from '../../../test/services/createEmulatorAccount';
import { createEmulatorTestServices } from '../../../test/services/createEmulatorTestServices';
import { TEST_ACCOUNT } from '../../../test/services/createMemoryBackendServices';
import { createTestServices } from '../../../test/services/createTestServices';

const letterId = 'letter';
const SEND_OPTIONS = { letterId, expiryDays: null };
const DAY_MS = 24 * 60 * 60 * 1000;

async function startDevice(letters, services = createTestServices({ isSignedIn: true })) {
    await storeLetters(services, letters);
    return { ...(await startLetterStore(services)), services, server: services.server };
}

afterEach(() => jest.useRealTimers());

describe('sending through a faulty connection to the emulator', () => {
    let proxy;
    let device;

    beforeEach(async () => {
        proxy = await startFirestoreProxy();
        const services = createEmulatorTestServices({ ports: { firestore: proxy.port } });
        await services.auth.signIn(await createEmulatorAccount());
        device = await startDevice([createTestLetter({ id: letterId })], services);
    });

    afterEach(() => proxy.stopProxy());

    test('a send that failed is not uploaded when the connection returns', async () => {
        jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
        proxy.setFault('connectionReset');
        const { error } = await device.dispatch(sendLetter(SEND_OPTIONS));

        proxy.setFault('none');
        await jest.advanceTimersByTimeAsync(60_000);
        const [letter] = (await startLetterStore(device.services)).listLetters();

        expect([error.code, letter.status]).toEqual(['offline', 'draft']);
        expect(await device.services.sharedLetters.getSharedLetter(letter.pendingSend.remoteId)).toBeNull();
    });

    test('a second send after a lost reply adopts the stored document, and its key opens it', async () => {
        const { crypto, sharedLetters } = device.services;
        proxy.setFault('lostCommitReply');
        await device.dispatch(sendLetter(SEND_OPTIONS));
        const { remoteId } = device.listLetters()[0].pendingSend;
        const storedDocument = await sharedLetters.getSharedLetter(remoteId);

        proxy.setFault('none');
        await device.dispatch(sendLetter(SEND_OPTIONS)).unwrap();

        const [letter] = device.listLetters();
        expect(letter).toMatchObject({ status: 'sent', remoteId });
        expect(await decryptLetter(crypto, storedDocument, convertToBase64Url(letter.shareKey))).toEqual(
            createLetterContent(),
        );
    });

    test.each([
        ['a send', () => device.dispatch(sendLetter(SEND_OPTIONS)).unwrap()],
        ['a read', () => device.services.sharedLetters.getSharedLetter('A'.repeat(22))],
    ])('%s gives up within 15 s when the server never answers', async (_, sendRequest) => {
        jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
        proxy.setFault('noReply');
        const handleError = jest.fn();
        let hasRequestArrived = false;
        proxy.waitForRequest().then(() => (hasRequestArrived = true));

        sendRequest().catch(handleError);
        while (!hasRequestArrived) {
            await jest.advanceTimersByTimeAsync(0);
        }
        await jest.advanceTimersByTimeAsync(15_000);

        expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
    });
});

describe('a send whose reply was lost', () => {
    async function startWithUnknownOutcome(sendOptions = SEND_OPTIONS) {
        const device = await startDevice([createTestLetter({ id: letterId })]);
        const { createSharedLetter } = device.services.sharedLetters;
        jest.spyOn(device.services.sharedLetters, 'createSharedLetter').mockImplementationOnce(async (...args) => {
            await createSharedLetter(...args);
            throw new Error('reply was lost');
        });
        await device.dispatch(sendLetter(sendOptions));
        return { ...device, firstUpload: device.listLetters()[0].pendingSend };
    }

    async function expectNewUpload({ dispatch, listLetters, server, firstUpload }, sendOptions = SEND_OPTIONS) {
        await dispatch(sendLetter(sendOptions)).unwrap();
        await dispatch(flushRequestQueue());
        const [{ remoteId, shareKey }] = listLetters();

        expect([...server.letters.keys()]).toEqual([remoteId]);
        expect(shareKey).not.toBe(firstUpload.shareKey);
        expect(server.letters.get(remoteId).nonce).not.toBe(firstUpload.nonce);
    }

    test('survives an autosave that changes nothing', async () => {
        const { dispatch, listLetters, firstUpload } = await startWithUnknownOutcome();

        await dispatch(saveLetter({ letterId, values: createLetterContent() }));

        expect(listLetters()[0].pendingSend).toEqual(firstUpload);
    });

    test('is removed from the server when the letter is kept private', async () => {
        const { dispatch, server } = await startWithUnknownOutcome();

        await dispatch(saveLetter({ letterId, values: createLetterContent(), shouldKeepPrivate: true }));
        await dispatch(flushRequestQueue());

        expect(server.letters.size).toBe(0);
    });

    test('is replaced under a new key and nonce after an edit', async () => {
        const device = await startWithUnknownOutcome();

        await device.dispatch(saveLetter({ letterId, values: createLetterContent({ title: 'Summer' }) }));

        await expectNewUpload(device);
    });

    test('is replaced when the next send asks for another expiry', async () => {
        await expectNewUpload(await startWithUnknownOutcome(), { letterId, expiryDays: 1 });
    });

    test('is replaced once it has expired', async () => {
        const device = await startWithUnknownOutcome({ letterId, expiryDays: 1 });

        jest.useFakeTimers({ now: Date.now() + 2 * DAY_MS, advanceTimers: true });

        await expectNewUpload(device, { letterId, expiryDays: 1 });
    });

    test('is removed from the server when the draft is deleted', async () => {
        const { dispatch, server } = await startWithUnknownOutcome();

        await dispatch(deleteLetter(letterId));
        await dispatch(flushRequestQueue());

        expect(server.letters.size).toBe(0);
    });
});

describe('sendLetter', () => {
    test('two concurrent sends make one server document', async () => {
        const { dispatch, listLetters, server } = await startDevice([createTestLetter({ id: letterId })]);

        await Promise.all([dispatch(sendLetter(SEND_OPTIONS)), dispatch(sendLetter(SEND_OPTIONS))]);
        await dispatch(flushRequestQueue());

        expect([...server.letters.keys()]).toEqual([listLetters()[0].remoteId]);
    });

    test('a send that is cancelled during its upload leaves a draft', async () => {
        const { dispatch, listLetters, services } = await startDevice([createTestLetter({ id: letterId })]);
        const send = dispatch(sendLetter(SEND_OPTIONS));
        services.sharedLetters.createSharedLetter = async () => {
            send.abort();
            return { expiresAt: null };
        };

        await send;
        await dispatch(flushRequestQueue());

        expect(listLetters()[0]).toMatchObject({ status: 'draft', pendingSend: { ownerId: TEST_ACCOUNT.uid } });
    });

    test('the copy of a sent letter is sent under its own key', async () => {
        const { dispatch, listLetters, server } = await startDevice([createSentLetter({ id: letterId })]);

        await dispatch(sendLetter({ letterId: await dispatch(copyLetterToDraft(letterId)), expiryDays: null })).unwrap();

        expect(new Set(listLetters().map(letter => letter.shareKey)).size).toBe(2);
        expect(server.letters.size).toBe(2);
    });
});

describe('the request queue', () => {
    test('a revoke of a document that is already gone completes', async () => {
        const { dispatch, listRequests, server } = await startDevice([createSentLetter({ id: letterId })]);
        server.letters.clear();

        expect(await dispatch(revokeLetter(letterId))).toBe(true);
        expect(listRequests()).toEqual([]);
    });

    test('a request that the server failed is retried without a change of connection', async () => {
        jest.useFakeTimers();
        const { dispatch, listLetters, server } = await startDevice([createSentLetter({ id: letterId })]);
        const stopRequestQueue = dispatch(startRequestQueue());
        server.setFailureCode('server-error');
        expect(await dispatch(revokeLetter(letterId))).toBe(false);

        server.setFailureCode(null);
        await jest.advanceTimersByTimeAsync(60_000);
        stopRequestQueue();

        expect(listLetters()[0].revoked).toBe(true);
    });

    test('a refused request does not hold up the next one', async () => {
        const [refusedLetter, nextLetter] = [createSentLetter(), createSentLetter()];
        const { dispatch, server } = await startDevice([refusedLetter, nextLetter]);
        server.letters.get(refusedLetter.remoteId).ownerId = 'other-user';

        expect(await dispatch(revokeLetter(refusedLetter.id))).toBe(false);
        expect(await dispatch(revokeLetter(nextLetter.id))).toBe(true);
    });

    test('a delete replaces the queued revoke of its letter', async () => {
        const { dispatch, listRequests, services } = await startDevice([createSentLetter({ id: letterId })]);
        services.connectivity.setOnline(false);

        await dispatch(revokeLetter(letterId));
        await dispatch(deleteLetter(letterId));

        expect(listRequests()).toMatchObject([{ type: 'delete' }]);
    });

    test('a damaged queue record does not prevent a revoke', async () => {
        const services = createTestServices({ isSignedIn: true });
        services.keyValueStore.items.set('requestQueue:letters', '{"requests":');
        const { dispatch } = await startDevice([createSentLetter({ id: letterId })], services);

        expect(await dispatch(revokeLetter(letterId))).toBe(true);
    });
});

describe('refreshing sent letters', () => {
    test('stores the open count', async () => {
        const letter = createSentLetter();
        const { dispatch, listLetters, services } = await startDevice([letter]);
        await services.sharedLetters.recordLetterOpen(letter.remoteId);

        await dispatch(refreshRecentLetters());

        expect(listLetters()[0]).toMatchObject({ openCount: 1, revoked: false, updatedAt: letter.updatedAt });
    });

    test('marks a letter that another device deleted as revoked', async () => {
        const { dispatch, listLetters, server } = await startDevice([createSentLetter({ id: letterId })]);
        server.letters.clear();

        await dispatch(refreshSentLetter(letterId));

        expect(listLetters()[0].revoked).toBe(true);
    });
});

describe('after an account is deleted', () => {
    const createLetters = () => [
        createSentLetter({ id: letterId }),
        createSentLetter({ id: 'other', ownerId: 'other-user' }),
    ];

    test('only its letters are revoked, and its requests are dropped', async () => {
        const { dispatch, listLetters, listRequests, services } = await startDevice(createLetters());
        services.connectivity.setOnline(false);
        await dispatch(revokeLetter(letterId));

        await dispatch(markAccountLettersRevoked(TEST_ACCOUNT.uid));

        expect(listLetters().filter(letter => letter.revoked)).toMatchObject([{ id: letterId }]);
        expect(listRequests()).toEqual([]);
    });

    test('deleting all letters queues deletes for the other accounts alone', async () => {
        const { dispatch, listLetters, listRequests } = await startDevice(createLetters());
        await dispatch(markAccountLettersRevoked(TEST_ACCOUNT.uid));

        await dispatch(deleteAllLetters());

        expect(listLetters()).toEqual([]);
        expect(listRequests()).toMatchObject([{ type: 'delete', ownerId: 'other-user' }]);
    });
});

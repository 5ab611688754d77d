import { decryptLetter } from '~/letters/cipher';
import { convertToBase64Url } from '~/letters/link';
import { revokeLink, sendLetter } from '~/store/actions/letterDelivery';
import { refreshSentLetters } from '~/store/actions/letterListing';
import { selectLinkStatus, selectUnmatchedLinks } from '~/store/reducers/letterListing';

import { PROJECT_ID } from '../../../dev/localConfig';
import { createLetterContent } from '../../../test/letters/contentFactories';
import { createTestLetter } from '../../../test/letters/letterFactories';
import { startFirestoreProxy } from '../../../test/letters/startFirestoreProxy';
import { startLetterDevice, startLetterStore } from '../../../test/letters/startLetterStore';
import { createEmulatorAccount } from '../../../test/services/createEmulatorAccount';
import { createEmulatorTestServices } from '../../../test/services/createEmulatorTestServices';

const letterId = 'letter';
const DAY_MS = 24 * 60 * 60 * 1000;
const FUTURE_TIME = '2100-01-01T00:00:00.000Z';

let proxy;
let account;
let device;

async function startSignedInDevice(letters) {
    const services = createEmulatorTestServices({ ports: { firestore: proxy.port } });
    await services.auth.signIn(account);
    return startLetterDevice(letters, services);
}

function sendDraft(options) {
    return device.dispatch(sendLetter({ letterId, options }));
}

// The emulator treats the token "owner" as the Admin SDK.
async function exhaustQuota() {
    const documentsUrl = `${proxy.url}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
    const fields = {
        letterCount: { integerValue: 200 },
        sizeBytes: { integerValue: 0 },
        resetsAt: { timestampValue: FUTURE_TIME },
    };
    await fetch(`${documentsUrl}/usage/${account.uid}`, {
        method: 'PATCH',
        headers: { Authorization: 'Bearer owner' },
        body: JSON.stringify({ fields }),
    });
}

beforeEach(async () => {
    proxy = await startFirestoreProxy();
    account = await createEmulatorAccount();
    device = await startSignedInDevice([createTestLetter({ id: letterId })]);
});

afterEach(async () => {
    jest.useRealTimers();
    jest.restoreAllMocks();
    await proxy.stopProxy();
});

describe('through a faulty connection', () => {
    test('a send that failed is not uploaded when the connection returns', async () => {
        jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
        proxy.setFault('connectionReset');
        await expect(sendDraft()).rejects.toMatchObject({ code: 'offline' });

        proxy.setFault('none');
        await jest.advanceTimersByTimeAsync(60_000);
        const [letter] = (await startLetterStore(device.services)).listLetters();

        expect(letter.status).toBe('draft');
        expect(await device.services.sharedLetters.getSharedLetter(letter.pendingSend.remoteId)).toBeNull();
    });

    test('a second send after a lost response reuses the stored document, and its key decrypts it', async () => {
        const { crypto, sharedLetters } = device.services;
        proxy.setFault('lostCommitReply');
        await expect(sendDraft()).rejects.toMatchObject({ code: 'offline' });
        const { remoteId } = device.listLetters()[0].pendingSend;
        const storedDocument = await sharedLetters.getSharedLetter(remoteId);

        proxy.setFault('none');
        await sendDraft();

        const [letter] = device.listLetters();
        expect(letter).toMatchObject({ status: 'sent', remoteId });
        expect(await decryptLetter(crypto, storedDocument, convertToBase64Url(letter.shareKey))).toEqual(
            createLetterContent(),
        );
    });

    test.each([
        ['a send', () => sendDraft()],
        ['a read', () => device.services.sharedLetters.getSharedLetter('A'.repeat(22))],
    ])('%s times out within 15 s when the server never responds', async (_, sendRequest) => {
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

    test.each([
        ['status500', 'server-error'],
        ['status503', 'server-error'],
        ['status401', 'session-expired'],
    ])('a send that gets %s rejects with %s', async (faultName, code) => {
        proxy.setFault(faultName);

        await expect(sendDraft()).rejects.toMatchObject({ code });
    });
});

test('a send over the quota rejects with the time at which it resets', async () => {
    await exhaustQuota();

    await expect(sendDraft()).rejects.toMatchObject({ code: 'quota-exceeded', quotaResetsAt: FUTURE_TIME });
});

test("a 1-day link from a phone whose clock is two days behind expires a day after the server's time", async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 2 * DAY_MS);

    await sendDraft({ expiryDays: 1 });

    expect((Date.parse(device.listLetters()[0].expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(3);
});

test('a letter that was read and then revoked has its final open count', async () => {
    const { dispatch, listLetters, services } = device;
    await sendDraft();
    await services.sharedLetters.recordLetterOpen(listLetters()[0].remoteId);

    await dispatch(revokeLink(listLetters()[0]));
    await dispatch(refreshSentLetters());

    expect(listLetters()).toMatchObject([{ revoked: true, openCount: 1, isOpenCountFinal: true }]);
});

test('a letter with an opening date is listed as scheduled', async () => {
    await sendDraft({ opensAt: FUTURE_TIME, expiryDays: 1 });

    await device.dispatch(refreshSentLetters());

    const [letter] = device.listLetters();
    expect(selectLinkStatus(device.getState(), letter)).toMatchObject({ isScheduled: true, isOpenCountKnown: true });
});

test('a recipient gets only the date of a scheduled letter', async () => {
    const { sharedLetters } = createEmulatorTestServices();

    await sendDraft({ opensAt: FUTURE_TIME });

    const [{ remoteId }] = device.listLetters();
    await expect(sharedLetters.getSharedLetter(remoteId)).rejects.toMatchObject({ code: 'permission-denied' });
    expect(await sharedLetters.getReaderData(remoteId)).toMatchObject({ opensAt: FUTURE_TIME });
});

test('a link that a second phone revokes is listed as revoked on the first', async () => {
    await sendDraft();
    const secondDevice = await startSignedInDevice([]);
    await secondDevice.dispatch(refreshSentLetters());
    const [link] = selectUnmatchedLinks(secondDevice.getState());

    await secondDevice.dispatch(revokeLink({ remoteId: link.id, ownerId: account.uid }));
    await device.dispatch(refreshSentLetters());

    expect(device.listLetters()).toMatchObject([{ remoteId: link.id, revoked: true }]);
    await expect(device.services.sharedLetters.getReaderData(link.id)).rejects.toMatchObject({ code: 'revoked' });
});

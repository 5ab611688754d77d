import { setImmediate as waitForIdle } from 'node:timers/promises';

import { encryptBackup } from '~/storage/letterBackup';
import { sendDeliveryRequests, startDeliveryRetries } from '~/store/actions/deliveryRequests';
import { restoreLetterBackup } from '~/store/actions/letterBackup';
import {
    deleteAllLetters,
    deleteLetter,
    deleteLetterPermanently,
    markAccountLettersRevoked,
    restoreLetters,
} from '~/store/actions/letterDeletion';
import { revokeLink } from '~/store/actions/letterDelivery';
import { deliveryRequestCollection } from '~/store/reducers/collections';

import requestQueues from '../../../test/fixtures/version1/requestQueues.json';
import { createSentLetter, createTestLetter, storeLetters } from '../../../test/letters/letterFactories';
import { startLetterDevice, startLetterStore } from '../../../test/letters/startLetterStore';
import { listDataKeys } from '../../../test/listDataKeys';
import { TEST_ACCOUNT } from '../../../test/services/createMemoryBackendServices';
import { createTestServices } from '../../../test/services/createTestServices';

const letter = createSentLetter();

async function revokeOffline({ dispatch, services }, sentLetter) {
    services.connectivity.setOnline(false);
    await expect(dispatch(revokeLink(sentLetter))).rejects.toMatchObject({ code: 'offline' });
}

afterEach(() => jest.useRealTimers());

describe('a revoke', () => {
    test('of an already deleted document completes', async () => {
        const { dispatch, listLetters, listRequests, server } = await startLetterDevice([letter]);
        server.letters.clear();

        await dispatch(revokeLink(letter));

        expect(listLetters()[0].revoked).toBe(true);
        expect(listRequests()).toEqual([]);
    });

    test('that the server failed is retried without a change of connection', async () => {
        jest.useFakeTimers();
        const { dispatch, listLetters, server } = await startLetterDevice([letter]);
        const stopRetries = dispatch(startDeliveryRetries());
        server.setFailureCode('server-error');
        await expect(dispatch(revokeLink(letter))).rejects.toMatchObject({ code: 'server-error' });

        server.setFailureCode(null);
        await jest.advanceTimersByTimeAsync(60_000);
        stopRetries();

        expect(listLetters()[0].revoked).toBe(true);
    });

    test.each([
        ['denied', ({ server }) => (server.letters.get(letter.remoteId).ownerId = 'other-user')],
        ['damaged', ({ keyValueStore }) => keyValueStore.items.set(`deliveryRequest:${letter.remoteId}`, '{"id":')],
    ])('that is %s does not block the next one', async (_, breakFirstRequest) => {
        const nextLetter = createSentLetter();
        const device = await startLetterDevice([letter, nextLetter]);
        await revokeOffline(device, letter);
        await revokeOffline(device, nextLetter);
        breakFirstRequest(device.services);

        device.services.connectivity.setOnline(true);
        const { listLetters } = await startLetterStore(device.services);

        expect(listLetters().filter(({ revoked }) => revoked)).toMatchObject([{ id: nextLetter.id }]);
    });

    test('on a full disk is sent, and the letter shows as revoked', async () => {
        const { dispatch, listLetters, server, services } = await startLetterDevice([letter]);
        services.keyValueStore.setDiskFull(true);

        await dispatch(revokeLink(letter));

        expect([server.letters.get(letter.remoteId).revoked, listLetters()[0].revoked]).toEqual([true, true]);
    });

    test('that can be neither stored nor sent rejects with disk-full, and is not shown as queued', async () => {
        const { dispatch, listRequests, services } = await startLetterDevice([letter]);
        services.keyValueStore.setDiskFull(true);
        services.connectivity.setOnline(false);

        await expect(dispatch(revokeLink(letter))).rejects.toMatchObject({ code: 'disk-full' });
        expect(listRequests()).toEqual([]);
    });
});

describe('the delete of a sent letter', () => {
    test('replaces its queued revoke', async () => {
        const device = await startLetterDevice([letter]);
        await revokeOffline(device, letter);

        await device.dispatch(deleteLetter(letter.id));

        expect(device.listRequests()).toMatchObject([{ type: 'delete' }]);
    });

    test('is sent when the connection returns', async () => {
        const { dispatch, server, services } = await startLetterDevice([letter]);
        const stopRetries = dispatch(startDeliveryRetries());
        services.connectivity.setOnline(false);
        await dispatch(deleteLetter(letter.id));
        await waitForIdle();
        const offlineLetterCount = server.letters.size;

        services.connectivity.setOnline(true);
        await waitForIdle();
        stopRetries();

        expect([offlineLetterCount, server.letters.size]).toEqual([1, 0]);
    });

    test('still invalidates its link after Undo, and the letter is restored as revoked', async () => {
        const { dispatch, listLetters, server } = await startLetterDevice([letter]);
        await dispatch(deleteLetter(letter.id));

        await dispatch(restoreLetters([letter.id]));
        await dispatch(sendDeliveryRequests());

        expect(listLetters()).toMatchObject([{ pages: letter.pages, status: 'sent', revoked: true }]);
        expect(server.letters.size).toBe(0);
    });

    test('still invalidates its link after the letter is restored from a backup', async () => {
        const { dispatch, listLetters, server, services } = await startLetterDevice([letter]);
        const passphrase = 'four quiet paper boats';
        const bytes = await encryptBackup(services.crypto, { letter: [letter] }, passphrase);
        await dispatch(deleteLetterPermanently(letter.id));

        await dispatch(restoreLetterBackup({ bytes, passphrase }));
        await dispatch(sendDeliveryRequests());

        expect(listLetters()).toMatchObject([{ title: 'Spring', revoked: true }]);
        expect(server.letters.size).toBe(0);
    });

    test('needs no free space when it is permanent', async () => {
        const { dispatch, server, services } = await startLetterDevice([letter]);
        services.keyValueStore.setDiskFull(true);

        await dispatch(deleteLetterPermanently(letter.id));

        expect([server.letters.size, listDataKeys(services.keyValueStore).length]).toEqual([0, 0]);
    });
});

describe('the request queues of version 1', () => {
    function createVersion1Services({ isOnline }) {
        const services = createTestServices({ isSignedIn: true });
        services.connectivity.setOnline(isOnline);
        Object.entries(requestQueues).forEach(([key, json]) => services.keyValueStore.items.set(key, json));
        return services;
    }

    test('become one record for each request that can be read', async () => {
        const services = createVersion1Services({ isOnline: false });
        await startLetterStore(services);

        const { listRequests } = await startLetterStore(services);

        expect(listRequests()).toMatchObject([
            { id: 'salvagedRevoke00000000', type: 'revoke', ownerId: 'test-user' },
            { id: 'queuedRevoke0000000000', type: 'revoke', ownerId: 'test-user' },
            { id: 'queuedDelete0000000000', type: 'delete', ownerId: 'other-user' },
            { id: 'abandonedUpload0000000', type: 'delete', ownerId: 'test-user' },
        ]);
    });

    test('are not migrated again once their requests have completed', async () => {
        const services = createVersion1Services({ isOnline: true });
        await startLetterStore(services);
        services.connectivity.setOnline(false);

        const { listRequests } = await startLetterStore(services);

        expect(listRequests()).toMatchObject([{ ownerId: 'other-user' }]);
    });

    test('leave a corrupt queue as an unreadable request', async () => {
        const { getState } = await startLetterStore(createVersion1Services({ isOnline: true }));

        expect(deliveryRequestCollection.selectUnreadableCount(getState())).toBe(1);
    });

    test('are sent on a full disk too', async () => {
        const services = createVersion1Services({ isOnline: true });
        await storeLetters(services, [createSentLetter({ remoteId: 'queuedRevoke0000000000' })]);
        services.keyValueStore.setDiskFull(true);

        await startLetterStore(services);

        expect(services.server.letters.get('queuedRevoke0000000000').revoked).toBe(true);
    });
});

describe('after an account is deleted', () => {
    const otherLetter = createSentLetter({ ownerId: 'other-user' });

    test('only its letters are revoked, and its requests are dropped', async () => {
        const device = await startLetterDevice([letter, otherLetter]);
        await revokeOffline(device, letter);

        await device.dispatch(markAccountLettersRevoked(TEST_ACCOUNT.uid));

        expect(device.listLetters().filter(({ revoked }) => revoked)).toMatchObject([{ id: letter.id }]);
        expect(device.listRequests()).toEqual([]);
    });

    test("deleteAllLetters leaves only another account's letter, without a request, and needs no free space", async () => {
        const deletedLetter = createTestLetter({ deletedAt: new Date().toISOString() });
        const letters = [letter, otherLetter, createTestLetter(), deletedLetter];
        const { dispatch, listLetters, services } = await startLetterDevice(letters);
        services.keyValueStore.items.set('letter:damaged', '{"id":');
        services.keyValueStore.setDiskFull(true);

        await dispatch(deleteAllLetters(TEST_ACCOUNT.uid, new Date().toISOString()));

        expect(listLetters()).toMatchObject([otherLetter]);
        expect(listDataKeys(services.keyValueStore)).toEqual([`letter:${otherLetter.id}`]);
    });
});

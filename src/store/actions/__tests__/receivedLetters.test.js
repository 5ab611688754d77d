import { createStore } from '~/store/createStore';
import { keptLetterCollection } from '~/store/reducers/collections';
import { selectReceivedLetters } from '~/store/reducers/receivedLetters';

import { createLetterContent } from '../../../../test/letters/contentFactories';
import { changeKeyCharacter, publishLetter } from '../../../../test/letters/publishLetter';
import { FAULT_CASES, injectFaultAtEachStep } from '../../../../test/phone/injectFaults';
import { createTestServices } from '../../../../test/services/createTestServices';
import { createLetterBackup, restoreLetterBackup } from '../letterBackup';
import { fetchReceivedLetter } from '../reader';
import {
    checkReceivedLinks,
    deleteAllReceivedLetters,
    keepLetter,
    loadReceivedLetters,
    MAX_CHECKED_LINK_COUNT,
    removeReceivedLetter,
    undoReceivedRemoval,
} from '../receivedLetters';

const CONTENT = createLetterContent({ to: 'Grandma', from: 'Dad', canKeep: true });
const PAST_TIME = '2020-01-01T00:00:00.000Z';
const FUTURE_TIME = '2100-01-01T00:00:00.000Z';

function startDevice(services = createTestServices()) {
    const { dispatch, getState } = createStore(services);

    return {
        services,
        dispatch,
        listReceived: () => selectReceivedLetters(getState()),
        listKeptRecords: () => keptLetterCollection.selectAllStored(getState()),
        readStoredText: () => [...services.keyValueStore.items.values()].join(),
    };
}

async function receiveLetter({ services, dispatch }, fields) {
    const { id, link } = await publishLetter(services, { content: CONTENT, ...fields });
    const letter = await dispatch(fetchReceivedLetter(link));
    return { id, link, letter, serverDocument: services.server.letters.get(id) };
}

async function receiveAndKeepLetter(device) {
    const { id, letter } = await receiveLetter(device);
    await device.dispatch(keepLetter(id, letter));
    return id;
}

let device;

beforeEach(() => {
    device = startDevice();
});

describe('fetchReceivedLetter', () => {
    test('stores the link and From, and no content', async () => {
        const { link } = await receiveLetter(device);

        expect(device.listReceived()).toMatchObject([{ link, from: 'Dad' }]);
        expect(device.readStoredText()).toContain(link);
        expect(device.readStoredText()).not.toMatch(/Spring|garden|Grandma/);
    });

    test('a wrong key does not replace the stored link', async () => {
        const { link } = await receiveLetter(device);

        await expect(device.dispatch(fetchReceivedLetter(changeKeyCharacter(link)))).rejects.toThrow('did not decrypt');

        expect(device.listReceived()).toMatchObject([{ link }]);
    });

    test('marks a listed link that was revoked', async () => {
        const { link, serverDocument } = await receiveLetter(device);
        serverDocument.revoked = true;

        await expect(device.dispatch(fetchReceivedLetter(link))).rejects.toMatchObject({ code: 'revoked' });

        expect(device.listReceived()).toMatchObject([{ endReason: 'revoked' }]);
    });

    test('reads the letter after the session has expired', async () => {
        jest.spyOn(device.services.sharedLetters, 'getSharedLetter').mockRejectedValue({ code: 'session-expired' });

        expect((await receiveLetter(device)).letter).toEqual(CONTENT);
    });
});

describe('checkReceivedLinks', () => {
    test.each([
        ['revoked', { revoked: true }],
        ['expired', { expiresAt: PAST_TIME }],
    ])('marks a link as %s', async (endReason, changes) => {
        Object.assign((await receiveLetter(device)).serverDocument, changes);

        await device.dispatch(checkReceivedLinks());

        expect(device.listReceived()).toMatchObject([{ endReason }]);
    });

    test('marks no link when the server fails', async () => {
        await receiveLetter(device);
        device.services.server.setFailureCode('server-error');

        await device.dispatch(checkReceivedLinks());

        expect(device.listReceived()[0].endReason).toBeUndefined();
    });

    test('clears opensAt once the letter can be opened', async () => {
        const { serverDocument } = await receiveLetter(device, { opensAt: FUTURE_TIME });
        expect(device.listReceived()).toMatchObject([{ opensAt: FUTURE_TIME }]);
        serverDocument.opensAt = PAST_TIME;

        await device.dispatch(checkReceivedLinks());

        expect(device.listReceived()[0].opensAt).toBeUndefined();
    });

    test('makes at most MAX_CHECKED_LINK_COUNT requests', async () => {
        await Promise.all(Array.from({ length: MAX_CHECKED_LINK_COUNT + 1 }, () => receiveLetter(device)));
        const getReaderData = jest.spyOn(device.services.sharedLetters, 'getReaderData');

        await device.dispatch(checkReceivedLinks());

        expect(getReaderData).toHaveBeenCalledTimes(MAX_CHECKED_LINK_COUNT);
    });

    test('does not store a link that is removed during the check', async () => {
        const { id, link, serverDocument } = await receiveLetter(device);
        serverDocument.revoked = true;

        await Promise.all([device.dispatch(checkReceivedLinks()), device.dispatch(removeReceivedLetter(id))]);

        expect(device.readStoredText()).not.toContain(link);
    });
});

test.each([false, undefined])('keepLetter rejects when canKeep is %s', async canKeep => {
    const { id, letter } = await receiveLetter(device, { content: { ...CONTENT, canKeep } });

    await expect(device.dispatch(keepLetter(id, letter))).rejects.toMatchObject({ code: 'keep-not-allowed' });

    expect(device.readStoredText()).not.toContain('garden');
});

test('undoReceivedRemoval restores a kept letter as one row', async () => {
    const undoWrites = await device.dispatch(removeReceivedLetter(await receiveAndKeepLetter(device)));
    expect(device.listReceived()).toEqual([]);

    await device.dispatch(undoReceivedRemoval(undoWrites));

    expect(device.listReceived()).toMatchObject([CONTENT]);
});

test.each(FAULT_CASES)('a $fault on $platform during a removal does not lose the kept copy', faultCase =>
    injectFaultAtEachStep(faultCase, {
        setUp: services => receiveAndKeepLetter(startDevice(services)),
        runTask: (services, id) => startDevice(services).dispatch(removeReceivedLetter(id)),
        async verifyState(services) {
            const restartedDevice = startDevice(services);
            await restartedDevice.dispatch(loadReceivedLetters());
            expect(restartedDevice.listKeptRecords()).toMatchObject([CONTENT]);
        },
    }),
);

describe('a backup', () => {
    const passphrase = 'four quiet paper boats';

    async function createBackupBytes() {
        const { fileName } = await device.dispatch(createLetterBackup({ passphrase }));
        return device.services.cacheStore.readFile(fileName);
    }

    test('restores a kept letter on another device', async () => {
        await receiveAndKeepLetter(device);
        const bytes = await createBackupBytes();
        const newDevice = startDevice();

        const result = await newDevice.dispatch(restoreLetterBackup({ bytes, passphrase }));

        expect(newDevice.listReceived()).toMatchObject([{ ...CONTENT, plainText: 'The garden is in bloom.' }]);
        expect(result).toMatchObject({ restoredCount: 1 });
    });

    test('does not count a kept letter that the device already has', async () => {
        await receiveAndKeepLetter(device);
        const bytes = await createBackupBytes();

        expect(await device.dispatch(restoreLetterBackup({ bytes, passphrase }))).toMatchObject({ restoredCount: 0 });
    });

    test('restores a kept letter from Recently Deleted', async () => {
        const id = await receiveAndKeepLetter(device);
        const bytes = await createBackupBytes();
        await device.dispatch(removeReceivedLetter(id));

        await device.dispatch(restoreLetterBackup({ bytes, passphrase }));

        expect(device.listReceived()).toMatchObject([CONTENT]);
    });
});

describe('deleteAllReceivedLetters', () => {
    test('removes the links and the kept letters, those in Recently Deleted too', async () => {
        await receiveAndKeepLetter(device);
        await device.dispatch(removeReceivedLetter(await receiveAndKeepLetter(device)));

        await device.dispatch(deleteAllReceivedLetters(FUTURE_TIME));

        expect(device.readStoredText()).not.toMatch(/garden|#k=/);
    });

    test('leaves a letter that arrived after requestedAt', async () => {
        await receiveAndKeepLetter(device);

        await device.dispatch(deleteAllReceivedLetters(PAST_TIME));

        expect(device.listReceived()).toMatchObject([CONTENT]);
    });
});

import * as keyDerivation from '~/letters/keyDerivation';
import { createDeliveryRequest } from '~/storage/deliveryRequestRecord';
import { encryptBackup } from '~/storage/letterBackup';
import { selectDeliveryState } from '~/store/reducers/letters';

import { createPage } from '../../../../test/letters/contentFactories';
import { createSentLetter, createTestLetter } from '../../../../test/letters/letterFactories';
import { startLetterDevice, startLetterStore } from '../../../../test/letters/startLetterStore';
import { FAULT_CASES, injectFaultAtEachStep } from '../../../../test/phone/injectFaults';
import { createNodeCrypto } from '../../../../test/services/createNodeCrypto';
import { createTestServices } from '../../../../test/services/createTestServices';
import { queueDeliveryRequest } from '../deliveryRequests';
import { createLetterBackup, restoreLetterBackup } from '../letterBackup';
import { deleteLetter } from '../letterDeletion';
import { refreshSentLetters } from '../letterListing';

const passphrase = 'four quiet paper boats';

// The fault tests restore one file at every step, and each derivation of its key takes 600,000 iterations.
beforeAll(() => {
    const { deriveKeyBytes } = keyDerivation;
    const keysByInput = {};
    jest.spyOn(keyDerivation, 'deriveKeyBytes').mockImplementation(
        (crypto, secret, salt) => (keysByInput[`${secret}:${salt}`] ??= deriveKeyBytes(crypto, secret, salt)),
    );
});

async function createBackupBytes({ dispatch, services }) {
    const { fileName } = await dispatch(createLetterBackup({ passphrase }));
    return services.cacheStore.readFile(fileName);
}

function createOfflineServices(options) {
    const services = createTestServices({ isSignedIn: true, ...options });
    services.connectivity.setOnline(false);
    return services;
}

function createDraft(id, text) {
    return createTestLetter({ id, pages: [createPage(text)] });
}

function describeLetters({ getState, listLetters }) {
    return listLetters()
        .map(letter => `${selectDeliveryState(getState(), letter)}: ${letter.plainText}`)
        .sort();
}

test('a backup file is named after the app and the date', async () => {
    const { dispatch } = await startLetterDevice([createTestLetter()]);

    const { fileName } = await dispatch(createLetterBackup({ passphrase }));

    expect(fileName).toMatch(/^Deckle Letters \d{4}-\d\d-\d\d\.deckle$/);
});

test('a restore keeps both versions of a letter', async () => {
    const bytes = await createBackupBytes(await startLetterDevice([createDraft('letter', 'Erased')]));
    const device = await startLetterDevice([createDraft('letter', 'Current')]);

    const result = await device.dispatch(restoreLetterBackup({ bytes, passphrase }));

    expect(describeLetters(device)).toEqual(['unsent: Current', 'unsent: Erased']);
    expect(result).toMatchObject({ restoredCount: 1, copyCount: 1 });
});

test('a restore does not count a letter that the device already has', async () => {
    const device = await startLetterDevice([createTestLetter()]);
    const bytes = await createBackupBytes(device);

    expect(await device.dispatch(restoreLetterBackup({ bytes, passphrase }))).toMatchObject({ restoredCount: 0 });
});

test('a queued revoke is sent by the device that restores the backup', async () => {
    const letter = createSentLetter();
    const oldDevice = await startLetterDevice([letter], createOfflineServices());
    await oldDevice.dispatch(queueDeliveryRequest(createDeliveryRequest('revoke', letter)));
    const newDevice = await startLetterDevice([], createOfflineServices({ server: oldDevice.server }));

    await newDevice.dispatch(restoreLetterBackup({ bytes: await createBackupBytes(oldDevice), passphrase }));
    expect(selectDeliveryState(newDevice.getState(), letter)).toBe('revoking');
    newDevice.services.connectivity.setOnline(true);
    await newDevice.dispatch(refreshSentLetters());

    expect(oldDevice.server.letters.get(letter.remoteId).revoked).toBe(true);
});

test('a backup omits a letter in Recently Deleted, but not the queued delete of its link', async () => {
    const letter = createSentLetter();
    const oldDevice = await startLetterDevice([letter, createDraft('draft', 'Kept')], createOfflineServices());
    await oldDevice.dispatch(deleteLetter(letter.id));
    const newDevice = await startLetterDevice([], createOfflineServices());

    await newDevice.dispatch(restoreLetterBackup({ bytes: await createBackupBytes(oldDevice), passphrase }));

    expect([describeLetters(newDevice), newDevice.listDeletedLetters()]).toEqual([['unsent: Kept'], []]);
    expect(newDevice.listRequests()).toMatchObject([{ id: letter.remoteId, type: 'delete' }]);
});

test.each(FAULT_CASES)(
    'a $fault on $platform at any step loses nothing, and a second restore completes it',
    async faultCase => {
        const sentLetter = createSentLetter({ id: 'sent', pages: [createPage('Sent')] });
        const localLetters = [createDraft('edited', 'Current'), createDraft('sent', 'Sent')];
        const recordsByKind = {
            letter: [createDraft('edited', 'Erased'), sentLetter, createDraft('missing', 'Missing')],
            deliveryRequest: [createDeliveryRequest('revoke', sentLetter)],
        };
        const bytes = await encryptBackup(createNodeCrypto(), recordsByKind, passphrase);

        await injectFaultAtEachStep(faultCase, {
            createServices: createOfflineServices,
            setUp: services => startLetterDevice(localLetters, services),
            runTask: (services, device) => device.dispatch(restoreLetterBackup({ bytes, passphrase })),
            async verifyState(services) {
                const device = await startLetterStore(services);
                const keptLetters = ['unsent: Current', expect.stringMatching(/^(unsent|revoking): Sent$/)];
                expect(describeLetters(device)).toEqual(expect.arrayContaining(keptLetters));

                await device.dispatch(restoreLetterBackup({ bytes, passphrase }));

                expect(describeLetters(device)).toEqual([
                    'revoking: Sent',
                    'unsent: Current',
                    'unsent: Erased',
                    'unsent: Missing',
                ]);
            },
        });
    },
);

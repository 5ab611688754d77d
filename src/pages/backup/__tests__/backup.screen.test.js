import { act, screen, waitFor } from '@testing-library/react-native';

import { encryptBackup } from '~/storage/letterBackup';

import { createSentLetter, createTestLetter } from '../../../../test/letters/letterFactories';
import { fillField, openTab, renderLetters, revokeShownLetter } from '../../../../test/letters/letterScreens';
import { pressControl } from '../../../../test/renderApp';
import { createNodeCrypto } from '../../../../test/services/createNodeCrypto';
import { createTestServices } from '../../../../test/services/createTestServices';

const PASSPHRASE = 'four quiet paper boats';

async function openBackupScreen(options) {
    const app = await renderLetters(options);
    await pressControl(app.user, 'Settings');
    await pressControl(app.user, /^Letter backup/);
    return app;
}

async function createBackup(user, passphrase, confirmation = passphrase) {
    await fillField(user, 'New passphrase', passphrase);
    await fillField(user, 'Repeat passphrase', confirmation);
    await pressControl(user, 'Create backup');
}

async function chooseFile({ user, services }, bytes) {
    services.documentPicker.queueDocument({ fileName: 'letters.deckle', bytes });
    await pressControl(user, 'Choose a backup file');
}

async function submitPassphrase(user, passphrase) {
    await fillField(user, 'Passphrase', passphrase);
    await pressControl(user, 'Restore');
}

// Suspends the next key derivation. The returned function resumes it and waits for the work that follows it.
function pauseKeyDerivation({ crypto: { subtle } }) {
    const deriveBits = subtle.deriveBits.bind(subtle);
    const spies = ['deriveBits', 'importKey', 'encrypt', 'decrypt', 'digest'].map(name => jest.spyOn(subtle, name));
    let resumeDerivation;
    const pause = new Promise(resolve => (resumeDerivation = resolve));
    spies[0].mockImplementationOnce((...args) => pause.then(() => deriveBits(...args)));

    return async () => {
        await waitFor(() => expect(spies[0]).toHaveBeenCalled());
        resumeDerivation();
        for (const spy of spies) {
            await act(() => Promise.all(spy.mock.results.map(result => result.value)));
        }
    };
}

let backupBytes;

beforeAll(async () => {
    backupBytes = await encryptBackup(createNodeCrypto(), { letter: [createTestLetter()] }, PASSPHRASE);
});

afterEach(() => jest.restoreAllMocks());

test('after a restore on a second device, a sent letter opens and its link can be revoked', async () => {
    const letter = createSentLetter();
    const firstDevice = await openBackupScreen({ letters: [letter] });
    const { server, sharing } = firstDevice.services;
    await createBackup(firstDevice.user, PASSPHRASE);
    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    screen.unmount();

    const { user, services } = await openBackupScreen({ services: createTestServices({ isSignedIn: true, server }) });
    await chooseFile({ user, services }, sharing.sharedFiles[0].bytes);
    await submitPassphrase(user, PASSPHRASE);
    await screen.findByText('1 letter restored');
    await pressControl(user, 'Done');
    await pressControl(user, 'Back');
    await pressControl(user, 'Back');
    await openTab(user, 'Sent');
    await pressControl(user, 'Spring');
    expect(await screen.findByText('The garden is in bloom.')).toBeOnTheScreen();
    await pressControl(user, 'Share');
    await revokeShownLetter(user);

    await waitFor(() => expect(server.letters.get(letter.remoteId).revoked).toBe(true));
});

test('a finished backup is confirmed with its letter count', async () => {
    const { user } = await openBackupScreen({ letters: [createTestLetter()] });

    await createBackup(user, PASSPHRASE);

    expect(await screen.findByText(/^Backup created with 1 letter\./)).toBeOnTheScreen();
});

test('the form of the next backup is empty', async () => {
    const { user } = await openBackupScreen({ letters: [createTestLetter()] });
    await createBackup(user, PASSPHRASE);

    await pressControl(user, 'Make a new backup');

    expect(screen.getByLabelText('New passphrase')).toHaveDisplayValue('');
});

test.each([
    ['short', 'short', /^Use at least 10 characters/],
    [PASSPHRASE, 'four quiet paper goats', 'The two passphrases don’t match.'],
])('no backup is made for the passphrase %j repeated as %j', async (passphrase, confirmation, expectedMessage) => {
    const { user, services } = await openBackupScreen({ letters: [createTestLetter()] });

    await createBackup(user, passphrase, confirmation);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(services.sharing.sharedFiles).toEqual([]);
});

describe('a wrong passphrase', () => {
    async function submitWrongPassphrase() {
        const { user, services } = await openBackupScreen();
        await chooseFile({ user, services }, backupBytes);
        const expectedItems = new Map(services.keyValueStore.items);
        await submitPassphrase(user, 'four quiet paper goats');
        await screen.findByText('That passphrase doesn’t open this backup.');
        return { user, services, expectedItems };
    }

    test('changes nothing', async () => {
        const { services, expectedItems } = await submitWrongPassphrase();

        expect(services.keyValueStore.items).toEqual(expectedItems);
    });

    test('can be corrected', async () => {
        const { user } = await submitWrongPassphrase();

        await submitPassphrase(user, PASSPHRASE);

        expect(await screen.findByText('1 letter restored')).toBeOnTheScreen();
    });
});

test('a truncated file is rejected before the passphrase prompt', async () => {
    const app = await openBackupScreen();

    await chooseFile(app, backupBytes.slice(0, -20));

    expect(await screen.findByText('That backup is damaged or incomplete. Nothing was changed.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Passphrase')).not.toBeOnTheScreen();
});

test('Cancel during a backup enables the form immediately and opens no share sheet', async () => {
    const { user, services } = await openBackupScreen({ letters: [createTestLetter()] });
    const finishKeyDerivation = pauseKeyDerivation(services);
    await createBackup(user, PASSPHRASE);

    await pressControl(user, 'Cancel');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen());
    await finishKeyDerivation();

    expect([services.sharing.sharedFiles, [...services.cacheStore.files]]).toEqual([[], []]);
});

test('Cancel during a restore changes nothing', async () => {
    const { user, services } = await openBackupScreen();
    await chooseFile({ user, services }, backupBytes);
    const expectedItems = new Map(services.keyValueStore.items);
    const finishKeyDerivation = pauseKeyDerivation(services);
    await submitPassphrase(user, PASSPHRASE);

    await pressControl(user, 'Cancel');
    await finishKeyDerivation();

    expect(services.keyValueStore.items).toEqual(expectedItems);
});

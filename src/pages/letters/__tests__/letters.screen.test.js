import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import jsQR from 'jsqr';
import QRCode from 'react-native-qrcode-svg';

import { parseLetterLink } from '~/letters/link';

import { emitAppState } from '../../../../test/emitAppState';
import { createPage } from '../../../../test/letters/contentFactories';
import { openOnSecondDevice, sendThroughEmulators } from '../../../../test/letters/emulatorDelivery';
import { createSentLetter, createTestLetter } from '../../../../test/letters/letterFactories';
import {
    fillField,
    findShownLink,
    listLetterTitles,
    listRowTitles,
    renderLetters,
    revokeShownLetter,
} from '../../../../test/letters/letterScreens';
import { decodePixels } from '../../../../test/pixels/renderPixels';
import { pressControl, restartApp } from '../../../../test/renderApp';
import { TEST_ACCOUNT } from '../../../../test/services/createMemoryBackendServices';
import { createTestServices } from '../../../../test/services/createTestServices';
import { signInThroughForm } from '../../../../test/signInThroughForm';

jest.mock('../editor/dom/PaperEditor', () => require('../../../../test/letters/FakePaperEditor'));

function readStoredLetters({ keyValueStore }) {
    return [...keyValueStore.items].filter(([key]) => key.startsWith('letter:')).map(([, json]) => JSON.parse(json));
}

async function openLetter(letter = createTestLetter(), services = undefined) {
    const app = await renderLetters({ letters: [letter], services });
    await pressControl(app.user, letter.title || 'Untitled');
    return app;
}

async function pressTwice(name) {
    const button = await screen.findByRole('button', { name });
    fireEvent.press(button);
    fireEvent.press(button);
}

describe('the collection', () => {
    test('sent rows say whether a letter was opened, revoked or has expired', async () => {
        const overrides = [{}, { openCount: 2 }, { revoked: true }, { expiresAt: '2026-03-15T12:00:00.000Z' }];
        await renderLetters({ letters: overrides.map(createSentLetter) });

        for (const label of ['Not opened yet', 'Opened', 'Never opened · Revoked', 'Never opened · Expired']) {
            expect(await screen.findByText(new RegExp(`2026 · ${label}$`))).toBeOnTheScreen();
        }
    });

    test('search covers all three tabs from the first character', async () => {
        const letters = [
            createTestLetter({ title: 'Zinnias' }),
            createTestLetter({ title: 'Zurich', status: 'private' }),
            createSentLetter({ title: 'Zest' }),
            createTestLetter(),
        ];
        const { user } = await renderLetters({ letters });

        await fillField(user, 'Search letters', 'z');

        expect(await screen.findByText('3 letters found')).toBeOnTheScreen();
        expect(listRowTitles().sort()).toEqual(['Zest', 'Zinnias', 'Zurich']);
    });

    test('a long list mounts only the rows near the screen', async () => {
        await renderLetters({ letters: Array.from({ length: 300 }, () => createTestLetter()) });

        expect((await screen.findAllByText('Spring')).length).toBeLessThan(30);
    });

    test('deleting a sent letter asks first, then removes it from the server too', async () => {
        const { user, services } = await renderLetters({ letters: [createSentLetter()] });

        await pressControl(user, 'Delete Spring');
        await screen.findByText(/Its link will stop working too/);
        await pressControl(user, 'Delete');

        expect(await screen.findByText('No sent letters yet')).toBeOnTheScreen();
        await waitFor(() => expect(services.server.letters.size).toBe(0));
    });

    test('deleting a sent letter offline says that its link still works, until the connection returns', async () => {
        const { user, services } = await renderLetters({ letters: [createSentLetter()] });
        services.connectivity.setOnline(false);
        await pressControl(user, 'Delete Spring');
        await pressControl(user, 'Delete');
        await screen.findByText(/Its link still works until Deckle can connect/);

        services.connectivity.setOnline(true);

        await waitFor(() => expect(services.server.letters.size).toBe(0));
    });
});

describe('autosave', () => {
    test('saves a word that is typed just before going back', async () => {
        const { user, services } = await openLetter();

        await fillField(user, 'Letter text', 'Lilac');
        await pressControl(user, 'Back');
        await screen.findByRole('button', { name: 'New letter' });

        expect(readStoredLetters(services)).toMatchObject([{ plainText: 'Lilac' }]);
    });

    test('saves a word that is typed just before the app goes to the background, where no timer runs', async () => {
        const { services } = await openLetter();

        fireEvent.changeText(await screen.findByLabelText('Letter text'), 'Lilac');
        emitAppState('background');
        await new Promise(setImmediate);

        expect(readStoredLetters(services)).toMatchObject([{ plainText: 'Lilac' }]);
    });

    test('saves a word on its own page when the page is turned at once', async () => {
        const { user, services } = await openLetter(createTestLetter({ pages: [createPage('One'), createPage('Two')] }));

        await fillField(user, 'Letter text', 'Lilac');
        await pressControl(user, 'Next page');

        await waitFor(() => expect(readStoredLetters(services)[0].pages).toEqual([createPage('Lilac'), createPage('Two')]));
    });

    test('stores nothing for a new letter that was left empty', async () => {
        const { user, services } = await renderLetters();
        await pressControl(user, 'New letter');
        await pressControl(user, 'Add page');

        await pressControl(user, 'Back');

        expect(await screen.findByText('No drafts yet')).toBeOnTheScreen();
        expect(readStoredLetters(services)).toEqual([]);
    });

    test('reports a failure, and Retry saves the text', async () => {
        const { user, services } = await openLetter();
        services.keyValueStore.setDiskFull(true);
        await fillField(user, 'Letter text', 'Lilac');
        await screen.findByText('Your latest changes aren’t saved. Your phone is out of storage.');

        services.keyValueStore.setDiskFull(false);
        await pressControl(user, 'Retry');

        await waitFor(() => expect(screen.queryByText(/aren’t saved/)).not.toBeOnTheScreen());
        expect(readStoredLetters(services)).toMatchObject([{ plainText: 'Lilac' }]);
    });

    test('asks before leaving with text that could not be saved', async () => {
        const { user, services } = await openLetter();
        services.keyValueStore.setDiskFull(true);
        await fillField(user, 'Letter text', 'Lilac');

        await pressControl(user, 'Back');
        await screen.findByText('Leave without saving?');
        await pressControl(user, 'Leave');

        expect(await screen.findByText('The garden is in bloom.')).toBeOnTheScreen();
    });
});

describe('the editor', () => {
    test('Undo puts a removed page back where it was', async () => {
        const pages = [createPage('One'), createPage('Two'), createPage('Three')];
        const { user, services } = await openLetter(createTestLetter({ pages }));
        await pressControl(user, 'Next page');
        await pressControl(user, 'Remove page');
        await waitFor(() => expect(readStoredLetters(services)[0].plainText).toBe('One\nThree'));

        await pressControl(user, 'Undo');

        await waitFor(() => expect(readStoredLetters(services)).toMatchObject([{ pages }]));
    });

    test('a page that is removed just before going back is in Recently Deleted', async () => {
        const { user } = await openLetter(createTestLetter({ pages: [createPage('One'), createPage('Two')] }));
        await pressControl(user, 'Remove page');
        await pressControl(user, 'Back');

        await pressControl(user, 'Recently Deleted');

        expect(await screen.findByRole('button', { name: 'Spring, page 1' })).toHaveTextContent(/One/);
    });

    test('refuses a 21st page', async () => {
        const { user } = await openLetter(createTestLetter({ pages: Array(20).fill(createPage('Page')) }));

        await pressControl(user, 'Add page');

        expect(await screen.findByText('A letter can have up to 20 pages')).toBeOnTheScreen();
        expect(screen.getByText('Page 1 of 20')).toBeOnTheScreen();
    });

    test.each([
        ['Send', { title: '' }, 'Give your letter a title.'],
        ['Keep private', { pages: [createPage(' ')] }, 'Write something on at least one page'],
    ])('%s says what to fix in an incomplete letter', async (buttonName, overrides, expectedMessage) => {
        const { user, services } = await openLetter(createTestLetter(overrides));

        await pressControl(user, buttonName);

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
        expect(readStoredLetters(services)).toMatchObject([{ status: 'draft' }]);
    });

    test('reports a long title while it is too long', async () => {
        const { user } = await openLetter();

        await fillField(user, 'Title', 'a'.repeat(81));
        await screen.findByText('Shorten the title to 80 characters (it has 81).');
        await fillField(user, 'Title', 'a'.repeat(80));

        await waitFor(() => expect(screen.queryByText(/Shorten the title/)).not.toBeOnTheScreen());
    });

    test('a locked theme opens Support, and applies only after a purchase', async () => {
        const { user, services } = await openLetter();
        await pressControl(user, 'Stationery');
        await pressControl(user, 'Meadow, needs PRO', 'radio');
        await screen.findByRole('button', { name: /^Buy PRO/ });
        expect(readStoredLetters(services)).toMatchObject([{ envelopeId: 'classic' }]);

        await pressControl(user, /^Buy PRO/);

        await waitFor(() => expect(readStoredLetters(services)).toMatchObject([{ envelopeId: 'meadow' }]));
    });

    test('a double tap on Edit a copy makes one draft, and the sent letter is unchanged', async () => {
        const { user } = await openLetter(createSentLetter());

        await pressTwice('Edit a copy');
        await fillField(user, 'Title', 'Summer');
        await pressControl(user, 'Back');

        expect(await listLetterTitles(user, 'Drafts')).toEqual(['Summer']);
        expect(await listLetterTitles(user, 'Sent')).toEqual(['Spring']);
    });
});

describe('sending', () => {
    test('a double tap sends once, with the chosen expiry', async () => {
        const { user, services } = await openLetter();
        const createSpy = jest.spyOn(services.sharedLetters, 'createSharedLetter');
        await pressControl(user, 'Send');
        await pressControl(user, '7 days', 'radio');

        await pressTwice('Seal and send');

        expect(await screen.findByText(/^Expires /)).toBeOnTheScreen();
        expect(createSpy).toHaveBeenCalledTimes(1);
        expect((Date.parse(createSpy.mock.calls[0][1].expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7, 0);
    });

    test('a server that does not answer leaves a private letter private', async () => {
        const { user, services } = await openLetter(createTestLetter({ status: 'private' }));
        services.server.setFailureCode('timeout');

        await pressControl(user, 'Send');
        await pressControl(user, 'Seal and send');

        expect(await screen.findByText('No connection, letter kept private')).toBeOnTheScreen();
        expect(readStoredLetters(services)).toMatchObject([{ status: 'private' }]);
    });

    test('closing the sheet during the upload says that the send was cancelled', async () => {
        const { user, services } = await openLetter();
        services.sharedLetters.createSharedLetter = () => new Promise(() => {});
        await pressControl(user, 'Send');
        await pressControl(user, 'Seal and send');
        await screen.findByText('Sending…');

        await pressControl(user, 'Close');

        expect(await screen.findByText('Sending cancelled, letter kept as draft')).toBeOnTheScreen();
    });

    test('past the quota, says when the next letter can be sent', async () => {
        const { user, services } = await openLetter();
        const resetsAt = new Date(2100, 2, 1, 1, 0).toISOString();
        services.server.usage.set(TEST_ACCOUNT.uid, { letterCount: 200, byteCount: 0, resetsAt });

        await pressControl(user, 'Send');
        await pressControl(user, 'Seal and send');

        expect(await screen.findByText(/You can send again on 1 Mar 2100 at 01:00/)).toBeOnTheScreen();
    });

    test('says that delivery is not set up when the build has no settings', async () => {
        const services = createTestServices();
        services.sharedLetters.readerUrl = null;
        const { user } = await openLetter(createTestLetter(), services);

        await pressControl(user, 'Send');

        expect(await screen.findByText(/^Delivery is not set up/)).toBeOnTheScreen();
    });

    test('a draft with a PRO theme is not sent without PRO', async () => {
        const { user, services } = await openLetter(createTestLetter({ paletteId: 'midnight' }));

        await pressControl(user, 'Send');
        await pressControl(user, 'Seal and send');

        expect(await screen.findByRole('button', { name: /^Buy PRO/ })).toBeOnTheScreen();
        expect(services.server.letters.size).toBe(0);
    });
});

describe('the Share screen', () => {
    async function openShare(letter = createSentLetter(), services = undefined) {
        const app = await openLetter(letter, services);
        await pressControl(app.user, 'Share');
        return app;
    }

    test('the QR code, the share sheet and the clipboard get the whole link, with its fragment', async () => {
        const letter = createSentLetter();
        const key = Buffer.from(letter.shareKey, 'base64').toString('base64url');
        const expectedLink = `https://letters.example.com/l/${letter.remoteId}#k=${key}`;
        const { user, services } = await openShare(letter);

        await pressControl(user, 'Share link');
        await pressControl(user, 'Copy link');

        expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(expectedLink);
        expect(services.sharing.sharedTexts).toEqual([expectedLink]);
        expect(services.clipboard.copiedTexts).toEqual([expectedLink]);
    });

    test('Save QR saves one card whose code is the link, and leaves no copy in the cache', async () => {
        const { services } = await openShare(createSentLetter({ envelopeId: 'airmail', paletteId: 'midnight' }));

        await pressTwice('Save QR');
        await screen.findByText('QR card saved to Photos');

        const cards = services.photoLibrary.savedImages.map(image => decodePixels(image.bytes));
        expect(cards.map(({ data, width, height }) => jsQR(data, width, height)?.data)).toEqual([await findShownLink()]);
        expect(await services.cacheStore.listFiles()).toEqual([]);
    });

    test('a revoke made offline is not claimed, and completes at the next launch', async () => {
        const letter = createSentLetter();
        const { user, services } = await openShare(letter);
        services.connectivity.setOnline(false);
        await revokeShownLetter(user);
        await screen.findByRole('heading', { name: 'The link still works' });
        await restartApp(services);
        await screen.findByText(/Revoke pending, link still works$/);

        services.connectivity.getIsOnline = async () => true;
        await restartApp(services);

        expect(await screen.findByText(/Revoked$/)).toBeOnTheScreen();
        expect(services.server.letters.get(letter.remoteId)).toMatchObject({ revoked: true, ciphertext: '' });
    });

    test('a revoke while signed out completes after signing in', async () => {
        const { user } = await openShare(createSentLetter(), createTestServices());
        await revokeShownLetter(user);

        await pressControl(user, 'Sign in');
        await signInThroughForm(user, TEST_ACCOUNT);

        expect(await screen.findByRole('heading', { name: 'Letter revoked' })).toBeOnTheScreen();
    });

    test('a revoke under another account asks for the one that sent the letter', async () => {
        const { user } = await openShare(createSentLetter({ ownerId: 'other-user', ownerEmail: 'other@example.com' }));

        await revokeShownLetter(user);

        expect(await screen.findByText('Sign in as other@example.com to finish revoking it.')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Switch account' })).toBeOnTheScreen();
    });

    test('deleting the local letters after Switch account leaves the letter that the other account sent', async () => {
        const { user } = await openShare(createSentLetter({ ownerId: 'other-user' }));
        await revokeShownLetter(user);
        await pressControl(user, 'Switch account');

        await pressControl(user, 'Delete account');
        await pressControl(user, 'Delete local letters too', 'checkbox');
        await fillField(user, 'Password', TEST_ACCOUNT.password);
        await pressControl(user, 'Delete my account');
        await screen.findByRole('button', { name: 'Sign in' });
        await pressControl(user, 'Back');

        expect(await listLetterTitles(user, 'Sent')).toEqual(['Spring']);
    });
});

test('no request of a send and a read holds the key, the title or the body', async () => {
    const fetchSpy = jest.spyOn(global, 'fetch');
    const { link } = await sendThroughEmulators();
    const { user } = await openOnSecondDevice(link);
    await pressControl(user, 'Open the letter');
    await screen.findByText('The garden is in bloom.');

    const requests = JSON.stringify(fetchSpy.mock.calls);
    fetchSpy.mockRestore();

    const { id, key } = parseLetterLink(link);
    const secrets = [key, Buffer.from(key, 'base64url').toString('base64'), 'Spring', 'garden'];
    expect(requests).toContain(':commit');
    expect(requests).toContain(`/l/${id}/open`);
    expect(secrets.filter(secret => requests.includes(secret))).toEqual([]);
});

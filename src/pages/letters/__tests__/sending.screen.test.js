import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { createSentLetter, createTestLetter } from '../../../../test/letters/letterFactories';
import {
    fillField,
    findShownLink,
    listLetterTitles,
    openLetter,
    readStoredLetters,
    revokeShownLetter,
} from '../../../../test/letters/letterScreens';
import { readQrCode } from '../../../../test/pixels/readQrCode';
import { decodePixels } from '../../../../test/pixels/renderPixels';
import { pressButtonTwice, pressControl } from '../../../../test/renderApp';
import { TEST_ACCOUNT } from '../../../../test/services/createMemoryBackendServices';
import { createTestServices } from '../../../../test/services/createTestServices';
import { signInThroughForm } from '../../../../test/signInThroughForm';

jest.mock('../editor/dom/PaperEditor', () => require('../../../../test/letters/FakePaperEditor'));

describe('sending', () => {
    test('a double tap sends once', async () => {
        const { user, services } = await openLetter();
        const createSpy = jest.spyOn(services.sharedLetters, 'createSharedLetter');
        await pressControl(user, 'Send');

        await pressButtonTwice('Seal and send');

        await findShownLink();
        expect(createSpy).toHaveBeenCalledTimes(1);
    });

    test('the link has the chosen expiry', async () => {
        const { user, services } = await openLetter();
        await pressControl(user, 'Send');

        await pressControl(user, '7 days', 'radio');
        await pressControl(user, 'Seal and send');

        expect(await screen.findByText(/^Expires /)).toBeOnTheScreen();
        const [{ expiresAt }] = services.server.letters.values();
        expect((Date.parse(expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7, 0);
    });

    test('a server that does not respond leaves a private letter private', async () => {
        const { user, services } = await openLetter(createTestLetter({ status: 'private' }));
        services.server.setFailureCode('timeout');

        await pressControl(user, 'Send');
        await pressControl(user, 'Seal and send');

        expect(await screen.findByText('No connection, letter kept private')).toBeOnTheScreen();
        expect(readStoredLetters(services)).toMatchObject([{ status: 'private' }]);
    });

    test('closing the sheet during the upload reports the cancelled send', async () => {
        const { user, services } = await openLetter();
        services.sharedLetters.createSharedLetter = () => new Promise(() => {});
        await pressControl(user, 'Send');
        await pressControl(user, 'Seal and send');
        await screen.findByText('Sending…');

        await pressControl(user, 'Close');

        expect(await screen.findByText('Sending cancelled, letter kept as draft')).toBeOnTheScreen();
    });

    test('over the quota, shows when the next letter can be sent', async () => {
        const { user, services } = await openLetter();
        const resetsAt = new Date(2100, 2, 1, 1, 0).toISOString();
        services.server.usage.set(TEST_ACCOUNT.uid, { letterCount: 200, byteCount: 0, resetsAt });

        await pressControl(user, 'Send');
        await pressControl(user, 'Seal and send');

        expect(await screen.findByText(/You can send again on 1 Mar 2100 at 01:00/)).toBeOnTheScreen();
    });

    test('shows a configuration error when the build has no settings', async () => {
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

    test("Save QR stores a card with the link's code only in Photos", async () => {
        const { user, services } = await openShare(createSentLetter({ envelopeId: 'airmail', paletteId: 'midnight' }));

        await pressControl(user, 'Save QR');
        await screen.findByText('QR card saved to Photos');

        const cards = services.photoLibrary.savedImages.map(image => decodePixels(image.bytes));
        expect(await Promise.all(cards.map(readQrCode))).toEqual([await findShownLink()]);
        expect(await services.cacheStore.listFiles()).toEqual([]);
    });

    test('an offline revoke warns that the link is still active', async () => {
        const { user, services } = await openShare();
        services.connectivity.setOnline(false);

        await revokeShownLetter(user);

        expect(await screen.findByRole('heading', { name: 'The link still works' })).toBeOnTheScreen();
    });

    test('a revoke while signed out completes after signing in', async () => {
        const { user } = await openShare(createSentLetter(), createTestServices());
        await revokeShownLetter(user);

        await pressControl(user, 'Sign in');
        await signInThroughForm(user, TEST_ACCOUNT);

        expect(await screen.findByRole('heading', { name: 'Letter revoked' })).toBeOnTheScreen();
    });

    test('a revoke under another account requires the account that sent the letter', async () => {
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

import { screen, waitFor } from '@testing-library/react-native';

import { loadDeviceKey } from '~/storage/deviceKey';
import { createTicketPayload } from '~/tickets/payload';

import { storeTestCreation } from '../../../test/editor/createTestCreation';
import { createSentLetter, createTestLetter, storeLetters } from '../../../test/letters/letterFactories';
import { listLetterTitles, openTab, renderLetters, revokeShownLetter } from '../../../test/letters/letterScreens';
import { pressControl, renderApp } from '../../../test/renderApp';
import { createTestServices } from '../../../test/services/createTestServices';
import { startTicketStore } from '../../../test/tickets/startTicketStore';
import { findVerificationTitle, openScanner, scanCode } from '../../../test/tickets/ticketActions';
import { storeTestTicket } from '../../../test/tickets/ticketFactories';

const SENT_LETTER = createSentLetter();

let oldServices;
let oldStub;
let services;

// Every system backup carries the records, and none carries the secure store. Android's cloud backup has no files either.
beforeEach(async () => {
    oldServices = createTestServices();
    await storeLetters(oldServices, [
        SENT_LETTER,
        createTestLetter({ title: 'Summer' }),
        createTestLetter({ title: 'Autumn', status: 'private' }),
    ]);
    await storeTestCreation(oldServices, { tool: 'privacyMosaic', outputUri: 'output.png' });
    oldStub = await storeTestTicket(oldServices);

    services = createTestServices({ isSignedIn: true, server: oldServices.server });
    await services.keyValueStore.setItems([...oldServices.keyValueStore.items]);
});

async function openCreation() {
    const { user } = await renderApp({ services });
    await pressControl(user, 'Album');
    await pressControl(user, /^Privacy Mosaic, /);
    return user;
}

describe('letters', () => {
    test('each is in its tab', async () => {
        const { user } = await renderLetters({ services });

        expect(await listLetterTitles(user, 'Private')).toEqual(['Autumn']);
        expect(await listLetterTitles(user, 'Drafts')).toEqual(['Summer']);
        expect(await listLetterTitles(user, 'Sent')).toEqual(['Spring']);
    });

    test('the link of a sent one can be revoked', async () => {
        const { user } = await renderLetters({ services });
        await openTab(user, 'Sent');
        await pressControl(user, 'Spring');
        await screen.findByText('The garden is in bloom.');

        await pressControl(user, 'Share');
        await revokeShownLetter(user);

        await screen.findByText('Letter revoked');
        expect(services.server.letters.get(SENT_LETTER.remoteId).revoked).toBe(true);
    });
});

describe('tickets', () => {
    test('an old one is Valid without its key or its picture', async () => {
        await openScanner((await renderApp({ services })).user);

        await scanCode(services, createTicketPayload(oldStub));

        expect(await findVerificationTitle()).toBe('Valid');
    });

    test('an old one is still valid after a new device key is created', async () => {
        await loadDeviceKey(services);

        expect((await startTicketStore(services).scanTicket(oldStub)).status).toBe('valid');
    });
});

describe('a creation', () => {
    test('without its file shows an error', async () => {
        await openCreation();

        expect(await screen.findByText('This file is missing')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
    });

    test('without its file shows an error on Edit again', async () => {
        await pressControl(await openCreation(), 'Edit again');

        expect(await screen.findByText('This can’t be edited again')).toBeOnTheScreen();
    });

    test('whose file was transferred to another container path can be shared', async () => {
        oldServices.mediaStore.files.forEach((file, fileName) => services.mediaStore.files.set(fileName, file));
        services.mediaStore.setDirectoryUri('file:///new-container/media');

        await pressControl(await openCreation(), 'Share');

        const expectedFile = { bytes: await oldServices.mediaStore.readFile('output.png') };
        await waitFor(() => expect(services.sharing.sharedFiles).toMatchObject([expectedFile]));
    });
});

import { screen, waitFor } from '@testing-library/react-native';

import { fetchReceivedLetter } from '~/store/actions/reader';
import { createStore } from '~/store/createStore';

import otherRecords from '../../../../test/fixtures/version1/otherRecords.json';
import { createLetterContent, createPage } from '../../../../test/letters/contentFactories';
import { createTestLetter, storeKeptLetter } from '../../../../test/letters/letterFactories';
import {
    fillField,
    listRowTitles,
    readStoredLetters,
    renderLetters,
    sendOpenLetter,
} from '../../../../test/letters/letterScreens';
import { publishLetter } from '../../../../test/letters/publishLetter';
import { findEnvelope, readLetter, showReceived } from '../../../../test/letters/readerScreens';
import { pressControl } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';

jest.mock('~/letters/openingAnimation', () => require('../../../../test/letters/shortOpeningAnimation'));
jest.mock('~/pages/letters/editor/dom/PaperEditor', () => require('../../../../test/letters/FakePaperEditor'));

const CONTENT = createLetterContent({ to: 'Grandma', from: 'Dad', canKeep: true });

async function showReceivedLink() {
    const services = createTestServices();
    const { link } = await publishLetter(services, { content: CONTENT });
    await createStore(services).dispatch(fetchReceivedLetter(link));
    return showReceived(services);
}

async function showKeptLetter() {
    const services = createTestServices();
    await storeKeptLetter(services);
    return showReceived(services);
}

describe('Paste link', () => {
    test('opens the link inside a copied message', async () => {
        const { user, services } = await showReceived();
        const { link } = await publishLetter(services);
        await services.clipboard.copyText(`For you (${link.replace('#', '?utm_source=chat#')}).`);

        await pressControl(user, 'Paste link');

        expect(await findEnvelope()).toBeOnTheScreen();
    });

    test('without a copied link, shows an error for typed text that is not a link', async () => {
        const { user } = await showReceived();
        await pressControl(user, 'Paste link');

        await fillField(user, 'Letter link', 'https://example.com');
        await pressControl(user, 'Open link');

        expect(await screen.findByText(/isn’t a letter link/)).toBeOnTheScreen();
    });
});

describe('a letter that is not kept', () => {
    test('opens again after a restart', async () => {
        const { user } = await showReceivedLink();

        await pressControl(user, 'A letter from Dad');

        expect(await findEnvelope()).toBeOnTheScreen();
    });

    test('is removed without a confirmation', async () => {
        const { user } = await showReceivedLink();

        await pressControl(user, 'Remove the letter from Dad');

        expect(await screen.findByText('Nothing received yet')).toBeOnTheScreen();
    });

    test('is restored by Undo', async () => {
        const { user } = await showReceivedLink();
        await pressControl(user, 'Remove the letter from Dad');

        await pressControl(user, 'Undo');

        expect(await screen.findByText('A letter from Dad')).toBeOnTheScreen();
    });

    test('is listed from a version 1 record, and marked when the server no longer has it', async () => {
        const services = createTestServices();
        const [key, record] = Object.entries(otherRecords).find(([name]) => name.startsWith('openedLetter:'));
        await services.keyValueStore.setItems([[key, JSON.stringify(record)]]);

        await showReceived(services);

        expect(await screen.findByHintText(/No longer available$/)).toHaveAccessibleName('A letter for you');
    });
});

describe('Keep', () => {
    test.each([false, undefined])('and Save or print are hidden when canKeep is %s', async canKeep => {
        await readLetter(createLetterContent({ canKeep }));

        expect(screen.getByRole('button', { name: 'Write back' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /Keep|Save or print/ })).toBeNull();
    });

    test('shows an error on a full disk and stays enabled', async () => {
        const { user, services } = await readLetter(CONTENT);
        services.keyValueStore.setDiskFull(true);

        await pressControl(user, 'Keep');

        expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Keep' })).toBeEnabled();
    });
});

describe('a kept letter', () => {
    test('is saved as a PDF while offline', async () => {
        const { user, services } = await showKeptLetter();
        services.connectivity.setOnline(false);

        await pressControl(user, 'Spring');
        await pressControl(user, 'Save or print');
        await pressControl(user, 'Save as PDF');

        await waitFor(() => expect(services.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]));
    });

    test('is found by the search in Received', async () => {
        const services = createTestServices();
        await storeKeptLetter(services);
        await storeKeptLetter(services, { title: 'Winter', from: 'Dad', pages: [createPage('The pond has frozen.')] });
        const { user } = await showReceived(services);

        await fillField(user, 'Search letters', 'pond dad');

        expect(listRowTitles()).toEqual(['Winter']);
    });

    test("is in no tab, and is found by the collection's search", async () => {
        const services = createTestServices();
        await storeKeptLetter(services, { title: 'Winter' });
        const { user } = await renderLetters({ services, letters: [createTestLetter()] });
        await waitFor(() => expect(listRowTitles()).toEqual(['Spring']));

        await fillField(user, 'Search letters', 'garden');

        await waitFor(() => expect(listRowTitles()).toEqual(['Spring', 'Winter']));
    });

    test('is restored from Recently Deleted', async () => {
        const { user } = await showKeptLetter();
        await pressControl(user, 'Delete Spring');
        await pressControl(user, 'Back');

        await pressControl(user, 'Recently Deleted');
        await pressControl(user, 'Restore Spring');

        await pressControl(user, 'Back');
        await pressControl(user, 'Received');
        await waitFor(() => expect(listRowTitles()).toEqual(['Spring']));
    });

    test('is deleted permanently on a full disk, after a confirmation', async () => {
        const { user, services } = await showKeptLetter();
        services.keyValueStore.setDiskFull(true);

        await pressControl(user, 'Delete Spring');
        await pressControl(user, 'Delete for good');

        expect(await screen.findByText('Nothing received yet')).toBeOnTheScreen();
    });
});

test('Write back sends a letter with To and From swapped', async () => {
    const { user, services } = await readLetter(CONTENT, createTestServices({ isSignedIn: true }));

    await pressControl(user, 'Write back');
    await fillField(user, 'Title', 'Thank you');
    await fillField(user, 'Letter text', 'It made my day.');
    await sendOpenLetter(user);

    expect(readStoredLetters(services)).toMatchObject([{ status: 'sent', to: 'Dad', from: 'Grandma' }]);
});

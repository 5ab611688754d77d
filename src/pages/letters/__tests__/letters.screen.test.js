import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { emitAppState } from '../../../../test/emitAppState';
import { createPage } from '../../../../test/letters/contentFactories';
import { createSentLetter, createTestLetter } from '../../../../test/letters/letterFactories';
import {
    fillField,
    listLetterTitles,
    listRowTitles,
    openLetter,
    readStoredLetters,
    renderLetters,
} from '../../../../test/letters/letterScreens';
import { pressButtonTwice, pressControl } from '../../../../test/renderApp';

jest.mock('../editor/dom/PaperEditor', () => require('../../../../test/letters/FakePaperEditor'));

describe('the collection', () => {
    test('sent rows show whether a letter was opened, revoked or has expired', async () => {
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

    test('a confirmed delete of a sent letter removes it from the server too', async () => {
        const { user, services } = await renderLetters({ letters: [createSentLetter()] });

        await pressControl(user, 'Delete Spring');
        await screen.findByText(/Its link will stop working too/);
        await pressControl(user, 'Delete');

        expect(await screen.findByText('No sent letters yet')).toBeOnTheScreen();
        await waitFor(() => expect(services.server.letters.size).toBe(0));
    });

    test('deleting a sent letter offline warns that its link is active', async () => {
        const { user, services } = await renderLetters({ letters: [createSentLetter()] });
        services.connectivity.setOnline(false);

        await pressControl(user, 'Delete Spring');
        await pressControl(user, 'Delete');

        expect(await screen.findByText(/Its link still works until Deckle can connect/)).toBeOnTheScreen();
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

    test('saves a word on its own page when Next page is pressed immediately', async () => {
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

    test('saves the text on Retry after a failure', async () => {
        const { user, services } = await openLetter();
        services.keyValueStore.setDiskFull(true);
        await fillField(user, 'Letter text', 'Lilac');
        await screen.findByText('Your latest changes aren’t saved. Your phone is out of storage.');

        services.keyValueStore.setDiskFull(false);
        await pressControl(user, 'Retry');

        await waitFor(() => expect(screen.queryByText(/aren’t saved/)).not.toBeOnTheScreen());
        expect(readStoredLetters(services)).toMatchObject([{ plainText: 'Lilac' }]);
    });

    test('requires a confirmation before leaving with text that could not be saved', async () => {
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
    test('Undo restores a removed page at its index', async () => {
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

        expect(await screen.findByRole('button', { name: 'Page 1 of “Spring”' })).toHaveTextContent(/One/);
    });

    test('rejects a 21st page', async () => {
        const { user } = await openLetter(createTestLetter({ pages: Array(20).fill(createPage('Page')) }));

        await pressControl(user, 'Add page');

        expect(await screen.findByText('A letter can have up to 20 pages')).toBeOnTheScreen();
        expect(screen.getByText('Page 1 of 20')).toBeOnTheScreen();
    });

    test.each([
        ['Send', { title: '' }, 'Give your letter a title.'],
        ['Keep private', { pages: [createPage(' ')] }, 'Write something on at least one page'],
    ])('%s shows the validation errors of an incomplete letter', async (buttonName, overrides, expectedMessage) => {
        const { user, services } = await openLetter(createTestLetter(overrides));

        await pressControl(user, buttonName);

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
        expect(readStoredLetters(services)).toMatchObject([{ status: 'draft' }]);
    });

    describe('a title of 81 characters', () => {
        async function enterLongTitle() {
            const { user } = await openLetter();
            await fillField(user, 'Title', 'a'.repeat(81));
            return { user, errorText: await screen.findByText(/Shorten the title/) };
        }

        test('shows an error with its length', async () => {
            const { errorText } = await enterLongTitle();

            expect(errorText).toHaveTextContent('Shorten the title to 80 characters (it has 81).');
        });

        test('has no error after it is shortened to 80', async () => {
            const { user } = await enterLongTitle();

            await fillField(user, 'Title', 'a'.repeat(80));

            await waitFor(() => expect(screen.queryByText(/Shorten the title/)).not.toBeOnTheScreen());
        });
    });

    describe('a locked theme', () => {
        async function selectLockedTheme() {
            const app = await openLetter();
            await pressControl(app.user, 'Stationery');
            await pressControl(app.user, 'Meadow, needs PRO', 'radio');
            await screen.findByRole('button', { name: /^Buy PRO/ });
            return app;
        }

        test('is saved after a purchase', async () => {
            const { user, services } = await selectLockedTheme();

            await pressControl(user, /^Buy PRO/);

            await waitFor(() => expect(readStoredLetters(services)).toMatchObject([{ envelopeId: 'meadow' }]));
        });

        test('is not applied when Support closes without a purchase', async () => {
            const { user } = await selectLockedTheme();

            await pressControl(user, 'Back');

            expect(await screen.findByRole('radio', { name: 'Classic' })).toBeChecked();
        });
    });

    test('a double tap on Edit a copy makes one draft, and the sent letter is unchanged', async () => {
        const { user } = await openLetter(createSentLetter());

        await pressButtonTwice('Edit a copy');
        await fillField(user, 'Title', 'Summer');
        await pressControl(user, 'Back');

        expect(await listLetterTitles(user, 'Drafts')).toEqual(['Summer']);
        expect(await listLetterTitles(user, 'Sent')).toEqual(['Spring']);
    });
});

import { screen, waitFor } from '@testing-library/react-native';

import { PRIVATE_LOCK_ID, PRIVATE_LOCK_RECORD } from '~/storage/privateLockRecord';
import { writeRecords } from '~/storage/records';

import { emitAppState } from '../../../../test/emitAppState';
import { createTestLetter } from '../../../../test/letters/letterFactories';
import { fillField, listRowTitles, openTab, renderLetters } from '../../../../test/letters/letterScreens';
import { pressControl } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';

jest.mock('~/pages/letters/editor/dom/PaperEditor', () => require('../../../../test/letters/FakePaperEditor'));

const PROMPT_TITLE = 'Lock your private letters?';
const LETTERS = [createTestLetter({ id: 'diary', title: 'Diary', status: 'private' }), createTestLetter()];

const waitUntilLocked = () => screen.findByRole('heading', { name: 'Private is locked' });

async function renderUnlockedLetters() {
    const services = createTestServices({ isSignedIn: true });
    await writeRecords(services.keyValueStore, [
        { recordType: PRIVATE_LOCK_RECORD, record: { id: PRIVATE_LOCK_ID, isEnabled: true } },
    ]);
    const { user } = await renderLetters({ services, letters: LETTERS });
    await openTab(user, 'Private');
    await pressControl(user, 'Unlock');
    await screen.findByRole('button', { name: 'Diary' });
    return { user, services };
}

async function keepFirstLetterPrivate() {
    const { user, services } = await renderLetters({ letters: [createTestLetter()] });
    await pressControl(user, 'Spring');
    await pressControl(user, 'Keep private');
    await screen.findByText(PROMPT_TITLE);
    return { user, services };
}

describe('the prompt at the first Keep private', () => {
    test('turns the lock on', async () => {
        const { user } = await keepFirstLetterPrivate();

        await pressControl(user, 'Turn on lock');
        await waitUntilLocked();

        expect(listRowTitles()).toEqual([]);
    });

    test('is removed by "No, thanks"', async () => {
        const { user } = await keepFirstLetterPrivate();

        await pressControl(user, 'No, thanks');

        await waitFor(() => expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen());
        expect(listRowTitles()).toEqual(['Spring']);
    });
});

test.each([
    ['has an exit animation without the lock', () => renderLetters({ letters: LETTERS }), true],
    ['has no exit animation while Private is unlocked', renderUnlockedLetters, false],
])('a sheet %s', async (_, startApp, isAnimationExpected) => {
    const { user } = await startApp();
    await openTab(user, 'Private');
    await pressControl(user, 'Diary');

    await pressControl(user, 'Save or print');
    await screen.findByRole('button', { name: 'Save as PDF' });

    expect(screen.UNSAFE_root.findAll(node => node.props.exiting).length > 0).toBe(isAnimationExpected);
});

test("the state 'inactive' does not lock", async () => {
    const { user } = await renderUnlockedLetters();

    emitAppState('inactive');
    emitAppState('active');
    await pressControl(user, 'Diary');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Diary');
});

test("the app switcher's preview is hidden from the unlock until the app returns locked", async () => {
    const { appSwitcher } = (await renderUnlockedLetters()).services;

    const hiddenStates = ['inactive', 'background', 'active'].map(appState => {
        emitAppState(appState);
        return appSwitcher.getIsPreviewHidden();
    });

    expect(hiddenStates).toEqual([true, true, false]);
});

test('a lock removes private letters from search results behind another screen', async () => {
    const { user } = await renderUnlockedLetters();
    await fillField(user, 'Search letters', 'garden');
    await screen.findByText('2 letters found');
    await pressControl(user, 'Settings');

    emitAppState('background');

    await waitFor(() => expect(screen.queryByText('Diary', { includeHiddenElements: true })).not.toBeOnTheScreen());
});

describe('a lock with a private letter open', () => {
    async function lockOpenEditor() {
        const { user, services } = await renderUnlockedLetters();
        await pressControl(user, 'Diary');
        const titleInput = await screen.findByLabelText('Title');
        emitAppState('background');
        await waitUntilLocked();
        return { services, titleInput };
    }

    test('hides the editor', async () => {
        await lockOpenEditor();

        expect(screen.queryByLabelText('Title')).toBeNull();
    });

    test('stores an edit that arrives after it', async () => {
        const { services, titleInput } = await lockOpenEditor();

        titleInput.props.onChangeText('Late edit');

        await waitFor(async () => expect(await services.keyValueStore.getItem('letter:diary')).toContain('Late edit'));
    });

    test('hides its sheet until the unlock', async () => {
        const { user } = await renderUnlockedLetters();
        await pressControl(user, 'Diary');
        await pressControl(user, 'Send');
        await screen.findByText('Ready to send');

        emitAppState('background');
        await waitUntilLocked();

        expect(screen.queryByText('Ready to send')).toBeNull();
        await pressControl(user, 'Unlock');
        expect(await screen.findByText('Ready to send')).toBeOnTheScreen();
    });

    test('replaces its preview', async () => {
        const { user } = await renderUnlockedLetters();
        await pressControl(user, 'Diary');
        await pressControl(user, 'Send');
        await pressControl(user, 'Preview');
        await screen.findByRole('button', { name: /^Open the letter/ });

        emitAppState('background');
        await waitUntilLocked();

        expect(screen.queryByRole('button', { name: /^Open the letter/ })).toBeNull();
    });
});

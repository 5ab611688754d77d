import { fireEvent, screen } from '@testing-library/react-native';

import { createTestLetter } from '../../../../test/letters/letterFactories';
import { fillField, findShownLink, openTab, renderLetters } from '../../../../test/letters/letterScreens';
import { pressControl, restartApp } from '../../../../test/renderApp';

jest.mock('../editor/dom/PaperEditor', () => require('../../../../test/letters/FakePaperEditor'));

async function openSendSheet(user) {
    await pressControl(user, 'Spring');
    await pressControl(user, 'Send');
}

async function renderSendSheet(letters = [createTestLetter()]) {
    const app = await renderLetters({ letters });
    await openSendSheet(app.user);
    return app;
}

async function setSwitch(label, isOn) {
    fireEvent(await screen.findByLabelText(label), 'valueChange', isOn);
}

async function pickValue(user, fieldName, inputLabel, value) {
    await pressControl(user, fieldName);
    await fillField(user, inputLabel, value);
    await pressControl(user, 'OK');
}

describe('a letter with names, an opening time and a password', () => {
    async function sendWithOptions() {
        const { user, services } = await renderSendSheet();
        await pressControl(user, 'Names, date and password');
        await fillField(user, 'To', ' Grandma ');
        await fillField(user, 'From', 'Your grandson');
        await setSwitch('Open on a date', true);
        await pickValue(user, /^Date, /, 'Selected date', '2100-03-01');
        await pickValue(user, /^Time, /, 'Selected time', '18:30');
        await setSwitch('Ask for a password', true);
        await fillField(user, 'Password', 'blue door');
        await pressControl(user, 'Done');
        await pressControl(user, 'Seal and send');
        return { user, services, link: await findShownLink() };
    }

    test('is shared with the name of its sender', async () => {
        const { user, services, link } = await sendWithOptions();

        await pressControl(user, 'Share link');

        expect(services.sharing.sharedTexts).toEqual([`A letter from Your grandson\n${link}`]);
    });

    test('is listed in Sent with the options that the server stored', async () => {
        const { user, services } = await sendWithOptions();

        await pressControl(user, 'Back');

        expect(await screen.findByText(/Opens 1 Mar 2100 at 18:30 · Password$/)).toBeOnTheScreen();
        expect(screen.getByText('To Grandma')).toBeOnTheScreen();
        expect([...services.server.letters.values()]).toMatchObject([
            { opensAt: new Date(2100, 2, 1, 18, 30).toISOString() },
        ]);
    });

    test('opens for its sender without the password', async () => {
        const { user } = await sendWithOptions();
        await pressControl(user, 'Back');

        await pressControl(user, 'Spring');

        await screen.findByRole('button', { name: 'Edit a copy' });
        expect(await screen.findByText('The garden is in bloom.')).toBeOnTheScreen();
    });
});

test('a send without options has the From of the last letter', async () => {
    const { user } = await renderSendSheet([createTestLetter({ from: 'Dad' }), createTestLetter({ title: 'Winter' })]);
    await pressControl(user, 'Seal and send');
    await findShownLink();
    await pressControl(user, 'Back');
    await openTab(user, 'Drafts');
    await pressControl(user, 'Winter');
    await pressControl(user, 'Send');

    await pressControl(user, 'Seal and send');

    await findShownLink();
    expect(screen.getByText('From Dad')).toBeOnTheScreen();
});

test('Revoke warns that a kept copy remains', async () => {
    const { user } = await renderSendSheet();
    await pressControl(user, 'Seal and send');

    await pressControl(user, 'Revoke');

    expect(await screen.findByText(/that copy stays with them/)).toBeOnTheScreen();
});

test('the expiry is still chosen after a send that lost the connection, and a restart', async () => {
    const { user, services } = await renderSendSheet();
    await pressControl(user, '1 day', 'radio');
    services.connectivity.setOnline(false);
    await pressControl(user, 'Seal and send');
    await screen.findByText('No connection, letter kept as draft');

    services.connectivity.setOnline(true);
    await restartApp(services);
    await openSendSheet(user);

    expect(await screen.findByRole('radio', { name: '1 day' })).toBeChecked();
});

test.each([
    ['a password that must be typed again', { hasPassword: true }, 'Type a password, or turn it off.'],
    ['an opening date that has passed', { opensAt: '2026-01-01T09:00:00.000Z' }, 'Choose a time in the future.'],
    ['a long name', { to: 'a'.repeat(41) }, 'Shorten this to 40 characters.'],
])('Seal and send shows the field of %s, and sends nothing', async (_, overrides, expectedMessage) => {
    const { user, services } = await renderSendSheet([createTestLetter(overrides)]);

    await pressControl(user, 'Seal and send');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(services.server.letters.size).toBe(0);
});

test('Preview sends nothing, and returns to the sheet with its choices', async () => {
    const { user, services } = await renderSendSheet();
    await pressControl(user, '7 days', 'radio');

    await pressControl(user, 'Preview');
    await screen.findByRole('button', { name: 'Open the letter' });
    await pressControl(user, 'Back');

    expect(await screen.findByRole('radio', { name: '7 days' })).toBeChecked();
    expect(services.server.letters.size).toBe(0);
});

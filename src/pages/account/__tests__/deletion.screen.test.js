import { act, screen } from '@testing-library/react-native';

import { AppError } from '~/errors/AppError';

import { createSentLetter } from '../../../../test/letters/letterFactories';
import { readStoredLetters } from '../../../../test/letters/letterScreens';
import { pressControl } from '../../../../test/renderApp';
import { TEST_ACCOUNT } from '../../../../test/services/createMemoryBackendServices';
import { openDeleteAccount, selectDeleteLocal, submitPassword, waitUntilDeleted } from './deletionActions';

function rejectNextDeletion({ accountFunctions }, code) {
    jest.spyOn(accountFunctions, 'deleteAccount').mockRejectedValueOnce(new AppError(code, 'deleteAccount failed'));
}

test('keeps local letters by default and marks the sent ones as revoked', async () => {
    const { user, services } = await openDeleteAccount();

    await submitPassword(user);
    await waitUntilDeleted();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(services.server.accounts.size).toBe(0);
    expect(await readStoredLetters(services)).toMatchObject([{ title: 'Spring', revoked: true }]);
});

test('with "delete local" leaves no letter or entitlement on the phone', async () => {
    const { user, services } = await openDeleteAccount();
    await selectDeleteLocal(user);

    await submitPassword(user);
    await waitUntilDeleted();

    expect(await readStoredLetters(services)).toEqual([]);
    expect(await services.keyValueStore.getItem(`entitlement:${TEST_ACCOUNT.uid}`)).toBeNull();
});

test("lists received letters under What goes, and another account's under What stays", async () => {
    const { user } = await openDeleteAccount({ letters: [createSentLetter({ ownerId: 'other-user' })] });

    await selectDeleteLocal(user);

    const pattern = /What goes|received|What stays|another account/;
    const matches = screen.getAllByText(pattern).map(text => pattern.exec(text.props.children)[0]);
    expect(matches).toEqual(['What goes', 'received', 'What stays', 'another account']);
});

test('a wrong password deletes nothing', async () => {
    const { user, services } = await openDeleteAccount();

    await submitPassword(user, 'wrong-password');

    expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
    expect(services.server.accounts.size).toBe(1);
});

test('the password is checked again after a rejected deletion', async () => {
    const { user, services } = await openDeleteAccount();
    rejectNextDeletion(services, 'recent-sign-in-required');
    await submitPassword(user);
    await screen.findByText('Your account wasn’t deleted');
    await pressControl(user, 'OK');

    await submitPassword(user, 'wrong-password');

    expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
});

test('an unconfirmed deletion replaces the password form with a retry', async () => {
    const { user, services } = await openDeleteAccount();
    rejectNextDeletion(services, 'timeout');
    await submitPassword(user);
    await screen.findByText(/Deckle keeps trying/);
    expect(screen.queryByLabelText('Password')).toBeNull();

    await pressControl(user, 'Try again now');

    expect(await waitUntilDeleted()).toBeOnTheScreen();
});

test('a sent letter that is opened during a slow deletion shows that it was deleted', async () => {
    const { user, services } = await openDeleteAccount();
    let sendReply;
    jest.spyOn(services.accountFunctions, 'deleteAccount').mockReturnValueOnce(
        new Promise(resolve => (sendReply = resolve)),
    );
    await selectDeleteLocal(user);
    await submitPassword(user);
    await pressControl(user, 'Back');
    await pressControl(user, 'Back');
    await pressControl(user, 'Spring');

    await act(async () => sendReply());

    expect(await screen.findByText('This letter was deleted')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { createDeliveryRequest, DELIVERY_REQUEST_RECORD } from '~/storage/deliveryRequestRecord';
import { writeRecords } from '~/storage/records';

import { emitAppState } from '../../../../test/emitAppState';
import { createSentLetter, createServerDocument } from '../../../../test/letters/letterFactories';
import { openTab, renderLetters, revokeShownLetter } from '../../../../test/letters/letterScreens';
import { pressControl } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';

test('Sent refreshes on return to the foreground', async () => {
    const letter = createSentLetter();
    const { services } = await renderLetters({ letters: [letter] });
    await screen.findByText(/Not opened yet$/);
    await services.sharedLetters.recordLetterOpen(letter.remoteId);

    emitAppState('active');

    expect(await screen.findByText(/· Opened$/)).toBeOnTheScreen();
});

test.each([
    ['pending', false, /Revoke pending, link still works$/],
    ['complete', true, /Revoked$/],
])('Sent shows a queued revoke as %s after a launch with isOnline %s', async (_, isOnline, expectedStatus) => {
    const letter = createSentLetter();
    const services = createTestServices({ isSignedIn: true });
    services.connectivity.setOnline(isOnline);
    const record = createDeliveryRequest('revoke', letter);
    await writeRecords(services.keyValueStore, [{ recordType: DELIVERY_REQUEST_RECORD, record }]);

    await renderLetters({ services, letters: [letter] });

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});

test('Sent shows the cause of a failed refresh, and does not mark a letter as unopened', async () => {
    const services = createTestServices({ isSignedIn: true });
    services.server.setFailureCode('server-error');

    await renderLetters({ services, letters: [createSentLetter()] });

    expect(await screen.findByText('Deckle’s server isn’t answering. This list may be out of date.')).toBeOnTheScreen();
    expect(screen.queryByText(/Not opened/)).not.toBeOnTheScreen();
});

test('Share shows Revoke for a link whose expiry has passed only by the phone’s clock', async () => {
    const services = createTestServices({ isSignedIn: true });
    services.connectivity.setOnline(false);
    const { user } = await renderLetters({
        services,
        letters: [createSentLetter({ expiresAt: '2026-03-15T12:00:00.000Z' })],
    });

    await pressControl(user, 'Spring');
    await pressControl(user, 'Share');

    expect(await screen.findByText(/^Was due to expire /)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Revoke' })).toBeOnTheScreen();
});

test('Share shows that the link of another account has not been checked', async () => {
    const letter = createSentLetter({ ownerId: 'other-user', ownerEmail: 'other@example.com' });
    const { user } = await renderLetters({ letters: [letter] });

    await pressControl(user, 'Spring');
    await pressControl(user, 'Share');

    expect(await screen.findByText('Sign in as other@example.com to check that this link still works')).toBeOnTheScreen();
});

test('a link that was made on another phone can be revoked', async () => {
    const { user, services } = await renderLetters();
    services.server.letters.set('remote', createServerDocument(createSentLetter({ openCount: 2 })));
    await openTab(user, 'Sent');
    await pressControl(user, '1 link from another phone');
    await screen.findByText('Opened twice');

    await revokeShownLetter(user);

    expect(await screen.findByText('No other links')).toBeOnTheScreen();
    expect(services.server.letters.get('remote').revoked).toBe(true);
});

test('Undo restores a deleted sent letter as revoked', async () => {
    const { user, services } = await renderLetters({ letters: [createSentLetter()] });
    await pressControl(user, 'Delete Spring');
    await pressControl(user, 'Delete');

    await pressControl(user, 'Undo');

    expect(await screen.findByText(/2026 · Revoked$/)).toBeOnTheScreen();
    expect(services.server.letters.size).toBe(0);
});

test('on a full disk, Delete invalidates the link and prompts for a permanent delete', async () => {
    const { user, services } = await renderLetters({ letters: [createSentLetter()] });
    services.keyValueStore.setDiskFull(true);
    await pressControl(user, 'Delete Spring');
    await pressControl(user, 'Delete');

    await pressControl(user, 'Delete for good');

    expect(await screen.findByText('No sent letters yet')).toBeOnTheScreen();
    expect(services.server.letters.size).toBe(0);
});

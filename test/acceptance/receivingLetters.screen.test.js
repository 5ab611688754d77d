import { screen } from '@testing-library/react-native';

import { createLetterContent } from '../letters/contentFactories';
import { fillField } from '../letters/letterScreens';
import { prepareSharedLetter } from '../letters/publishLetter';
import { findEnvelope, showReceived } from '../letters/readerScreens';
import { pressControl, renderApp } from '../renderApp';
import { createEmulatorAccount } from '../services/createEmulatorAccount';
import { createEmulatorTestServices } from '../services/createEmulatorTestServices';

jest.mock('~/letters/openingAnimation', () => require('../letters/shortOpeningAnimation'));

const content = createLetterContent({ to: 'Grandma', from: 'Dad', canKeep: true });

async function sendLetter({ encryptionOptions, opensAt } = {}) {
    const senderServices = createEmulatorTestServices();
    const { sharedLetters, auth } = senderServices;
    const account = await createEmulatorAccount();
    await auth.signIn(account);
    const { readerUrl } = sharedLetters;
    const { id, link, sharedLetter } = await prepareSharedLetter({
        readerUrl,
        ownerId: account.uid,
        content,
        encryptionOptions,
    });
    await sharedLetters.createSharedLetter(id, { ...sharedLetter, opensAt });

    return {
        link,
        senderServices,
        revokeLetter: () => sharedLetters.revokeSharedLetter(id),
        readOpenCount: async () => (await sharedLetters.getSharedLetter(id)).openCount,
    };
}

function openLink(link, services = createEmulatorTestServices()) {
    services.links.setInitialUrl(link);
    return renderApp({ services });
}

test.each(['recipient', 'sender'])('the %s sees only the countdown before the opening time', async role => {
    const { link, senderServices } = await sendLetter({ opensAt: new Date(2100, 2, 1, 18, 30).toISOString() });

    await openLink(link, role === 'sender' ? senderServices : undefined);

    expect(await screen.findByText(/1 March 2100 at 18:30/)).toBeOnTheScreen();
    expect(screen.queryByText(/Grandma|Spring/, { includeHiddenElements: true })).toBeNull();
});

test('the envelope appears without a reload, and not before the opening time', async () => {
    const { services } = await renderApp({ services: createEmulatorTestServices() });
    const openingTimeMs = Date.now() + 4000;
    const { link } = await sendLetter({ opensAt: new Date(openingTimeMs).toISOString() });

    services.links.emitUrl(link);

    await findEnvelope();
    expect(Date.now()).toBeGreaterThanOrEqual(openingTimeMs);
});

test('only the correct password increments openCount', async () => {
    const { link, readOpenCount } = await sendLetter({ encryptionOptions: { password: 'blue door' } });
    const { user, services } = await openLink(link);
    const recordLetterOpen = jest.spyOn(services.sharedLetters, 'recordLetterOpen');

    await fillField(user, 'Password', 'red door');
    await pressControl(user, 'Unlock');
    await screen.findByText(/not the password/);
    await fillField(user, 'Password', 'blue door');
    await pressControl(user, 'Unlock');

    await screen.findByText('The garden is in bloom.');
    await Promise.all(recordLetterOpen.mock.results.map(({ value }) => value));
    expect(await readOpenCount()).toBe(1);
});

test('acceptance check 8: the link of a kept letter is no longer available after a revoke, and the copy stays', async () => {
    const { link, revokeLetter } = await sendLetter();
    const { user, services } = await openLink(link);
    await pressControl(user, 'Open the letter');
    await pressControl(user, 'Keep');
    await screen.findByRole('button', { name: 'Kept' });

    await revokeLetter();
    services.links.emitUrl(link);

    expect(await screen.findByRole('heading', { name: 'Letter no longer available' })).toBeOnTheScreen();
    expect(screen.queryByText(/garden|From Dad/)).toBeNull();
    await pressControl(user, 'Read your kept copy');
    expect(await screen.findByText('The garden is in bloom.')).toBeOnTheScreen();
});

test('Received marks a link that was revoked since it was opened', async () => {
    const { link, revokeLetter } = await sendLetter();
    const { services } = await openLink(link);
    await findEnvelope();
    screen.unmount();

    await revokeLetter();
    await showReceived(services);

    expect(await screen.findByHintText(/Taken back$/)).toHaveAccessibleName('A letter from Dad');
});

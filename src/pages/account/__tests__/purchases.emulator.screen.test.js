import { screen } from '@testing-library/react-native';

import { createEmulatorServices } from '../../../../dev/createEmulatorServices';
import { createTestLetter } from '../../../../test/letters/letterFactories';
import { renderLetters } from '../../../../test/letters/letterScreens';
import { pressControl, renderApp, restartApp } from '../../../../test/renderApp';
import { createEmulatorAccount } from '../../../../test/services/createEmulatorAccount';
import { createEmulatorTestServices } from '../../../../test/services/createEmulatorTestServices';
import { signInThroughForm } from '../../../../test/signInThroughForm';

jest.mock('~/pages/letters/editor/dom/PaperEditor', () => require('../../../../test/letters/FakePaperEditor'));

afterEach(() => jest.restoreAllMocks());

async function openDraft() {
    const app = await renderLetters({ services: createEmulatorTestServices(), letters: [createTestLetter()] });
    await pressControl(app.user, 'Spring');
    return app;
}

async function selectProEnvelope(user) {
    await pressControl(user, 'Stationery');
    await pressControl(user, 'Starlight, needs PRO', 'radio');
    await screen.findByRole('heading', { name: 'Pay once, keep it all' });
}

async function buyProInSettings(account) {
    const services = createEmulatorTestServices();
    await services.auth.signIn(account);
    const { user } = await renderApp({ services });
    await pressControl(user, 'Settings');
    await pressControl(user, 'Support us and unlock PRO');
    await pressControl(user, /^Buy PRO/);
    await screen.findByRole('button', { name: 'PRO is unlocked' });
    return services;
}

function delayNextRequest() {
    const sendRequest = globalThis.fetch;
    let releaseRequest;
    const release = new Promise(resolve => {
        releaseRequest = resolve;
    });
    jest.spyOn(globalThis, 'fetch').mockImplementationOnce((...args) => release.then(() => sendRequest(...args)));
    return releaseRequest;
}

test('a PRO envelope opens Support, and is applied after a sign-in and a purchase', async () => {
    const account = await createEmulatorAccount();
    const { user, services } = await openDraft();
    await selectProEnvelope(user);

    await pressControl(user, /^Buy PRO/);
    await signInThroughForm(user, account);

    expect(await screen.findByRole('radio', { name: 'Starlight', checked: true })).toBeOnTheScreen();
    expect(await services.accountFunctions.getEntitlement(account.uid)).toMatchObject({ pro: true });
});

test('a second device restores PRO', async () => {
    const account = await createEmulatorAccount();
    await buyProInSettings(account);
    const { user } = await restartApp(createEmulatorTestServices());
    await pressControl(user, 'Settings');
    await pressControl(user, 'Support us and unlock PRO');

    await pressControl(user, 'Restore purchase');
    await signInThroughForm(user, account);

    expect(await screen.findByText('PRO is restored.')).toBeOnTheScreen();
});

test('PRO works offline after a restart, without a request', async () => {
    const services = await buyProInSettings(await createEmulatorAccount());
    services.connectivity.setOnline(false);
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    const { user } = await restartApp({ ...services, ...createEmulatorServices(services) });
    await pressControl(user, 'Settings');

    expect(await screen.findByRole('button', { name: 'PRO is unlocked' })).toBeOnTheScreen();
    expect(fetchSpy).not.toHaveBeenCalled();
});

test('a cancelled sign-in does not continue the send when its response arrives', async () => {
    const account = await createEmulatorAccount();
    const { user, services } = await openDraft();
    const signInSpy = jest.spyOn(services.auth, 'signIn');
    const releaseRequest = delayNextRequest();
    await pressControl(user, 'Send');
    await signInThroughForm(user, account);
    await pressControl(user, 'Cancel');

    releaseRequest();
    await expect(signInSpy.mock.results[0].value).rejects.toMatchObject({ code: 'cancelled' });
    await pressControl(user, 'Back');
    await pressControl(user, 'Send');

    expect(await screen.findByRole('heading', { name: 'Sign in to Deckle' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Seal and send' })).toBeNull();
});

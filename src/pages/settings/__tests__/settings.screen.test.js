import { fireEvent, screen } from '@testing-library/react-native';

import { AppError } from '~/errors/AppError';
import { logError } from '~/global/logger';
import { DELIVERY_REQUEST_RECORD } from '~/storage/deliveryRequestRecord';
import { PRIVATE_LOCK_ID, PRIVATE_LOCK_RECORD } from '~/storage/privateLockRecord';

import { pressControl, renderApp, restartApp } from '../../../../test/renderApp';
import { TEST_ACCOUNT } from '../../../../test/services/createMemoryBackendServices';
import { createTestServices } from '../../../../test/services/createTestServices';

async function openSettings(options) {
    const { user, services } = await renderApp(options);
    await pressControl(user, 'Settings');
    return { user, services };
}

test('the theme and the accent colour persist across a restart', async () => {
    const { user, services } = await openSettings();
    await pressControl(user, 'Dark', 'radio');
    await pressControl(user, 'Moss', 'radio');

    await restartApp(services);
    await pressControl(user, 'Settings');

    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Moss' })).toBeChecked();
});

test('storage used is the total size of the stored files', async () => {
    const { user, services } = await renderApp();
    await services.mediaStore.saveFile('first.jpg', new Uint8Array(1_000_000));
    await services.mediaStore.saveFile('second.jpg', new Uint8Array(500_000));

    await pressControl(user, 'Settings');

    expect(await screen.findByText(/Creations: 1\.5 MB/)).toBeOnTheScreen();
});

test.each([true, false])('the switch sets the lock on Private to %s after a prompt', async isEnabled => {
    const record = { id: PRIVATE_LOCK_ID, isEnabled: !isEnabled };
    const { services } = await openSettings({ records: [{ recordType: PRIVATE_LOCK_RECORD, record }] });
    const findSwitch = checked => screen.findByRole('switch', { name: 'Lock private letters', checked });

    fireEvent(await findSwitch(!isEnabled), 'valueChange', isEnabled);

    expect(await findSwitch(isEnabled)).toBeOnTheScreen();
    expect(services.localAuthentication.promptMessages).toHaveLength(1);
});

test('signing out locks PRO', async () => {
    const { user } = await openSettings({ services: createTestServices({ isPro: true }) });
    await screen.findByRole('button', { name: 'PRO is unlocked' });

    await pressControl(user, 'Sign out');
    await pressControl(user, 'Yes, sign out');

    expect(await screen.findByText('You have the free version')).toBeOnTheScreen();
});

test('signing out with a queued delete warns that its link may keep working', async () => {
    const services = createTestServices({ isSignedIn: true });
    services.connectivity.setOnline(false);
    const request = { id: 'remote', type: 'delete', ownerId: TEST_ACCOUNT.uid };
    const records = [{ recordType: DELIVERY_REQUEST_RECORD, record: request }];
    const { user } = await openSettings({ services, records });

    await pressControl(user, 'Sign out');

    expect(await screen.findByText(/Its link may keep working until you sign in again/)).toBeOnTheScreen();
});

test("the notices show a package's copyright and licence", async () => {
    const { user } = await openSettings();
    await pressControl(user, 'Open-source notices');

    await pressControl(user, '@babel/runtime, MIT');

    expect(await screen.findByText(/^Copyright .*Permission is hereby granted/)).toBeOnTheScreen();
});

test('the copied log contains the error without its link', async () => {
    const { user, services } = await openSettings();
    logError('openLetter', new AppError('offline', 'no reply from https://letters.example.com/l/id#k=key'));
    await pressControl(user, 'App log');

    await pressControl(user, 'Copy log');

    expect(services.clipboard.copiedTexts).toEqual([
        expect.stringMatching(/openLetter: offline: no reply from \[redacted\]$/m),
    ]);
});

import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, restartApp } from '../../../../test/renderApp';
import { CHINESE_PREFERENCES } from '../../../../test/services/createFakeLocalization';

async function openSettings() {
    const app = await renderApp();
    await pressControl(app.user, 'Settings');
    return app;
}

test('choosing a language translates Settings, which stays open', async () => {
    const { user } = await openSettings();

    await pressControl(user, '简体中文', 'radio');

    expect(await screen.findByRole('heading', { name: '设置' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '简体中文' })).toBeChecked();
});

test('the chosen language persists across a restart', async () => {
    const { user, services } = await openSettings();
    await pressControl(user, '简体中文', 'radio');
    await screen.findByRole('heading', { name: '设置' });

    await restartApp(services);

    expect(screen.getByRole('button', { name: '设置' })).toBeOnTheScreen();
});

test("the app and its privacy policy follow a change of the phone's language", async () => {
    const { user, services } = await openSettings();

    services.localization.setPreferences(CHINESE_PREFERENCES);
    await pressControl(user, '隐私政策');

    expect(await screen.findByRole('heading', { name: '链接中的密钥' })).toBeOnTheScreen();
});

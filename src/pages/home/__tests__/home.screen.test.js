import { screen, within } from '@testing-library/react-native';

import { translateText } from '~/global/locale';
import { TILE_DESCRIPTIONS } from '~/tools/tileDescriptions';

import { pressControl, renderApp, restartApp } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';
import { TILE_GROUPS } from '../tileGroups';

test('a fresh install shows the four tool groups', async () => {
    await renderApp();

    for (const name of ['Photo Creation', 'Colour & Time', 'Tickets & Post', 'More']) {
        expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
});

test('each tile shows its description', async () => {
    await renderApp();

    for (const { id } of TILE_GROUPS.flatMap(group => group.tiles)) {
        expect(screen.getByText(translateText(TILE_DESCRIPTIONS[id]))).toBeOnTheScreen();
    }
});

test('a locked tile shows the PRO badge', async () => {
    await renderApp();

    const tile = screen.getByRole('button', { name: 'Glass Calendar, needs PRO' });

    expect(within(tile).getByText('PRO', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the mode persists across a restart', async () => {
    const { user, services } = await renderApp();
    await pressControl(user, 'Letters', 'radio');

    await restartApp(services);

    expect(await screen.findByRole('radio', { name: 'Letters' })).toBeChecked();
});

test('a tap plays haptic feedback', async () => {
    const { user, services } = await renderApp();

    await pressControl(user, 'Creative', 'radio');

    expect(services.haptics.playedEffects).toHaveLength(1);
});

test('corrupt settings start the app with the defaults', async () => {
    const services = createTestServices();
    await services.keyValueStore.setItems([['settings:app', '{"homeMode":']]);

    await renderApp({ services });

    expect(screen.getByRole('radio', { name: 'Creative' })).toBeChecked();
});

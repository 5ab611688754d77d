import { screen, waitFor } from '@testing-library/react-native';

import { emitAppState } from '../../../../test/emitAppState';
import { publishLetter } from '../../../../test/letters/publishLetter';
import { findEnvelope, showReceived } from '../../../../test/letters/readerScreens';
import { pressControl } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';

async function showScanner(services = createTestServices()) {
    const { user } = await showReceived(services);
    await pressControl(user, 'Scan code');
    await screen.findByRole('button', { name: 'Use a link instead' });
    return { user, services, ...(await publishLetter(services)) };
}

function countErrorHaptics({ haptics }) {
    return haptics.playedEffects.filter(effect => effect === 'error').length;
}

test("requests camera permission and opens a letter's code", async () => {
    const services = createTestServices();
    services.camera.setPermission('undetermined');
    const { link } = await showScanner(services);

    services.camera.emitCode(link);

    expect(await findEnvelope()).toBeOnTheScreen();
});

test.each([
    ['once while it is visible', [0, 1000, 2000, 3000, 4000, 5000], 1],
    ['again after it reappears', [0, 3000], 2],
])('reports another code %s', async (_, timesMs, expectedCount) => {
    const { services } = await showScanner();

    for (const timeMs of timesMs) {
        const clock = jest.spyOn(Date, 'now').mockReturnValue(timeMs);
        services.camera.emitCode('https://example.com');
        clock.mockRestore();
    }

    expect(countErrorHaptics(services)).toBe(expectedCount);
    expect(await screen.findByText('That code isn’t a Deckle letter')).toBeOnTheScreen();
});

test('switches the torch on', async () => {
    const { user } = await showScanner();

    await pressControl(user, 'Torch', 'switch');

    expect(await screen.findByTestId('scanner-torch-on')).toBeOnTheScreen();
});

describe('without camera permission', () => {
    function showDeniedScanner() {
        const services = createTestServices();
        services.camera.setPermission('denied');
        return showScanner(services);
    }

    test('links to the system settings', async () => {
        const { user, services } = await showDeniedScanner();

        await pressControl(user, 'Open Settings');

        await waitFor(() => expect(services.links.openedUrls).toEqual(['app-settings:']));
    });

    test('starts when the app returns with the permission granted', async () => {
        const { services } = await showDeniedScanner();

        services.camera.setPermission('granted');
        emitAppState('active');

        expect(await screen.findByRole('switch', { name: 'Torch' })).toBeOnTheScreen();
    });
});

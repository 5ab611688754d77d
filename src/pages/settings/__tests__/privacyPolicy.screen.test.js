import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';

async function openPolicy(publisher) {
    const { user } = await renderApp({ services: { ...createTestServices(), publisher } });
    await pressControl(user, 'Settings');
    await pressControl(user, 'Privacy policy');
    await screen.findByRole('heading', { name: 'Your account' });
}

test('the policy names the publisher and their address', async () => {
    await openPolicy({ name: 'Example Publisher', email: 'privacy@example.com' });

    expect(screen.getByText(/published by Example Publisher.*write to privacy@example\.com/)).toBeOnTheScreen();
});

test('a build without a publisher omits that paragraph', async () => {
    await openPolicy(null);

    expect(screen.queryByText(/published by/)).toBeNull();
});

import { screen } from '@testing-library/react-native';

import { createSentLetter } from '../../../../test/letters/letterFactories';
import { fillField, renderLetters } from '../../../../test/letters/letterScreens';
import { pressControl } from '../../../../test/renderApp';
import { TEST_ACCOUNT } from '../../../../test/services/createMemoryBackendServices';
import { createTestServices } from '../../../../test/services/createTestServices';

export async function openDeleteAccount({
    services = createTestServices({ isPro: true }),
    letters = [createSentLetter()],
} = {}) {
    const { user } = await renderLetters({ services, letters });
    await pressControl(user, 'Settings');
    await pressControl(user, 'Delete account');
    return { user, services };
}

export async function submitPassword(user, password = TEST_ACCOUNT.password) {
    await fillField(user, 'Password', password);
    await pressControl(user, 'Delete my account');
}

export const selectDeleteLocal = user => pressControl(user, 'Delete local letters too', 'checkbox');
export const waitUntilDeleted = () => screen.findByText('Your account has been deleted.');

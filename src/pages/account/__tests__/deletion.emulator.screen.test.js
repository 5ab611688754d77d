import { screen } from '@testing-library/react-native';

import { AppError } from '~/errors/AppError';

import { createEmulatorServices } from '../../../../dev/createEmulatorServices';
import { createTestLetter } from '../../../../test/letters/letterFactories';
import { readStoredLetters } from '../../../../test/letters/letterScreens';
import { restartApp } from '../../../../test/renderApp';
import { createEmulatorAccount } from '../../../../test/services/createEmulatorAccount';
import { createEmulatorTestServices } from '../../../../test/services/createEmulatorTestServices';
import { openDeleteAccount, selectDeleteLocal, submitPassword, waitUntilDeleted } from './deletionActions';

test('a deletion whose response was lost is finished at the next launch', async () => {
    const services = createEmulatorTestServices();
    await services.auth.signIn(await createEmulatorAccount());
    const { deleteAccount } = services.accountFunctions;
    jest.spyOn(services.accountFunctions, 'deleteAccount').mockImplementation(async request => {
        await deleteAccount(request);
        throw new AppError('timeout', 'no reply');
    });
    const { user } = await openDeleteAccount({ services, letters: [createTestLetter()] });
    await selectDeleteLocal(user);
    await submitPassword(user);
    await screen.findByText(/Deckle keeps trying/);

    await restartApp({ ...services, ...createEmulatorServices(services) });

    expect(await waitUntilDeleted()).toBeOnTheScreen();
    expect(await readStoredLetters(services)).toEqual([]);
});

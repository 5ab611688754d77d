import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../renderApp';
import { createEmulatorAccount } from '../services/createEmulatorAccount';
import { createEmulatorTestServices } from '../services/createEmulatorTestServices';
import { createTestLetter } from './letterFactories';
import { renderLetters, sendOpenLetter } from './letterScreens';

/** Sends a draft from a new account through the emulators, and returns `{ user, link }`. */
export async function sendThroughEmulators() {
    const services = createEmulatorTestServices();
    await services.auth.signIn(await createEmulatorAccount());
    const { user } = await renderLetters({ services, letters: [createTestLetter()] });
    await pressControl(user, 'Spring');
    return { user, link: await sendOpenLetter(user) };
}

/** Closes the app, and starts it by `link` on a device with no account. */
export async function openOnSecondDevice(link) {
    screen.unmount();
    const services = createEmulatorTestServices();
    services.links.setInitialUrl(link);
    return renderApp({ services });
}

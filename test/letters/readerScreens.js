import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../renderApp';
import { createTestServices } from '../services/createTestServices';
import { createLetterContent } from './contentFactories';
import { renderLetters } from './letterScreens';
import { publishLetter } from './publishLetter';

/** Waits for the sealed envelope that can be opened. */
export function findEnvelope() {
    return screen.findByRole('button', { name: 'Open the letter' });
}

/** Publishes a letter with `fields`, as publishLetter does, and starts the app by its link. */
export async function launchFromLink({ alterLink = link => link, services = createTestServices(), ...fields } = {}) {
    const { id, link } = await publishLetter(services, fields);
    services.links.setInitialUrl(alterLink(link));
    return { id, link, ...(await renderApp({ services })) };
}

/** Starts the app by the link of a letter with `content`, and opens the envelope. */
export async function readLetter(content = createLetterContent(), services = undefined) {
    const app = await launchFromLink({ content, services });
    await pressControl(app.user, 'Open the letter');
    await screen.findByRole('heading', { name: content.title });
    return app;
}

/** Starts the app without a link, and opens Received. */
export async function showReceived(services = createTestServices()) {
    services.links.setInitialUrl(null);
    const app = await renderLetters({ services });
    await pressControl(app.user, 'Received');
    await screen.findByRole('button', { name: 'Paste link' });
    return app;
}

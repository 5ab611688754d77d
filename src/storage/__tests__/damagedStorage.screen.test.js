import { screen } from '@testing-library/react-native';

import { createTestLetter } from '../../../test/letters/letterFactories';
import { listLetterTitles, openTab, renderLetters } from '../../../test/letters/letterScreens';
import { createScenePhoto } from '../../../test/pixels/photoFactories';
import { pressControl, renderApp } from '../../../test/renderApp';
import { createTestServices } from '../../../test/services/createTestServices';

function createServicesWithDamagedRecord(key) {
    const services = createTestServices({ isSignedIn: true });
    services.keyValueStore.items.set(key, '{"truncated');
    return services;
}

test('a corrupt letter is reported, and the others are listed', async () => {
    const services = createServicesWithDamagedRecord('letter:damaged');

    const { user } = await renderLetters({ services, letters: [createTestLetter()] });

    expect(screen.getByText(/^1 letter can’t be opened/)).toBeOnTheScreen();
    expect(await listLetterTitles(user, 'Drafts')).toEqual(['Spring']);
});

test('after a corrupt request queue, Sent warns that links may still work', async () => {
    const { user } = await renderLetters({ services: createServicesWithDamagedRecord('requestQueue:letters') });

    await openTab(user, 'Sent');

    expect(await screen.findByText(/links you revoked or deleted offline may still work/)).toBeOnTheScreen();
});

test('Settings counts the quarantined records', async () => {
    const { user } = await renderApp({ services: createServicesWithDamagedRecord('settings:app') });

    await pressControl(user, 'Settings');

    expect(await screen.findByText(/Temporary files: .*\sUnreadable items kept: 1/)).toBeOnTheScreen();
});

test('the Album recovers a creation whose record was lost', async () => {
    const services = createTestServices();
    const bytes = createScenePhoto({ width: 96, height: 72 }).image.encodeToBytes();
    await services.mediaStore.saveFile('deckle-lost.png', bytes);
    await services.mediaStore.saveFile('lost-thumbnail.png', bytes);
    const { user } = await renderApp({ services });

    await pressControl(user, 'Album');
    await pressControl(user, /^Recovered, /);

    expect(await screen.findByText(/PNG · 96 × 72 px/)).toBeOnTheScreen();
});

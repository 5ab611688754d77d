import { initializeGraphics } from '~/graphics/graphicsService';

import { createTestServices } from '../../../test/services/createTestServices';
import { CRYPTO_CHECKS } from '../groups/cryptoChecks';
import { FONT_CHECKS } from '../groups/fontChecks';
import { NETWORK_CHECKS } from '../groups/networkChecks';
import { PHOTO_CHECKS } from '../groups/photoChecks';
import { STORAGE_CHECKS } from '../groups/storageChecks';

// A check that passes here and fails on a phone points to the phone's service, not to the check. Only a phone decodes HEIC.
const CHECKS = [...CRYPTO_CHECKS, ...STORAGE_CHECKS, ...NETWORK_CHECKS, ...PHOTO_CHECKS, ...FONT_CHECKS].filter(
    ({ title }) => !title.includes('HEIC'),
);

test.each(CHECKS)('"$title" passes on the in-memory services and leaves no file or record', async ({ run }) => {
    const services = createTestServices({ isSignedIn: true });
    initializeGraphics(services.graphics);

    await run(services);

    const { cacheStore, mediaStore, keyValueStore } = services;
    expect([...cacheStore.files.keys(), ...mediaStore.files.keys(), ...keyValueStore.items.keys()]).toEqual([]);
});

import { countUndisposedObjects } from '../../../test/pixels/countUndisposedObjects';
import { readPhotoFile } from '../../../test/pixels/photoFactories';
import { createTestGraphics } from '../../../test/services/createTestGraphics';
import { createImageCache } from '../createImageCache';
import { createPreviewRenderer } from '../createPreviewRenderer';
import { initializeGraphics } from '../graphicsService';
import { createCachedArtwork, exportFile, gradientPhoto } from './testArtworks';

beforeEach(() => initializeGraphics(createTestGraphics()));

describe('disposal', () => {
    test.each(['jpeg', 'png', 'gif', 'pdf'])('a %s export leaves no Skia object', async outputFormat => {
        expect(await countUndisposedObjects(() => exportFile(createCachedArtwork({ outputFormat })))).toBe(0);
    });

    test('an editor session leaves no Skia object', async () => {
        const undisposedCount = await countUndisposedObjects(async () => {
            const renderer = createPreviewRenderer({ readFile: readPhotoFile });
            (await renderer.recordPreview(createCachedArtwork({}), { maxEdgePx: 64 })).picture.dispose();
            (await renderer.renderThumbnail(createCachedArtwork({}), { maxEdgePx: 16 })).dispose();
            await renderer.samplePhoto(gradientPhoto, 16);
            await renderer.dispose();
        });

        expect(undisposedCount).toBe(0);
    });
});

describe('image cache', () => {
    const IMAGE_SIZE_BYTES = 400;

    function createFilledCache(keys) {
        const cache = createImageCache();
        keys.forEach(key => cache.addImage(key, { width: () => 10, height: () => 10, dispose: () => {} }));
        return cache;
    }

    test('evicts the least recently used image first', () => {
        const cache = createFilledCache(['first', 'second', 'third']);
        cache.evictImages(Infinity);
        cache.getImage('first');

        cache.evictImages(2 * IMAGE_SIZE_BYTES);

        expect(['first', 'second', 'third'].filter(cache.getImage)).toEqual(['first', 'third']);
    });

    test('keeps the images of the latest frame even above its limit', () => {
        const cache = createFilledCache(['first', 'second']);

        cache.evictImages(IMAGE_SIZE_BYTES);

        expect(['first', 'second'].filter(cache.getImage)).toEqual(['first', 'second']);
    });
});

import { createImageCache } from '~/graphics/createImageCache';
import { exportArtwork } from '~/graphics/exportArtwork';
import { initializeGraphics } from '~/graphics/graphicsService';
import { decodeImage, readImagePixels, resizeImage } from '~/graphics/images';
import { renderImage, runWithRenderTarget } from '~/graphics/passes';
import { renderPageImage } from '~/graphics/renderPageImage';
import { runInResourceScope } from '~/graphics/resourceScope';

import { createTestGraphics } from '../services/createTestGraphics';
import { readPhotoFile } from './photoFactories';

const DEFAULT_MAX_EDGE_PX = 256;
const TEST_SCREEN_SIZE = { width: 1170, height: 2532 };

initializeGraphics(createTestGraphics());

function readRenderedPixels(render) {
    const imageCache = createImageCache();
    try {
        return runWithRenderTarget({ imageCache }, () => runInResourceScope(() => readImagePixels(render())));
    } finally {
        imageCache.dispose();
    }
}

/** Returns the `{ data, width, height }` that `draw(canvas)` leaves on a transparent surface of `size`. */
export function drawPixels(size, draw) {
    return readRenderedPixels(() => renderImage(size, draw));
}

/** Creates an artwork whose `params` are merged over the tool's defaults. */
export function createTestArtwork(tool, { photos = [], params, outputFormat, screenSize = TEST_SCREEN_SIZE } = {}) {
    return { tool, photos, params: { ...tool.createDefaultParams({ photos }), ...params }, outputFormat, screenSize };
}

/** Renders one page or frame of a tool, scaled down to `maxEdgePx`. The other options are those of createTestArtwork. */
export function renderPixels(tool, { pageIndex, animationProgress, maxEdgePx = DEFAULT_MAX_EDGE_PX, ...artworkOptions }) {
    const artwork = createTestArtwork(tool, artworkOptions);
    return readRenderedPixels(() => renderPageImage(artwork, { pageIndex, animationProgress, maxEdgePx }));
}

/** Exports a tool's artwork and resolves with the file's bytes. The options are those of createTestArtwork. */
export async function exportTestFile(tool, artworkOptions) {
    const { bytes } = await exportArtwork(createTestArtwork(tool, artworkOptions), { readFile: readPhotoFile });
    return bytes;
}

/** Returns the pixels of a photo from photoFactories. */
export function readPixels(photo) {
    return readImagePixels(photo.image);
}

/** Returns the pixels of a JPEG or PNG file, optionally scaled down to `maxEdgePx`. */
export function decodePixels(bytes, maxEdgePx = Infinity) {
    return runInResourceScope(() => readImagePixels(resizeImage(decodeImage(bytes), maxEdgePx)));
}

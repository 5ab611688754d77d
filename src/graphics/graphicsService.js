import { CHINESE_FONT_ASSETS, FONT_ASSETS } from '~/global/fonts';

// Skia is a process-wide singleton, so its platform service is one too, and no draw function has to pass it on.
let graphicsService = null;
const fontLoadPromises = new Map();

/** Sets the service that supplies Skia's surfaces and fonts. It does no work, so it can run before the first frame. */
export function initializeGraphics(service) {
    if (service !== graphicsService) {
        graphicsService = service;
        fontLoadPromises.clear();
    }
}

/** Returns the service that initializeGraphics received. */
export function getGraphicsService() {
    if (!graphicsService) {
        throw new Error('initializeGraphics has not been called');
    }
    return graphicsService;
}

function loadFontsOnce(fontAssets) {
    if (!fontLoadPromises.has(fontAssets)) {
        const promise = getGraphicsService().loadFonts(fontAssets);
        promise.catch(() => fontLoadPromises.delete(fontAssets));
        fontLoadPromises.set(fontAssets, promise);
    }
    return fontLoadPromises.get(fontAssets);
}

/** Loads the bundled fonts once, and the Chinese one if `hasChinese`. After a failure, the next call tries again. */
export async function ensureFontsLoaded({ hasChinese = false } = {}) {
    await Promise.all([loadFontsOnce(FONT_ASSETS), hasChinese && loadFontsOnce(CHINESE_FONT_ASSETS)]);
}

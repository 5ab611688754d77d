// Skia is a process-wide singleton, so its platform service is one too, and no draw function has to pass it on.
let graphicsService = null;
let fontLoadPromise = null;

/** Sets the service that supplies Skia's surfaces and fonts. It does no work, so it can run before the first frame. */
export function initializeGraphics(service) {
    if (service !== graphicsService) {
        graphicsService = service;
        fontLoadPromise = null;
    }
}

/** Returns the service that initializeGraphics received. */
export function getGraphicsService() {
    if (!graphicsService) {
        throw new Error('initializeGraphics has not been called');
    }
    return graphicsService;
}

/** Loads the bundled fonts once. After a failure, the next call tries again. */
export function ensureFontsLoaded() {
    fontLoadPromise ??= getGraphicsService()
        .loadFonts()
        .catch(error => {
            fontLoadPromise = null;
            throw error;
        });
    return fontLoadPromise;
}

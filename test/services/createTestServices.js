import { createMemoryBackendServices } from './createMemoryBackendServices';
import { createMemoryDeviceServices } from './createMemoryDeviceServices';
import { createTestGraphics } from './createTestGraphics';

/** Creates the services of one test device, with an in-memory server. `backendOptions` is `{ isSignedIn, isPro, server }`. */
export function createTestServices(backendOptions) {
    let graphics;
    return {
        ...createMemoryDeviceServices(),
        ...createMemoryBackendServices(backendOptions),
        // Created at its first use, so that a test that draws nothing does not load Skia.
        get graphics() {
            graphics ??= createTestGraphics();
            return graphics;
        },
        developerScreens: [],
    };
}

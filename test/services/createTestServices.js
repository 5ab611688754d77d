import { createMemoryBackendServices } from './createMemoryBackendServices';
import { createMemoryDeviceServices } from './createMemoryDeviceServices';
import { createTestGraphics } from './createTestGraphics';

/** Creates the services of one test device, with an in-memory server. `backendOptions` is `{ isSignedIn, isPro, server }`. */
export function createTestServices(backendOptions) {
    return {
        ...createMemoryDeviceServices(),
        ...createMemoryBackendServices(backendOptions),
        graphics: createTestGraphics(),
        developerScreens: [],
    };
}

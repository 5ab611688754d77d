import { createBackendServices } from './createBackendServices';
import { createDeviceServices } from './createDeviceServices';
import { createGraphics } from './createGraphics';

/** Creates the services of the released app: the phone, the configured Firebase project and the store. */
export function createServices() {
    const deviceServices = createDeviceServices();
    return { ...deviceServices, ...createBackendServices(deviceServices), graphics: createGraphics(), developerScreens: [] };
}

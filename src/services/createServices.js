import { createBackendServices } from './createBackendServices';
import { createDeviceServices } from './createDeviceServices';
import { createGraphics } from './createGraphics';

function readPublisher() {
    const publisher = { name: process.env.EXPO_PUBLIC_PUBLISHER_NAME, email: process.env.EXPO_PUBLIC_PUBLISHER_EMAIL };
    return publisher.name && publisher.email ? publisher : null;
}

/** Creates the services of the released app: the phone, the configured Firebase project and the store. */
export function createServices() {
    const deviceServices = createDeviceServices();
    return {
        ...deviceServices,
        ...createBackendServices(deviceServices),
        graphics: createGraphics(),
        publisher: readPublisher(),
        developerScreens: [],
    };
}

import App from '../../App';
import { createEmulatorServices } from '../createEmulatorServices';
import { DEVELOPER_SCREENS } from '../deviceChecks/developerScreens';
import { printLogToConsole } from '../printLogToConsole';
import { createBrowserAuthPersistence } from './services/createBrowserAuthPersistence';
import { createBrowserDeviceServices } from './services/createBrowserDeviceServices';
import { createBrowserGraphics } from './services/createBrowserGraphics';

/** Returns the app on browser stand-ins and the emulators. Scripts control the stand-ins through `window.services`. */
export async function createPreviewApp() {
    const deviceServices = await createBrowserDeviceServices();
    const services = {
        ...deviceServices,
        ...createEmulatorServices({ ...deviceServices, createPersistence: createBrowserAuthPersistence }),
        graphics: createBrowserGraphics(),
        developerScreens: DEVELOPER_SCREENS,
    };
    window.services = services;
    printLogToConsole();

    return function PreviewApp() {
        return <App services={services} />;
    };
}

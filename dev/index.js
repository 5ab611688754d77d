import { registerRootComponent } from 'expo';

import { createDeviceServices } from '~/services/createDeviceServices';
import { createGraphics } from '~/services/createGraphics';

import App from '../App';
import { createEmulatorServices } from './createEmulatorServices';
import { DEVELOPER_SCREENS } from './deviceChecks/developerScreens';
import { printLogToConsole } from './printLogToConsole';

const deviceServices = createDeviceServices();
const services = {
    ...deviceServices,
    ...createEmulatorServices({ ...deviceServices, host: process.env.EXPO_PUBLIC_EMULATOR_HOST }),
    graphics: createGraphics(),
    developerScreens: DEVELOPER_SCREENS,
};
printLogToConsole();

registerRootComponent(() => <App services={services} />);

import { registerRootComponent } from 'expo';

import { createDeviceServices } from '~/services/createDeviceServices';
import { createGraphics } from '~/services/createGraphics';

import App from '../App';
import { createEmulatorServices } from './createEmulatorServices';
import { printLogToConsole } from './printLogToConsole';

const deviceServices = createDeviceServices();
const services = {
    ...deviceServices,
    ...createEmulatorServices({ keyValueStore: deviceServices.keyValueStore, host: process.env.EXPO_PUBLIC_EMULATOR_HOST }),
    graphics: createGraphics(),
    developerScreens: [],
};
printLogToConsole();

registerRootComponent(() => <App services={services} />);

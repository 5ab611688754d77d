import { createEmulatorServices } from '../../dev/createEmulatorServices';
import { createTestServices } from './createTestServices';

/** Creates the services of one test device whose backend is the Firebase emulators. `ports` redirects single emulators. */
export function createEmulatorTestServices({ ports } = {}) {
    const services = createTestServices();
    return { ...services, ...createEmulatorServices({ ...services, ports }) };
}

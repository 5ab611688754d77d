import { configure } from '@testing-library/react-native';

// A query can wait for an export or for an emulator on a busy machine.
configure({ asyncUtilTimeout: 60_000 });

// Screen tests run the whole app on real timers and real I/O, so React schedules its own updates, as on a phone, and
// each test waits for what it expects.
beforeEach(() => {
    global.IS_REACT_ACT_ENVIRONMENT = false;
});

// @react-navigation/stack imports InteractionManager, whose deprecation notice would be printed for every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
    const warnOnce = jest.requireActual('react-native/Libraries/Utilities/warnOnce').default;
    return {
        __esModule: true,
        default: (key, message) => key !== 'interaction-manager-deprecated' && warnOnce(key, message),
    };
});

jest.mock('~/graphics/noise', () => require('../pixels/sawtoothNoise'));

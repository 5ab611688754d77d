import { AppState, Platform } from 'react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { emitAppState } from '../../../test/emitAppState';
import { createAppSwitcher } from '../createAppSwitcher';
import { createLocalAuthentication } from '../createLocalAuthentication';

jest.mock('expo-local-authentication', () => ({
    SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
    authenticateAsync: jest.fn(),
    getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => {
    const windowState = { isSecure: false, blurIntensity: 0 };

    async function setBlurIntensity(blurIntensity) {
        if (require('react-native').Platform.OS !== 'ios') {
            throw new Error('app switcher protection is not available on this platform');
        }
        windowState.blurIntensity = blurIntensity;
    }

    return {
        getWindowState: () => ({ ...windowState }),
        preventScreenCaptureAsync: async () => (windowState.isSecure = true),
        allowScreenCaptureAsync: async () => (windowState.isSecure = false),
        enableAppSwitcherProtectionAsync: (blurIntensity = 0.5) => setBlurIntensity(blurIntensity),
        disableAppSwitcherProtectionAsync: () => setBlurIntensity(0),
    };
});

afterEach(() => {
    jest.useRealTimers();
    AppState.currentState = 'active';
});

describe('local authentication', () => {
    const { getHasPasscode, authenticateUser } = createLocalAuthentication();

    async function authenticateInBackground(returnDelayMs) {
        jest.useFakeTimers();
        AppState.currentState = 'background';
        authenticateAsync.mockResolvedValue({ success: true });
        const request = authenticateUser('Unlock');
        await jest.advanceTimersByTimeAsync(returnDelayMs);
        emitAppState('active');
        return request;
    }

    test.each([
        [0, false],
        [1, true],
        [3, true],
    ])('the enrolled level %i gives hasPasscode %s', async (enrolledLevel, expectedHasPasscode) => {
        getEnrolledLevelAsync.mockResolvedValue(enrolledLevel);

        expect(await getHasPasscode()).toBe(expectedHasPasscode);
    });

    test.each([
        ['user_cancel', 'cancelled'],
        ['system_cancel', 'cancelled'],
        ['lockout', 'authentication-failed'],
        ['not_available', 'authentication-failed'],
    ])('the resolved error %s rejects as %s', async (error, expectedCode) => {
        authenticateAsync.mockResolvedValue({ success: false, error });

        await expect(authenticateUser('Unlock')).rejects.toMatchObject({ code: expectedCode });
    });

    test('a success just before the app returns to the foreground resolves', async () => {
        await expect(authenticateInBackground(100)).resolves.toBeUndefined();
    });

    test('a success after which the app stays in the background rejects', async () => {
        await expect(authenticateInBackground(60_000)).rejects.toMatchObject({ code: 'cancelled' });
    });
});

describe.each([
    ['ios', { isSecure: false, blurIntensity: 1 }],
    ['android', { isSecure: true, blurIntensity: 0 }],
])('the app switcher on %s', (platform, expectedWindowState) => {
    const { getWindowState } = jest.requireMock('expo-screen-capture');
    let appSwitcher;

    beforeEach(async () => {
        jest.replaceProperty(Platform, 'OS', platform);
        appSwitcher = createAppSwitcher();
        await appSwitcher.hidePreview();
    });

    afterEach(() => appSwitcher.showPreview());

    test('hidePreview protects the window', () => {
        expect(getWindowState()).toEqual(expectedWindowState);
    });

    test('showPreview removes the protection', async () => {
        await appSwitcher.showPreview();

        expect(getWindowState()).toEqual({ isSecure: false, blurIntensity: 0 });
    });
});

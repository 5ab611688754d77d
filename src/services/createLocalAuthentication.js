import { AppState } from 'react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { AppError } from '~/errors/AppError';
import { waitForForeground } from '~/global/subscribeToForeground';

const CANCEL_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];
const MAX_RETURN_DELAY_MS = 2000;

async function measureReturnDelay() {
    const startTimeMs = Date.now();
    if (AppState.currentState === 'background') {
        await waitForForeground();
    }
    return Date.now() - startTimeMs;
}

async function authenticateUser(promptMessage) {
    const { success, error } = await authenticateAsync({ promptMessage });
    if (!success) {
        const code = CANCEL_ERRORS.includes(error) ? 'cancelled' : 'authentication-failed';
        throw new AppError(code, `authenticateAsync failed with error ${error}`);
    }
    // Android's passcode screen reports a success just before the app returns. After a longer delay the user had left.
    const returnDelayMs = await measureReturnDelay();
    if (returnDelayMs > MAX_RETURN_DELAY_MS) {
        throw new AppError('cancelled', `returnDelayMs ${returnDelayMs} exceeds MAX_RETURN_DELAY_MS ${MAX_RETURN_DELAY_MS}`);
    }
}

/**
 * Creates the prompt for the phone's Face ID, fingerprint or passcode. `authenticateUser` rejects with 'cancelled' or
 * 'authentication-failed', and always fails on a phone without a passcode.
 */
export function createLocalAuthentication() {
    return { getHasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE, authenticateUser };
}

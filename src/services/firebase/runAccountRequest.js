import { AppError } from '~/errors/AppError';
import { runWithTimeout } from '~/errors/runWithTimeout';

const DEFAULT_TIMEOUT_MS = 30_000;

const APP_ERROR_CODES = {
    'auth/account-exists-with-different-credential': 'email-in-use',
    'auth/email-already-in-use': 'email-in-use',
    'auth/invalid-credential': 'wrong-credentials',
    'auth/invalid-email': 'invalid-email',
    'auth/network-request-failed': 'offline',
    'auth/password-does-not-meet-requirements': 'weak-password',
    'auth/too-many-requests': 'too-many-attempts',
    'auth/user-disabled': 'account-disabled',
    'auth/user-mismatch': 'wrong-account',
    'auth/user-not-found': 'wrong-credentials',
    'auth/user-token-expired': 'session-expired',
    'auth/weak-password': 'weak-password',
    'auth/wrong-password': 'wrong-credentials',
    'functions/unauthenticated': 'session-expired',
};

/** Runs an Auth or callable request under a timeout, and converts its failure to an AppError. */
export async function runAccountRequest(request, timeoutMs = DEFAULT_TIMEOUT_MS) {
    try {
        return await runWithTimeout(request, timeoutMs);
    } catch (error) {
        if (error instanceof AppError) {
            throw error;
        }
        const code = error.details?.reason ?? APP_ERROR_CODES[error.code] ?? 'service-unavailable';
        throw new AppError(code, `Firebase request failed with code ${error.code}`, { cause: error });
    }
}

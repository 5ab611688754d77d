import { AppError } from '~/errors/AppError';
import { runWithTimeout } from '~/errors/runWithTimeout';

export const REQUEST_TIMEOUT_MS = 14_000;

// Firestore passes on Auth's error when the ID token cannot be refreshed. A callable is then sent without a token.
const ERROR_CODES_BY_FIREBASE_CODE = {
    'auth/network-request-failed': 'offline',
    'auth/invalid-refresh-token': 'session-expired',
    'auth/invalid-user-token': 'session-expired',
    'auth/user-disabled': 'session-expired',
    'auth/user-token-expired': 'session-expired',
    'functions/unauthenticated': 'session-expired',
    unauthenticated: 'session-expired',
    'permission-denied': 'permission-denied',
};

// Both SDKs give a failed fetch the code of HTTP status 500. Firestore's message quotes the error of fetch, and that of a
// callable ends with the status 0.
const FETCH_FAILURE_PATTERNS = { unknown: /fetch|network request/i, 'functions/internal': /\[0\]$/ };

function getErrorCode({ code, message }) {
    return FETCH_FAILURE_PATTERNS[code]?.test(message) ? 'offline' : (ERROR_CODES_BY_FIREBASE_CODE[code] ?? 'server-error');
}

/**
 * Runs `sendRequest(abortSignal)`, and settles within REQUEST_TIMEOUT_MS. It rejects with the code 'offline', 'timeout',
 * 'session-expired', 'permission-denied' or 'server-error'.
 */
export async function runLetterRequest(operationName, sendRequest) {
    try {
        return await runWithTimeout(sendRequest, REQUEST_TIMEOUT_MS);
    } catch (error) {
        if (error instanceof AppError) {
            throw error;
        }
        // The cause is left out, because Firestore's messages contain the letter's id.
        throw new AppError(getErrorCode(error), `${operationName} failed with ${error.code ?? error.name}`);
    }
}

import { formatDisplayTime } from '~/global/dates';

export const KEPT_COPY_WARNING = 'If someone has already kept a copy, that copy stays with them.';

const SERVER_ERROR_MESSAGE = 'Deckle’s server isn’t answering.';

const CAUSES_BY_CODE = {
    offline: 'There is no connection.',
    timeout: SERVER_ERROR_MESSAGE,
    'server-error': SERVER_ERROR_MESSAGE,
    'not-configured': 'Delivery is not set up in this copy of Deckle.',
    'session-expired': 'Your sign-in has expired. Sign in again from Settings.',
    'permission-denied': 'Deckle’s server refused this account. It may have been deleted.',
    'clock-behind': 'Your phone’s clock is behind. Correct its date and time, then send again.',
    'letter-too-large': 'This letter is too long to send with a password. Shorten it, or split it into two.',
    'disk-full': 'Your phone is out of storage.',
};

/** Returns the cause of a failed send, revoke or refresh, in whole sentences. */
export function getFailureCause({ code, quotaResetsAt }) {
    if (code === 'quota-exceeded') {
        return `You have reached the daily limit for letters. You can send again on ${formatDisplayTime(quotaResetsAt)}.`;
    }
    return CAUSES_BY_CODE[code] ?? 'Something went wrong.';
}

/** Returns why a letter was not sent, and where it is now. */
export function getSendFailureMessage(error, isPrivate) {
    if (error.code === 'offline' || error.code === 'timeout') {
        return isPrivate ? 'No connection, letter kept private' : 'No connection, letter kept as draft';
    }
    if (error.code === 'cancelled') {
        return isPrivate ? 'Sending cancelled, letter kept private' : 'Sending cancelled, letter kept as draft';
    }
    return `${getFailureCause(error)} ${isPrivate ? 'Your letter is kept private.' : 'Your letter is kept as a draft.'}`;
}

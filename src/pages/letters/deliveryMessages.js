import { msg, t } from '@lingui/core/macro';

import { formatDisplayTime } from '~/global/dates';

export const KEPT_COPY_WARNING = msg`If someone has already kept a copy, that copy stays with them.`;

const SERVER_ERROR_MESSAGE = msg`Deckle’s server isn’t answering.`;

const DEFAULT_CAUSE = msg`Something went wrong.`;
const CAUSES_BY_CODE = {
    offline: msg`There is no connection.`,
    timeout: SERVER_ERROR_MESSAGE,
    'server-error': SERVER_ERROR_MESSAGE,
    'not-configured': msg`Delivery is not set up in this copy of Deckle.`,
    'session-expired': msg`Your sign-in has expired. Sign in again from Settings.`,
    'permission-denied': msg`Deckle’s server refused this account. It may have been deleted.`,
    'clock-skew': msg`Your phone’s clock is wrong. Correct its date, time and time zone, then send again.`,
    'letter-too-large': msg`This letter is too long to send with a password. Shorten it, or split it into two.`,
    'disk-full': msg`Your phone is out of storage.`,
};

/** Returns the cause of a failed send, revoke or refresh, in whole sentences. */
export function getFailureCause({ code, quotaResetsAt }) {
    if (code === 'quota-exceeded') {
        const resetTime = formatDisplayTime(quotaResetsAt);
        return t`You have reached the daily limit for letters. You can send again on ${resetTime}.`;
    }
    return t(CAUSES_BY_CODE[code] ?? DEFAULT_CAUSE);
}

/** Returns why a letter was not sent, and where it is now. */
export function getSendFailureMessage(error, isPrivate) {
    if (error.code === 'offline' || error.code === 'timeout') {
        return isPrivate ? msg`No connection, letter kept private` : msg`No connection, letter kept as draft`;
    }
    if (error.code === 'cancelled') {
        return isPrivate ? msg`Sending cancelled, letter kept private` : msg`Sending cancelled, letter kept as draft`;
    }
    const cause = getFailureCause(error);
    return isPrivate ? msg`${cause} Your letter is kept private.` : msg`${cause} Your letter is kept as a draft.`;
}

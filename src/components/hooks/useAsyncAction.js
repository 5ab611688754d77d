import { useRef, useState } from 'react';
import { msg } from '@lingui/core/macro';

import { translateText } from '~/global/locale';
import { logError } from '~/global/logger';
import { showErrorToast } from '~/global/toast';

const COMMON_MESSAGES_BY_CODE = {
    'disk-full': msg`Your phone is out of storage. Free some space and try again.`,
    'file-missing': msg`That file is no longer on this phone.`,
    offline: msg`No connection. Check it and try again.`,
    timeout: msg`No connection. Check it and try again.`,
};
const DEFAULT_MESSAGE = msg`Something went wrong. Please try again.`;

function findFailureMessage(error, messagesByCode = {}) {
    return messagesByCode[error.code] ?? COMMON_MESSAGES_BY_CODE[error.code] ?? DEFAULT_MESSAGE;
}

/** Returns the error message for the code of `error`. `messagesByCode` adds to the common messages. */
export function getFailureMessage(error, messagesByCode) {
    return translateText(findFailureMessage(error, messagesByCode));
}

/** Logs `error` and shows its getFailureMessage. */
export function reportFailure(operationName, error, messagesByCode) {
    logError(operationName, error);
    showErrorToast(findFailureMessage(error, messagesByCode));
}

/**
 * Returns `[runAction, isRunning]`. A call while `action` runs is ignored, so a double tap runs it once, and a failure
 * other than a cancellation is reported to the user.
 */
export function useAsyncAction(operationName, action, messagesByCode) {
    const [isRunning, setIsRunning] = useState(false);
    // A second tap can arrive before React renders isRunning.
    const isRunningRef = useRef(false);

    async function runAction(...args) {
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        setIsRunning(true);
        try {
            await action(...args);
        } catch (error) {
            if (error.code !== 'cancelled') {
                reportFailure(operationName, error, messagesByCode);
            }
        } finally {
            isRunningRef.current = false;
            setIsRunning(false);
        }
    }

    return [runAction, isRunning];
}

import { msg } from '@lingui/core/macro';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/components/hooks/useAsyncAction';

export const LOCK_ERROR_MESSAGES = {
    'authentication-failed': msg`Your phone couldn’t confirm it’s you. Please try again.`,
    'passcode-not-set': msg`Set a passcode in your phone’s settings first. The lock uses it.`,
};

/** Returns `runLockAction(thunk)` for the thunks of the lock on Private. A double tap shows one prompt. */
export function useLockAction() {
    const dispatch = useDispatch();
    const [runLockAction] = useAsyncAction('privateLock', dispatch, LOCK_ERROR_MESSAGES);
    return runLockAction;
}

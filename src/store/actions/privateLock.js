import { t } from '@lingui/core/macro';

import { AppError } from '~/errors/AppError';
import { PRIVATE_LOCK_ID, PRIVATE_LOCK_RECORD } from '~/storage/privateLockRecord';
import { readRecord, writeRecords } from '~/storage/records';
import { lockStateChanged, selectIsPrivateLocked } from '~/store/reducers/privateLock';

function getInitialLockState(record) {
    if (!record) {
        return 'unset';
    }
    return record.isEnabled ? 'locked' : 'off';
}

function saveLockChoice(keyValueStore, isEnabled) {
    return writeRecords(keyValueStore, [{ recordType: PRIVATE_LOCK_RECORD, record: { id: PRIVATE_LOCK_ID, isEnabled } }]);
}

/** Loads the lock before any screen renders. When its record cannot be read, it locks Private before it rejects. */
export function loadPrivateLock() {
    return async (dispatch, getState, { keyValueStore }) => {
        try {
            const record = await readRecord(keyValueStore, PRIVATE_LOCK_RECORD, PRIVATE_LOCK_ID);
            dispatch(lockStateChanged(getInitialLockState(record)));
        } catch (error) {
            dispatch(lockStateChanged('locked'));
            throw error;
        }
    };
}

// Removing a passcode needs that passcode. Afterwards local authentication always fails, and the letters must still open.
async function authenticateOwner(localAuthentication, promptMessage) {
    if (await localAuthentication.getHasPasscode()) {
        await localAuthentication.authenticateUser(promptMessage);
    }
}

/** Asks for the phone's unlock if Private is locked. Rejects with 'cancelled' or 'authentication-failed'. */
export function unlockPrivate() {
    return async (dispatch, getState, { localAuthentication }) => {
        if (selectIsPrivateLocked(getState())) {
            await authenticateOwner(localAuthentication, t`Unlock your private letters`);
            dispatch(lockStateChanged('unlocked'));
        }
    };
}

/** Turns the lock on after a successful authentication. Rejects with 'passcode-not-set', or like unlockPrivate. */
export function enablePrivateLock() {
    return async (dispatch, getState, { keyValueStore, localAuthentication }) => {
        if (!(await localAuthentication.getHasPasscode())) {
            throw new AppError('passcode-not-set', 'the lock needs a device passcode');
        }
        await localAuthentication.authenticateUser(t`Turn on the lock for your private letters`);
        await saveLockChoice(keyValueStore, true);
        dispatch(lockStateChanged('locked'));
    };
}

/** Turns the lock off. It always asks for the phone's unlock, and rejects like unlockPrivate. */
export function disablePrivateLock() {
    return async (dispatch, getState, { localAuthentication }) => {
        await authenticateOwner(localAuthentication, t`Turn off the lock for your private letters`);
        await dispatch(declinePrivateLock());
    };
}

/** Stores that the user has declined the lock, so that its prompt is not shown again. */
export function declinePrivateLock() {
    return async (dispatch, getState, { keyValueStore }) => {
        await saveLockChoice(keyValueStore, false);
        dispatch(lockStateChanged('off'));
    };
}

import { createSlice } from '@reduxjs/toolkit';

/** The state of the lock on Private: 'loading', 'unset' until the user has chosen, 'off', 'locked' or 'unlocked'. */
export const privateLockSlice = createSlice({
    name: 'privateLock',
    initialState: 'loading',
    reducers: {
        lockStateChanged: (state, { payload: lockState }) => lockState,
        privateLocked: state => (state === 'unlocked' ? 'locked' : state),
    },
    selectors: {
        selectLockState: state => state,
        selectIsLockEnabled: state => state === 'locked' || state === 'unlocked',
        selectIsPrivateLocked: state => state === 'locked',
    },
});

export const { lockStateChanged, privateLocked } = privateLockSlice.actions;
export const { selectLockState, selectIsLockEnabled, selectIsPrivateLocked } = privateLockSlice.selectors;

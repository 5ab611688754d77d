import { createSlice } from '@reduxjs/toolkit';

import { accountDeletionCollection } from './collections';

// What belongs to the signed-in user, or to the attempt to sign in, and ends when the user changes.
const INITIAL_USER_STATE = { entitlement: null, unconfirmedTransactionIds: [], signInEmail: '' };

export const accountSlice = createSlice({
    name: 'account',
    initialState: { user: null, deletionOutcome: null, ...INITIAL_USER_STATE },
    reducers: {
        userChanged(state, { payload: user }) {
            return { ...state, ...(user?.uid !== state.user?.uid && INITIAL_USER_STATE), user };
        },
        signInAttempted(state, { payload: email }) {
            state.signInEmail = email;
        },
        entitlementChanged(state, { payload: { userId, entitlement } }) {
            // A reply can arrive after its user has signed out.
            if (userId === state.user?.uid) {
                state.entitlement = entitlement;
            }
        },
        transactionsReceived(state, { payload: transactionIds }) {
            state.unconfirmedTransactionIds = [...new Set([...state.unconfirmedTransactionIds, ...transactionIds])];
        },
        transactionSettled(state, { payload: transactionId }) {
            state.unconfirmedTransactionIds = state.unconfirmedTransactionIds.filter(id => id !== transactionId);
        },
        /** The payload is 'deleted' or 'rejected' until the user has been told, and then null. */
        deletionOutcomeChanged(state, { payload: deletionOutcome }) {
            state.deletionOutcome = deletionOutcome;
        },
    },
    selectors: {
        selectUser: state => state.user,
        selectSignInEmail: state => state.signInEmail,
        selectEntitlement: state => state.entitlement,
        selectHasPro: state => state.entitlement?.pro === true,
        selectUnconfirmedTransactionIds: state => state.unconfirmedTransactionIds,
        selectDeletionOutcome: state => state.deletionOutcome,
    },
});

export const {
    userChanged,
    signInAttempted,
    entitlementChanged,
    transactionsReceived,
    transactionSettled,
    deletionOutcomeChanged,
} = accountSlice.actions;
export const {
    selectUser,
    selectSignInEmail,
    selectEntitlement,
    selectHasPro,
    selectUnconfirmedTransactionIds,
    selectDeletionOutcome,
} = accountSlice.selectors;

/** Returns whether the user has paid for PRO and still waits for the server to confirm it. */
export function selectIsPurchaseUnconfirmed(state) {
    return selectUnconfirmedTransactionIds(state).length > 0 && !selectHasPro(state);
}

/** Returns whether the user has asked to delete their account, and the server has not confirmed it. */
export function selectIsDeletionUnconfirmed(state) {
    return Boolean(accountDeletionCollection.selectById(state, selectUser(state)?.uid));
}

/** The one PRO check: whether a tool, style or theme (`{ isPro }`) is locked for the current user. */
export function selectIsItemLocked(state, item) {
    return Boolean(item.isPro) && !selectHasPro(state);
}

import { createSlice } from '@reduxjs/toolkit';

export const accountSlice = createSlice({
    name: 'account',
    initialState: { user: null, entitlement: null },
    reducers: {
        userChanged(state, { payload: user }) {
            if (user?.uid !== state.user?.uid) {
                state.entitlement = null;
            }
            state.user = user;
        },
        entitlementChanged(state, { payload: { userId, entitlement } }) {
            // A reply can arrive after its user has signed out.
            if (userId === state.user?.uid) {
                state.entitlement = entitlement;
            }
        },
    },
    selectors: {
        selectUser: state => state.user,
        selectEntitlement: state => state.entitlement,
        selectHasPro: state => state.entitlement?.pro === true,
    },
});

export const { userChanged, entitlementChanged } = accountSlice.actions;
export const { selectUser, selectEntitlement, selectHasPro } = accountSlice.selectors;

/** The one PRO check: whether a tool, style or theme (`{ isPro }`) is locked for the current user. */
export function selectIsItemLocked(state, item) {
    return Boolean(item.isPro) && !selectHasPro(state);
}

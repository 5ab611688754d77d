import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { accountSlice } from './reducers/account';
import { letterListingSlice } from './reducers/letterListing';
import { privateLockSlice } from './reducers/privateLock';
import { recordsSlice } from './reducers/records';
import { settingsSlice } from './reducers/settings';

/** Creates the Redux store. Thunks receive `services` as their extra argument. */
export function createStore(services) {
    return configureStore({
        reducer: combineSlices(accountSlice, letterListingSlice, privateLockSlice, recordsSlice, settingsSlice),
        middleware: getDefaultMiddleware =>
            getDefaultMiddleware({
                thunk: { extraArgument: services },
                // Both checks traverse every loaded record on every action.
                immutableCheck: false,
                serializableCheck: false,
            }),
    });
}

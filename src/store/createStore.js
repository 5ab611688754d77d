import { combineSlices, configureStore, createListenerMiddleware, isRejected } from '@reduxjs/toolkit';

import { logError } from '~/global/logger';

import { accountSlice } from './reducers/account';
import { letterListingSlice } from './reducers/letterListing';
import { privateLockSlice } from './reducers/privateLock';
import { recordsSlice } from './reducers/records';
import { settingsSlice } from './reducers/settings';

function createFailureLogger() {
    const listener = createListenerMiddleware();
    listener.startListening({
        // An aborted thunk was cancelled by the user, which is not a failure.
        predicate: action => isRejected(action) && !action.meta.aborted,
        effect: action => logError(action.type, action.error),
    });
    return listener.middleware;
}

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
            }).concat(createFailureLogger()),
    });
}

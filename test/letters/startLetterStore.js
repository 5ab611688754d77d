import { loadCollection } from '~/store/actions/collections';
import { sendDeliveryRequests } from '~/store/actions/deliveryRequests';
import { createStore } from '~/store/createStore';
import { userChanged } from '~/store/reducers/account';
import { letterCollection } from '~/store/reducers/collections';
import { selectDeliveryRequests, selectLetters } from '~/store/reducers/letters';

import { createTestServices } from '../services/createTestServices';
import { storeLetters } from './letterFactories';

/** Starts the app's store on `services` without any screen: it sends the stored requests and loads the letters. */
export async function startLetterStore(services) {
    const { dispatch, getState } = createStore(services);
    dispatch(userChanged(await new Promise(resolve => services.auth.subscribeToUser(resolve))));
    // As at launch, a request that fails stays stored and does not prevent the start.
    await Promise.allSettled([dispatch(sendDeliveryRequests())]);
    await dispatch(loadCollection(letterCollection));

    return {
        dispatch,
        getState,
        listLetters: () => selectLetters(getState()),
        listDeletedLetters: () => letterCollection.selectDeleted(getState()),
        listRequests: () => selectDeliveryRequests(getState()),
    };
}

/** Stores `letters` and starts the store. The result also has `services`, and their in-memory `server`. */
export async function startLetterDevice(letters, services = createTestServices({ isSignedIn: true })) {
    await storeLetters(services, letters);
    return { ...(await startLetterStore(services)), services, server: services.server };
}

import { loadCollection } from '~/store/actions/collections';
import { flushRequestQueue } from '~/store/actions/letterQueue';
import { createStore } from '~/store/createStore';
import { userChanged } from '~/store/reducers/account';
import { letterCollection } from '~/store/reducers/collections';
import { selectLetters, selectQueuedRequests } from '~/store/reducers/letters';

/** Starts the app's store on `services` without any screen: it flushes the request queue and loads the letters. */
export async function startLetterStore(services) {
    const { dispatch, getState } = createStore(services);
    dispatch(userChanged(await new Promise(resolve => services.auth.subscribeToUser(resolve))));
    await dispatch(flushRequestQueue());
    await dispatch(loadCollection(letterCollection));

    return { dispatch, listLetters: () => selectLetters(getState()), listRequests: () => selectQueuedRequests(getState()) };
}

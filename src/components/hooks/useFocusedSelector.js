import { useSyncExternalStore } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useSelector, useStore } from 'react-redux';

import { selectIsPrivateLocked } from '~/store/reducers/privateLock';

function skipSubscription() {
    return () => {};
}

/** Like useSelector for a memoised `selector`, which no action runs while another screen is in front. */
export function useFocusedSelector(selector) {
    const store = useStore();
    // A back gesture reveals a screen before it is focused, so a lock must reach it at once.
    useSelector(selectIsPrivateLocked);
    return useSyncExternalStore(useIsFocused() ? store.subscribe : skipSubscription, () => selector(store.getState()));
}

import { useSyncExternalStore } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'react-redux';

function skipSubscription() {
    return () => {};
}

/** Like useSelector for a memoised `selector`, which no action runs while another screen is in front. */
export function useFocusedSelector(selector) {
    const store = useStore();
    return useSyncExternalStore(useIsFocused() ? store.subscribe : skipSubscription, () => selector(store.getState()));
}

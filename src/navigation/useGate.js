import { useEffect, useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

/**
 * Returns `runGated(selectIsAllowed, action, routeParams)`. It runs `action` at once when the selector is true. Otherwise it
 * opens the screen `routeName`, and runs `action` on return only if the selector has become true.
 */
export function useGate(routeName) {
    const navigation = useNavigation();
    const store = useStore();
    const pendingRequestRef = useRef(null);

    useEffect(
        () =>
            navigation.addListener('focus', () => {
                const request = pendingRequestRef.current;
                pendingRequestRef.current = null;
                if (request?.selectIsAllowed(store.getState())) {
                    request.action();
                }
            }),
        [navigation, store],
    );

    return function runGated(selectIsAllowed, action, routeParams) {
        if (selectIsAllowed(store.getState())) {
            action();
        } else {
            pendingRequestRef.current = { selectIsAllowed, action };
            navigation.navigate(routeName, routeParams);
        }
    };
}

import { AppState } from 'react-native';

/** Calls `listener` each time the app returns to the foreground, and returns the function that unsubscribes it. */
export function subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
            listener();
        }
    });
    return () => subscription.remove();
}

/** Resolves when the app next returns to the foreground. */
export function waitForForeground() {
    return new Promise(resolve => {
        const unsubscribe = subscribeToForeground(() => {
            unsubscribe();
            resolve();
        });
    });
}

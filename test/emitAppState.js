import { AppState } from 'react-native';

/** Reports `appState` to each listener of React Native's AppState mock that has not been removed. */
export function emitAppState(appState) {
    const { calls, results } = AppState.addEventListener.mock;
    const activeCalls = calls.filter((_, callIndex) => results[callIndex].value.remove.mock.calls.length === 0);
    activeCalls.forEach(([, listener]) => listener(appState));
}

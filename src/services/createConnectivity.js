import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

// An unknown state counts as online, so that the request itself decides.
function getIsOnline({ isConnected, type }) {
    return isConnected !== false || type === 'unknown';
}

function subscribeToConnectivity(listener) {
    let isPreviousStateOnline;
    // NetInfo also reports the current state on subscription, and every change of signal strength.
    return addEventListener(state => {
        const isOnline = getIsOnline(state);
        const hasChanged = isPreviousStateOnline !== undefined && isOnline !== isPreviousStateOnline;
        isPreviousStateOnline = isOnline;
        if (hasChanged) {
            listener(isOnline);
        }
    });
}

/** Creates the connectivity service. It asks only the system and makes no request. */
export function createConnectivity() {
    // By default NetInfo polls a Google address on iOS.
    configure({ reachabilityShouldRun: () => false });

    return {
        // fetch returns a cached state, which is stale after iOS changed networks with the app in the background.
        getIsOnline: async () => getIsOnline(await refresh()),
        subscribeToConnectivity,
    };
}

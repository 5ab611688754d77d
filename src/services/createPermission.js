function getState({ status, accessPrivileges }) {
    return accessPrivileges === 'limited' ? 'limited' : status;
}

/** Adapts an Expo module's two permission functions to the states 'granted', 'limited', 'denied' and 'undetermined'. */
export function createPermission({ getResponse, requestResponse }) {
    let hasRequested = false;

    return {
        async getPermission() {
            const response = await getResponse();
            // Android reports an expired "Only this time" grant as denied, although it would show its prompt again.
            const shouldRequest = response.status === 'denied' && response.canAskAgain && !hasRequested;
            return shouldRequest ? 'undetermined' : getState(response);
        },
        async requestPermission() {
            hasRequested = true;
            return getState(await requestResponse());
        },
    };
}

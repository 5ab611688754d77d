import { createEmitter } from './createEmitter';

/** Creates a connection that is online until `setOnline(false)`. */
export function createFakeConnectivity() {
    const changes = createEmitter();
    let isOnline = true;

    return {
        getIsOnline: async () => isOnline,
        subscribeToConnectivity: changes.subscribe,

        setOnline(value) {
            isOnline = value;
            changes.emit(value);
        },
    };
}

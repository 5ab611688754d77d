/** Creates an event source whose `subscribe` returns the function that unsubscribes. */
export function createEmitter() {
    const listeners = new Set();

    return {
        subscribe(listener) {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
        emit: value => [...listeners].forEach(listener => listener(value)),
    };
}

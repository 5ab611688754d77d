import { useEffect, useRef } from 'react';

/** Returns `{ createSignal, abortTask }`. The latest signal is aborted by `abortTask` and when the component unmounts. */
export function useAbortableTask() {
    const controllerRef = useRef(null);

    useEffect(() => () => controllerRef.current?.abort(), []);

    return {
        createSignal() {
            controllerRef.current = new AbortController();
            return controllerRef.current.signal;
        },
        abortTask: () => controllerRef.current?.abort(),
    };
}

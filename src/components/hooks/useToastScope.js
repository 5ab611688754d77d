import { useEffect, useRef } from 'react';

/** Returns `bindToast(hideToast)`, after which that toast ends when `cause` changes or the component unmounts. */
export function useToastScope(cause) {
    const hideToastRef = useRef(null);

    useEffect(
        () => () => {
            hideToastRef.current?.();
            hideToastRef.current = null;
        },
        [cause],
    );

    return function bindToast(hideToast) {
        hideToastRef.current = hideToast;
    };
}

import { useEffect, useRef } from 'react';

import { useEditor } from '~/editor/session/editorContext';

/**
 * Receives the canvas's gestures while the component is mounted: `{ onTap, onDragStart, onDrag, onDragEnd, onPinch }`.
 * Points are fractions of the artwork, and the updates of one gesture are one undo step.
 */
export function useCanvasGestures(handlers) {
    const { gestureTargets } = useEditor();
    const handlersRef = useRef(handlers);

    useEffect(() => {
        handlersRef.current = handlers;
    });

    useEffect(() => {
        gestureTargets.add(handlersRef);
        return () => {
            gestureTargets.delete(handlersRef);
        };
    }, [gestureTargets]);
}

import { useEffect, useMemo, useRef } from 'react';

import { useViewOverride } from '~/editor/session/useViewOverride';

/**
 * Receives the canvas's gestures while the component is mounted: `{ onTap, onDragStart, onDrag, onDragEnd, onPinch }`.
 * Points are fractions of the artwork, and the updates of one gesture are one undo step.
 */
export function useCanvasGestures(handlers) {
    const handlersRef = useRef(handlers);
    const [isTapHandled, isDragHandled, isPinchHandled] = [handlers.onTap, handlers.onDrag, handlers.onPinch].map(Boolean);
    const gestureTarget = useMemo(
        () => ({ isTapHandled, isDragHandled, isPinchHandled, getHandlers: () => handlersRef.current }),
        [isTapHandled, isDragHandled, isPinchHandled],
    );

    useEffect(() => {
        handlersRef.current = handlers;
    });
    useViewOverride('gestureTarget', gestureTarget);
}

import { Keyboard } from 'react-native';
import { clamp } from 'react-native-reanimated';

function clampPoint({ x, y }) {
    return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
}

function isOnArtwork({ x, y }) {
    return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

/** Creates the ZoomableArea interaction that passes gestures to the most recent useCanvasGestures, one undo step each. */
export function createCanvasInteraction({ session, gestureTargets }) {
    const getHandlersRef = () => [...gestureTargets].at(-1) ?? { current: {} };

    function handleTap(point) {
        const { onTap } = getHandlersRef().current;
        Keyboard.dismiss();
        if (isOnArtwork(point)) {
            onTap?.(point);
        }
        return Boolean(onTap);
    }

    function startDrag(point) {
        const handlersRef = getHandlersRef();
        if (!handlersRef.current.onDrag) {
            return null;
        }
        const startPoint = clampPoint(point);
        const step = session.startDrag();
        step.run(() => handlersRef.current.onDragStart?.(startPoint));

        return {
            move: nextPoint => step.run(() => handlersRef.current.onDrag(clampPoint(nextPoint), startPoint)),
            end({ isCancelled }) {
                step.run(() => handlersRef.current.onDragEnd?.());
                if (isCancelled) {
                    step.cancel();
                }
                session.endDrag();
            },
        };
    }

    function startPinch() {
        const handlersRef = getHandlersRef();
        if (!handlersRef.current.onPinch) {
            return null;
        }
        const step = session.createStep();
        return { change: scaleChange => step.run(() => handlersRef.current.onPinch(scaleChange)) };
    }

    return { handleTap, startDrag, startPinch };
}

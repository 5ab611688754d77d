import { Keyboard } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { containsPoint, UNIT_RECT } from '~/graphics/geometry';

function clampPoint({ x, y }) {
    return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
}

/** Creates the ZoomableArea interaction that passes gestures to the most recent useCanvasGestures, one undo step each. */
export function createCanvasInteraction(session) {
    const getTarget = () => session.getState().view.gestureTarget ?? { getHandlers: () => ({}) };
    let drag;
    let pinch;

    return {
        handleTap: point => {
            Keyboard.dismiss();
            if (containsPoint(UNIT_RECT, point)) {
                getTarget().getHandlers().onTap?.(point);
            }
        },
        startDrag: point => {
            drag = { ...getTarget(), startPoint: clampPoint(point), step: session.startDrag() };
            drag.step.run(() => drag.getHandlers().onDragStart?.(drag.startPoint));
        },
        updateDrag: point => drag.step.run(() => drag.getHandlers().onDrag?.(clampPoint(point), drag.startPoint)),
        endDrag: ({ isCancelled }) => {
            drag.step.run(() => drag.getHandlers().onDragEnd?.());
            if (isCancelled) {
                drag.step.cancel();
            }
            session.endDrag();
        },
        startPinch: () => {
            pinch = { ...getTarget(), step: session.startDrag() };
        },
        updatePinch: scaleChange => pinch.step.run(() => pinch.getHandlers().onPinch?.(scaleChange)),
        endPinch: () => session.endDrag(),
    };
}

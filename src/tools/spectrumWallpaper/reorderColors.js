import { Gesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { getColorOrder, listWallpaperColors } from './colorOrder';

const MIN_DRAG_DISTANCE_PT = 8;

/** Stores `orderedHexes` as the wallpaper's order. */
export function arrangeColors(session, orderedHexes) {
    session.updateParams({ colorOrder: getColorOrder(session.getState().photos[0], orderedHexes) });
}

/** Selects the colour `hex` and moves it to `targetIndex`. */
export function moveColor(session, hex, targetIndex) {
    const hexes = listWallpaperColors(session.getState());
    const otherHexes = hexes.filter(otherHex => otherHex !== hex);
    session.updateToolView({ selectedHex: hex });
    if (hexes[targetIndex] !== hex) {
        arrangeColors(session, [...otherHexes.slice(0, targetIndex), hex, ...otherHexes.slice(targetIndex)]);
    }
}

// Babel turns a function that is passed straight to a gesture into a worklet, which would get its own copy of `drag`.
function createDragHandlers(session, rowWidth) {
    const getIndexAt = (x, colorCount) => clamp(Math.floor((x / rowWidth) * colorCount), 0, colorCount - 1);
    let drag;

    return {
        beginDrag({ x }) {
            const hexes = listWallpaperColors(session.getState());
            drag = { hex: hexes[getIndexAt(x, hexes.length)], colorCount: hexes.length, step: session.createStep() };
        },
        updateDrag({ x }) {
            drag.step.run(() => moveColor(session, drag.hex, getIndexAt(x, drag.colorCount)));
        },
    };
}

/** Creates the drag that carries a colour along a row of equal swatches. */
export function createReorderGesture(session, rowWidth) {
    const handlers = createDragHandlers(session, rowWidth);
    return Gesture.Pan()
        .withTestId('color-order-drag')
        .runOnJS(true)
        .activeOffsetX([-MIN_DRAG_DISTANCE_PT, MIN_DRAG_DISTANCE_PT])
        .onBegin(handlers.beginDrag)
        .onUpdate(handlers.updateDrag);
}

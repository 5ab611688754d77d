import { Gesture } from 'react-native-gesture-handler';

import { convertToFractions, panZoom, scaleZoom } from './zoomGeometry';

const DRAG_THRESHOLD = 4;
// Two fingers never land together. A drag that is shorter than this when the second one lands was the start of a pinch.
const ACCIDENTAL_DRAG_DISTANCE = 32;
const DOUBLE_TAP_SCALE = 2.5;

function configurePan(panGesture, getArea) {
    const getPoint = event => convertToFractions(getArea().contentRect, event);
    let touchDownEvent;
    let dragDistance;
    let drag = null;

    function endDrag(isCancelled) {
        drag?.end({ isCancelled });
        drag = null;
    }

    function handleChange(event) {
        const { layout, onZoomChange } = getArea();
        if (event.numberOfPointers > 1) {
            endDrag(dragDistance < ACCIDENTAL_DRAG_DISTANCE);
        }
        if (drag) {
            dragDistance += Math.hypot(event.changeX, event.changeY);
            drag.move(getPoint(event));
        } else {
            onZoomChange(zoom => panZoom(layout, zoom, { x: event.changeX, y: event.changeY }));
        }
    }

    return panGesture
        .withTestId('zoom-pan')
        .minDistance(DRAG_THRESHOLD)
        .averageTouches(true)
        .onBegin(event => {
            touchDownEvent = event;
        })
        .onStart(event => {
            dragDistance = 0;
            drag = event.numberOfPointers === 1 ? getArea().interaction?.startDrag(getPoint(touchDownEvent)) : null;
        })
        .onChange(handleChange)
        .onEnd((event, isSuccess) => endDrag(!isSuccess));
}

function configurePinch(pinchGesture, getArea) {
    let pinch = null;

    function handleChange({ scaleChange, focalX, focalY }) {
        const { layout, onZoomChange } = getArea();
        if (pinch) {
            pinch.change(scaleChange);
        } else {
            onZoomChange(zoom => scaleZoom(layout, zoom, zoom.scale * scaleChange, { x: focalX, y: focalY }));
        }
    }

    return pinchGesture
        .withTestId('zoom-pinch')
        .onStart(() => {
            pinch = getArea().interaction?.startPinch();
        })
        .onChange(handleChange);
}

function configureTaps(tapGesture, doubleTapGesture, getArea) {
    let isTapHandled = false;

    function handleTap(event) {
        const { contentRect, interaction } = getArea();
        isTapHandled = interaction?.handleTap(convertToFractions(contentRect, event));
    }

    function handleDoubleTap(event) {
        const { layout, onZoomChange } = getArea();
        if (!isTapHandled) {
            onZoomChange(zoom => scaleZoom(layout, zoom, zoom.scale > 1 ? 1 : DOUBLE_TAP_SCALE, event));
        }
    }

    return [
        tapGesture.withTestId('zoom-tap').maxDistance(DRAG_THRESHOLD).onStart(handleTap),
        doubleTapGesture
            .withTestId('zoom-double-tap')
            .numberOfTaps(2)
            .maxDistance(ACCIDENTAL_DRAG_DISTANCE)
            .onStart(handleDoubleTap),
    ];
}

/** Creates the gestures of a ZoomableArea once. `setArea` gives them its current layout and callbacks. */
export function createZoomGestures() {
    let area;
    const getArea = () => area;
    // Babel turns a callback that is chained directly on Gesture.Pan() into a worklet, which copies its closure's variables.
    const panGesture = configurePan(Gesture.Pan(), getArea);
    const gestures = [
        panGesture,
        configurePinch(Gesture.Pinch(), getArea),
        ...configureTaps(Gesture.Tap(), Gesture.Tap(), getArea),
    ];

    return {
        gesture: Gesture.Simultaneous(...gestures.map(gesture => gesture.runOnJS(true))),
        setArea(nextArea) {
            area = nextArea;
            // A pan with nothing to move would only take the touch from iOS's swipe back.
            panGesture.enabled(Boolean(area.interaction) || area.zoom.scale > 1);
        },
    };
}

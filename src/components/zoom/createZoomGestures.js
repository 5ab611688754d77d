import { Gesture } from 'react-native-gesture-handler';
import { withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { readZoom, writeZoom } from './sharedZoom';
import { convertToFractions, getCenterRange, getContentRect, panZoom, scaleZoom } from './zoomGeometry';

const DRAG_THRESHOLD = 4;
// Two touches never start together. A drag shorter than this when the second one starts is the start of a pinch.
const TOUCH_SLOP = 32;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_MOMENTUM_PT_PER_SECOND = 200;

function getContentPoint({ layout, sharedZoom }, viewPoint) {
    'worklet';
    return convertToFractions(getContentRect(layout, readZoom(sharedZoom)), viewPoint);
}

function startMomentum({ layout, sharedZoom }, { velocityX, velocityY }, onRest) {
    'worklet';
    const { width, height } = getContentRect(layout, readZoom(sharedZoom));
    const axes = [
        { center: sharedZoom.centerX, velocity: velocityX, length: width, boundsLength: layout.bounds.width },
        { center: sharedZoom.centerY, velocity: velocityY, length: height, boundsLength: layout.bounds.height },
    ];
    for (const { center, velocity, length, boundsLength } of axes) {
        if (length > boundsLength && Math.abs(velocity) >= MIN_MOMENTUM_PT_PER_SECOND) {
            // withDecay stops below a velocity of 1, so that stays in points and the factor converts it to fractions.
            const config = { velocity: -velocity, velocityFactor: 1 / length, clamp: getCenterRange(length, boundsLength) };
            center.set(withDecay(config, onRest));
        }
    }
}

function createPanGesture(area, { sharedDrag, interaction, reportZoom }) {
    const { layout, sharedZoom } = area;
    const { isDragHandled, startDrag, updateDrag, endDrag } = interaction;

    function reportCurrentZoom() {
        'worklet';
        scheduleOnRN(reportZoom, readZoom(sharedZoom));
    }

    function finishDrag(isCancelled) {
        'worklet';
        if (sharedDrag.get().isActive) {
            sharedDrag.set({ isActive: false });
            scheduleOnRN(endDrag, { isCancelled });
        }
    }

    return Gesture.Pan()
        .withTestId('zoom-pan')
        .minDistance(DRAG_THRESHOLD)
        .averageTouches(true)
        .onBegin(event => {
            writeZoom(sharedZoom, readZoom(sharedZoom));
            sharedDrag.set({ isActive: false, startPoint: getContentPoint(area, event) });
        })
        .onStart(event => {
            if (isDragHandled && event.numberOfPointers === 1) {
                scheduleOnRN(startDrag, sharedDrag.get().startPoint);
                sharedDrag.set({ isActive: true, distance: 0 });
            }
        })
        .onChange(event => {
            if (event.numberOfPointers > 1) {
                finishDrag(sharedDrag.get().distance < TOUCH_SLOP);
            }
            const { isActive, distance } = sharedDrag.get();
            if (isActive) {
                sharedDrag.set({ isActive, distance: distance + Math.hypot(event.changeX, event.changeY) });
                scheduleOnRN(updateDrag, getContentPoint(area, event));
            } else {
                writeZoom(sharedZoom, panZoom(layout, readZoom(sharedZoom), { x: event.changeX, y: event.changeY }));
            }
        })
        .onEnd((event, isSuccess) => {
            if (sharedDrag.get().isActive) {
                finishDrag(!isSuccess);
            } else {
                reportCurrentZoom();
                startMomentum(area, event, reportCurrentZoom);
            }
        });
}

function createPinchGesture({ layout, sharedZoom }, { interaction, reportZoom }) {
    const { isPinchHandled, startPinch, updatePinch, endPinch } = interaction;

    if (isPinchHandled) {
        return Gesture.Pinch()
            .onStart(() => scheduleOnRN(startPinch))
            .onChange(({ scaleChange }) => scheduleOnRN(updatePinch, scaleChange))
            .onEnd(() => scheduleOnRN(endPinch));
    }
    return Gesture.Pinch()
        .onChange(({ scaleChange, focalX, focalY }) => {
            const zoom = readZoom(sharedZoom);
            writeZoom(sharedZoom, scaleZoom(layout, zoom, zoom.scale * scaleChange, { x: focalX, y: focalY }));
        })
        .onEnd(() => scheduleOnRN(reportZoom, readZoom(sharedZoom)));
}

function createTapGestures(area, { interaction, reportZoom }) {
    const { layout, sharedZoom } = area;
    const { isTapHandled, handleTap } = interaction;

    return [
        Gesture.Tap()
            .withTestId('zoom-tap')
            .maxDistance(DRAG_THRESHOLD)
            .onStart(event => scheduleOnRN(handleTap, getContentPoint(area, event))),
        Gesture.Tap()
            .withTestId('zoom-double-tap')
            .enabled(!isTapHandled)
            .numberOfTaps(2)
            .maxDistance(TOUCH_SLOP)
            .onStart(event => {
                const zoom = readZoom(sharedZoom);
                writeZoom(sharedZoom, scaleZoom(layout, zoom, zoom.scale === 1 ? DOUBLE_TAP_SCALE : 1, event));
                scheduleOnRN(reportZoom, readZoom(sharedZoom));
            }),
    ];
}

/** Creates the gestures of a ZoomableArea. They move `sharedZoom` on the UI thread, and call `reportZoom` when they end. */
export function createZoomGestures({ layout, sharedZoom, ...options }) {
    const area = { layout, sharedZoom };
    return Gesture.Simultaneous(
        createPanGesture(area, options),
        createPinchGesture(area, options).withTestId('zoom-pinch'),
        ...createTapGestures(area, options),
    );
}

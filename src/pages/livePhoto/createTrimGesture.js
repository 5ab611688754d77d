import { Gesture } from 'react-native-gesture-handler';

import { MIN_TARGET_SIZE } from '~/global/theme';
import { moveSegment, snapSegment } from '~/media/video/timeline';

const DRAG_THRESHOLD = 4;

// The handles' targets lie outside the selection, which is only 10 pt wide for 1 s of a 30 s video.
function findHandle({ segment, convertTimeToX }, x) {
    const distanceBefore = convertTimeToX(segment.startTime) - x;
    const distanceAfter = x - convertTimeToX(segment.endTime);
    if (distanceBefore >= 0 && distanceBefore <= MIN_TARGET_SIZE) {
        return 'startTime';
    }
    return distanceAfter >= 0 && distanceAfter <= MIN_TARGET_SIZE ? 'endTime' : null;
}

// A touch away from the selection and its handles centres the selection on the finger.
function createDrag(strip, x) {
    const { timeline, segment, convertXToTime } = strip;
    const handle = findHandle(strip, x);
    const time = convertXToTime(x);
    const isOnSelection = handle !== null || (time >= segment.startTime && time <= segment.endTime);
    const centeredStartTime = time - (segment.endTime - segment.startTime) / 2;
    return { handle, time, segment: isOnSelection ? segment : moveSegment(timeline, segment, centeredStartTime) };
}

function getDraggedSegment({ timeline, convertXToTime }, { handle, time, segment }, x) {
    const offsetSeconds = convertXToTime(x) - time;
    return handle
        ? snapSegment(timeline, { ...segment, [handle]: segment[handle] + offsetSeconds })
        : moveSegment(timeline, segment, segment.startTime + offsetSeconds);
}

function configureGestures(panGesture, tapGesture, getStrip) {
    let drag;

    function beginDrag({ x }) {
        drag = createDrag(getStrip(), x);
    }

    function updateDrag({ x }) {
        getStrip().onHandleChange(drag.handle ?? 'startTime');
        getStrip().onSegmentChange(getDraggedSegment(getStrip(), drag, x));
    }

    return [
        panGesture
            .withTestId('trim-pan')
            .minDistance(DRAG_THRESHOLD)
            .onBegin(beginDrag)
            .onUpdate(updateDrag)
            .onFinalize(() => getStrip().onHandleChange(null)),
        tapGesture.withTestId('trim-tap').onStart(({ x }) => getStrip().onSegmentChange(createDrag(getStrip(), x).segment)),
    ];
}

/** Creates the filmstrip's gesture once. `setStrip` gives it the current segment, scale and callbacks. */
export function createTrimGesture() {
    let strip;
    // The callbacks are attached in another function, where Babel does not turn them into worklets.
    const gestures = configureGestures(Gesture.Pan(), Gesture.Tap(), () => strip);

    return {
        gesture: Gesture.Race(...gestures.map(gesture => gesture.runOnJS(true))),
        setStrip(nextStrip) {
            strip = nextStrip;
        },
    };
}

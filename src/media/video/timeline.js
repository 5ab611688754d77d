// Every time is in seconds from the start of the video. A segment is `{ startTime, endTime }`, without the frame at endTime.

export const MIN_SEGMENT_SECONDS = 1;
export const MAX_SEGMENT_SECONDS = 3;
/** Absorbs the floating-point error of a difference between two timestamps. */
export const TIME_TOLERANCE_SECONDS = 1e-6;

// Cameras write a sync frame about once a second.
const MAX_SYNC_INTERVAL_SECONDS = 2.5;
const LONG_FRAME_STEP_SECONDS = 0.25;

// B-frames are stored after the later frames that they refer to. A segment can therefore end only where the frames stored
// so far are exactly the frames shown so far: any other end would drop a frame, or keep one from outside the segment.
function listEndTimes(packets, sortedTimes, duration) {
    let latestTime = -Infinity;

    return packets.flatMap(({ timestamp }, index) => {
        latestTime = Math.max(latestTime, timestamp);
        if (latestTime !== sortedTimes[index]) {
            return [];
        }
        // A screen recording shows one frame for as long as nothing moves, so a segment can also end within a frame.
        const endTime = sortedTimes[index + 1] ?? duration;
        const visibleSeconds = endTime - Math.max(latestTime, 0);
        const stepCount = Math.ceil((visibleSeconds - TIME_TOLERANCE_SECONDS) / LONG_FRAME_STEP_SECONDS);
        return Array.from({ length: stepCount }, (_, step) => endTime - step * LONG_FRAME_STEP_SECONDS).reverse();
    });
}

function isValidLength(seconds) {
    return seconds > MIN_SEGMENT_SECONDS - TIME_TOLERANCE_SECONDS && seconds < MAX_SEGMENT_SECONDS + TIME_TOLERANCE_SECONDS;
}

function listSortedTimes(packets) {
    return packets.map(packet => packet.timestamp).sort((first, second) => first - second);
}

// Both lists ascend, so one pass finds the earliest end of each segment.
function listStartTimes(syncTimes, endTimes) {
    let endIndex = 0;

    return syncTimes.filter(startTime => {
        while (endTimes[endIndex] - startTime <= MIN_SEGMENT_SECONDS - TIME_TOLERANCE_SECONDS) {
            endIndex += 1;
        }
        return isValidLength(endTimes[endIndex] - startTime);
    });
}

/** Returns `{ duration, frameTimes, startTimes, endTimes }`: where `packets`, in decode order, can be cut by copying. */
export function createTimeline(packets, duration) {
    const sortedTimes = listSortedTimes(packets);
    const endTimes = listEndTimes(packets, sortedTimes, duration);
    // A negative timestamp belongs to a frame that an earlier trim hid behind an edit list.
    const syncTimes = listSortedTimes(packets.filter(({ type, timestamp }) => type === 'key' && timestamp >= 0));
    const startTimes = listStartTimes(syncTimes, endTimes);

    return { duration, frameTimes: sortedTimes.filter(time => time >= 0), startTimes, endTimes };
}

/** Returns whether some part of the video is far from every time at which a segment can start. */
export function hasSparseStartTimes({ startTimes, duration }) {
    return [...startTimes, duration].some((time, index) => time - (startTimes[index - 1] ?? 0) > MAX_SYNC_INTERVAL_SECONDS);
}

function findNearestTime(times, targetTime) {
    return times.reduce((nearest, time) => (Math.abs(time - targetTime) < Math.abs(nearest - targetTime) ? time : nearest));
}

/** Returns the times at which a segment from `startTime` can end. */
export function listSegmentEndTimes(timeline, startTime) {
    return timeline.endTimes.filter(endTime => isValidLength(endTime - startTime));
}

/** Returns the valid segment that is nearest to the requested one. Its start takes precedence. */
export function snapSegment(timeline, requestedSegment) {
    const startTime = findNearestTime(timeline.startTimes, requestedSegment.startTime);
    return { startTime, endTime: findNearestTime(listSegmentEndTimes(timeline, startTime), requestedSegment.endTime) };
}

/** Moves `segment` to the valid start nearest to `targetTime`, and keeps its length as far as the video allows. */
export function moveSegment(timeline, segment, targetTime) {
    const startTime = findNearestTime(timeline.startTimes, targetTime);
    return snapSegment(timeline, { startTime, endTime: startTime + segment.endTime - segment.startTime });
}

/** Returns the times of the frames in a segment. */
export function listSegmentFrameTimes(timeline, { startTime, endTime }) {
    return timeline.frameTimes.filter(time => time >= startTime && time < endTime);
}

/** Returns `selectedTime` when it is a frame of `segment`, and the segment's middle frame otherwise. */
export function resolveStillTime(timeline, segment, selectedTime) {
    const frameTimes = listSegmentFrameTimes(timeline, segment);
    const middleTime = (segment.startTime + segment.endTime) / 2;
    return frameTimes.includes(selectedTime) ? selectedTime : findNearestTime(frameTimes, middleTime);
}

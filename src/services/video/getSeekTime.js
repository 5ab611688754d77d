// A time on the boundary between two frames can be rounded into the earlier one. The offset stays far below 1 ms, because
// Android's player truncates to milliseconds and then shows the first frame at or after that time.
const FRAME_OFFSET_SECONDS = 2e-6;

/** Returns the time to request from a player for the frame that starts at `frameTime` seconds. */
export function getSeekTime(frameTime) {
    return frameTime + FRAME_OFFSET_SECONDS;
}

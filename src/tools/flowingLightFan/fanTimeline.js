import { easeInOut, getLoopFrame } from '~/tools/shared/animation';

/** At each of these speeds, every delay is a whole number of the GIF format's 10 ms units. */
export const SPEEDS = [0.5, 0.75, 1, 1.5, 2];

const FRAME_DELAY_MS = 60;
const OPEN_REST_MS = 900;
const CLOSED_REST_MS = 240;
// Each frame is quantised and compressed in JavaScript, so the frame counts set the export's time and size.
const CLOSING_FRAME_COUNT = 8;
const OPENING_FRAME_COUNT = 12;
const SWEEP_FRAME_COUNT = 23;
const POSTER_SWEEP_FRAME = 13;
// The beam starts just beside the closed fan, so that the cards open into it.
const START_LIGHT_POSITION = 0.22;

function createClosingFrame(index) {
    const openness = 1 - easeInOut(index / CLOSING_FRAME_COUNT);
    return { openness, lightPosition: 1, delayMs: index === 0 ? OPEN_REST_MS : FRAME_DELAY_MS };
}

// A cubic ease-out whose first frames accelerate from rest.
function easeOpening(progress) {
    return 1 - (1 - progress ** 1.5) ** 3;
}

function createSweepFrame(index) {
    const openness = easeOpening(Math.min(1, index / OPENING_FRAME_COUNT));
    const lightPosition = START_LIGHT_POSITION + ((1 - START_LIGHT_POSITION) * index) / SWEEP_FRAME_COUNT;
    return { openness, lightPosition, delayMs: index === 0 ? CLOSED_REST_MS : FRAME_DELAY_MS };
}

// The loop starts with the fan open, because apps that do not play a GIF show its first frame.
const FRAMES = [
    ...Array.from({ length: CLOSING_FRAME_COUNT }, (_, index) => createClosingFrame(index)),
    ...Array.from({ length: SWEEP_FRAME_COUNT }, (_, index) => createSweepFrame(index)),
];

/** The fan is open, and the light has just passed its middle. */
export const POSTER_PROGRESS = (CLOSING_FRAME_COUNT + POSTER_SWEEP_FRAME) / FRAMES.length;

/** Returns the fan's `openness` (0 is closed) and its `lightPosition`, from 0 (left of the cards) to 1 (right of them). */
export function getFanPose(animationProgress) {
    return getLoopFrame(FRAMES, animationProgress);
}

/** Returns the delay of each frame at the chosen speed. */
export function getFanFrameDelaysMs({ params }) {
    return FRAMES.map(frame => frame.delayMs / params.speed);
}

import { msg } from '@lingui/core/macro';

import { getOption } from '~/tools/shared/getOption';

import { DISSOLVE, SLIDE } from './transitions';

/** The time from one photo to the next at each value of the `speed` parameter. A GIF counts in steps of 10 ms. */
export const STEP_DURATIONS_MS = [3000, 2400, 2000, 1600, 1200, 800, 600, 400, 300, 200];
export const DEFAULT_SPEED = 4;

// Each frame is quantised and compressed in JavaScript, so the frame count sets the export's time and size.
const MAX_FRAME_COUNT = 30;
const MAX_TRANSITION_FRAME_COUNT = 5;

// At this pace or faster, a burst of photos reads as one moving picture.
const MAX_FLIP_BOOK_STEP_MS = 400;

export const LOOP_STYLES = [
    { id: 'loop', title: msg`Loop`, isPro: false, transition: SLIDE },
    { id: 'bounce', title: msg`Bounce`, isPro: false, transition: SLIDE },
    { id: 'crossfade', title: msg`Crossfade`, isPro: false, transition: DISSOLVE },
];

function listSteps(photoCount, styleId) {
    const forwardSteps = Array.from({ length: photoCount }, (_, photoIndex) => ({
        photoIndex,
        nextPhotoIndex: (photoIndex + 1) % photoCount,
        direction: 1,
    }));
    if (styleId !== 'bounce') {
        return forwardSteps;
    }
    const outwardSteps = forwardSteps.slice(0, -1);
    const returnSteps = outwardSteps.map(step => ({
        photoIndex: step.nextPhotoIndex,
        nextPhotoIndex: step.photoIndex,
        direction: -1,
    }));
    return [...outwardSteps, ...returnSteps.reverse()];
}

function countTransitionFrames({ frameDelayMs }, stepCount, stepMs) {
    const maxCountPerStep = Math.floor(MAX_FRAME_COUNT / stepCount) - 1;
    return Math.min(MAX_TRANSITION_FRAME_COUNT, maxCountPerStep, Math.floor(stepMs / 2 / frameDelayMs));
}

/**
 * Returns the frames of one loop. The photo at `photoIndex` rests for one long frame with `progress` 0, and then
 * `progress` towards `nextPhotoIndex` grows by `progressStep` per frame.
 */
export function listFrames({ photos, params }) {
    const { transition } = getOption(LOOP_STYLES, params.styleId);
    const steps = listSteps(photos.length, params.styleId);
    const stepMs = STEP_DURATIONS_MS[params.speed];
    const isFlipBook = stepMs <= MAX_FLIP_BOOK_STEP_MS;
    const isCut = isFlipBook && transition.isCutInFlipBook;
    const transitionFrameCount = isCut ? 0 : countTransitionFrames(transition, steps.length, stepMs);
    const restMs = stepMs - transitionFrameCount * transition.frameDelayMs;
    const progressStep = 1 / (transitionFrameCount + 1);

    return steps.flatMap(step =>
        Array.from({ length: transitionFrameCount + 1 }, (_, index) => ({
            ...step,
            transition,
            isFlipBook,
            progress: index * progressStep,
            progressStep,
            delayMs: index === 0 ? restMs : transition.frameDelayMs,
        })),
    );
}

/** Returns the animation progress at which the photo at `photoIndex` first rests. */
export function getRestProgress(artwork, photoIndex) {
    const frames = listFrames(artwork);
    return frames.findIndex(frame => frame.photoIndex === photoIndex) / frames.length;
}

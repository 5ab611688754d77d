import { clamp } from 'react-native-reanimated';

const COVERED_HOLD_MS = 1200;
const FRAME_DELAY_MS = 70;
const REVEALED_HOLD_MS = 3500;
const SCRATCH_FRAME_COUNT = 22;
const CLEARING_FRAME_COUNT = 5;
const FRAME_COUNT = 1 + SCRATCH_FRAME_COUNT + CLEARING_FRAME_COUNT;

/** The animation progress at which every stroke is drawn and the rest of the foil is intact. */
export const SCRATCHED_PROGRESS = SCRATCH_FRAME_COUNT / FRAME_COUNT;
/** The animation progress of the last frame, which has no foil. */
export const CLEARED_PROGRESS = (FRAME_COUNT - 1) / FRAME_COUNT;

/** A still shows the foil partly scratched. */
export const POSTER_PROGRESS = 0.4 * SCRATCHED_PROGRESS;

/** Returns the GIF's delays. It rests on the cover and on the picture. */
export function getRevealFrameDelaysMs() {
    return [COVERED_HOLD_MS, ...Array(FRAME_COUNT - 2).fill(FRAME_DELAY_MS), REVEALED_HOLD_MS];
}

/** Returns how far the scratching and the clearing have advanced at `animationProgress`, each from 0 to 1. */
export function getRevealPhases(animationProgress) {
    const clearingProgress = (animationProgress - SCRATCHED_PROGRESS) / (CLEARED_PROGRESS - SCRATCHED_PROGRESS);
    return {
        scratchProgress: Math.min(animationProgress / SCRATCHED_PROGRESS, 1),
        clearingProgress: clamp(clearingProgress, 0, 1),
    };
}

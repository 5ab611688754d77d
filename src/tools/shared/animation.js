/** Eases `progress`, from 0 to 1, along half a cosine wave. */
export function easeInOut(progress) {
    return (1 - Math.cos(Math.PI * progress)) / 2;
}

/** Returns the one of a loop's `frames` that is nearest to `animationProgress`. */
export function getLoopFrame(frames, animationProgress) {
    return frames[Math.round(animationProgress * frames.length) % frames.length];
}

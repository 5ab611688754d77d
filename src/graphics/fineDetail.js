import { getPixelScale } from './passes';

const MIN_PATTERN_PITCH_DEVICE_PX = 4;

/** Returns the width of a device pixel in output pixels. */
export function getPixelSize() {
    return 1 / getPixelScale();
}

/** Returns the contrast, up to 1, that grain of `grainSize` output pixels keeps when the export is scaled to this draw. */
export function getGrainContrast(grainSize) {
    return Math.min(1, grainSize * getPixelScale());
}

/** Returns whether a regular pattern that repeats every `pitch` output pixels can be drawn without moiré. */
export function isPatternResolved(pitch) {
    return pitch * getPixelScale() >= MIN_PATTERN_PITCH_DEVICE_PX;
}

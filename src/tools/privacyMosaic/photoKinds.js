import { getShortEdge } from '~/graphics/geometry';
import { getCroppedAspectRatio } from '~/graphics/photoTransform';
import { MAX_SCREEN_WIDTH_PX } from '~/media/importForRedaction';

// Between a 16:9 photo and a phone's screen.
const MIN_TALL_HEIGHT_RATIO = 1.9;

/** Returns whether a photo comes from a PNG or another format that has no JPEG tiles. */
export function isLossless({ fileName, isCopyOfJpeg }) {
    return fileName.endsWith('.png') && !isCopyOfJpeg;
}

/** Returns whether a cropped photo is shown at the canvas's full width, and scrolled. */
export function isTall(photo) {
    return 1 / getCroppedAspectRatio(photo) >= MIN_TALL_HEIGHT_RATIO;
}

/** Returns whether a photo is small enough to preview at its full resolution, which keeps a screenshot's text legible. */
export function isScreenSized(photo) {
    return getShortEdge(photo) <= MAX_SCREEN_WIDTH_PX;
}

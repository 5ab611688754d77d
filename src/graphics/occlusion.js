import { getPixelSize } from './fineDetail';
import { convertToRadians, insetRect } from './geometry';
import { subtractRects } from './subtractRects';

// Keeps the aliased edge of a skipped area away from the anti-aliased edge of what covers it.
const OVERLAP_DEVICE_PX = 6;

/** Fills `rects` with `paint`, without anti-aliasing, which would leave a seam between adjacent rectangles. */
export function fillRects(canvas, rects, paint) {
    paint.setAntiAlias(false);
    rects.forEach(rect => canvas.drawRect(rect, paint));
}

/** Fills `size` with `paint`, except for `rects`. Unlike a clip, it evaluates no shader there. */
export function fillAroundRects(canvas, size, rects, paint) {
    fillRects(canvas, subtractRects(size, rects), paint);
}

/** Returns an upright rectangle that `rect` hides when it is drawn opaque, with round corners and turned about its centre. */
export function getOccludedRect(rect, { tiltDegrees = 0, cornerRadius = 0 } = {}) {
    const slope = Math.abs(Math.sin(convertToRadians(tiltDegrees)));
    const margin = OVERLAP_DEVICE_PX * getPixelSize() + cornerRadius * (1 - Math.SQRT1_2);
    return insetRect(rect, margin + (slope * rect.height) / 2, margin + (slope * rect.width) / 2);
}

const SAMPLES_PER_SIDE = 6;
const FILL_GRID_SIZE = 8;
const MIN_FILL_CONTRAST = 20;

// The points of a grid on the unit square that lie in its inscribed circle.
const ELLIPSE_POINTS = Array.from({ length: FILL_GRID_SIZE ** 2 }, (_, index) => ({
    x: ((index % FILL_GRID_SIZE) + 0.5) / FILL_GRID_SIZE,
    y: (Math.floor(index / FILL_GRID_SIZE) + 0.5) / FILL_GRID_SIZE,
})).filter(({ x, y }) => Math.hypot(x - 0.5, y - 0.5) < 0.5);

/** Returns luma samples, in ascending order, from the outline `marginPx` outside `box`. */
function sampleOutline({ data, width, height }, box, marginPx) {
    const left = Math.max(0, box.left - marginPx);
    const top = Math.max(0, box.top - marginPx);
    // An edge already extends two pixels past the right and the bottom of its glyph.
    const right = Math.min(width - 1, box.right + marginPx - 3);
    const bottom = Math.min(height - 1, box.bottom + marginPx - 3);
    const levels = new Uint8Array(4 * SAMPLES_PER_SIDE);

    for (let index = 0; index < SAMPLES_PER_SIDE; index++) {
        const fraction = (index + 0.5) / SAMPLES_PER_SIDE;
        const x = (left + fraction * (right - left)) | 0;
        const y = (top + fraction * (bottom - top)) | 0;
        levels[4 * index] = data[top * width + x];
        levels[4 * index + 1] = data[bottom * width + x];
        levels[4 * index + 2] = data[y * width + left];
        levels[4 * index + 3] = data[y * width + right];
    }
    return levels.sort();
}

/** Returns the median luma just outside `box`. */
export function measureBackgroundLevel(luma, box) {
    return sampleOutline(luma, box, 2)[2 * SAMPLES_PER_SIDE];
}

/** Returns the narrowest luma range that holds `fraction` of the surroundings of `box`. */
export function measureBackgroundSpread(luma, box, fraction) {
    const levels = sampleOutline(luma, box, 4);
    const lastIndex = Math.round(fraction * levels.length) - 1;
    return Math.min(...levels.subarray(lastIndex).map((level, index) => level - levels[index]));
}

/** Returns the fraction of the ellipse inside `box` whose luma differs from `backgroundLevel`. */
export function measureFill({ data, width }, { left, top, right, bottom }, backgroundLevel) {
    const filledPoints = ELLIPSE_POINTS.filter(({ x, y }) => {
        const level = data[((top + y * (bottom - top - 2)) | 0) * width + ((left + x * (right - left - 2)) | 0)];
        return Math.abs(level - backgroundLevel) >= MIN_FILL_CONTRAST;
    });
    return filledPoints.length / ELLIPSE_POINTS.length;
}

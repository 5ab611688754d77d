import { clamp } from 'react-native-reanimated';

// A stroke is a list of points in fractions of the card.

export const SCRATCH_RADIUS_PX = 40;
const CLEARING_THRESHOLD = 0.6;
const CELL_SIZE_PX = 20;
// Less than the width of a scratch, so that neighbouring passes overlap.
const ZIGZAG_PITCH_PX = 1.8 * SCRATCH_RADIUS_PX;
const ZIGZAG = { startRatio: 0.1, endRatio: 0.9, slantRatio: 0.05, amplitudeRatio: 0.46, pointCount: 109 };

/** Converts `strokes` to output pixels. */
export function scaleStrokes(strokes, { width, height }) {
    return strokes.map(stroke => stroke.map(({ x, y }) => ({ x: x * width, y: y * height })));
}

/** Returns the part of `strokes` that was drawn by `progress`, from 0 to 1. */
export function trimStrokes(strokes, progress) {
    let remainingCount = Math.round(strokes.flat().length * progress);
    const trimmedStrokes = strokes.map(stroke => {
        const points = stroke.slice(0, remainingCount);
        remainingCount -= points.length;
        return points;
    });
    return trimmedStrokes.filter(stroke => stroke.length > 0);
}

/** Creates a back-and-forth stroke that scratches enough of the foil to clear it. */
export function createZigzagStroke({ size, panelRect }) {
    const isWide = panelRect.width > panelRect.height;
    const sweepRatio = ZIGZAG.endRatio - ZIGZAG.startRatio;
    const turnCount = Math.round((sweepRatio * Math.max(panelRect.width, panelRect.height)) / ZIGZAG_PITCH_PX);

    return Array.from({ length: ZIGZAG.pointCount }, (_, index) => {
        const progress = index / (ZIGZAG.pointCount - 1);
        const swing = Math.cos(progress * turnCount * Math.PI);
        const along = ZIGZAG.startRatio + sweepRatio * progress - ZIGZAG.slantRatio * swing;
        const across = 0.5 + ZIGZAG.amplitudeRatio * swing * (0.8 + 0.15 * Math.sin(progress * Math.PI));
        const [x, y] = isWide ? [along, across] : [across, along];
        return {
            x: (panelRect.x + x * panelRect.width) / size.width,
            y: (panelRect.y + y * panelRect.height) / size.height,
        };
    });
}

function getSegmentDistance(x, y, start, end) {
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const projection = ((x - start.x) * deltaX + (y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
    const position = clamp(projection, 0, 1);
    return Math.hypot(x - start.x - position * deltaX, y - start.y - position * deltaY);
}

function listCellCenters(origin, length) {
    const cellCount = Math.round(length / CELL_SIZE_PX);
    return Array.from({ length: cellCount }, (_, index) => origin + ((index + 0.5) * length) / cellCount);
}

function filterWithinRadius(centers, first, second) {
    const maxDistance = Math.abs(first - second) / 2 + SCRATCH_RADIUS_PX;
    return centers.filter(center => Math.abs(center - (first + second) / 2) <= maxDistance);
}

/** Returns whether `strokes` have removed more than 60 % of the foil, at which point the rest clears itself. */
export function isFoilCleared(strokes, { size, panelRect }) {
    const columns = listCellCenters(panelRect.x, panelRect.width);
    const rows = listCellCenters(panelRect.y, panelRect.height);
    const scratchedCells = new Set();

    function scratchSegment(start, end) {
        const nearRows = filterWithinRadius(rows, start.y, end.y);
        for (const x of filterWithinRadius(columns, start.x, end.x)) {
            nearRows
                .filter(y => getSegmentDistance(x, y, start, end) <= SCRATCH_RADIUS_PX)
                .forEach(y => scratchedCells.add(x * size.height + y));
        }
    }

    for (const stroke of scaleStrokes(strokes, size)) {
        stroke.forEach((point, index) => scratchSegment(stroke[index - 1] ?? point, point));
    }
    return scratchedCells.size > CLEARING_THRESHOLD * columns.length * rows.length;
}

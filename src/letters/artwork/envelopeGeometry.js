import { createPolylinePath } from './paths';

export const ENVELOPE_SIZE = { width: 360, height: 240 };
export const CENTER_X = ENVELOPE_SIZE.width / 2;

const EDGE_SAMPLE_STEP = 2;

/** Returns a function from x to the depth of a pointed flap, whose tip is rounded by `tipRadius`. */
export function createPointedFlap({ tipDepth, shoulderDepth, tipRadius }) {
    const getDistance = x => Math.hypot(x - CENTER_X, tipRadius) - tipRadius;
    return x => tipDepth - ((tipDepth - shoulderDepth) * getDistance(x)) / getDistance(0);
}

/** Returns the open path of `y = getDepth(x)` across the envelope, `inset` short of each side. */
export function createEdgePath(getDepth, inset = 0) {
    const pointCount = (ENVELOPE_SIZE.width - 2 * inset) / EDGE_SAMPLE_STEP + 1;
    const xPositions = Array.from({ length: pointCount }, (_, index) => inset + index * EDGE_SAMPLE_STEP);
    return createPolylinePath(xPositions.map(x => [x, getDepth(x)]));
}

/** Returns the closed path between the fold at y = 0 and `y = getDepth(x)`. */
export function createFlapPath(getDepth, inset = 0) {
    return `${createEdgePath(getDepth, inset)}V0H${inset}Z`;
}

/** The glued panels of an envelope with diagonal seams, bottom-most first. */
export const DIAGONAL_PANELS = [
    'M0 0L184 112V150L0 240ZM360 0V240L184 150V107Z',
    'M0 240V234L160 104Q180 89 200 104L360 234V240Z',
];

/** The glued panels of an envelope with side seams, bottom-most first. */
export const SIDE_SEAM_PANELS = [
    'M0 0L44 30V240H0ZM360 0V240H316V30Z',
    'M0 240L20 52Q21 42 31 42H329Q339 42 340 52L360 240Z',
];

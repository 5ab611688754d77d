import { createCirclePath, createFlowerPath, createLeafPath, createStarPath, formatPath, repeatPath } from './paths';

const TILE_SIZE = 24;
const MOTIF_CENTERS = [
    [6, 6],
    [18, 18],
];

function createPattern(shape) {
    return { type: 'pattern', tileSize: TILE_SIZE, shapes: [{ strokeWidth: 0.7, opacity: 0.55, ...shape }] };
}

function createMotifPattern(color, createMotifPath) {
    return createPattern({ d: MOTIF_CENTERS.map(createMotifPath).join(''), fill: color });
}

/** Returns the dots pattern of an envelope's liner. */
export function createDotsPattern(color) {
    return createMotifPattern(color, center => createCirclePath(center, 1.5));
}

/** Returns the flowers pattern of an envelope's liner. */
export function createFlowersPattern(color) {
    return createMotifPattern(color, center => createFlowerPath(center, { petalCount: 5, radius: 4.5 }));
}

/** Returns the leaves pattern of an envelope's liner. */
export function createLeavesPattern(color) {
    return createMotifPattern(color, ([x, y], index) =>
        createLeafPath([x, y + 4], { turns: -0.17 - 0.16 * index, length: 10 }),
    );
}

/** Returns the stars pattern of an envelope's liner. */
export function createStarsPattern(color) {
    return createMotifPattern(color, (center, index) =>
        createStarPath(center, { pointCount: 4, outerRadius: 4.5 - 2 * index, innerRadius: 0.9 }),
    );
}

/** Returns the lattice pattern of an envelope's liner. */
export function createLatticePattern(color) {
    return createPattern({ d: 'M0 12L12 0L24 12L12 24ZM7 12L12 7L17 12L12 17Z', stroke: color });
}

/** Returns the stripes pattern of an envelope's liner. */
export function createStripesPattern(color) {
    return createPattern({ d: 'M5 0V24M8 0V24M17 0V24M20 0V24', stroke: color });
}

/** Returns the waves pattern of an envelope's liner. */
export function createWavesPattern(color) {
    return createPattern({ d: repeatPath(4, index => formatPath`M0 ${3 + 6 * index}q6 -4 12 0t12 0`), stroke: color });
}

import { getOverlapShare } from '~/graphics/geometry';

// A subject's box is wider than a head at its corners, so a small gain does not justify a less usual position.
const OVERLAP_TOLERANCE = 0.08;

/** Returns the first of `positions` at which `getMarkRect(position)` overlaps `subjectRect`, if any, about least. */
export function selectClearPosition(positions, getMarkRect, subjectRect) {
    const overlaps = positions.map(position => (subjectRect ? getOverlapShare(getMarkRect(position), subjectRect) : 0));
    return positions[overlaps.findIndex(overlap => overlap <= Math.min(...overlaps) + OVERLAP_TOLERANCE)];
}

import { getOverlapShare } from '~/graphics/geometry';

// A subject's box is wider than a head at its corners, so a small gain does not justify a less usual position.
const OVERLAP_TOLERANCE = 0.05;

function getTotalOverlapShare(rects, otherRect) {
    const sumAreas = getShare => rects.reduce((sum, rect) => sum + rect.width * rect.height * getShare(rect), 0);
    return sumAreas(rect => getOverlapShare(rect, otherRect)) / sumAreas(() => 1);
}

/** Returns the first of `positions` at which `listMarkRects(position)` overlap `subjectRect`, if any, about least. */
export function selectClearPosition(positions, listMarkRects, subjectRect) {
    const overlaps = positions.map(position =>
        subjectRect ? getTotalOverlapShare(listMarkRects(position), subjectRect) : 0,
    );
    return positions[overlaps.findIndex(overlap => overlap <= Math.min(...overlaps) + OVERLAP_TOLERANCE)];
}

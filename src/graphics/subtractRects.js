// Returns the parts of a horizontal band that none of `rects` spans.
function listBandGaps(band, rects) {
    const gaps = [];
    let gapStart = 0;
    for (const { x, width } of [...rects, { x: band.width, width: 0 }].sort((first, second) => first.x - second.x)) {
        if (x > gapStart && x <= band.width) {
            gaps.push({ ...band, x: gapStart, width: x - gapStart });
        }
        gapStart = Math.max(gapStart, x + width);
    }
    return gaps;
}

/** Returns disjoint rectangles that fill the part of an image of `size` outside `rects`, which can overlap. */
export function subtractRects(size, rects) {
    const innerEdges = rects.flatMap(({ y, height }) => [y, y + height]).filter(y => y > 0 && y < size.height);
    const bandEdges = [...new Set([0, ...innerEdges, size.height])].sort((first, second) => first - second);
    const pendingRects = [...rects].sort((first, second) => second.y - first.y);
    let activeRects = [];

    return bandEdges.slice(0, -1).flatMap((y, bandIndex) => {
        while (pendingRects.at(-1)?.y <= y) {
            activeRects.push(pendingRects.pop());
        }
        activeRects = activeRects.filter(rect => rect.y + rect.height > y);
        return listBandGaps({ x: 0, y, width: size.width, height: bandEdges[bandIndex + 1] - y }, activeRects);
    });
}

import { getLongEdge } from '~/graphics/geometry';

// A face that is too large for this overlap is large enough for the next level.
const MIN_OVERLAP_RATIO = 0.2;
const MAX_LEVEL_RATIO = 2.2;

function listOffsets(length, tileEdge) {
    if (length <= tileEdge) {
        return [(length - tileEdge) / 2];
    }
    const stepCount = Math.ceil((length - tileEdge) / (tileEdge * (1 - MIN_OVERLAP_RATIO)));
    return Array.from({ length: stepCount + 1 }, (_, index) => (index * (length - tileEdge)) / stepCount);
}

/** Returns a pyramid of overlapping squares over an image of `size`, from one that holds it all down to `minEdgePx`. */
export function listTiles(size, minEdgePx) {
    const maxEdgePx = getLongEdge(size);
    const stepCount = Math.max(0, Math.ceil(Math.log(maxEdgePx / minEdgePx) / Math.log(MAX_LEVEL_RATIO)));
    const getEdge = (_, level) => maxEdgePx * (minEdgePx / maxEdgePx) ** (level / Math.max(1, stepCount));

    return Array.from({ length: stepCount + 1 }, getEdge).flatMap(edge =>
        listOffsets(size.height, edge).flatMap(y =>
            listOffsets(size.width, edge).map(x => ({ x, y, width: edge, height: edge })),
        ),
    );
}

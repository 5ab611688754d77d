import { getLongEdge } from '~/graphics/geometry';

import { getPointBounds } from './regions';

// JPEG mixes the pixels of each 16 px tile, so the rest of a partly covered tile holds traces of the covered part.
const JPEG_TILE_PX = 16;
const DABS_PER_RADIUS = 4;

/** Returns the number of blocks across and down a photo of `size`. */
export function getGridSize(size, blockSizePx) {
    return { width: Math.ceil(size.width / blockSizePx), height: Math.ceil(size.height / blockSizePx) };
}

function listRectangleBoxes(region, size) {
    const { x, y, width, height } = getPointBounds(region);
    return [
        { left: x * size.width, top: y * size.height, right: (x + width) * size.width, bottom: (y + height) * size.height },
    ];
}

function listDabCenters(points, spacing) {
    return points.flatMap((end, index) => {
        const start = points[index - 1] ?? end;
        const count = Math.max(1, Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / spacing));
        return Array.from({ length: count }, (_, dabIndex) => ({
            x: end.x + ((start.x - end.x) * dabIndex) / count,
            y: end.y + ((start.y - end.y) * dabIndex) / count,
        }));
    });
}

// One box per row of tiles, as wide as the circle's longest chord in that row.
function listDabBoxes({ x, y }, radius) {
    const boxes = [];
    for (let top = Math.floor((y - radius) / JPEG_TILE_PX) * JPEG_TILE_PX; top < y + radius; top += JPEG_TILE_PX) {
        const bottom = top + JPEG_TILE_PX;
        const halfChord = Math.sqrt(radius ** 2 - Math.max(top - y, y - bottom, 0) ** 2);
        boxes.push({ left: x - halfChord, top, right: x + halfChord, bottom });
    }
    return boxes;
}

function listBrushBoxes(region, size) {
    const radius = region.radius * getLongEdge(size);
    const points = region.points.map(({ x, y }) => ({ x: x * size.width, y: y * size.height }));
    return listDabCenters(points, radius / DABS_PER_RADIUS).flatMap(center => listDabBoxes(center, radius));
}

function getBlockRange(startPx, endPx, blockSizePx, blockCount) {
    const tileStartPx = Math.floor(startPx / JPEG_TILE_PX) * JPEG_TILE_PX;
    const tileEndPx = Math.max(Math.ceil(endPx / JPEG_TILE_PX) * JPEG_TILE_PX, tileStartPx + JPEG_TILE_PX);
    return [Math.max(0, Math.floor(tileStartPx / blockSizePx)), Math.min(blockCount, Math.ceil(tileEndPx / blockSizePx))];
}

function listRowRuns(flags, row) {
    const runs = [];
    let start = flags.indexOf(1);
    while (start !== -1) {
        const end = flags.indexOf(0, start);
        runs.push({ x: start, y: row, width: end - start, height: 1 });
        start = flags.indexOf(1, end);
    }
    return runs;
}

/** Returns the blocks that hide `regions` on a photo of `size`, as horizontal runs in grid coordinates. */
export function listCoveredRuns(regions, size, blockSizePx) {
    const gridSize = getGridSize(size, blockSizePx);
    // The extra 0 ends a run that reaches the right edge.
    const flagRows = Array.from({ length: gridSize.height }, () => new Uint8Array(gridSize.width + 1));
    const boxes = regions.flatMap(region => (region.shape === 'brush' ? listBrushBoxes : listRectangleBoxes)(region, size));

    for (const { left, top, right, bottom } of boxes) {
        const [startColumn, endColumn] = getBlockRange(left, right, blockSizePx, gridSize.width);
        const [startRow, endRow] = getBlockRange(top, bottom, blockSizePx, gridSize.height);
        for (let row = startRow; row < endRow; row++) {
            flagRows[row].fill(1, startColumn, endColumn);
        }
    }
    return flagRows.flatMap(listRowRuns);
}

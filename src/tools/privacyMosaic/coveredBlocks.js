import { weakMapMemoize } from '@reduxjs/toolkit';

import { getDistance, getLongEdge } from '~/graphics/geometry';

import { getPointBounds } from './regions';

// JPEG mixes the pixels of each 16 px tile and blends its colours into the adjacent tiles, so all of those hold traces of
// a covered pixel. In a lossless photo only resizing spreads a pixel.
const JPEG_SPREAD = { tilePx: 16, marginPx: 16 };
const LOSSLESS_SPREAD = { tilePx: 1, marginPx: 2 };
const DABS_PER_RADIUS = 3;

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
        const count = Math.max(1, Math.ceil(getDistance(start, end) / spacing));
        return Array.from({ length: count }, (_, dabIndex) => ({
            x: end.x + ((start.x - end.x) * dabIndex) / count,
            y: end.y + ((start.y - end.y) * dabIndex) / count,
        }));
    });
}

// One box per row, as wide as the circle's longest chord in that row.
function listDabBoxes({ x, y }, radius, rowHeight) {
    const boxes = [];
    for (let top = Math.floor((y - radius) / rowHeight) * rowHeight; top < y + radius; top += rowHeight) {
        const bottom = top + rowHeight;
        const halfChord = Math.sqrt(radius ** 2 - Math.max(top - y, y - bottom, 0) ** 2);
        boxes.push({ left: x - halfChord, top, right: x + halfChord, bottom });
    }
    return boxes;
}

function listBrushBoxes(region, size, rowHeight) {
    const radius = region.radius * getLongEdge(size);
    const points = region.points.map(({ x, y }) => ({ x: x * size.width, y: y * size.height }));
    return listDabCenters(points, radius / DABS_PER_RADIUS).flatMap(center => listDabBoxes(center, radius, rowHeight));
}

function getBlockRange(startPx, endPx, blockSizePx, { tilePx, marginPx }) {
    const spreadStartPx = Math.max(0, Math.floor((startPx - marginPx) / tilePx) * tilePx);
    const spreadEndPx = Math.max(0, Math.ceil((endPx + marginPx) / tilePx) * tilePx);
    return [Math.floor(spreadStartPx / blockSizePx), Math.ceil(spreadEndPx / blockSizePx)];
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

// Memoised, so that a frame of a drag rasterises only the region that it changes.
const listRegionRuns = weakMapMemoize((region, spread, width, height, blockSizePx) => {
    const size = { width, height };
    const gridSize = getGridSize(size, blockSizePx);
    // The extra 0 ends a run that reaches the right edge.
    const flagRows = Array.from({ length: gridSize.height }, () => new Uint8Array(gridSize.width + 1));
    const boxes = region.shape === 'brush' ? listBrushBoxes(region, size, blockSizePx) : listRectangleBoxes(region, size);

    for (const { left, top, right, bottom } of boxes) {
        const [startColumn, endColumn] = getBlockRange(left, right, blockSizePx, spread);
        const [startRow, endRow] = getBlockRange(top, bottom, blockSizePx, spread);
        flagRows.slice(startRow, endRow).forEach(flags => flags.fill(1, startColumn, endColumn));
    }
    return flagRows.flatMap(listRowRuns);
});

/** Returns the blocks that hide `regions` of `photo`, as horizontal runs in grid coordinates. Runs can overlap. */
export function listCoveredRuns(regions, { photo, outputSize: { width, height }, blockSizePx }) {
    const spread = photo.fileName.endsWith('.png') ? LOSSLESS_SPREAD : JPEG_SPREAD;
    return regions.flatMap(region => listRegionRuns(region, spread, width, height, blockSizePx));
}

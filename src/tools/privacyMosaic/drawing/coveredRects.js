import { weakMapMemoize } from '@reduxjs/toolkit';

import { createRectTransform, mapPoint, mapRect } from '~/graphics/affineTransform';
import { createRect, createSquare, getDistance, getLongEdge, getRectCenter, insetRect } from '~/graphics/geometry';
import { JPEG_TILE_PX } from '~/media/importForRedaction';

import { isLossless } from '../photoKinds';
import { getPointBounds } from '../regions';

// How far traces of a covered pixel reach. In a lossless photo only resizing spreads it. JPEG mixes the pixels of each
// tile. A rotated JPEG has its tiles at other offsets, and a second compression carries traces into the adjacent tiles.
const LOSSLESS_SPREAD = { tilePx: 1, marginPx: 2 };
const JPEG_SPREAD = { tilePx: JPEG_TILE_PX, marginPx: 0 };
const UNALIGNED_JPEG_SPREAD = { tilePx: JPEG_TILE_PX, marginPx: JPEG_TILE_PX };
const DABS_PER_RADIUS = 3;

function getSpread(photo) {
    if (isLossless(photo)) {
        return LOSSLESS_SPREAD;
    }
    return photo.isCopyOfJpeg ? JPEG_SPREAD : UNALIGNED_JPEG_SPREAD;
}

/** Returns the columns and rows of a grid of `cellSizePx` that `rect` touches, as a rectangle in cells. */
export function convertToCells(rect, cellSizePx) {
    const [x, y] = [Math.floor(rect.x / cellSizePx), Math.floor(rect.y / cellSizePx)];
    return {
        x,
        y,
        width: Math.ceil((rect.x + rect.width) / cellSizePx) - x,
        height: Math.ceil((rect.y + rect.height) / cellSizePx) - y,
    };
}

function convertToPixels({ x, y, width, height }, cellSizePx) {
    return { x: x * cellSizePx, y: y * cellSizePx, width: width * cellSizePx, height: height * cellSizePx };
}

function spreadRect(rect, { tilePx, marginPx }) {
    return convertToPixels(convertToCells(insetRect(rect, -marginPx), tilePx), tilePx);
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

// Returns the bounds, in pixels, of the ellipses that make up an oval or a stroke.
function listEllipses(region, size) {
    const transform = createRectTransform(createRect(size));
    if (region.shape === 'oval') {
        return [mapRect(transform, getPointBounds(region))].filter(rect => rect.height > 0);
    }
    const radius = region.radius * getLongEdge(size);
    const points = region.points.map(point => mapPoint(transform, point));
    return listDabCenters(points, radius / DABS_PER_RADIUS).map(center => createSquare(center, radius));
}

// One rectangle per row, as wide as the ellipse's longest chord in that row.
function listChordRects(bounds, rowHeight) {
    const center = getRectCenter(bounds);
    const rects = [];
    for (let rowTop = Math.floor(bounds.y / rowHeight) * rowHeight; rowTop < bounds.y + bounds.height; rowTop += rowHeight) {
        const top = Math.max(rowTop, bounds.y);
        const bottom = Math.min(rowTop + rowHeight, bounds.y + bounds.height);
        const distance = Math.max(top - center.y, center.y - bottom, 0) / (bounds.height / 2);
        const width = bounds.width * Math.sqrt(Math.max(0, 1 - distance ** 2));
        rects.push({ x: center.x - width / 2, y: top, width, height: bottom - top });
    }
    return rects;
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

// Returns the union of `rects` in whole blocks, as one rectangle for each run of blocks in a row.
function uniteInBlocks(rects, size, blockSizePx) {
    const grid = convertToCells(createRect(size), blockSizePx);
    // The extra 0 ends a run that reaches the right edge.
    const flagRows = Array.from({ length: grid.height }, () => new Uint8Array(grid.width + 1));

    for (const { x, y, width, height } of rects.map(rect => convertToCells(rect, blockSizePx))) {
        const [left, top, right, bottom] = [x, y, x + width, y + height].map(edge => Math.max(0, edge));
        flagRows.slice(top, bottom).forEach(flags => flags.fill(1, left, right));
    }
    return flagRows.flatMap(listRowRuns).map(run => convertToPixels(run, blockSizePx));
}

// Memoised, so that a frame of a drag rasterises only the region that it changes.
const listRegionRects = weakMapMemoize((region, spread, width, height, blockSizePx) => {
    const size = { width, height };
    if (region.shape === 'rectangle') {
        return [spreadRect(mapRect(createRectTransform(createRect(size)), getPointBounds(region)), spread)];
    }
    const chordRects = listEllipses(region, size).flatMap(bounds => listChordRects(bounds, blockSizePx));
    return uniteInBlocks(
        chordRects.map(rect => spreadRect(rect, spread)),
        size,
        blockSizePx,
    );
});

/**
 * Returns the rectangles, in whole pixels of `photo`, that hide `regions` and every trace of them. They can overlap. A
 * rectangle keeps its size, so that it fits between two lines of text, and the other shapes are widened to whole blocks.
 */
export function listCoveredRects(regions, photo, blockSizePx) {
    return regions.flatMap(region => listRegionRects(region, getSpread(photo), photo.width, photo.height, blockSizePx));
}

import { clamp } from 'react-native-reanimated';

import { findMaximum } from '~/color/findMaximum';
import { clampAspectRatio } from '~/tools/shared/aspectRatio';

// A panorama or a tall screenshot is cropped to this range, so that it does not flatten its row.
const ASPECT_RATIO_RANGE = { min: 0.66, max: 2.4 };
// To fill the bounds, tiles may be this much taller or flatter than their photos.
const MAX_STRETCH = 1.2;
// The first photo counts as this many when rows are filled, so its row has fewer and larger tiles.
const FIRST_PHOTO_WEIGHT = 2.2;
// Rows read more naturally, so columns are used only where they show much more, as with three upright photos.
const MIN_COLUMN_AREA_GAIN = 1.25;
const GAP_RANGE_PX = { min: 12, max: 28 };
const TOTAL_GAP_PX = 100;

function sumValues(values) {
    return values.reduce((sum, value) => sum + value, 0);
}

// Each photo goes to the row in which its middle falls, when all photos are laid end to end and cut into equal lengths.
function groupIntoRows(aspectRatios, rowCount) {
    const weights = aspectRatios.map((aspectRatio, index) => aspectRatio * (index === 0 ? FIRST_PHOTO_WEIGHT : 1));
    const rowWeight = sumValues(weights) / rowCount;
    const rows = Array.from({ length: rowCount }, () => []);
    let precedingWeight = 0;
    for (const [index, weight] of weights.entries()) {
        rows[Math.floor((precedingWeight + weight / 2) / rowWeight)].push(aspectRatios[index]);
        precedingWeight += weight;
    }
    return rows.filter(row => row.length > 0);
}

// The heights at which uncropped photos fill a width of 1.
function listRowHeights(rows) {
    return rows.map(row => 1 / sumValues(row));
}

function findBestRows(aspectRatios, maxSize) {
    const targetHeight = maxSize.height / maxSize.width;
    const estimatedRowCount = Math.ceil(Math.sqrt(sumValues(aspectRatios) * targetHeight));
    const candidates = [-1, 0, 1].map(offset => groupIntoRows(aspectRatios, Math.max(1, estimatedRowCount + offset)));
    return findMaximum(candidates, rows => -Math.abs(Math.log(sumValues(listRowHeights(rows)) / targetHeight)));
}

function divideLength(length, weights, gap) {
    const scale = (length - gap * (weights.length - 1)) / sumValues(weights);
    return weights.map((weight, index) => ({
        start: sumValues(weights.slice(0, index)) * scale + index * gap,
        length: weight * scale,
    }));
}

function layoutRows(aspectRatios, maxSize) {
    const rows = findBestRows(aspectRatios, maxSize);
    const rowHeights = listRowHeights(rows);
    const size = {
        width: Math.min(maxSize.width, (maxSize.height / sumValues(rowHeights)) * MAX_STRETCH),
        height: Math.min(maxSize.height, maxSize.width * sumValues(rowHeights) * MAX_STRETCH),
    };
    const gap = clamp(TOTAL_GAP_PX / rows.length, GAP_RANGE_PX.min, GAP_RANGE_PX.max);
    const rects = divideLength(size.height, rowHeights, gap).flatMap((row, rowIndex) =>
        divideLength(size.width, rows[rowIndex], gap).map(column => ({
            x: column.start,
            y: row.start,
            width: column.length,
            height: row.length,
        })),
    );
    return { size, rects, gap };
}

function transposeSize({ width, height }) {
    return { width: height, height: width };
}

function layoutColumns(aspectRatios, maxSize) {
    const { size, rects, gap } = layoutRows(
        aspectRatios.map(aspectRatio => 1 / aspectRatio),
        transposeSize(maxSize),
    );
    return { size: transposeSize(size), rects: rects.map(rect => ({ x: rect.y, y: rect.x, ...transposeSize(rect) })), gap };
}

function getArea({ size }) {
    return size.width * size.height;
}

/** Arranges photos, in order, in a rectangle of at most `maxSize`. Returns its `size`, their `rects` and the `gap`. */
export function layoutMosaic(photoSizes, maxSize) {
    const aspectRatios = photoSizes.map(size => clampAspectRatio(size, ASPECT_RATIO_RANGE));
    const rowLayout = layoutRows(aspectRatios, maxSize);
    const columnLayout = layoutColumns(aspectRatios, maxSize);
    return getArea(columnLayout) > getArea(rowLayout) * MIN_COLUMN_AREA_GAIN ? columnLayout : rowLayout;
}

import { resolveLetterTheme } from '../themes';
import { createGoldFoil, createGrain, createShadow, LIGHT } from './materials';
import { createPolylinePath, createRectanglePath, createStarPath, formatPath, getEdgeNoise, repeatPath } from './paths';
import { createBerrySprig, createDaisy, createLeafSprig } from './plants';

// Paper is drawn at this width and scaled to the page, so that a thumbnail and a desktop page look alike.
const PAPER_WIDTH = 360;
const DECKLE_SAMPLE_STEP = 2;
const MAX_DECKLE_SAMPLE_COUNT = 2000;

function createPaperShapes(d, { size, colors, grainStrength }) {
    return [
        { d, fill: colors.paper },
        { d, fill: createGrain(grainStrength), isGrain: true },
    ];
}

function createPlainPaper(size, colors) {
    return createPaperShapes(createRectanglePath(size), { size, colors, grainStrength: 1.1 });
}

function createDecklePath({ width, height }, { inset, seed }) {
    function sampleEdge(length, edgeIndex, getPoint) {
        const span = length - 2 * (inset + 3);
        const sampleCount = Math.min(Math.floor(span / DECKLE_SAMPLE_STEP), MAX_DECKLE_SAMPLE_COUNT);
        return Array.from({ length: sampleCount + 1 }, (_, index) => {
            const position = inset + 3 + (span * index) / sampleCount;
            return getPoint(position, inset + 5 * getEdgeNoise(position, seed + edgeIndex));
        });
    }
    const points = [
        ...sampleEdge(width, 0, (x, depth) => [x, depth]),
        ...sampleEdge(height, 1, (y, depth) => [width - depth, y]),
        ...sampleEdge(width, 2, (x, depth) => [x, height - depth]).reverse(),
        ...sampleEdge(height, 3, (y, depth) => [depth, y]).reverse(),
    ];
    return `${createPolylinePath(points)}Z`;
}

function createDecklePaper(size, colors) {
    const fringe = createDecklePath(size, { inset: 0.5, seed: 1 });
    return [
        createShadow(fringe, { elevation: 0.5, opacity: 0.3 }),
        { d: fringe, fill: colors.paper },
        { d: fringe, fill: LIGHT, opacity: 0.3 },
        ...createPaperShapes(createDecklePath(size, { inset: 3, seed: 5 }), { size, colors, grainStrength: 1.6 }),
    ];
}

function createRuledPaper(size, colors) {
    const marginLines = formatPath`M30 0V${size.height}M32.5 0V${size.height}`;
    return [...createPlainPaper(size, colors), { d: marginLines, stroke: colors.accent, strokeWidth: 0.5, opacity: 0.5 }];
}

function createLaidPaper(size, colors) {
    const wireShapes = [
        {
            d: repeatPath(16, index => formatPath`M0 ${1.5 + 3 * index}H48`),
            stroke: colors.ink,
            strokeWidth: 1,
            opacity: 0.04,
        },
        { d: 'M36 0V48', stroke: colors.ink, strokeWidth: 1.1, opacity: 0.055 },
    ];
    const ornament = [
        { d: 'M-62 0L-12 -0.7V0.7ZM62 0L12 -0.7V0.7Z', fill: colors.accent },
        { d: createStarPath([0, 0], { pointCount: 4, outerRadius: 6.5, innerRadius: 2.3 }), fill: colors.accent },
    ];
    return [
        ...createPlainPaper(size, colors),
        { d: createRectanglePath(size), fill: { type: 'pattern', tileSize: 48, shapes: wireShapes } },
        ...[26, size.height - 26].map(y => ({ offset: [size.width / 2, y], shapes: ornament })),
    ];
}

// The spray grows from `corner` along the edge in the direction `turns`, and along the next edge clockwise.
function createCornerSpray(corner, turns, colors) {
    const leaves = { base: corner, color: colors.accent, veinColor: colors.paper, leafLength: 17 };
    const berries = { base: corner, color: colors.accent, berryColor: colors.seal, stalkLength: 8 };
    const daisy = { radius: 13, petalColor: colors.highlight, outlineColor: colors.accent, centerColor: colors.accent };
    return [
        ...createLeafSprig({ ...leaves, turns: turns + 0.025, bendTurns: -0.06, length: 160, nodeCount: 17, opacity: 0.35 }),
        ...createLeafSprig({ ...leaves, turns: turns + 0.265, bendTurns: -0.02, length: 135, nodeCount: 14, opacity: 0.35 }),
        ...createBerrySprig({ ...berries, turns: turns + 0.08, bendTurns: -0.1, length: 82, nodeCount: 8 }),
        ...createLeafSprig({ ...leaves, turns: turns - 0.03, bendTurns: 0.04, length: 88, nodeCount: 9, opacity: 0.8 }),
        ...createLeafSprig({ ...leaves, turns: turns + 0.24, bendTurns: 0.05, length: 66, nodeCount: 7, opacity: 0.8 }),
        ...createDaisy(corner, daisy),
    ];
}

function createBotanicalPaper(size, colors) {
    return [
        ...createPlainPaper(size, colors),
        ...createCornerSpray([20, 22], 0, colors),
        ...createCornerSpray([size.width - 20, size.height - 22], 0.5, colors),
    ];
}

function createGildedPaper(size, colors) {
    const { width, height } = size;
    const foil = createGoldFoil([width, height]);
    const notchedFrame =
        formatPath`M28 15H${width - 28}a13 13 0 0 0 13 13V${height - 28}a13 13 0 0 0 -13 13` +
        'H28a13 13 0 0 0 -13 -13V28a13 13 0 0 0 13 -13Z';
    const corners = [18, width - 18].flatMap(x => [18, height - 18].map(y => [x, y]));
    const stars = corners.map(corner => createStarPath(corner, { pointCount: 4, outerRadius: 5, innerRadius: 1.7 }));
    return [
        ...createPlainPaper(size, colors),
        { d: createRectanglePath(size, 10), stroke: foil, strokeWidth: 2.2 },
        { d: notchedFrame, stroke: foil, strokeWidth: 0.8 },
        { d: stars.join(''), fill: foil },
    ];
}

const PAPER_DESIGNS = {
    deckle: { createShapes: createDecklePaper, marginX: 32, marginY: 34 },
    plain: { createShapes: createPlainPaper, marginX: 28, marginY: 30 },
    ruled: { createShapes: createRuledPaper, marginX: 40, marginY: 30, isRuled: true },
    laid: { createShapes: createLaidPaper, marginX: 30, marginY: 48 },
    botanical: { createShapes: createBotanicalPaper, marginX: 40, marginY: 58 },
    gilded: { createShapes: createGildedPaper, marginX: 36, marginY: 40 },
};

/** Returns the drawing of a page for `{ paletteId, stationeryId }`. `aspectRatio` is its width over its height. */
export function createPaperDrawing(themeIds, aspectRatio) {
    const { palette, stationery } = resolveLetterTheme(themeIds);
    const size = { width: PAPER_WIDTH, height: Math.round(PAPER_WIDTH / aspectRatio) };
    return { ...size, shapes: PAPER_DESIGNS[stationery.id].createShapes(size, palette.colors) };
}

/**
 * Returns how text sits on the paper: its margins as fractions of the page's width, and whether lines are ruled. The
 * text renderer draws the rules, because they follow its line height.
 */
export function getPaperLayout(themeIds) {
    const { marginX, marginY, isRuled = false } = PAPER_DESIGNS[resolveLetterTheme(themeIds).stationery.id];
    return { marginXFraction: marginX / PAPER_WIDTH, marginYFraction: marginY / PAPER_WIDTH, isRuled };
}

import { formatPath, getNoise, offsetPoint, repeatPath } from './paths';

/*
 * Artwork is plain data that react-native-svg, the DOM and Skia all draw. A drawing is `{ width, height, shapes }`.
 *
 *   path:  { d, fill?, stroke?, strokeWidth?, opacity? }
 *   group: { shapes, clip? (path data), offset? ([x, y]) }
 *   paint: a colour, { type: 'linear', from, to, stops }, { type: 'radial', center, radius, stops }
 *          or { type: 'pattern', tileSize, shapes (paths only) }; a stop is [offset, colour, opacity]
 *
 * It uses no SVG filter, because react-native-svg implements few of them natively. Light and shade are translucent
 * white and black, so that they suit every palette.
 */

export const LIGHT = '#FFFFFF';
export const SHADE = '#1C0F05';

const GRAIN_TILE_SIZE = 96;
const SPECK_COUNT = 260;
const FIBER_COUNT = 12;
const SHADOW_LAYER_COUNT = 4;

/** Returns a gradient of light at `from` and shade at `to`. */
export function createLighting({ from, to, lightOpacity, shadeOpacity }) {
    const stops = [
        [0, LIGHT, lightOpacity],
        [0.49, LIGHT, 0],
        [0.51, SHADE, 0],
        [1, SHADE, shadeOpacity],
    ];
    return { type: 'linear', from, to, stops };
}

/** Returns a gold foil gradient from the origin to `to`. */
export function createGoldFoil(to) {
    const colors = ['#B98B35', '#F0D78F', '#B3842F', '#E9CB7C', '#A87A2A', '#E4C370'];
    return {
        type: 'linear',
        from: [0, 0],
        to,
        stops: colors.map((color, index) => [index / (colors.length - 1), color, 1]),
    };
}

/** Returns the soft shadow of the closed path `d`, as strokes of growing width. */
export function createShadow(d, { elevation, opacity }) {
    const shapes = Array.from({ length: SHADOW_LAYER_COUNT }, (_, index) => ({
        d,
        fill: SHADE,
        stroke: SHADE,
        strokeWidth: elevation * (index + 0.2),
        opacity: opacity / SHADOW_LAYER_COUNT / (1 + index / 2),
    }));
    return { offset: [0, elevation], shapes };
}

function getTilePoint(index, seed) {
    return [getNoise(index, seed) * GRAIN_TILE_SIZE, getNoise(index, seed + 1) * GRAIN_TILE_SIZE];
}

function createSpecksPath(seed) {
    return repeatPath(SPECK_COUNT, index => {
        const [x, y] = getTilePoint(index, seed);
        return formatPath`M${x} ${y}l${getNoise(index, seed + 2) * 1.6 - 0.8} ${getNoise(index, seed + 3) - 0.5}`;
    });
}

function createFibresPath(seed) {
    return repeatPath(FIBER_COUNT, index => {
        const [x, y] = getTilePoint(index, seed);
        const turns = getNoise(index, seed + 2);
        const [controlX, controlY] = offsetPoint([0, 0], turns + 0.1, 2.5);
        const [endX, endY] = offsetPoint([0, 0], turns, 2 + 5 * getNoise(index, seed + 3));
        return formatPath`M${x} ${y}q${controlX} ${controlY} ${endX} ${endY}`;
    });
}

// Built on first use and then shared, because every envelope in a list has the same grain.
let grainPaths;

/** Returns a pattern of paper specks and fibres. `strength` 1 suits smooth paper. */
export function createGrain(strength = 1) {
    grainPaths ??= { darkSpecks: createSpecksPath(1), lightSpecks: createSpecksPath(5), fibres: createFibresPath(9) };
    const shapes = [
        { d: grainPaths.darkSpecks, stroke: SHADE, strokeWidth: 0.55, opacity: 0.04 * strength },
        { d: grainPaths.lightSpecks, stroke: LIGHT, strokeWidth: 0.7, opacity: 0.05 * strength },
        { d: grainPaths.fibres, stroke: SHADE, strokeWidth: 0.25, opacity: 0.06 * strength },
    ];
    return { type: 'pattern', tileSize: GRAIN_TILE_SIZE, shapes };
}

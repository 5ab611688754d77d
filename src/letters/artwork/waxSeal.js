import { createLighting, createShadow, LIGHT, SHADE } from './materials';
import {
    createCirclePath,
    createFlowerPath,
    createLeafPath,
    createPolylinePath,
    createStarPath,
    offsetPoint,
    repeatPath,
} from './paths';

const ORIGIN = [0, 0];
const WAX_RADIUS = 28;
const DIE_RADIUS = 19.5;
const OUTLINE_POINT_COUNT = 72;
const BEAD_COUNT = 30;
const CRACK_PATH = 'M-40 -4L-22 1L-15 -1L-8 6L-1 4L6 8L13 1L20 2L40 -6';

/** Returns the path of the heart emblem, centred on the origin. */
export function createHeartEmblem() {
    return 'M0 10C-5 5.5 -10 2 -10 -3C-10 -9 -2.5 -10 0 -4.5C2.5 -10 10 -9 10 -3C10 2 5 5.5 0 10Z';
}

/** Returns the path of the plane emblem, centred on the origin. */
export function createPlaneEmblem() {
    return 'M-12 -1L10 -9L-5 2ZM-3.5 3L10 -9L5 8ZM-3.5 4.5L-0.5 6.2L-3.5 9.5Z';
}

/** Returns the path of the moon emblem, centred on the origin. */
export function createMoonEmblem() {
    return 'M1 -10.5A10.5 10.5 0 1 0 9.5 4.5A8.7 8.7 0 0 1 1 -10.5Z';
}

/** Returns the path of the flower emblem, centred on the origin. */
export function createFlowerEmblem() {
    return createFlowerPath(ORIGIN, { petalCount: 6, radius: 12.5 });
}

/** Returns the path of the sun emblem, centred on the origin. */
export function createSunEmblem() {
    return createStarPath(ORIGIN, { pointCount: 12, outerRadius: 13, innerRadius: 5.5 });
}

/** Returns the path of the crown emblem, centred on the origin. */
export function createCrownEmblem() {
    return 'M-8 4L-10.5 -6L-4.5 -1.5L0 -10L4.5 -1.5L10.5 -6L8 4ZM-8 5.7H8V8H-8Z';
}

/** Returns the path of the fern emblem, centred on the origin. */
export function createFernEmblem() {
    return (
        repeatPath(7, index => {
            const side = index === 6 ? 0 : (-1) ** index;
            return createLeafPath([0, 8 - 4.2 * Math.floor(index / 2)], {
                turns: side * 0.15 - 0.25,
                length: 11.5 - index / 2,
            });
        }) + 'M-0.6 -5H0.6V12.5H-0.6Z'
    );
}

function createRelief(d, color) {
    return [
        { offset: [0.6, 0.9], shapes: [{ d, fill: SHADE, opacity: 0.5 }] },
        { offset: [-0.45, -0.55], shapes: [{ d, fill: LIGHT, opacity: 0.45 }] },
        { d, fill: color },
    ];
}

function createWaxShapes(color, emblemPath) {
    const outlinePoints = Array.from({ length: OUTLINE_POINT_COUNT }, (_, index) => {
        const turns = index / OUTLINE_POINT_COUNT;
        const getWave = (frequency, phase) => Math.sin(2 * Math.PI * turns * frequency + phase);
        return offsetPoint(ORIGIN, turns, WAX_RADIUS + 0.7 * getWave(3, 1) + 0.5 * getWave(4, 4) + 0.4 * getWave(5, 2));
    });
    const outline = `${createPolylinePath(outlinePoints)}Z`;
    const die = createCirclePath(ORIGIN, DIE_RADIUS);
    const beads = repeatPath(BEAD_COUNT, index => createCirclePath(offsetPoint(ORIGIN, index / BEAD_COUNT, 16), 0.65));
    const convexLighting = createLighting({ from: [-16, -22], to: [16, 22], lightOpacity: 0.3, shadeOpacity: 0.34 });
    const concaveLighting = createLighting({ from: [11, 15], to: [-11, -15], lightOpacity: 0.45, shadeOpacity: 0.55 });

    return [
        createShadow(outline, { elevation: 1.6, opacity: 0.5 }),
        { d: outline, fill: color },
        { d: outline, fill: convexLighting, opacity: 0.5 },
        {
            clip: outline,
            shapes: [2, 5].map(strokeWidth => ({ d: outline, stroke: convexLighting, strokeWidth, opacity: 0.5 })),
        },
        { d: die, fill: color },
        { d: die, fill: SHADE, opacity: 0.17 },
        { d: die, stroke: concaveLighting, strokeWidth: 1.7 },
        ...createRelief(emblemPath + beads, color),
        { d: 'M-21.5 -10A23.7 23.7 0 0 1 -9 -22M-5.5 -23.1l1 -0.2', stroke: LIGHT, strokeWidth: 1.3, opacity: 0.5 },
    ];
}

/** Returns a wax seal at `center`: `intact`, and the `flapFragment` and `pocketFragment` that it breaks into. */
export function createWaxSeal({ center, color, emblemPath }) {
    const shapes = createWaxShapes(color, emblemPath);
    return {
        intact: [{ offset: center, shapes }],
        flapFragment: [{ offset: center, shapes: [{ clip: `${CRACK_PATH}V-40H-40Z`, shapes }] }],
        pocketFragment: [{ offset: center, shapes: [{ clip: `${CRACK_PATH}V40H-40Z`, shapes }] }],
    };
}

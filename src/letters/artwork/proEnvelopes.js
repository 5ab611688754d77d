import {
    CENTER_X,
    createEdgePath,
    createFlapPath,
    createPointedFlap,
    ENVELOPE_SIZE,
    SIDE_SEAM_PANELS,
} from './envelopeGeometry';
import { createLatticePattern, createLeavesPattern, createStarsPattern, createStripesPattern } from './liners';
import { createGoldFoil, createShadow, LIGHT } from './materials';
import {
    createCirclePath,
    createPolylinePath,
    createRectanglePath,
    createStarPath,
    getEdgeNoise,
    getNoise,
    offsetPoint,
    repeatPath,
} from './paths';
import { createBerrySprig, createDaisy, createLeafSprig } from './plants';
import { createCrownEmblem, createFernEmblem, createMoonEmblem, createSunEmblem, createWaxSeal } from './waxSeal';

const MEADOW_COLORS = { paper: '#F6F0E1', darkLeaf: '#55734F', paleLeaf: '#A3B58D', pollen: '#D9A431' };
const NIGHT_SKY_COLOR = '#18213F';
const GOLD_WAX_COLOR = '#BF953F';
const FOIL_END = [ENVELOPE_SIZE.width, ENVELOPE_SIZE.height];
const MEADOW_PLANT_COUNT = 27;
const SILK_SHEEN = {
    type: 'linear',
    from: [170, 0],
    to: [190, 240],
    stops: [0.05, 0.22, 0, 0.3, 0, 0.06, 0.28, 0.02, 0.18].map((opacity, index) => [index / 8, LIGHT, opacity]),
};

function createMeadowPlant(index, colors) {
    const x = ((index + getNoise(index, 1)) * ENVELOPE_SIZE.width) / MEADOW_PLANT_COUNT;
    // Plants are taller towards the sides, where the flap leaves room for them.
    const length = 22 + 0.42 * Math.abs(x - CENTER_X) * (0.45 + getNoise(index, 2) * 0.75);
    const bendTurns = 0.16 * getNoise(index, 3) - 0.08;
    const stem = { base: [x, ENVELOPE_SIZE.height], turns: -0.25, bendTurns, length, nodeCount: Math.round(length / 9) };
    const createLeaves = color => createLeafSprig({ ...stem, leafLength: 17, color, veinColor: MEADOW_COLORS.paper });

    switch (index % 4) {
        case 0:
            return createLeaves(MEADOW_COLORS.darkLeaf);
        case 1:
            return createBerrySprig({ ...stem, stalkLength: 10, color: MEADOW_COLORS.darkLeaf, berryColor: colors.seal });
        case 2:
            return createLeaves(MEADOW_COLORS.paleLeaf);
        default: {
            const tip = offsetPoint(stem.base, bendTurns / 3 - 0.25, length + 6);
            const daisy = {
                radius: 11,
                petalColor: colors.envelope,
                outlineColor: colors.seal,
                centerColor: MEADOW_COLORS.pollen,
            };
            return [
                { d: createPolylinePath([stem.base, tip]), stroke: MEADOW_COLORS.darkLeaf, strokeWidth: 0.8 },
                ...createDaisy(tip, daisy),
            ];
        }
    }
}

/** Wild flowers along the bottom edge, and two sprigs under the seal. */
export function createMeadowDesign(colors) {
    const center = [CENTER_X, 119];
    const seal = createWaxSeal({ center, color: colors.seal, emblemPath: createFernEmblem() });
    const sprigs = [-1, 1].flatMap(side =>
        createLeafSprig({
            base: center,
            turns: side * 0.24 - 0.25,
            bendTurns: side * -0.12,
            length: 78,
            nodeCount: 10,
            leafLength: 23,
            color: MEADOW_COLORS.darkLeaf,
            veinColor: MEADOW_COLORS.paper,
        }),
    );
    return {
        paperColor: MEADOW_COLORS.paper,
        getFlapDepth: createPointedFlap({ tipDepth: 125, shoulderDepth: 16, tipRadius: 60 }),
        createLinerPattern: createLeavesPattern,
        pocketShapes: Array.from({ length: MEADOW_PLANT_COUNT }, (_, index) => createMeadowPlant(index, colors)).flat(),
        flapShapes: [{ d: createRectanglePath(ENVELOPE_SIZE), fill: colors.envelope, opacity: 0.4 }],
        seal: { ...seal, intact: [...sprigs, ...seal.intact] },
    };
}

function createSilk(d, color) {
    return [
        createShadow(d, { elevation: 1, opacity: 0.35 }),
        { d, fill: color },
        { d, fill: SILK_SHEEN },
        { d, stroke: LIGHT, strokeWidth: 0.6, opacity: 0.3 },
    ];
}

/** Handmade paper with a torn square flap, wrapped in a silk ribbon. */
export function createRibbonDesign(colors) {
    const getFlapDepth = x => 108 - 10 * ((x - CENTER_X) / CENTER_X) ** 8;
    const seal = createWaxSeal({ center: [CENTER_X, 108], color: GOLD_WAX_COLOR, emblemPath: createCrownEmblem() });
    const band = createSilk('M164 -4H196V244H164Z', colors.liner);
    const bow = [
        'M168 108C150 140 128 150 108 184L123 182L127 198C146 164 170 156 186 116Z',
        'M192 108C208 136 236 146 256 172L241 173L240 189C220 162 190 154 174 116Z',
        'M180 104C150 72 108 62 106 92C104 126 150 122 180 112ZM180 104C210 72 252 62 254 92C256 126 210 122 180 112Z',
    ].flatMap(d => createSilk(d, colors.liner));
    const folds =
        'M170 107C146 94 122 90 118 99C122 108 150 110 170 107ZM190 107C214 94 238 90 242 99C238 108 210 110 190 107Z';
    const fringePath = `${createEdgePath(x => getFlapDepth(x) - 5 + 7 * getEdgeNoise(x, 8))}V240H0Z`;
    return {
        paperColor: colors.envelope,
        grainStrength: 2,
        panelPaths: SIDE_SEAM_PANELS,
        getFlapDepth,
        getEdgeRelief: x => 8 * getEdgeNoise(x, 3),
        createLinerPattern: createStripesPattern,
        pocketShapes: [{ clip: SIDE_SEAM_PANELS[1], shapes: band }],
        flapShapes: [{ d: fringePath, fill: LIGHT, opacity: 0.4 }, ...band],
        seal: { ...seal, intact: [...bow, createShadow(folds, { elevation: 0.6, opacity: 0.5 }), ...seal.intact] },
    };
}

function createRaysPath(origin, { startTurns, endTurns, rayCount, innerRadius, outerRadius }) {
    return repeatPath(rayCount, index => {
        const turns = startTurns + ((endTurns - startTurns) * (index + 0.5)) / rayCount;
        return createPolylinePath([innerRadius, outerRadius].map(radius => offsetPoint(origin, turns, radius)));
    });
}

/** Dark paper with a gold foil sunburst and corner fans. */
export function createDecoDesign(colors) {
    const foil = createGoldFoil(FOIL_END);
    const center = [CENTER_X, 136];
    const getFlapDepth = createPointedFlap({ tipDepth: 144, shoulderDepth: 40, tipRadius: 2 });
    const sunburst = createRaysPath(center, {
        startTurns: -0.42,
        endTurns: -0.08,
        rayCount: 19,
        innerRadius: 46,
        outerRadius: 240,
    });
    const fans = repeatPath(2, index => {
        const corner = [10 + 340 * index, 230];
        const rays = createRaysPath(corner, {
            startTurns: -0.5,
            endTurns: 0,
            rayCount: 14,
            innerRadius: 14,
            outerRadius: 48,
        });
        return rays + [14, 48, 53].map(radius => createCirclePath(corner, radius)).join('');
    });
    const frame = createRectanglePath(ENVELOPE_SIZE, 10);
    const halo = createCirclePath(center, 41) + createCirclePath(center, 46);
    return {
        paperColor: colors.liner,
        linerColor: GOLD_WAX_COLOR,
        getFlapDepth,
        createLinerPattern: createLatticePattern,
        pocketShapes: [
            { d: frame, stroke: foil, strokeWidth: 1.4 },
            { clip: frame, shapes: [{ d: fans, stroke: foil, strokeWidth: 0.8 }] },
        ],
        flapShapes: [
            {
                clip: createFlapPath(x => getFlapDepth(x) - 14),
                shapes: [{ d: sunburst + halo, stroke: foil, strokeWidth: 0.8 }],
            },
            { d: createEdgePath(x => getFlapDepth(x) - 14), stroke: foil, strokeWidth: 0.8 },
            { d: createEdgePath(x => getFlapDepth(x) - 7), stroke: foil, strokeWidth: 2.6 },
        ],
        seal: createWaxSeal({ center, color: GOLD_WAX_COLOR, emblemPath: createSunEmblem() }),
    };
}

function createNightSky(seed, glowColor) {
    const getPoint = index => [
        getNoise(index, seed) * ENVELOPE_SIZE.width,
        getNoise(index, seed + 1) * ENVELOPE_SIZE.height,
    ];
    const dust = repeatPath(150, index => createCirclePath(getPoint(index), 0.25 + 0.6 * getNoise(index, 7) ** 2));
    const stars = repeatPath(26, index =>
        createStarPath(getPoint(-1 - index), {
            pointCount: 4,
            outerRadius: 2.5 + 5 * getNoise(index, 8) ** 2,
            innerRadius: 1,
        }),
    );
    const glowStops = [
        [0, glowColor, 0.45],
        [1, glowColor, 0],
    ];
    return [
        {
            d: createRectanglePath(ENVELOPE_SIZE),
            fill: { type: 'radial', center: [CENTER_X, 250], radius: 230, stops: glowStops },
        },
        { d: dust, fill: LIGHT, opacity: 0.7 },
        { d: stars, fill: createGoldFoil(FOIL_END) },
    ];
}

/** A night sky with gold stars, a constellation and a foiled flap edge. */
export function createStarlightDesign(colors) {
    const foil = createGoldFoil(FOIL_END);
    const getFlapDepth = createPointedFlap({ tipDepth: 140, shoulderDepth: 14, tipRadius: 90 });
    const constellation = [
        [118, 42],
        [142, 29],
        [162, 35],
        [186, 44],
        [196, 66],
        [232, 62],
        [236, 35],
        [186, 44],
    ];
    return {
        paperColor: NIGHT_SKY_COLOR,
        linerColor: colors.seal,
        getFlapDepth,
        createLinerPattern: createStarsPattern,
        pocketShapes: createNightSky(11, colors.seal),
        flapShapes: [
            ...createNightSky(24, colors.seal),
            { d: createPolylinePath(constellation), stroke: foil, strokeWidth: 0.6 },
            { d: constellation.map(point => createCirclePath(point, 1.9)).join(''), fill: foil },
            { d: createEdgePath(getFlapDepth), stroke: foil, strokeWidth: 4 },
        ],
        seal: createWaxSeal({ center: [CENTER_X, 134], color: colors.seal, emblemPath: createMoonEmblem() }),
    };
}

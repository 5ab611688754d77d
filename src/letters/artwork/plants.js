import { createCirclePath, createFlowerPath, createLeafPath, createPolylinePath, getNoise, offsetPoint } from './paths';

const SEGMENTS_PER_NODE = 3;

// A stem starts in the direction `turns` and bends by `bendTurns` over its length. Its nodes alternate sides.
function createStem({ base, turns, bendTurns, length, nodeCount }) {
    const segmentCount = nodeCount * SEGMENTS_PER_NODE;
    const points = [base];
    const nodes = [];
    for (let index = 1; index <= segmentCount; index++) {
        const progress = index / segmentCount;
        const stemTurns = turns + bendTurns * progress;
        points.push(offsetPoint(points[index - 1], stemTurns, length / segmentCount));
        if (index % SEGMENTS_PER_NODE === 0) {
            const side = index === segmentCount ? 0 : (-1) ** nodes.length;
            const sideTurns = side * (0.09 + 0.05 * getNoise(index, length));
            nodes.push({ point: points[index], turns: stemTurns + sideTurns, scale: 1 - 0.35 * progress });
        }
    }
    return { stemPath: createPolylinePath(points), nodes };
}

/** Returns the shapes of a curved stem with veined leaves. */
export function createLeafSprig({ leafLength, color, veinColor, opacity = 1, ...stemOptions }) {
    const { stemPath, nodes } = createStem(stemOptions);
    const leaves = nodes.map(({ point, turns, scale }) => createLeafPath(point, { turns, length: leafLength * scale }));
    const veins = nodes.map(({ point, turns, scale }) =>
        createPolylinePath([0.15, 0.75].map(fraction => offsetPoint(point, turns, leafLength * scale * fraction))),
    );
    return [
        { d: stemPath, stroke: color, strokeWidth: leafLength / 20, opacity },
        { d: leaves.join(''), fill: color, opacity },
        { d: veins.join(''), stroke: veinColor, strokeWidth: leafLength / 45, opacity: 0.5 },
    ];
}

/** Returns the shapes of a curved stem with a berry on each stalk. */
export function createBerrySprig({ stalkLength, color, berryColor, ...stemOptions }) {
    const { stemPath, nodes } = createStem(stemOptions);
    const stalks = nodes.map(({ point, turns, scale }) => [point, offsetPoint(point, turns, stalkLength * scale)]);
    return [
        { d: stemPath + stalks.map(createPolylinePath).join(''), stroke: color, strokeWidth: stalkLength / 16 },
        { d: stalks.map(([, tip]) => createCirclePath(tip, stalkLength / 4.5)).join(''), fill: berryColor },
    ];
}

/** Returns the shapes of an outlined daisy. */
export function createDaisy(center, { radius, petalColor, outlineColor, centerColor }) {
    return [
        {
            d: createFlowerPath(center, { petalCount: 9, radius }),
            fill: petalColor,
            stroke: outlineColor,
            strokeWidth: 0.35,
        },
        { d: createCirclePath(center, radius / 4), fill: centerColor },
    ];
}

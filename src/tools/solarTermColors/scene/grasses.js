import { SHAPES } from './brush';
import { advanceNode, getAlternatingSign, rotateNode, SCENE_SIZE, traceStem } from './nodes';

// A tall clump on the left and a low one on the right leave the middle of the scene open.
const CLUMPS = [
    { startX: 0, endX: 300, stalkCount: 13, minLength: 300, maxLength: 600 },
    { startX: 800, endX: 970, stalkCount: 5, minLength: 110, maxLength: 230 },
];

function drawGrassBlade({ brush, colors, getRandomBetween, selectRandom }, start, length) {
    const bendDegrees = getRandomBetween(-70, 90);
    const nodes = traceStem(start, { length, segmentCount: 12, getTurnDegrees: progress => bendDegrees * progress ** 1.5 });
    brush.drawStem(nodes, [9, 0.5], selectRandom(colors.foliageTones));
}

// Draws the stalks with their leaves and returns the node at each tip.
function drawStalks(scene, maxBendDegrees) {
    const { brush, colors, getRandomBetween } = scene;
    return CLUMPS.flatMap(({ startX, endX, stalkCount, minLength, maxLength }) =>
        Array.from({ length: stalkCount }, (_, index) => {
            const x = startX + ((endX - startX) * index) / stalkCount;
            const root = { x, y: SCENE_SIZE + 10, degrees: getRandomBetween(-96, -84) };
            const length = getRandomBetween(minLength, maxLength);
            const bendDegrees = maxBendDegrees * getRandomBetween(0.3, 1);
            const nodes = traceStem(root, {
                length,
                segmentCount: 12,
                getTurnDegrees: progress => bendDegrees * progress ** 2,
            });
            drawGrassBlade(scene, root, length * 0.75);
            drawGrassBlade(scene, root, length * 0.5);
            brush.drawStem(nodes, [4.5, 2.2], colors.foliageTones.at(-1));
            return nodes.at(-1);
        }),
    );
}

function traceEar(tip, length, segmentCount, bendDegrees) {
    return traceStem(tip, { length, segmentCount, getTurnDegrees: progress => bendDegrees * progress });
}

/** Draws upright, bearded ears of wheat. */
export function drawWheat(scene) {
    const { brush, colors, selectRandom } = scene;
    for (const tip of drawStalks(scene, 20)) {
        const color = selectRandom(colors.foliageTones.slice(1));
        for (const node of traceEar(tip, 105, 7, 10)) {
            for (const side of [-1, 1]) {
                brush.drawLine(rotateNode(node, side * 17), 88, 1.1, color);
                brush.drawShape(SHAPES.leaf, rotateNode(node, side * 32), 33 - 9 * node.progress, color);
            }
        }
    }
}

/** Draws rice whose panicles bow under their grain. */
export function drawRice(scene) {
    const { brush, colors, selectRandom } = scene;
    for (const tip of drawStalks(scene, 32)) {
        for (const panicle of [traceEar(tip, 200, 20, 125), traceEar(tip, 150, 15, 165)]) {
            brush.drawStem(panicle, [2.2, 1], colors.foliageTones.at(-1));
            panicle.slice(4).forEach((node, index) => {
                const grainNode = rotateNode(node, getAlternatingSign(index) * 28);
                brush.drawShape(SHAPES.lotusPetal, grainNode, 21, selectRandom(colors.foliageTones.slice(1)));
            });
        }
    }
}

/** Draws reeds with feathery plumes. */
export function drawReeds(scene) {
    const { brush, colors, getRandomBetween, selectRandom } = scene;
    for (const tip of drawStalks(scene, 24)) {
        traceEar(tip, 120, 30, 40).forEach((node, index) => {
            const start = rotateNode(node, getAlternatingSign(index) * getRandomBetween(6, 30));
            brush.drawStem(traceEar(start, 66 - 26 * node.progress, 4, 42), [3.2, 0.6], selectRandom(colors.accentTones));
        });
    }
}

/** Draws tall grass with small seed heads. */
export function drawMeadowGrass(scene) {
    for (const tip of drawStalks(scene, 42)) {
        scene.brush.drawShape(SHAPES.blade, advanceNode(tip, -4), 74, scene.selectRandom(scene.colors.foliageTones));
    }
}

import { SHAPES } from './brush';
import { advanceNode, getAlternatingSign, rotateNode, traceStem } from './nodes';

const DOWN_DEGREES = 90;
const PETAL_COUNT = 5;
const BOUGHS = [
    { start: { x: -20, y: 215, degrees: -6 }, length: 640, width: 24 },
    { start: { x: -20, y: 220, degrees: 42 }, length: 420, width: 15 },
];
const SEGMENT_LENGTH = 46;
const MIN_FORKING_LENGTH = 170;

// Draws a crooked limb with its side shoots, and returns the nodes that are thin enough to carry leaves or flowers.
function drawLimb(scene, { start, length, width }) {
    const { brush, colors, getRandomBetween } = scene;
    const segmentCount = Math.ceil(length / SEGMENT_LENGTH);
    const nodes = traceStem(start, { length, segmentCount, getTurnDegrees: () => getRandomBetween(-19, 19) });
    brush.drawStem(nodes, [width, 2.5], colors.ink);

    const forks = length < MIN_FORKING_LENGTH ? [] : nodes.slice(1, -1).filter((_, index) => index % 3 === 2);
    const shootNodes = forks.flatMap((fork, index) =>
        drawLimb(scene, {
            start: rotateNode(fork, -getAlternatingSign(index) * getRandomBetween(34, 52)),
            length: length * (0.42 - 0.26 * fork.progress),
            width: 2.5 + width * 0.5 * (1 - fork.progress),
        }),
    );
    return [...nodes.filter(node => node.progress > 0.3), ...shootNodes];
}

function drawBoughs(scene) {
    return BOUGHS.flatMap(bough => drawLimb(scene, bough));
}

function drawBlossom({ brush, colors, selectRandom }, node, radius) {
    const petalColor = selectRandom(colors.accentTones);
    const petalNodes = Array.from({ length: PETAL_COUNT }, (_, index) => rotateNode(node, (360 * index) / PETAL_COUNT));
    petalNodes.forEach(petalNode => brush.drawShape(SHAPES.petal, petalNode, radius, petalColor));
    brush.drawDot(node, radius * 0.24, colors.highlight);
    petalNodes.forEach(petalNode => brush.drawDot(advanceNode(petalNode, radius * 0.42), radius * 0.055, colors.ink));
}

function drawLeaves({ brush, colors, getRandomBetween, selectRandom }, nodes, length) {
    nodes.forEach((node, index) => {
        const leafNode = rotateNode(node, getAlternatingSign(index) * getRandomBetween(25, 70));
        const leafLength = length * getRandomBetween(0.75, 1.1);
        brush.drawShape(SHAPES.leaf, leafNode, leafLength, selectRandom(colors.foliageTones));
        brush.drawLine(leafNode, leafLength * 0.75, 1.4, colors.ink);
    });
}

function selectEvery(interval, nodes) {
    return nodes.filter((_, index) => index % interval === 0);
}

function drawAutumnBranch(scene, shape) {
    const { brush, colors, getRandomBetween, selectRandom } = scene;
    const fallingNodes = [0, 1, 2, 3].map(index => ({
        x: 300 + index * 140 + getRandomBetween(-50, 50),
        y: 600 + index * 70 + getRandomBetween(-70, 70),
        degrees: getRandomBetween(0, 360),
    }));
    [...drawBoughs(scene), ...fallingNodes].forEach((node, index) => {
        const leafNode = rotateNode(node, 20 + getAlternatingSign(index) * getRandomBetween(20, 70));
        brush.drawShape(shape, leafNode, getRandomBetween(58, 92), selectRandom(colors.accentTones));
    });
}

/** Draws a leafless branch with five-petalled flowers and buds. */
export function drawBlossomBranch(scene) {
    const { brush, colors, getRandomBetween } = scene;
    drawBoughs(scene).forEach((node, index) => {
        const side = getAlternatingSign(index);
        brush.drawDot(advanceNode(rotateNode(node, side * 165), 25), getRandomBetween(4.5, 8), colors.accent);
        if (index % 4 !== 3) {
            drawBlossom(scene, advanceNode(rotateNode(node, -side * 90), getRandomBetween(2, 14)), getRandomBetween(17, 30));
        }
    });
}

/** Draws a leafy branch with pairs of cherries. */
export function drawCherryBranch(scene) {
    const { brush, colors, getRandomBetween } = scene;
    const nodes = drawBoughs(scene);
    drawLeaves(scene, nodes, 84);
    for (const node of selectEvery(4, nodes)) {
        for (const bendDegrees of [-34, 30]) {
            const stalk = traceStem(
                { ...node, degrees: DOWN_DEGREES },
                { length: getRandomBetween(62, 88), segmentCount: 6, getTurnDegrees: progress => progress * bendDegrees },
            );
            const { x, y } = stalk.at(-1);
            brush.drawStem(stalk, [2.4, 1.8], colors.ink);
            brush.drawDot({ x, y }, 17, colors.accent);
            brush.drawDot({ x: x + 6, y: y - 6 }, 3.2, colors.highlight);
        }
    }
}

/** Draws an almost bare branch that is hung with persimmons. */
export function drawPersimmonBranch(scene) {
    const { brush, colors, getRandomBetween, selectRandom } = scene;
    const nodes = drawBoughs(scene);
    drawLeaves(scene, selectEvery(5, nodes), 70);
    for (const node of selectEvery(4, nodes)) {
        const stalkNode = { ...node, degrees: DOWN_DEGREES + getRandomBetween(-14, 14) };
        const calyxNode = advanceNode(stalkNode, 16);
        brush.drawShape(
            SHAPES.fruit,
            advanceNode(stalkNode, 12),
            getRandomBetween(52, 66),
            selectRandom(colors.accentTones),
        );
        brush.drawLine(stalkNode, 18, 6, colors.ink);
        [-78, -28, 28, 78].forEach(degrees => brush.drawShape(SHAPES.leaf, rotateNode(calyxNode, degrees), 23, colors.ink));
    }
}

/** Draws an evergreen branch with clusters of tiny flowers. */
export function drawOsmanthusBranch(scene) {
    const { getRandomBetween } = scene;
    const nodes = drawBoughs(scene);
    drawLeaves(scene, nodes, 82);
    for (const node of selectEvery(2, nodes)) {
        for (let degrees = 0; degrees < 360; degrees += 60) {
            drawBlossom(scene, advanceNode(rotateNode(node, degrees), getRandomBetween(6, 24)), getRandomBetween(6, 9));
        }
    }
}

/** Draws a ginkgo branch that is shedding its leaves. */
export function drawGinkgoBranch(scene) {
    drawAutumnBranch(scene, SHAPES.ginkgo);
}

/** Draws a maple branch that is shedding its leaves. */
export function drawMapleBranch(scene) {
    drawAutumnBranch(scene, SHAPES.maple);
}

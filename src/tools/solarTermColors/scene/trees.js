import { mixColors } from '~/color/tones';

import { SHAPES } from './brush';
import { advanceNode, getAlternatingSign, rotateNode, traceStem } from './nodes';

const BAMBOO_CULMS = [
    { x: 235, leanDegrees: 7, width: 13, inkAmount: 0 },
    { x: 60, leanDegrees: -2, width: 19, inkAmount: 0.35 },
    { x: 135, leanDegrees: 3, width: 26, inkAmount: 0.8 },
];
const PINES = [
    { x: 800, y: 880, height: 105 },
    { x: 865, y: 895, height: 150 },
    { x: 925, y: 885, height: 90 },
    { x: 345, y: 935, height: 230 },
    { x: 65, y: 950, height: 390 },
    { x: 200, y: 985, height: 540 },
];
const PINE_TIER_COUNT = 6;

// Draws a bough along the top edge and returns a downward node for each thing that hangs from it.
function drawOverhang({ brush, colors }, segmentCount) {
    const nodes = traceStem(
        { x: -20, y: 120, degrees: -24 },
        { length: 600, segmentCount, getTurnDegrees: progress => 34 * progress + 9 * Math.sin(progress * 11) },
    );
    brush.drawStem(nodes, [24, 3], colors.ink);
    return nodes.slice(1).map(node => ({ ...node, degrees: 90 }));
}

function drawLeafyShoot({ brush, colors, getRandomBetween, selectRandom }, nodes, shape) {
    brush.drawStem(nodes, [2.6, 1], colors.foliageTones.at(-1));
    nodes.slice(1).forEach((node, index) => {
        const leafNode = rotateNode(node, getAlternatingSign(index) * getRandomBetween(16, 42));
        brush.drawShape(shape, leafNode, getRandomBetween(38, 56), selectRandom(colors.foliageTones));
    });
}

/** Draws willow shoots that sway from a bough. */
export function drawWillow(scene) {
    for (const node of drawOverhang(scene, 13)) {
        const length = (700 - 480 * node.progress) * scene.getRandomBetween(0.65, 1.05);
        const shoot = traceStem(rotateNode(node, -40), {
            length,
            segmentCount: Math.round(length / 22),
            getTurnDegrees: progress => 46 * Math.tanh(progress * 9) - 24 * progress ** 2,
        });
        drawLeafyShoot(scene, shoot, SHAPES.blade);
    }
}

/** Draws tapering racemes of wisteria under their leaves. */
export function drawWisteria(scene) {
    const { brush, colors, getRandomBetween, selectRandom } = scene;
    const hangingNodes = drawOverhang(scene, 14);
    for (const start of hangingNodes.filter((_, index) => index % 2 === 1)) {
        const length = (540 - 320 * start.progress) * getRandomBetween(0.7, 1.1);
        const raceme = traceStem(start, {
            length,
            segmentCount: Math.round(length / 6),
            getTurnDegrees: progress => -8 * progress,
        });
        brush.drawStem(raceme, [2.5, 1], colors.ink);
        raceme.slice(5).forEach((node, index) => {
            const size = 27 - 18 * node.progress;
            const petalNode = rotateNode(node, getAlternatingSign(index) * getRandomBetween(15, 85));
            brush.drawShape(
                SHAPES.petal,
                advanceNode(petalNode, getRandomBetween(0, size * 0.8)),
                size,
                selectRandom(colors.accentTones),
            );
        });
    }
    for (const node of hangingNodes) {
        const start = rotateNode(node, getRandomBetween(-150, 60));
        drawLeafyShoot(
            scene,
            traceStem(start, { length: 70, segmentCount: 4, getTurnDegrees: progress => 25 * progress }),
            SHAPES.leaf,
        );
    }
}

function drawBambooSpray({ brush, getRandomBetween }, joint, side, color) {
    const twig = traceStem(rotateNode(joint, side * 42), {
        length: getRandomBetween(90, 190),
        segmentCount: 6,
        getTurnDegrees: progress => side * 55 * progress,
    });
    brush.drawStem(twig, [3.5, 1.5], color);
    brush.drawShape(SHAPES.blade, rotateNode(twig[3], side * 60), getRandomBetween(70, 100), color);
    for (const degrees of [-16, 18, 54]) {
        const leafNode = rotateNode(twig.at(-1), side * (degrees + getRandomBetween(-9, 9)));
        brush.drawShape(SHAPES.blade, leafNode, getRandomBetween(90, 135), color);
    }
}

/** Draws three jointed bamboo culms, the nearest darkest. */
export function drawBamboo(scene) {
    const { brush, colors } = scene;
    BAMBOO_CULMS.forEach(({ x, leanDegrees, width, inkAmount }, culmIndex) => {
        const color = mixColors(colors.foliage, colors.ink, inkAmount);
        const joints = traceStem(
            { x, y: 1010 + culmIndex * 45, degrees: -90 },
            { length: 1180, segmentCount: 8, getTurnDegrees: progress => 2 * leanDegrees * progress },
        );
        brush.drawStem(joints, [width, width * 0.6], color);
        for (const joint of joints) {
            const ringNode = advanceNode(rotateNode(joint, 90), -width * 0.7);
            brush.drawShape(SHAPES.leaf, ringNode, width * 1.4, color);
            brush.drawShape(SHAPES.blade, { ...ringNode, y: ringNode.y - 3 }, width * 1.4, colors.sky);
        }
        joints
            .slice(3)
            .forEach((joint, index) => drawBambooSpray(scene, joint, getAlternatingSign(index + culmIndex), color));
    });
}

/** Draws conifers whose tiers carry snow or frost. */
export function drawPines({ brush, colors }) {
    for (const { x, y, height } of PINES) {
        brush.drawLine({ x, y, degrees: -90 }, height / 2, height / 24, colors.ink);
        for (let tierIndex = PINE_TIER_COUNT - 1; tierIndex >= 0; tierIndex--) {
            const apex = { x, y: y - height * (1 - 0.115 * tierIndex), degrees: 90 + 2 * getAlternatingSign(tierIndex) };
            const length = height * (0.15 + 0.036 * tierIndex);
            brush.drawShape(SHAPES.pineTier, advanceNode(apex, height * 0.022), length, colors.distance);
            brush.drawShape(
                SHAPES.pineTier,
                apex,
                length,
                mixColors(colors.foliage, colors.ink, tierIndex / PINE_TIER_COUNT),
            );
        }
    }
}

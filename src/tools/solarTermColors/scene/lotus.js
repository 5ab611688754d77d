import { createPaint } from '~/graphics/paint';
import { createPolygonPath } from '~/graphics/paths';

import { SHAPES } from './brush';
import { advanceNode, rotateNode, SCENE_SIZE, traceStem } from './nodes';

const LEAVES = [
    { x: 880, y: 850, radius: 70, tiltDegrees: 2 },
    { x: 790, y: 935, radius: 105, tiltDegrees: -3 },
    { x: 60, y: 690, radius: 150, tiltDegrees: -14 },
    { x: 370, y: 850, radius: 135, tiltDegrees: 10 },
    { x: 130, y: 915, radius: 190, tiltDegrees: -4 },
];
// Each ring is the angle of a pair of petals from the stalk's direction, from the back of the flower to the front.
const OPEN_FLOWER_RINGS = [14, 42, 88, 62, 28, 0];
const BUD_RINGS = [11, 0];
const FLOWERS = [
    { x: 170, stalkLength: 480, bendDegrees: 10, petalLength: 135, rings: OPEN_FLOWER_RINGS },
    { x: 330, stalkLength: 330, bendDegrees: 16, petalLength: 88, rings: BUD_RINGS },
    { x: 930, stalkLength: 200, bendDegrees: -12, petalLength: 76, rings: OPEN_FLOWER_RINGS },
];
const LEAF_FORESHORTENING = 0.42;
const LEAF_VERTEX_COUNT = 90;
const VERTICES_PER_VEIN = 6;

function drawLotusLeaf({ canvas, brush, colors }, { x, y, radius, tiltDegrees }, color) {
    const spokes = Array.from({ length: LEAF_VERTEX_COUNT }, (_, index) => ({
        x: 0,
        y: 0,
        degrees: (360 * index) / LEAF_VERTEX_COUNT,
    }));
    const rim = spokes.map((spoke, index) => {
        const angle = (2 * Math.PI * index) / LEAF_VERTEX_COUNT;
        return advanceNode(spoke, radius * (1 + 0.035 * Math.sin(9 * angle + x) + 0.05 * Math.sin(4 * angle + y)));
    });
    const outline = createPolygonPath(rim);

    brush.drawLine({ x, y, degrees: 90 + tiltDegrees / 2 }, SCENE_SIZE, radius / 22, colors.ink);
    canvas.save();
    canvas.translate(x, y);
    canvas.rotate(tiltDegrees, 0, 0);
    canvas.scale(1, LEAF_FORESHORTENING);
    canvas.drawPath(outline, createPaint({ color }));
    spokes
        .filter((_, index) => index % VERTICES_PER_VEIN === 0)
        .forEach(spoke => brush.drawLine(spoke, radius * 0.86, 3, colors.foliageTones[0]));
    canvas.restore();
}

function drawLotusFlower({ brush, colors }, { x, stalkLength, bendDegrees, petalLength, rings }) {
    const stalk = traceStem(
        { x, y: SCENE_SIZE, degrees: -90 },
        { length: stalkLength, segmentCount: 12, getTurnDegrees: progress => bendDegrees * progress },
    );
    brush.drawStem(stalk, [8, 5], colors.ink);
    rings.forEach((degrees, ringIndex) => {
        const color = colors.accentTones[Math.floor((rings.length - 1 - ringIndex) / 2)];
        for (const petalNode of [rotateNode(stalk.at(-1), -degrees), rotateNode(stalk.at(-1), degrees)]) {
            brush.drawShape(SHAPES.lotusPetal, petalNode, petalLength, colors.highlight);
            brush.drawShape(SHAPES.lotusPetal, advanceNode(petalNode, 3), petalLength - 6, color);
        }
    });
}

/** Draws lotus leaves, flowers and a bud that stand above the water. */
export function drawLotus(scene) {
    FLOWERS.forEach(flower => drawLotusFlower(scene, flower));
    LEAVES.forEach((leaf, index) => drawLotusLeaf(scene, leaf, scene.colors.foliageTones[2 - (index % 2)]));
}

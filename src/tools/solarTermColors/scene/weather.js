import { SHAPES } from './brush';
import { SCENE_SIZE } from './nodes';

const SWALLOWS = [
    { x: 590, y: 250, degrees: -28, length: 84 },
    { x: 850, y: 560, degrees: -152, length: 66 },
];
const GOOSE_COUNT = 7;
const LEADING_GOOSE = { x: 540, y: 430, degrees: -6 };

function scatterNodes({ getRandomBetween }, nodeCount, [minY, maxY] = [0, SCENE_SIZE]) {
    return Array.from({ length: nodeCount }, () => ({
        x: getRandomBetween(0, SCENE_SIZE),
        y: getRandomBetween(minY, maxY),
        degrees: getRandomBetween(0, 360),
    }));
}

/** Draws fine, slanting rain. */
export function drawRain(scene) {
    for (const node of scatterNodes(scene, 130, [-80, SCENE_SIZE])) {
        scene.brush.drawLine({ ...node, degrees: 80 }, scene.getRandomBetween(50, 130), 1.4, `${scene.colors.ink}38`);
    }
}

/** Draws snowflakes, most of them small and far away. */
export function drawSnow(scene) {
    for (const node of scatterNodes(scene, 190)) {
        scene.brush.drawDot(node, 1.6 + 5 * scene.getRandomBetween(0, 1) ** 3, scene.colors.highlight);
    }
}

/** Draws stars above the horizon. */
export function drawStars(scene) {
    for (const node of scatterNodes(scene, 110, [0, 480])) {
        scene.brush.drawDot(node, 0.7 + 1.8 * scene.getRandomBetween(0, 1) ** 3, scene.colors.accent);
    }
}

/** Draws petals on the wind. */
export function drawPetals(scene) {
    for (const node of scatterNodes(scene, 26, [300, SCENE_SIZE])) {
        scene.brush.drawShape(
            SHAPES.petal,
            node,
            scene.getRandomBetween(9, 18),
            scene.selectRandom(scene.colors.accentTones),
        );
    }
}

/** Draws glowing fireflies. */
export function drawFireflies(scene) {
    const { brush, colors, getRandomBetween } = scene;
    for (const node of scatterNodes(scene, 44, [450, 960])) {
        const radius = getRandomBetween(1.6, 4.4);
        [5, 3.4, 2].forEach(glowScale => brush.drawDot(node, radius * glowScale, `${colors.accent}1A`));
        brush.drawDot(node, radius, colors.accent);
    }
}

/** Draws a pair of swallows. */
export function drawSwallows({ brush, colors }) {
    SWALLOWS.forEach(swallow => brush.drawShape(SHAPES.swallow, swallow, swallow.length, colors.ink));
}

/** Draws geese in a V formation. */
export function drawGeese({ brush, colors, getRandomBetween }) {
    for (let index = 0; index < GOOSE_COUNT; index++) {
        const rank = Math.ceil(index / 2);
        const node = {
            x: LEADING_GOOSE.x + rank * 62 + getRandomBetween(-8, 8),
            y: LEADING_GOOSE.y + rank * (index % 2 === 0 ? 26 : -30),
            degrees: LEADING_GOOSE.degrees + getRandomBetween(-10, 10),
        };
        brush.drawShape(SHAPES.goose, node, 52 - rank * 5, colors.ink);
    }
}

import { convertToRadians } from '~/graphics/geometry';

// A scene is drawn in a square of SCENE_SIZE units. A node is `{ x, y, degrees }`, where 0 degrees points right and 90 down.
export const SCENE_SIZE = 1000;

/** Returns `node` turned clockwise by `degrees`. */
export function rotateNode(node, degrees) {
    return { ...node, degrees: node.degrees + degrees };
}

/** Returns `node` moved by `distance` in the direction that it points. */
export function advanceNode(node, distance) {
    const radians = convertToRadians(node.degrees);
    return { ...node, x: node.x + distance * Math.cos(radians), y: node.y + distance * Math.sin(radians) };
}

/** Returns 1 for an even index and -1 for an odd one. */
export function getAlternatingSign(index) {
    return index % 2 === 0 ? 1 : -1;
}

/** Returns the nodes of a stem from `start`, each with its `progress`. `getTurnDegrees(progress)` is relative to `start`. */
export function traceStem(start, { length, segmentCount, getTurnDegrees }) {
    const nodes = [{ ...start, progress: 0 }];
    for (let index = 1; index <= segmentCount; index++) {
        const progress = index / segmentCount;
        const { x, y } = advanceNode(nodes.at(-1), length / segmentCount);
        nodes.push({ x, y, degrees: start.degrees + getTurnDegrees(progress), progress });
    }
    return nodes;
}

import { createRandom } from '../createRandom';
import { getDistance, insetRect, listCorners } from '../geometry';
import { createPolygonPath } from '../paths';

const DECKLE_VERTICES_PER_DEPTH = 1.5;
// The share of a vertex's offset that the next vertex keeps. Higher values give longer waves.
const DECKLE_CORRELATION = 0.9;
const DECKLE_STEP_RATIO = 0.4;

/** Creates the outline of paper whose irregular edge lies up to `depth` pixels inside `rect`. */
export function createDeckledPath(rect, { depth, seed = 0 }) {
    const getRandom = createRandom(seed);
    const corners = listCorners(insetRect(rect, depth / 2));
    let offsetRatio = 0;

    const vertices = corners.flatMap((start, cornerIndex) => {
        const end = corners[(cornerIndex + 1) % corners.length];
        const edgeLength = getDistance(start, end);
        const direction = { x: (end.x - start.x) / edgeLength, y: (end.y - start.y) / edgeLength };
        const vertexCount = Math.ceil((edgeLength / depth) * DECKLE_VERTICES_PER_DEPTH);

        return Array.from({ length: vertexCount }, (_, vertexIndex) => {
            offsetRatio = offsetRatio * DECKLE_CORRELATION + (2 * getRandom() - 1) * DECKLE_STEP_RATIO;
            const offset = (Math.tanh(offsetRatio) * depth) / 2;
            const distance = (edgeLength * vertexIndex) / vertexCount;
            return {
                x: start.x + direction.x * distance - direction.y * offset,
                y: start.y + direction.y * distance + direction.x * offset,
            };
        });
    });
    return createPolygonPath(vertices);
}

import { createRandom } from '~/graphics/createRandom';
import { listCirclesAlongRect } from '~/graphics/materials/perforation';
import { createPath, createRectPath } from '~/graphics/paths';

import { EMULSIONS } from './emulsion';

const SCALLOP = { spacing: 52, minDepth: 9, depthRange: 8 };

// Each scallop is a quadratic curve, whose control point lies at twice its depth.
function createScallopedPath(rect) {
    const getRandom = createRandom('scallops');
    const cusps = listCirclesAlongRect(rect, SCALLOP);

    return createPath(builder => {
        builder.moveTo(cusps.at(-1).x, cusps.at(-1).y);
        for (const [index, end] of cusps.entries()) {
            const start = cusps.at(index - 1);
            const depthRatio = (2 * (SCALLOP.minDepth + SCALLOP.depthRange * getRandom())) / SCALLOP.spacing;
            const controlX = (start.x + end.x) / 2 - (end.y - start.y) * depthRatio;
            const controlY = (start.y + end.y) / 2 + (end.x - start.x) * depthRatio;
            builder.quadTo(controlX, controlY, end.x, end.y);
        }
    });
}

/** An embossed, off-white frame around a warm picture. */
export const EMBOSSED_STOCK = {
    createOutline: rect => createRectPath(rect, 14),
    paperColor: '#F5F2EA',
    roughness: 0.6,
    embossDepth: 0.012,
    podDepth: 0.2,
    recessDepth: 4,
    emulsion: EMULSIONS.warm,
    inkColor: '#1D1B22',
};

/** A cream paper print with a scalloped edge. */
export const SCALLOPED_STOCK = {
    createOutline: createScallopedPath,
    paperColor: '#F3E9D3',
    roughness: 1.3,
    embossDepth: 0,
    podDepth: 0,
    recessDepth: 1,
    emulsion: EMULSIONS.faded,
    inkColor: '#4A2A1C',
};

/** A smooth, bright plastic frame with round corners. */
export const SMOOTH_STOCK = {
    createOutline: rect => createRectPath(rect, 48),
    paperColor: '#F8F8F6',
    roughness: 0.45,
    embossDepth: 0,
    podDepth: 0.16,
    recessDepth: 3,
    emulsion: EMULSIONS.vivid,
    inkColor: '#1B3A8C',
};

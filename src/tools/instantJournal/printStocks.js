import { insetRect } from '~/graphics/geometry';
import { createRandom } from '~/graphics/noise';
import { createRectPath } from '~/graphics/paths';
import { listCirclesAlongRect, perforatePath } from '~/graphics/perforation';

import { EMULSIONS } from './emulsion';

const SCALLOP = { spacing: 52, radius: 38, radiusRange: 9, centerOffset: 29 };

// The cutter of a roll-film print takes shallow bites of uneven depth out of each edge.
function createScallopedPath(rect) {
    const getRandom = createRandom('scallops');
    const bites = listCirclesAlongRect(insetRect(rect, -SCALLOP.centerOffset), SCALLOP);
    return perforatePath(
        createRectPath(rect),
        bites.map(bite => ({ ...bite, radius: bite.radius + SCALLOP.radiusRange * getRandom() })),
    );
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

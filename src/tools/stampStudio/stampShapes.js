import { msg } from '@lingui/core/macro';

import { createRect, getRectCenter, insetRect } from '~/graphics/geometry';
import { listCirclesAlongRect, perforatePath } from '~/graphics/materials/perforation';
import { createRectPath } from '~/graphics/paths';
import { getOption } from '~/tools/shared/getOption';

export const STAMP_SHAPES = [
    { id: 'portrait', title: msg`Tall`, width: 1680, height: 2048, isRound: false },
    { id: 'landscape', title: msg`Wide`, width: 2240, height: 1680, isRound: false },
    { id: 'square', title: msg`Square`, width: 2048, height: 2048, isRound: false },
    { id: 'round', title: msg`Round`, width: 2048, height: 2048, isRound: true },
];

export const PERFORATION_SIZE_RANGE = { min: 1, max: 10 };

const PAPER_MARGIN_PX = 124;
const BASE_HOLE_RADIUS_PX = 16;
const HOLE_RADIUS_STEP_PX = 4;
const HOLE_SPACING_IN_RADII = 3.3;

/** Returns the shape that `params` selects. */
export function getStampShape({ shapeId }) {
    return getOption(STAMP_SHAPES, shapeId);
}

/** Returns the printed area of a stamp. */
export function getDesignRect(shape) {
    return insetRect(createRect(shape), PAPER_MARGIN_PX);
}

/** Creates the outline of `rect` for a shape: a circle when it is round. */
export function createShapePath(shape, rect) {
    return createRectPath(rect, shape.isRound ? rect.width / 2 : 0);
}

function listCirclesAlongRim(rect, { spacing, radius }) {
    const center = getRectCenter(rect);
    const rimRadius = rect.width / 2;
    const circleCount = Math.round((2 * Math.PI * rimRadius) / spacing);
    return Array.from({ length: circleCount }, (_, index) => {
        const angle = (2 * Math.PI * index) / circleCount;
        return { x: center.x + rimRadius * Math.sin(angle), y: center.y - rimRadius * Math.cos(angle), radius };
    });
}

/** Creates the perforated edge of a stamp. */
export function createStampOutline(shape, perforationSize) {
    const rect = createRect(shape);
    const radius = BASE_HOLE_RADIUS_PX + HOLE_RADIUS_STEP_PX * perforationSize;
    const listHoles = shape.isRound ? listCirclesAlongRim : listCirclesAlongRect;
    return perforatePath(createShapePath(shape, rect), listHoles(rect, { radius, spacing: radius * HOLE_SPACING_IN_RADII }));
}

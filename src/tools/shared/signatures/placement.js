import { clamp } from 'react-native-reanimated';

import { createRect, getShortEdge, insetRect } from '~/graphics/geometry';

const MARGIN_RATIO = 0.03;

/** Converts a share of the photo's short edge, such as the `size` parameter, to a length in the units of `photoSize`. */
export function scaleByShortEdge(photoSize, ratio) {
    return getShortEdge(photoSize) * ratio;
}

// Returns the rectangle through which the mark's top left corner can move.
function getTravelRect(photoSize, markSize) {
    const area = insetRect(createRect(photoSize), scaleByShortEdge(photoSize, MARGIN_RATIO));
    return { ...area, width: area.width - markSize.width, height: area.height - markSize.height };
}

/** Returns the rectangle of a signature or a bubble. Positions 0 and 1 touch the margins, so no size can cut it off. */
export function getMarkRect(photoSize, markSize, { positionX, positionY }) {
    const { x, y, width, height } = getTravelRect(photoSize, markSize);
    return { x: x + positionX * width, y: y + positionY * height, width: markSize.width, height: markSize.height };
}

/** Returns the position parameters that bring a mark nearest to `markRect`. */
export function getMarkPosition(photoSize, markRect) {
    const { x, y, width, height } = getTravelRect(photoSize, markRect);
    return { positionX: clamp((markRect.x - x) / width, 0, 1), positionY: clamp((markRect.y - y) / height, 0, 1) };
}

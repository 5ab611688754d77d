import { msg } from '@lingui/core/macro';

import { createRect, getShortEdge, offsetRect } from '~/graphics/geometry';
import { PAGE_SIZES } from '~/graphics/outputFormats';
import { createRectPath } from '~/graphics/paths';
import { getOption } from '~/tools/shared/getOption';

/** Edges are in pixels at PRINT_DPI. */
export const CARD_SIZES = [
    { id: 'a6', title: 'A6', longEdge: PAGE_SIZES.a6.height, shortEdge: PAGE_SIZES.a6.width },
    { id: '6x4', title: msg`6 × 4 in`, longEdge: PAGE_SIZES.postcard.width, shortEdge: PAGE_SIZES.postcard.height },
    { id: '7x5', title: msg`7 × 5 in`, longEdge: 2100, shortEdge: 1500 },
];

// A style draws in its own units. This is the length of the short edge, so no card prints a unit smaller than a pixel.
const CARD_SHORT_EDGE = 1200;
const BACKDROP_MARGIN_PX = 90;

function getSideSize({ sizeId, orientation }) {
    const { longEdge, shortEdge } = getOption(CARD_SIZES, sizeId);
    return orientation === 'portrait' ? { width: shortEdge, height: longEdge } : { width: longEdge, height: shortEdge };
}

/** Returns whether `size` is taller than it is wide. */
export function isPortrait({ width, height }) {
    return height > width;
}

/** Returns the rectangle of one side in the units of CARD_SHORT_EDGE. */
export function getCardRect(params) {
    const size = getSideSize(params);
    const scale = CARD_SHORT_EDGE / getShortEdge(size);
    return createRect({ width: size.width * scale, height: size.height * scale });
}

/** Returns the `outputSize` and the `sideRects` on it: one that fills it, or in a picture of both sides, two. */
export function getPostcardLayout({ params, outputFormat }) {
    const size = getSideSize(params);
    if (outputFormat === 'pdf' || !params.isBackShown) {
        return { outputSize: size, sideRects: [createRect(size)] };
    }
    const frontRect = offsetRect(createRect(size), BACKDROP_MARGIN_PX);
    const backRect = isPortrait(size)
        ? offsetRect(frontRect, size.width + BACKDROP_MARGIN_PX, 0)
        : offsetRect(frontRect, 0, size.height + BACKDROP_MARGIN_PX);
    const outputSize = {
        width: backRect.x + size.width + BACKDROP_MARGIN_PX,
        height: backRect.y + size.height + BACKDROP_MARGIN_PX,
    };
    return { outputSize, sideRects: [frontRect, backRect] };
}

/** Creates the edge of a plainly cut card. */
export function createPlainOutline(cardRect) {
    return createRectPath(cardRect, 12);
}

import { createRect } from '~/graphics/geometry';
import { PAGE_SIZES } from '~/graphics/outputFormats';
import { createRectPath } from '~/graphics/paths';

/** One side of a postcard: 6 × 4 inches at 300 dpi. */
export const CARD_RECT = createRect(PAGE_SIZES.postcard);

/** Creates the edge of a plainly cut card. */
export function createPlainOutline() {
    return createRectPath(CARD_RECT, 12);
}

import { createRect, insetRect } from '~/graphics/geometry';
import { PRINT_DPI } from '~/graphics/outputFormats';

// Home printers leave up to half an inch blank at an edge.
const MARGIN_PX = PRINT_DPI / 2;

/** Returns the part of a page that any printer reaches. */
export function getPrintableRect(pageSize) {
    return insetRect(createRect(pageSize), MARGIN_PX);
}

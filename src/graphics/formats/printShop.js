import { PRINT_DPI } from '../outputFormats';

export const MM_PER_INCH = 25.4;
export const BLEED_MM = 3;
const SAFE_MARGIN_MM = 4;

/** How far a print-shop page is drawn past each trimmed edge. */
export const BLEED_PX = Math.ceil((BLEED_MM * PRINT_DPI) / MM_PER_INCH);
/** The least distance between text and a trimmed edge. */
export const SAFE_MARGIN_PX = Math.round((SAFE_MARGIN_MM * PRINT_DPI) / MM_PER_INCH);

/** Returns `rect` with each edge that lies on the trim of a page of `outputSize` moved out to that edge of `bleedRect`. */
export function extendIntoBleed(rect, { outputSize, bleedRect }) {
    const extendAxis = (start, length) => {
        const end = rect[start] + rect[length];
        return [
            Math.round(rect[start]) <= 0 ? bleedRect[start] : rect[start],
            Math.round(end - outputSize[length]) >= 0 ? bleedRect[start] + bleedRect[length] : end,
        ];
    };
    const [x, right] = extendAxis('x', 'width');
    const [y, bottom] = extendAxis('y', 'height');
    return { x, y, width: right - x, height: bottom - y };
}

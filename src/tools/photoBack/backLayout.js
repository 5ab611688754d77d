import { createRect, getLongEdge, getShortEdge, limitSize, scaleSize } from '~/graphics/geometry';
import { MAX_PHOTO_EDGE_PX, PRINT_DPI } from '~/graphics/outputFormats';
import { getCroppedSize } from '~/graphics/photoTransform';

// A back is drawn in its own units. This is the length of its short edge.
const BACK_SHORT_EDGE = 2048;
/** 9 pt in those units, on a print with a short edge of 4 in. */
export const MIN_NOTES_FONT_SIZE = 64;

// A 3:2 photo prints at 6 × 4 in, and a panorama still fits on A4 or US Letter.
const PRINT_SHORT_EDGE_PX = 4 * PRINT_DPI;
const MAX_PRINT_LONG_EDGE_PX = 10 * PRINT_DPI;
const PAIRED_SHORT_EDGE_PX = 1600;
const MAX_PAIRED_LONG_EDGE_PX = 3600;
const PAIR_MARGIN_PX = 170;
const PAIR_GAP_PX = 130;

function scaleToShortEdge(size, shortEdge) {
    return scaleSize(size, shortEdge / getShortEdge(size));
}

/** Returns the rotation that lowers one end of `length` by `offsetY`. At a fixed angle, a panorama would overflow. */
export function getTiltDegrees(offsetY, length) {
    return (Math.atan2(offsetY, length) * 180) / Math.PI;
}

/** Returns the rectangle of a back with the proportions of `size`, in the units of BACK_SHORT_EDGE. */
export function getBackRect(size) {
    return createRect(scaleToShortEdge(size, BACK_SHORT_EDGE));
}

/** Returns the `outputSize` and both sides' `rects`. They meet at their long edges, so a wide photo lies above its back. */
export function getPairLayout(photo) {
    const size = limitSize(scaleToShortEdge(getCroppedSize(photo), PAIRED_SHORT_EDGE_PX), MAX_PAIRED_LONG_EDGE_PX);
    const frontRect = { x: PAIR_MARGIN_PX, y: PAIR_MARGIN_PX, ...size };
    const backRect =
        size.height === getLongEdge(size)
            ? { ...frontRect, x: frontRect.x + size.width + PAIR_GAP_PX }
            : { ...frontRect, y: frontRect.y + size.height + PAIR_GAP_PX };
    const outputSize = {
        width: backRect.x + size.width + PAIR_MARGIN_PX,
        height: backRect.y + size.height + PAIR_MARGIN_PX,
    };
    return { outputSize, rects: [frontRect, backRect] };
}

/** Returns the size of a PDF page, of the back alone, or of both sides on the table. */
export function getBackOutputSize({ photos: [photo], params, outputFormat }) {
    if (outputFormat === 'pdf') {
        return limitSize(scaleToShortEdge(getCroppedSize(photo), PRINT_SHORT_EDGE_PX), MAX_PRINT_LONG_EDGE_PX);
    }
    return params.isFrontShown
        ? getPairLayout(photo).outputSize
        : limitSize(getBackRect(getCroppedSize(photo)), MAX_PHOTO_EDGE_PX);
}

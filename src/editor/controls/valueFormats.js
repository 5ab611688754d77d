import { t } from '@lingui/core/macro';

/** Names the photo at `photoIndex` by its position. */
export function formatPhotoNumber(photoIndex) {
    const photoNumber = photoIndex + 1;
    return t`Photo ${photoNumber}`;
}

/** Formats the position of the page at `pageIndex` among `pageCount`. */
export function formatPagePosition(pageIndex, pageCount) {
    const pageNumber = pageIndex + 1;
    return t`Page ${pageNumber} of ${pageCount}`;
}

/** Formats a fraction as a whole percentage. */
export function formatPercent(fraction) {
    return `${Math.round(fraction * 100)}%`;
}

/** Formats an angle to a tenth of a degree. */
export function formatDegrees(degrees) {
    return `${degrees.toFixed(1).replace('-', '−')}°`;
}

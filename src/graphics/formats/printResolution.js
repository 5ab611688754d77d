import { getOutputSize, getPageCount, getPhotoRequests, getToolContext } from '../artwork';
import { createRect } from '../geometry';
import { PRINT_DPI } from '../outputFormats';
import { getDrawnPhotoSize } from '../photoTransform';

export const MIN_SHARP_DPI = 150;

// A tool without getPhotoFrame fills the page with its photo.
function findPhotoRect(artwork, pageIndex, photoIndex) {
    const outputSize = getOutputSize(artwork, pageIndex);
    if (!artwork.tool.getPhotoFrame) {
        return createRect(outputSize);
    }
    const context = { ...getToolContext(artwork, pageIndex), outputSize, selectedPhotoIndex: photoIndex };
    const frame = artwork.tool.getPhotoFrame(context);
    return frame?.photoIndex === photoIndex ? frame.rect : null;
}

/** Returns `{ photoIndex, pageIndex, dpi }` for each photo that prints below MIN_SHARP_DPI, at its lowest, lowest first. */
export function listLowResolutionPhotos(artwork) {
    const placements = [];
    for (let pageIndex = 0; pageIndex < getPageCount(artwork); pageIndex++) {
        for (const { photoIndex } of getPhotoRequests(artwork, pageIndex)) {
            const photo = artwork.photos[photoIndex];
            const rect = findPhotoRect(artwork, pageIndex, photoIndex);
            if (rect) {
                const dpi = Math.round((PRINT_DPI * photo.width) / getDrawnPhotoSize(photo, rect).width);
                placements.push({ photoIndex, pageIndex, dpi });
            }
        }
    }
    return placements
        .filter(({ dpi }) => dpi < MIN_SHARP_DPI)
        .sort((first, second) => first.dpi - second.dpi)
        .filter(({ photoIndex }, index, sorted) => sorted.findIndex(other => other.photoIndex === photoIndex) === index);
}

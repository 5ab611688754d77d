import { extractPalette } from '~/color/palette';
import { mapRect } from '~/graphics/affineTransform';
import { getOverlapShare, UNIT_RECT } from '~/graphics/geometry';
import { createCropAnalyzer } from '~/graphics/photoSample';
import { getPhotoTransform } from '~/graphics/photoTransform';

const COLOR_COUNT = 5;
const MIN_UNCROPPED_SHARE = 0.99;

const extractCropPalette = createCropAnalyzer(rgbaPixels => extractPalette(rgbaPixels, COLOR_COUNT));

// Version 1 stored neither field, and its cards list the colours of the whole photo until they are cropped again.
function isVersion1Photo({ subject, crop }) {
    return !subject && !crop?.fit;
}

/** Resolves with the palette of the part of `photo` that `frame` shows. */
export async function loadCropPalette(photo, frame, readFile) {
    const visibleShare = getOverlapShare(mapRect(getPhotoTransform(photo, frame), UNIT_RECT), frame);
    return isVersion1Photo(photo) || visibleShare >= MIN_UNCROPPED_SHARE
        ? photo.palette
        : extractCropPalette(photo, frame, readFile);
}

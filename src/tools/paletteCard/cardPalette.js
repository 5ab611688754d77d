import { extractPalette } from '~/color/palette';
import { mapRect } from '~/graphics/affineTransform';
import { getOverlapShare, UNIT_RECT } from '~/graphics/geometry';
import { createCropAnalyzer } from '~/graphics/photoSample';
import { getPhotoTransform } from '~/graphics/photoTransform';

import { getPaletteCardLayout } from './drawPaletteCard';

const COLOR_COUNT = 5;
const MIN_UNCROPPED_SHARE = 0.99;

const extractCropPalette = createCropAnalyzer(rgbaPixels => extractPalette(rgbaPixels, COLOR_COUNT));

// Version 1 stored neither field, and its cards list the colours of the whole photo until they are cropped again.
function isVersion1Photo({ subject, crop }) {
    return !subject && !crop?.fit;
}

/** Resolves with the palette of the part of `photo` that the style `styleId` shows. */
export async function loadCardPalette(photo, styleId, readFile) {
    const { photoRect } = getPaletteCardLayout({ photos: [photo], params: { styleId } });
    const visibleShare = getOverlapShare(mapRect(getPhotoTransform(photo, photoRect), UNIT_RECT), photoRect);
    return isVersion1Photo(photo) || visibleShare >= MIN_UNCROPPED_SHARE
        ? photo.palette
        : extractCropPalette(photo, photoRect, readFile);
}

/** The `deriveParams` of Palette Card. During a drag, the preview's `params.heldPalette` saves the extraction. */
export async function derivePaletteParams({ photos, params, readFile }) {
    return { palette: params.heldPalette ?? (await loadCardPalette(photos[0], params.styleId, readFile)) };
}

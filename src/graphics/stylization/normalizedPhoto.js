import { getCachedImage } from '../passes';
import { createPhotoShader } from '../photoPlacement';
import { getDrawnPhotoSize, removeCrop } from '../photoTransform';
import { createArtboard, renderArtboardImage, renderPhotoLayer } from './artboard';
import { normalizeExposure } from './exposure';

const LOCAL_CONTRAST = 0.8;

/**
 * Creates a shader of the photo in `frameRect` with its tones spread over the full range, as a print in few inks needs.
 * `blurSigma` is in thousandths of the photo's mean edge. The whole photo is cached, so a change of crop costs no pass.
 */
export function createNormalizedPhotoShader(photo, frameRect, blurSigma) {
    const wholePhoto = removeCrop(photo);
    const artboard = createArtboard(getDrawnPhotoSize(wholePhoto, frameRect));
    const image = getCachedImage(['normalizedPhoto', wholePhoto, artboard, blurSigma], () => {
        const layer = normalizeExposure(artboard, renderPhotoLayer(artboard, wholePhoto), { localContrast: LOCAL_CONTRAST });
        return renderArtboardImage(artboard, layer, { maxPixelsPerUnit: 1, blurSigma });
    });
    return createPhotoShader(photo, frameRect, image);
}

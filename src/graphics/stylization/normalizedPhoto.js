import { getCachedImage } from '../passes';
import { getPhotoRect } from '../photoPlacement';
import { createImageShader } from '../shaders';
import { normalizeExposure } from './exposure';
import { createSheet, renderPhotoLayer, renderSheetImage } from './sheet';

const LOCAL_CONTRAST = 0.8;

/**
 * Creates a shader of the photo in `frameRect` with its tones spread over the full range, as a print in few inks needs.
 * `blurSigma` is in thousandths of the photo's mean edge. The whole photo is cached, so a change of crop costs no pass.
 */
export function createNormalizedPhotoShader(photo, frameRect, blurSigma) {
    const sheet = createSheet(getPhotoRect(photo, frameRect));
    const image = getCachedImage(['normalizedPhoto', photo, sheet, blurSigma], () => {
        const layer = normalizeExposure(sheet, renderPhotoLayer(sheet, photo), { localContrast: LOCAL_CONTRAST });
        return renderSheetImage(sheet, layer, { maxPixelsPerUnit: 1, blurSigma });
    });
    return createImageShader(image, getPhotoRect(photo, frameRect, photo.crop));
}

import { FONT_FAMILIES } from '~/global/fonts';

import { createGradientPhoto, readPhotoFile } from '../../../test/pixels/photoFactories';
import { exportArtwork } from '../exportArtwork';
import { createRect } from '../geometry';
import { getImageSize } from '../images';
import { getSourceSize } from '../outputFormats';
import { getCachedImage, renderPass } from '../passes';
import { drawPhoto } from '../photoPlacement';
import { drawImage } from '../shaders';
import { drawText } from '../typography/text';

export const gradientPhoto = createGradientPhoto({ width: 128, height: 96 });

export function createArtwork({ photos = [gradientPhoto], params = {}, outputFormat = 'png', ...toolHooks } = {}) {
    const tool = {
        getOutputSize: getSourceSize,
        drawArtwork: (canvas, context) =>
            drawPhoto(canvas, context.photos[context.pageIndex], createRect(context.outputSize)),
        ...toolHooks,
    };
    return { tool, photos: photos.map(({ image, ...storedPhoto }) => storedPhoto), params, outputFormat };
}

/** Creates an artwork that draws its photo through a cached pass, and reports each render of it to `onPass`. */
export function createCachedArtwork({ onPass = () => {}, ...options }) {
    function drawArtwork(canvas, { photos: [photo], params, outputSize }) {
        const rect = createRect(outputSize);
        const image = getCachedImage(['copy', photo, params.styleId], () => {
            const passImage = renderPass(outputSize, passCanvas => drawPhoto(passCanvas, photo, rect));
            onPass(getImageSize(passImage));
            return passImage;
        });
        drawImage(canvas, image, rect);
        drawText(canvas, 'June', rect, { fontFamily: FONT_FAMILIES.heading, fontSize: 20 });
    }
    return createArtwork({ drawArtwork, getFrameDelaysMs: () => [100, 100, 100], ...options });
}

export function exportFile(artwork, options) {
    return exportArtwork(artwork, { readFile: readPhotoFile, ...options });
}

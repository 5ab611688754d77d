import { msg } from '@lingui/core/macro';

import { createRect } from '~/graphics/geometry';
import { getCachedImage } from '~/graphics/passes';
import { drawPhoto } from '~/graphics/photoPlacement';
import { drawImage } from '~/graphics/shaders';
import { createArtboard, createLayer, renderArtboardImage, renderPhotoLayer } from '~/graphics/stylization/artboard';
import { renderFlow } from '~/graphics/stylization/flow';
import { getOption } from '~/tools/shared/getOption';
import { MAX_STRENGTH } from '~/tools/shared/stylizedPhoto/strength';

import { createGouacheShader } from './gouache';
import { createKuwaharaShader } from './kuwahara';
import { createOilShader } from './oil';
import { createWatercolorShader } from './watercolor';

export const PAINTING_STYLES = [
    { id: 'oil', title: msg`Oil`, isPro: false, createShader: createOilShader },
    { id: 'watercolor', title: msg`Watercolour`, isPro: false, createShader: createWatercolorShader },
    { id: 'gouache', title: msg`Gouache`, isPro: true, createShader: createGouacheShader },
];

const UNDERPAINTING_RADIUS = 4;
// From this strength up no photographic detail is left, and the slider sets only how bold the brushwork is.
const FULL_UNDERPAINTING_STRENGTH = 40;

function renderUnderpainting(artboard, photo) {
    const photoLayer = renderPhotoLayer(artboard, photo);
    const shader = createKuwaharaShader(artboard, photoLayer, renderFlow(artboard, photoLayer), UNDERPAINTING_RADIUS);
    return renderArtboardImage(artboard, shader, { maxPixelsPerUnit: 1.5 });
}

function renderPainting(artboard, underpainting, styleId) {
    const layer = createLayer(artboard, underpainting);
    return renderArtboardImage(
        artboard,
        getOption(PAINTING_STYLES, styleId).createShader(artboard, layer, renderFlow(artboard, layer)),
    );
}

/** Draws the photo as a painting. Its passes are cached per photo and style, so a change of strength only blends them. */
export function drawPhotoPainting(canvas, { photos: [photo], params: { styleId, strength }, outputSize }) {
    const rect = createRect(outputSize);
    drawPhoto(canvas, photo, rect);
    if (strength === 0) {
        return;
    }
    const artboard = createArtboard(outputSize);
    const underpainting = getCachedImage(['underpainting', photo], () => renderUnderpainting(artboard, photo));
    const painting = getCachedImage(['painting', photo, styleId], () => renderPainting(artboard, underpainting, styleId));
    drawImage(canvas, underpainting, rect, { opacity: Math.min(1, strength / FULL_UNDERPAINTING_STRENGTH) });
    drawImage(canvas, painting, rect, { opacity: strength / MAX_STRENGTH });
}

import { createRect } from '~/graphics/geometry';
import { getCachedImage } from '~/graphics/passes';
import { createImageShader, createShader, drawImage, drawShader } from '~/graphics/shaders';
import { renderContours } from '~/graphics/stylization/contours';
import { normalizeExposure } from '~/graphics/stylization/exposure';
import { renderFlow } from '~/graphics/stylization/flow';
import { blurLayer, createSheet, createSheetShader, renderPhotoLayer, renderSheetImage } from '~/graphics/stylization/sheet';
import { MAX_STRENGTH } from '~/graphics/stylization/strength';

import { CHARCOAL_SKSL } from './charcoalSksl';
import { COLORED_PENCIL_SKSL } from './coloredPencilSksl';
import { INK_SKSL } from './inkSksl';
import { PENCIL_SKSL } from './pencilSksl';

const SKSL_BY_STYLE = { pencil: PENCIL_SKSL, ink: INK_SKSL, charcoal: CHARCOAL_SKSL, coloredPencil: COLORED_PENCIL_SKSL };
const LOCAL_CONTRAST = 0.8;
const SOFT_PHOTO_BLUR_SIGMA = 1.8;

// The strokes arrive before the photo leaves, so a middle strength is a tinted drawing and not a double exposure.
const STRENGTH_SKSL = `
uniform shader photo;
uniform shader sketch;
uniform float amount;

half4 main(float2 position) {
    float3 tint = mix(photo.eval(position).rgb, float3(1.0), amount);
    float3 strokes = mix(sketch.eval(position).rgb, float3(1.0), pow(1.0 - amount, 1.5));
    return half4(tint * strokes, 1.0);
}
`;

function renderSketch(sheet, photo, styleId) {
    const photoLayer = normalizeExposure(sheet, renderPhotoLayer(sheet, photo), { localContrast: LOCAL_CONTRAST });
    const softPhotoLayer = blurLayer(sheet, photoLayer, SOFT_PHOTO_BLUR_SIGMA);
    const flowLayer = renderFlow(sheet, photoLayer);
    const layers = [photoLayer, softPhotoLayer, flowLayer, renderContours(sheet, photoLayer, flowLayer)];
    return renderSheetImage(sheet, createSheetShader(sheet, SKSL_BY_STYLE[styleId], layers));
}

/** Draws the photo as a sketch. The sketch is cached per photo and style, so a change of strength costs one blend. */
export function drawPhotoSketch(canvas, { photos: [photo], params: { styleId, strength }, outputSize }) {
    const rect = createRect(outputSize);
    if (strength === 0) {
        drawImage(canvas, photo.image, rect);
        return;
    }
    const sketch = getCachedImage(['sketch', photo, styleId], () => renderSketch(createSheet(outputSize), photo, styleId));
    const children = [createImageShader(photo.image, rect), createImageShader(sketch, rect)];
    drawShader(canvas, createShader(STRENGTH_SKSL, { amount: strength / MAX_STRENGTH }, children), rect);
}

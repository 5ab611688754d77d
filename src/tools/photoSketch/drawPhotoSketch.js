import { msg } from '@lingui/core/macro';

import { COLOR_SKSL } from '~/graphics/colorSksl';
import { createRect } from '~/graphics/geometry';
import { getCachedImage } from '~/graphics/passes';
import { createPhotoShader, drawPhoto } from '~/graphics/photoPlacement';
import { createImageShader, createShader, drawShader } from '~/graphics/shaders';
import {
    blurLayer,
    createArtboard,
    createArtboardShader,
    renderArtboardImage,
    renderLayer,
    renderPhotoLayer,
} from '~/graphics/stylization/artboard';
import { renderContours } from '~/graphics/stylization/contours';
import { normalizeExposure } from '~/graphics/stylization/exposure';
import { renderFlow } from '~/graphics/stylization/flow';
import { getOption } from '~/tools/shared/getOption';
import { MAX_STRENGTH } from '~/tools/shared/stylizedPhoto/strength';

import { CHARCOAL_SKSL } from './charcoalSksl';
import { COLORED_PENCIL_SKSL } from './coloredPencilSksl';
import { INK_SKSL } from './inkSksl';
import { PENCIL_SKSL } from './pencilSksl';

export const SKETCH_STYLES = [
    { id: 'pencil', title: msg`Pencil`, isPro: false, sksl: PENCIL_SKSL },
    { id: 'ink', title: msg({ message: 'Ink', context: 'sketch style' }), isPro: false, sksl: INK_SKSL },
    { id: 'charcoal', title: msg({ message: 'Charcoal', context: 'sketch style' }), isPro: false, sksl: CHARCOAL_SKSL },
    { id: 'coloredPencil', title: msg`Coloured Pencil`, isPro: true, sksl: COLORED_PENCIL_SKSL },
];

const LOCAL_CONTRAST = 0.8;
const SOFT_PHOTO_BLUR_SIGMA = 1.8;

// A bilateral filter on a spiral of samples. It removes the pores, weave and sensor noise that an artist leaves out.
const SIMPLIFY_SKSL = `
uniform shader photoLayer;

const int SAMPLE_COUNT = 22;
const float GOLDEN_ANGLE = 2.399963;
const float COLOR_SIGMA = 0.14;

half4 main(float2 position) {
    float3 centerColor = photoLayer.eval(position).rgb;
    float4 sum = float4(centerColor, 1.0);
    for (int index = 1; index <= SAMPLE_COUNT; index++) {
        float angle = float(index) * GOLDEN_ANGLE;
        float3 color = photoLayer.eval(position + 0.8 * sqrt(float(index)) * float2(cos(angle), sin(angle))).rgb;
        float3 difference = (color - centerColor) / COLOR_SIGMA;
        sum += float4(color, 1.0) * exp(-0.5 * dot(difference, difference));
    }
    return half4(sum.rgb / sum.a, 1.0);
}
`;

// The photo's tones fade faster than its colours, so a middle strength is a tinted drawing and not a double exposure.
const STRENGTH_SKSL = `${COLOR_SKSL}
uniform shader photo;
uniform shader sketch;
uniform float amount;

half4 main(float2 position) {
    float3 photoColor = photo.eval(position).rgb;
    float photoShare = (1.0 - amount) * (1.0 - amount);
    float3 tint = (photoColor - getLuma(photoColor)) * amount * (1.0 - amount);
    return half4(saturate(mix(sketch.eval(position).rgb, photoColor, photoShare) + tint), 1.0);
}
`;

function renderSketch(artboard, photo, styleId) {
    const exposedLayer = normalizeExposure(artboard, renderPhotoLayer(artboard, photo), { localContrast: LOCAL_CONTRAST });
    const photoLayer = renderLayer(artboard, createShader(SIMPLIFY_SKSL, {}, [exposedLayer]));
    const softPhotoLayer = blurLayer(artboard, photoLayer, SOFT_PHOTO_BLUR_SIGMA);
    const flowLayer = renderFlow(artboard, photoLayer);
    const layers = [photoLayer, softPhotoLayer, flowLayer, renderContours(artboard, photoLayer, flowLayer)];
    return renderArtboardImage(artboard, createArtboardShader(artboard, getOption(SKETCH_STYLES, styleId).sksl, layers));
}

/** Draws the photo as a sketch. The sketch is cached per photo and style, so a change of strength costs one blend. */
export function drawPhotoSketch(canvas, { photos: [photo], params: { styleId, strength }, outputSize }) {
    const rect = createRect(outputSize);
    if (strength === 0) {
        drawPhoto(canvas, photo, rect);
        return;
    }
    const sketch = getCachedImage(['sketch', photo, styleId], () =>
        renderSketch(createArtboard(outputSize), photo, styleId),
    );
    const children = [createPhotoShader(photo, rect), createImageShader(sketch, rect)];
    drawShader(canvas, createShader(STRENGTH_SKSL, { amount: strength / MAX_STRENGTH }, children), rect);
}

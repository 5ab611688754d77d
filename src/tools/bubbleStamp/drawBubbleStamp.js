import { drawLayer } from '~/graphics/canvasState';
import { getPixelSize } from '~/graphics/fineDetail';
import { createRect, getRectCenter, insetRect } from '~/graphics/geometry';
import { getCachedImage } from '~/graphics/passes';
import { renderBlurredPhoto } from '~/graphics/photoBlur';
import { createPhotoShader, drawPhoto } from '~/graphics/photoPlacement';
import { createImageShader, createShader, drawShader, getColorUniform } from '~/graphics/shaders';
import { drawSignature } from '~/tools/shared/signatures/drawSignature';
import { getMarkRect, scaleByShortEdge } from '~/tools/shared/signatures/placement';
import { getInk } from '~/tools/shared/signatures/signatureOptions';
import { createSignatureShape, hasSignature } from '~/tools/shared/signatures/signatureShape';

import { BUBBLE_SKSL } from './bubbleSksl';

// Both are in radii of the bubble.
const SIGNATURE_DIAGONAL = 1.62;
const SHADOW_EXTENT = 0.5;

const BLUR_SIGMA_RATIO = 0.02;

/** Returns the bubble's size on a photo of `photoSize`. The `size` parameter sets its diameter. */
export function getBubbleSize(photoSize, params) {
    const diameter = scaleByShortEdge(photoSize, params.size);
    return { width: diameter, height: diameter };
}

function createCachedBlurShader(photo, photoRect) {
    const blurSigma = scaleByShortEdge(photoRect, BLUR_SIGMA_RATIO);
    const image = getCachedImage(['bubbleBlur', photo], () => renderBlurredPhoto(photo, photoRect, blurSigma));
    return createImageShader(image, photoRect);
}

function getSignatureHalfSize({ bounds, diagonal }) {
    return [bounds.width, bounds.height].map(length => ((length / diagonal) * SIGNATURE_DIAGONAL) / 2);
}

/** Draws the photo with a glass bubble on it, and the signature inside the bubble. */
export function drawBubbleStamp(canvas, { photos: [photo], params, outputSize }) {
    const photoRect = createRect(outputSize);
    const bubbleRect = getMarkRect(outputSize, getBubbleSize(outputSize, params), params);
    const center = getRectCenter(bubbleRect);
    const radius = bubbleRect.width / 2;
    const shadowRect = insetRect(bubbleRect, -SHADOW_EXTENT * radius);
    const shape = hasSignature(params) ? createSignatureShape(params) : null;
    const ink = getInk(params);
    const uniforms = {
        center,
        radius,
        pixelSize: getPixelSize(),
        inkColor: getColorUniform(ink.color),
        isInkLight: Number(ink.isLight),
        signatureHalfSize: shape ? getSignatureHalfSize(shape) : [0, 0],
    };
    const children = [createPhotoShader(photo, photoRect), createCachedBlurShader(photo, photoRect)];

    drawPhoto(canvas, photo, photoRect);
    drawLayer(canvas, shadowRect, { opacity: params.opacity }, () => {
        drawShader(canvas, createShader(BUBBLE_SKSL, uniforms, children), shadowRect);
        if (shape) {
            drawSignature(canvas, shape, { center, diagonal: SIGNATURE_DIAGONAL * radius, ink, opacity: 1 });
        }
    });
}

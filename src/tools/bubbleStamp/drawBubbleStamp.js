import { drawLayer } from '~/graphics/canvasState';
import { createRect, getRectCenter, insetRect } from '~/graphics/geometry';
import { createBlurFilter } from '~/graphics/paint';
import { getCachedImage, getPixelScale, renderPass } from '~/graphics/passes';
import { createPhotoShader, drawPhoto } from '~/graphics/photoPlacement';
import { createImageShader, createShader, drawShader, getColorUniform } from '~/graphics/shaders';
import { drawSignature } from '~/tools/shared/signatures/drawSignature';
import { placeMark, scaleByShortEdge } from '~/tools/shared/signatures/placement';
import { getInk } from '~/tools/shared/signatures/signatureOptions';
import { createSignatureShape, hasSignature } from '~/tools/shared/signatures/signatureShape';

import { BUBBLE_SKSL } from './bubbleSksl';

// Both are in radii of the bubble.
const SIGNATURE_DIAGONAL = 1.62;
const SHADOW_REACH = 0.5;

const BLUR_SIGMA_RATIO = 0.02;
const BLURRED_PHOTO_EDGE_PX = 384;

/** Returns the bubble's size on a photo of `photoSize`. The `size` parameter sets its diameter. */
export function getBubbleSize(photoSize, params) {
    const diameter = scaleByShortEdge(photoSize, params.size);
    return { width: diameter, height: diameter };
}

function createBlurredPhotoShader(photo, photoRect) {
    const drawBlurredPhoto = canvas =>
        drawPhoto(canvas, photo, photoRect, {
            imageFilter: createBlurFilter(scaleByShortEdge(photoRect, BLUR_SIGMA_RATIO)),
        });
    const image = getCachedImage(['bubbleBlur', photo], () =>
        renderPass(photoRect, drawBlurredPhoto, { maxEdgePx: BLURRED_PHOTO_EDGE_PX }),
    );
    return createImageShader(image, photoRect);
}

function getSignatureHalfSize({ bounds, diagonal }) {
    return [bounds.width, bounds.height].map(length => ((length / diagonal) * SIGNATURE_DIAGONAL) / 2);
}

/** Draws the photo with a glass bubble on it, and the signature inside the bubble. */
export function drawBubbleStamp(canvas, { photos: [photo], params, outputSize }) {
    const photoRect = createRect(outputSize);
    const bubbleRect = placeMark(outputSize, getBubbleSize(outputSize, params), params);
    const center = getRectCenter(bubbleRect);
    const radius = bubbleRect.width / 2;
    const shadowRect = insetRect(bubbleRect, -SHADOW_REACH * radius);
    const shape = hasSignature(params) ? createSignatureShape(params) : null;
    const ink = getInk(params);
    const uniforms = {
        center,
        radius,
        pixelSize: 1 / getPixelScale(),
        inkColor: getColorUniform(ink.color),
        isInkLight: Number(ink.isLight),
        signatureHalfSize: shape ? getSignatureHalfSize(shape) : [0, 0],
    };
    const children = [createPhotoShader(photo, photoRect), createBlurredPhotoShader(photo, photoRect)];

    drawPhoto(canvas, photo, photoRect);
    drawLayer(canvas, shadowRect, { opacity: params.opacity }, () => {
        drawShader(canvas, createShader(BUBBLE_SKSL, uniforms, children), shadowRect);
        if (shape) {
            drawSignature(canvas, shape, { center, diagonal: SIGNATURE_DIAGONAL * radius, ink, opacity: 1 });
        }
    });
}

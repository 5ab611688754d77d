import { getRectCenter } from '~/graphics/geometry';
import { drawSourcePhoto } from '~/graphics/photoPlacement';
import { drawSignature } from '~/tools/shared/signatures/drawSignature';
import { getMarkRect, scaleByShortEdge } from '~/tools/shared/signatures/placement';
import { getInk } from '~/tools/shared/signatures/signatureOptions';
import { createSignatureShape, hasSignature } from '~/tools/shared/signatures/signatureShape';

/** Returns the signature's size on a photo of `photoSize`. The `size` parameter sets its diagonal. */
export function getSignatureSize(photoSize, params) {
    if (!hasSignature(params)) {
        return { width: 0, height: 0 };
    }
    const { bounds, diagonal } = createSignatureShape(params);
    const scale = scaleByShortEdge(photoSize, params.size) / diagonal;
    return { width: bounds.width * scale, height: bounds.height * scale };
}

/** Draws the photo with the signature on it. */
export function drawCustomSignature(canvas, { photos, params, outputSize }) {
    drawSourcePhoto(canvas, photos[0], outputSize);
    if (hasSignature(params)) {
        drawSignature(canvas, createSignatureShape(params), {
            center: getRectCenter(getMarkRect(outputSize, getSignatureSize(outputSize, params), params)),
            diagonal: scaleByShortEdge(outputSize, params.size),
            ink: getInk(params),
            opacity: params.opacity,
        });
    }
}

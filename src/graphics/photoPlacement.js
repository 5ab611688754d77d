import { BlendMode, FilterMode, MipmapMode, TileMode } from '@shopify/react-native-skia';

import { createRect, getLongEdge, insetRect, limitSize } from './geometry';
import { PREVIEW_PHOTO_EDGE_PX } from './outputFormats';
import { BLUR_RADIUS_IN_SIGMAS, createBlurFilter, createPaint } from './paint';
import { getCachedImage, renderImage } from './passes';
import { getPhotoTransform, isPixelAligned, removeCrop } from './photoTransform';
import { blendShaders, createImageShader, createTransformedShader, drawShader } from './shaders';

const BACKDROP_EDGE_PX = 192;
const BACKDROP_BLUR_SIGMA_RATIO = 0.05;

/** Draws `shader` over `rect` and beyond it, blurred by `blurSigma`. */
export function drawBlurredShader(canvas, shader, rect, blurSigma) {
    // The overscan keeps transparent pixels from outside the rectangle out of the blur.
    const overscanRect = insetRect(rect, -BLUR_RADIUS_IN_SIGMAS * blurSigma);
    drawShader(canvas, shader, overscanRect, { imageFilter: createBlurFilter(blurSigma) });
}

function createBackdropShader(photo, frame) {
    const image = getCachedImage(['photoBackdrop', removeCrop(photo)], () => {
        const rect = createRect(limitSize(photo, BACKDROP_EDGE_PX));
        const blurSigma = BACKDROP_BLUR_SIGMA_RATIO * getLongEdge(rect);
        return renderImage(rect, canvas => drawBlurredShader(canvas, createImageShader(photo.image, rect), rect, blurSigma));
    });
    const crop = { ...photo.crop, fit: 'fill', zoom: 1 };
    return createTransformedShader(image, getPhotoTransform({ ...photo, crop }, frame));
}

/**
 * Creates a shader of the photo, cropped in `frame`. A blurred copy surrounds a photo that is fitted whole, and
 * any other repeats its edges. `image` can be a processed copy of the whole photo.
 */
export function createPhotoShader(photo, frame, image = photo.image) {
    const transform = getPhotoTransform(photo, frame);
    if (photo.crop?.fit !== 'whole') {
        return createTransformedShader(image, transform);
    }
    const photoShader = createTransformedShader(image, transform, { tileMode: TileMode.Decal });
    return blendShaders(BlendMode.SrcOver, createBackdropShader(photo, frame), photoShader);
}

function createContinuedPhotoShader(photo, frame) {
    if (photo.crop?.fit === 'whole') {
        return createPhotoShader(photo, frame);
    }
    return createTransformedShader(photo.image, getPhotoTransform(photo, frame), { tileMode: TileMode.Mirror });
}

/**
 * Fills `frame` with the cropped photo. With `bounds`, such as a page's bleed, the photo continues past `frame` to fill
 * them, mirrored where it has no more pixels. The remaining options are those of createPaint.
 */
export function drawPhoto(canvas, photo, frame, { cornerRadius = 0, bounds, ...paintOptions } = {}) {
    const shader = bounds ? createContinuedPhotoShader(photo, frame) : createPhotoShader(photo, frame);
    const paint = createPaint({ ...paintOptions, shader });
    canvas.drawRRect({ rect: bounds ?? frame, rx: cornerRadius, ry: cornerRadius }, paint);
}

/** Creates a shader of the cropped photo for a tool whose output size is getSourceSize. */
export function createSourceShader(photo, outputSize) {
    const frame = createRect(outputSize);
    // Only an export has an image larger than the preview's copy. Drawn pixel for pixel, it needs no mipmaps.
    const isExported = getLongEdge(photo) > PREVIEW_PHOTO_EDGE_PX && photo.image.width() === photo.width;
    const sampling =
        isExported && isPixelAligned(photo, frame) ? { filterMode: FilterMode.Nearest, mipmapMode: MipmapMode.None } : {};
    return createTransformedShader(photo.image, getPhotoTransform(photo, frame), sampling);
}

/** Fills an output whose size is getSourceSize with the cropped photo. */
export function drawSourcePhoto(canvas, photo, outputSize) {
    drawShader(canvas, createSourceShader(photo, outputSize), createRect(outputSize));
}

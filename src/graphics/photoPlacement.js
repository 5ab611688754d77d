import { createRect, getLongEdge, getRectCenter } from './geometry';
import { PREVIEW_PHOTO_EDGE_PX } from './outputFormats';
import { createPaint } from './paint';
import { createImageShader, createPixelShader, drawShader } from './shaders';

/** A crop names the point of the photo, in fractions, that lies at the frame's centre. Zoom 1 just covers the frame. */
export const DEFAULT_CROP = { centerX: 0.5, centerY: 0.5, zoom: 1 };

function getCoverSize(photo, frameSize, zoom) {
    const scale = Math.max(frameSize.width / photo.width, frameSize.height / photo.height) * zoom;
    return { width: photo.width * scale, height: photo.height * scale };
}

function clampCenter(center, visibleFraction) {
    return Math.min(Math.max(center, visibleFraction / 2), 1 - visibleFraction / 2);
}

/** Returns the crop nearest to `crop` with which the photo still covers the frame. */
export function clampCrop(photo, frameSize, crop) {
    const zoom = Math.max(1, crop.zoom);
    const { width, height } = getCoverSize(photo, frameSize, zoom);
    return {
        centerX: clampCenter(crop.centerX, frameSize.width / width),
        centerY: clampCenter(crop.centerY, frameSize.height / height),
        zoom,
    };
}

/** Returns the rectangle of the whole photo, including the parts that `frameRect` cuts off. */
export function getPhotoRect(photo, frameRect, crop = DEFAULT_CROP) {
    const { centerX, centerY, zoom } = clampCrop(photo, frameRect, crop);
    const { width, height } = getCoverSize(photo, frameRect, zoom);
    const frameCenter = getRectCenter(frameRect);
    return { x: frameCenter.x - centerX * width, y: frameCenter.y - centerY * height, width, height };
}

/** Creates a shader of the photo as it is placed in `frameRect`. */
export function createPhotoShader(photo, frameRect, crop) {
    return createImageShader(photo.image, getPhotoRect(photo, frameRect, crop));
}

/** Fills `frameRect` with the photo. The remaining options are those of createPaint. */
export function drawPhoto(canvas, photo, frameRect, { crop, cornerRadius = 0, ...paintOptions } = {}) {
    const paint = createPaint({ ...paintOptions, shader: createPhotoShader(photo, frameRect, crop) });
    canvas.drawRRect({ rect: frameRect, rx: cornerRadius, ry: cornerRadius }, paint);
}

/** Creates a shader of the photo for a tool whose output has the photo's own size. */
export function createSourceShader({ image }, outputSize) {
    // Only an export has an image larger than the preview's copy. It is drawn pixel for pixel, so it needs no mipmaps.
    const isUnscaled = getLongEdge(outputSize) > PREVIEW_PHOTO_EDGE_PX && image.width() === outputSize.width;
    return isUnscaled ? createPixelShader(image) : createImageShader(image, createRect(outputSize));
}

/** Fills an output of the photo's own size with the photo. */
export function drawSourcePhoto(canvas, photo, outputSize) {
    drawShader(canvas, createSourceShader(photo, outputSize), createRect(outputSize));
}

import { AlphaType, ColorType, FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia';

import { AppError } from '~/errors/AppError';

import { createRect, getLongEdge, insetRect, limitSize } from './geometry';
import { getGraphicsService } from './graphicsService';
import { createPaint } from './paint';
import { renderImage } from './passes';
import { trackResource } from './resourceScope';
import { drawImage } from './shaders';

const JPEG_QUALITY = 93;
const IMAGE_FORMATS = { jpeg: ImageFormat.JPEG, png: ImageFormat.PNG };

/** Returns the size of an SkImage in pixels. */
export function getImageSize(image) {
    return { width: image.width(), height: image.height() };
}

/**
 * Decodes a JPEG, PNG, WebP or GIF file to an upright image. Throws the code 'image-unreadable' for other bytes, and,
 * before native Skia allocates any pixel, for an image of more than `maxPixelCount`.
 */
export function decodeImage(bytes, { maxPixelCount = Infinity } = {}) {
    // Native Data.fromBytes reads the whole underlying buffer, whatever the view's byteOffset and length.
    const exactBytes = bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
    const lazyImage = Skia.Image.MakeImageFromEncoded(trackResource(Skia.Data.fromBytes(exactBytes)));
    const isDecodable = lazyImage && trackResource(lazyImage).width() * lazyImage.height() <= maxPixelCount;
    // A lazy image is decoded again by each GPU context and after each cache purge; a raster copy is decoded once.
    const image = isDecodable && lazyImage.makeNonTextureImage();
    if (!image) {
        throw new AppError(
            'image-unreadable',
            `Skia cannot decode bytes of length ${bytes.length} within maxPixelCount ${maxPixelCount}`,
        );
    }
    return trackResource(image);
}

/** Returns an image that resizes, samples and encodes with sRGB values, whichever colour profile `image` has. */
export function convertToSrgb(image, backgroundColor = 'transparent') {
    const shader = getGraphicsService().createSrgbShader(image);
    return renderImage(getImageSize(image), canvas => {
        canvas.clear(Skia.Color(backgroundColor));
        canvas.drawPaint(createPaint({ shader }));
    });
}

/** Scales `image` down to a long edge of `maxEdgePx`. A smaller image is returned as it is. */
export function resizeImage(image, maxEdgePx) {
    if (getLongEdge(getImageSize(image)) <= maxEdgePx) {
        return image;
    }
    const size = limitSize(getImageSize(image), maxEdgePx);
    return renderImage(size, canvas => drawImage(canvas, image, createRect(size)));
}

/** Returns `image` without `marginPx` on each side. */
export function trimImage(image, marginPx) {
    if (marginPx === 0) {
        return image;
    }
    const trimRect = insetRect(createRect(getImageSize(image)), marginPx);
    return renderImage(trimRect, canvas => canvas.drawImage(image, -marginPx, -marginPx));
}

/** Reads every pixel of `image` as `{ data, width, height }`, where `data` is unpremultiplied RGBA. */
export function readImagePixels(image) {
    const size = getImageSize(image);
    return {
        data: image.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }),
        ...size,
    };
}

/** Reads a grid of the image's pixels, at most `maxEdgePx` long. It averages none, so each colour is one of the image's. */
export function samplePixels(image, maxEdgePx) {
    const imageRect = createRect(getImageSize(image));
    const sampleRect = createRect(limitSize(imageRect, maxEdgePx));
    const sample = renderImage(sampleRect, canvas =>
        canvas.drawImageRectOptions(image, imageRect, sampleRect, FilterMode.Nearest, MipmapMode.None),
    );
    return readImagePixels(sample);
}

/** Returns a new image with the pixels of `image` in main memory. Native Skia shares those of a raster image. */
export function rasterizeImage(image) {
    const rasterImage = image.makeNonTextureImage();
    if (!rasterImage) {
        throw new AppError('out-of-memory', `makeNonTextureImage failed for size ${image.width()} × ${image.height()}`);
    }
    return trackResource(rasterImage);
}

/** Encodes `image` as 'jpeg' or 'png', without metadata. */
export function encodeImage(image, format) {
    const bytes = rasterizeImage(image).encodeToBytes(IMAGE_FORMATS[format], JPEG_QUALITY);
    if (!bytes) {
        throw new AppError('out-of-memory', `encoding as ${format} failed for size ${image.width()} × ${image.height()}`);
    }
    return bytes;
}

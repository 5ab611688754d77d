import { AlphaType, ColorType, FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia';

import { AppError } from '~/errors/AppError';

import { createRect, getLongEdge, limitSize } from './geometry';
import { getGraphicsService } from './graphicsService';
import { createPaint } from './paint';
import { renderImage } from './passes';
import { runInResourceScope, trackResource } from './resourceScope';
import { drawImage } from './shaders';

const JPEG_QUALITY = 93;
const IMAGE_FORMATS = { jpeg: ImageFormat.JPEG, png: ImageFormat.PNG };

/** Returns the size of an SkImage in pixels. */
export function getImageSize(image) {
    return { width: image.width(), height: image.height() };
}

// A lazy image has parsed only the file's header. It is null for bytes that Skia has no codec for.
function createLazyImage(bytes) {
    // Native Data.fromBytes reads the whole underlying buffer, whatever the view's byteOffset and length.
    const exactBytes = bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
    const lazyImage = Skia.Image.MakeImageFromEncoded(trackResource(Skia.Data.fromBytes(exactBytes)));
    return lazyImage && trackResource(lazyImage);
}

/** Returns the size that decodeImage would allocate for a file, without decoding it, or null for an unreadable one. */
export function readDecodedSize(bytes) {
    return runInResourceScope(() => {
        const lazyImage = createLazyImage(bytes);
        return lazyImage && getImageSize(lazyImage);
    });
}

/** Decodes a JPEG, PNG, WebP or GIF file to an upright image. Throws the code 'image-unreadable' for other bytes. */
export function decodeImage(bytes) {
    // A lazy image is decoded again by each GPU context and after each cache purge; a raster copy is decoded once.
    const image = createLazyImage(bytes)?.makeNonTextureImage();
    if (!image) {
        throw new AppError('image-unreadable', `Skia cannot decode bytes of length ${bytes.length}`);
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

/** Encodes `image` as 'jpeg' or 'png', without metadata. */
export function encodeImage(image, format) {
    const rasterImage = image.makeNonTextureImage();
    const bytes = rasterImage && trackResource(rasterImage).encodeToBytes(IMAGE_FORMATS[format], JPEG_QUALITY);
    if (!bytes) {
        throw new AppError('out-of-memory', `encoding as ${format} failed for size ${image.width()} × ${image.height()}`);
    }
    return bytes;
}

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getLongEdge, limitSize } from '~/graphics/geometry';
import { ALPHA_IMAGE_TYPES } from '~/media/photoHeader';

import { classifyWriteError, convertUriToPath, deletePath, readBytes } from './files/fileSystem';

/**
 * Writes a rendered image to a temporary file, releases it and returns the file's URI. The format is PNG when `sourceType`
 * can be transparent, and otherwise JPEG with a `quality` from 0 to 1.
 */
export async function saveImage(image, sourceType, quality = 1) {
    const format = ALPHA_IMAGE_TYPES.includes(sourceType) ? SaveFormat.PNG : SaveFormat.JPEG;
    try {
        return (await image.saveAsync({ format, compress: quality })).uri;
    } catch (error) {
        throw await classifyWriteError(error);
    } finally {
        image.release();
    }
}

/** Returns the bytes that `saveImage` writes, and leaves no file. */
export async function encodeImage(image, sourceType, quality) {
    const path = convertUriToPath(await saveImage(image, sourceType, quality));
    return readBytes(path).finally(() => deletePath(path));
}

/** Renders `source`, a URI or another Expo module's native image, upright and within `maxEdgePx`. */
export async function renderUprightImage(source, maxEdgePx) {
    const context = ImageManipulator.manipulate(source);
    try {
        const image = await context.renderAsync();
        if (getLongEdge(image) <= maxEdgePx) {
            return image;
        }
        // Both edges are given, because iOS derives a fractional one, whose last row is partly transparent.
        const size = limitSize(image, maxEdgePx);
        image.release();
        return await context.resize(size).renderAsync();
    } finally {
        context.release();
    }
}

/** Renders a rectangle of the rendered `image`, in pixels. */
export async function renderCroppedImage(image, { x: originX, y: originY, width, height }) {
    const context = ImageManipulator.manipulate(image);
    try {
        return await context.crop({ originX, originY, width, height }).renderAsync();
    } finally {
        context.release();
    }
}

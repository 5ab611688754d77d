import { imageSize } from 'image-size';

import { AppError } from '~/errors/AppError';
import { readDecodedSize } from '~/graphics/images';

export const MAX_PHOTO_MEGAPIXELS = 250;

/** Header types that are re-encoded as PNG, because JPEG would blur a screenshot and lose transparency. */
export const ALPHA_IMAGE_TYPES = ['png', 'webp', 'gif'];

/** Throws 'photo-too-large' for more than MAX_PHOTO_MEGAPIXELS. Unknown dimensions pass. */
export function assertPhotoSize({ width, height }) {
    if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
        throw new AppError('photo-too-large', `${width} x ${height} exceeds MAX_PHOTO_MEGAPIXELS ${MAX_PHOTO_MEGAPIXELS}`);
    }
}

/** Returns the `{ type, width, height }` in an image's header, or null. */
export function parsePhotoHeader(bytes) {
    try {
        return imageSize(bytes);
    } catch {
        return null;
    }
}

/**
 * Returns the `{ type, width, height }` that a file would decode to, or null when it has no image header.
 * Throws for an empty file and for a photo that is too large to decode.
 */
export function readPhotoHeader(bytes) {
    if (bytes.length === 0) {
        throw new AppError('photo-empty', 'bytes.length is 0');
    }
    // The decoder's size takes precedence over the declared one: a GIF's frame, for example, can exceed its canvas.
    const header = { ...parsePhotoHeader(bytes), ...readDecodedSize(bytes) };
    assertPhotoSize(header);
    return 'width' in header ? header : null;
}

/** Creates the error for a file that a decoder refused. Its `header` tells a damaged photo from another kind of file. */
export function createDecodeError(header, cause) {
    return header
        ? new AppError('photo-undecodable', `decoding failed for header.type ${header.type}`, { cause })
        : new AppError('photo-not-image', 'the file has no image header', { cause });
}

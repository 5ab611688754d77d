import { imageSize } from 'image-size';

import { AppError } from '~/errors/AppError';

import { readExifCaptureDate } from './jpeg/readExif';
import { readGifFrameExtent } from './readGifFrameExtent';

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

// Decoders enlarge a GIF's declared canvas to hold its first frame.
function expandGifHeader(header, bytes) {
    const { right, bottom } = readGifFrameExtent(bytes);
    return { ...header, width: Math.max(header.width, right), height: Math.max(header.height, bottom) };
}

/**
 * Returns the `{ type, width, height }` that a file would decode to, with its `capturedOn` if it has one, or null when it has
 * no image header. Throws for an empty file and for a photo that is too large to decode.
 */
export function readPhotoHeader(bytes) {
    if (bytes.length === 0) {
        throw new AppError('photo-empty', 'bytes.length is 0');
    }
    const declaredHeader = parsePhotoHeader(bytes);
    const header = declaredHeader?.type === 'gif' ? expandGifHeader(declaredHeader, bytes) : declaredHeader;
    if (!header) {
        return null;
    }
    assertPhotoSize(header);
    return { ...header, capturedOn: readExifCaptureDate(bytes) };
}

/** Creates the error for a file that a decoder rejected. Its `header` distinguishes a corrupt photo from a non-image. */
export function createDecodeError(header, cause) {
    return header
        ? new AppError('photo-undecodable', `decoding failed for header.type ${header.type}`, { cause })
        : new AppError('photo-not-image', 'the file has no image header', { cause });
}

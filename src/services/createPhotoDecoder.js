import { Image } from 'expo-image';
import { Asset } from 'expo-media-library';

import { AppError } from '~/errors/AppError';
import { getLongEdge } from '~/graphics/geometry';
import { createDecodeError, readPhotoHeader } from '~/media/photoHeader';

import { convertUriToPath, getFileSize, readBytes } from './files/fileSystem';
import { encodeImage, renderCroppedImage, renderUprightImage } from './nativeImages';

// A JPEG declares its size after its EXIF, XMP and ICC segments.
const HEADER_SIZE_BYTES = 512 * 1024;
// A larger file, such as a long animation, is never read into JavaScript memory as a whole.
const MAX_READ_SIZE_BYTES = 64 * 1024 * 1024;
// Import stores the converted file as it is, and quality 1 would triple its size.
const CONVERTED_JPEG_QUALITY = 0.93;
const SKIA_IMAGE_TYPES = ['jpg', 'png', 'webp', 'gif'];

// Both image libraries decode a ph: URI at full size, so the photo is read from PhotoKit's file of its current version.
async function getPhotoKitFileUri(assetUri) {
    try {
        return await new Asset(assetUri).getUri();
    } catch (error) {
        throw new AppError('photo-unavailable', `PhotoKit request failed with code ${error.code}`, { cause: error });
    }
}

async function resolveFileUri({ uri }) {
    return uri.startsWith('ph://') ? getPhotoKitFileUri(uri) : uri;
}

async function readFileHeader(path) {
    return readPhotoHeader(await readBytes(path, HEADER_SIZE_BYTES));
}

// expo-image downsamples while it decodes, so a 200 MP photo is never in memory.
async function loadFileImage(uri, header, maxEdgePx) {
    try {
        const image = await Image.loadAsync(uri, { maxWidth: maxEdgePx, maxHeight: maxEdgePx });
        return await renderUprightImage(image, maxEdgePx).finally(() => image.release());
    } catch (error) {
        throw createDecodeError(header, error);
    } finally {
        // loadAsync has no cache option, and its cached copy would outlive a redaction.
        await Image.clearDiskCache();
    }
}

function isSkiaPhoto(header, maxEdgePx) {
    return SKIA_IMAGE_TYPES.includes(header?.type) && getLongEdge(header) <= maxEdgePx;
}

// Returns `{ header }`, with the file's `bytes` when Skia can decode them as they are.
async function readPhotoFile(path, maxEdgePx) {
    const initialHeader = await readFileHeader(path);
    if (!isSkiaPhoto(initialHeader, maxEdgePx) || (await getFileSize(path)) > MAX_READ_SIZE_BYTES) {
        return { header: initialHeader };
    }
    // The size of a GIF's first frame can lie beyond HEADER_SIZE_BYTES.
    const bytes = await readBytes(path);
    const header = readPhotoHeader(bytes);
    return isSkiaPhoto(header, maxEdgePx) ? { header, bytes } : { header };
}

async function decodePhoto(asset, { maxEdgePx }) {
    const uri = await resolveFileUri(asset);
    const { header, bytes } = await readPhotoFile(convertUriToPath(uri), maxEdgePx);
    if (bytes) {
        return { bytes };
    }

    const image = await loadFileImage(uri, header, maxEdgePx);
    return { bytes: await encodeImage(image, header?.type, CONVERTED_JPEG_QUALITY) };
}

async function readHeader(asset) {
    return readFileHeader(convertUriToPath(await resolveFileUri(asset)));
}

// A long screenshot can exceed the GPU's largest texture, so the system cuts it, keeping its colour profile.
async function openRegionDecoder(asset) {
    const image = await renderUprightImage(await resolveFileUri(asset), Infinity);
    return {
        decodeRegion: async rect => encodeImage(await renderCroppedImage(image, rect), 'png'),
        releaseImage: () => image.release(),
    };
}

/**
 * Creates the service whose `decodePhoto` turns an asset into `{ bytes }` that Skia decodes upright and within `maxEdgePx`.
 * A file that already qualifies is returned unchanged, and the system's decoder converts the rest, such as HEIC.
 * `openRegionDecoder` gives rectangles of an asset at its full resolution, as PNG bytes.
 */
export function createPhotoDecoder() {
    return { decodePhoto, readHeader, openRegionDecoder };
}

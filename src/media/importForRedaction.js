import { AppError } from '~/errors/AppError';
import { assertNotAborted } from '~/errors/assertNotAborted';
import { getLongEdge, getShortEdge } from '~/graphics/geometry';
import { decodeImage, readImagePixels } from '~/graphics/images';
import { MAX_PHOTO_EDGE_PX } from '~/graphics/outputFormats';
import { runInResourceScope } from '~/graphics/resourceScope';

import { findCutRow } from './findCutRow';
import { runWithAsset, storePhoto } from './importPhoto';
import { UPRIGHT_ORIENTATION } from './jpeg/jpegMetadata';
import { readJpegOrientation } from './jpeg/stripJpegMetadata';

export const JPEG_TILE_PX = 16;
/** The width of the largest phone screens. */
export const MAX_SCREEN_WIDTH_PX = 1440;

const MIN_LONG_ASPECT_RATIO = 2.5;
// A split holds up to two copies of the whole image in memory, at 4 bytes a pixel.
const MAX_SPLIT_PIXEL_COUNT = 48_000_000;
const MAX_SPLIT_HEIGHT_PX = 60_000;
const CUT_SEARCH_HEIGHT_PX = 768;
const MIN_LAST_PART_HEIGHT_PX = 1024;
// A subject would centre the crop on what the covers hide, and so make the output depend on it.
function getStoreOptions(asset, header) {
    return { capturedOn: asset.capturedOn ?? header.capturedOn, shouldKeepTransparency: true, shouldFindSubject: false };
}

function isUpright(header) {
    return (header.orientation ?? UPRIGHT_ORIENTATION) === UPRIGHT_ORIENTATION;
}

function isLongScreenshot(header) {
    return isUpright(header) && header.height > Math.max(MAX_PHOTO_EDGE_PX, MIN_LONG_ASPECT_RATIO * header.width);
}

// Its compression tiles start at its top left, so a cover needs no margin that would reach the next line of text.
function isJpegScreenshot(header, bytes) {
    const isScreenSized = getShortEdge(header) <= MAX_SCREEN_WIDTH_PX && getLongEdge(header) <= MAX_PHOTO_EDGE_PX;
    return header.type === 'jpg' && isScreenSized && readJpegOrientation(bytes) === UPRIGHT_ORIENTATION;
}

// Cuts lie on JPEG's tile grid, so that the grid of each part starts at its top.
async function findPartHeight(decodeRegion, { width, height }, top) {
    if (height - top <= MAX_PHOTO_EDGE_PX) {
        return height - top;
    }
    const maxHeight = Math.min(MAX_PHOTO_EDGE_PX, height - top - MIN_LAST_PART_HEIGHT_PX);
    const minHeight = maxHeight - (maxHeight % JPEG_TILE_PX) - CUT_SEARCH_HEIGHT_PX;
    const bytes = await decodeRegion({ x: 0, y: top + minHeight, width, height: CUT_SEARCH_HEIGHT_PX });
    const pixels = runInResourceScope(() => readImagePixels(decodeImage(bytes)));
    return minHeight + findCutRow(pixels, JPEG_TILE_PX);
}

async function importParts(services, asset, header, { maxPartCount = Infinity, onProgress, signal }) {
    const { width, height } = header;
    if (width * height > MAX_SPLIT_PIXEL_COUNT || height > MAX_SPLIT_HEIGHT_PX) {
        throw new AppError('photo-too-long', `${width} x ${height} exceeds MAX_SPLIT_PIXEL_COUNT or MAX_SPLIT_HEIGHT_PX`);
    }
    const { decodeRegion, releaseImage } = await services.photoDecoder.openRegionDecoder(asset);
    const screenshotId = services.crypto.createUuid();
    const parts = [];
    try {
        for (let top = 0; top < height; top += parts.at(-1).height) {
            assertNotAborted(signal);
            if (parts.length >= maxPartCount) {
                throw new AppError('too-many-parts', `height ${height} needs more than maxPartCount ${maxPartCount} parts`);
            }
            onProgress?.(top / height);
            const bytes = await decodeRegion({
                x: 0,
                y: top,
                width,
                height: await findPartHeight(decodeRegion, header, top),
            });
            const photo = await storePhoto(services, bytes, getStoreOptions(asset, header));
            parts.push({ ...photo, screenshotId, isCopyOfJpeg: header.type === 'jpg' });
        }
        return parts;
    } catch (error) {
        await Promise.all(parts.flatMap(part => [part.fileName, part.previewFileName]).map(services.cacheStore.deleteFile));
        throw error;
    } finally {
        releaseImage();
    }
}

/**
 * Imports an asset as importPhoto does, but with its transparency, and resolves with a list of photos. A long screenshot
 * becomes several full-width photos with one `screenshotId` if `confirmSplit()` resolves with true. `isCopyOfJpeg` marks
 * a photo with exactly the pixels of an upright JPEG.
 */
export function importForRedaction(services, asset, { confirmSplit, ...splitOptions } = {}) {
    return runWithAsset(services, asset, async () => {
        const header = (await services.photoDecoder.readHeader(asset)) ?? {};
        if (isLongScreenshot(header) && (await confirmSplit?.())) {
            return importParts(services, asset, header, splitOptions);
        }
        assertNotAborted(splitOptions.signal);
        const { bytes } = await services.photoDecoder.decodePhoto(asset, { maxEdgePx: MAX_PHOTO_EDGE_PX });
        const photo = await storePhoto(services, bytes, getStoreOptions(asset, header));
        return [{ ...photo, isCopyOfJpeg: isJpegScreenshot(header, bytes) }];
    });
}

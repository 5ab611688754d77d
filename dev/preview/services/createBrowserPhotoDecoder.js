import { getLongEdge, limitSize } from '~/graphics/geometry';
import { createDecodeError, readPhotoHeader } from '~/media/photoHeader';

import { browserFileSystem, readBlob } from './browserFiles';

// Skia's web build fails to copy an image whose pixels are not 4 bytes, such as a greyscale one.
function hasUnsupportedColorType(bytes) {
    const { CanvasKit } = globalThis;
    const image = CanvasKit.MakeImageFromEncoded(bytes);
    const isUnsupported = image !== null && image.getImageInfo().colorType !== CanvasKit.ColorType.RGBA_8888;
    image?.delete();
    return isUnsupported;
}

async function convertPhoto(bytes, header, maxEdgePx) {
    const bitmap = await createImageBitmap(new Blob([bytes])).catch(error => {
        throw createDecodeError(header, error);
    });
    const { width, height } = limitSize(bitmap, maxEdgePx);
    const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const type = header.type === 'jpg' ? 'image/jpeg' : 'image/png';
    return readBlob(await context.canvas.convertToBlob({ type, quality: 1 }));
}

async function openRegionDecoder({ uri }) {
    const bitmap = await createImageBitmap(new Blob([await browserFileSystem.readFile(uri)]));

    async function decodeRegion({ x, y, width, height }) {
        const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
        context.drawImage(bitmap, -x, -y);
        return readBlob(await context.canvas.convertToBlob());
    }

    return { decodeRegion, releaseImage: () => bitmap.close() };
}

/** Creates the photo decoder of the preview. Chromium has no HEIC decoder, so HEIC opens only on a phone. */
export function createBrowserPhotoDecoder() {
    return {
        readHeader: async ({ uri }) => readPhotoHeader(await browserFileSystem.readFile(uri)),
        openRegionDecoder,
        async decodePhoto(asset, { maxEdgePx }) {
            const bytes = await browserFileSystem.readFile(asset.uri);
            const header = readPhotoHeader(bytes);
            const shouldConvert = header !== null && (getLongEdge(header) > maxEdgePx || hasUnsupportedColorType(bytes));
            return { bytes: shouldConvert ? await convertPhoto(bytes, header, maxEdgePx) : bytes };
        },
    };
}

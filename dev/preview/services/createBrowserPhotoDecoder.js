import { getLongEdge, limitSize } from '~/graphics/geometry';
import { createDecodeError, readPhotoHeader } from '~/media/photoHeader';

import { browserFileSystem, readBlob } from './browserFiles';

async function downsamplePhoto(bytes, header, maxEdgePx) {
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

/** Creates the photo decoder of the preview. Chromium has no HEIC decoder, so HEIC opens only on a phone. */
export function createBrowserPhotoDecoder() {
    return {
        async decodePhoto(asset, { maxEdgePx }) {
            const bytes = await browserFileSystem.readFile(asset.uri);
            const header = readPhotoHeader(bytes);
            const isOversized = header !== null && getLongEdge(header) > maxEdgePx;
            return { bytes: isOversized ? await downsamplePhoto(bytes, header, maxEdgePx) : bytes };
        },
    };
}

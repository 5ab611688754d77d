import { ClipOp, Skia } from '@shopify/react-native-skia';

import { AppError } from '~/errors/AppError';
import { createSerialQueue } from '~/global/createSerialQueue';

import { drawPage, getOutputFormat, getOutputSize } from './artwork';
import { createImageCache } from './createImageCache';
import { createRect, getLongEdge } from './geometry';
import { samplePixels } from './images';
import { runWithRenderTarget } from './passes';
import { loadPage, loadPhotoImage } from './photoLoading';
import { renderPageImage } from './renderPageImage';
import { runInResourceScope, trackResource, untrackResource } from './resourceScope';

const MAX_PHOTO_CACHE_BYTES = 64 * 1024 * 1024;
const MAX_PASS_CACHE_BYTES = 48 * 1024 * 1024;

function recordPicture(artwork, outputSize, frame) {
    const recorder = trackResource(Skia.PictureRecorder());
    const canvas = recorder.beginRecording(createRect(outputSize));
    canvas.clipRect(createRect(outputSize), ClipOp.Intersect, true);
    if (getOutputFormat(artwork) !== 'png') {
        canvas.drawColor(Skia.Color('white'));
    }
    drawPage(canvas, artwork, frame);
    return recorder.finishRecordingAsPicture();
}

/** Creates the renderer of one editor session. It keeps decoded photos and costly passes until `dispose`. */
export function createPreviewRenderer({ readFile }) {
    const photoCache = createImageCache();
    const passCache = createImageCache();
    const loadOptions = { readFile, imageCache: photoCache, isOnScreen: true };
    const enqueueSerialTask = createSerialQueue();
    let isDisposed = false;

    // Tasks run one at a time, so results arrive in order and no task evicts an image that another is waiting to draw.
    function enqueueTask(task) {
        if (isDisposed) {
            return Promise.reject(new AppError('cancelled', 'the preview renderer is disposed'));
        }
        return enqueueSerialTask(task);
    }

    function runDraw(pixelScale, draw) {
        const result = runWithRenderTarget({ pixelScale, isOnScreen: true, imageCache: passCache }, () =>
            runInResourceScope(draw),
        );
        photoCache.evictImages(MAX_PHOTO_CACHE_BYTES);
        passCache.evictImages(MAX_PASS_CACHE_BYTES);
        return result;
    }

    /** Records a page in output pixels, with its passes sized for `maxEdgePx` on screen. The caller disposes `picture`. */
    async function recordPreview(artwork, { maxEdgePx, ...frame }) {
        const loadedArtwork = await loadPage(artwork, frame.pageIndex, loadOptions);
        const outputSize = getOutputSize(artwork, frame.pageIndex);
        const pixelScale = Math.min(1, maxEdgePx / getLongEdge(outputSize));
        return { picture: runDraw(pixelScale, () => recordPicture(loadedArtwork, outputSize, frame)), outputSize };
    }

    /** Renders a page to an image that a Canvas can show. The caller disposes it. */
    async function renderThumbnail(artwork, frame) {
        const loadedArtwork = await loadPage(artwork, frame.pageIndex, loadOptions);
        return runDraw(1, () => untrackResource(renderPageImage(loadedArtwork, frame)));
    }

    /** Returns the pixels of a small copy of `photo`, for a histogram or an eyedropper. */
    async function samplePhoto(photo, maxEdgePx) {
        const image = await loadPhotoImage(photo, Infinity, loadOptions);
        return runInResourceScope(() => samplePixels(image, maxEdgePx));
    }

    async function dispose() {
        isDisposed = true;
        await enqueueSerialTask(() => {
            photoCache.dispose();
            passCache.dispose();
        });
    }

    return {
        recordPreview: (artwork, frame) => enqueueTask(() => recordPreview(artwork, frame)),
        renderThumbnail: (artwork, frame) => enqueueTask(() => renderThumbnail(artwork, frame)),
        samplePhoto: (photo, maxEdgePx) => enqueueTask(() => samplePhoto(photo, maxEdgePx)),
        dispose,
    };
}

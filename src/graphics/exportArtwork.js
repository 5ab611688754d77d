import { yieldToEventLoop } from '~/global/yieldToEventLoop';

import {
    getBleedPx,
    getFrameDelaysMs,
    getOutputFormat,
    getOutputSize,
    getPageCount,
    getPhotoRequests,
    getPosterProgress,
} from './artwork';
import { createImageCache } from './createImageCache';
import { encodePdf } from './formats/encodePdf';
import { encodeImage, resizeImage, trimImage } from './images';
import { runWithRenderTarget } from './passes';
import { loadPage } from './photoLoading';
import { renderPageImage } from './renderPageImage';
import { runInResourceScope } from './resourceScope';

const THUMBNAIL_EDGE_PX = 640;
const MAX_CACHE_BYTES = 64 * 1024 * 1024;

// A plan lists the `frames` to render, takes each one in `addImage`, and returns the file's bytes from `finishFile`.

function planStill(artwork, pageIndex) {
    let bytes;
    return {
        frames: [{ pageIndex, isPoster: true }],
        addImage: image => (bytes = encodeImage(image, getOutputFormat(artwork))),
        finishFile: () => bytes,
    };
}

function planGif(artwork, pageIndex) {
    // Required here, so that the app does not evaluate gifenc at launch.
    const { createGifEncoder } = require('./formats/createGifEncoder');
    const encoder = createGifEncoder();
    const delaysMs = getFrameDelaysMs(artwork);
    const posterIndex = Math.min(Math.round(getPosterProgress(artwork) * delaysMs.length), delaysMs.length - 1);
    return {
        frames: delaysMs.map((delayMs, frameIndex) => ({
            pageIndex,
            animationProgress: frameIndex / delaysMs.length,
            delayMs,
            isPoster: frameIndex === posterIndex,
        })),
        addImage: (image, frame) => encoder.addFrame(image, frame.delayMs),
        finishFile: encoder.finishFile,
    };
}

function planPdf(artwork) {
    const jpegPages = [];
    const frames = Array.from({ length: getPageCount(artwork) }, (_, pageIndex) => ({
        pageIndex,
        isPoster: pageIndex === 0,
    }));
    const getPhotoIndex = ({ pageIndex }) => getPhotoRequests(artwork, pageIndex)[0]?.photoIndex ?? -1;
    return {
        // Pages that share a photo are rendered together, so it is decoded once although the cache holds only one.
        frames: frames.sort((first, second) => getPhotoIndex(first) - getPhotoIndex(second)),
        addImage: (image, { pageIndex }) => (jpegPages[pageIndex] = encodeImage(image, 'jpeg')),
        finishFile: () => encodePdf(jpegPages, getBleedPx(artwork)),
    };
}

const PLANNERS_BY_FORMAT = { jpeg: planStill, png: planStill, gif: planGif, pdf: planPdf };

/** Returns `{ bytes, format }` of the thumbnail for an output in `outputFormat`. */
export function encodeThumbnail(image, outputFormat) {
    const format = outputFormat === 'png' ? 'png' : 'jpeg';
    return { bytes: encodeImage(resizeImage(image, THUMBNAIL_EDGE_PX), format), format };
}

/**
 * Renders and encodes an artwork, and returns `{ bytes, format, width, height, thumbnail }`. A PDF holds every page;
 * the other formats hold the page at `pageIndex`. An aborted `signal` rejects with the code 'cancelled'.
 * `sharedImageCache`, which the caller disposes, keeps decoded photos and passes for the next export.
 */
export async function exportArtwork(artwork, { readFile, pageIndex = 0, onProgress, signal, sharedImageCache }) {
    const format = getOutputFormat(artwork);
    const { frames, addImage, finishFile } = PLANNERS_BY_FORMAT[format](artwork, pageIndex);
    const bleedPx = getBleedPx(artwork);
    const imageCache = sharedImageCache ?? createImageCache();
    let thumbnail;

    function exportFrame(loadedArtwork, frame) {
        const image = renderPageImage(loadedArtwork, { ...frame, bleedPx });
        addImage(image, frame);
        if (frame.isPoster) {
            thumbnail = encodeThumbnail(trimImage(image, bleedPx), format);
        }
    }

    try {
        await yieldToEventLoop(signal);
        for (const [frameIndex, frame] of frames.entries()) {
            const loadedArtwork = await loadPage(artwork, frame.pageIndex, { readFile, imageCache, isOnScreen: false });
            runWithRenderTarget({ imageCache }, () => runInResourceScope(() => exportFrame(loadedArtwork, frame)));
            imageCache.evictImages(MAX_CACHE_BYTES);
            onProgress?.((frameIndex + 1) / frames.length);
            await yieldToEventLoop(signal);
        }
    } finally {
        if (!sharedImageCache) {
            imageCache.dispose();
        }
    }
    const outputSize = getOutputSize(artwork, frames.find(frame => frame.isPoster).pageIndex);
    return { bytes: await finishFile(), format, ...outputSize, thumbnail };
}

import { BLEED_PX } from './formats/printShop';
import { createRect, insetRect } from './geometry';
import { hasChineseLetters } from './typography/chineseRuns';
import { runWithTypography } from './typography/paragraph';

// An artwork is { tool, photos, params, screenSize, outputFormat }. This module calls the tool's hooks, with defaults.

/** Returns the artwork's output format, by default the tool's first. */
export function getOutputFormat({ tool, outputFormat }) {
    return outputFormat ?? tool.outputFormats[0];
}

/** Returns the argument of a tool's hooks. */
export function getToolContext(artwork, pageIndex = 0) {
    const { photos, params, screenSize } = artwork;
    return { photos, params, screenSize, outputFormat: getOutputFormat(artwork), pageIndex };
}

/** Returns the size of a page in whole output pixels. */
export function getOutputSize(artwork, pageIndex) {
    const { width, height } = artwork.tool.getOutputSize(getToolContext(artwork, pageIndex));
    return { width: Math.round(width), height: Math.round(height) };
}

/** Returns how far each page is drawn past its edges: BLEED_PX in a PDF for a print shop, and otherwise 0. */
export function getBleedPx(artwork) {
    return getOutputFormat(artwork) === 'pdf' && artwork.params.isPrintShop ? BLEED_PX : 0;
}

/** Returns the number of pages, which is 1 for most tools. */
export function getPageCount(artwork) {
    return artwork.tool.getPageCount?.(getToolContext(artwork)) ?? 1;
}

/** Returns one delay per animation frame, or an empty list for a still artwork. */
export function getFrameDelaysMs(artwork) {
    return artwork.tool.getFrameDelaysMs?.(getToolContext(artwork)) ?? [];
}

/** Returns `[{ photoIndex, maxEdgePx }]` for the photos that a page draws: by default all, at full size. */
export function getPhotoRequests(artwork, pageIndex) {
    const requests = artwork.tool.getPhotoRequests?.(getToolContext(artwork, pageIndex));
    return requests ?? artwork.photos.map((_, photoIndex) => ({ photoIndex }));
}

/** Returns the animation progress at which stills and thumbnails show the artwork. */
export function getPosterProgress({ tool }) {
    return tool.posterProgress ?? 0;
}

/** Returns whether the user's text or the words that the tool prints are Chinese. */
export function hasChineseText({ params }) {
    return params.locale?.startsWith('zh') || hasChineseLetters(JSON.stringify(params));
}

/** Draws a page in output pixels. The requested photos must have their `image`. */
export function drawPage(canvas, artwork, { pageIndex, animationProgress = getPosterProgress(artwork) }) {
    const outputSize = getOutputSize(artwork, pageIndex);
    const bleedRect = insetRect(createRect(outputSize), -getBleedPx(artwork));
    const context = { ...getToolContext(artwork, pageIndex), outputSize, bleedRect, animationProgress };
    runWithTypography({ isLegacy: artwork.params.hasLegacyTypography }, () => artwork.tool.drawArtwork(canvas, context));
}

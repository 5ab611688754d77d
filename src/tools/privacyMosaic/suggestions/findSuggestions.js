import { assertNotAborted } from '~/errors/assertNotAborted';
import { createRectTransform, invertTransform, mapRect } from '~/graphics/affineTransform';
import { createRect, getLongEdge } from '~/graphics/geometry';
import { getGraphicsService } from '~/graphics/graphicsService';
import { readImagePixels, resizeImage, samplePixels } from '~/graphics/images';
import { readPhotoImage } from '~/graphics/photoLoading';
import { runInResourceScope, runWithResource, trackResource } from '~/graphics/resourceScope';
import { findHeads } from '~/media/faces/findHeads';
import { findTextLines } from '~/media/findTextLines';

import { isLossless, isScreenSized, isTall } from '../photoKinds';
import { createRegion } from '../regions';

// The largest part of a long screenshot, and the largest tablet screen.
const MAX_TEXT_PIXEL_COUNT = 6_000_000;
const FLATNESS_SAMPLE_EDGE_PX = 96;
const MIN_SCREENSHOT_FLAT_SHARE = 0.2;
const MIN_SENTENCE_ASPECT_RATIO = 6;
// These tiles hold the faces of most groups, in an eighth of the time that all the tiles of a 12 MP photo take.
const COARSE_TILE_EDGE_RATIO = 1 / 3;

// A camera seldom gives two distant pixels exactly the same colour. A user interface does.
function hasFlatColors(image) {
    const colors = new Int32Array(new Uint8Array(samplePixels(image, FLATNESS_SAMPLE_EDGE_PX).data).buffer);
    return colors.filter((color, index) => color === colors[index - 1]).length >= MIN_SCREENSHOT_FLAT_SHARE * colors.length;
}

function findLineRegions(photo, image) {
    const isScreenshot = isLossless(photo) || isTall(photo);
    if (!isScreenshot && !hasFlatColors(image)) {
        return [];
    }
    const maxEdgePx = getLongEdge(photo) * Math.sqrt(MAX_TEXT_PIXEL_COUNT / (photo.width * photo.height));
    const pixels = readImagePixels(resizeImage(image, maxEdgePx));
    const transform = invertTransform(createRectTransform(createRect(pixels)));
    const lines = findTextLines(pixels);
    // Details of a drawing or a studio photo can match as short words, but not as a sentence.
    if (!isScreenshot && !lines.some(line => line.width >= MIN_SENTENCE_ASPECT_RATIO * line.height)) {
        return [];
    }
    return lines.map(line => ({ ...createRegion('rectangle', mapRect(transform, line)), isTextLine: true }));
}

const FINDERS_BY_KIND = {
    async lines({ photo, image }) {
        await getGraphicsService().waitUntilGpuAvailable();
        return runInResourceScope(() => findLineRegions(photo, image));
    },
    async faces({ photo, image, faceModel, onPartialResult, signal }) {
        async function findHeadRegions(minTileEdgePx) {
            return (await findHeads(faceModel, image, { minTileEdgePx, signal })).map(head => createRegion('oval', head));
        }

        if (onPartialResult && !isScreenSized(photo)) {
            onPartialResult(await findHeadRegions(COARSE_TILE_EDGE_RATIO * getLongEdge(photo)));
        }
        return findHeadRegions();
    },
};

/**
 * Resolves with the regions that would cover the 'faces' or the text 'lines' of `photo`. A camera's photo has no lines.
 * In a large photo, `onPartialResult` first receives those of the large faces.
 */
export async function findSuggestions(kind, photo, { readFile, ...options }) {
    const image = await readPhotoImage(photo, photo.fileName, readFile);

    function findRegions() {
        assertNotAborted(options.signal);
        return FINDERS_BY_KIND[kind]({ photo, image, ...options });
    }

    return runWithResource(() => trackResource(image), findRegions);
}

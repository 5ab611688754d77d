import { insetRect } from '~/graphics/geometry';
import { createPaint } from '~/graphics/paint';
import { createSourceShader } from '~/graphics/photoPlacement';
import { createPixelShader } from '~/graphics/shaders';

import { renderClassicBlocks, renderSecureBlocks } from './blockColors';
import { getGridSize, listCoveredRuns } from './coveredBlocks';
import { subtractRects } from './subtractRects';

const SOLID_COLOR = '#161413';
// A JPEG decoder blends each tile's colour into the next tile's first pixel.
const COLOR_BLEED_PX = 1;

function createFillPaint(styleId, mosaic) {
    if (styleId === 'solid') {
        return createPaint({ color: SOLID_COLOR });
    }
    const blocks = styleId === 'classic' ? renderClassicBlocks(mosaic) : renderSecureBlocks(mosaic);
    return createPaint({ shader: createPixelShader(blocks) });
}

function fillRects(canvas, rects, paint) {
    // Anti-aliased edges would leave a seam between adjacent rectangles.
    paint.setAntiAlias(false);
    rects.forEach(rect => canvas.drawRect(rect, paint));
}

function convertToPixelRect({ x, y, width, height }, blockSizePx) {
    const rect = { x: x * blockSizePx, y: y * blockSizePx, width: width * blockSizePx, height: height * blockSizePx };
    return insetRect(rect, -COLOR_BLEED_PX);
}

/**
 * Draws the photo with its regions hidden. All regions form one cover, so none takes colours from under another. Skia
 * skips a failed GPU operation without an error, so the photo is drawn around the cover and never under it.
 */
export function drawPrivacyMosaic(canvas, { photos: [photo], params: { styleId, blockSizePx, regions }, outputSize }) {
    const grid = { photo, outputSize, blockSizePx, gridSize: getGridSize(outputSize, blockSizePx) };
    const coveredRuns = listCoveredRuns(regions, grid);
    const coveredRects = coveredRuns.map(run => convertToPixelRect(run, blockSizePx));

    fillRects(
        canvas,
        subtractRects(outputSize, coveredRects),
        createPaint({ shader: createSourceShader(photo, outputSize) }),
    );
    canvas.save();
    canvas.scale(blockSizePx, blockSizePx);
    fillRects(
        canvas,
        coveredRuns.map(run => insetRect(run, -COLOR_BLEED_PX / blockSizePx)),
        createFillPaint(styleId, { ...grid, coveredRuns }),
    );
    canvas.restore();
}

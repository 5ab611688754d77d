import { insetRect } from '~/graphics/geometry';
import { createPaint } from '~/graphics/paint';
import { drawSourcePhoto } from '~/graphics/photoPlacement';
import { createPixelShader } from '~/graphics/shaders';

import { renderClassicBlocks, renderSecureBlocks } from './blockColors';
import { getGridSize, listCoveredRuns } from './coveredBlocks';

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

/** Draws the photo with its regions hidden. All regions form one cover, so none takes colours from under another. */
export function drawPrivacyMosaic(canvas, { photos: [photo], params: { styleId, blockSizePx, regions }, outputSize }) {
    const grid = { photo, outputSize, blockSizePx, gridSize: getGridSize(outputSize, blockSizePx) };
    const coveredRuns = listCoveredRuns(regions, grid);
    const paint = createFillPaint(styleId, { ...grid, coveredRuns });
    // An anti-aliased seam between two rows of blocks would let the photo through.
    paint.setAntiAlias(false);

    drawSourcePhoto(canvas, photo, outputSize);
    canvas.save();
    canvas.scale(blockSizePx, blockSizePx);
    coveredRuns.forEach(run => canvas.drawRect(insetRect(run, -COLOR_BLEED_PX / blockSizePx), paint));
    canvas.restore();
}

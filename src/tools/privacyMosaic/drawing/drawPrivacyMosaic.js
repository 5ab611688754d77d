import { FilterMode, MipmapMode } from '@shopify/react-native-skia';

import { createRectTransform } from '~/graphics/affineTransform';
import { createRect, getLongEdge, insetRect, scaleSize } from '~/graphics/geometry';
import { getImageSize } from '~/graphics/images';
import { fillAroundRects, fillRects } from '~/graphics/occlusion';
import { createPaint } from '~/graphics/paint';
import { renderPass } from '~/graphics/passes';
import { createPhotoShader, createSourceShader } from '~/graphics/photoPlacement';
import { getPhotoTransform, isPixelAligned, removeCrop } from '~/graphics/photoTransform';
import { createPixelMatrix, createTransformedShader, drawShader } from '~/graphics/shaders';

import { MIN_BLOCK_SIZE_PX } from '../mosaicOptions';
import { isLossless } from '../photoKinds';
import { renderClassicBlocks, renderSecureBlocks } from './blockColors';
import { convertToCells, listCoveredRects } from './coveredRects';
import { drawEmojis } from './drawEmojis';

const SOLID_COLOR = '#161413';
const BLOCK_SAMPLING = { filterMode: FilterMode.Nearest, mipmapMode: MipmapMode.None };
// A JPEG decoder blends each tile's colour into the next tile's first pixel.
const COLOR_BLEED_PX = 1;

function createFillPaint(photo, { styleId, blockSizePx }, coveredRects) {
    if (styleId === 'solid') {
        return createPaint({ color: SOLID_COLOR });
    }
    const gridSize = convertToCells(createRect(photo), blockSizePx);
    const mosaic = {
        photo,
        blockSizePx,
        gridSize,
        coveredCells: coveredRects.map(rect => convertToCells(rect, blockSizePx)),
    };
    const blocks = styleId === 'classic' ? renderClassicBlocks(mosaic) : renderSecureBlocks(mosaic);
    const gridTransform = createRectTransform(createRect(scaleSize(gridSize, blockSizePx)));
    return createPaint({ shader: createTransformedShader(blocks, gridTransform, BLOCK_SAMPLING) });
}

// Draws in pixels of the photo's file. Skia skips a failed GPU operation without an error, so the photo is drawn around
// the cover and never under it.
function drawCoveredPhoto(canvas, photo, params) {
    const coveredRects = listCoveredRects(
        params.regions,
        photo,
        params.styleId === 'solid' ? MIN_BLOCK_SIZE_PX : params.blockSizePx,
    );
    const filledRects = coveredRects.map(rect => insetRect(rect, isLossless(photo) ? 0 : -COLOR_BLEED_PX));

    fillAroundRects(canvas, photo, filledRects, createPaint({ shader: createSourceShader(photo, photo) }));
    fillRects(canvas, filledRects, createFillPaint(photo, params, coveredRects));
}

/** Draws the cropped photo with its regions hidden. All regions form one cover, so none takes colours from under another. */
export function drawPrivacyMosaic(canvas, { photos: [photo], params, outputSize }) {
    const frame = createRect(outputSize);
    const transform = getPhotoTransform(photo, frame);
    const drawUncropped = targetCanvas => drawCoveredPhoto(targetCanvas, removeCrop(photo), params);

    if (isPixelAligned(photo, frame)) {
        canvas.save();
        canvas.concat(createPixelMatrix(transform, photo));
        drawUncropped(canvas);
        canvas.restore();
    } else {
        // Resampling blends neighbouring pixels, so it comes after the covering.
        const coveredImage = renderPass(photo, drawUncropped, { maxEdgePx: getLongEdge(getImageSize(photo.image)) });
        drawShader(canvas, createPhotoShader(photo, frame, coveredImage), frame);
    }
    if (params.styleId === 'emoji') {
        drawEmojis(canvas, params, transform);
    }
}

import { createRect, getLongEdge, getRectCenter, insetRect, offsetRect } from '~/graphics/geometry';
import { getGraphicsService } from '~/graphics/graphicsService';
import { getImageSize, readImagePixels } from '~/graphics/images';
import { renderImage } from '~/graphics/passes';
import { runInResourceScope } from '~/graphics/resourceScope';
import { drawImage } from '~/graphics/shaders';

import { detectFaces } from './detectFaces';
import { listTiles } from './listTiles';
import { MODEL_INPUT_EDGE_PX } from './modelTensors';

const MODEL_INPUT_SIZE = { width: MODEL_INPUT_EDGE_PX, height: MODEL_INPUT_EDGE_PX };

// The model reliably finds a face of a tenth of its input, which in a tile of 480 px is 48 px.
function getDefaultMinTileEdge(imageSize) {
    return Math.min(480, 0.46 * getLongEdge(imageSize));
}

function renderTile(image, tile, isMirrored) {
    const scale = MODEL_INPUT_EDGE_PX / tile.width;
    const center = getRectCenter(tile);
    return renderImage(MODEL_INPUT_SIZE, canvas => {
        canvas.translate(MODEL_INPUT_EDGE_PX / 2, MODEL_INPUT_EDGE_PX / 2);
        canvas.scale(isMirrored ? -scale : scale, scale);
        canvas.translate(-center.x, -center.y);
        drawImage(canvas, image, createRect(getImageSize(image)));
    });
}

// The oval inside the result holds the hair, the ears and the chin.
function getHeadRect(faceRect, imageSize) {
    const faceWidth = faceRect.width;
    const { x, y, width, height } = offsetRect(
        insetRect(faceRect, -0.28 * faceWidth, -0.5 * faceWidth),
        0,
        -0.24 * faceWidth,
    );
    return {
        x: x / imageSize.width,
        y: y / imageSize.height,
        width: width / imageSize.width,
        height: height / imageSize.height,
    };
}

/**
 * Resolves with a rectangle around each head in `image`, in fractions of it. One can extend past the image's edge. A larger
 * `minTileEdgePx` is faster, and finds only larger heads. The other options are those of detectFaces.
 */
export async function findHeads({ runModel }, image, { minTileEdgePx, ...options } = {}) {
    const imageSize = getImageSize(image);

    async function readTile(tile, isMirrored) {
        await getGraphicsService().waitUntilGpuAvailable();
        return runInResourceScope(() => readImagePixels(renderTile(image, tile, isMirrored)).data);
    }

    const tiles = listTiles(imageSize, Math.max(MODEL_INPUT_EDGE_PX, minTileEdgePx ?? getDefaultMinTileEdge(imageSize)));
    const faceRects = await detectFaces({ tiles, readTile, runModel, ...options });
    return faceRects.map(faceRect => getHeadRect(faceRect, imageSize));
}

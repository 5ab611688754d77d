import { createPreviewRenderer } from '~/graphics/createPreviewRenderer';
import { createRect } from '~/graphics/geometry';
import { renderPass } from '~/graphics/passes';
import { drawImage } from '~/graphics/shaders';

import { readPhotoFile } from './photoFactories';
import { drawPixels } from './renderPixels';

export const PREVIEW_EDGE_PX = 96;

/** Records the editor's preview of `artwork` for PREVIEW_EDGE_PX, and resolves with its pixels at `size`. */
export async function drawPreview(artwork, size) {
    const renderer = createPreviewRenderer({ readFile: readPhotoFile });
    const { picture, outputSize } = await renderer.recordPreview(artwork, { maxEdgePx: PREVIEW_EDGE_PX });
    const pixels = drawPixels(size, canvas => {
        const screenImage = renderPass(outputSize, screenCanvas => screenCanvas.drawPicture(picture));
        drawImage(canvas, screenImage, createRect(size));
    });
    picture.dispose();
    await renderer.dispose();
    return pixels;
}

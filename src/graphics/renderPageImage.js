import { Skia } from '@shopify/react-native-skia';

import { drawPage, getOutputFormat, getOutputSize } from './artwork';
import { createRect, insetRect } from './geometry';
import { renderPass } from './passes';

/**
 * Renders a loaded page and `bleedPx` around it to an image, at most `maxEdgePx` long. Only a PNG keeps transparency; the
 * rest get white.
 */
export function renderPageImage(artwork, { pageIndex, animationProgress, maxEdgePx, bleedPx = 0 }) {
    const drawContent = canvas => {
        if (getOutputFormat(artwork) !== 'png') {
            canvas.clear(Skia.Color('white'));
        }
        canvas.translate(bleedPx, bleedPx);
        drawPage(canvas, artwork, { pageIndex, animationProgress });
    };
    return renderPass(insetRect(createRect(getOutputSize(artwork, pageIndex)), -bleedPx), drawContent, { maxEdgePx });
}

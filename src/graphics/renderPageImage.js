import { BlendMode, Skia } from '@shopify/react-native-skia';

import { drawPage, getOutputFormat, getOutputSize } from './artwork';
import { renderPass } from './passes';

/** Renders a loaded page to an image, at most `maxEdgePx` long. Only a PNG keeps transparency; the rest get white. */
export function renderPageImage(artwork, { pageIndex, animationProgress, maxEdgePx }) {
    const drawContent = canvas => {
        drawPage(canvas, artwork, { pageIndex, animationProgress });
        if (getOutputFormat(artwork) !== 'png') {
            canvas.drawColor(Skia.Color('white'), BlendMode.DstOver);
        }
    };
    return renderPass(getOutputSize(artwork, pageIndex), drawContent, { maxEdgePx });
}

import { drawPathLayers } from './canvasState';
import { insetRect } from './geometry';
import { BLUR_RADIUS_IN_SIGMAS, createPaint } from './paint';
import {
    createPassShader,
    getCachedImage,
    getPixelScale,
    isTargetOnScreen,
    renderPass,
    runWithRenderTarget,
} from './passes';
import { createPath, getPathBounds } from './paths';
import { drawShader } from './shaders';

// A drag that resizes the output changes the pixel scale on every frame. A rounded scale keeps the layers cached.
const PIXEL_SCALE_STEP = 1 / 16;
// With this many pixels per sigma, an enlarged blur is within a few levels of one at full resolution.
const BLUR_PIXELS_PER_SIGMA = 1;
// Keeps the pixels that an anti-aliased edge samples inside the layer.
const EDGE_MARGIN_PX = 2;

function createLayerShader(keyParts, rect, drawContent, maxPixelScale = 1) {
    function drawAtOrigin(canvas) {
        canvas.translate(-rect.x, -rect.y);
        drawContent(canvas);
    }

    const pixelScale = Math.min(maxPixelScale, Math.ceil(getPixelScale() / PIXEL_SCALE_STEP) * PIXEL_SCALE_STEP);
    const image = runWithRenderTarget({ pixelScale }, () => getCachedImage(keyParts, () => renderPass(rect, drawAtOrigin)));
    return createPassShader(image, rect);
}

/**
 * Returns the costly `shader`, or on screen a copy of its pixels in `rect` that later frames reuse. `keyParts` must list
 * everything that the shader depends on, and no drag may change them.
 */
export function getCachedShader(keyParts, rect, shader) {
    if (!isTargetOnScreen()) {
        return shader;
    }
    const drawContent = canvas => canvas.drawPaint(createPaint({ shader }));
    return createLayerShader([...keyParts, rect], insetRect(rect, -EDGE_MARGIN_PX), drawContent);
}

// The same for any position of the path.
function getShapeKey(path, bounds) {
    const commands = createPath(builder => builder.addPath(path).offset(-bounds.x, -bounds.y)).toCmds();
    return commands.flat().map(Math.round);
}

/**
 * Draws what drawPathLayers does, for `layers` that each have a `blurSigma`. Skia would blur a full-size mask for each on
 * every frame, so they are blurred at a low resolution and cached.
 */
export function drawBlurredPath(canvas, path, layers) {
    const bounds = getPathBounds(path);
    const margins = layers.map(
        ({ blurSigma, offsetY = 0, strokeWidth = 0 }) => BLUR_RADIUS_IN_SIGMAS * blurSigma + offsetY + strokeWidth / 2,
    );
    const rect = insetRect(bounds, -Math.max(...margins));
    const maxPixelScale = Math.min(1, BLUR_PIXELS_PER_SIGMA / Math.min(...layers.map(layer => layer.blurSigma)));
    const keyParts = ['blurredPath', getShapeKey(path, bounds), layers];
    const drawLayers = passCanvas => drawPathLayers(passCanvas, path, layers);
    drawShader(canvas, createLayerShader(keyParts, rect, drawLayers, maxPixelScale), rect);
}

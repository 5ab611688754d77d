import { BlendMode, MipmapMode, Skia } from '@shopify/react-native-skia';

import { AppError } from '~/errors/AppError';

import { limitSize, scaleSize } from './geometry';
import { getGraphicsService } from './graphicsService';
import { createPaint } from './paint';
import { runInResourceScope, trackResource, untrackResource } from './resourceScope';
import { createImageShader } from './shaders';

let renderTarget = { pixelScale: 1, isOnScreen: false, imageCache: null };

/**
 * Runs `task` with some properties of the render target replaced: `pixelScale` (device pixels per output pixel),
 * `isOnScreen` (the UI thread draws the result) and `imageCache` (the store of getCachedImage).
 */
export function runWithRenderTarget(overrides, task) {
    const previousTarget = renderTarget;
    renderTarget = { ...renderTarget, ...overrides };
    try {
        return task();
    } finally {
        renderTarget = previousTarget;
    }
}

/** Returns the device pixels per output pixel of the current draw: 1 in an export, less in a preview. */
export function getPixelScale() {
    return renderTarget.pixelScale;
}

/** Returns whether the current draw is recorded for the screen, where it is drawn again at any size. */
export function isTargetOnScreen() {
    return renderTarget.isOnScreen;
}

// A texture belongs to this thread's GPU context and would draw black on the UI thread.
function transferToTarget(image) {
    return renderTarget.isOnScreen ? trackResource(image.makeNonTextureImage()) : image;
}

/** Runs `draw(canvas)` on a transparent GPU surface of exactly `pixelSize` and returns the result as an image. */
export function renderImage({ width, height }, draw) {
    const surface = getGraphicsService().createSurface(width, height);
    if (!surface) {
        throw new AppError('out-of-memory', `createSurface failed for width ${width} and height ${height}`);
    }
    try {
        const canvas = surface.getCanvas();
        // The contents of a new Metal texture are undefined.
        canvas.clear(Skia.Color('transparent'));
        runWithRenderTarget({ isOnScreen: false }, () => draw(canvas));
        surface.flush();
        return transferToTarget(trackResource(surface.makeImageSnapshot()));
    } finally {
        surface.dispose();
    }
}

/** Evaluates `shader` at every pixel of an image of `pixelSize`. */
export function renderShaderImage(pixelSize, shader) {
    return renderImage(pixelSize, canvas => canvas.drawPaint(createPaint({ shader, blendMode: BlendMode.Src })));
}

/** Renders a layer of `size` output pixels at the resolution of the current draw, or at `maxEdgePx` if that is lower. */
export function renderPass(size, draw, { maxEdgePx = Infinity } = {}) {
    const pixelSize = limitSize(scaleSize(size, renderTarget.pixelScale), maxEdgePx);
    return renderImage(pixelSize, canvas => {
        const pixelScale = pixelSize.width / size.width;
        canvas.scale(pixelScale, pixelSize.height / size.height);
        runWithRenderTarget({ pixelScale }, () => draw(canvas));
    });
}

/** Creates a shader that stretches the image of a renderPass over `rect`. Only the screen shrinks it enough to need mipmaps. */
export function createPassShader(image, rect) {
    return createImageShader(image, rect, renderTarget.isOnScreen ? MipmapMode.Nearest : MipmapMode.None);
}

function serializeKeyPart(part) {
    return part?.image ? [part.fileName, part.image.width(), part.crop] : part;
}

/**
 * Returns the image that `render` makes, and reuses it while `keyParts` (photos with their crops, and JSON values) and
 * the resolution stay the same. The intermediate passes of `render` stay on the GPU and are freed when it returns.
 */
export function getCachedImage(keyParts, render) {
    const { imageCache, pixelScale, isOnScreen } = renderTarget;
    const key = JSON.stringify([pixelScale, isOnScreen, ...keyParts.map(serializeKeyPart)]);
    const renderUntracked = () => untrackResource(transferToTarget(runWithRenderTarget({ isOnScreen: false }, render)));
    return imageCache.getImage(key) ?? imageCache.addImage(key, runInResourceScope(renderUntracked));
}

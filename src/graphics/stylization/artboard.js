import { MipmapMode } from '@shopify/react-native-skia';

import { COLOR_SKSL } from '../colorSksl';
import { CONSTANTS_SKSL } from '../constantsSksl';
import { createRect, getLongEdge } from '../geometry';
import { NOISE_SKSL } from '../noise';
import { createBlurFilter, createPaint } from '../paint';
import { getPixelScale, renderPass, runWithRenderTarget } from '../passes';
import { createPhotoShader } from '../photoPlacement';
import { createImageShader, createShader } from '../shaders';

// Every artboard has the area of a square with this edge, so strokes scale with the photo whatever its size and shape.
const ARTBOARD_EDGE_UNITS = 1000;
// Below this resolution strokes would alias, so a thumbnail gets a smaller artboard with fewer, larger strokes.
const MIN_PIXELS_PER_UNIT = 0.5;
const BLUR_SIGMA_PX = 3;

/** The start of every shader that createArtboardShader compiles. Positions and lengths are in artboard units. */
export const ARTBOARD_SKSL = `${CONSTANTS_SKSL}${NOISE_SKSL}${COLOR_SKSL}
uniform float2 artboardSize;
uniform float pixelSize;

float2 getNormal(float2 direction) {
    return float2(-direction.y, direction.x);
}

// Raises the saturation of muted colours more than that of strong ones, so skin does not turn red.
float3 addVibrance(float3 color, float amount) {
    float3 chroma = color - getLuma(color);
    return saturate(color + chroma * amount * exp(-6.0 * length(chroma)));
}

// Returns the distance to the nearest edge as a fraction of the artboard's short side.
float getEdgeDistance(float2 position) {
    float2 distances = min(position, artboardSize - position);
    return min(distances.x, distances.y) / min(artboardSize.x, artboardSize.y);
}

// Returns the height of the paper in 0..1. Grain finer than a pixel flattens, as it does when an export is scaled down.
float samplePaperHeight(float2 position, float grainSize) {
    float2 point = float2x2(0.8, 0.6, -0.6, 0.8) * position / grainSize;
    return 0.5 + (sampleFractalNoise(point) - 0.5) * min(1.5, 0.8 * grainSize / pixelSize);
}
`;

/** Returns the coordinate space of a sketch or painting: its size in units, and the device pixels per unit. */
export function createArtboard({ width, height }) {
    const meanEdgePx = Math.sqrt(width * height) * getPixelScale();
    const pixelsPerUnit = Math.max(MIN_PIXELS_PER_UNIT, meanEdgePx / ARTBOARD_EDGE_UNITS);
    const unitsPerOutputPixel = getPixelScale() / pixelsPerUnit;
    return { width: width * unitsPerOutputPixel, height: height * unitsPerOutputPixel, pixelsPerUnit };
}

/** Creates a shader from a `source` that starts with ARTBOARD_SKSL. `layers` are its children. */
export function createArtboardShader(artboard, source, layers, uniforms) {
    const artboardUniforms = { artboardSize: [artboard.width, artboard.height], pixelSize: 1 / artboard.pixelsPerUnit };
    return createShader(source, { ...artboardUniforms, ...uniforms }, layers);
}

/** Evaluates `shader` over the artboard, optionally blurred by `blurSigma` units, and returns the image. */
export function renderArtboardImage(artboard, shader, { maxPixelsPerUnit = Infinity, blurSigma } = {}) {
    const paint = createPaint({ shader, imageFilter: blurSigma && createBlurFilter(blurSigma) });
    return runWithRenderTarget({ pixelScale: artboard.pixelsPerUnit }, () =>
        renderPass(artboard, canvas => canvas.drawPaint(paint), { maxEdgePx: getLongEdge(artboard) * maxPixelsPerUnit }),
    );
}

/** Returns a layer: a shader that reads `image` in artboard units. Its scattered reads would select the wrong mipmaps. */
export function createLayer(artboard, image) {
    return createImageShader(image, createRect(artboard), MipmapMode.None);
}

/** Renders an intermediate layer. Its resolution is capped, so a preview and an export analyse the same pixels. */
export function renderLayer(artboard, shader, options) {
    return createLayer(artboard, renderArtboardImage(artboard, shader, { maxPixelsPerUnit: 1, ...options }));
}

/** Renders the cropped photo as a layer. */
export function renderPhotoLayer(artboard, photo) {
    return renderLayer(artboard, createPhotoShader(photo, createRect(artboard)));
}

/** Blurs a layer, at the lowest resolution that still represents the result. */
export function blurLayer(artboard, layer, blurSigma) {
    return renderLayer(artboard, layer, { blurSigma, maxPixelsPerUnit: Math.min(1, BLUR_SIGMA_PX / blurSigma) });
}

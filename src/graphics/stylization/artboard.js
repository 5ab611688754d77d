import { MipmapMode } from '@shopify/react-native-skia';

import { COLOR_SKSL } from '../colorSksl';
import { CONSTANTS_SKSL } from '../constantsSksl';
import { createRect, getLongEdge } from '../geometry';
import { NOISE_SKSL } from '../noise';
import { createBlurFilter, createPaint } from '../paint';
import { getPixelScale, renderPass, runWithRenderTarget } from '../passes';
import { createPhotoShader } from '../photoPlacement';
import { createImageShader, createShader } from '../shaders';

// Every sheet has the area of a square with this edge, so strokes scale with the photo whatever its size and shape.
const SHEET_EDGE_UNITS = 1000;
// Below this resolution strokes would alias, so a thumbnail gets a smaller sheet with fewer, larger strokes.
const MIN_PIXELS_PER_UNIT = 0.5;
const BLUR_SIGMA_PX = 3;

/** The start of every shader that createSheetShader compiles. Positions and lengths are in sheet units. */
export const SHEET_SKSL = `${CONSTANTS_SKSL}${NOISE_SKSL}${COLOR_SKSL}
uniform float2 sheetSize;
uniform float pixelSize;

float2 getNormal(float2 direction) {
    return float2(-direction.y, direction.x);
}

// Raises the saturation of muted colours more than that of strong ones, so skin does not turn red.
float3 addVibrance(float3 color, float amount) {
    float3 chroma = color - getLuma(color);
    return saturate(color + chroma * amount * exp(-6.0 * length(chroma)));
}

// Returns the distance to the nearest edge as a fraction of the sheet's short side.
float getEdgeDistance(float2 position) {
    float2 distances = min(position, sheetSize - position);
    return min(distances.x, distances.y) / min(sheetSize.x, sheetSize.y);
}

// Returns the height of the paper in 0..1. Grain finer than a pixel flattens, as it does when an export is scaled down.
float samplePaperHeight(float2 position, float grainSize) {
    float2 point = float2x2(0.8, 0.6, -0.6, 0.8) * position / grainSize;
    return 0.5 + (sampleFractalNoise(point) - 0.5) * min(1.5, 0.8 * grainSize / pixelSize);
}
`;

/** Returns the coordinate space of a sketch or painting: its size in units, and the device pixels per unit. */
export function createSheet({ width, height }) {
    const meanEdgePx = Math.sqrt(width * height) * getPixelScale();
    const pixelsPerUnit = Math.max(MIN_PIXELS_PER_UNIT, meanEdgePx / SHEET_EDGE_UNITS);
    const unitsPerOutputPixel = getPixelScale() / pixelsPerUnit;
    return { width: width * unitsPerOutputPixel, height: height * unitsPerOutputPixel, pixelsPerUnit };
}

/** Creates a shader from a `source` that starts with SHEET_SKSL. `layers` are its children. */
export function createSheetShader(sheet, source, layers, uniforms) {
    const sheetUniforms = { sheetSize: [sheet.width, sheet.height], pixelSize: 1 / sheet.pixelsPerUnit };
    return createShader(source, { ...sheetUniforms, ...uniforms }, layers);
}

/** Evaluates `shader` over the sheet, optionally blurred by `blurSigma` units, and returns the image. */
export function renderSheetImage(sheet, shader, { maxPixelsPerUnit = Infinity, blurSigma } = {}) {
    const paint = createPaint({ shader, imageFilter: blurSigma && createBlurFilter(blurSigma) });
    return runWithRenderTarget({ pixelScale: sheet.pixelsPerUnit }, () =>
        renderPass(sheet, canvas => canvas.drawPaint(paint), { maxEdgePx: getLongEdge(sheet) * maxPixelsPerUnit }),
    );
}

/** Returns a layer: a shader that reads `image` in sheet units. Its scattered reads would select the wrong mipmaps. */
export function createLayer(sheet, image) {
    return createImageShader(image, createRect(sheet), MipmapMode.None);
}

/** Renders an intermediate layer. Its resolution is capped, so a preview and an export analyse the same pixels. */
export function renderLayer(sheet, shader, options) {
    return createLayer(sheet, renderSheetImage(sheet, shader, { maxPixelsPerUnit: 1, ...options }));
}

/** Renders the cropped photo as a layer. */
export function renderPhotoLayer(sheet, photo) {
    return renderLayer(sheet, createPhotoShader(photo, createRect(sheet)));
}

/** Blurs a layer, at the lowest resolution that still represents the result. */
export function blurLayer(sheet, layer, blurSigma) {
    return renderLayer(sheet, layer, { blurSigma, maxPixelsPerUnit: Math.min(1, BLUR_SIGMA_PX / blurSigma) });
}

import { BlurStyle, PaintStyle, Skia, StrokeCap, StrokeJoin, TileMode } from '@shopify/react-native-skia';

import { trackResource } from './resourceScope';

export const BLUR_RADIUS_IN_SIGMAS = 3;

function applyStroke(paint, { strokeWidth, strokeCap = StrokeCap.Round, dashIntervals }) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(strokeCap);
    paint.setStrokeJoin(strokeCap === StrokeCap.Round ? StrokeJoin.Round : StrokeJoin.Miter);
    if (dashIntervals) {
        paint.setPathEffect(trackResource(Skia.PathEffect.MakeDash(dashIntervals, 0)));
    }
}

function applyFilters(paint, { blurSigma, imageFilter }) {
    if (blurSigma > 0) {
        paint.setMaskFilter(trackResource(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blurSigma, true)));
    }
    if (imageFilter) {
        paint.setImageFilter(imageFilter);
    }
}

/** Creates an anti-aliased paint. It fills, unless `strokeWidth` is given; `opacity` multiplies the alpha of `color`. */
export function createPaint({ color = 'black', opacity = 1, shader, blendMode, ...effects } = {}) {
    const paint = trackResource(Skia.Paint());
    paint.setColor(Skia.Color(color));
    paint.setAlphaf(paint.getAlphaf() * opacity);
    if (shader) {
        paint.setShader(shader);
    }
    if (blendMode !== undefined) {
        paint.setBlendMode(blendMode);
    }
    if (effects.strokeWidth !== undefined) {
        applyStroke(paint, effects);
    }
    applyFilters(paint, effects);
    return paint;
}

/** Creates the paint of a thin stroke around a card. With round joins, Skia would rasterise a rotated one on the CPU. */
export function createOutlinePaint(paintOptions) {
    const paint = createPaint(paintOptions);
    paint.setStrokeJoin(StrokeJoin.Bevel);
    return paint;
}

function parseColors(colors) {
    return colors.map(color => Skia.Color(color));
}

/** Creates a gradient of evenly spaced colours between two points. */
export function createLinearGradient({ start, end, colors }) {
    return trackResource(Skia.Shader.MakeLinearGradient(start, end, parseColors(colors), null, TileMode.Clamp));
}

/** Creates a linear gradient from `top` to `bottom`. */
export function createVerticalGradient(top, bottom, colors) {
    return createLinearGradient({ start: { x: 0, y: top }, end: { x: 0, y: bottom }, colors });
}

/** Creates a linear gradient from `left` to `right`. */
export function createHorizontalGradient(left, right, colors) {
    return createLinearGradient({ start: { x: left, y: 0 }, end: { x: right, y: 0 }, colors });
}

/** Creates a gradient of evenly spaced colours that runs clockwise around the origin from the positive x axis. */
export function createSweepGradient(colors) {
    return trackResource(Skia.Shader.MakeSweepGradient(0, 0, parseColors(colors), null, TileMode.Clamp));
}

/** Creates a gradient of evenly spaced colours from `center` outwards. */
export function createRadialGradient({ center, radius, colors }) {
    return trackResource(Skia.Shader.MakeRadialGradient(center, radius, parseColors(colors), null, TileMode.Clamp));
}

/** Creates a Gaussian blur image filter that repeats the edge pixels. */
export function createBlurFilter(sigmaX, sigmaY = sigmaX) {
    return trackResource(Skia.ImageFilter.MakeBlur(sigmaX, sigmaY, TileMode.Clamp, null));
}

/** Creates an image filter that draws its input over a blurred shadow, which lies `offsetY` below it. */
export function createDropShadowFilter({ color, sigma, offsetY = 0 }) {
    return trackResource(Skia.ImageFilter.MakeDropShadow(0, offsetY, sigma, sigma, Skia.Color(color), null));
}

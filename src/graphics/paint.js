import { BlurStyle, PaintStyle, Skia, StrokeCap, StrokeJoin, TileMode } from '@shopify/react-native-skia';

import { trackResource } from './resourceScope';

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

function parseColors(colors) {
    return colors.map(color => Skia.Color(color));
}

/** Creates a gradient shader between two points. Without `positions`, the colours are evenly spaced. */
export function createLinearGradient({ start, end, colors, positions = null }) {
    return trackResource(Skia.Shader.MakeLinearGradient(start, end, parseColors(colors), positions, TileMode.Clamp));
}

/** Creates a gradient shader from `center` outwards. Without `positions`, the colours are evenly spaced. */
export function createRadialGradient({ center, radius, colors, positions = null }) {
    return trackResource(Skia.Shader.MakeRadialGradient(center, radius, parseColors(colors), positions, TileMode.Clamp));
}

/** Creates a Gaussian blur image filter that repeats the edge pixels. */
export function createBlurFilter(sigma) {
    return trackResource(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp, null));
}

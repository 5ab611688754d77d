import { Skia, TileMode } from '@shopify/react-native-skia';

import { getHsl } from '~/color/harmonies';
import { getRectCenter } from '~/graphics/geometry';
import { createPaint } from '~/graphics/paint';
import { trackResource } from '~/graphics/resourceScope';
import { CARD_COLORS } from '~/tools/shared/colorCards/cardStock';

// Hues 0 to 360 in steps of 60. HSL is linear in sRGB between them, so the gradient is the exact wheel.
const WHEEL_COLORS = ['#DE7878', '#DEDE78', '#78DE78', '#78DEDE', '#7878DE', '#DE78DE', '#DE7878'];
const RING_WIDTH_PX = 22;
const SPOKE_WIDTH_PX = 3;
const BASE_MARKER_RADIUS_PX = 50;
const MARKER_RADIUS_PX = 38;
const MARKER_BORDER_PX = 9;

/** Draws the HSL wheel, with red at the top, and a marker on a spoke for each of `hexes`. */
export function drawHueWheel(canvas, rect, { baseHex, hexes }) {
    const center = getRectCenter(rect);
    const radius = rect.height / 2 - BASE_MARKER_RADIUS_PX;
    const wheelColors = WHEEL_COLORS.map(color => Skia.Color(color));
    const shader = trackResource(Skia.Shader.MakeSweepGradient(0, 0, wheelColors, null, TileMode.Clamp));
    const points = hexes.map(hex => {
        const { h, s } = getHsl(hex);
        const radians = (h * Math.PI) / 180;
        // A grey has no hue, so it sits at the centre.
        return s === 0 ? { x: 0, y: 0 } : { x: radius * Math.cos(radians), y: radius * Math.sin(radians) };
    });

    canvas.save();
    canvas.translate(center.x, center.y);
    canvas.rotate(-90, 0, 0);
    canvas.drawCircle(0, 0, radius, createPaint({ shader, strokeWidth: RING_WIDTH_PX }));
    points.forEach(({ x, y }, index) => {
        const markerRadius = hexes[index] === baseHex ? BASE_MARKER_RADIUS_PX : MARKER_RADIUS_PX;
        canvas.drawLine(0, 0, x, y, createPaint({ color: CARD_COLORS.mutedInk, strokeWidth: SPOKE_WIDTH_PX }));
        canvas.drawCircle(x, y, markerRadius + MARKER_BORDER_PX, createPaint({ color: CARD_COLORS.paper }));
        canvas.drawCircle(x, y, markerRadius, createPaint({ color: hexes[index] }));
    });
    canvas.restore();
}

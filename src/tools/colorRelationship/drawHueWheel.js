import { getHsl } from '~/color/harmonies';
import { convertToRadians, getRectCenter, ORIGIN } from '~/graphics/geometry';
import { createPaint, createSweepGradient } from '~/graphics/paint';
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
    const shader = createSweepGradient(WHEEL_COLORS);
    const points = hexes.map(hex => {
        const { h, s } = getHsl(hex);
        const radians = convertToRadians(h);
        // A grey has no hue, so it sits at the centre.
        return s === 0 ? ORIGIN : { x: radius * Math.cos(radians), y: radius * Math.sin(radians) };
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

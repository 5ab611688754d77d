import { mixColors } from '~/color/tones';
import { createPaint, createRadialGradient, createVerticalGradient } from '~/graphics/paint';
import { createPolygonPath } from '~/graphics/paths';

import { SCENE_SIZE } from './nodes';

const RIDGE_VERTEX_COUNT = 200;
const SUN = { x: 630, equinoxY: 400, seasonalRange: 130, radius: 96, glowRadius: 380 };
const WATERLINE_Y = 730;
const RIPPLE_COUNT = 16;

function createVerticalPaint(topY, bottomY, colors) {
    return createPaint({ shader: createVerticalGradient(topY, bottomY, colors) });
}

/** Draws the sky and its sun or moon. `sunHeight` runs from -1 at the winter solstice to 1 at the summer solstice. */
export function drawSky({ canvas, brush, colors }, sunHeight) {
    const center = { x: SUN.x, y: SUN.equinoxY - sunHeight * SUN.seasonalRange };
    const skyColors = [mixColors(colors.sky, colors.ink, 0.06), colors.sky, mixColors(colors.sky, colors.sun, 0.24)];
    const glow = createRadialGradient({
        center,
        radius: SUN.glowRadius,
        colors: [`${colors.sun}55`, `${colors.sun}14`, `${colors.sun}00`],
    });
    canvas.drawPaint(createVerticalPaint(0, WATERLINE_Y, skyColors));
    canvas.drawPaint(createPaint({ shader: glow }));
    brush.drawDot(center, SUN.radius, colors.sun);
}

// Sums sine octaves. `getProfile` shapes each one, which makes the difference between hills and peaks.
function traceRidge({ getRandomBetween }, { y, height, wavelength, octaveCount, getProfile }) {
    const phases = Array.from({ length: octaveCount }, () => getRandomBetween(0, 2 * Math.PI));
    return Array.from({ length: RIDGE_VERTEX_COUNT + 1 }, (_, index) => {
        const x = (index / RIDGE_VERTEX_COUNT) * SCENE_SIZE;
        const elevation = phases.reduce(
            (sum, phase, octave) =>
                sum + getProfile((2 * Math.PI * x * 2.17 ** octave) / wavelength + phase) / 2.5 ** octave,
            0,
        );
        return { x, y: y - height * elevation };
    });
}

function drawRidge(scene, ridge, crestColor, footColor) {
    const corners = [
        { x: SCENE_SIZE, y: SCENE_SIZE },
        { x: 0, y: SCENE_SIZE },
    ];
    const outline = createPolygonPath([...traceRidge(scene, ridge), ...corners]);
    const paint = createVerticalPaint(ridge.y - ridge.height, ridge.y + ridge.height + 90, [crestColor, footColor]);
    scene.canvas.drawPath(outline, paint);
}

function drawMistyRidges(scene, ridges) {
    const { sky, distance, foliage } = scene.colors;
    ridges.forEach((ridge, index) => {
        const crestColor = mixColors(distance, foliage, (0.8 * index) / ridges.length);
        drawRidge(scene, ridge, crestColor, mixColors(crestColor, sky, 0.7));
    });
}

function createHill(y, height) {
    return { y, height, wavelength: 900, octaveCount: 2, getProfile: Math.sin };
}

function createPeaks(y, height) {
    return { y, height, wavelength: 860, octaveCount: 5, getProfile: angle => 1.3 - 2 * Math.hypot(Math.sin(angle), 0.12) };
}

/** Draws rolling hills with mist between them. */
export function drawHills(scene) {
    drawMistyRidges(scene, [createPeaks(640, 42), createHill(730, 34), createHill(820, 32), createHill(915, 26)]);
}

/** Draws ranges of steep mountains. */
export function drawMountains(scene) {
    drawMistyRidges(scene, [createPeaks(620, 85), createPeaks(730, 75), createPeaks(840, 60), createPeaks(940, 40)]);
}

/** Draws snow-covered mountains behind drifts. */
export function drawSnowfield(scene) {
    const { sky, distance, foliage } = scene.colors;
    const shadowColor = mixColors(sky, foliage, 0.35);
    [createPeaks(640, 75), createPeaks(735, 55), createHill(830, 26), createHill(915, 24)].forEach((ridge, index) => {
        drawRidge(scene, ridge, distance, mixColors(shadowColor, distance, index * 0.16));
    });
}

/** Draws still water that reflects the sun, below distant mountains. */
export function drawLake(scene) {
    const { canvas, colors, getRandomBetween } = scene;
    const waterColors = [mixColors(colors.sky, colors.distance, 0.2), colors.distance];
    drawMistyRidges(scene, [createPeaks(635, 52), createPeaks(700, 30)]);
    canvas.drawRect(
        { x: 0, y: WATERLINE_Y, width: SCENE_SIZE, height: SCENE_SIZE - WATERLINE_Y },
        createVerticalPaint(WATERLINE_Y, SCENE_SIZE, waterColors),
    );

    const reflectionPaint = createPaint({ color: colors.sun, opacity: 0.8 });
    const ripplePaint = createPaint({ color: colors.sky, opacity: 0.6 });
    for (let index = 0; index < RIPPLE_COUNT; index++) {
        const y = WATERLINE_Y + 8 + 4 * index ** 1.45;
        const width = getRandomBetween(90, 220) - index * 5;
        const ripple = { y, width, height: 3 + index / 5 };
        canvas.drawOval({ ...ripple, x: getRandomBetween(0, SCENE_SIZE) }, ripplePaint);
        canvas.drawOval({ ...ripple, x: SUN.x - width / 2 + getRandomBetween(-22, 22) }, reflectionPaint);
    }
}

import { setLightness } from '~/color/tones';
import { createSquare, ORIGIN } from '~/graphics/geometry';
import { createLinearGradient, createPaint } from '~/graphics/paint';
import { createPath, createRectPath } from '~/graphics/paths';

import { TASSEL_LENGTH } from './fanLayout';

// Lengths are in card heights, measured from the pivot.
const RIB = { width: 0.026, tailLength: 0.065 };
const RIVET_RADIUS = 0.024;
const CORD_WIDTH = 0.007;
const CAP_RECT = { x: -0.019, y: 0.125, width: 0.038, height: 0.036 };
const THREADS = { count: 13, width: 0.005, topSpan: 0.026, bottomSpan: 0.07 };
const SILK_LIGHTNESSES = [0.56, 0.72, 0.64];
const BRASS_COLORS = ['#8A6A32', '#F6E3AE', '#C9A45C', '#6E5224'];

function createBrassPaint({ x, width }) {
    return createPaint({
        shader: createLinearGradient({ start: { x, y: 0 }, end: { x: x + width, y: 0 }, colors: BRASS_COLORS }),
    });
}

function drawBrass(canvas, rect, cornerRadius = rect.width / 2) {
    canvas.drawPath(createRectPath(rect, cornerRadius), createBrassPaint(rect));
}

function drawInCardUnits(canvas, { pivot, cardRect }, draw) {
    canvas.save();
    canvas.translate(pivot.x, pivot.y);
    canvas.scale(cardRect.height, cardRect.height);
    draw();
    canvas.restore();
}

function drawThreads(canvas, silkColors) {
    for (let index = 0; index < THREADS.count; index++) {
        const offset = index / (THREADS.count - 1) - 0.5;
        const bottomX = offset * THREADS.bottomSpan;
        const path = createPath(builder =>
            builder
                .moveTo(offset * THREADS.topSpan, CAP_RECT.y + CAP_RECT.height)
                .quadTo(bottomX, (CAP_RECT.y + TASSEL_LENGTH) / 2, bottomX, TASSEL_LENGTH),
        );
        canvas.drawPath(path, createPaint({ color: silkColors[index % silkColors.length], strokeWidth: THREADS.width }));
    }
}

/** Draws the brass rib that joins an upright card to the pivot. */
export function drawRib(canvas, layout) {
    const { pivot, cardRect } = layout;
    const length = (pivot.y - cardRect.y) / cardRect.height - 1 + RIB.width;
    const ribRect = { x: -RIB.width / 2, y: -length, width: RIB.width, height: length + RIB.tailLength };
    drawInCardUnits(canvas, layout, () => drawBrass(canvas, ribRect));
}

/** Draws the rivet, and the tassel that hangs from it in silk of the colour `tint`. */
export function drawTassel(canvas, layout, tint) {
    const silkColors = SILK_LIGHTNESSES.map(lightness => setLightness(tint, lightness));

    drawInCardUnits(canvas, layout, () => {
        canvas.drawLine(0, 0, 0, CAP_RECT.y, createPaint({ color: silkColors[1], strokeWidth: CORD_WIDTH }));
        drawThreads(canvas, silkColors);
        drawBrass(canvas, CAP_RECT, CORD_WIDTH);
        canvas.drawCircle(0, 0, RIVET_RADIUS + CORD_WIDTH, createPaint({ color: BRASS_COLORS.at(-1) }));
        drawBrass(canvas, createSquare(ORIGIN, RIVET_RADIUS));
    });
}

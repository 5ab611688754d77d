import { msg } from '@lingui/core/macro';
import { BlendMode } from '@shopify/react-native-skia';

import { formatDate } from '~/global/dates';
import { FONT_FAMILIES } from '~/global/fonts';
import { getI18n } from '~/global/locale';
import { drawClipped } from '~/graphics/canvasState';
import { createSquare, offsetRect, ORIGIN } from '~/graphics/geometry';
import { drawWithUnevenInk } from '~/graphics/materials/unevenInk';
import { createPaint } from '~/graphics/paint';
import { createPath } from '~/graphics/paths';
import { drawArcText } from '~/graphics/typography/arcText';
import { drawTextBoxes } from '~/graphics/typography/textBoxes';
import { selectClearPosition } from '~/tools/shared/subjectClearance';

const INK_COLOR = '#17151C';
const WHITE_INK_COLOR = '#FBF6EA';
const POSTMARK_SCALE = 0.9;
const TILT_DEGREES = -20;
const OUTER_RADIUS_PX = 340;
const INNER_RADIUS_PX = 216;
const WAVE = { count: 4, gap: 30, spacing: 84, halfLength: 150, amplitude: 56, halfCount: 3 };
// Where the waves lie, from the centre of the scaled and tilted postmark.
const WAVES_RECT = { x: -730, y: 0, width: 430, height: 360 };
// Holds all of its ink, in the same coordinates.
const INK_RECT = { x: -780, y: -340, width: 1120, height: 760 };

// At this height the waves pass below a portrait's chin and above the lettering.
const BOTTOM_DISTANCE_PX = 695;
// At these distances from the side, the perforations cut none of the lettering.
const SIDE_DISTANCES_PX = { round: 380, rectangular: 330 };

const BACKDROP = { discMargin: 30, discBlurSigma: 24, waveWidth: 40, waveBlurSigma: 12 };
// Each limits the picture to the tones that have a WCAG contrast above 4.5 with the ink.
const BACKDROP_PAINTS = {
    whiteInk: { color: '#5C5C5C', blendMode: BlendMode.Darken },
    darkInk: { color: '#A8A8A8', blendMode: BlendMode.Lighten },
};

const LETTERING = {
    fontFamily: FONT_FAMILIES.condensedBold,
    fontSize: 84,
    letterSpacing: 14,
    color: INK_COLOR,
    lineHeight: 1.1,
};
// The slash stands for a line break, which date-fns drops from a pattern.
const DATE_FORMAT = msg`{order, select, monthFirst {MMM d/yyyy} other {d MMM/yyyy}}`;
const DATE = { ...LETTERING, fontSize: 100, letterSpacing: 6, align: 'center' };

function createCancellationWaves() {
    return createPath(builder => {
        for (let waveIndex = 0; waveIndex < WAVE.count; waveIndex++) {
            builder.moveTo(
                -OUTER_RADIUS_PX - WAVE.gap - WAVE.halfCount * WAVE.halfLength,
                (waveIndex - (WAVE.count - 1) / 2) * WAVE.spacing,
            );
            for (let halfIndex = 0; halfIndex < WAVE.halfCount; halfIndex++) {
                builder.rQuadTo(WAVE.halfLength / 2, WAVE.amplitude * (-1) ** halfIndex, WAVE.halfLength, 0);
            }
        }
    });
}

function drawPostmarkDesign(canvas, { postmarkPlace, postmarkDate, locale }) {
    const linePaint = createPaint({ color: INK_COLOR, strokeWidth: 14 });
    const ring = { center: ORIGIN, radius: (OUTER_RADIUS_PX + INNER_RADIUS_PX) / 2 };
    const dateText = formatDate(locale, postmarkDate, DATE_FORMAT).replace('/', '\n').toUpperCase();
    const placeText = postmarkPlace.trim().toUpperCase() || getI18n(locale)._(msg`POSTED`);

    canvas.drawCircle(0, 0, OUTER_RADIUS_PX, linePaint);
    canvas.drawCircle(0, 0, INNER_RADIUS_PX, createPaint({ color: INK_COLOR, strokeWidth: 8 }));
    canvas.drawPath(createCancellationWaves(), linePaint);
    drawArcText(canvas, placeText, { ...ring, sweepDegrees: 250 }, LETTERING);
    drawArcText(canvas, '• • •', { ...ring, sweepDegrees: 70, isAtBottom: true }, LETTERING);
    drawTextBoxes(canvas, [{ text: dateText, x: -170, y: -124, width: 340, height: 240, ...DATE }]);
}

/** Returns the centre of the postmark on a stamp of `size`. */
export function getPostmarkCenter({ postmarkX, postmarkY }, size) {
    return { x: postmarkX * size.width, y: postmarkY * size.height };
}

/** Returns the `{ postmarkX, postmarkY }` on a stamp of `shape` that keep the postmark furthest off `subjectRect`. */
export function findClearPostmarkPosition(shape, subjectRect) {
    function listRects(position) {
        const center = getPostmarkCenter(position, shape);
        return [createSquare(center, OUTER_RADIUS_PX * POSTMARK_SCALE), offsetRect(WAVES_RECT, center.x, center.y)];
    }

    const rightX = 1 - (shape.isRound ? SIDE_DISTANCES_PX.round : SIDE_DISTANCES_PX.rectangular) / shape.width;
    const positions = [rightX, 1 - rightX].map(postmarkX => ({
        postmarkX,
        postmarkY: 1 - BOTTOM_DISTANCE_PX / shape.height,
    }));
    return selectClearPosition(positions, listRects, subjectRect);
}

function drawAtPostmark(canvas, center, draw) {
    canvas.save();
    canvas.translate(center.x, center.y);
    canvas.rotate(TILT_DEGREES, 0, 0);
    canvas.scale(POSTMARK_SCALE, POSTMARK_SCALE);
    draw();
    canvas.restore();
}

function drawBackdrop(canvas, paintOptions) {
    const { discMargin, discBlurSigma, waveWidth, waveBlurSigma } = BACKDROP;
    const wavePaint = createPaint({ ...paintOptions, strokeWidth: waveWidth, blurSigma: waveBlurSigma });
    canvas.drawCircle(0, 0, OUTER_RADIUS_PX + discMargin, createPaint({ ...paintOptions, blurSigma: discBlurSigma }));
    canvas.drawPath(createCancellationWaves(), wavePaint);
}

/**
 * Draws a postmark with cancellation waves on the stamp that fills `bounds`. Inside `picturePath` its ink is white if
 * `isWhite`, and the picture under it is toned until the ink stands out.
 */
export function drawPostmark(canvas, params, { bounds, picturePath, isWhite = false }) {
    const center = getPostmarkCenter(params, bounds);

    if (params.hasPostmarkBackdrop) {
        const paintOptions = isWhite ? BACKDROP_PAINTS.whiteInk : BACKDROP_PAINTS.darkInk;
        drawClipped(canvas, picturePath, () => drawAtPostmark(canvas, center, () => drawBackdrop(canvas, paintOptions)));
    }
    const inkRect = offsetRect(INK_RECT, center.x, center.y);
    drawWithUnevenInk(canvas, { bounds: inkRect, unevenness: 0.65, grainSize: 4, isDraggable: true }, () => {
        drawAtPostmark(canvas, center, () => drawPostmarkDesign(canvas, params));
        if (isWhite) {
            canvas.drawPath(picturePath, createPaint({ color: WHITE_INK_COLOR, blendMode: BlendMode.SrcATop }));
        }
    });
}

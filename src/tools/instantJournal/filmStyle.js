import { msg } from '@lingui/core/macro';
import { BlendMode } from '@shopify/react-native-skia';
import { clamp } from 'react-native-reanimated';

import { selectReadableColor } from '~/color/tones';
import { formatDate } from '~/global/dates';
import { drawRotated } from '~/graphics/canvasState';
import { createRect, getRectCenter, insetRect, offsetRect } from '~/graphics/geometry';
import { drawPaper } from '~/graphics/materials/paper';
import { drawRaisedCard } from '~/graphics/materials/shadows';
import { createHorizontalGradient, createPaint } from '~/graphics/paint';
import { createRectPath } from '~/graphics/paths';
import { getCroppedAspectRatio } from '~/graphics/photoTransform';
import { drawShader } from '~/graphics/shaders';
import { createDotMatrixPath, getDotMatrixWidth } from '~/graphics/typography/dotMatrix';

import { PAPER_BACKDROP } from './backdrops';
import { drawCaption } from './caption';
import { createEmulsionShader, drawSheen, EMULSIONS } from './emulsion';
import { createStripPath, drawEdgePrint, PX_PER_MM } from './filmEdges';

const FRAME_HEIGHT_PX = 24 * PX_PER_MM;
// From a half-frame camera's picture to a panoramic camera's.
const FRAME_WIDTH_RANGE_PX = { min: 18 * PX_PER_MM, max: 58 * PX_PER_MM };
const FRAME_GAP_PX = 1.6 * PX_PER_MM;
const FRAME_CORNER_RADIUS_PX = 16;
const ADJACENT_FRAME_OPACITY = 0.6;
const REBATE_HEIGHT_PX = 5.5 * PX_PER_MM;
const MARGINS_PX = { top: 230, side: 380, bottom: 620 };
// The message format and the date pattern each escape the apostrophe by doubling it.
const IMPRINT_FORMAT = msg`{order, select, monthFirst {M d ''''yy} other {d M ''''yy}}`;
const TILT_DEGREES = -2;
const CAPTION_INSET_PX = 110;
const DATE_IMPRINT = { dotPitch: 8.5, inset: 70, color: '#FFA340', glowColor: '#FF4D12' };

const FILM_BASE_COLOR = '#1B110D';
const LIGHT_LEAK_COLORS = ['#FFB347', '#C2380F', '#3A0A05', '#000000'];
const INK_COLORS = ['#1D1B22', '#F6F1E6'];

function getLayout(photo) {
    const { min, max } = FRAME_WIDTH_RANGE_PX;
    const { top, side, bottom } = MARGINS_PX;
    const frameWidth = Math.round(clamp(FRAME_HEIGHT_PX * getCroppedAspectRatio(photo), min, max));
    const width = frameWidth + 2 * side;
    const stripBottom = top + FRAME_HEIGHT_PX + 2 * REBATE_HEIGHT_PX;
    const outputSize = { width, height: stripBottom + bottom };
    return {
        outputSize,
        cardRect: createRect(outputSize),
        photoRect: { x: side, y: top + REBATE_HEIGHT_PX, width: frameWidth, height: FRAME_HEIGHT_PX },
        captionRect: insetRect({ x: 0, y: stripBottom, width, height: bottom }, CAPTION_INSET_PX),
        tiltDegrees: TILT_DEGREES,
    };
}

function drawFrame(canvas, rect, photo, opacity) {
    const shader = createEmulsionShader(photo, rect, EMULSIONS.slide);
    canvas.drawPath(createRectPath(rect, FRAME_CORNER_RADIUS_PX), createPaint({ shader, opacity, blurSigma: 2 }));
}

function drawDateImprint(canvas, { x, y, width, height }, { date, locale }) {
    const { dotPitch, inset, color, glowColor } = DATE_IMPRINT;
    const text = formatDate(locale, date, IMPRINT_FORMAT);
    const origin = { x: x + width - inset - getDotMatrixWidth(text, dotPitch), y: y + height - 2 * inset };
    const dots = createDotMatrixPath(text, { ...origin, dotPitch });
    canvas.drawPath(dots, createPaint({ color: glowColor, blurSigma: dotPitch / 2, strokeWidth: dotPitch / 2 }));
    canvas.drawPath(dots, createPaint({ color }));
}

// The leak fades out before it reaches the user's own frame.
function drawLightLeak(canvas, stripRect, photoRect) {
    const gradient = createHorizontalGradient(-FRAME_GAP_PX, photoRect.x, LIGHT_LEAK_COLORS);
    drawShader(canvas, gradient, stripRect, { blendMode: BlendMode.Screen });
}

function drawStrip(canvas, photoRect, { photo, date, locale }) {
    const stripRect = insetRect(photoRect, -2 * photoRect.x, -REBATE_HEIGHT_PX);
    const framePitch = photoRect.width + FRAME_GAP_PX;

    drawRaisedCard(canvas, createStripPath(stripRect), () => {
        drawPaper(canvas, createRectPath(stripRect), { color: FILM_BASE_COLOR });
        drawEdgePrint(canvas, stripRect);
        drawFrame(canvas, photoRect, photo, 1);
        for (const offsetX of [-framePitch, framePitch]) {
            drawFrame(canvas, offsetRect(photoRect, offsetX, 0), photo, ADJACENT_FRAME_OPACITY);
        }
        if (date) {
            drawDateImprint(canvas, photoRect, { date, locale });
        }
        drawLightLeak(canvas, stripRect, photoRect);
        drawSheen(canvas, stripRect);
    });
}

// The caption is written on the backdrop. It is level at the style's own tilt, and turns with the strip from there.
function drawPrint(canvas, { photoRect, captionRect, tiltDegrees }, content) {
    const center = getRectCenter(photoRect);
    const inkColor = selectReadableColor(content.backdropColor, INK_COLORS);
    drawRotated(canvas, tiltDegrees, center, () => drawStrip(canvas, photoRect, content));
    drawRotated(canvas, tiltDegrees - TILT_DEGREES, center, () => drawCaption(canvas, captionRect, content, inkColor));
}

export const FILM_STYLE = {
    id: 'film',
    title: msg`Film`,
    isPro: true,
    getLayout,
    getBackdrop: () => PAPER_BACKDROP,
    drawPrint,
};

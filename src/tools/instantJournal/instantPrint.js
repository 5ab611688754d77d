import { formatDisplayDate } from '~/global/dates';
import { drawClipped, drawRotated } from '~/graphics/canvasState';
import { createRect, getRectCenter, insetRect } from '~/graphics/geometry';
import { drawHandwriting, PENS } from '~/graphics/handwriting';
import { createPaint } from '~/graphics/paint';
import { createPaperShader } from '~/graphics/paper';
import { getPixelScale } from '~/graphics/passes';
import { createRectPath } from '~/graphics/paths';
import { createShader, drawShader } from '~/graphics/shaders';
import { drawCard } from '~/graphics/tabletop';

import { createEmulsionShader, drawSheen } from './emulsion';

const EMBOSS_PITCH_PX = 15;
const WINDOW_CORNER_RADIUS_PX = 6;
const CAPTION_PADDING_PX = 36;
const CAPTION_TILT_DEGREES = -1;
const DATE_HEIGHT_PX = 96;
const CAPTION_STYLE = { pen: PENS.feltTip, fontSize: 184, lineHeight: 1, align: 'center', verticalAlign: 'center' };
const DATE_STYLE = { pen: PENS.feltTip, fontSize: 88, lineHeight: 1, align: 'right' };

const FRAME_SKSL = `
uniform shader paper;
uniform float embossPitch;
uniform float embossDepth;
uniform float2 podCenter;
uniform float2 podSize;
uniform float podDepth;

// The emptied developer pod leaves a low cushion in the bottom border.
float getPodHeight(float2 position) {
    float2 heights = smoothstep(-10.0, 34.0, podSize / 2.0 - abs(position - podCenter));
    return heights.x * heights.y;
}

half4 main(float2 position) {
    float2 phase = radians(360.0) * float2(position.x + position.y, position.x - position.y) / (1.414 * embossPitch);
    float emboss = sin(phase.x) * (0.6 + 0.4 * cos(phase.y)) + 0.5 * sin(phase.y);
    float podSlope = getPodHeight(position + float2(2.0, 4.0)) - getPodHeight(position);
    return half4(saturate(paper.eval(position).rgb * (1.0 + embossDepth * emboss + podDepth * podSlope)), 1.0);
}
`;

/** Centres a print with a picture of `photoSize` and a `border` of `{ top, side, bottom }` in `outputSize`. */
export function createPrintLayout({ outputSize, photoSize, border, tiltDegrees }) {
    const cardRect = insetRect(
        createRect(outputSize),
        (outputSize.width - photoSize.width) / 2 - border.side,
        (outputSize.height - photoSize.height - border.top - border.bottom) / 2,
    );
    const photoRect = { x: cardRect.x + border.side, y: cardRect.y + border.top, ...photoSize };
    const captionRect = { ...photoRect, y: photoRect.y + photoRect.height, height: border.bottom };
    return { outputSize, cardRect, photoRect, captionRect: insetRect(captionRect, 0, CAPTION_PADDING_PX), tiltDegrees };
}

/** Writes the caption in `rect` with a felt pen, and the date, unless it is null, in its bottom right corner. */
export function drawCaption(canvas, rect, { caption, date }, color) {
    const textRect = insetRect(rect, CAPTION_PADDING_PX, 0);
    const captionHeight = rect.height - (date ? DATE_HEIGHT_PX : 0);

    drawRotated(canvas, CAPTION_TILT_DEGREES, getRectCenter(rect), () => {
        drawHandwriting(canvas, caption, { ...textRect, height: captionHeight }, { ...CAPTION_STYLE, color });
        if (date) {
            const dateRect = { ...textRect, y: rect.y + captionHeight, height: DATE_HEIGHT_PX };
            drawHandwriting(canvas, formatDisplayDate(date, 'd MMMM yyyy'), dateRect, { ...DATE_STYLE, color });
        }
    });
}

function createFrameShader({ captionRect }, { paperColor, roughness, embossDepth, podDepth }) {
    const uniforms = {
        embossPitch: EMBOSS_PITCH_PX,
        // A regular pattern under 4 device pixels per period would show moiré.
        embossDepth: EMBOSS_PITCH_PX * getPixelScale() < 4 ? 0 : embossDepth,
        podCenter: getRectCenter(captionRect),
        podSize: [captionRect.width, captionRect.height],
        podDepth,
    };
    return createShader(FRAME_SKSL, uniforms, [createPaperShader({ color: paperColor, roughness })]);
}

function drawPicture(canvas, photoRect, photo, { emulsion, recessDepth }) {
    const windowPath = createRectPath(photoRect, WINDOW_CORNER_RADIUS_PX);
    const shadowPaint = createPaint({ opacity: 0.5, strokeWidth: 2 * recessDepth, blurSigma: recessDepth });

    drawClipped(canvas, windowPath, () => {
        drawShader(canvas, createEmulsionShader(photo, photoRect, emulsion), photoRect);
        drawSheen(canvas, photoRect);
        canvas.translate(recessDepth / 2, recessDepth);
        canvas.drawPath(windowPath, shadowPaint);
    });
}

/** Draws a print on `stock`, tilted around the centre of its picture. `content` is `{ photo, caption, date }`. */
export function drawInstantPrint(canvas, layout, stock, content) {
    const { cardRect, photoRect, captionRect, tiltDegrees } = layout;

    drawRotated(canvas, tiltDegrees, getRectCenter(photoRect), () =>
        drawCard(canvas, stock.createOutline(cardRect), () => {
            drawShader(canvas, createFrameShader(layout, stock), cardRect);
            drawPicture(canvas, photoRect, content.photo, stock);
            drawCaption(canvas, captionRect, content, stock.inkColor);
        }),
    );
}

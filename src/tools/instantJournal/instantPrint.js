import { FillType } from '@shopify/react-native-skia';

import { drawBlurredPath } from '~/graphics/cachedLayers';
import { drawClipped, drawRotated } from '~/graphics/canvasState';
import { CONSTANTS_SKSL } from '~/graphics/constantsSksl';
import { getPixelSize, isPatternResolved } from '~/graphics/fineDetail';
import { createRect, getRectCenter, insetRect } from '~/graphics/geometry';
import { createPaperShader } from '~/graphics/materials/paper';
import { drawRaisedCard } from '~/graphics/materials/shadows';
import { createPaint } from '~/graphics/paint';
import { createPath, createRectPath } from '~/graphics/paths';
import { createRowBelow } from '~/graphics/rectLayout';
import { createShader, drawShader } from '~/graphics/shaders';

import { CAPTION_PADDING_PX, drawCaption } from './caption';
import { createEmulsionShader, drawSheen } from './emulsion';

const EMBOSS_PITCH_PX = 15;
const FRAME_OVERLAP_DEVICE_PX = 6;
const WINDOW_CORNER_RADIUS_PX = 6;

const FRAME_SKSL = `${CONSTANTS_SKSL}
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
    float2 phase = TAU * float2(position.x + position.y, position.x - position.y) / (1.414 * embossPitch);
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
    const captionRect = createRowBelow(photoRect, border.bottom);
    return { outputSize, cardRect, photoRect, captionRect: insetRect(captionRect, 0, CAPTION_PADDING_PX), tiltDegrees };
}

function createFrameShader({ captionRect }, { paperColor, roughness, embossDepth, podDepth }) {
    const uniforms = {
        embossPitch: EMBOSS_PITCH_PX,
        embossDepth: isPatternResolved(EMBOSS_PITCH_PX) ? embossDepth : 0,
        podCenter: getRectCenter(captionRect),
        podSize: [captionRect.width, captionRect.height],
        podDepth,
    };
    return createShader(FRAME_SKSL, uniforms, [createPaperShader({ color: paperColor, roughness })]);
}

// The paper is costly, so it leaves out the picture. The picture and the card's clip hide its aliased edges.
function drawFrame(canvas, layout, stock) {
    const overlap = FRAME_OVERLAP_DEVICE_PX * getPixelSize();
    const [outerRect, holeRect] = [insetRect(layout.cardRect, -overlap), insetRect(layout.photoRect, overlap)];
    const path = createPath(builder => builder.addRect(outerRect).addRect(holeRect).setFillType(FillType.EvenOdd));
    const paint = createPaint({ shader: createFrameShader(layout, stock) });
    paint.setAntiAlias(false);
    canvas.drawPath(path, paint);
}

function drawPicture(canvas, photoRect, photo, { emulsion, recessDepth }) {
    const windowPath = createRectPath(photoRect, WINDOW_CORNER_RADIUS_PX);

    drawClipped(canvas, windowPath, () => {
        drawShader(canvas, createEmulsionShader(photo, photoRect, emulsion), photoRect);
        drawSheen(canvas, photoRect);
        canvas.translate(recessDepth / 2, recessDepth);
        drawBlurredPath(canvas, windowPath, [{ opacity: 0.5, strokeWidth: 2 * recessDepth, blurSigma: recessDepth }]);
    });
}

/** Draws a print on `stock`, tilted around the centre of its picture. `content` is `{ photo, caption, date, locale }`. */
export function drawInstantPrint(canvas, layout, stock, content) {
    const { cardRect, photoRect, captionRect, tiltDegrees } = layout;

    drawRotated(canvas, tiltDegrees, getRectCenter(photoRect), () =>
        drawRaisedCard(canvas, stock.createOutline(cardRect), () => {
            drawFrame(canvas, layout, stock);
            drawPicture(canvas, photoRect, content.photo, stock);
            drawCaption(canvas, captionRect, content, stock.inkColor);
        }),
    );
}

import { BlendMode } from '@shopify/react-native-skia';

import { FONT_FAMILIES } from '~/global/fonts';
import { drawLayer } from '~/graphics/canvasState';
import { insetRect } from '~/graphics/geometry';
import { NOISE_SKSL } from '~/graphics/noise';
import { createPaint, createVerticalGradient } from '~/graphics/paint';
import { createShader, drawShader } from '~/graphics/shaders';
import { createNormalizedPhotoShader } from '~/graphics/stylization/normalizedPhoto';
import { layoutText } from '~/graphics/typography/text';
import { drawTextBoxes } from '~/graphics/typography/textBoxes';

import { CARD_RECT, createPlainOutline } from './postcardLayout';

const COLORS = { paper: '#F6ECD2', navy: '#17294D', red: '#D2402B', yellow: '#F7C443', green: '#2F5D46' };
const SKY_COLORS = ['#2C8FB0', '#7CC4C0', '#F7DC8C', '#F0954A'];
const SKY_RECT = insetRect(CARD_RECT, 44);
const PHOTO_RECT = { x: 110, y: 190, width: 1560, height: 920 };
// The letters are laid out around the origin, then stretched and slanted into place.
const LETTERS_BOX = { x: -770, y: -410, width: 1540, height: 820 };
const LETTERS = { centerX: 880, centerY: 650, slant: -0.07, maxStretch: 1.7, emboldening: 28, depthPx: 48, depthStepPx: 4 };

const BLOCK = {
    fontFamily: FONT_FAMILIES.condensedBold,
    fontSize: 760,
    letterSpacing: 24,
    lineHeight: 1.02,
    maxLineCount: 2,
    align: 'center',
};
const SCRIPT = { fontFamily: FONT_FAMILIES.script, fontSize: 190, degrees: -5 };

const SUNBURST_SKSL = `
half4 main(float2 position) {
    float2 offset = position - float2(900.0, 1300.0);
    return half4(0.14 * smoothstep(-0.03, 0.03, cos(30.0 * atan(offset.x, -offset.y))));
}
`;

const LINEN_SKSL = `${NOISE_SKSL}
half4 main(float2 position) {
    float threads = sampleNoise(position / float2(2.6, 46.0)) + sampleNoise(position / float2(46.0, 2.6));
    return half4(half3(0.5 + 0.2 * (threads - 1.0)), 1.0);
}
`;

function drawBackdrop(canvas) {
    const sky = createVerticalGradient(0, CARD_RECT.height, SKY_COLORS);
    drawShader(canvas, sky, SKY_RECT);
    drawShader(canvas, createShader(SUNBURST_SKSL), SKY_RECT);
}

function drawLetters(canvas, { text, stretchX, stretchY }, { offsetPx = 0, ...paintOptions }) {
    canvas.save();
    canvas.translate(LETTERS.centerX + 0.7 * offsetPx, LETTERS.centerY + offsetPx);
    canvas.skew(0, LETTERS.slant);
    canvas.scale(stretchX, stretchY);
    drawTextBoxes(canvas, [{ text, ...LETTERS_BOX, ...BLOCK, paint: createPaint(paintOptions) }]);
    canvas.restore();
}

function drawLargeLetters(canvas, photo, text) {
    const { width, height, fontSize } = layoutText(text, LETTERS_BOX, BLOCK);
    const stretchX = Math.min(LETTERS.maxStretch, LETTERS_BOX.width / width);
    const stretchY = Math.min(LETTERS.maxStretch, LETTERS_BOX.height / height);
    const letters = { text, stretchX, stretchY };
    // A stroke shrinks with the text, but the outlines must not.
    const getStrokeWidth = outlinePx => LETTERS.emboldening + (2 * outlinePx * BLOCK.fontSize) / fontSize;

    drawLetters(canvas, letters, { offsetPx: LETTERS.depthPx, color: COLORS.navy, strokeWidth: getStrokeWidth(17) });
    for (let offsetPx = LETTERS.depthPx; offsetPx > 0; offsetPx -= LETTERS.depthStepPx) {
        drawLetters(canvas, letters, { offsetPx, color: COLORS.red, strokeWidth: getStrokeWidth(11) });
    }
    drawLetters(canvas, letters, { color: COLORS.navy, strokeWidth: getStrokeWidth(13) });
    drawLetters(canvas, letters, { color: COLORS.paper, strokeWidth: getStrokeWidth(5) });

    drawLayer(canvas, CARD_RECT, {}, () => {
        drawLetters(canvas, letters, {});
        // The stroke makes the letters bolder than the font, so that they show more of the photo.
        drawLetters(canvas, letters, { strokeWidth: LETTERS.emboldening });
        drawShader(canvas, createNormalizedPhotoShader(photo, PHOTO_RECT, 0), CARD_RECT, { blendMode: BlendMode.SrcIn });
    });
}

function drawFront(canvas, photo, caption) {
    const greeting = { text: 'Greetings from', x: 120, y: 70, width: 1200, height: 260, ...SCRIPT };
    drawBackdrop(canvas);
    drawLargeLetters(canvas, photo, caption.toUpperCase() || 'AFAR');
    drawTextBoxes(canvas, [
        { ...greeting, paint: createPaint({ color: COLORS.navy, strokeWidth: 20 }) },
        { ...greeting, color: COLORS.yellow },
    ]);
    drawShader(canvas, createShader(LINEN_SKSL), CARD_RECT, { blendMode: BlendMode.Overlay });
}

export const GREETINGS_STYLE = {
    id: 'greetings',
    title: 'Greetings',
    isPro: true,
    paperColor: COLORS.paper,
    createOutline: createPlainOutline,
    getPhotoRect: () => PHOTO_RECT,
    drawFront,
    back: {
        paperColor: COLORS.paper,
        inkColor: COLORS.green,
        penColor: COLORS.navy,
        heading: { text: 'Post Card', fontFamily: FONT_FAMILIES.script, fontSize: 116, color: COLORS.red },
        subheading: 'Large-letter series, linen finish',
    },
};

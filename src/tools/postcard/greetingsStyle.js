import { msg } from '@lingui/core/macro';
import { BlendMode } from '@shopify/react-native-skia';

import { FONT_FAMILIES } from '~/global/fonts';
import { getI18n } from '~/global/locale';
import { drawLayer } from '~/graphics/canvasState';
import { getRectCenter, insetRect } from '~/graphics/geometry';
import { NOISE_SKSL } from '~/graphics/noise';
import { createPaint, createVerticalGradient } from '~/graphics/paint';
import { drawPhoto } from '~/graphics/photoPlacement';
import { createShader, drawShader } from '~/graphics/shaders';
import { createNormalizedPhotoShader } from '~/graphics/stylization/normalizedPhoto';
import { layoutText } from '~/graphics/typography/text';
import { drawTextBoxes } from '~/graphics/typography/textBoxes';

import { createPlainOutline, isPortrait } from './postcardLayout';

const COLORS = { paper: '#F6ECD2', navy: '#17294D', red: '#D2402B', yellow: '#F7C443', green: '#2F5D46' };
const SKY_COLORS = ['#2C8FB0', '#7CC4C0', '#F7DC8C', '#F0954A'];
const BORDER_WIDTH = 44;
const LETTERS = { slant: -0.07, maxStretch: 1.7, emboldening: 28, depthPx: 48, depthStepPx: 4 };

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
uniform float2 origin;

half4 main(float2 position) {
    float2 offset = position - origin;
    return half4(0.14 * smoothstep(-0.03, 0.03, cos(30.0 * atan(offset.x, -offset.y))));
}
`;

const LINEN_SKSL = `${NOISE_SKSL}
half4 main(float2 position) {
    float threads = sampleNoise(position / float2(2.6, 46.0)) + sampleNoise(position / float2(46.0, 2.6));
    return half4(half3(0.5 + 0.2 * (threads - 1.0)), 1.0);
}
`;

// Letters across a portrait card are too small to hold a picture, so there the photo and the sky change places.
function getLayout(cardRect) {
    const { width, height } = cardRect;
    if (isPortrait(cardRect)) {
        return {
            photoRect: insetRect(cardRect, BORDER_WIDTH),
            greetingRect: { x: 100, y: height - 790, width: 820, height: 220 },
            lettersRect: { x: 105, y: height - 610, width: width - 240, height: 460 },
        };
    }
    return {
        photoRect: { x: 110, y: 190, width: width - 240, height: 920 },
        greetingRect: { x: 120, y: 70, width: 1200, height: 260 },
        lettersRect: { x: 110, y: 240, width: width - 260, height: 820 },
    };
}

function drawSky(canvas, cardRect) {
    const skyRect = insetRect(cardRect, BORDER_WIDTH);
    drawShader(canvas, createVerticalGradient(0, cardRect.height, SKY_COLORS), skyRect);
    drawShader(canvas, createShader(SUNBURST_SKSL, { origin: [cardRect.width / 2, cardRect.height + 100] }), skyRect);
}

// The letters are laid out around the origin, then stretched and slanted into `rect`.
function drawLetters(canvas, { text, rect, stretchX, stretchY }, { offsetPx = 0, ...paintOptions }) {
    const center = getRectCenter(rect);
    const box = { ...rect, x: -rect.width / 2, y: -rect.height / 2 };
    canvas.save();
    canvas.translate(center.x + 0.7 * offsetPx, center.y + offsetPx);
    canvas.skew(0, LETTERS.slant);
    canvas.scale(stretchX, stretchY);
    drawTextBoxes(canvas, [{ text, ...box, ...BLOCK, paint: createPaint(paintOptions) }]);
    canvas.restore();
}

function drawLargeLetters(canvas, cardRect, { text, rect, fillShader }) {
    const { width, height, fontSize } = layoutText(text, rect, BLOCK);
    const stretchX = Math.min(LETTERS.maxStretch, rect.width / width);
    const stretchY = Math.min(LETTERS.maxStretch, rect.height / height);
    const letters = { text, rect, stretchX, stretchY };
    // A stroke shrinks with the text, but the outlines must not.
    const getStrokeWidth = outlinePx => LETTERS.emboldening + (2 * outlinePx * BLOCK.fontSize) / fontSize;

    drawLetters(canvas, letters, { offsetPx: LETTERS.depthPx, color: COLORS.navy, strokeWidth: getStrokeWidth(17) });
    for (let offsetPx = LETTERS.depthPx; offsetPx > 0; offsetPx -= LETTERS.depthStepPx) {
        drawLetters(canvas, letters, { offsetPx, color: COLORS.red, strokeWidth: getStrokeWidth(11) });
    }
    drawLetters(canvas, letters, { color: COLORS.navy, strokeWidth: getStrokeWidth(13) });
    drawLetters(canvas, letters, { color: COLORS.paper, strokeWidth: getStrokeWidth(5) });

    drawLayer(canvas, cardRect, {}, () => {
        drawLetters(canvas, letters, {});
        // The stroke makes the letters bolder than the font, so that they show more of the photo.
        drawLetters(canvas, letters, { strokeWidth: LETTERS.emboldening });
        drawShader(canvas, fillShader, cardRect, { blendMode: BlendMode.SrcIn });
    });
}

function drawFront(canvas, { rect, bleedRect, photo, caption, locale }) {
    const { photoRect, greetingRect, lettersRect } = getLayout(rect);
    const i18n = getI18n(locale);
    // Without a place to name, the greeting itself takes the large letters.
    const greeting = { text: caption && i18n._(msg`Greetings from`), ...greetingRect, ...SCRIPT };
    const letters = { text: caption.toUpperCase() || i18n._(msg`GREETINGS`), rect: lettersRect };

    if (isPortrait(rect)) {
        const fillShader = createVerticalGradient(lettersRect.y, lettersRect.y + lettersRect.height, SKY_COLORS);
        drawPhoto(canvas, photo, photoRect);
        drawLargeLetters(canvas, rect, { ...letters, fillShader });
    } else {
        drawSky(canvas, rect);
        drawLargeLetters(canvas, rect, { ...letters, fillShader: createNormalizedPhotoShader(photo, photoRect, 0) });
    }
    drawTextBoxes(canvas, [
        { ...greeting, paint: createPaint({ color: COLORS.navy, strokeWidth: 20 }) },
        { ...greeting, color: COLORS.yellow },
    ]);
    drawShader(canvas, createShader(LINEN_SKSL), bleedRect, { blendMode: BlendMode.Overlay });
}

export const GREETINGS_STYLE = {
    id: 'greetings',
    title: msg`Greetings`,
    isPro: true,
    paperColor: COLORS.paper,
    createOutline: createPlainOutline,
    stockCaption: 'afar',
    getPhotoRect: cardRect => getLayout(cardRect).photoRect,
    drawFront,
    back: {
        paperColor: COLORS.paper,
        inkColor: COLORS.green,
        penColor: COLORS.navy,
        heading: { text: msg`Post Card`, fontFamily: FONT_FAMILIES.script, fontSize: 116, color: COLORS.red },
    },
};

import { msg } from '@lingui/core/macro';

import { FONT_FAMILIES } from '~/global/fonts';
import { COLOR_SKSL } from '~/graphics/colorSksl';
import { extendIntoBleed } from '~/graphics/formats/printShop';
import { insetRect } from '~/graphics/geometry';
import { NOISE_SKSL } from '~/graphics/noise';
import { createHorizontalGradient, createPaint } from '~/graphics/paint';
import { createShader, drawShader } from '~/graphics/shaders';
import { createNormalizedPhotoShader } from '~/graphics/stylization/normalizedPhoto';
import { drawTextBoxes } from '~/graphics/typography/textBoxes';

import { createPlainOutline } from './postcardLayout';

const COLORS = { paper: '#F5EBD3', night: '#1B2A41', amber: '#F2B861' };
const INK_COLORS = [COLORS.night, '#27566B', '#4F8A8B', '#E2703A', COLORS.amber, '#FAEBC4'];
const FRAME = { inset: 44, lineWidth: 14, titleHeight: 224 };
const INK_BAR_HEIGHT = 40;
const SHAPE_BLUR_SIGMA = 1.8;

const TITLE = {
    fontFamily: FONT_FAMILIES.condensedBold,
    fontSize: 140,
    letterSpacing: 30,
    lineHeight: 1.05,
    align: 'center',
};

const SCREEN_PRINT_SKSL = `${COLOR_SKSL}${NOISE_SKSL}
uniform shader photo;
uniform shader inks;
uniform float inkCount;

half4 main(float2 position) {
    float stipple = sampleNoise(position / 2.2) - 0.5;
    float level = getLuma(photo.eval(position).rgb) * inkCount + 0.22 * stipple - 0.5;
    float inkIndex = floor(level) + smoothstep(0.45, 0.55, fract(level));
    return inks.eval(float2(inkIndex / (inkCount - 1.0), 0.0));
}
`;

function getPhotoRect(cardRect, caption) {
    const innerRect = insetRect(cardRect, FRAME.inset + FRAME.lineWidth);
    return caption ? { ...innerRect, height: innerRect.height - FRAME.titleHeight } : innerRect;
}

function drawFront(canvas, { rect, photo, caption }) {
    const photoRect = getPhotoRect(rect, caption);
    const titleRect = { ...insetRect(rect, 110), y: photoRect.y + photoRect.height, height: FRAME.titleHeight };
    const inks = createHorizontalGradient(0, 1, INK_COLORS);
    const layers = [createNormalizedPhotoShader(photo, photoRect, SHAPE_BLUR_SIGMA), inks];

    canvas.drawRect(insetRect(rect, FRAME.inset), createPaint({ color: COLORS.night }));
    drawShader(canvas, createShader(SCREEN_PRINT_SKSL, { inkCount: INK_COLORS.length }, layers), photoRect);
    drawTextBoxes(canvas, [{ text: caption.toUpperCase(), ...titleRect, ...TITLE, color: COLORS.paper }]);
}

function drawInkBar(canvas, { rect, bleedRect }) {
    const width = rect.width / INK_COLORS.length;
    INK_COLORS.forEach((color, index) => {
        const inkRect = { x: index * width, y: rect.height - INK_BAR_HEIGHT, width, height: INK_BAR_HEIGHT };
        canvas.drawRect(extendIntoBleed(inkRect, { outputSize: rect, bleedRect }), createPaint({ color }));
    });
}

export const TRAVEL_POSTER_STYLE = {
    id: 'travelPoster',
    title: msg`Travel Poster`,
    isPro: true,
    paperColor: COLORS.paper,
    createOutline: createPlainOutline,
    // eslint-disable-next-line lingui/no-unlocalized-strings -- Only version 1 cards print it, and those are in English.
    stockCaption: 'see the world',
    getPhotoRect,
    drawFront,
    back: {
        paperColor: COLORS.paper,
        inkColor: COLORS.night,
        penColor: COLORS.night,
        heading: { text: msg`POSTCARD`, fontFamily: FONT_FAMILIES.condensedBold, fontSize: 84, letterSpacing: 30 },
        drawBorder: drawInkBar,
    },
};

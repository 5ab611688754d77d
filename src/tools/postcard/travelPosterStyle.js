import { FONT_FAMILIES } from '~/global/fonts';
import { COLOR_SKSL } from '~/graphics/colorSksl';
import { insetRect } from '~/graphics/geometry';
import { NOISE_SKSL } from '~/graphics/noise';
import { createHorizontalGradient, createPaint } from '~/graphics/paint';
import { createShader, drawShader } from '~/graphics/shaders';
import { createNormalizedPhotoShader } from '~/graphics/stylization/normalizedPhoto';
import { drawTextBoxes } from '~/graphics/typography/textBoxes';

import { CARD_RECT, createPlainOutline } from './postcardLayout';

const COLORS = { paper: '#F5EBD3', night: '#1B2A41', amber: '#F2B861' };
const INK_COLORS = [COLORS.night, '#27566B', '#4F8A8B', '#E2703A', COLORS.amber, '#FAEBC4'];
const FRAME_RECT = insetRect(CARD_RECT, 44);
const PHOTO_RECT = { ...insetRect(FRAME_RECT, 14), height: 860 };
const SHAPE_BLUR_SIGMA = 1.8;

const TITLE = {
    fontFamily: FONT_FAMILIES.condensedBold,
    fontSize: 140,
    letterSpacing: 30,
    lineHeight: 1.05,
    align: 'center',
};
const SLOGAN = { fontFamily: FONT_FAMILIES.condensed, fontSize: 34, letterSpacing: 16, align: 'center' };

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

function drawFront(canvas, photo, caption) {
    const inks = createHorizontalGradient(0, 1, INK_COLORS);
    const layers = [createNormalizedPhotoShader(photo, PHOTO_RECT, SHAPE_BLUR_SIGMA), inks];
    const title = caption.toUpperCase() || 'SEE THE WORLD';

    canvas.drawRect(FRAME_RECT, createPaint({ color: COLORS.night }));
    drawShader(canvas, createShader(SCREEN_PRINT_SKSL, { inkCount: INK_COLORS.length }, layers), PHOTO_RECT);
    drawTextBoxes(canvas, [
        { text: title, x: 110, y: 930, width: 1580, height: 150, ...TITLE, color: COLORS.paper },
        { text: 'WELL WORTH THE JOURNEY', x: 110, y: 1082, width: 1580, height: 52, ...SLOGAN, color: COLORS.amber },
    ]);
}

function drawInkBar(canvas) {
    const width = CARD_RECT.width / INK_COLORS.length;
    INK_COLORS.forEach((color, index) =>
        canvas.drawRect({ x: index * width, y: 1160, width, height: 40 }, createPaint({ color })),
    );
}

export const TRAVEL_POSTER_STYLE = {
    id: 'travelPoster',
    title: 'Travel Poster',
    isPro: true,
    paperColor: COLORS.paper,
    createOutline: createPlainOutline,
    getPhotoRect: () => PHOTO_RECT,
    drawFront,
    back: {
        paperColor: COLORS.paper,
        inkColor: COLORS.night,
        penColor: COLORS.night,
        heading: { text: 'POSTCARD', fontFamily: FONT_FAMILIES.condensedBold, fontSize: 84, letterSpacing: 30 },
        subheading: 'Poster series, in six colours',
        drawBorder: drawInkBar,
    },
};

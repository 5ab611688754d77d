import { msg } from '@lingui/core/macro';
import { BlendMode } from '@shopify/react-native-skia';

import { FONT_FAMILIES } from '~/global/fonts';
import { drawLayer } from '~/graphics/canvasState';
import { createRect, UNIT_RECT } from '~/graphics/geometry';
import { createFoilShader, FOIL_COLORS } from '~/graphics/materials/foil';
import { drawGuillocheRosette, drawGuillocheWaves } from '~/graphics/materials/guilloche';
import { createHorizontalGradient, createPaint } from '~/graphics/paint';
import { createRectPath } from '~/graphics/paths';
import { drawPhoto } from '~/graphics/photoPlacement';
import { drawShader } from '~/graphics/shaders';
import { drawTextBoxes } from '~/graphics/typography/textBoxes';

const COLORS = { paper: '#15121A', gold: '#D9B560', ivory: '#F7F0DF' };
const SIZE = { width: 2400, height: 960 };
const TEAR_X = 1810;
const PHOTO_RECT = { x: 0, y: 0, width: 960, height: SIZE.height, uncoveredArea: { ...UNIT_RECT, width: 0.85 } };
const PHOTO_FADE_START_X = 560;
const PHOTO_FADE_COLORS = ['#00000000', '#00000030', '#000000A0', '#000000EA', '#000000FF'];
const BORDER_RECT = { x: 36, y: 36, width: 1604, height: 888 };
const HOLOGRAM_RECT = { x: 1676, y: 0, width: 76, height: SIZE.height };
const STUB_RECT = { x: TEAR_X, y: 0, width: SIZE.width - TEAR_X, height: SIZE.height };
const DETAILS_RULE = { startX: 900, endX: 1570, y: 722 };
const SEAT_DIVIDER = { x: 1340, startY: 752, endY: 872 };
const GUEST_RECT = { x: 880, y: 472, width: 710, height: 100 };
const TITLE_RECT = { x: 880, y: 186, width: 710, height: 390 };

const TITLE = { fontFamily: FONT_FAMILIES.condensedBold, fontSize: 210, lineHeight: 1.06, maxLineCount: 3, align: 'center' };
const SCRIPT = { fontFamily: FONT_FAMILIES.script, fontSize: 80, color: COLORS.ivory, align: 'center' };
const GUEST = { ...SCRIPT, fontFamily: FONT_FAMILIES.heading, fontSize: 68, maxLineCount: 2 };
const LABEL = { fontFamily: FONT_FAMILIES.condensed, fontSize: 26, letterSpacing: 8, color: COLORS.gold, align: 'center' };
const VALUE = { ...LABEL, fontSize: 56, letterSpacing: 3, color: COLORS.ivory };
const CODE = { fontFamily: FONT_FAMILIES.printedBold, fontSize: 48, color: COLORS.ivory, align: 'center' };
const HOLOGRAM_TEXT = { ...LABEL, fontSize: 30, color: '#15121AB0', degrees: -90 };

function drawFadingPhoto(canvas, photo) {
    const fade = createHorizontalGradient(PHOTO_FADE_START_X, PHOTO_RECT.width, PHOTO_FADE_COLORS);
    drawLayer(canvas, PHOTO_RECT, {}, () => {
        drawPhoto(canvas, photo, PHOTO_RECT);
        canvas.drawPaint(createPaint({ shader: fade, blendMode: BlendMode.DstOut }));
    });
}

function drawHologram(canvas) {
    drawShader(canvas, createFoilShader(FOIL_COLORS.hologram, HOLOGRAM_RECT), HOLOGRAM_RECT);
    drawGuillocheWaves(canvas, HOLOGRAM_RECT, { color: 'white', opacity: 0.6, lineWidth: 1.4, spacing: 9 });
}

function drawFoilRules(canvas) {
    const paint = createPaint({ shader: createFoilShader(FOIL_COLORS.gold, BORDER_RECT), strokeWidth: 3 });
    canvas.drawPath(createRectPath(BORDER_RECT, 8), paint);
    canvas.drawLine(DETAILS_RULE.startX, DETAILS_RULE.y, DETAILS_RULE.endX, DETAILS_RULE.y, paint);
    canvas.drawLine(SEAT_DIVIDER.x, SEAT_DIVIDER.startY, SEAT_DIVIDER.x, SEAT_DIVIDER.endY, paint);
}

function listTextBoxes({ banner, title, guest, date, seat, venue, code, i18n }) {
    // Text is drawn from its own origin, so its shader starts there too.
    const foilTitle = {
        ...TITLE,
        paint: createPaint({ shader: createFoilShader(FOIL_COLORS.gold, createRect(TITLE_RECT)) }),
    };
    return [
        { text: banner, x: 880, y: 70, width: 710, height: 116, ...SCRIPT },
        {
            text: title.toUpperCase(),
            ...TITLE_RECT,
            height: TITLE_RECT.height - (guest ? GUEST_RECT.height : 0),
            ...foilTitle,
        },
        { text: guest, ...GUEST_RECT, ...GUEST },
        { text: i18n._(msg`LIVE AT`), x: 900, y: 582, width: 670, height: 40, ...LABEL },
        { text: venue.toUpperCase(), x: 900, y: 616, width: 670, height: 86, ...VALUE },
        { text: i18n._(msg`DATE`), x: 900, y: 754, width: 420, height: 40, ...LABEL },
        { text: date, x: 900, y: 790, width: 420, height: 86, ...VALUE },
        { text: i18n._(msg`SEAT`), x: 1360, y: 754, width: 210, height: 40, ...LABEL },
        { text: seat.toUpperCase(), x: 1360, y: 790, width: 210, height: 86, ...VALUE },
        {
            text: i18n._(msg`ADMIT ONE  •  ADMIT ONE  •  ADMIT ONE`),
            x: 1254,
            y: 450,
            width: 920,
            height: 60,
            ...HOLOGRAM_TEXT,
        },
        {
            text: i18n._(msg`ADMIT ONE`),
            x: 1850,
            y: 60,
            width: 510,
            height: 130,
            ...foilTitle,
            fontSize: 100,
            letterSpacing: 6,
        },
        { text: code, x: 1850, y: 768, width: 510, height: 64, ...CODE },
        { text: i18n._(msg`KEEP THIS STUB`), x: 1850, y: 842, width: 510, height: 40, ...LABEL },
    ];
}

function drawFace(canvas, photo, texts) {
    drawGuillocheRosette(canvas, {
        center: { x: 1235, y: 390 },
        radius: 520,
        color: COLORS.gold,
        opacity: 0.2,
        lineWidth: 1.6,
    });
    drawGuillocheWaves(canvas, STUB_RECT, { color: COLORS.gold, opacity: 0.16, lineWidth: 1.4, spacing: 16 });
    drawFadingPhoto(canvas, photo);
    drawHologram(canvas);
    drawFoilRules(canvas);
    drawTextBoxes(canvas, listTextBoxes(texts));
}

export const CONCERT_STYLE = {
    id: 'concert',
    title: msg`Concert`,
    isPro: true,
    defaultBanner: msg`One night only`,
    size: SIZE,
    paperColor: COLORS.paper,
    photoRect: PHOTO_RECT,
    qrRect: { x: 1850, y: 225, width: 510, height: 510 },
    qrPaperColor: COLORS.ivory,
    tearLine: { start: { x: TEAR_X, y: 0 }, end: { x: TEAR_X, y: SIZE.height } },
    createOutline: () => createRectPath(createRect(SIZE), 20),
    drawFace,
};

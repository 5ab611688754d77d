import { PathOp, StrokeCap } from '@shopify/react-native-skia';

import { FONT_FAMILIES } from '~/global/fonts';
import { drawClipped } from '~/graphics/canvasState';
import { createRect, insetRect } from '~/graphics/geometry';
import { createFoilShader, FOIL_COLORS } from '~/graphics/materials/foil';
import { drawPaper } from '~/graphics/materials/paper';
import { createPaint } from '~/graphics/paint';
import { combinePaths, createRectPath } from '~/graphics/paths';
import { drawPhoto } from '~/graphics/photoPlacement';
import { createShader, drawShader } from '~/graphics/shaders';
import { drawTextBoxes } from '~/graphics/typography/textBoxes';

import { CARD_RECT } from './postcardLayout';

const COLORS = { paper: '#0F2B27', backPaper: '#F8F2E2', bronze: '#7A5C1E' };
const CORNER_RADIUS_PX = 48;
const CORNER_STEP_PX = 30;
const PATTERN_RECT = insetRect(CARD_RECT, 40);
const PHOTO_RECT = insetRect(CARD_RECT, 200, 150);
const PLAQUE_RECT = { x: 440, y: 966, width: 920, height: 164 };
const CAPTION_RECT = insetRect(PLAQUE_RECT, 80, 24);

const CAPTION = { fontFamily: FONT_FAMILIES.heading, fontSize: 72, letterSpacing: 16, maxLineCount: 2, align: 'center' };

const FAN_PATTERN_SKSL = `
uniform shader foil;

const float FAN_RADIUS = 60.0;

// Each row of fans is offset by half a fan and overlaps the row above it.
float2 getFanOffset(float2 point, float row) {
    return float2(mod(point.x + row, 2.0) - 1.0, point.y - row);
}

half4 main(float2 position) {
    float2 point = position / FAN_RADIUS;
    float2 offset = getFanOffset(point, ceil(point.y));
    if (length(offset) > 1.0) {
        offset = getFanOffset(point, floor(point.y));
    }
    float2 ray = offset - float2(0.0, 1.0);
    float ribDistance = abs(fract(atan(ray.x, -ray.y) * 5.0 + 0.5) - 0.5) * length(ray) / 5.0;
    float lineDistance = FAN_RADIUS * min(ribDistance, 0.5 * abs(0.98 - length(offset)));
    return foil.eval(position) * (1.0 - smoothstep(0.3, 1.5, lineDistance));
}
`;

function createSteppedPath(rect) {
    const rects = [0, 1, 2].map(step => insetRect(rect, step * CORNER_STEP_PX, (2 - step) * CORNER_STEP_PX));
    return rects.map(part => createRectPath(part)).reduce((union, path) => combinePaths(union, path, PathOp.Union));
}

function createFoilLinePaint(strokeWidth) {
    return createPaint({ shader: createFoilShader(FOIL_COLORS.gold, CARD_RECT), strokeWidth, strokeCap: StrokeCap.Square });
}

function drawMount(canvas, rect) {
    const path = createSteppedPath(rect);
    drawPaper(canvas, path, { color: COLORS.paper });
    canvas.drawPath(path, createFoilLinePaint(8));
}

function drawBorder(canvas) {
    canvas.drawPath(createRectPath(CARD_RECT, CORNER_RADIUS_PX), createFoilLinePaint(26));
    canvas.drawRect(PATTERN_RECT, createFoilLinePaint(5));
}

function drawCaption(canvas, caption) {
    const paint = createPaint({ shader: createFoilShader(FOIL_COLORS.gold, createRect(CAPTION_RECT)) });
    drawMount(canvas, PLAQUE_RECT);
    drawTextBoxes(canvas, [{ text: caption.toUpperCase(), ...CAPTION_RECT, ...CAPTION, paint }]);
}

function drawFront(canvas, photo, caption) {
    const photoPath = createSteppedPath(PHOTO_RECT);
    const pattern = createShader(FAN_PATTERN_SKSL, {}, [createFoilShader(FOIL_COLORS.gold, CARD_RECT)]);

    drawShader(canvas, pattern, PATTERN_RECT, { opacity: 0.8 });
    drawBorder(canvas);
    drawMount(canvas, insetRect(PHOTO_RECT, -24));
    drawClipped(canvas, photoPath, () => drawPhoto(canvas, photo, PHOTO_RECT));
    canvas.drawPath(photoPath, createFoilLinePaint(3));
    if (caption) {
        drawCaption(canvas, caption);
    }
}

export const GILDED_STYLE = {
    id: 'gilded',
    title: 'Gilded',
    isPro: true,
    paperColor: COLORS.paper,
    createOutline: () => createRectPath(CARD_RECT, CORNER_RADIUS_PX),
    getPhotoRect: () => PHOTO_RECT,
    drawFront,
    back: {
        paperColor: COLORS.backPaper,
        inkColor: COLORS.bronze,
        penColor: COLORS.paper,
        heading: { text: 'POST CARD', fontFamily: FONT_FAMILIES.headingLight, fontSize: 82, letterSpacing: 30 },
        subheading: 'With compliments',
        drawBorder,
    },
};

import { msg } from '@lingui/core/macro';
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

import { isPortrait } from './postcardLayout';

const COLORS = { paper: '#0F2B27', backPaper: '#F8F2E2', bronze: '#7A5C1E' };
const CORNER_RADIUS_PX = 48;
const CORNER_STEP_PX = 30;
const GILT_EDGE_WIDTH = 13;
const PATTERN_INSET = 40;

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

function createFoilPaint(cardRect, strokeWidth) {
    return createPaint({ shader: createFoilShader(FOIL_COLORS.gold, cardRect), strokeWidth, strokeCap: StrokeCap.Square });
}

function drawMount(canvas, cardRect, mountRect) {
    const path = createSteppedPath(mountRect);
    drawPaper(canvas, path, { color: COLORS.paper });
    canvas.drawPath(path, createFoilPaint(cardRect, 8));
}

function drawBorder(canvas, { rect, bleedRect }) {
    const innerPath = createRectPath(insetRect(rect, GILT_EDGE_WIDTH), CORNER_RADIUS_PX - GILT_EDGE_WIDTH);
    canvas.drawPath(combinePaths(createRectPath(bleedRect), innerPath, PathOp.Difference), createFoilPaint(rect));
    canvas.drawRect(insetRect(rect, PATTERN_INSET), createFoilPaint(rect, 5));
}

function drawCaption(canvas, cardRect, caption) {
    const width = isPortrait(cardRect) ? 740 : 920;
    const plaqueRect = { x: (cardRect.width - width) / 2, y: cardRect.height - 234, width, height: 164 };
    const captionRect = insetRect(plaqueRect, 80, 24);
    const paint = createFoilPaint(createRect(captionRect));
    drawMount(canvas, cardRect, plaqueRect);
    drawTextBoxes(canvas, [{ text: caption.toUpperCase(), ...captionRect, ...CAPTION, paint }]);
}

function getPhotoRect(cardRect) {
    return insetRect(cardRect, isPortrait(cardRect) ? 150 : 200, 150);
}

function drawFront(canvas, card) {
    const { rect, photo, caption } = card;
    const photoRect = getPhotoRect(rect);
    const photoPath = createSteppedPath(photoRect);
    const pattern = createShader(FAN_PATTERN_SKSL, {}, [createFoilShader(FOIL_COLORS.gold, rect)]);

    drawShader(canvas, pattern, insetRect(rect, PATTERN_INSET), { opacity: 0.8 });
    drawBorder(canvas, card);
    drawMount(canvas, rect, insetRect(photoRect, -24));
    drawClipped(canvas, photoPath, () => drawPhoto(canvas, photo, photoRect));
    canvas.drawPath(photoPath, createFoilPaint(rect, 3));
    if (caption) {
        drawCaption(canvas, rect, caption);
    }
}

export const GILDED_STYLE = {
    id: 'gilded',
    title: msg`Gilded`,
    isPro: true,
    paperColor: COLORS.paper,
    createOutline: cardRect => createRectPath(cardRect, CORNER_RADIUS_PX),
    getPhotoRect,
    drawFront,
    back: {
        paperColor: COLORS.backPaper,
        inkColor: COLORS.bronze,
        penColor: COLORS.paper,
        heading: { text: msg`POST CARD`, fontFamily: FONT_FAMILIES.headingLight, fontSize: 82, letterSpacing: 30 },
        drawBorder,
    },
};

import { msg } from '@lingui/core/macro';

import { FONT_FAMILIES } from '~/global/fonts';
import { drawClipped } from '~/graphics/canvasState';
import { createRect, createSquare, getRectCenter, insetRect } from '~/graphics/geometry';
import { drawGuillocheRosette, drawGuillocheWaves } from '~/graphics/materials/guilloche';
import { drawWithUnevenInk } from '~/graphics/materials/unevenInk';
import { createPaint } from '~/graphics/paint';
import { createRectPath } from '~/graphics/paths';
import { drawArcText } from '~/graphics/typography/arcText';
import { drawTextBoxes } from '~/graphics/typography/textBoxes';
import { getOption } from '~/tools/shared/getOption';

import { createEngravingShader } from './engraving';
import { drawPostmark, getPostmarkCenter } from './postmark';
import { createShapePath, getDesignRect } from './stampShapes';

export const ENGRAVING_INKS = [
    { id: 'blue', title: msg`Prussian blue`, color: '#1C3A63' },
    { id: 'carmine', title: msg`Carmine`, color: '#8E1F2F' },
    { id: 'green', title: msg`Myrtle green`, color: '#1D4D3B' },
    { id: 'violet', title: msg`Violet`, color: '#4B2C66' },
    { id: 'sepia', title: msg`Sepia`, color: '#4A3020' },
];

const PAPER_COLOR = '#F5EDD8';
const FRAME_WIDTH_PX = 104;
const BANNER_HEIGHT_PX = 176;
const RING_WIDTH_PX = 250;
const VIGNETTE_CORNER_RADIUS_PX = 420;
const MEDALLION_RADIUS_PX = 196;
const FADED_RADIUS_PX = 330;
const CORNER_ROSETTE_RADIUS_PX = 70;

const INSCRIPTION = {
    fontFamily: FONT_FAMILIES.letterBold,
    fontSize: 140,
    letterSpacing: 18,
    lineHeight: 1,
    align: 'center',
};
const DENOMINATION = { fontFamily: FONT_FAMILIES.heading, fontSize: 170, lineHeight: 1, align: 'center' };

function getPhotoRect(shape) {
    if (shape.isRound) {
        return { ...insetRect(getDesignRect(shape), RING_WIDTH_PX), isRound: true };
    }
    const rect = insetRect(getDesignRect(shape), FRAME_WIDTH_PX);
    return { ...rect, y: rect.y + BANNER_HEIGHT_PX, height: rect.height - BANNER_HEIGHT_PX };
}

// A band of ink and a line of bare paper set a panel off from the guilloche around it.
function drawPanel(canvas, path, { inkColor, fillColor }) {
    canvas.drawPath(path, createPaint({ color: inkColor, strokeWidth: 48 }));
    canvas.drawPath(path, createPaint({ color: PAPER_COLOR, strokeWidth: 24 }));
    canvas.drawPath(path, createPaint({ color: inkColor, strokeWidth: 10 }));
    canvas.drawPath(path, createPaint({ color: fillColor }));
}

function drawGuillocheFrame(canvas, shape, inkColor) {
    const rect = insetRect(getDesignRect(shape), 12);
    const path = createShapePath(shape, rect);
    const opacity = shape.isRound ? 0.25 : 0.85;
    drawPanel(canvas, path, { inkColor, fillColor: inkColor });
    drawClipped(canvas, path, () =>
        drawGuillocheWaves(canvas, rect, { color: PAPER_COLOR, opacity, lineWidth: 2.6, spacing: 15 }),
    );
}

function drawVignette(canvas, photo, shape, inkColor) {
    const rect = getPhotoRect(shape);
    const cornerRadius = shape.isRound ? rect.width / 2 : VIGNETTE_CORNER_RADIUS_PX;
    const path = createRectPath(rect, cornerRadius);
    const beadPath = createRectPath(insetRect(rect, -32), cornerRadius + 32);

    canvas.drawPath(beadPath, createPaint({ color: inkColor, strokeWidth: 40 }));
    drawPanel(canvas, path, { inkColor, fillColor: PAPER_COLOR });
    canvas.drawPath(beadPath, createPaint({ color: PAPER_COLOR, strokeWidth: 18, dashIntervals: [0.1, 29] }));
    canvas.drawPath(path, createPaint({ shader: createEngravingShader(photo, rect, inkColor) }));
}

function drawRosette(canvas, center, radius, inkColor) {
    drawPanel(canvas, createRectPath(createSquare(center, radius), radius), { inkColor, fillColor: inkColor });
    drawGuillocheRosette(canvas, { center, radius, color: PAPER_COLOR, lineWidth: radius / 70 });
}

function drawMedallion(canvas, center, denomination, inkColor) {
    const tabletRect = createSquare(center, 0.68 * MEDALLION_RADIUS_PX);
    drawRosette(canvas, center, MEDALLION_RADIUS_PX, inkColor);
    if (denomination) {
        canvas.drawOval(tabletRect, createPaint({ color: PAPER_COLOR }));
        drawTextBoxes(canvas, [{ text: denomination, ...insetRect(tabletRect, 22), ...DENOMINATION, color: inkColor }]);
    }
}

function drawBannerLettering(canvas, { x, y, width, height }, { inscription, denomination }, inkColor) {
    const bannerRect = { x: x + 230, y: y + 52, width: width - 460, height: BANNER_HEIGHT_PX - 30 };
    const medallionInset = MEDALLION_RADIUS_PX + 20;

    drawPanel(canvas, createRectPath(bannerRect, 16), { inkColor, fillColor: PAPER_COLOR });
    drawTextBoxes(canvas, [{ text: inscription, ...insetRect(bannerRect, 30, 0), ...INSCRIPTION, color: inkColor }]);
    for (const rosetteX of [x + 120, x + width - 120]) {
        drawRosette(canvas, { x: rosetteX, y: getRectCenter(bannerRect).y }, CORNER_ROSETTE_RADIUS_PX, inkColor);
    }
    for (const medallionX of [x + medallionInset, x + width - medallionInset]) {
        drawMedallion(canvas, { x: medallionX, y: y + height - medallionInset }, denomination, inkColor);
    }
}

function drawRingLettering(canvas, designRect, { inscription, denomination }, inkColor) {
    const center = getRectCenter(designRect);
    const radius = designRect.width / 2 - 0.44 * RING_WIDTH_PX;
    drawArcText(
        canvas,
        inscription,
        { center, radius, sweepDegrees: 240 },
        { ...INSCRIPTION, letterSpacing: 40, color: PAPER_COLOR },
    );
    drawMedallion(
        canvas,
        { x: center.x, y: designRect.y + designRect.height - MEDALLION_RADIUS_PX },
        denomination,
        inkColor,
    );
}

function drawDesign(canvas, { photo, shape, texts, inkId }) {
    const inkColor = getOption(ENGRAVING_INKS, inkId).color;
    const drawLettering = shape.isRound ? drawRingLettering : drawBannerLettering;

    drawWithUnevenInk(canvas, { bounds: createRect(shape), unevenness: 0.1, grainSize: 2 }, () => {
        drawGuillocheFrame(canvas, shape, inkColor);
        drawVignette(canvas, photo, shape, inkColor);
        drawLettering(canvas, getDesignRect(shape), texts, inkColor);
    });
}

function drawCancellation(canvas, params, shape) {
    // The postmark's lettering would be lost among the engraved lines, so they fade under it.
    const { x, y } = getPostmarkCenter(params, shape);
    canvas.drawCircle(
        x,
        y,
        FADED_RADIUS_PX,
        createPaint({ color: PAPER_COLOR, opacity: 0.5, blurSigma: FADED_RADIUS_PX / 3 }),
    );
    drawPostmark(canvas, params, { bounds: createRect(shape), picturePath: createShapePath(shape, getPhotoRect(shape)) });
}

export const ENGRAVED_STYLE = {
    id: 'engraved',
    title: msg`Engraved`,
    isPro: true,
    paperColor: PAPER_COLOR,
    getPhotoRect,
    listOccludedRects: () => [],
    drawDesign,
    drawCancellation,
};

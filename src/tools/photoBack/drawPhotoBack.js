import { msg } from '@lingui/core/macro';

import { drawRotated, drawScaled } from '~/graphics/canvasState';
import { createRect, getLongEdge, getRectCenter, insetRect } from '~/graphics/geometry';
import { createLinenShader, getDyedLinenColor } from '~/graphics/materials/linen';
import { drawRaisedCard } from '~/graphics/materials/shadows';
import { fillAroundRects, getOccludedRect } from '~/graphics/occlusion';
import { createPaint } from '~/graphics/paint';
import { createRectPath } from '~/graphics/paths';
import { drawPhoto } from '~/graphics/photoPlacement';
import { getOption } from '~/tools/shared/getOption';
import { getShownDate } from '~/tools/shared/prints/printDate';

import { ARCHIVE_STYLE } from './archiveStyle';
import { getBackRect, getPairLayout, getTiltDegrees } from './backLayout';
import { LAB_PRINT_STYLE } from './labPrintStyle';
import { RULED_STYLE } from './ruledStyle';

export const BACK_STYLES = [LAB_PRINT_STYLE, RULED_STYLE, ARCHIVE_STYLE];

/** In the order of the PDF's pages. */
export const SIDES = [
    { title: msg`Front`, drawSide: drawFront },
    { title: msg({ message: 'Back', context: 'side of a card' }), drawSide: drawBack },
];

const TILT_OFFSETS_PX = [-44, 36];

function drawFront(canvas, rect, { photos, bleedRect }) {
    drawPhoto(canvas, photos[0], rect, { bounds: insetRect(rect, bleedRect.x) });
}

function drawBack(canvas, rect, { photos, params, bleedRect }) {
    const backRect = getBackRect(rect);
    const page = {
        rect: backRect,
        bleedRect: insetRect(backRect, Math.floor((bleedRect.x * backRect.width) / rect.width)),
    };
    const content = { photo: photos[0], notes: params.notes.trim(), date: getShownDate(params), locale: params.locale };

    drawScaled(canvas, backRect, rect, () => getOption(BACK_STYLES, params.styleId).drawBack(canvas, page, content));
}

function drawPair(canvas, context) {
    const [photo] = context.photos;
    const { cornerRadius, linenLightness } = getOption(BACK_STYLES, context.params.styleId);
    const cards = getPairLayout(photo).rects.map((rect, sideIndex) => ({
        ...SIDES[sideIndex],
        rect,
        tiltDegrees: getTiltDegrees(TILT_OFFSETS_PX[sideIndex], getLongEdge(rect)),
    }));
    const occludedRects = cards.map(({ rect, tiltDegrees }) => getOccludedRect(rect, { tiltDegrees, cornerRadius }));
    const shader = createLinenShader(context.outputSize, getDyedLinenColor(context.params.tintHex, linenLightness));

    fillAroundRects(canvas, context.outputSize, occludedRects, createPaint({ shader }));
    for (const { rect, tiltDegrees, drawSide } of cards) {
        drawRotated(canvas, tiltDegrees, getRectCenter(rect), () =>
            drawRaisedCard(canvas, createRectPath(rect, cornerRadius), () => drawSide(canvas, rect, context)),
        );
    }
}

/** Draws one side to the edges of a PDF page, both sides on a table, or the back alone. */
export function drawPhotoBack(canvas, context) {
    const pageRect = createRect(context.outputSize);
    if (context.outputFormat === 'pdf') {
        SIDES[context.pageIndex].drawSide(canvas, pageRect, context);
    } else if (context.params.isFrontShown) {
        drawPair(canvas, context);
    } else {
        drawBack(canvas, pageRect, context);
    }
}

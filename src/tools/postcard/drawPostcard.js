import { drawClipped } from '~/graphics/canvasState';
import { createRect, offsetRect } from '~/graphics/geometry';
import { drawPaper } from '~/graphics/materials/paper';
import { drawShadow } from '~/graphics/materials/shadows';
import { PAGE_SIZES } from '~/graphics/outputFormats';
import { createRectPath } from '~/graphics/paths';
import { getOption } from '~/tools/shared/getOption';

import { AIR_MAIL_STYLE } from './airMailStyle';
import { CLASSIC_STYLE } from './classicStyle';
import { GILDED_STYLE } from './gildedStyle';
import { GREETINGS_STYLE } from './greetingsStyle';
import { drawPostcardBack } from './postcardBack';
import { CARD_RECT } from './postcardLayout';
import { SEPIA_STYLE } from './sepiaStyle';
import { TRAVEL_POSTER_STYLE } from './travelPosterStyle';

export const POSTCARD_STYLES = [
    CLASSIC_STYLE,
    AIR_MAIL_STYLE,
    SEPIA_STYLE,
    GREETINGS_STYLE,
    TRAVEL_POSTER_STYLE,
    GILDED_STYLE,
];

const BACKDROP_COLOR = '#CFC6B6';
const BACKDROP_MARGIN_PX = 90;
const BOTH_SIDES_SIZE = {
    width: CARD_RECT.width + 2 * BACKDROP_MARGIN_PX,
    height: 2 * CARD_RECT.height + 3 * BACKDROP_MARGIN_PX,
};

/** Returns the size of one side for a PDF page, and of both sides for a picture. */
export function getPostcardOutputSize({ outputFormat }) {
    return outputFormat === 'pdf' ? PAGE_SIZES.postcard : BOTH_SIDES_SIZE;
}

/** Returns the photo's frame in output pixels, or null on the PDF page of the back. */
export function getPostcardPhotoFrame({ params, outputFormat, pageIndex }) {
    const rect = getOption(POSTCARD_STYLES, params.styleId).getPhotoRect(params.caption.trim());
    if (outputFormat === 'pdf') {
        return pageIndex === 0 ? { photoIndex: 0, rect } : null;
    }
    return { photoIndex: 0, rect: offsetRect(rect, BACKDROP_MARGIN_PX) };
}

function listSides(canvas, style, { photos: [photo, stamp], params }) {
    return [
        { paperColor: style.paperColor, drawFace: () => style.drawFront(canvas, photo, params.caption.trim()) },
        { paperColor: style.back.paperColor, drawFace: () => drawPostcardBack(canvas, style.back, { ...params, stamp }) },
    ];
}

function drawSide(canvas, { paperColor, drawFace }, outline) {
    drawPaper(canvas, outline, { color: paperColor });
    drawClipped(canvas, outline, drawFace);
}

/** Draws one side to the edges of a PDF page, or the front above the back in a picture. */
export function drawPostcard(canvas, context) {
    const style = getOption(POSTCARD_STYLES, context.params.styleId);
    const sides = listSides(canvas, style, context);
    if (context.outputFormat === 'pdf') {
        drawSide(canvas, sides[context.pageIndex], createRectPath(CARD_RECT));
        return;
    }

    const outline = style.createOutline();
    drawPaper(canvas, createRectPath(createRect(context.outputSize)), { color: BACKDROP_COLOR, grainSize: 3 });
    sides.forEach((side, sideIndex) => {
        canvas.save();
        canvas.translate(BACKDROP_MARGIN_PX, BACKDROP_MARGIN_PX + sideIndex * (CARD_RECT.height + BACKDROP_MARGIN_PX));
        drawShadow(canvas, outline, { elevation: 16 });
        drawSide(canvas, side, outline);
        canvas.restore();
    });
}

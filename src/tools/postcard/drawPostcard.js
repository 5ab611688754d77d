import { drawClipped } from '~/graphics/canvasState';
import { createRect } from '~/graphics/geometry';
import { PAGE_SIZES } from '~/graphics/outputFormats';
import { drawPaper, drawShadow } from '~/graphics/paper';
import { createRectPath } from '~/graphics/paths';

import { drawPostcardBack } from './postcardBack';
import { CARD_RECT } from './postcardLayout';
import { AIR_MAIL_POSTCARD } from './styles/airMail';
import { CLASSIC_POSTCARD } from './styles/classic';
import { GILDED_POSTCARD } from './styles/gilded';
import { GREETINGS_POSTCARD } from './styles/greetings';
import { SEPIA_POSTCARD } from './styles/sepia';
import { TRAVEL_POSTER_POSTCARD } from './styles/travelPoster';

export const POSTCARD_STYLES = [
    CLASSIC_POSTCARD,
    AIR_MAIL_POSTCARD,
    SEPIA_POSTCARD,
    GREETINGS_POSTCARD,
    TRAVEL_POSTER_POSTCARD,
    GILDED_POSTCARD,
];

const BACKDROP_COLOR = '#CFC6B6';
const BACKDROP_MARGIN_PX = 90;
const BOTH_SIDES_SIZE = {
    width: CARD_RECT.width + 2 * BACKDROP_MARGIN_PX,
    height: 2 * CARD_RECT.height + 3 * BACKDROP_MARGIN_PX,
};

function getStyle({ styleId }) {
    return POSTCARD_STYLES.find(style => style.id === styleId);
}

/** Returns the size of one side for a PDF page, and of both sides for a picture. */
export function getPostcardOutputSize({ outputFormat }) {
    return outputFormat === 'pdf' ? PAGE_SIZES.postcard : BOTH_SIDES_SIZE;
}

/** Returns the photo's frame in output pixels, or null on the PDF page of the back. */
export function getPostcardPhotoFrame({ params, outputFormat, pageIndex }) {
    const rect = getStyle(params).getPhotoRect(params.caption.trim());
    if (outputFormat === 'pdf') {
        return pageIndex === 0 ? { photoIndex: 0, rect } : null;
    }
    return { photoIndex: 0, rect: { ...rect, x: rect.x + BACKDROP_MARGIN_PX, y: rect.y + BACKDROP_MARGIN_PX } };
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
    const style = getStyle(context.params);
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

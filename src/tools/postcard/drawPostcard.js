import { createRectTransform, mapRect } from '~/graphics/affineTransform';
import { drawClipped, drawScaled } from '~/graphics/canvasState';
import { convertToFractionRect, insetRect } from '~/graphics/geometry';
import { drawPaper } from '~/graphics/materials/paper';
import { drawShadow } from '~/graphics/materials/shadows';
import { createRectPath } from '~/graphics/paths';
import { getOption } from '~/tools/shared/getOption';

import { AIR_MAIL_STYLE } from './airMailStyle';
import { CLASSIC_STYLE } from './classicStyle';
import { GILDED_STYLE } from './gildedStyle';
import { GREETINGS_STYLE } from './greetingsStyle';
import { drawPostcardBack } from './postcardBack';
import { getCardRect, getPostcardLayout } from './postcardLayout';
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

// In version 1, two styles printed their `stockCaption` in place of a blank one.
function getCaption({ caption, styleId, hasStockCaption }) {
    const { stockCaption = '' } = getOption(POSTCARD_STYLES, styleId);
    return caption.trim() || (hasStockCaption ? stockCaption : '');
}

/** Returns the photo's frame in output pixels, or null on the PDF page of the back. */
export function getPostcardPhotoFrame(context) {
    const { params, outputFormat, pageIndex } = context;
    if (outputFormat === 'pdf' && pageIndex > 0) {
        return null;
    }
    const cardRect = getCardRect(params);
    const photoRect = getOption(POSTCARD_STYLES, params.styleId).getPhotoRect(cardRect, getCaption(params));
    const [frontRect] = getPostcardLayout(context).sideRects;
    return { photoIndex: 0, rect: mapRect(createRectTransform(frontRect), convertToFractionRect(photoRect, cardRect)) };
}

// What a style draws from. Its `rect` and `bleedRect` are in the card's own units.
function createCard({ photos: [photo, stamp], params, bleedRect }) {
    const rect = getCardRect(params);
    const texts = { caption: getCaption(params), message: params.message.trim(), address: params.address };
    return { rect, bleedRect: insetRect(rect, bleedRect.x), photo, stamp, locale: params.locale, ...texts };
}

function listSides(canvas, style, card) {
    return [
        { paperColor: style.paperColor, drawFace: () => style.drawFront(canvas, card) },
        { paperColor: style.back.paperColor, drawFace: () => drawPostcardBack(canvas, style.back, card) },
    ];
}

function drawSide(canvas, { paperColor, drawFace }, outline) {
    drawPaper(canvas, outline, { color: paperColor });
    drawClipped(canvas, outline, drawFace);
}

/** Draws one side to the edges of the page, or both sides on a table. */
export function drawPostcard(canvas, context) {
    const style = getOption(POSTCARD_STYLES, context.params.styleId);
    const card = createCard(context);
    const sides = listSides(canvas, style, card);
    const { sideRects } = getPostcardLayout(context);
    if (sideRects.length === 1) {
        const outline = createRectPath(card.bleedRect);
        drawScaled(canvas, card.rect, sideRects[0], () => drawSide(canvas, sides[context.pageIndex], outline));
        return;
    }

    const outline = style.createOutline(card.rect);
    drawPaper(canvas, createRectPath(context.bleedRect), { color: BACKDROP_COLOR, grainSize: 3 });
    sides.forEach((side, sideIndex) =>
        drawScaled(canvas, card.rect, sideRects[sideIndex], () => {
            drawShadow(canvas, outline, { elevation: 16 });
            drawSide(canvas, side, outline);
        }),
    );
}

import { msg } from '@lingui/core/macro';

import { FONT_FAMILIES } from '~/global/fonts';
import { getI18n } from '~/global/locale';
import { drawRotated } from '~/graphics/canvasState';
import { fitRect, getRectCenter, insetRect } from '~/graphics/geometry';
import { drawWithUnevenInk } from '~/graphics/materials/unevenInk';
import { createDropShadowFilter, createPaint } from '~/graphics/paint';
import { drawImage } from '~/graphics/shaders';
import { drawText } from '~/graphics/typography/text';
import { drawTextBoxes } from '~/graphics/typography/textBoxes';
import { layoutColumns } from '~/graphics/typography/textColumns';

import { drawAddress, layoutAddress } from './postcardAddress';
import { isPortrait } from './postcardLayout';

const STAMP_TILT_DEGREES = 2.5;
const STAMP_SHADOW = { offsetY: 2, sigma: 2.5, color: '#1C140C70' };

// `minFontSize` is just over 9 pt on the smallest card.
export const HANDWRITING = { fontFamily: FONT_FAMILIES.handwriting, fontSize: 78, minFontSize: 38, lineHeight: 1.16 };
const SUBHEADING = { fontFamily: FONT_FAMILIES.letterItalic, fontSize: 38 };
const SMALL_PRINT = { fontFamily: FONT_FAMILIES.condensed, fontSize: 26, letterSpacing: 7, align: 'center' };

/** Returns the parts of the back: the message lies left of the address, or on a portrait card below it. */
export function getBackLayout(cardRect) {
    const { width, height } = cardRect;
    if (isPortrait(cardRect)) {
        return {
            headingRect: { x: 100, y: 76, width: 600, height: 140 },
            addressRect: { x: 300, y: 470, width: 800, height: 460 },
            dividerRect: { x: 100, y: 1019, width: 1000, height: 3 },
            messageRect: { x: 100, y: 1060, width: 1000, height: height - 1140 },
        };
    }
    const dividerX = 0.55 * width;
    return {
        headingRect: { x: 100, y: 76, width: width - 700, height: 140 },
        addressRect: { x: dividerX + 60, y: 540, width: width - dividerX - 160, height: 500 },
        dividerRect: { x: dividerX - 1.5, y: 330, width: 3, height: 750 },
        messageRect: { x: 100, y: 330, width: dividerX - 160, height: 750 },
    };
}

function drawPrintedForm(canvas, { inkColor: color, heading, subheading }, { headingRect, dividerRect }, i18n) {
    canvas.drawRect(dividerRect, createPaint({ color }));
    drawTextBoxes(canvas, [
        { ...headingRect, color, ...heading, text: i18n._(heading.text) },
        { text: subheading ? i18n._(subheading) : '', ...headingRect, x: 104, y: 206, height: 56, ...SUBHEADING, color },
    ]);
}

function drawAddressRules(canvas, { x, width }, { rulePositions, paragraphs }, color, i18n) {
    const paint = createPaint({ color, opacity: 0.6, strokeWidth: 2 });
    rulePositions.forEach(y => canvas.drawLine(x, y, x + width, y, paint));
    if (paragraphs.length === 0) {
        const rect = { x, y: rulePositions.at(-1) + 18, width, height: 32 };
        drawTextBoxes(canvas, [{ text: i18n._(msg`THIS SPACE FOR THE ADDRESS`), ...rect, ...SMALL_PRINT, color }]);
    }
}

function drawStampBox(canvas, cardRect, color, i18n) {
    const rect = { x: cardRect.width - 350, y: 100, width: 250, height: 300 };
    canvas.drawRect(rect, createPaint({ color, strokeWidth: 5, dashIntervals: [0.1, 12.4] }));
    canvas.drawRect(insetRect(rect, 14), createPaint({ color, strokeWidth: 1.5 }));
    drawTextBoxes(canvas, [{ text: i18n._(msg`PLACE\nSTAMP\nHERE`), ...rect, ...SMALL_PRINT, color }]);
}

function drawAffixedStamp(canvas, cardRect, stamp) {
    const rect = fitRect(stamp, { x: cardRect.width - 490, y: 84, width: 410, height: 400 });
    const imageFilter = createDropShadowFilter(STAMP_SHADOW);
    drawRotated(canvas, STAMP_TILT_DEGREES, getRectCenter(rect), () =>
        drawImage(canvas, stamp.image, rect, { imageFilter }),
    );
}

/** Draws the divided back of `card` in the colours and lettering of a style's `back`. */
export function drawPostcardBack(canvas, back, card) {
    const i18n = getI18n(card.locale);
    const layout = getBackLayout(card.rect);
    const penStyle = { ...HANDWRITING, color: back.penColor };
    const addressLayout = layoutAddress(card.address, layout.addressRect, penStyle);

    drawWithUnevenInk(canvas, { bounds: card.rect, unevenness: 0.2, grainSize: 1.5 }, () => {
        drawPrintedForm(canvas, back, layout, i18n);
        drawAddressRules(canvas, layout.addressRect, addressLayout, back.inkColor, i18n);
    });
    back.drawBorder?.(canvas, card);
    for (const { text, rect, style } of layoutColumns(card.message, layout.messageRect, penStyle)) {
        drawText(canvas, text, rect, style);
    }
    drawAddress(canvas, addressLayout);
    if (card.stamp) {
        drawAffixedStamp(canvas, card.rect, card.stamp);
    } else {
        drawStampBox(canvas, card.rect, back.inkColor, i18n);
    }
}

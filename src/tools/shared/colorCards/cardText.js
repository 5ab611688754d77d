import { convertHexToBytes } from '~/color/hex';
import { FONT_FAMILIES } from '~/global/fonts';
import { createRowBelow } from '~/graphics/rectLayout';
import { drawText } from '~/graphics/typography/text';

import { CARD_COLORS } from './cardStock';

const NAME_HEIGHT_PX = 70;
const VALUES_HEIGHT_PX = 110;
const CAPTION_LETTER_SPACING_PX = 8;

export const COLOR_LABEL_HEIGHT_PX = NAME_HEIGHT_PX + VALUES_HEIGHT_PX;

const SINGLE_LINE = { color: CARD_COLORS.ink, maxLineCount: 1, verticalAlign: 'center' };

export const TEXT_STYLES = {
    title: { ...SINGLE_LINE, fontFamily: FONT_FAMILIES.headingLight, fontSize: 120 },
    display: { ...SINGLE_LINE, fontFamily: FONT_FAMILIES.headingLight, fontSize: 180 },
    name: { ...SINGLE_LINE, fontFamily: FONT_FAMILIES.heading, fontSize: 48 },
    values: { ...SINGLE_LINE, fontFamily: FONT_FAMILIES.printed, fontSize: 38, lineHeight: 1.35 },
    note: { ...SINGLE_LINE, fontFamily: FONT_FAMILIES.letterItalic, fontSize: 56, color: CARD_COLORS.mutedInk },
};

/** Formats a colour's hex and RGB values on two lines. */
export function formatColorValues(hex) {
    return `${hex}\nRGB ${convertHexToBytes(hex).join(' ')}`;
}

/** Draws a colour's name over its hex and RGB values, centred vertically in `rect`. */
export function drawColorLabel(canvas, { name, hex }, rect) {
    const nameRect = { ...rect, y: rect.y + (rect.height - COLOR_LABEL_HEIGHT_PX) / 2, height: NAME_HEIGHT_PX };
    const valuesRect = createRowBelow(nameRect, VALUES_HEIGHT_PX);
    drawText(canvas, name, nameRect, TEXT_STYLES.name);
    drawText(canvas, formatColorValues(hex), valuesRect, { ...TEXT_STYLES.values, color: CARD_COLORS.mutedInk });
}

/** Draws one line of letter-spaced capitals. */
export function drawCaption(canvas, text, rect, style) {
    drawText(canvas, text.toUpperCase(), rect, {
        ...TEXT_STYLES.values,
        color: CARD_COLORS.mutedInk,
        letterSpacing: CAPTION_LETTER_SPACING_PX,
        ...style,
    });
}

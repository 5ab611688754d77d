import { CHINESE_HANDWRITING_FAMILY, FONT_FAMILIES } from '~/global/fonts';

import { getGraphicsService } from '../graphicsService';
import { listChineseLetters } from './chineseRuns';

// A Chinese character fills its em, and a Latin letter does not. Each scale gives both the same apparent size.
const CHINESE_FACES = {
    [FONT_FAMILIES.heading]: { scale: 0.92, isBold: true },
    [FONT_FAMILIES.headingLight]: { scale: 0.92 },
    [FONT_FAMILIES.letter]: { scale: 0.92 },
    [FONT_FAMILIES.letterItalic]: { scale: 0.9 },
    [FONT_FAMILIES.letterBold]: { scale: 0.92, isBold: true },
    [FONT_FAMILIES.letterBoldItalic]: { scale: 0.9, isBold: true },
    [FONT_FAMILIES.handwriting]: { scale: 0.82, isHandwritten: true },
    [FONT_FAMILIES.printed]: { scale: 0.92 },
    [FONT_FAMILIES.printedBold]: { scale: 0.92, isBold: true },
    [FONT_FAMILIES.condensed]: { scale: 1, isBold: true },
    [FONT_FAMILIES.condensedBold]: { scale: 0.96, isBold: true },
    [FONT_FAMILIES.script]: { scale: 0.95, isHandwritten: true },
};

// The handwriting has the characters of GB 2312. Traditional Chinese or Japanese would alternate between two fonts.
const MAX_MISSING_GLYPH_FRACTION = 0.1;

function hasHandwrittenGlyphs(text) {
    const typeface = getGraphicsService().getTypeface(CHINESE_HANDWRITING_FAMILY);
    const letters = listChineseLetters(text);
    if (!typeface || letters.length === 0) {
        return false;
    }
    const missingGlyphIds = typeface.getGlyphIDs(letters.join(''), letters.length).filter(glyphId => glyphId === 0);
    return missingGlyphIds.length <= MAX_MISSING_GLYPH_FRACTION * letters.length;
}

/** Returns the `{ scale, isBold, isHandwritten }` with which the Chinese of `text` matches the Latin `fontFamily`. */
export function getChineseFace(fontFamily, text) {
    const { scale, isBold = false, isHandwritten = false } = CHINESE_FACES[fontFamily];
    return { scale, isBold, isHandwritten: isHandwritten && hasHandwrittenGlyphs(text) };
}

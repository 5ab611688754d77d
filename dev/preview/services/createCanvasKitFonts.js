import { Skia } from '@shopify/react-native-skia';

import { FONT_FAMILIES } from '~/global/fonts';
import { createFontRegistry } from '~/graphics/createFontRegistry';

// CanvasKit has no system fonts. These families stand in for them, each for the characters that its pattern matches.
const FALLBACK_PATTERNS = {
    NotoColorEmoji: /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u,
    NotoNaskhArabic: /[\u0600-\u06ff]/,
    NotoSerifHebrew: /[\u0590-\u05ff]/,
    NotoSerifSC: /[\u2190-\u26ff\u2e80-\u9fff\uff00-\uffef]/,
};

/**
 * Creates the font half of a graphics service on CanvasKit. The fallback files total 55 MB, so the synchronous
 * `readFallbackFont(fontFamily)` is called only when a text first needs that family.
 */
export function createCanvasKitFonts(readFallbackFont) {
    const { fontProvider, getTypeface, ...registry } = createFontRegistry();

    function registerFont(fontFamily, bytes) {
        registry.registerFont(fontFamily, Skia.Data.fromBytes(bytes));
    }

    function loadFallbackFamily(fontFamily) {
        if (!getTypeface(fontFamily)) {
            registerFont(fontFamily, readFallbackFont(fontFamily));
        }
        return fontFamily;
    }

    function resolveFontFamilies(fontFamily, text) {
        const fallbackFamilies = Object.keys(FALLBACK_PATTERNS).filter(family => FALLBACK_PATTERNS[family].test(text));
        // The letter font has the widest coverage of the bundled ones: Greek, Cyrillic and Vietnamese.
        return [fontFamily, ...fallbackFamilies.map(loadFallbackFamily), FONT_FAMILIES.letter];
    }

    function resolveChineseFontFamily({ isBold }) {
        return loadFallbackFamily(isBold ? 'NotoSerifSCBold' : 'NotoSerifSC');
    }

    return { fontProvider, getTypeface, registerFont, resolveFontFamilies, resolveChineseFontFamily };
}

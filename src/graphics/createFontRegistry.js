import { Skia } from '@shopify/react-native-skia';

/** Creates the `fontProvider` of a graphics service, which also keeps each typeface for glyph queries. */
export function createFontRegistry() {
    const fontProvider = Skia.TypefaceFontProvider.Make();
    const typefaces = new Map();

    function registerFont(fontFamily, data) {
        typefaces.set(fontFamily, Skia.Typeface.MakeFreeTypeFaceFromData(data));
        fontProvider.registerFont(typefaces.get(fontFamily), fontFamily);
    }

    return { fontProvider, registerFont, getTypeface: fontFamily => typefaces.get(fontFamily) };
}

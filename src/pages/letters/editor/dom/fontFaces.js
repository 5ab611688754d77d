import { formatFontFaceRule } from '~/letters/fontRuns';

// A web view does not see the app's fonts. In its bundle, a font asset is a URL.
const FONT_FACES = [
    { url: require('@expo-google-fonts/eb-garamond/400Regular/EBGaramond_400Regular.ttf') },
    { url: require('@expo-google-fonts/eb-garamond/400Regular_Italic/EBGaramond_400Regular_Italic.ttf'), isItalic: true },
    { url: require('@expo-google-fonts/eb-garamond/700Bold/EBGaramond_700Bold.ttf'), isBold: true },
    {
        url: require('@expo-google-fonts/eb-garamond/700Bold_Italic/EBGaramond_700Bold_Italic.ttf'),
        isBold: true,
        isItalic: true,
    },
];

/** The CSS that declares the font family of letterPage.css. */
export const FONT_FACE_RULES = FONT_FACES.map(formatFontFaceRule).join('\n');

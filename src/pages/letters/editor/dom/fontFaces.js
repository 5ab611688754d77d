// A web view does not see the app's fonts. In its bundle, a font asset is a URL.
const FONT_FACES = [
    ['normal', 400, require('@expo-google-fonts/eb-garamond/400Regular/EBGaramond_400Regular.ttf')],
    ['italic', 400, require('@expo-google-fonts/eb-garamond/400Regular_Italic/EBGaramond_400Regular_Italic.ttf')],
    ['normal', 700, require('@expo-google-fonts/eb-garamond/700Bold/EBGaramond_700Bold.ttf')],
    ['italic', 700, require('@expo-google-fonts/eb-garamond/700Bold_Italic/EBGaramond_700Bold_Italic.ttf')],
];

/** The CSS that declares the font family of sheet.css. */
export const FONT_FACE_RULES = FONT_FACES.map(
    ([style, weight, url]) =>
        `@font-face { font-family: 'EB Garamond'; font-style: ${style}; font-weight: ${weight}; src: url('${url}'); }`,
).join('\n');

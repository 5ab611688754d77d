import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Skia } from '@shopify/react-native-skia';

import { CHINESE_HANDWRITING_FAMILY, FONT_FAMILIES } from '~/global/fonts';
import { createPixelShader } from '~/graphics/shaders';

import { createCanvasKitFonts } from '../../dev/preview/services/createCanvasKitFonts';

// Jest replaces a required asset with a number, so the font files are read by path.
const FONT_DIRECTORY = path.resolve(__dirname, '../../node_modules/@expo-google-fonts');
const FONT_PATHS = {
    [FONT_FAMILIES.heading]: 'fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
    [FONT_FAMILIES.headingLight]: 'fraunces/300Light/Fraunces_300Light.ttf',
    [FONT_FAMILIES.letter]: 'eb-garamond/400Regular/EBGaramond_400Regular.ttf',
    [FONT_FAMILIES.letterItalic]: 'eb-garamond/400Regular_Italic/EBGaramond_400Regular_Italic.ttf',
    [FONT_FAMILIES.letterBold]: 'eb-garamond/700Bold/EBGaramond_700Bold.ttf',
    [FONT_FAMILIES.letterBoldItalic]: 'eb-garamond/700Bold_Italic/EBGaramond_700Bold_Italic.ttf',
    [FONT_FAMILIES.handwriting]: 'caveat/500Medium/Caveat_500Medium.ttf',
    [FONT_FAMILIES.printed]: 'courier-prime/400Regular/CourierPrime_400Regular.ttf',
    [FONT_FAMILIES.printedBold]: 'courier-prime/700Bold/CourierPrime_700Bold.ttf',
    [FONT_FAMILIES.condensed]: 'oswald/400Regular/Oswald_400Regular.ttf',
    [FONT_FAMILIES.condensedBold]: 'oswald/700Bold/Oswald_700Bold.ttf',
    [FONT_FAMILIES.script]: 'yellowtail/400Regular/Yellowtail_400Regular.ttf',
    [CHINESE_HANDWRITING_FAMILY]: 'ma-shan-zheng/400Regular/MaShanZheng_400Regular.ttf',
    NotoColorEmoji: 'noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf',
    NotoNaskhArabic: 'noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf',
    NotoSerifHebrew: 'noto-serif-hebrew/400Regular/NotoSerifHebrew_400Regular.ttf',
    NotoSerifSC: 'noto-serif-sc/400Regular/NotoSerifSC_400Regular.ttf',
    NotoSerifSCBold: 'noto-serif-sc/800ExtraBold/NotoSerifSC_800ExtraBold.ttf',
};

/** Returns the bytes of the file of `fontFamily`. */
export function readFont(fontFamily) {
    return new Uint8Array(readFileSync(path.join(FONT_DIRECTORY, FONT_PATHS[fontFamily])));
}

// CanvasKit never frees a registered font, so the services of one test file share theirs.
let sharedFonts;

function registerFonts(fontFamilies) {
    const { getTypeface, registerFont } = getSharedFonts();
    fontFamilies
        .filter(fontFamily => !getTypeface(fontFamily))
        .forEach(fontFamily => registerFont(fontFamily, readFont(fontFamily)));
}

function getSharedFonts() {
    if (!sharedFonts) {
        sharedFonts = createCanvasKitFonts(readFont);
        registerFonts(Object.values(FONT_FAMILIES));
    }
    return sharedFonts;
}

/**
 * Creates a graphics service on CanvasKit's CPU surfaces. Skia and the Latin fonts load synchronously at the first draw, so
 * a test that draws nothing loads neither.
 */
export function createTestGraphics() {
    return {
        createSurface: (width, height) => Skia.Surface.Make(width, height),
        createSrgbShader: (...args) => createPixelShader(...args),
        get fontProvider() {
            return getSharedFonts().fontProvider;
        },
        getTypeface: fontFamily => getSharedFonts().getTypeface(fontFamily),
        resolveFontFamilies: (...args) => getSharedFonts().resolveFontFamilies(...args),
        resolveChineseFontFamily: (...args) => getSharedFonts().resolveChineseFontFamily(...args),
        loadFonts: async fontAssets => registerFonts(Object.keys(fontAssets)),
        waitUntilGpuAvailable: async () => {},
    };
}

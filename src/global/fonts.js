/** Family names of the bundled fonts, for React Native text and for Skia. Each file is its own family. */
export const FONT_FAMILIES = {
    heading: 'Fraunces-SemiBold',
    headingLight: 'Fraunces-Light',
    letter: 'EBGaramond-Regular',
    letterItalic: 'EBGaramond-Italic',
    letterBold: 'EBGaramond-Bold',
    letterBoldItalic: 'EBGaramond-BoldItalic',
    handwriting: 'Caveat-Medium',
    printed: 'CourierPrime-Regular',
    printedBold: 'CourierPrime-Bold',
    condensed: 'Oswald-Regular',
    condensedBold: 'Oswald-Bold',
    script: 'Yellowtail-Regular',
};

/** Font assets by family name. Files are required one by one, because a package's index bundles all of its weights. */
export const FONT_ASSETS = {
    [FONT_FAMILIES.heading]: require('@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf'),
    [FONT_FAMILIES.headingLight]: require('@expo-google-fonts/fraunces/300Light/Fraunces_300Light.ttf'),
    [FONT_FAMILIES.letter]: require('@expo-google-fonts/eb-garamond/400Regular/EBGaramond_400Regular.ttf'),
    [FONT_FAMILIES.letterItalic]: require('@expo-google-fonts/eb-garamond/400Regular_Italic/EBGaramond_400Regular_Italic.ttf'),
    [FONT_FAMILIES.letterBold]: require('@expo-google-fonts/eb-garamond/700Bold/EBGaramond_700Bold.ttf'),
    [FONT_FAMILIES.letterBoldItalic]: require('@expo-google-fonts/eb-garamond/700Bold_Italic/EBGaramond_700Bold_Italic.ttf'),
    [FONT_FAMILIES.handwriting]: require('@expo-google-fonts/caveat/500Medium/Caveat_500Medium.ttf'),
    [FONT_FAMILIES.printed]: require('@expo-google-fonts/courier-prime/400Regular/CourierPrime_400Regular.ttf'),
    [FONT_FAMILIES.printedBold]: require('@expo-google-fonts/courier-prime/700Bold/CourierPrime_700Bold.ttf'),
    [FONT_FAMILIES.condensed]: require('@expo-google-fonts/oswald/400Regular/Oswald_400Regular.ttf'),
    [FONT_FAMILIES.condensedBold]: require('@expo-google-fonts/oswald/700Bold/Oswald_700Bold.ttf'),
    [FONT_FAMILIES.script]: require('@expo-google-fonts/yellowtail/400Regular/Yellowtail_400Regular.ttf'),
};

export const CHINESE_HANDWRITING_FAMILY = 'MaShanZheng-Regular';

/** The Chinese handwriting. Its file is 5.9 MB, so it is loaded only when a text needs it. */
export const CHINESE_FONT_ASSETS = {
    [CHINESE_HANDWRITING_FAMILY]: require('@expo-google-fonts/ma-shan-zheng/400Regular/MaShanZheng_400Regular.ttf'),
};

/** Returns the family of the letter font's face. */
export function getLetterFontFamily({ isBold, isItalic }) {
    if (isBold) {
        return isItalic ? FONT_FAMILIES.letterBoldItalic : FONT_FAMILIES.letterBold;
    }
    return isItalic ? FONT_FAMILIES.letterItalic : FONT_FAMILIES.letter;
}

import { msg } from '@lingui/core/macro';
import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as PaperTheme } from 'react-native-paper';

import { FONT_FAMILIES } from './fonts';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { sm: 6, md: 12, lg: 20, full: 999 };
export const ICON_SIZES = { sm: 16, md: 20, lg: 24, xl: 40 };
export const OPACITIES = { pressed: 0.6, disabled: 0.4 };
export const MIN_TARGET_SIZE = 44;
// Above this system font scale, layouts give up a column or a picture so that words stay whole.
export const LARGE_FONT_SCALE = 1.3;
// The header has a fixed height, and a long word of a heading would be wider than a small phone.
export const MAX_FONT_SCALES = { header: 1.3, heading: 1.5 };

// A scan result must be legible at a distance, so these stay saturated in both colour schemes.
export const SIGNAL_COLORS = {
    success: { background: '#15803D', foreground: '#FFFFFF' },
    warning: { background: '#FFC53D', foreground: '#241E1A' },
    error: { background: '#CC1409', foreground: '#FFFFFF' },
};

export const ACCENTS = [
    {
        id: 'wax',
        title: msg({ message: 'Sealing wax', context: 'accent colour' }),
        light: { primary: '#A8322A', container: '#F6DDD6' },
        dark: { primary: '#F2867A', container: '#4D201B' },
    },
    {
        id: 'ink',
        title: msg({ message: 'Blue ink', context: 'accent colour' }),
        light: { primary: '#2C559C', container: '#DCE4F4' },
        dark: { primary: '#94B5F2', container: '#1E304F' },
    },
    {
        id: 'moss',
        title: msg({ message: 'Moss', context: 'accent colour' }),
        light: { primary: '#3A6536', container: '#DEE9D4' },
        dark: { primary: '#9CC78F', container: '#243820' },
    },
    {
        id: 'ochre',
        title: msg({ message: 'Ochre', context: 'accent colour' }),
        light: { primary: '#7F5500', container: '#F4E3BF' },
        dark: { primary: '#E5B75C', container: '#42310F' },
    },
    {
        id: 'plum',
        title: msg({ message: 'Plum', context: 'accent colour' }),
        light: { primary: '#7A3F7D', container: '#EEDEEC' },
        dark: { primary: '#D5A2D8', container: '#3F2541' },
    },
];

const LIGHT_NEUTRALS = {
    background: '#FAF6EE',
    surface: '#FFFDF8',
    surfaceVariant: '#EFE8DA',
    canvas: '#E6DFD0',
    onSurface: '#241E1A',
    onSurfaceVariant: '#62574D',
    outline: '#8A7E72',
    outlineVariant: '#DED5C4',
    error: '#B3261E',
    success: '#2B6A3B',
    warning: '#805600',
};

const DARK_NEUTRALS = {
    background: '#161413',
    surface: '#211E1C',
    surfaceVariant: '#2F2B28',
    canvas: '#0D0C0B',
    onSurface: '#F1EAE0',
    onSurfaceVariant: '#B8AEA2',
    outline: '#847A70',
    outlineVariant: '#3B3632',
    error: '#FFA99F',
    success: '#8CCB98',
    warning: '#E5B75C',
};

const HEADING_FONT = { fontFamily: FONT_FAMILIES.heading, fontWeight: 'normal' };
const FONTS = configureFonts({
    config: {
        displaySmall: HEADING_FONT,
        headlineLarge: HEADING_FONT,
        headlineMedium: HEADING_FONT,
        headlineSmall: HEADING_FONT,
        titleLarge: HEADING_FONT,
    },
});

/** Returns the Paper theme. It adds the colours `canvas` (behind artwork), `success` and `warning` to Material's. */
export function createTheme({ isDark, accentId }) {
    const neutrals = isDark ? DARK_NEUTRALS : LIGHT_NEUTRALS;
    const accent = ACCENTS.find(({ id }) => id === accentId) ?? ACCENTS[0];
    const { primary, container } = isDark ? accent.dark : accent.light;
    const { surface, onSurface, background } = neutrals;

    return {
        // Paper's Babel plugin does not know MD3DarkTheme or MD3LightTheme, so importing one bundles every component.
        ...PaperTheme,
        dark: isDark,
        fonts: FONTS,
        colors: {
            ...PaperTheme.colors,
            ...neutrals,
            primary,
            onPrimary: background,
            primaryContainer: container,
            onPrimaryContainer: onSurface,
            secondary: primary,
            secondaryContainer: container,
            onSecondaryContainer: onSurface,
            onBackground: onSurface,
            onError: background,
            inverseSurface: onSurface,
            inverseOnSurface: background,
            backdrop: 'rgba(13, 12, 11, 0.55)',
            elevation: {
                level0: 'transparent',
                level1: surface,
                level2: surface,
                level3: surface,
                level4: surface,
                level5: surface,
            },
        },
    };
}

/** Returns the React Navigation theme that matches a Paper theme. */
export function createNavigationTheme({ dark, colors }) {
    return {
        ...(dark ? DarkTheme : DefaultTheme),
        colors: {
            primary: colors.primary,
            background: colors.background,
            card: colors.surface,
            text: colors.onSurface,
            border: colors.outlineVariant,
            notification: colors.primary,
        },
    };
}

import { getContrastRatio } from '~/color/tones';

import { ACCENTS, createTheme, SIGNAL_COLORS } from '../theme';

const WCAG_AA_CONTRAST = 4.5;
const TEXT_COLOR_NAMES = ['onSurface', 'onSurfaceVariant', 'primary', 'error', 'success', 'warning'];
const SURFACE_COLOR_NAMES = ['background', 'surface', 'surfaceVariant', 'canvas', 'primaryContainer'];
const APPEARANCES = ACCENTS.flatMap(({ id }) => [true, false].map(isDark => ({ accentId: id, isDark })));

test.each(APPEARANCES)('text meets WCAG AA on every surface with accent $accentId and isDark $isDark', appearance => {
    const { colors } = createTheme(appearance);

    const ratios = TEXT_COLOR_NAMES.flatMap(textName =>
        SURFACE_COLOR_NAMES.map(surfaceName => getContrastRatio(colors[textName], colors[surfaceName])),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
});

test.each(Object.entries(SIGNAL_COLORS))('text on the %s signal meets WCAG AA', (_, { foreground, background }) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
});

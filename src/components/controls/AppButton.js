import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { ICON_SIZES, MAX_FONT_SCALES, RADII, SPACING } from '~/global/theme';

import Touchable from './Touchable';

function getButtonColors(mode, accentColor, colors) {
    const colorsByMode = {
        contained: { backgroundColor: accentColor, color: colors.onPrimary },
        tonal: { backgroundColor: colors.surfaceVariant, color: colors.onSurface },
        text: { backgroundColor: 'transparent', color: accentColor },
    };
    return colorsByMode[mode];
}

/** A button whose label wraps at large text sizes, where Paper's truncates. `mode` is contained, tonal or text. */
export default function AppButton({ label, icon, mode = 'contained', isDestructive, isBusy, isInHeader, style, ...props }) {
    const { colors } = useTheme();
    const { backgroundColor, color } = getButtonColors(mode, isDestructive ? colors.error : colors.primary, colors);

    return (
        <Touchable aria-label={label} isBusy={isBusy} style={[styles.button, { backgroundColor }, style]} {...props}>
            {isBusy && <ActivityIndicator color={color} />}
            {!isBusy && icon && <Icon source={icon} size={ICON_SIZES.md} color={color} />}
            <Text
                variant="labelLarge"
                maxFontSizeMultiplier={isInHeader ? MAX_FONT_SCALES.header : undefined}
                style={[styles.label, { color }]}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderRadius: RADII.md,
    },
    label: { flexShrink: 1, textAlign: 'center' },
});

import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { useIsShortScreen } from '~/components/layout/useIsShortScreen';
import { ICON_SIZES, MAX_FONT_SCALES, RADII, SPACING } from '~/global/theme';

/** Fills a screen with an empty, error or permission state. It shows `illustration` or `icon`; `children` are buttons. */
export default function StatusMessage({ icon, illustration, title, body, children }) {
    const { colors } = useTheme();
    const spacing = useIsShortScreen() ? SPACING.md : SPACING.xl;

    return (
        <ScrollView
            contentContainerStyle={[styles.content, { padding: spacing + SPACING.sm }]}
            keyboardShouldPersistTaps="handled"
        >
            {illustration ?? (
                <View aria-hidden style={[styles.icon, { padding: spacing, backgroundColor: colors.primaryContainer }]}>
                    <Icon source={icon} size={ICON_SIZES.xl} color={colors.primary} />
                </View>
            )}
            <Text
                variant="headlineSmall"
                maxFontSizeMultiplier={MAX_FONT_SCALES.heading}
                role="heading"
                style={[styles.title, { marginTop: spacing }]}
            >
                {title}
            </Text>
            <Text variant="bodyLarge" style={[styles.body, { color: colors.onSurfaceVariant }]}>
                {body}
            </Text>
            {children && <View style={[styles.actions, { marginTop: spacing }]}>{children}</View>}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    icon: { borderRadius: RADII.full },
    title: { textAlign: 'center' },
    body: { marginTop: SPACING.sm, textAlign: 'center' },
    actions: { minWidth: '50%', gap: SPACING.sm },
});

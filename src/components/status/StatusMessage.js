import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { ICON_SIZES, MAX_FONT_SCALES, RADII, SPACING } from '~/global/theme';

/** Fills a screen with an empty, error or permission state. It shows `illustration` or `icon`; `children` are buttons. */
export default function StatusMessage({ icon, illustration, title, body, children }) {
    const { colors } = useTheme();

    return (
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {illustration ?? (
                <View aria-hidden style={[styles.icon, { backgroundColor: colors.primaryContainer }]}>
                    <Icon source={icon} size={ICON_SIZES.xl} color={colors.primary} />
                </View>
            )}
            <Text
                variant="headlineSmall"
                maxFontSizeMultiplier={MAX_FONT_SCALES.heading}
                role="heading"
                style={styles.title}
            >
                {title}
            </Text>
            <Text variant="bodyLarge" style={[styles.body, { color: colors.onSurfaceVariant }]}>
                {body}
            </Text>
            {children && <View style={styles.actions}>{children}</View>}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
    icon: { padding: SPACING.xl, borderRadius: RADII.full },
    title: { marginTop: SPACING.xl, textAlign: 'center' },
    body: { marginTop: SPACING.sm, textAlign: 'center' },
    actions: { minWidth: '50%', marginTop: SPACING.xl, gap: SPACING.sm },
});

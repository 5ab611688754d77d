import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { RADII, SPACING } from '~/global/theme';

export default function SettingsSection({ title, children }) {
    const { colors } = useTheme();

    return (
        <View style={styles.section}>
            <Text variant="titleSmall" role="heading" style={{ color: colors.primary }}>
                {title}
            </Text>
            <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACING.sm },
    card: { paddingVertical: SPACING.xs, borderWidth: StyleSheet.hairlineWidth, borderRadius: RADII.md },
});

import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { ICON_SIZES, RADII, SPACING } from '~/global/theme';

/** A message that stays inside a screen's content. */
export default function Notice({ icon = 'information-outline', message, style }) {
    const { colors } = useTheme();

    return (
        <View aria-live="polite" style={[styles.notice, { backgroundColor: colors.surfaceVariant }, style]}>
            <Icon source={icon} size={ICON_SIZES.md} color={colors.onSurfaceVariant} />
            <Text variant="bodyMedium" style={styles.message}>
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, borderRadius: RADII.md },
    message: { flex: 1 },
});

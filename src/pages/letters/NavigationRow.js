import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import Touchable from '~/components/controls/Touchable';
import { ICON_SIZES, RADII, SPACING } from '~/global/theme';

/** A filled row that opens another screen. */
export default function NavigationRow({ icon, title, description, style, ...touchableProps }) {
    const { colors } = useTheme();

    return (
        <Touchable
            aria-label={title}
            accessibilityHint={description}
            style={[styles.row, { backgroundColor: colors.surfaceVariant }, style]}
            {...touchableProps}
        >
            <Icon source={icon} size={ICON_SIZES.md} color={colors.onSurfaceVariant} />
            <View style={styles.text}>
                <Text variant="titleSmall">{title}</Text>
                {Boolean(description) && (
                    <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                        {description}
                    </Text>
                )}
            </View>
            <Icon source="chevron-right" size={ICON_SIZES.md} color={colors.onSurfaceVariant} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md, borderRadius: RADII.md },
    text: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import Touchable from '~/components/controls/Touchable';
import { ICON_SIZES, SPACING } from '~/global/theme';

/** A row of a SettingsSection. It is a button when it has `onPress`, and otherwise can end in a `control`. */
export default function SettingsRow({ icon, title, description, isDestructive, control, onPress }) {
    const { colors } = useTheme();
    const content = (
        <>
            <Icon source={icon} size={ICON_SIZES.lg} color={isDestructive ? colors.error : colors.onSurfaceVariant} />
            <View style={styles.text}>
                <Text variant="bodyLarge" style={isDestructive && { color: colors.error }}>
                    {title}
                </Text>
                {Boolean(description) && (
                    <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                        {description}
                    </Text>
                )}
            </View>
        </>
    );

    if (!onPress) {
        return (
            <View accessible={!control} style={styles.row}>
                {content}
                {control}
            </View>
        );
    }
    return (
        <Touchable aria-label={title} accessibilityHint={description} onPress={onPress} style={styles.row}>
            {content}
            <Icon source="chevron-right" size={ICON_SIZES.md} color={colors.outline} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.lg,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
    },
    text: { flex: 1 },
});

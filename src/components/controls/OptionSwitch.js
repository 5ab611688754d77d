import { StyleSheet, View } from 'react-native';
import { Icon, Switch, Text, useTheme } from 'react-native-paper';

import { ICON_SIZES, MIN_TARGET_SIZE, SPACING } from '~/global/theme';

/** A send option that is on or off, with a sentence on what it does. */
export default function OptionSwitch({ icon, label, description, isOn, onChange }) {
    const { colors } = useTheme();

    return (
        <View style={styles.row}>
            <Icon source={icon} size={ICON_SIZES.lg} color={colors.onSurfaceVariant} />
            <View aria-hidden style={styles.text}>
                <Text variant="titleSmall">{label}</Text>
                <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                    {description}
                </Text>
            </View>
            <Switch
                accessibilityLabel={label}
                accessibilityHint={description}
                value={isOn}
                hitSlop={SPACING.md}
                onValueChange={onChange}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TARGET_SIZE },
    text: { flex: 1 },
});

import { StyleSheet } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import Touchable from '~/components/controls/Touchable';
import { ICON_SIZES } from '~/global/theme';

/** A compact action with its label under its icon. Four fit in a ControlRow on the narrowest phone. */
export default function ControlButton({ icon, label, isExpanded, ...touchableProps }) {
    const { colors } = useTheme();
    const color = isExpanded ? colors.primary : colors.onSurface;

    return (
        <Touchable aria-label={label} aria-expanded={isExpanded} style={styles.button} {...touchableProps}>
            <Icon source={icon} size={ICON_SIZES.md} color={color} />
            <Text variant="labelSmall" style={[styles.label, { color }]}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
    label: { textAlign: 'center' },
});

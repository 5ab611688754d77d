import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { ICON_SIZES } from '~/global/theme';

import SwitchRow from './SwitchRow';

/** An option that is on or off, with a sentence on what it does. */
export default function OptionSwitch({ icon, label, description, isOn, onChange }) {
    const { colors } = useTheme();

    return (
        <SwitchRow label={label} hint={description} isOn={isOn} onChange={onChange}>
            <Icon source={icon} size={ICON_SIZES.lg} color={colors.onSurfaceVariant} />
            <View style={styles.text}>
                <Text variant="titleSmall">{label}</Text>
                <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                    {description}
                </Text>
            </View>
        </SwitchRow>
    );
}

const styles = StyleSheet.create({
    text: { flex: 1 },
});

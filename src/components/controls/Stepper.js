import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text } from 'react-native-paper';

import AppIconButton from './AppIconButton';

/** Steps `value` through the integers from `min` to `max`, such as months, years or pages. */
export default function Stepper({ label, value, min, max, formatValue = String, onChange, style }) {
    const { t } = useLingui();
    const noun = label.toLowerCase();

    return (
        <View style={[styles.row, style]}>
            <AppIconButton
                icon="chevron-left"
                label={t`Previous ${noun}`}
                isDisabled={value <= min}
                onPress={() => onChange(value - 1)}
            />
            <Text variant="titleSmall" accessibilityLiveRegion="polite" style={styles.value}>
                {formatValue(value)}
            </Text>
            <AppIconButton
                icon="chevron-right"
                label={t`Next ${noun}`}
                isDisabled={value >= max}
                onPress={() => onChange(value + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    value: { flex: 1, textAlign: 'center' },
});

import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import AppIconButton from '~/components/AppIconButton';

import { useEditorState } from './editorContext';
import { useBinding } from './useBinding';

/** Steps through the integers from `min` to `max`, such as months, years or pages. */
export default function StepperControl({ label, min, max, formatValue = String, ...bindingProps }) {
    const { selectValue, changeValue } = useBinding(bindingProps);
    const value = useEditorState(selectValue);
    const noun = label.toLowerCase();

    return (
        <View style={styles.row}>
            <AppIconButton
                icon="chevron-left"
                label={`Previous ${noun}`}
                isDisabled={value <= min}
                onPress={() => changeValue(value - 1)}
            />
            <Text variant="titleSmall" accessibilityLiveRegion="polite" style={styles.value}>
                {formatValue(value)}
            </Text>
            <AppIconButton
                icon="chevron-right"
                label={`Next ${noun}`}
                isDisabled={value >= max}
                onPress={() => changeValue(value + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    value: { flex: 1, textAlign: 'center' },
});

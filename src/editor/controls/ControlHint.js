import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

/** A line of guidance among a tab's controls. */
export default function ControlHint({ text }) {
    const { colors } = useTheme();

    return (
        <Text variant="bodySmall" style={[styles.hint, { color: colors.onSurfaceVariant }]}>
            {text}
        </Text>
    );
}

const styles = StyleSheet.create({
    hint: { textAlign: 'center' },
});

import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { useTranslateText } from '~/components/hooks/useTranslateText';

/** A line of guidance among a tab's controls. */
export default function ControlHint({ text }) {
    const translateText = useTranslateText();
    const { colors } = useTheme();

    return (
        <Text variant="bodySmall" style={[styles.hint, { color: colors.onSurfaceVariant }]}>
            {translateText(text)}
        </Text>
    );
}

const styles = StyleSheet.create({
    hint: { textAlign: 'center' },
});

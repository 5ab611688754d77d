import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { useTranslateText } from '~/components/hooks/useTranslateText';

/** The visible name of a control. It takes the free space of its row; the control itself carries the accessible name. */
export default function ControlLabel({ text }) {
    const translateText = useTranslateText();
    const { colors } = useTheme();

    return (
        <Text aria-hidden variant="labelMedium" style={[styles.label, { color: colors.onSurfaceVariant }]}>
            {translateText(text)}
        </Text>
    );
}

const styles = StyleSheet.create({
    label: { flexGrow: 1, flexShrink: 1 },
});

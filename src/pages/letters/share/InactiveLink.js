import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { useTranslateText } from '~/components/hooks/useTranslateText';
import Envelope from '~/components/letters/Envelope';
import { SPACING } from '~/global/theme';

const ENVELOPE_WIDTH = 210;

/** Replaces an inactive link with the reason for its state. */
export default function InactiveLink({ letter, title, body }) {
    const translateText = useTranslateText();
    const { colors } = useTheme();

    return (
        <View aria-live="polite" style={styles.message}>
            <Envelope themeIds={letter} width={ENVELOPE_WIDTH} style={styles.envelope} />
            <Text variant="headlineSmall" role="heading" style={styles.text}>
                {translateText(title)}
            </Text>
            <Text variant="bodyLarge" style={[styles.text, { color: colors.onSurfaceVariant }]}>
                {translateText(body)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    message: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
    envelope: { marginVertical: SPACING.lg },
    text: { textAlign: 'center' },
});

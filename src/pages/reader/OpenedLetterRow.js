import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import AppIconButton from '~/components/controls/AppIconButton';
import Touchable from '~/components/controls/Touchable';
import Envelope from '~/components/letters/Envelope';
import { formatDisplayTime } from '~/global/dates';
import { SPACING } from '~/global/theme';
import { resolveLetterTheme } from '~/letters/themes';

const ENVELOPE_WIDTH = 72;

/** A recently opened letter. Its title is not stored, so the envelope and the time identify it. */
export default function OpenedLetterRow({ openedLetter, onOpen, onRemove }) {
    const { colors } = useTheme();
    const envelopeName = `${resolveLetterTheme(openedLetter).envelope.title} envelope`;
    const openedTime = formatDisplayTime(openedLetter.openedAt);

    return (
        <View style={styles.row}>
            <Touchable aria-label={`${envelopeName}, opened ${openedTime}`} onPress={onOpen} style={styles.summary}>
                <Envelope themeIds={openedLetter} width={ENVELOPE_WIDTH} />
                <View style={styles.text}>
                    <Text variant="titleMedium">{envelopeName}</Text>
                    <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                        {openedTime}
                    </Text>
                </View>
            </Touchable>
            <AppIconButton
                icon="close"
                label={`Remove the letter opened ${openedTime}`}
                color={colors.onSurfaceVariant}
                onPress={onRemove}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.md },
    text: { flex: 1 },
});

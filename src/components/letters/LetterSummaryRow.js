import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import AppIconButton from '~/components/controls/AppIconButton';
import Touchable from '~/components/controls/Touchable';
import { FONT_FAMILIES } from '~/global/fonts';
import { LARGE_FONT_SCALE, SPACING } from '~/global/theme';
import { findSnippet } from '~/letters/search';

import Envelope from './Envelope';

const ENVELOPE_WIDTH = 78;
const FIRST_LINE_PATTERN = /\S.{0,120}/u;

function MarkedSnippet({ snippet: { prefix, match, suffix }, style }) {
    const { colors } = useTheme();

    return (
        <>
            {prefix}
            <Text style={[style, { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer }]}>
                {match}
            </Text>
            {suffix}
        </>
    );
}

/**
 * A list row with the envelope of `letter`, a `title`, optional `names`, its first line or else the optional `emptyText`,
 * and `details`. With a search `query` it marks the match.
 */
export default function LetterSummaryRow({
    letter,
    title,
    names,
    emptyText,
    details,
    hasWarning,
    query,
    envelopeStyle,
    deleteLabel,
    onOpen,
    onDelete,
}) {
    const { colors } = useTheme();
    const { fontScale } = useWindowDimensions();
    const { plainText = '' } = letter;
    const firstLine = FIRST_LINE_PATTERN.exec(plainText)?.[0] ?? emptyText;
    const titleSnippet = query ? findSnippet(title, query) : null;
    const bodySnippet = query ? findSnippet(plainText, query) : null;
    const mutedStyle = { color: colors.onSurfaceVariant };

    return (
        <View style={styles.row}>
            <Touchable
                aria-label={title}
                accessibilityHint={[names, details, firstLine].filter(Boolean).join('. ')}
                onPress={onOpen}
                style={styles.summary}
            >
                {fontScale <= LARGE_FONT_SCALE && (
                    <Envelope themeIds={letter} width={ENVELOPE_WIDTH} style={envelopeStyle} />
                )}
                <View style={styles.text}>
                    <Text variant="titleMedium" numberOfLines={2} style={styles.title}>
                        {titleSnippet ? <MarkedSnippet snippet={titleSnippet} style={styles.title} /> : title}
                    </Text>
                    {Boolean(names) && (
                        <Text variant="labelLarge" numberOfLines={1}>
                            {names}
                        </Text>
                    )}
                    {Boolean(firstLine) && (
                        <Text variant="bodyMedium" numberOfLines={bodySnippet ? 2 : 1} style={mutedStyle}>
                            {bodySnippet ? <MarkedSnippet snippet={bodySnippet} style={styles.bodyMatch} /> : firstLine}
                        </Text>
                    )}
                    <Text variant="bodySmall" style={hasWarning ? { color: colors.warning } : mutedStyle}>
                        {details}
                    </Text>
                </View>
            </Touchable>
            <AppIconButton icon="trash-can-outline" label={deleteLabel} color={colors.outline} onPress={onDelete} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.md },
    text: { flex: 1, gap: SPACING.xs / 2 },
    title: { fontFamily: FONT_FAMILIES.heading, fontWeight: 'normal' },
    bodyMatch: { fontWeight: 'bold' },
});

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import AppIconButton from '~/components/controls/AppIconButton';
import Touchable from '~/components/controls/Touchable';
import Envelope from '~/components/letters/Envelope';
import { formatDisplayDate } from '~/global/dates';
import { FONT_FAMILIES } from '~/global/fonts';
import { LARGE_FONT_SCALE, SPACING } from '~/global/theme';
import { findSnippet } from '~/letters/search';

import { getDisplayTitle, listLinkLabels } from '../letterLabels';
import { useLinkStatus } from '../useLinkStatus';

const ENVELOPE_WIDTH = 78;
const FIRST_LINE_PATTERN = /\S.{0,120}/u;
const STATUS_LABELS = { private: 'Private', draft: 'Draft', sent: 'Sent' };

function formatDetails(letter, { linkStatus, shouldShowStatus }) {
    return [
        shouldShowStatus && STATUS_LABELS[letter.status],
        !linkStatus.isScheduled && formatDisplayDate(letter.updatedAt),
        ...(letter.status === 'sent' ? listLinkLabels(letter, linkStatus) : []),
    ]
        .filter(Boolean)
        .join(' · ');
}

// From is the user's own name, so it shows only when it is what a search has found.
function formatNames({ to, from }, query) {
    const isFromMatched = Boolean(query && from && findSnippet(from, query));
    return [to && `To ${to}`, isFromMatched && `From ${from}`].filter(Boolean).join(' · ');
}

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

/** One letter in a list. With a search `query` it marks the match, and names the tab that holds the letter. */
export default function LetterRow({ letter, query, onOpen, onDelete }) {
    const { colors } = useTheme();
    const { fontScale } = useWindowDimensions();
    const linkStatus = useLinkStatus(letter);
    const title = getDisplayTitle(letter);
    const firstLine = FIRST_LINE_PATTERN.exec(letter.plainText)?.[0] ?? 'Nothing written yet';
    const details = formatDetails(letter, { linkStatus, shouldShowStatus: Boolean(query) });
    const titleSnippet = query ? findSnippet(letter.title, query) : null;
    const bodySnippet = query ? findSnippet(letter.plainText, query) : null;
    const names = formatNames(letter, query);
    const mutedStyle = { color: colors.onSurfaceVariant };

    return (
        <View style={styles.row}>
            <Touchable
                aria-label={title}
                accessibilityHint={[names, details, firstLine].filter(Boolean).join('. ')}
                onPress={onOpen}
                style={styles.summary}
            >
                {fontScale <= LARGE_FONT_SCALE && <Envelope themeIds={letter} width={ENVELOPE_WIDTH} />}
                <View style={styles.text}>
                    <Text variant="titleMedium" numberOfLines={2} style={styles.title}>
                        {titleSnippet ? <MarkedSnippet snippet={titleSnippet} style={styles.title} /> : title}
                    </Text>
                    {names !== '' && (
                        <Text variant="labelLarge" numberOfLines={1}>
                            {names}
                        </Text>
                    )}
                    <Text variant="bodyMedium" numberOfLines={bodySnippet ? 2 : 1} style={mutedStyle}>
                        {bodySnippet ? <MarkedSnippet snippet={bodySnippet} style={styles.bodyMatch} /> : firstLine}
                    </Text>
                    <Text
                        variant="bodySmall"
                        style={linkStatus.deliveryState === 'revoking' ? { color: colors.warning } : mutedStyle}
                    >
                        {details}
                    </Text>
                </View>
            </Touchable>
            <AppIconButton icon="trash-can-outline" label={`Delete ${title}`} color={colors.outline} onPress={onDelete} />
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

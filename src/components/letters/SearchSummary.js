import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { useAnnouncement } from '~/components/hooks/useAnnouncement';
import { formatCount } from '~/global/formatCount';
import { SPACING } from '~/global/theme';

function formatSummary(matchCount) {
    return matchCount > 0
        ? `${formatCount(matchCount, 'letter')} found`
        : 'No letters found. Try a name, or another word from a title or a page.';
}

/** Shows and announces the number of `matches`, which is undefined during indexing, above an optional `note`. */
export default function SearchSummary({ matches, note }) {
    const { colors } = useTheme();
    const summary = matches ? formatSummary(matches.length) : 'Searching…';

    useAnnouncement(summary);

    return (
        <Text variant="bodyMedium" style={[styles.summary, { color: colors.onSurfaceVariant }]}>
            {summary}
            {note && `\n${note}`}
        </Text>
    );
}

const styles = StyleSheet.create({
    summary: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

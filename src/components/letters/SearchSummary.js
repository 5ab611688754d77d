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

/** Shows and announces the number of `matches`, which is undefined while the letters are being indexed. */
export default function SearchSummary({ matches }) {
    const { colors } = useTheme();
    const summary = matches ? formatSummary(matches.length) : 'Searching…';

    useAnnouncement(summary);

    return (
        <Text variant="bodyMedium" style={[styles.summary, { color: colors.onSurfaceVariant }]}>
            {summary}
        </Text>
    );
}

const styles = StyleSheet.create({
    summary: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

import { StyleSheet } from 'react-native';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';

import { useAnnouncement } from '~/components/hooks/useAnnouncement';
import { SPACING } from '~/global/theme';

function describeMatches(matchCount) {
    return matchCount > 0
        ? msg({ message: plural(matchCount, { one: '# letter found', other: '# letters found' }) })
        : msg`No letters found. Try a name, or another word from a title or a page.`;
}

/** Shows and announces the number of `matches`, which is undefined during indexing, above an optional `note`. */
export default function SearchSummary({ matches, note }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const summary = matches ? t(describeMatches(matches.length)) : t`Searching…`;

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

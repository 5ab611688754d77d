import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { useAnnouncement } from '~/components/hooks/useAnnouncement';
import { useFocusedSelector } from '~/components/hooks/useFocusedSelector';
import { useLetterSearch } from '~/components/hooks/useLetterSearch';
import { formatCount } from '~/global/formatCount';
import { SPACING } from '~/global/theme';
import { selectLetters } from '~/store/reducers/letters';
import { selectIsPrivateLocked } from '~/store/reducers/privateLock';

import LetterList from './LetterList';

function formatSummary(matchCount) {
    return matchCount > 0
        ? `${formatCount(matchCount, 'letter')} found`
        : 'No letters found. Try a name, or another word from a title or a page.';
}

/** The letters of all three tabs that match `query`. The summary is at the top, where the keyboard does not cover it. */
export default function SearchResults({ query }) {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const isPrivateLocked = useSelector(selectIsPrivateLocked);
    const letters = useFocusedSelector(selectLetters);
    const matches = useLetterSearch(letters)?.(query);
    const summary = matches ? formatSummary(matches.length) : 'Searching…';

    useAnnouncement(summary);

    const header = (
        <Text variant="bodyMedium" style={[styles.summary, { color: colors.onSurfaceVariant }]}>
            {summary}
            {isPrivateLocked && '\nPrivate is locked, so it wasn’t searched.'}
        </Text>
    );
    return <LetterList letters={matches ?? []} query={query} header={header} bottomInset={insets.bottom} />;
}

const styles = StyleSheet.create({
    summary: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

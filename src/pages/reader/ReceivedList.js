import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { useSelector } from 'react-redux';

import { useLetterSearch } from '~/components/hooks/useLetterSearch';
import LetterRowList from '~/components/letters/LetterRowList';
import ReceivedRow from '~/components/letters/ReceivedRow';
import SearchField from '~/components/letters/SearchField';
import SearchSummary from '~/components/letters/SearchSummary';
import StationerySet from '~/components/letters/StationerySet';
import { useReceivedRemoval } from '~/components/letters/useReceivedRemoval';
import StatusMessage from '~/components/status/StatusMessage';
import { SPACING } from '~/global/theme';
import { selectReceivedLetters } from '~/store/reducers/receivedLetters';

const ILLUSTRATION_THEME_IDS = { envelopeId: 'meadow', paletteId: 'sage', stationeryId: 'botanical' };
const ILLUSTRATION_WIDTH = 200;

/** The received letters under their search field, or the empty state. */
export default function ReceivedList() {
    const { t } = useLingui();
    const letters = useSelector(selectReceivedLetters);
    const { startRemoval, removalDialog } = useReceivedRemoval();
    const [searchText, setSearchText] = useState('');
    const query = searchText.trim();
    const findLetters = useLetterSearch(letters);
    const matches = query === '' ? letters : findLetters?.(query);

    if (letters.length === 0 && searchText === '') {
        return (
            <StatusMessage
                illustration={<StationerySet themeIds={ILLUSTRATION_THEME_IDS} width={ILLUSTRATION_WIDTH} />}
                title={t`Nothing received yet`}
                body={t`Paste a letter’s link or scan its QR code. It will wait here, so you can read it again.`}
            />
        );
    }
    return (
        <>
            <SearchField hasText={searchText !== ''} onChangeText={setSearchText} style={styles.searchField} />
            <LetterRowList
                data={matches ?? []}
                renderItem={({ item }) => <ReceivedRow letter={item} query={query} onRemove={() => startRemoval(item)} />}
                ListHeaderComponent={query === '' ? null : <SearchSummary matches={matches} />}
            />
            {removalDialog}
        </>
    );
}

const styles = StyleSheet.create({
    searchField: { marginHorizontal: SPACING.lg, marginTop: SPACING.md, marginBottom: SPACING.sm },
});

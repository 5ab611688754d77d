import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';

import AppButton from '~/components/controls/AppButton';
import SearchField from '~/components/letters/SearchField';
import CoverableView from '~/components/overlays/CoverableView';
import RecordLoader from '~/components/status/RecordLoader';
import { SPACING } from '~/global/theme';
import { ROUTES } from '~/navigation/routes';
import { letterCollection } from '~/store/reducers/collections';

import CollectionTabs from './collection/CollectionTabs';
import SearchResults from './collection/SearchResults';

const MIN_SEARCH_WIDTH = 120;

/** Home's letter mode: search, Received, and the three tabs. */
export default function LetterCollection() {
    const { t } = useLingui();
    const navigation = useNavigation();
    const [searchText, setSearchText] = useState('');
    const query = searchText.trim();

    return (
        <>
            <View style={styles.toolbar}>
                <SearchField hasText={searchText !== ''} onChangeText={setSearchText} style={styles.searchField} />
                {searchText === '' && (
                    <AppButton
                        mode="tonal"
                        icon="email-open-outline"
                        label={t`Received`}
                        onPress={() => navigation.navigate(ROUTES.received)}
                    />
                )}
            </View>
            <RecordLoader collection={letterCollection}>
                {query !== '' && <SearchResults query={query} />}
                {/* The tabs stay mounted during a search, so that the same one is open after it. */}
                <CoverableView isCovered={query !== ''} style={query === '' ? styles.tabs : styles.hiddenTabs}>
                    <CollectionTabs />
                </CoverableView>
            </RecordLoader>
        </>
    );
}

const styles = StyleSheet.create({
    toolbar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.md,
        paddingBottom: SPACING.sm,
    },
    searchField: { flexGrow: 1, flexBasis: MIN_SEARCH_WIDTH },
    tabs: { flex: 1 },
    // With `display: 'none'` every row would measure 0 points, and the list would mount all of them to fill its height.
    hiddenTabs: { position: 'absolute', inset: 0, zIndex: -1, opacity: 0, pointerEvents: 'none' },
});

import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';

import AppList from '~/components/layout/AppList';
import SearchField from '~/components/letters/SearchField';
import ChoiceChip from '~/editor/controls/ChoiceChip';
import { SPACING } from '~/global/theme';
import { filterTickets } from '~/tickets/guestSearch';

import GuestRow from './GuestRow';

const FILTERS = [
    { id: 'all', getTitle: count => msg`All ${count}`, isIncluded: () => true },
    { id: 'expected', getTitle: count => msg`To come ${count}`, isIncluded: ticket => ticket.state === 'expected' },
    { id: 'checkedIn', getTitle: count => msg`Arrived ${count}`, isIncluded: ticket => ticket.state === 'checkedIn' },
];

/** The tickets of an event, with search and filters. `header` is hidden during a search, so results clear the keyboard. */
export default function GuestList({ tickets, header, onOpenTicket }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const [query, setQuery] = useState('');
    const [selectedFilter, setSelectedFilter] = useState(FILTERS[0]);
    const isSearching = query !== '';

    const listHeader = (
        <View>
            {!isSearching && header}
            <SearchField label={t`Search guests`} hasText={isSearching} onChangeText={setQuery} style={styles.search} />
            {!isSearching && (
                <ScrollView
                    horizontal
                    role="radiogroup"
                    accessibilityLabel={t`Show`}
                    showsHorizontalScrollIndicator={false}
                    contentContainerStyle={styles.filters}
                >
                    {FILTERS.map(filter => (
                        <ChoiceChip
                            key={filter.id}
                            title={filter.getTitle(tickets.filter(filter.isIncluded).length)}
                            isSelected={filter === selectedFilter}
                            onPress={() => setSelectedFilter(filter)}
                        />
                    ))}
                </ScrollView>
            )}
        </View>
    );

    return (
        <AppList
            data={isSearching ? filterTickets(tickets, query) : tickets.filter(selectedFilter.isIncluded)}
            renderItem={({ item }) => <GuestRow ticket={item} onPress={() => onOpenTicket(item.id)} />}
            ListHeaderComponent={listHeader}
            ListEmptyComponent={
                <Text variant="bodyLarge" style={[styles.emptyText, { color: colors.onSurfaceVariant }]}>
                    {isSearching ? t`No guest matches. Try part of a name or a seat.` : t`Nobody here.`}
                </Text>
            }
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.list}
        />
    );
}

const styles = StyleSheet.create({
    list: { paddingBottom: SPACING.sm },
    search: { marginHorizontal: SPACING.lg, marginTop: SPACING.md, marginBottom: SPACING.sm },
    filters: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
    emptyText: { padding: SPACING.xl, textAlign: 'center' },
});

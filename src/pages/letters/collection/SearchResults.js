import { useEffect } from 'react';
import { useLingui } from '@lingui/react/macro';
import { createSelector } from '@reduxjs/toolkit';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { useFocusedSelector } from '~/components/hooks/useFocusedSelector';
import { useLetterSearch } from '~/components/hooks/useLetterSearch';
import SearchSummary from '~/components/letters/SearchSummary';
import { logError } from '~/global/logger';
import { loadReceivedLetters } from '~/store/actions/receivedLetters';
import { selectLetters } from '~/store/reducers/letters';
import { selectIsPrivateLocked } from '~/store/reducers/privateLock';
import { selectReceivedLetters } from '~/store/reducers/receivedLetters';

import LetterList from './LetterList';

const selectSearchableLetters = createSelector([selectLetters, selectReceivedLetters], (letters, receivedLetters) => [
    ...letters,
    ...receivedLetters,
]);

/** The matches of `query` in the three tabs, then in Received. The summary is at the top, clear of the keyboard. */
export default function SearchResults({ query }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const insets = useSafeAreaInsets();
    const isPrivateLocked = useSelector(selectIsPrivateLocked);
    const letters = useFocusedSelector(selectSearchableLetters);
    const matches = useLetterSearch(letters)?.(query);

    useEffect(() => {
        dispatch(loadReceivedLetters()).catch(error => logError('loadReceivedLetters', error));
    }, [dispatch]);

    const header = (
        <SearchSummary matches={matches} note={isPrivateLocked && t`Private is locked, so it wasn’t searched.`} />
    );
    return <LetterList letters={matches ?? []} query={query} header={header} bottomInset={insets.bottom} />;
}

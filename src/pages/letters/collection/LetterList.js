import { useNavigation } from '@react-navigation/native';

import LetterRowList from '~/components/letters/LetterRowList';
import ReceivedRow from '~/components/letters/ReceivedRow';
import { useReceivedRemoval } from '~/components/letters/useReceivedRemoval';
import { SPACING } from '~/global/theme';
import { ROUTES } from '~/navigation/routes';
import { isReceivedLetter } from '~/store/reducers/receivedLetters';

import DeleteLetterDialog from './DeleteLetterDialog';
import LetterRow from './LetterRow';
import { useLetterDeletion } from './useLetterDeletion';

/** Rows that open and delete `letters`, written or received. With a search `query`, each row marks its match. */
export default function LetterList({ letters, query, header, bottomInset }) {
    const navigation = useNavigation();
    const { startDelete, dialogProps } = useLetterDeletion();
    const { startRemoval, removalDialog } = useReceivedRemoval();

    function openLetter({ id, status }) {
        navigation.navigate(status === 'sent' ? ROUTES.sentLetter : ROUTES.letterEditor, { letterId: id });
    }

    function renderRow({ item }) {
        if (isReceivedLetter(item)) {
            return <ReceivedRow letter={item} query={query} onRemove={() => startRemoval(item)} />;
        }
        return <LetterRow letter={item} query={query} onOpen={() => openLetter(item)} onDelete={() => startDelete(item)} />;
    }

    return (
        <>
            <LetterRowList
                data={letters}
                renderItem={renderRow}
                ListHeaderComponent={header}
                contentContainerStyle={{ paddingBottom: bottomInset + SPACING.lg }}
            />
            {dialogProps && <DeleteLetterDialog {...dialogProps} />}
            {removalDialog}
        </>
    );
}

import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { Divider } from 'react-native-paper';

import AppList from '~/components/layout/AppList';
import { SPACING } from '~/global/theme';
import { ROUTES } from '~/navigation/routes';

import DeleteLetterDialog from './DeleteLetterDialog';
import LetterRow from './LetterRow';
import { useLetterDeletion } from './useLetterDeletion';

/** Rows that open and delete `letters`. With a search `query`, each row marks its match. */
export default function LetterList({ letters, query, header, bottomInset }) {
    const navigation = useNavigation();
    const { startDelete, dialogProps } = useLetterDeletion();

    function openLetter({ id, status }) {
        navigation.navigate(status === 'sent' ? ROUTES.sentLetter : ROUTES.letterEditor, { letterId: id });
    }

    return (
        <>
            <AppList
                data={letters}
                renderItem={({ item }) => (
                    <LetterRow
                        letter={item}
                        query={query}
                        onOpen={() => openLetter(item)}
                        onDelete={() => startDelete(item)}
                    />
                )}
                ListHeaderComponent={header}
                ItemSeparatorComponent={RowDivider}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: bottomInset + SPACING.lg }}
            />
            {dialogProps && <DeleteLetterDialog {...dialogProps} />}
        </>
    );
}

function RowDivider() {
    return <Divider style={styles.divider} />;
}

const styles = StyleSheet.create({
    divider: { marginHorizontal: SPACING.lg },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import AppList from '~/components/layout/AppList';
import KeyboardScreen from '~/components/layout/KeyboardScreen';
import ConfirmDialog from '~/components/overlays/ConfirmDialog';
import RecordLoader from '~/components/status/RecordLoader';
import { SPACING } from '~/global/theme';
import { ROUTES } from '~/navigation/routes';
import { removeOpenedLetters } from '~/store/actions/reader';
import { openedLetterCollection } from '~/store/reducers/collections';

import LinkForm from './LinkForm';
import OpenedLetterRow from './OpenedLetterRow';

/** Opens a letter from a pasted link, a scan or the list of recently opened ones. */
export default function OpenLetter({ navigation }) {
    const dispatch = useDispatch();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const openedLetters = useSelector(openedLetterCollection.selectAll);
    const [idToRemove, setIdToRemove] = useState(null);

    function openLink(link) {
        navigation.navigate(ROUTES.letterReader, { link });
    }

    async function confirmRemoval() {
        await dispatch(removeOpenedLetters([idToRemove]));
        setIdToRemove(null);
    }

    const header = (
        <View style={styles.header}>
            <LinkForm onSubmit={openLink} />
            <AppButton
                mode="tonal"
                icon="qrcode-scan"
                label="Scan a QR code"
                onPress={() => navigation.navigate(ROUTES.letterScanner)}
            />
            <Text variant="titleLarge" role="heading" style={styles.listHeading}>
                Recently opened
            </Text>
            <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                {openedLetters.length === 0
                    ? 'Letters you open will wait here, so you can read them again.'
                    : 'Only the links are kept on this phone. Each works until its sender takes it back or it expires.'}
            </Text>
        </View>
    );

    return (
        <KeyboardScreen>
            <RecordLoader collection={openedLetterCollection} itemName="saved link">
                <AppList
                    data={openedLetters}
                    renderItem={({ item }) => (
                        <OpenedLetterRow
                            openedLetter={item}
                            onOpen={() => openLink(item.link)}
                            onRemove={() => setIdToRemove(item.id)}
                        />
                    )}
                    ListHeaderComponent={header}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
                />
            </RecordLoader>
            {idToRemove && (
                <ConfirmDialog
                    title="Remove this letter?"
                    message="Its link will be removed from this phone. You will need the link to read it again."
                    confirmLabel="Remove"
                    onConfirm={confirmRemoval}
                    onDismiss={() => setIdToRemove(null)}
                />
            )}
        </KeyboardScreen>
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.sm },
    listHeading: { marginTop: SPACING.xl },
});

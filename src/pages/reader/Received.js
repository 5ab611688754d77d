import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text } from 'react-native-paper';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import ActionBar from '~/components/letters/ActionBar';
import BottomSheet from '~/components/overlays/BottomSheet';
import RecordLoader from '~/components/status/RecordLoader';
import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { parseLetterLink } from '~/letters/link';
import { ROUTES } from '~/navigation/routes';
import { checkReceivedLinks } from '~/store/actions/receivedLetters';
import { keptLetterCollection, openedLetterCollection } from '~/store/reducers/collections';

import LinkForm from './LinkForm';
import ReceivedList from './ReceivedList';

/** Lists the received letters, and opens a new one from a pasted link or a scan. */
export default function Received({ navigation }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const { clipboard } = useServices();
    const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);

    useEffect(() => {
        dispatch(checkReceivedLinks()).catch(error => logError('checkReceivedLinks', error));
    }, [dispatch]);

    function openLink(link) {
        setIsLinkSheetOpen(false);
        navigation.navigate(ROUTES.letterReader, { link });
    }

    const [pasteLink] = useAsyncAction('pasteLink', async () => {
        const text = await clipboard.readText();
        if (parseLetterLink(text)) {
            openLink(text);
        } else {
            setIsLinkSheetOpen(true);
        }
    });

    return (
        <>
            <View style={styles.content}>
                <RecordLoader collection={openedLetterCollection}>
                    <RecordLoader collection={keptLetterCollection}>
                        <ReceivedList />
                    </RecordLoader>
                </RecordLoader>
            </View>
            <ActionBar
                secondaryAction={{
                    icon: 'qrcode-scan',
                    label: t`Scan code`,
                    onPress: () => navigation.navigate(ROUTES.letterScanner),
                }}
                primaryAction={{ icon: 'content-paste', label: t`Paste link`, onPress: pasteLink }}
            />
            {isLinkSheetOpen && (
                <BottomSheet title={t`Open a link`} onDismiss={() => setIsLinkSheetOpen(false)}>
                    <Text variant="bodyLarge">{t`There was no letter link to paste. Copy the one you were sent and put it here.`}</Text>
                    <LinkForm onSubmit={openLink} />
                </BottomSheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});

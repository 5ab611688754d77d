import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { translateText } from '~/global/locale';
import { useServices } from '~/global/ServicesContext';
import { SPACING } from '~/global/theme';
import { showToast } from '~/global/toast';
import { createLetterLink } from '~/letters/link';

import LinkField from './LinkField';
import QrCard from './QrCard';
import { renderQrCard } from './renderQrCard';

const QR_FILE_NAME = msg`Letter QR code.png`;
const CARD_WIDTH_PER_SCREEN_HEIGHT = 0.31;
const MIN_CARD_WIDTH = 220;

async function saveQrCard({ cacheStore, links, photoLibrary }, letter, link) {
    const fileName = translateText(QR_FILE_NAME);
    await cacheStore.saveFile(fileName, await renderQrCard(letter, link));
    try {
        await photoLibrary.saveImage(cacheStore.getFileUri(fileName));
        showToast(msg`QR card saved to Photos`);
    } catch (error) {
        if (error.code !== 'permission-denied') {
            throw error;
        }
        showToast(msg`Allow Deckle to add photos, then save again.`, {
            label: msg`Open Settings`,
            onPress: links.openSettings,
        });
    } finally {
        // The picture holds the letter's key.
        await cacheStore.deleteFile(fileName);
    }
}

/** The working link of a sent letter, its QR code, and the actions that share them. */
export default function ActiveLink({ letter }) {
    const { t } = useLingui();
    const services = useServices();
    const { colors } = useTheme();
    const { height } = useWindowDimensions();
    const { from } = letter;
    const link = createLetterLink({
        readerUrl: services.sharedLetters.readerUrl,
        id: letter.remoteId,
        shareKey: letter.shareKey,
    });

    const [shareLink] = useAsyncAction('shareLink', () =>
        services.sharing.shareText(from ? [t`A letter from ${from}`, link].join('\n') : link),
    );
    const [saveQr, isSavingQr] = useAsyncAction('saveQrCard', () => saveQrCard(services, letter, link));
    const [copyLink] = useAsyncAction('copyLink', async () => {
        await services.clipboard.copyText(link);
        showToast(msg`Link copied`);
    });

    return (
        <>
            <QrCard letter={letter} link={link} width={Math.max(height * CARD_WIDTH_PER_SCREEN_HEIGHT, MIN_CARD_WIDTH)} />
            <View style={styles.actions}>
                <LinkField link={link} />
                <AppButton icon="share-variant-outline" label={t`Share link`} onPress={shareLink} />
                <View style={styles.buttonRow}>
                    <AppButton
                        mode="tonal"
                        icon="content-copy"
                        label={t`Copy link`}
                        onPress={copyLink}
                        style={styles.button}
                    />
                    <AppButton
                        mode="tonal"
                        icon="qrcode"
                        label={t`Save QR`}
                        isBusy={isSavingQr}
                        onPress={saveQr}
                        style={styles.button}
                    />
                </View>
                <Text variant="bodyMedium" style={[styles.note, { color: colors.onSurfaceVariant }]}>
                    {letter.hasPassword
                        ? t`Anyone with this link and the password can read the letter`
                        : t`Anyone with this link can read the letter`}
                </Text>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    actions: { gap: SPACING.sm, marginTop: SPACING.sm },
    buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    button: { flexGrow: 1, minWidth: '40%' },
    note: { textAlign: 'center' },
});

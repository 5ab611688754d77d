import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { FONT_FAMILIES } from '~/global/fonts';
import { useServices } from '~/global/ServicesContext';
import { SPACING } from '~/global/theme';
import { showToast } from '~/global/toast';
import { createLetterLink } from '~/letters/link';

import QrCard from './QrCard';
import { renderQrCard } from './renderQrCard';

const QR_FILE_NAME = 'Letter QR code.png';
const CARD_WIDTH_PER_SCREEN_HEIGHT = 0.31;
const MIN_CARD_WIDTH = 220;

async function saveQrCard({ cacheStore, links, photoLibrary }, letter, link) {
    await cacheStore.saveFile(QR_FILE_NAME, await renderQrCard(letter, link));
    try {
        await photoLibrary.saveImage(cacheStore.getFileUri(QR_FILE_NAME));
        showToast('QR card saved to Photos');
    } catch (error) {
        if (error.code !== 'permission-denied') {
            throw error;
        }
        showToast('Allow Deckle to add photos, then save again.', { label: 'Open Settings', onPress: links.openSettings });
    } finally {
        // The picture holds the letter's key.
        await cacheStore.deleteFile(QR_FILE_NAME);
    }
}

/** The working link of a sent letter, its QR code, and the ways to pass them on. */
export default function ActiveLink({ letter }) {
    const services = useServices();
    const { colors } = useTheme();
    const { height } = useWindowDimensions();
    const link = createLetterLink({
        readerUrl: services.sharedLetters.readerUrl,
        id: letter.remoteId,
        shareKey: letter.shareKey,
    });

    const [shareLink] = useAsyncAction('shareLink', () =>
        services.sharing.shareText(letter.from ? `A letter from ${letter.from}\n${link}` : link),
    );
    const [saveQr, isSavingQr] = useAsyncAction('saveQrCard', () => saveQrCard(services, letter, link));
    const [copyLink] = useAsyncAction('copyLink', async () => {
        await services.clipboard.copyText(link);
        showToast('Link copied');
    });

    return (
        <>
            <QrCard letter={letter} link={link} width={Math.max(height * CARD_WIDTH_PER_SCREEN_HEIGHT, MIN_CARD_WIDTH)} />
            <View style={styles.actions}>
                <AppButton icon="share-variant-outline" label="Share link" onPress={shareLink} />
                <View style={styles.buttonRow}>
                    <AppButton mode="tonal" icon="content-copy" label="Copy link" onPress={copyLink} style={styles.button} />
                    <AppButton
                        mode="tonal"
                        icon="qrcode"
                        label="Save QR"
                        isBusy={isSavingQr}
                        onPress={saveQr}
                        style={styles.button}
                    />
                </View>
            </View>
            <View style={styles.linkBlock}>
                <Text variant="titleSmall">
                    {letter.hasPassword
                        ? 'Anyone with this link and the password can read the letter'
                        : 'Anyone with this link can read the letter'}
                </Text>
                <Text selectable variant="bodySmall" style={[styles.link, { color: colors.onSurfaceVariant }]}>
                    {link}
                </Text>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    actions: { gap: SPACING.sm, marginTop: SPACING.sm },
    buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    button: { flexGrow: 1, minWidth: '40%' },
    linkBlock: { gap: SPACING.xs },
    link: { fontFamily: FONT_FAMILIES.printed, letterSpacing: 0 },
});

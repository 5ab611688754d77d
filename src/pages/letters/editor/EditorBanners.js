import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import AppIconButton from '~/components/controls/AppIconButton';
import { useAnnouncement } from '~/components/hooks/useAnnouncement';
import { SPACING } from '~/global/theme';

function Banner({ message, isError, children }) {
    const { colors } = useTheme();
    useAnnouncement(message);

    return (
        <View style={[styles.banner, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
            <Text variant="bodyMedium" style={[styles.message, isError && { color: colors.error }]}>
                {message}
            </Text>
            {children}
        </View>
    );
}

/** Reports a failed autosave, and shows Undo for a page's removal. Unlike toasts, neither has a timeout. */
export default function EditorBanners({ autosave, pages }) {
    const { t } = useLingui();
    const failureMessage =
        autosave.failureCode === 'disk-full'
            ? t`Your latest changes aren’t saved. Your phone is out of storage.`
            : t`Your latest changes aren’t saved.`;
    const pageNumber = pages.removedPageIndex + 1;

    return (
        <>
            {autosave.failureCode !== null && (
                <Banner isError message={failureMessage}>
                    <AppButton mode="text" label={t`Retry`} onPress={autosave.flushChanges} />
                </Banner>
            )}
            {pages.removedPageIndex !== null && (
                <Banner message={t`Page ${pageNumber} moved to Recently Deleted`}>
                    <AppButton mode="text" label={t`Undo`} onPress={pages.undoRemoval} />
                    <AppIconButton icon="close" label={t`Dismiss`} onPress={pages.clearRemovals} />
                </Banner>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.sm,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    message: { flex: 1, paddingVertical: SPACING.sm },
});

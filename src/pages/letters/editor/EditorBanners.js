import { StyleSheet, View } from 'react-native';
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

/** Reports a failed autosave, and offers to undo a page's removal. Unlike toasts, both stay until they are dealt with. */
export default function EditorBanners({ autosave, pages }) {
    const failureReason = autosave.failureCode === 'disk-full' ? ' Your phone is out of storage.' : '';

    return (
        <>
            {autosave.failureCode !== null && (
                <Banner isError message={`Your latest changes aren’t saved.${failureReason}`}>
                    <AppButton mode="text" label="Retry" onPress={autosave.flushChanges} />
                </Banner>
            )}
            {pages.removedPageIndex !== null && (
                <Banner message={`Page ${pages.removedPageIndex + 1} moved to Recently Deleted`}>
                    <AppButton mode="text" label="Undo" onPress={pages.undoRemoval} />
                    <AppIconButton icon="close" label="Dismiss" onPress={pages.clearRemovals} />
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

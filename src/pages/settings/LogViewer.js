import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppButton from '~/components/controls/AppButton';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import StatusMessage from '~/components/status/StatusMessage';
import { formatDisplayDate } from '~/global/dates';
import { getLogEntries, subscribeToLog } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { SPACING } from '~/global/theme';
import { showToast } from '~/global/toast';

const LOG_DESCRIPTION = msg`The log lists problems since Deckle was opened. It holds no letter text, keys or links.`;

function LogRow({ entry }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const isError = entry.level === 'error';
    const time = formatDisplayDate(entry.loggedAt, 'HH:mm:ss');

    return (
        <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
            <Text variant="labelMedium" style={{ color: isError ? colors.error : colors.warning }}>
                {isError ? t`Error at ${time}` : t`Warning at ${time}`}
            </Text>
            <Text selectable variant="bodyMedium">
                {entry.message}
            </Text>
        </View>
    );
}

function LogHeader() {
    const { t } = useLingui();
    const { clipboard } = useServices();
    const [copyLog] = useAsyncAction('copyLog', async () => {
        const lines = getLogEntries().map(({ loggedAt, level, message }) => `${loggedAt} ${level} ${message}`);
        await clipboard.copyText(lines.join('\n'));
        showToast(msg`Log copied`);
    });

    return (
        <View style={styles.header}>
            <Text variant="bodyLarge">{t(LOG_DESCRIPTION)}</Text>
            <AppButton mode="tonal" icon="content-copy" label={t`Copy log`} onPress={copyLog} />
        </View>
    );
}

export default function LogViewer() {
    const { t } = useLingui();
    const insets = useSafeAreaInsets();
    const entries = useSyncExternalStore(subscribeToLog, getLogEntries);

    if (entries.length === 0) {
        return <StatusMessage icon="check-circle-outline" title={t`Nothing to report`} body={t(LOG_DESCRIPTION)} />;
    }
    return (
        <FlashList
            data={[...entries].reverse()}
            ListHeaderComponent={LogHeader}
            renderItem={({ item }) => <LogRow entry={item} />}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACING.md, padding: SPACING.lg },
    row: {
        gap: SPACING.xs,
        marginHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
});

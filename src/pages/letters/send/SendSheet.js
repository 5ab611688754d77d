import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useController, useWatch } from 'react-hook-form';
import { Text, useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import SegmentedControl from '~/components/controls/SegmentedControl';
import Envelope from '~/components/letters/Envelope';
import BottomSheet from '~/components/overlays/BottomSheet';
import Notice from '~/components/status/Notice';
import { formatDisplayTime } from '~/global/dates';
import { SPACING } from '~/global/theme';
import { pickSendOptions } from '~/letters/sendOptions';

import NavigationRow from '../NavigationRow';

const ENVELOPE_WIDTH_PER_SCREEN_HEIGHT = 0.27;
// Each id is the link's lifetime in days.
const EXPIRY_OPTIONS = [
    { id: null, title: 'Never' },
    { id: 1, title: '1 day' },
    { id: 7, title: '7 days' },
    { id: 30, title: '30 days' },
];

function formatOptionsSummary({ to, from, opensAt, hasPassword, canKeep }) {
    const labels = [
        to && `To ${to}`,
        from && `From ${from}`,
        opensAt && `Opens ${formatDisplayTime(opensAt)}`,
        hasPassword && 'Password',
        canKeep ? 'They can keep a copy' : 'They can’t keep a copy',
    ];
    return labels.filter(Boolean).join(' · ');
}

/** Asks when the link expires, leads to the other options and the preview, and confirms the send of `sendFlow`. */
export default function SendSheet({ themeIds, sendFlow }) {
    const { control, lockedTheme, isSending } = sendFlow;
    const { colors } = useTheme();
    const { height } = useWindowDimensions();
    const options = pickSendOptions(useWatch({ control }));
    const { field: expiryField } = useController({ control, name: 'expiryDays' });

    const actions = (
        <View style={styles.actions}>
            <AppButton mode="tonal" label="Preview" isDisabled={isSending} onPress={sendFlow.openPreview} />
            <AppButton
                icon="send"
                label={isSending ? 'Sending…' : 'Seal and send'}
                isBusy={isSending}
                onPress={sendFlow.confirmSend}
                style={styles.sendButton}
            />
        </View>
    );

    return (
        <BottomSheet title="Ready to send" footer={actions} onDismiss={sendFlow.cancelSend}>
            <Envelope
                themeIds={themeIds}
                names={options}
                width={height * ENVELOPE_WIDTH_PER_SCREEN_HEIGHT}
                style={styles.envelope}
            />
            <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                It is encrypted on this phone, and only its link opens it. You can revoke it later, but not change it.
            </Text>
            <NavigationRow
                icon="card-account-mail-outline"
                title="Names, date and password"
                description={formatOptionsSummary(options)}
                isDisabled={isSending}
                onPress={sendFlow.openOptions}
            />
            <View style={styles.expiry}>
                <Text variant="titleSmall">
                    {options.opensAt ? 'The link expires, counted from its opening date' : 'The link expires'}
                </Text>
                <SegmentedControl
                    label="The link expires"
                    options={EXPIRY_OPTIONS}
                    selectedId={expiryField.value}
                    onSelect={dayCount => !isSending && expiryField.onChange(dayCount)}
                />
            </View>
            {lockedTheme && (
                <Notice
                    icon="lock-outline"
                    message={`${lockedTheme.title} needs PRO. Unlock it next, or choose other stationery.`}
                />
            )}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    envelope: { alignSelf: 'center', marginTop: SPACING.sm, marginBottom: SPACING.md },
    expiry: { gap: SPACING.sm },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    sendButton: { flexGrow: 1 },
});

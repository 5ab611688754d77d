import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import SegmentedControl from '~/components/controls/SegmentedControl';
import Envelope from '~/components/letters/Envelope';
import BottomSheet from '~/components/overlays/BottomSheet';
import Notice from '~/components/status/Notice';
import { SPACING } from '~/global/theme';
import { getSendOptions } from '~/letters/sendOptions';
import { selectLetterById } from '~/store/reducers/letters';

const ENVELOPE_WIDTH = 198;
// Each id is the link's lifetime in days.
const EXPIRY_OPTIONS = [
    { id: null, title: 'Never' },
    { id: 1, title: '1 day' },
    { id: 7, title: '7 days' },
    { id: 30, title: '30 days' },
];

/** Asks when the link of a saved letter expires, and confirms the send. */
export default function SendSheet({ letterId, lockedTheme, isSending, onSend, onCancel }) {
    const { colors } = useTheme();
    const letter = useSelector(state => selectLetterById(state, letterId));
    const [expiryDays, setExpiryDays] = useState(getSendOptions(letter).expiryDays);

    return (
        <BottomSheet title="Ready to send" onDismiss={onCancel}>
            <Envelope themeIds={letter} width={ENVELOPE_WIDTH} style={styles.envelope} />
            <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                Your letter is encrypted on this phone, and only someone with its link can read it. Once it is sent you can
                revoke it, but not change it.
            </Text>
            <View style={styles.expiry}>
                <Text variant="titleSmall">The link expires</Text>
                <SegmentedControl
                    label="The link expires"
                    options={EXPIRY_OPTIONS}
                    selectedId={expiryDays}
                    onSelect={dayCount => !isSending && setExpiryDays(dayCount)}
                />
            </View>
            {lockedTheme && (
                <Notice
                    icon="lock-outline"
                    message={`${lockedTheme.title} needs PRO. Unlock it next, or choose other stationery.`}
                />
            )}
            <AppButton
                icon="send"
                label={isSending ? 'Sending…' : 'Seal and send'}
                isBusy={isSending}
                onPress={() => onSend({ expiryDays })}
            />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    envelope: { alignSelf: 'center', marginTop: SPACING.sm, marginBottom: SPACING.md },
    expiry: { gap: SPACING.sm, marginBottom: SPACING.sm },
});

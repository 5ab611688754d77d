import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Icon, Text, useTheme } from 'react-native-paper';

import AppIconButton from '~/components/controls/AppIconButton';
import Touchable from '~/components/controls/Touchable';
import { translateText } from '~/global/locale';
import { SPACING } from '~/global/theme';
import { describeSeat, joinDetails } from '~/pages/shared/recordDescriptions';
import { listActiveTimes } from '~/tickets/admission';
import { formatTicketCode } from '~/tickets/code';

import { describeCheckIn, getTicketName } from '../ticketDescriptions';
import { useAdmission } from '../useAdmission';
import { useTicketSharing } from '../useTicketSharing';

const CHECKBOX_ICON_SIZE = 30;
const CHECKBOXES_BY_STATE = {
    expected: { icon: 'checkbox-blank-circle-outline', colorName: 'outline' },
    checkedIn: { icon: 'check-circle', colorName: 'success' },
    cancelled: { icon: 'cancel', colorName: 'error' },
};

function describeStatus({ state, checkIns, stub }) {
    if (state === 'cancelled') {
        return msg({ message: 'Cancelled', context: 'ticket' });
    }
    if (state === 'expected') {
        return stub?.sharedAt && msg`Shared`;
    }
    const checkInTimes = listActiveTimes(checkIns);
    const phoneCount = checkInTimes.length;
    return phoneCount > 1 ? msg`Checked in on ${phoneCount} phones` : describeCheckIn(checkInTimes[0]);
}

/** A guest: a checkbox that checks them in, their name, which opens the ticket, and a button that shares it. */
export default function GuestRow({ ticket, onPress }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const { setCheckedIn } = useAdmission(ticket.id);
    const shareTicket = useTicketSharing(ticket);
    const { state, stub, guest } = ticket;
    const { icon, colorName } = CHECKBOXES_BY_STATE[state];
    const name = getTicketName(ticket);
    const details = joinDetails([
        !guest && stub && formatTicketCode(stub.code),
        describeSeat(ticket),
        translateText(describeStatus(ticket)),
    ]);

    return (
        <View style={styles.row}>
            <Touchable
                role="checkbox"
                aria-label={t`Check in ${name}`}
                aria-checked={state === 'checkedIn'}
                isDisabled={state === 'cancelled'}
                onPress={() => setCheckedIn(state !== 'checkedIn')}
                style={styles.checkbox}
            >
                <Icon source={icon} size={CHECKBOX_ICON_SIZE} color={colors[colorName]} />
            </Touchable>
            <View style={[styles.content, { borderColor: colors.outlineVariant }]}>
                <Touchable aria-label={details ? `${name}, ${details}` : name} onPress={onPress} style={styles.texts}>
                    <Text variant="titleMedium" numberOfLines={2} style={state === 'cancelled' && styles.cancelledName}>
                        {name}
                    </Text>
                    {details !== '' && (
                        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                            {details}
                        </Text>
                    )}
                </Touchable>
                {shareTicket && state === 'expected' && (
                    <AppIconButton
                        icon={stub.sharedAt ? 'send-check-outline' : 'export-variant'}
                        label={t`Share the ticket of ${name}`}
                        color={stub.sharedAt ? colors.success : colors.onSurfaceVariant}
                        onPress={shareTicket}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.sm },
    checkbox: { alignItems: 'center', justifyContent: 'center' },
    content: { flex: 1, flexDirection: 'row', alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
    texts: { flex: 1, minHeight: 60, justifyContent: 'center', paddingVertical: SPACING.sm },
    cancelledName: { textDecorationLine: 'line-through' },
});

import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import BottomSheet from '~/components/overlays/BottomSheet';
import Notice from '~/components/status/Notice';
import ControlRow from '~/editor/controls/ControlRow';
import { FONT_FAMILIES } from '~/global/fonts';
import { SPACING } from '~/global/theme';
import { describeStub } from '~/pages/shared/recordDescriptions';
import { ticketStubCollection } from '~/store/reducers/collections';
import { listActiveTimes } from '~/tickets/admission';
import { formatTicketCode } from '~/tickets/code';

import RecordSheet from './RecordSheet';
import { describeCheckIn, getTicketName } from './ticketDescriptions';
import { useAdmission } from './useAdmission';
import { useTicketSharing } from './useTicketSharing';

function AdmissionControls({ ticket }) {
    const { t } = useLingui();
    const { setCheckedIn, setCancelled } = useAdmission(ticket.id);
    const checkInTimes = listActiveTimes(ticket.checkIns);

    if (ticket.state === 'cancelled') {
        return (
            <>
                <Notice icon="cancel" message={t`Cancelled. Another phone refuses it only after opening a new door list.`} />
                <AppButton mode="tonal" label={t`Make valid again`} onPress={() => setCancelled(false)} />
            </>
        );
    }
    return (
        <>
            {checkInTimes.length > 0 && (
                <Notice icon="check-decagram" message={checkInTimes.map(describeCheckIn).join('\n')} />
            )}
            <ControlRow>
                <AppButton mode="text" isDestructive label={t`Cancel ticket`} onPress={() => setCancelled(true)} />
                {ticket.state === 'checkedIn' ? (
                    <AppButton mode="tonal" label={t`Undo check-in`} onPress={() => setCheckedIn(false)} />
                ) : (
                    <AppButton label={t`Check in`} onPress={() => setCheckedIn(true)} />
                )}
            </ControlRow>
        </>
    );
}

/** Shows a ticket with its check-in and cancellation. One that this phone issued also has its picture and its actions. */
export default function TicketSheet({ ticket, onDismiss, children }) {
    const shareTicket = useTicketSharing(ticket);
    const name = getTicketName(ticket);
    const content = (
        <>
            <View style={styles.details}>
                <Text variant="bodyMedium" style={styles.description}>
                    {describeStub(ticket)}
                </Text>
                {ticket.stub && (
                    <Text variant="bodyLarge" selectable style={styles.code}>
                        {formatTicketCode(ticket.stub.code)}
                    </Text>
                )}
            </View>
            <AdmissionControls ticket={ticket} />
            {children}
        </>
    );

    if (!ticket.stub) {
        return (
            <BottomSheet title={name} onDismiss={onDismiss}>
                {content}
            </BottomSheet>
        );
    }
    return (
        <RecordSheet
            collection={ticketStubCollection}
            record={ticket.stub}
            creationIds={ticket.creationIds}
            name={name}
            onShare={shareTicket}
            onDismiss={onDismiss}
        >
            {content}
        </RecordSheet>
    );
}

const styles = StyleSheet.create({
    details: { alignItems: 'center', gap: SPACING.xs },
    description: { textAlign: 'center' },
    code: { fontFamily: FONT_FAMILIES.printedBold },
});

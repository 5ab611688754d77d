import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused, useNavigation } from '@react-navigation/native';

import AppButton from '~/components/controls/AppButton';
import { useFocusedSelector } from '~/components/hooks/useFocusedSelector';
import BottomBar from '~/components/layout/BottomBar';
import ControlButton from '~/editor/controls/ControlButton';
import ControlRow from '~/editor/controls/ControlRow';
import { SPACING } from '~/global/theme';
import { ROUTES } from '~/navigation/routes';
import { selectEventById } from '~/store/reducers/tickets';

import EventPass from '../EventPass';
import TicketLoader from '../TicketLoader';
import TicketSheet from '../TicketSheet';
import { useLinkedCreation } from '../useLinkedCreation';
import AddGuestsSheet from './AddGuestsSheet';
import DoorListSheet, { SyncNotice } from './DoorListSheet';
import GuestList from './GuestList';
import PrintTicketsSheet from './PrintTicketsSheet';
import { useEventDeletion } from './useEventDeletion';

const PASS_HEIGHT = 148;

function EventDetails({ event }) {
    const { t } = useLingui();
    const navigation = useNavigation();
    const latestCreation = useLinkedCreation(event.latestStub ?? {});
    const { deleteEvent, deleteDialog } = useEventDeletion(event);
    const [sheetName, setSheetName] = useState(null);
    const [openTicketId, setOpenTicketId] = useState(null);
    const openTicket = event.tickets.find(ticket => ticket.id === openTicketId);
    const printableTickets = event.tickets.filter(ticket => ticket.stub && ticket.state !== 'cancelled');
    const closeSheet = () => setSheetName(null);

    const summary = (
        <View style={styles.summary}>
            <EventPass event={event} height={PASS_HEIGHT} />
            <ControlRow>
                {latestCreation?.photos && (
                    <ControlButton
                        icon="account-plus-outline"
                        label={t`Add guests`}
                        onPress={() => setSheetName('guests')}
                    />
                )}
                {printableTickets.length > 0 && (
                    <ControlButton icon="printer-outline" label={t`Print`} onPress={() => setSheetName('print')} />
                )}
                <ControlButton icon="cellphone-link" label={t`Door list`} onPress={() => setSheetName('doorList')} />
                <ControlButton
                    icon="trash-can-outline"
                    label={t`Delete`}
                    aria-label={t`Delete event`}
                    onPress={deleteEvent}
                />
            </ControlRow>
            {event.tickets.some(ticket => ticket.doorListId) && <SyncNotice />}
        </View>
    );

    return (
        <>
            <GuestList tickets={event.tickets} header={summary} onOpenTicket={setOpenTicketId} />
            <BottomBar>
                <AppButton
                    icon="qrcode-scan"
                    label={t`Scan tickets`}
                    onPress={() => navigation.navigate(ROUTES.scanAndVerify)}
                />
            </BottomBar>
            {openTicket && <TicketSheet ticket={openTicket} onDismiss={() => setOpenTicketId(null)} />}
            {sheetName === 'guests' && <AddGuestsSheet templateCreation={latestCreation} onDismiss={closeSheet} />}
            {sheetName === 'print' && (
                <PrintTicketsSheet title={event.title} tickets={printableTickets} onDismiss={closeSheet} />
            )}
            {sheetName === 'doorList' && <DoorListSheet event={event} onDismiss={closeSheet} />}
            {deleteDialog}
        </>
    );
}

// An event ends with its last ticket.
function DeletedEvent() {
    const navigation = useNavigation();
    const isFocused = useIsFocused();

    useEffect(() => {
        if (isFocused) {
            navigation.goBack();
        }
    }, [navigation, isFocused]);

    return null;
}

export default function TicketEvent({ route }) {
    const { eventId } = route.params;
    const event = useFocusedSelector(useCallback(state => selectEventById(state, eventId), [eventId]));

    return <TicketLoader>{event ? <EventDetails key={eventId} event={event} /> : <DeletedEvent />}</TicketLoader>;
}

const styles = StyleSheet.create({
    summary: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { Text, useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import Touchable from '~/components/controls/Touchable';
import { useFocusedSelector } from '~/components/hooks/useFocusedSelector';
import AppList from '~/components/layout/AppList';
import BottomBar from '~/components/layout/BottomBar';
import StatusMessage from '~/components/status/StatusMessage';
import ControlRow from '~/editor/controls/ControlRow';
import { formatIsoDate } from '~/global/dates';
import { SPACING } from '~/global/theme';
import { ROUTES } from '~/navigation/routes';
import { describeEvent, describeStub } from '~/pages/shared/recordDescriptions';
import { isEventDay } from '~/store/actions/admissions';
import { selectEvents } from '~/store/reducers/tickets';

import EventPass, { describeEventStatus } from './EventPass';
import NewCreationButton from './NewCreationButton';
import { getEventName } from './ticketDescriptions';
import TicketLoader from './TicketLoader';
import TicketSheet from './TicketSheet';
import { useDoorListImport } from './useDoorListImport';

const PASS_HEIGHT = 112;

function listRows(events) {
    const today = formatIsoDate(new Date());
    const otherEvents = events.filter(event => !isEventDay(event.date));
    const sections = [
        { heading: msg`Today`, events: events.filter(event => isEventDay(event.date)) },
        { heading: msg`Upcoming`, events: otherEvents.filter(event => event.date > today) },
        { heading: msg`Past`, events: otherEvents.filter(event => event.date < today).reverse() },
    ];
    return sections
        .filter(section => section.events.length > 0)
        .flatMap(section => [{ id: section.heading.id, heading: section.heading }, ...section.events]);
}

function SectionHeading({ text }) {
    const { t } = useLingui();
    const { colors } = useTheme();

    return (
        <Text variant="titleSmall" role="heading" style={[styles.heading, { color: colors.onSurfaceVariant }]}>
            {t(text)}
        </Text>
    );
}

function EventRow({ event, onPress }) {
    const details = event.tickets.length === 1 ? describeStub(event.tickets[0]) : describeEvent(event);
    const label = [getEventName(event), details, describeEventStatus(event)].filter(Boolean).join(', ');

    return (
        <Touchable aria-label={label} onPress={onPress} style={styles.row}>
            <EventPass event={event} height={PASS_HEIGHT} />
        </Touchable>
    );
}

function OpenDoorListButton() {
    const { t } = useLingui();
    const [openDoorList, isOpening] = useDoorListImport();

    return <AppButton mode="tonal" label={t`Open a door list`} isBusy={isOpening} onPress={openDoorList} />;
}

function Wallet({ events }) {
    const { t } = useLingui();
    const navigation = useNavigation();
    const [openTicketId, setOpenTicketId] = useState(null);
    const openTicket = events.map(event => event.tickets[0]).find(ticket => ticket.id === openTicketId);

    function showEvent(eventId) {
        setOpenTicketId(null);
        navigation.navigate(ROUTES.ticketEvent, { eventId });
    }

    function handlePress({ id, tickets }) {
        if (tickets.length === 1 && tickets[0].stub) {
            setOpenTicketId(tickets[0].id);
        } else {
            showEvent(id);
        }
    }

    return (
        <>
            <AppList
                data={listRows(events)}
                getItemType={row => (row.heading ? 'heading' : 'event')}
                renderItem={({ item }) =>
                    item.heading ? (
                        <SectionHeading text={item.heading} />
                    ) : (
                        <EventRow event={item} onPress={() => handlePress(item)} />
                    )
                }
            />
            <BottomBar>
                <ControlRow>
                    <OpenDoorListButton />
                    <AppButton
                        icon="qrcode-scan"
                        label={t`Scan`}
                        onPress={() => navigation.navigate(ROUTES.scanAndVerify)}
                    />
                </ControlRow>
            </BottomBar>
            {openTicket && (
                <TicketSheet ticket={openTicket} onDismiss={() => setOpenTicketId(null)}>
                    <AppButton mode="tonal" label={t`Add guests or print`} onPress={() => showEvent(openTicket.eventId)} />
                </TicketSheet>
            )}
        </>
    );
}

export default function TicketStubs() {
    const { t } = useLingui();
    const events = useFocusedSelector(selectEvents);

    return (
        <TicketLoader>
            {events.length > 0 ? (
                <Wallet events={events} />
            ) : (
                <StatusMessage
                    icon="ticket-outline"
                    title={t`Your wallet is empty`}
                    body={t`Each ticket you make leaves its stub here. Helping at someone else’s door? Open the door list they sent you.`}
                >
                    <NewCreationButton toolId="photoTicket" label={t`Make a ticket`} />
                    <OpenDoorListButton />
                </StatusMessage>
            )}
        </TicketLoader>
    );
}

const styles = StyleSheet.create({
    heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
    row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

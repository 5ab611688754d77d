import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { Text, useTheme } from 'react-native-paper';

import { DATE_FORMATS, formatDisplayDate } from '~/global/dates';
import { translateText } from '~/global/locale';
import { LARGE_FONT_SCALE, MAX_FONT_SCALES, RADII, SPACING } from '~/global/theme';
import { describeSeat, joinDetails } from '~/pages/shared/recordDescriptions';

import TicketArtwork from './TicketArtwork';
import { describeArrivals, getEventName } from './ticketDescriptions';

const ARTWORK_WIDTH_RATIO = 0.33;
const MAX_ARTWORK_WIDTH = 160;
const NOTCH_SIZE = 16;
const STATE_LABELS = { checkedIn: msg`Checked in`, cancelled: msg({ message: 'Cancelled', context: 'ticket' }) };

function Arrivals({ event }) {
    const { colors } = useTheme();
    const percent = Math.round((100 * event.arrivedCount) / Math.max(1, event.guestCount));

    return (
        <View style={styles.arrivals}>
            <Text variant="labelLarge">{describeArrivals(event)}</Text>
            <View style={[styles.bar, { backgroundColor: colors.outlineVariant }]}>
                <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.success }]} />
            </View>
        </View>
    );
}

function SingleTicketStatus({ ticket }) {
    const { colors } = useTheme();
    const color = { checkedIn: colors.success, cancelled: colors.error, expected: colors.onSurface }[ticket.state];

    return (
        <Text variant="labelLarge" numberOfLines={2} style={{ color }}>
            {joinDetails([translateText(STATE_LABELS[ticket.state]), (ticket.stub ?? ticket).guest, describeSeat(ticket)])}
        </Text>
    );
}

/** Returns what a screen reader says of the state of an event, or undefined. */
export function describeEventStatus(event) {
    return event.tickets.length > 1 ? describeArrivals(event) : translateText(STATE_LABELS[event.tickets[0].state]);
}

/** An event as a notched pass, at least `height` points high: its tickets beside its date, name and arrivals. */
export default function EventPass({ event, height }) {
    useLingui();
    const { colors } = useTheme();
    const { width, fontScale } = useWindowDimensions();
    const artworkWidth = Math.min(MAX_ARTWORK_WIDTH, (width * ARTWORK_WIDTH_RATIO) / (fontScale > LARGE_FONT_SCALE ? 2 : 1));
    const hasManyTickets = event.tickets.length > 1;
    const borderColor = colors.outlineVariant;
    const notchStyle = [
        styles.notch,
        { left: artworkWidth - NOTCH_SIZE / 2, backgroundColor: colors.background, borderColor },
    ];

    return (
        <View style={styles.pass}>
            <TicketArtwork stub={event.latestStub} isStack={hasManyTickets} width={artworkWidth} height={height} />
            <View style={[styles.texts, { backgroundColor: colors.surface, borderColor }]}>
                <Text variant="labelMedium" style={{ color: colors.onSurfaceVariant }}>
                    {joinDetails([formatDisplayDate(event.date, DATE_FORMATS.mediumWithWeekday), event.time])}
                </Text>
                <Text
                    variant="titleLarge"
                    numberOfLines={3}
                    maxFontSizeMultiplier={MAX_FONT_SCALES.heading}
                    style={styles.title}
                >
                    {getEventName(event)}
                </Text>
                {Boolean(event.venue) && (
                    <Text variant="bodyMedium" numberOfLines={1} style={{ color: colors.onSurfaceVariant }}>
                        {event.venue}
                    </Text>
                )}
                {hasManyTickets ? <Arrivals event={event} /> : <SingleTicketStatus ticket={event.tickets[0]} />}
            </View>
            <View style={[notchStyle, { top: -NOTCH_SIZE / 2 }]} />
            <View style={[notchStyle, { bottom: -NOTCH_SIZE / 2 }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    pass: { flexDirection: 'row', borderRadius: RADII.md, overflow: 'hidden' },
    texts: {
        flex: 1,
        justifyContent: 'center',
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
        borderWidth: 1,
        borderLeftWidth: 0,
        borderTopRightRadius: RADII.md,
        borderBottomRightRadius: RADII.md,
    },
    title: { fontSize: 20, lineHeight: 26 },
    notch: { position: 'absolute', width: NOTCH_SIZE, height: NOTCH_SIZE, borderWidth: 1, borderRadius: RADII.full },
    arrivals: { gap: SPACING.xs, marginTop: SPACING.sm },
    bar: { height: SPACING.xs, borderRadius: RADII.full },
});

import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import AppIconButton from '~/components/controls/AppIconButton';
import { useAnnouncement } from '~/components/hooks/useAnnouncement';
import { ICON_SIZES, MAX_FONT_SCALES, RADII, SPACING } from '~/global/theme';
import { describeEvent, describeSeat, joinDetails } from '~/pages/shared/recordDescriptions';
import { selectEventById, selectTicketById } from '~/store/reducers/tickets';
import { listActiveTimes } from '~/tickets/admission';

import { describeVerification } from './describeVerification';
import TicketArtwork from './TicketArtwork';
import { describeArrivals, describeCheckIn, getTicketName } from './ticketDescriptions';
import { useAdmission } from './useAdmission';

// A green result that stayed would seem to admit the next guest, whose code may not have been read.
const CHECKED_IN_DISPLAY_MS = 5000;
const PREVIEW_SIZE = 76;

function StatusBanner({ description: { title, caveat, body, icon, colors }, onDismiss }) {
    const { t } = useLingui();
    const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALES.header, style: { color: colors.foreground } };

    return (
        <View testID="status-banner" style={[styles.banner, { backgroundColor: colors.background }]}>
            <Icon source={icon} size={ICON_SIZES.xl} color={colors.foreground} />
            <View style={styles.texts}>
                <Text variant="headlineMedium" role="heading" {...textProps}>
                    {title}
                </Text>
                {caveat && (
                    <Text variant="titleLarge" {...textProps}>
                        {caveat}
                    </Text>
                )}
                {body && (
                    <Text variant="titleSmall" {...textProps}>
                        {body}
                    </Text>
                )}
            </View>
            <AppIconButton icon="close" label={t`Check another ticket`} color={colors.foreground} onPress={onDismiss} />
        </View>
    );
}

function TicketSummary({ ticket }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const name = getTicketName(ticket);
    const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALES.header, numberOfLines: 2 };

    return (
        <View style={styles.summary}>
            {ticket.stub && (
                <View accessible role="img" aria-label={t`Picture of ${name}`} style={styles.preview}>
                    <TicketArtwork stub={ticket.stub} width={PREVIEW_SIZE} height={PREVIEW_SIZE} />
                </View>
            )}
            <View style={styles.texts}>
                <Text variant="titleLarge" role="heading" {...textProps} adjustsFontSizeToFit>
                    {name}
                </Text>
                {Boolean(ticket.seat) && (
                    <Text variant="titleMedium" {...textProps}>
                        {describeSeat(ticket)}
                    </Text>
                )}
                <Text variant="bodySmall" {...textProps} style={{ color: colors.onSurfaceVariant }}>
                    {joinDetails([name !== ticket.title && ticket.title, describeEvent(ticket)])}
                </Text>
            </View>
        </View>
    );
}

function CheckInConfirmation({ ticket, onTimeout }) {
    const { colors } = useTheme();
    const event = useSelector(state => selectEventById(state, ticket.eventId));

    useEffect(() => {
        const timeoutId = setTimeout(onTimeout, CHECKED_IN_DISPLAY_MS);
        return () => clearTimeout(timeoutId);
    }, [onTimeout]);

    return (
        <View style={styles.confirmation}>
            <Text variant="titleSmall" style={{ color: colors.success }}>
                {describeCheckIn(listActiveTimes(ticket.checkIns)[0])}
            </Text>
            <Text variant="titleSmall">{describeArrivals(event)}</Text>
        </View>
    );
}

// It is not in the accent colour, which can be red.
function CheckInButton({ ticket }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const { setCheckedIn } = useAdmission(ticket.id);

    return (
        <AppButton
            label={t`Check in`}
            onPress={() => setCheckedIn(true)}
            style={{ backgroundColor: colors.inverseSurface }}
        />
    );
}

/** The outcome of a scan or a typed code. It is not modal, so the next scan replaces it. */
export default function VerificationResult({ verification, onDismiss }) {
    const { colors } = useTheme();
    const ticket = useSelector(state => selectTicketById(state, verification.ticketId));
    const description = describeVerification(verification);
    const isAdmissible = ['valid', 'codeMatches'].includes(verification.status);

    useAnnouncement(joinDetails([description.title, description.caveat, ticket?.guest, ticket && describeSeat(ticket)]));

    return (
        <View style={[styles.result, { borderColor: description.colors.background, backgroundColor: colors.background }]}>
            <StatusBanner description={description} onDismiss={onDismiss} />
            {ticket && (
                <View style={styles.details}>
                    <TicketSummary ticket={ticket} />
                    {isAdmissible && ticket.state === 'expected' && <CheckInButton ticket={ticket} />}
                    {isAdmissible && ticket.state === 'checkedIn' && (
                        <CheckInConfirmation ticket={ticket} onTimeout={onDismiss} />
                    )}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    result: { minWidth: '100%', borderWidth: 2, borderRadius: RADII.lg, overflow: 'hidden' },
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingVertical: SPACING.lg,
        paddingLeft: SPACING.sm,
    },
    texts: { flex: 1 },
    details: { gap: SPACING.sm, padding: SPACING.md },
    summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    preview: { borderRadius: RADII.md, overflow: 'hidden' },
    confirmation: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
});

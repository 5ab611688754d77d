import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { formatDisplayTime } from '~/global/dates';
import { ICON_SIZES, RADII, SPACING } from '~/global/theme';

import { formatOpenCount, isExpiryUnconfirmed } from '../letterLabels';

function formatExpiry(letter, linkStatus) {
    if (!letter.expiresAt) {
        return 'Never expires';
    }
    const expiryTime = formatDisplayTime(letter.expiresAt);
    if (linkStatus.deliveryState === 'expired') {
        return `Expired ${expiryTime}`;
    }
    return isExpiryUnconfirmed(letter, linkStatus) ? `Was due to expire ${expiryTime}` : `Expires ${expiryTime}`;
}

function formatPassword({ passwordHint }) {
    return passwordHint ? `Needs a password. Hint: ${passwordHint}` : 'Needs a password';
}

function Detail({ icon, text }) {
    const { colors } = useTheme();

    return (
        <View style={styles.detail}>
            <Icon source={icon} size={ICON_SIZES.md} color={colors.onSurfaceVariant} />
            <Text variant="bodyMedium" style={styles.text}>
                {text}
            </Text>
        </View>
    );
}

/** When a letter was sent, what is known of its opens, and the conditions of its link. */
export default function DeliveryDetails({ letter, linkStatus }) {
    const { colors } = useTheme();
    const openCountText = linkStatus.isScheduled ? null : formatOpenCount(letter.openCount, linkStatus);

    return (
        <View style={[styles.details, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
            <Detail icon="send-outline" text={`Sent ${formatDisplayTime(letter.sentAt ?? letter.updatedAt)}`} />
            {linkStatus.isScheduled && <Detail icon="calendar-clock" text={`Opens ${formatDisplayTime(letter.opensAt)}`} />}
            {openCountText !== null && <Detail icon="email-open-outline" text={openCountText} />}
            {letter.hasPassword && !letter.revoked && <Detail icon="key-outline" text={formatPassword(letter)} />}
            {!letter.revoked && <Detail icon="timer-sand" text={formatExpiry(letter, linkStatus)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    details: { gap: SPACING.sm, padding: SPACING.md, borderWidth: StyleSheet.hairlineWidth, borderRadius: RADII.md },
    detail: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    text: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { formatDisplayTime } from '~/global/dates';
import { ICON_SIZES, RADII, SPACING } from '~/global/theme';
import { hasExpired } from '~/letters/expiry';

import { formatOpenCount } from '../letterLabels';

function formatExpiry(letter) {
    if (!letter.expiresAt) {
        return 'Never expires';
    }
    return `${hasExpired(letter) ? 'Expired' : 'Expires'} ${formatDisplayTime(letter.expiresAt)}`;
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

/** When a letter was sent, how often it was opened and when its link expires. */
export default function DeliveryDetails({ letter }) {
    const { colors } = useTheme();

    return (
        <View style={[styles.details, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
            <Detail icon="send-outline" text={`Sent ${formatDisplayTime(letter.sentAt)}`} />
            <Detail icon="email-open-outline" text={formatOpenCount(letter.openCount)} />
            {!letter.revoked && <Detail icon="timer-sand" text={formatExpiry(letter)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    details: { gap: SPACING.sm, padding: SPACING.md, borderWidth: StyleSheet.hairlineWidth, borderRadius: RADII.md },
    detail: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    text: { flex: 1 },
});

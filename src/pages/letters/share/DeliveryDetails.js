import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { formatOpeningTime } from '~/components/letters/formatOpeningTime';
import { formatDisplayTime } from '~/global/dates';
import { ICON_SIZES, RADII, SPACING } from '~/global/theme';
import { selectUser } from '~/store/reducers/account';

import { formatOpenCount, getSenderName, isExpiryUnconfirmed } from '../letterLabels';

function describeExpiry(letter, linkStatus) {
    if (!letter.expiresAt) {
        return msg`Never expires`;
    }
    const expiryTime = formatDisplayTime(letter.expiresAt);
    if (linkStatus.deliveryState === 'expired') {
        return msg`Expired ${expiryTime}`;
    }
    return isExpiryUnconfirmed(letter, linkStatus) ? msg`Was due to expire ${expiryTime}` : msg`Expires ${expiryTime}`;
}

function describePassword({ passwordHint }) {
    return passwordHint ? msg`Needs a password. Hint: ${passwordHint}` : msg`Needs a password`;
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
    const { t } = useLingui();
    const { colors } = useTheme();
    const isOwner = useSelector(selectUser)?.uid === letter.ownerId;
    const senderName = getSenderName(letter);
    const sentTime = formatDisplayTime(letter.sentAt ?? letter.updatedAt);
    const openCountText = linkStatus.isScheduled ? null : formatOpenCount(letter.openCount, linkStatus);

    return (
        <View style={[styles.details, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
            <Detail icon="send-outline" text={t`Sent ${sentTime}`} />
            {!isOwner && linkStatus.deliveryState === 'active' && (
                <Detail
                    icon="account-question-outline"
                    text={t`Sign in as ${senderName} to check that this link still works`}
                />
            )}
            {linkStatus.isScheduled && <Detail icon="calendar-clock" text={formatOpeningTime(letter.opensAt)} />}
            {openCountText !== null && <Detail icon="email-open-outline" text={openCountText} />}
            {letter.hasPassword && !letter.revoked && <Detail icon="key-outline" text={t(describePassword(letter))} />}
            {!letter.revoked && <Detail icon="timer-sand" text={t(describeExpiry(letter, linkStatus))} />}
        </View>
    );
}

const styles = StyleSheet.create({
    details: { gap: SPACING.sm, padding: SPACING.md, borderWidth: StyleSheet.hairlineWidth, borderRadius: RADII.md },
    detail: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    text: { flex: 1 },
});

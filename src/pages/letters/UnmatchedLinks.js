import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Divider, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import AppList from '~/components/layout/AppList';
import Envelope from '~/components/letters/Envelope';
import { formatOpeningTime } from '~/components/letters/formatOpeningTime';
import StatusMessage from '~/components/status/StatusMessage';
import { formatDisplayTime } from '~/global/dates';
import { LARGE_FONT_SCALE, SPACING } from '~/global/theme';
import { selectUser } from '~/store/reducers/account';
import { selectListingErrorCode, selectUnmatchedLinks } from '~/store/reducers/letterListing';
import { selectDeliveryRequest } from '~/store/reducers/letters';

import { formatOpenCount } from './letterLabels';
import RevokeDialog from './RevokeDialog';
import { useLinkRefresh } from './useLinkRefresh';

const ENVELOPE_WIDTH = 66;

function LinkRow({ link, onRevoke }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const { fontScale } = useWindowDimensions();
    const isRevoking = useSelector(state => Boolean(selectDeliveryRequest(state, link.id)));
    const isOpenCountKnown = useSelector(selectListingErrorCode) === null;
    const details =
        link.state === 'scheduled'
            ? formatOpeningTime(link.opensAt)
            : formatOpenCount(link.openCount, { deliveryState: 'active', isOpenCountKnown });
    const sentTime = formatDisplayTime(link.createdAt);

    return (
        <View style={styles.row}>
            {fontScale <= LARGE_FONT_SCALE && <Envelope themeIds={link} width={ENVELOPE_WIDTH} />}
            <View accessible style={styles.text}>
                <Text variant="titleSmall">{sentTime}</Text>
                <Text variant="bodySmall" style={{ color: isRevoking ? colors.warning : colors.onSurfaceVariant }}>
                    {isRevoking ? t`Revoke pending, link still works` : details}
                </Text>
            </View>
            <AppButton
                mode="text"
                isDestructive
                isDisabled={isRevoking}
                label={t`Revoke`}
                accessibilityHint={t`Ends the link sent on ${sentTime}`}
                onPress={onRevoke}
            />
        </View>
    );
}

/** The account's working links that have no letter on this phone, by envelope and date, each with Revoke. */
export default function UnmatchedLinks() {
    const { t } = useLingui();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const links = useSelector(selectUnmatchedLinks);
    const ownerId = useSelector(selectUser)?.uid;
    const [selectedReference, setSelectedReference] = useState(null);
    useLinkRefresh();

    const header = (
        <Text
            variant="bodyMedium"
            style={[styles.header, { color: colors.onSurfaceVariant }]}
        >{t`Your account sent these letters, and their links still work. This phone doesn’t have their words or their keys, but it can revoke them.`}</Text>
    );

    return (
        <>
            {links.length === 0 ? (
                <StatusMessage
                    icon="check-circle-outline"
                    title={t`No other links`}
                    body={t`Every link that still works has its letter in Sent.`}
                />
            ) : (
                <AppList
                    data={links}
                    renderItem={({ item }) => (
                        <LinkRow link={item} onRevoke={() => setSelectedReference({ remoteId: item.id, ownerId })} />
                    )}
                    ListHeaderComponent={header}
                    ItemSeparatorComponent={Divider}
                    contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
                />
            )}
            {selectedReference && (
                <RevokeDialog
                    reference={selectedReference}
                    message={t`Its link and QR code will stop working for everyone, for good. If someone has already kept a copy, that copy stays with them.`}
                    onDismiss={() => setSelectedReference(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    header: { padding: SPACING.lg },
    row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
    text: { flex: 1, marginLeft: SPACING.md },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { useAnnouncement } from '~/components/hooks/useAnnouncement';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import BottomSheet from '~/components/overlays/BottomSheet';
import Notice from '~/components/status/Notice';
import { ICON_SIZES, RADII, SPACING } from '~/global/theme';
import { describeCheckIn, getStubName } from '~/pages/shared/recordDescriptions';
import { setTicketCheckedIn } from '~/store/actions/stubsAndStamps';
import { ticketStubCollection } from '~/store/reducers/collections';

import RecordPreview from './RecordPreview';
import StubDetails from './StubDetails';

const VERDICTS_BY_STATUS = {
    valid: { title: 'Valid', icon: 'check-decagram', colorName: 'success', body: 'It matches your stub.' },
    codeMatches: {
        title: 'Code matches',
        icon: 'check',
        colorName: 'success',
        body: 'Scan the QR code to check its signature too.',
    },
    unknown: {
        title: 'Unknown',
        icon: 'help-circle-outline',
        colorName: 'warning',
        body: 'There is no stub for it on this phone. It was made on another one, or its stub was deleted.',
    },
    invalid: {
        title: 'Invalid',
        icon: 'close-octagon-outline',
        colorName: 'error',
        body: 'This isn’t a Deckle ticket, or it has been altered.',
    },
};

function Verdict({ status }) {
    const { colors } = useTheme();
    const { title, icon, colorName, body } = VERDICTS_BY_STATUS[status];
    const textStyle = { color: colors.background };

    useAnnouncement(title);

    return (
        <View style={[styles.verdict, { backgroundColor: colors[colorName] }]}>
            <Icon source={icon} size={ICON_SIZES.xl} color={colors.background} />
            <View style={styles.verdictTexts}>
                <Text variant="headlineSmall" role="heading" style={textStyle}>
                    {title}
                </Text>
                <Text variant="bodyMedium" style={textStyle}>
                    {body}
                </Text>
            </View>
        </View>
    );
}

function CheckIn({ stub }) {
    const dispatch = useDispatch();
    const [isRepeatScan] = useState(Boolean(stub.checkedInAt));
    const [checkIn, isCheckingIn] = useAsyncAction('checkIn', () => dispatch(setTicketCheckedIn(stub.id, true)));

    if (isRepeatScan) {
        return <Notice icon="alert-outline" message={`Already used. ${describeCheckIn(stub)}`} />;
    }
    if (stub.checkedInAt) {
        return <Notice icon="check-decagram" message={describeCheckIn(stub)} />;
    }
    return <AppButton label="Check in" isBusy={isCheckingIn} onPress={checkIn} />;
}

/** The outcome of a scan or a typed code. A ticket that has a stub is shown, and can be checked in. */
export default function ScanResultSheet({ status, stubId, onDismiss }) {
    const stub = useSelector(state => ticketStubCollection.selectById(state, stubId));

    return (
        <BottomSheet title={stub ? getStubName(stub) : 'Not verified'} onDismiss={onDismiss}>
            <Verdict status={status} />
            {stub && (
                <>
                    <CheckIn stub={stub} />
                    <RecordPreview record={stub} name={getStubName(stub)} />
                    <StubDetails stub={stub} />
                </>
            )}
            <AppButton mode="tonal" label="Check another ticket" onPress={onDismiss} />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    verdict: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md, borderRadius: RADII.md },
    verdictTexts: { flex: 1 },
});

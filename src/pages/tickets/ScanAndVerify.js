import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { Text } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import SwitchRow from '~/components/controls/SwitchRow';
import { reportFailure, useAsyncAction } from '~/components/hooks/useAsyncAction';
import CodeScanner from '~/components/media/CodeScanner';
import { useServices } from '~/global/ServicesContext';
import { MIN_TARGET_SIZE, SPACING } from '~/global/theme';
import { parseLetterLink } from '~/letters/link';
import { ROUTES } from '~/navigation/routes';
import { verifyTicket } from '~/store/actions/admissions';
import { updateSettings } from '~/store/actions/settings';
import { selectSettings } from '~/store/reducers/settings';
import { EXAMPLE_CODE, parseTypedCode } from '~/tickets/code';

import { describeVerification } from './describeVerification';
import TextPromptDialog from './TextPromptDialog';
import TicketLoader from './TicketLoader';
import VerificationResult from './VerificationResult';

const CODE_RULE = {
    isValid: typedText => parseTypedCode(typedText) !== null,
    errorMessage: msg`Check the code. It is the 12 letters and digits beside the QR code.`,
};

function CheckInSwitch({ isOn }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const [saveSetting] = useAsyncAction('updateSettings', shouldCheckInOnScan =>
        dispatch(updateSettings({ shouldCheckInOnScan })),
    );

    return (
        <SwitchRow label={t`Check in on scan`} isOn={isOn} onChange={saveSetting} style={styles.switchRow}>
            <Text variant="labelLarge" style={styles.switchLabel}>
                {t`Check in on scan`}
            </Text>
        </SwitchRow>
    );
}

export default function ScanAndVerify() {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { haptics } = useServices();
    const shouldCheckIn = useSelector(state => Boolean(selectSettings(state).shouldCheckInOnScan));
    const [result, setResult] = useState(null);
    const [isTyping, setIsTyping] = useState(false);
    const clearResult = useCallback(() => setResult(null), []);

    function showResult(verification) {
        setIsTyping(false);
        setResult(previousResult => ({ verification, key: (previousResult?.key ?? 0) + 1 }));
        haptics[describeVerification(verification).hapticName]();
        if (verification.checkInError) {
            reportFailure('checkInOnScan', verification.checkInError);
        }
    }

    async function handleTypedCode(typedText) {
        const verification = await dispatch(verifyTicket({ code: parseTypedCode(typedText), shouldCheckIn }));
        if (verification.status === 'codeNotFound') {
            setResult(null);
            haptics.playError();
            return t`No ticket has this code. Check it for a typo.`;
        }
        showResult(verification);
        return null;
    }

    function handleScannedText(text) {
        if (parseLetterLink(text)) {
            navigation.navigate(ROUTES.letterReader, { link: text });
        } else {
            dispatch(verifyTicket({ text, shouldCheckIn }))
                .then(showResult)
                .catch(error => reportFailure('verifyTicket', error));
        }
    }

    return (
        <TicketLoader>
            <CodeScanner
                hint={result ? null : t`Point the camera at a ticket’s QR code.`}
                isPaused={isTyping}
                onCodeScanned={handleScannedText}
            >
                {result && (
                    <VerificationResult key={result.key} verification={result.verification} onDismiss={clearResult} />
                )}
                <View style={styles.options}>
                    <CheckInSwitch isOn={shouldCheckIn} />
                    <AppButton mode="tonal" label={t`Type the code`} onPress={() => setIsTyping(true)} />
                </View>
            </CodeScanner>
            {isTyping && (
                <TextPromptDialog
                    title={t`Type the code`}
                    label={t`Ticket code`}
                    submitLabel={t`Check code`}
                    placeholder={EXAMPLE_CODE}
                    autoCapitalize="characters"
                    autoCorrect={false}
                    rule={CODE_RULE}
                    onSubmit={handleTypedCode}
                    onDismiss={() => setIsTyping(false)}
                />
            )}
        </TicketLoader>
    );
}

const styles = StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
    switchRow: { flexGrow: 1, flexBasis: 3 * MIN_TARGET_SIZE, flexDirection: 'row-reverse' },
    switchLabel: { flex: 1 },
});

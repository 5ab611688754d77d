import { ScrollView, StyleSheet } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { useAnnouncement } from '~/components/hooks/useAnnouncement';
import ToastAnchor from '~/components/overlays/ToastAnchor';
import Notice from '~/components/status/Notice';
import { SPACING } from '~/global/theme';
import { selectIsPurchaseUnconfirmed } from '~/store/reducers/account';

import { useBillingStatus } from './useBillingStatus';
import { usePurchase } from './usePurchase';

const UNAVAILABLE_MESSAGE = msg`PRO can’t be bought on this phone. If you bought it on an iPhone, restore it with the same account.`;
const UNCONFIRMED_MESSAGE = msg`You’ve paid, but we couldn’t confirm it yet. Deckle keeps trying, and PRO unlocks by itself. You won’t be charged again.`;

export default function PurchasePanel({ hasPro }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const { isAvailable, displayPrice } = useBillingStatus();
    const { message, runningOperation, startOperation } = usePurchase();
    const isRunning = runningOperation !== null;
    const isUnconfirmed = useSelector(selectIsPurchaseUnconfirmed) && runningOperation !== 'buy';
    const isPurchasable = !hasPro && !isUnconfirmed;
    useAnnouncement(isUnconfirmed ? t(UNCONFIRMED_MESSAGE) : null);

    function getButtonProps(operation) {
        return { isBusy: runningOperation === operation, isDisabled: isRunning, onPress: () => startOperation(operation) };
    }

    return (
        <ToastAnchor style={styles.frame}>
            <ScrollView
                alwaysBounceVertical={false}
                style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
                contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.sm }]}
            >
                {isUnconfirmed && (
                    <>
                        <Notice icon="clock-outline" message={t(UNCONFIRMED_MESSAGE)} style={styles.notice} />
                        <AppButton label={t`Try again now`} style={styles.mainButton} {...getButtonProps('confirm')} />
                    </>
                )}
                {isPurchasable && (message || !isAvailable) && (
                    <Notice message={t(message ?? UNAVAILABLE_MESSAGE)} style={styles.notice} />
                )}
                {isPurchasable && isAvailable && (
                    <AppButton
                        label={displayPrice ? t`Buy PRO for ${displayPrice}` : t`Buy PRO`}
                        style={styles.mainButton}
                        {...getButtonProps('buy')}
                    />
                )}
                <AppButton mode="text" label={t`Restore purchase`} {...getButtonProps('restore')} />
            </ScrollView>
        </ToastAnchor>
    );
}

const styles = StyleSheet.create({
    // At large text sizes the panel scrolls, so that the benefits keep half of the screen.
    frame: { maxHeight: '50%' },
    panel: { flexGrow: 0, borderTopWidth: StyleSheet.hairlineWidth },
    content: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
    notice: { marginBottom: SPACING.sm },
    mainButton: { paddingVertical: SPACING.lg },
});

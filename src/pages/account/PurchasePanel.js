import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppButton from '~/components/controls/AppButton';
import Notice from '~/components/status/Notice';
import { SPACING } from '~/global/theme';

import { useBillingStatus } from './useBillingStatus';
import { usePurchase } from './usePurchase';

const UNAVAILABLE_MESSAGE =
    'PRO can’t be bought on this phone. If you bought it on an iPhone, restore it with the same account.';

export default function PurchasePanel({ hasPro }) {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const { isAvailable, displayPrice } = useBillingStatus();
    const { message, runningOperation, startOperation } = usePurchase();
    const isRunning = runningOperation !== null;

    return (
        <ScrollView
            alwaysBounceVertical={false}
            style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.sm }]}
        >
            {!hasPro && (message || !isAvailable) && (
                <Notice message={message ?? UNAVAILABLE_MESSAGE} style={styles.notice} />
            )}
            {!hasPro && isAvailable && (
                <AppButton
                    label={displayPrice ? `Buy PRO for ${displayPrice}` : 'Buy PRO'}
                    isBusy={runningOperation === 'buy'}
                    isDisabled={isRunning}
                    onPress={() => startOperation('buy')}
                    style={styles.buyButton}
                />
            )}
            <AppButton
                mode="text"
                label="Restore purchase"
                isBusy={runningOperation === 'restore'}
                isDisabled={isRunning}
                onPress={() => startOperation('restore')}
            />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    // At large text sizes the panel scrolls, so that the benefits keep half of the screen.
    panel: { flexGrow: 0, flexShrink: 0, maxHeight: '50%', borderTopWidth: StyleSheet.hairlineWidth },
    content: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
    notice: { marginBottom: SPACING.sm },
    buyButton: { paddingVertical: SPACING.lg },
});

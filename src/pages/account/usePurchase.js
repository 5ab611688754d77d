import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { useServices } from '~/global/ServicesContext';
import { showToast } from '~/global/toast';
import { closeScreen } from '~/navigation/closeScreen';
import { useSignInGate } from '~/navigation/useSignInGate';
import { buyPro, confirmPurchase, restorePro } from '~/store/actions/purchases';

import { ACCOUNT_ERROR_MESSAGES } from './accountErrors';

const THUNKS_BY_OPERATION = { buy: buyPro, confirm: confirmPurchase, restore: restorePro };

const UNLOCKED_MESSAGES = {
    purchased: msg`Thank you! PRO is unlocked.`,
    'already-owned': msg`You already own PRO, so there was nothing to pay.`,
    restored: msg`PRO is restored.`,
};
const STILL_LOCKED_MESSAGES = {
    cancelled: msg`Purchase cancelled. You haven’t been charged.`,
    pending: msg`Your purchase is waiting for approval. PRO unlocks by itself once it goes through.`,
    refunded: msg`This purchase was refunded, so PRO is locked.`,
    'nothing-to-restore': msg`No purchase was found. Check that you’re signed in to the account that bought PRO.`,
};
const ERROR_MESSAGES = {
    ...ACCOUNT_ERROR_MESSAGES,
    'purchase-claimed': msg`This purchase belongs to another Deckle account. Sign in to that one to use PRO.`,
    'purchase-not-found': msg`The store doesn’t recognise this purchase yet. Please try again later.`,
    'store-failed': msg`The store couldn’t complete that. Please try again.`,
};

/**
 * Runs 'buy', 'confirm' or 'restore', after a sign-in if needed. Unlocking PRO closes the screen, the store holds an
 * unconfirmed purchase, and the other outcomes set `message`.
 */
export function usePurchase() {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const runIfSignedIn = useSignInGate();
    const { haptics } = useServices();
    const [lastOperation, setLastOperation] = useState(null);
    const [message, setMessage] = useState(null);

    async function performOperation(operation) {
        setLastOperation(operation);
        setMessage(null);
        const outcome = await dispatch(THUNKS_BY_OPERATION[operation]());

        if (outcome === 'unconfirmed') {
            return;
        }
        if (outcome in STILL_LOCKED_MESSAGES) {
            setMessage(STILL_LOCKED_MESSAGES[outcome]);
            AccessibilityInfo.announceForAccessibility(t(STILL_LOCKED_MESSAGES[outcome]));
            return;
        }
        haptics.playSuccess();
        showToast(UNLOCKED_MESSAGES[outcome]);
        closeScreen(navigation);
    }

    const [runOperation, isRunning] = useAsyncAction('purchase', performOperation, ERROR_MESSAGES);

    return {
        message,
        runningOperation: isRunning ? lastOperation : null,
        startOperation: operation => runIfSignedIn(() => runOperation(operation)),
    };
}

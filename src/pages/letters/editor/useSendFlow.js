import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { showErrorToast, showToast } from '~/global/toast';
import { resolveLetterTheme } from '~/letters/themes';
import { useProGate } from '~/navigation/useProGate';
import { useSignInGate } from '~/navigation/useSignInGate';
import { assertDeliveryAvailable } from '~/store/actions/deliveryRequests';
import { sendLetter } from '~/store/actions/letterDelivery';
import { saveLetter } from '~/store/actions/letters';
import { selectIsItemLocked } from '~/store/reducers/account';

import { getSendFailureMessage } from '../deliveryMessages';

/** The steps from Send to a sent letter: validation, connection, sign-in, the send sheet, the PRO check, the upload. */
export function useSendFlow({ letterId, isPrivate, themeIds, submitForm }) {
    const dispatch = useDispatch();
    const { haptics } = useServices();
    const runIfSignedIn = useSignInGate();
    const runIfUnlocked = useProGate();
    const { createSignal, abortTask } = useAbortableTask();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    // A draft keeps its PRO theme after a sign-out or a refund, so the theme is checked again here.
    const lockedTheme = useSelector(state =>
        Object.values(resolveLetterTheme(themeIds)).find(theme => selectIsItemLocked(state, theme)),
    );

    function reportSendFailure(error) {
        const message = getSendFailureMessage(error, isPrivate);
        if (error.code === 'cancelled') {
            showToast(message);
        } else {
            logError('sendLetter', error);
            showErrorToast(message);
        }
    }

    async function openSheet(values) {
        await dispatch(saveLetter({ letterId, values }));
        await dispatch(assertDeliveryAvailable()).then(() => runIfSignedIn(() => setIsSheetOpen(true)), reportSendFailure);
    }

    async function uploadLetter(options) {
        await dispatch(sendLetter({ letterId, options, signal: createSignal() })).then(
            haptics.playSuccess,
            reportSendFailure,
        );
        setIsSheetOpen(false);
    }

    const [startSend] = useAsyncAction('startSend', () => submitForm(openSheet));
    const [runUpload, isSending] = useAsyncAction('sendLetter', uploadLetter);

    function confirmSend(options) {
        runIfUnlocked({ isPro: Boolean(lockedTheme) }, () => runUpload(options));
    }

    function cancelSend() {
        abortTask();
        setIsSheetOpen(false);
    }

    return { isSheetOpen, isSending, lockedTheme, startSend, confirmSend, cancelSend };
}

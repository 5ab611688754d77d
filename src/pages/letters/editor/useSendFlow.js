import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { useServices } from '~/global/ServicesContext';
import { resolveLetterTheme } from '~/letters/themes';
import { useProGate } from '~/navigation/useProGate';
import { useSignInGate } from '~/navigation/useSignInGate';
import { assertDeliveryAvailable, sendLetter } from '~/store/actions/letterDelivery';
import { saveLetter } from '~/store/actions/letters';
import { selectIsItemLocked } from '~/store/reducers/account';

function getFailureMessages(isPrivate) {
    const outcome = isPrivate ? 'letter kept private' : 'letter kept as draft';
    return {
        offline: `No connection, ${outcome}`,
        timeout: `No connection, ${outcome}`,
        'not-configured': `Delivery is not set up in this copy of Deckle, ${outcome}`,
        'permission-denied': `Your sign-in was not accepted, ${outcome}. Sign in again from Settings.`,
        'server-error': `Delivery isn’t working just now, ${outcome}`,
    };
}

/** The steps from Send to a sent letter: validation, connection, sign-in, the expiry sheet, the PRO check, the upload. */
export function useSendFlow({ letterId, isPrivate, themeIds, submitForm }) {
    const dispatch = useDispatch();
    const { haptics } = useServices();
    const runIfSignedIn = useSignInGate();
    const runIfUnlocked = useProGate();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const uploadRef = useRef(null);
    // A draft keeps its PRO theme after a sign-out or a refund, so the theme is checked again here.
    const lockedTheme = useSelector(state =>
        Object.values(resolveLetterTheme(themeIds)).find(theme => selectIsItemLocked(state, theme)),
    );
    const failureMessages = getFailureMessages(isPrivate);

    async function openSheet(values) {
        await dispatch(saveLetter({ letterId, values }));
        await dispatch(assertDeliveryAvailable());
        runIfSignedIn(() => setIsSheetOpen(true));
    }

    async function uploadLetter(expiryDays) {
        uploadRef.current = dispatch(sendLetter({ letterId, expiryDays }));
        const { error, meta } = await uploadRef.current;
        setIsSheetOpen(false);
        if (!error) {
            haptics.playSuccess();
        } else if (!meta.aborted) {
            throw error;
        }
    }

    const [startSend] = useAsyncAction('startSend', () => submitForm(openSheet), failureMessages);
    const [runUpload, isSending] = useAsyncAction('sendLetter', uploadLetter, failureMessages);

    function confirmSend(expiryDays) {
        runIfUnlocked({ isPro: Boolean(lockedTheme) }, () => runUpload(expiryDays));
    }

    function cancelSend() {
        uploadRef.current?.abort();
        setIsSheetOpen(false);
    }

    return { isSheetOpen, isSending, lockedTheme, startSend, confirmSend, cancelSend };
}

import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { showErrorToast, showToast } from '~/global/toast';
import { resolveLetterTheme } from '~/letters/themes';
import { ROUTES } from '~/navigation/routes';
import { useProGate } from '~/navigation/useProGate';
import { useSignInGate } from '~/navigation/useSignInGate';
import { assertDeliveryAvailable } from '~/store/actions/deliveryRequests';
import { sendLetter } from '~/store/actions/letterDelivery';
import { saveLetter, saveSendOptions } from '~/store/actions/letters';
import { selectIsItemLocked } from '~/store/reducers/account';

import { getSendFailureMessage } from '../deliveryMessages';
import { useSendOptionsForm } from './useSendOptionsForm';

/**
 * The steps from Send to a sent letter: validation, connection, sign-in, the send sheet, the PRO check, the upload.
 * `openSheet` is 'send', 'options' or null.
 */
export function useSendFlow({ letterId, isPrivate, themeIds, submitForm }) {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { haptics } = useServices();
    const runIfSignedIn = useSignInGate();
    const runIfUnlocked = useProGate();
    const { createSignal, abortTask } = useAbortableTask();
    const optionsForm = useSendOptionsForm(letterId);
    const [openSheet, setOpenSheet] = useState(null);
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

    function showSendSheet() {
        optionsForm.loadOptions();
        setOpenSheet('send');
    }

    async function prepareSend(values) {
        await dispatch(saveLetter({ letterId, values }));
        await dispatch(assertDeliveryAvailable()).then(() => runIfSignedIn(showSendSheet), reportSendFailure);
    }

    async function uploadLetter(options) {
        const signal = createSignal();
        await dispatch(sendLetter({ letterId, options, signal })).then(haptics.playSuccess, reportSendFailure);
        setOpenSheet(null);
    }

    const saveOptions = () => dispatch(saveSendOptions(letterId, optionsForm.getValues()));

    const [startSend] = useAsyncAction('startSend', () => submitForm(prepareSend));
    const [runUpload, isSending] = useAsyncAction('sendLetter', uploadLetter);
    const [closeOptions] = useAsyncAction('saveSendOptions', () => {
        setOpenSheet('send');
        return saveOptions();
    });
    const [openPreview] = useAsyncAction('openPreview', async () => {
        await saveOptions();
        navigation.navigate(ROUTES.letterPreview, { letterId });
    });

    const openOptions = () => setOpenSheet('options');
    const sendIfUnlocked = options => runIfUnlocked({ isPro: Boolean(lockedTheme) }, () => runUpload(options));

    function cancelSend() {
        abortTask();
        setOpenSheet(null);
    }

    return {
        openSheet,
        isSending,
        lockedTheme,
        control: optionsForm.control,
        startSend,
        openOptions,
        closeOptions,
        submitOptions: optionsForm.handleSubmit(closeOptions),
        openPreview,
        confirmSend: optionsForm.handleSubmit(sendIfUnlocked, openOptions),
        cancelSend,
    };
}

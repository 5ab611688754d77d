import { useEffect, useState } from 'react';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { reportFailure, useAsyncAction } from '~/components/hooks/useAsyncAction';
import { useServices } from '~/global/ServicesContext';
import { closeScreen } from '~/navigation/closeScreen';
import { sendPasswordReset, signIn, signUp } from '~/store/actions/account';
import { selectSignInEmail, signInAttempted } from '~/store/reducers/account';

import { ACCOUNT_ERROR_MESSAGES, FIELD_ERRORS } from './accountErrors';
import { SIGN_IN_MODES } from './signInModes';

/**
 * The state and requests of the sign-in screen. A typing mistake keeps the screen open. Success or any other failure closes
 * it, and the next visit starts with the address of a failed attempt.
 */
export function useSignInForm() {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { federatedSignIn } = useServices();
    const { createSignal, abortTask } = useAbortableTask();
    const [modeId, setModeId] = useState('signIn');
    const [resetEmail, setResetEmail] = useState(null);
    const form = useForm({
        defaultValues: { email: useSelector(selectSignInEmail), password: '' },
        resolver: standardSchemaResolver(SIGN_IN_MODES[modeId].schema),
    });

    // The screen unmounts only after its closing animation.
    useEffect(() => navigation.addListener('beforeRemove', abortTask), [navigation, abortTask]);

    function selectMode(nextModeId) {
        form.clearErrors();
        setResetEmail(null);
        setModeId(nextModeId);
    }

    function handleFailure(error, fieldError) {
        if (fieldError) {
            form.setError(fieldError.fieldName, { message: fieldError.message }, { shouldFocus: true });
        } else if (error.code !== 'cancelled') {
            reportFailure('signIn', error, ACCOUNT_ERROR_MESSAGES);
            closeScreen(navigation);
        }
    }

    async function sendFormRequest({ email, password }) {
        const signal = createSignal();
        dispatch(signInAttempted(email));

        if (modeId === 'passwordReset') {
            await dispatch(sendPasswordReset(email, signal));
            selectMode('signIn');
            setResetEmail(email);
        } else {
            const startSession = modeId === 'signUp' ? signUp : signIn;
            await dispatch(startSession({ providerId: 'password', email, password }, signal));
            closeScreen(navigation);
        }
    }

    async function sendProviderRequest(providerId) {
        const signal = createSignal();
        const credential = await federatedSignIn.requestCredential(providerId);
        if (credential && !signal.aborted) {
            await dispatch(signIn(credential, signal)).then(() => closeScreen(navigation), handleFailure);
        }
    }

    function submitValues(values) {
        return sendFormRequest(values).catch(error => handleFailure(error, FIELD_ERRORS[error.code]));
    }

    const [runRequest, isRunning] = useAsyncAction('signIn', request => request(), ACCOUNT_ERROR_MESSAGES);

    return {
        form,
        modeId,
        resetEmail,
        isRunning,
        selectMode,
        submitForm: () => runRequest(form.handleSubmit(submitValues)),
        signInWithProvider: providerId => runRequest(() => sendProviderRequest(providerId)),
        cancelRequest: abortTask,
    };
}

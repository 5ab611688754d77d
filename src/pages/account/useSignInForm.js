import { useEffect, useRef, useState } from 'react';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { reportFailure, useAsyncAction } from '~/components/hooks/useAsyncAction';
import { useServices } from '~/global/ServicesContext';
import { closeScreen } from '~/navigation/closeScreen';
import { sendPasswordReset, signIn, signUp } from '~/store/actions/account';

import { ACCOUNT_ERROR_MESSAGES, FIELD_ERRORS } from './accountErrors';
import { SIGN_IN_MODES } from './signInModes';

/** The state and requests of the sign-in screen. A typing mistake keeps the screen open; success or any other failure closes it. */
export function useSignInForm() {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { federatedSignIn } = useServices();
    const [modeId, setModeId] = useState('signIn');
    const [resetEmail, setResetEmail] = useState(null);
    const pendingRequestRef = useRef(null);
    const form = useForm({
        defaultValues: { email: '', password: '' },
        resolver: standardSchemaResolver(SIGN_IN_MODES[modeId].schema),
    });

    useEffect(() => navigation.addListener('beforeRemove', () => pendingRequestRef.current?.abort()), [navigation]);

    function selectMode(nextModeId) {
        form.clearErrors();
        setResetEmail(null);
        setModeId(nextModeId);
    }

    async function sendRequest(thunk, { fieldErrors, onSuccess = () => closeScreen(navigation) }) {
        pendingRequestRef.current = dispatch(thunk);
        const { error, meta } = await pendingRequestRef.current;
        const fieldError = fieldErrors[error?.code];

        if (!error) {
            onSuccess();
        } else if (fieldError) {
            form.setError(fieldError.fieldName, { message: fieldError.message }, { shouldFocus: true });
        } else if (!meta.aborted) {
            reportFailure('signIn', error, ACCOUNT_ERROR_MESSAGES);
            closeScreen(navigation);
        }
    }

    function sendFormRequest({ email, password }) {
        if (modeId === 'passwordReset') {
            const showResetNotice = () => {
                selectMode('signIn');
                setResetEmail(email);
            };
            return sendRequest(sendPasswordReset(email), { fieldErrors: FIELD_ERRORS, onSuccess: showResetNotice });
        }
        const thunk =
            modeId === 'signUp' ? signUp({ email, password }) : signIn({ providerId: 'password', email, password });
        return sendRequest(thunk, { fieldErrors: FIELD_ERRORS });
    }

    async function sendProviderRequest(providerId) {
        const credential = await federatedSignIn.requestCredential(providerId);
        if (credential && navigation.isFocused()) {
            await sendRequest(signIn(credential), { fieldErrors: {} });
        }
    }

    const [runRequest, isRunning] = useAsyncAction('signIn', request => request(), ACCOUNT_ERROR_MESSAGES);

    return {
        form,
        modeId,
        resetEmail,
        isRunning,
        selectMode,
        submitForm: () => runRequest(form.handleSubmit(sendFormRequest)),
        signInWithProvider: providerId => runRequest(() => sendProviderRequest(providerId)),
        cancelRequest: () => pendingRequestRef.current?.abort(),
    };
}

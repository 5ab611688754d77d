import { useImperativeHandle } from 'react';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useForm } from 'react-hook-form';

import AppButton from '~/components/controls/AppButton';
import PasswordField from '~/components/forms/PasswordField';
import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import LetterSpans from '~/components/letters/LetterSpans';
import { rejectOnAbort } from '~/errors/rejectOnAbort';
import { useServices } from '~/global/ServicesContext';

import EnvelopeCaption from './EnvelopeCaption';

/**
 * Asks for a letter's password, and passes the result of `unlockLetter(password)` to `onUnlock`. It shows 'wrong-password'
 * at the field, and passes other errors to `onError`. `ref` gets `{ submitForm }`.
 */
export default function PasswordForm({ ref, hint, unlockLetter, onUnlock, onError }) {
    const { t } = useLingui();
    const { haptics } = useServices();
    const { createSignal } = useAbortableTask();
    const { control, handleSubmit, setError } = useForm({ defaultValues: { password: '' } });

    async function submitPassword({ password }) {
        try {
            // Key derivation is slow, and leaving the screen during it must not count as an open.
            onUnlock(await rejectOnAbort(unlockLetter(password), createSignal()));
        } catch (error) {
            if (error.code === 'wrong-password') {
                const message =
                    password === '' ? msg`Enter the password to open it.` : msg`That is not the password. Try again.`;
                haptics.playError();
                setError('password', { message }, { shouldFocus: true });
            } else if (error.code !== 'cancelled') {
                onError(error);
            }
        }
    }

    const [submitForm, isUnlocking] = useAsyncAction('unlockLetter', () => handleSubmit(submitPassword)());
    useImperativeHandle(ref, () => ({ submitForm }));

    return (
        <>
            <EnvelopeCaption>
                <LetterSpans nodes={[{ text: hint ? t`Hint: ${hint}` : t`This letter needs a password` }]} />
            </EnvelopeCaption>
            {/* AutoFill would suggest the account's password, and then prompt to replace it with the letter's. */}
            <PasswordField
                control={control}
                autoComplete="off"
                enterKeyHint="go"
                submitBehavior="submit"
                onSubmitEditing={submitForm}
            />
            <AppButton icon="lock-open-outline" label={t`Unlock`} isBusy={isUnlocking} onPress={submitForm} />
        </>
    );
}

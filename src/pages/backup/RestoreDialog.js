import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useForm } from 'react-hook-form';
import { Text } from 'react-native-paper';
import { useDispatch } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import PasswordField from '~/components/forms/PasswordField';
import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import AppDialog from '~/components/overlays/AppDialog';
import { restoreLetterBackup } from '~/store/actions/letterBackup';

import { BACKUP_ERROR_MESSAGES } from './backupErrors';

/** Asks for the passphrase of the verified backup `file`, and restores its letters. Closing it cancels a restore. */
export default function RestoreDialog({ file: { bytes, fileName }, onRestored, onDismiss }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const { createSignal } = useAbortableTask();
    const { control, handleSubmit, setError } = useForm({ defaultValues: { passphrase: '' } });

    async function restoreLetters({ passphrase }) {
        try {
            onRestored(await dispatch(restoreLetterBackup({ bytes, passphrase, signal: createSignal() })));
        } catch (error) {
            if (error.code !== 'wrong-passphrase') {
                throw error;
            }
            setError('passphrase', { message: msg`That passphrase doesn’t open this backup.` }, { shouldFocus: true });
        }
    }

    const [submitForm, isRunning] = useAsyncAction(
        'restoreBackup',
        () => handleSubmit(restoreLetters)(),
        BACKUP_ERROR_MESSAGES,
    );

    const actions = (
        <>
            <AppButton mode="tonal" label={t`Cancel`} onPress={onDismiss} />
            <AppButton label={t`Restore`} isBusy={isRunning} onPress={submitForm} />
        </>
    );

    return (
        <AppDialog title={t`Restore letters`} actions={actions} onDismiss={onDismiss}>
            <Text variant="bodyMedium">{t`Enter the passphrase you chose for ${fileName}.`}</Text>
            <PasswordField
                autoFocus
                control={control}
                name="passphrase"
                label={t`Passphrase`}
                enterKeyHint="done"
                onSubmitEditing={submitForm}
            />
        </AppDialog>
    );
}

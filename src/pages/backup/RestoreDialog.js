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
export default function RestoreDialog({ file, onRestored, onDismiss }) {
    const dispatch = useDispatch();
    const { createSignal } = useAbortableTask();
    const { control, handleSubmit, setError } = useForm({ defaultValues: { passphrase: '' } });

    async function restoreLetters({ passphrase }) {
        try {
            onRestored(await dispatch(restoreLetterBackup({ bytes: file.bytes, passphrase, signal: createSignal() })));
        } catch (error) {
            if (error.code !== 'wrong-passphrase') {
                throw error;
            }
            setError('passphrase', { message: 'That passphrase doesn’t open this backup.' }, { shouldFocus: true });
        }
    }

    const [submitForm, isRunning] = useAsyncAction(
        'restoreBackup',
        () => handleSubmit(restoreLetters)(),
        BACKUP_ERROR_MESSAGES,
    );

    const actions = (
        <>
            <AppButton mode="tonal" label="Cancel" onPress={onDismiss} />
            <AppButton label="Restore" isBusy={isRunning} onPress={submitForm} />
        </>
    );

    return (
        <AppDialog title="Restore letters" actions={actions} onDismiss={onDismiss}>
            <Text variant="bodyMedium">{`Enter the passphrase you chose for ${file.fileName}.`}</Text>
            <PasswordField
                autoFocus
                control={control}
                name="passphrase"
                label="Passphrase"
                enterKeyHint="done"
                onSubmitEditing={submitForm}
            />
        </AppDialog>
    );
}
